import type { Address } from '@luggage/core';
import { useEffect, useEffectEvent } from 'react';
import { api } from './api';
import { everyPage, request } from './endpoints';
import { mutationHook, queryHook } from './hooks';
import type { AddressPurpose } from './navigation';
import { addressPicked } from './picked-address';
import { repeatable } from './repeatable';
import { type AppState, useAppDispatch, useAppSelector } from './store';

export const addressListApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAddresses: build.query({ queryFn: everyPage(request('listAddresses')), providesTags: ['Addresses'] }),
  }),
});

type ListEdit = ReturnType<typeof addressListApi.util.updateQueryData>;

/** The list changes at once, since the screen behind a form needs it before any reload. */
function addressSaved(address: Address): ListEdit {
  return addressListApi.util.updateQueryData('listAddresses', undefined, (list) => {
    if (address.isDefault) for (const other of list) other.isDefault = false;
    const index = list.findIndex(({ id }) => id === address.id);
    if (index < 0) list.unshift(address);
    else list[index] = address;
  });
}

function addressRemoved(id: string): ListEdit {
  return addressListApi.util.updateQueryData('listAddresses', undefined, (list) =>
    list.filter((address) => address.id !== id),
  );
}

const addressesApi = api.injectEndpoints({
  endpoints: (build) => ({
    addAddress: build.mutation({
      queryFn: request('addAddress', addressSaved),
      invalidatesTags: ['Addresses'],
    }),
    editAddress: build.mutation({
      queryFn: request('editAddress', addressSaved),
      invalidatesTags: ['Addresses'],
    }),
    makeAddressDefault: build.mutation({
      queryFn: request('makeAddressDefault', addressSaved),
      invalidatesTags: ['Addresses'],
    }),
    removeAddress: build.mutation({
      queryFn: request('removeAddress', (_nothing, { params }) => addressRemoved(params.id)),
      invalidatesTags: ['Addresses'],
    }),
  }),
});

export const useAddresses = queryHook(addressListApi.useListAddressesQuery);
export const useAddAddress = repeatable(mutationHook(addressesApi.useAddAddressMutation));
export const useEditAddress = mutationHook(addressesApi.useEditAddressMutation);
export const useMakeAddressDefault = mutationHook(addressesApi.useMakeAddressDefaultMutation);
export const useRemoveAddress = mutationHook(addressesApi.useRemoveAddressMutation);

const selectList = addressListApi.endpoints.listAddresses.select();

export function selectAddresses(state: AppState): Address[] | undefined {
  return selectList(state).data;
}

/** Whether the server's list has come without this address, and is not being asked for again. */
export function useAddressGone(id: string | null | undefined): boolean {
  return useAppSelector((state) => {
    const { isSuccess, data } = selectList(state);
    return !!id && isSuccess && !data.some((address) => address.id === id);
  });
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
