import { milesBetween } from '@luggage/core';
import { findZip, type ZipPlace } from '@luggage/core/zips';
import type { Journey } from './route';

// Downtown ZIPs of the cities where the carrier sorts.
const HUB_ZIPS = `01608 04101 07102 13202 15222 17101 23219 28202 30303 32202 32801 33130 35203 37203 38103
  40202 43215 46204 48226 50309 55401 57104 58501 59101 60607 63101 64106 68102 70112 73102 75201 77002 78205
  79901 80202 83702 84101 85004 87102 89101 90012 95814 97204 98104 99201`.split(/\s+/);

/** The hubs nearest to evenly spaced points on the way, both ends included, each named once. */
export function hubsAlong({ from, to }: Journey, legs: number): ZipPlace[] {
  const hubs = HUB_ZIPS.flatMap((zip) => findZip(zip) ?? []);
  const stops = Array.from({ length: legs + 1 }, (_, leg) => {
    const point = {
      latitude: from.latitude + ((to.latitude - from.latitude) * leg) / legs,
      longitude: from.longitude + ((to.longitude - from.longitude) * leg) / legs,
    };
    return hubs.reduce((best, hub) => (milesBetween(point, hub) < milesBetween(point, best) ? hub : best));
  });
  return [...new Set(stops)];
}
