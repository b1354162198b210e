import type { Address } from '@luggage/core';
import { useEffect, useEffectEvent } from 'react';
import { mutation, wholeListQuery } from './endpoints';
import type { Loadable } from './loadable';
import type { AddressPurpose } from './navigation';
import { addressPicked } from './picked-address';
import { addressesSeen, addressGone, addressSeen } from './saved';
import { useAppDispatch, useAppSelector } from './store';

const addressList = wholeListQuery('listAddresses', { tags: ['Addresses'], keep: addressesSeen });

export const useAddAddress = mutation('addAddress', { tags: ['Addresses'], keep: addressSeen });
export const useEditAddress = mutation('editAddress', { tags: ['Addresses'], keep: addressSeen });
export const useRemoveAddress = mutation('removeAddress', {
  tags: ['Addresses'],
  keep: (_nothing, { params }) => addressGone(params.id),
});

export function useAddresses(): Loadable<Address[]> {
  return { ...addressList.useList(), data: useAppSelector((state) => state.saved.addresses) };
}

/** Whether the server's list, which `useAddresses` asks for, has come without this address. */
export function useAddressGone(id: string | null | undefined): boolean {
  return useAppSelector(
    (state) =>
      !!id && !state.saved.addresses?.some((address) => address.id === id) && addressList.selectFresh(state),
  );
}

/** Hears of the address that the form saved after being opened with `pickFor`. */
export function usePickedAddress(purpose: AddressPurpose, onPicked: (addressId: string) => void): void {
  const dispatch = useAppDispatch();
  const picked = useAppSelector((state) => state.pickedAddress);
  const take = useEffectEvent(onPicked);
  useEffect(() => {
    if (picked?.pickFor !== purpose) return;
    dispatch(addressPicked(null));
    take(picked.addressId);
  }, [dispatch, picked, purpose]);
}
