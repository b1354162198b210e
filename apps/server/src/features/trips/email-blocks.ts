import type { Parcel } from '@luggage/core';
import type { Block } from '../../mail/layout';

/** "Bag 2 (Golf clubs)": the number matches the label, the nickname the traveller's memory. */
export function bagTitle({ position, nickname }: Parcel): string {
  return nickname ? `Bag ${position} (${nickname})` : `Bag ${position}`;
}

export function stacked(lines: (string | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

export function trackingNumbers(parcels: Parcel[]): Block {
  return {
    kind: 'facts',
    rows: parcels.map((bag) => [`Bag ${bag.position}`, stacked([bag.trackingNumber, bag.nickname])]),
  };
}
