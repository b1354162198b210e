// Writes the built-in carrier's invented drop-off locations from the ZIP table. See docs/data-sources.md.
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { isContinental, milesBetween } from '@luggage/core';
import { allZips } from '@luggage/core/zips';

const OUTPUT = new URL('../../apps/server/src/adapters/carrier/locations.generated.json', import.meta.url);

// ZIPs within ten miles stand in for population: the more there are, the closer the locations stand.
const SPACING = [
  { fromNeighbours: 60, staffedMiles: 5, partnerMiles: 1.5 },
  { fromNeighbours: 18, staffedMiles: 12, partnerMiles: 4 },
  { fromNeighbours: 0, staffedMiles: 35, partnerMiles: 17 },
];

const STREETS = ['Portmanteau', 'Valise', 'Haversack', 'Waybill', 'Hatbox', 'Holdall', 'Kitbag', 'Carryall'];
const STREET_KINDS = ['Way', 'Row', 'Court', 'Lane', 'Walk', 'Yard'];
const NAME_STARTS = [
  'Quill',
  'Tansy',
  'Wren',
  'Sorrel',
  'Pippin',
  'Teasel',
  'Umber',
  'Yarrow',
  'Marl',
  'Osier',
];
const NAME_ENDS = ['whistle', 'thimble', 'button', 'ladle', 'bobbin', 'kettle', 'trellis', 'mitten'];
const TRADES = ['Pharmacy', 'Market', 'Hardware', 'Stationers', 'Books', 'Print Shop', 'General Store'];

/** Places by one-degree square, so that finding neighbours up to 35 miles away reads only nine squares. */
function createGrid(places = []) {
  const squares = new Map();
  const key = ({ latitude, longitude }, north, east) =>
    `${Math.floor(latitude) + north},${Math.floor(longitude) + east}`;
  const add = (place) => {
    if (!squares.has(key(place, 0, 0))) squares.set(key(place, 0, 0), []);
    squares.get(key(place, 0, 0)).push(place);
  };
  const countWithin = (place, miles) => {
    let count = 0;
    for (const north of [-1, 0, 1])
      for (const east of [-1, 0, 1])
        for (const other of squares.get(key(place, north, east)) ?? [])
          if (milesBetween(place, other) <= miles) count += 1;
    return count;
  };
  places.forEach(add);
  return { add, countWithin };
}

/** Everything invented comes from a hash of the id, so a location stays the same when the list is rebuilt. */
function invent(kind, place, depotName) {
  const bytes = [...createHash('sha256').update(`${kind}${place.zip}`).digest()];
  const pick = (list) => list[bytes.pop() % list.length];
  const nudge = (degrees) => (degrees + (bytes.pop() - 128) / 20_000).toFixed(4);
  return [
    kind,
    place.zip,
    depotName ?? `${pick(NAME_STARTS)}${pick(NAME_ENDS)} ${pick(TRADES)}`,
    `${bytes.pop() + 10} ${pick(STREETS)} ${pick(STREET_KINDS)}`,
    place.city,
    place.state,
    nudge(place.latitude),
    nudge(place.longitude),
    pick([0, 1, 2]),
    kind === 'S' ? 1 : pick([0, 0, 1]),
  ].join('|');
}

const places = [...allZips()].filter((place) => isContinental(place.state));
const everywhere = createGrid(places);
const busiestFirst = places
  .map((place) => ({ ...place, neighbours: everywhere.countWithin(place, 10) }))
  .sort((one, other) => other.neighbours - one.neighbours || one.zip - other.zip);

const [depots, counters] = [createGrid(), createGrid()];
const depotsInTown = new Map();
const rows = [];
for (const place of busiestFirst) {
  const spacing = SPACING.find(({ fromNeighbours }) => place.neighbours >= fromNeighbours);
  if (depots.countWithin(place, spacing.staffedMiles) === 0) {
    const town = `${place.city} ${place.state}`;
    const number = (depotsInTown.get(town) ?? 0) + 1;
    depotsInTown.set(town, number);
    depots.add(place);
    rows.push(invent('S', place, `Larkway ${place.city} Depot${number > 1 ? ` ${number}` : ''}`));
  } else if (counters.countWithin(place, spacing.partnerMiles) === 0) {
    counters.add(place);
    rows.push(invent('P', place));
  }
}

writeFileSync(OUTPUT, `${JSON.stringify(rows.sort(), null, 1)}\n`);
console.log(`${rows.length} locations, ${rows.filter((row) => row.startsWith('S')).length} of them staffed`);
