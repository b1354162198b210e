import { type Address, counted } from '@luggage/core';
import type { Draft } from '../data/draft';

/** "5 bags to Miami", or as much of that as is known. */
export function draftTitle({ bags, toAddressId, zips }: Draft, addresses: Address[] | undefined): string {
  const place = addresses?.find(({ id }) => id === toAddressId)?.city ?? zips?.to;
  const what = bags.length > 0 ? counted(bags.length, 'bag') : 'A trip';
  return place ? `${what} to ${place}` : what;
}
