import { isContinental, milesBetween } from '@luggage/core';
import { locateZip, type ZipPlace } from '@luggage/core/zips';
import { refused } from '../../ports/outcome';
import { TARIFF } from './tariff';

export interface Journey {
  from: ZipPlace;
  to: ZipPlace;
  /** A position in the tariff's by-zone lists: 0 is zone 2. */
  zoneIndex: number;
}

export const NOT_SERVED = refused('Outside service area');

export function servedPlace(zip: string): ZipPlace | undefined {
  const place = locateZip(zip);
  return place && isContinental(place.state) ? place : undefined;
}

export function zoneIndexFor(miles: number): number {
  return TARIFF.zoneBreakMiles.findLastIndex((limit) => miles > limit) + 1;
}

export function routeBetween(fromZip: string, toZip: string): Journey | undefined {
  const from = servedPlace(fromZip);
  const to = servedPlace(toZip);
  return from && to && { from, to, zoneIndex: zoneIndexFor(milesBetween(from, to)) };
}
