import type { Parcel } from '@luggage/core';

/** "Bag 2 (Golf clubs)": the number matches the label, the nickname the traveller's memory. */
export function bagTitle({ position, nickname }: Pick<Parcel, 'position' | 'nickname'>): string {
  return nickname ? `Bag ${position} (${nickname})` : `Bag ${position}`;
}
