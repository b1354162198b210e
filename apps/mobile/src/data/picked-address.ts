import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AddressPurpose } from './navigation';

export interface PickedAddress {
  pickFor: AddressPurpose;
  addressId: string;
}

/** Carries a newly saved address from the address form back to the screen that asked for it. */
export const pickedAddressSlice = createSlice({
  name: 'pickedAddress',
  initialState: null as PickedAddress | null,
  reducers: { addressPicked: (_picked, { payload }: PayloadAction<PickedAddress | null>) => payload },
});

export const { addressPicked } = pickedAddressSlice.actions;
