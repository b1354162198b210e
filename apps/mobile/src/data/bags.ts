import type { OwnedBag, Product } from '@luggage/core';
import { mutation, wholeListQuery } from './endpoints';
import type { Loadable } from './loadable';
import { ownedBagsSeen, productsSeen } from './saved';
import { useAppSelector } from './store';

const ownedBagList = wholeListQuery('listOwnedBags', { tags: ['OwnedBags'], keep: ownedBagsSeen });
const productList = wholeListQuery('listProducts', { tags: ['Products'], keep: productsSeen });

export const useAddOwnedBag = mutation('addOwnedBag', { tags: ['OwnedBags'] });
export const useRemoveOwnedBag = mutation('removeOwnedBag', { tags: ['OwnedBags'] });

export function useOwnedBags(): Loadable<OwnedBag[]> {
  return { ...ownedBagList.useList(), data: useAppSelector((state) => state.saved.ownedBags) };
}

export function useProducts(): Loadable<Product[]> {
  return { ...productList.useList(), data: useAppSelector((state) => state.saved.products) };
}
