import { milesBetween, type Position } from '../rules/distance';
import { isContinental } from '../values/states';
import table from './zips.generated.json';

export interface ZipPlace extends Position {
  zip: string;
  city: string;
  state: string;
  timeZone: string;
}

// One string for each 3-digit prefix, unpacked when first asked for, so that importing costs little.
const packed = new Map<string, string>(Object.entries(table.prefixes));
const unpacked = new Map<string, Map<string, ZipPlace>>();

function unpack(prefix: string, rows: string): ZipPlace[] {
  return rows.split(';').map((row) => {
    const [suffix, city = '', state = '', zone, latitude, longitude] = row.split('|');
    return {
      zip: prefix + suffix,
      city,
      state,
      latitude: Number(latitude) / 100,
      longitude: Number(longitude) / 100,
      timeZone: table.timeZones[Number(zone)] ?? '',
    };
  });
}

function placesSharingPrefix(zip: string): Map<string, ZipPlace> | undefined {
  const prefix = zip.slice(0, 3);
  const rows = packed.get(prefix);
  if (!rows || !/^\d{5}(-?\d{4})?$/.test(zip)) return undefined;
  if (!unpacked.has(prefix))
    unpacked.set(prefix, new Map(unpack(prefix, rows).map((place) => [place.zip, place])));
  return unpacked.get(prefix);
}

/** The table's own row for five digits or a ZIP+4. */
export function findZip(zip: string): ZipPlace | undefined {
  return placesSharingPrefix(zip)?.get(zip.slice(0, 5));
}

/** The ZIP's row or, for one that the table lacks, that of the closest number in its prefix's usual state. */
export function locateZip(zip: string): ZipPlace | undefined {
  const exact = findZip(zip);
  if (exact) return exact;
  const neighbours = [...(placesSharingPrefix(zip)?.values() ?? [])];
  const counts = new Map<string, number>();
  for (const { state } of neighbours) counts.set(state, (counts.get(state) ?? 0) + 1);
  const most = Math.max(...counts.values());
  const gap = (place: ZipPlace): number => Math.abs(Number(place.zip) - Number(zip.slice(0, 5)));
  return neighbours
    .filter((place) => counts.get(place.state) === most)
    .sort((one, other) => gap(one) - gap(other))[0];
}

/** The ZIPs that the Census finds in places of two states. */
const SHARED_ZIPS: Record<string, string[] | undefined> = {
  '02861': ['MA', 'RI'],
  '42223': ['KY', 'TN'],
  '59221': ['MT', 'ND'],
  '63673': ['IL', 'MO'],
  '71749': ['AR', 'LA'],
  '73949': ['OK', 'TX'],
  '81137': ['CO', 'NM'],
  '84536': ['AZ', 'UT'],
  '86044': ['AZ', 'UT'],
  '86515': ['AZ', 'NM'],
  '88063': ['NM', 'TX'],
  '89439': ['CA', 'NV'],
  '97635': ['CA', 'OR'],
};

/**
 * The state that a ZIP lies in, which is `claimed` if it serves that one too. Some ZIPs lie outside their
 * prefix's state, so the prefix decides only for one that the table lacks.
 */
export function zipState(zip: string, claimed = ''): string | undefined {
  return SHARED_ZIPS[zip.slice(0, 5)]?.includes(claimed) ? claimed : locateZip(zip)?.state;
}

/** A town's name is used this far from its own ZIPs, by suburbs and rural routes. */
export const SAME_TOWN_MILES = 30;
/** Neighbourhoods share their names with towns elsewhere, so only a city of this many ZIPs counts across states. */
const LARGE_CITY_ZIPS = 30;

function zipsOfCity(city: string): ZipPlace[] {
  const name = city
    .trim()
    .toLowerCase()
    .replace(/^st\.? /, 'saint ')
    .replace(/^ft\.? /, 'fort ')
    .replace(/^mt\.? /, 'mount ');
  return [...packed]
    .filter(([, rows]) => rows.toLowerCase().includes(`|${name}|`))
    .flatMap(([prefix, rows]) => unpack(prefix, rows))
    .filter((place) => place.city.toLowerCase() === name);
}

/** "32140 is Florahome. Is that right?", when the city is one that lies far from the ZIP. */
export function cityQuestion({ city, zip }: { city: string; zip: string }): string | undefined {
  const place = findZip(zip);
  if (!place || place.city.toLowerCase() === city.toLowerCase()) return undefined;
  const named = zipsOfCity(city);
  const known = named.length >= LARGE_CITY_ZIPS || named.some(({ state }) => state === place.state);
  if (!known || named.some((other) => milesBetween(place, other) <= SAME_TOWN_MILES)) return undefined;
  return `${place.zip} is ${place.city}. Is that right?`;
}

/** Every row, territories and military ZIPs included. None is kept in memory. */
export function* allZips(): Generator<ZipPlace> {
  for (const [prefix, rows] of packed) yield* unpack(prefix, rows);
}

/** The nearest ZIP in the service area, however far that is. Reads the whole table. */
export function nearestZip(position: Position): ZipPlace | undefined {
  let nearest: ZipPlace | undefined;
  let fewestMiles = Infinity;
  for (const place of allZips()) {
    const miles = isContinental(place.state) ? milesBetween(position, place) : Infinity;
    if (miles < fewestMiles) [nearest, fewestMiles] = [place, miles];
  }
  return nearest;
}
