import { milesBetween, type DropoffLocation, type Position } from '@luggage/core';
import { done, type Outcome } from '../../ports/outcome';
import { NOT_SERVED, servedPlace } from './route';
import { entry, TARIFF } from './tariff';

const RESULTS = 12;
const STAFFED_RESULTS = 2;
const MILES_A_DEGREE_NORTH = 69;
const PARTNER_LIMITS = { weightLb: 55, sideIn: 48, declaredValueCents: 100_000 };

function weekdays(opens: string, closes: string, lastDropoff: string): DropoffLocation['hours'] {
  return [null, ...Array.from({ length: 5 }, () => ({ opens, closes, lastDropoff })), null];
}

const STAFFED_HOURS = [
  weekdays('08:00', '19:00', TARIFF.lastDropoff),
  weekdays('07:30', '20:00', TARIFF.lastDropoff),
  weekdays('09:00', '18:30', TARIFF.lastDropoff),
];
const PARTNER_HOURS = [
  weekdays('09:00', '18:00', '16:00'),
  weekdays('08:00', '21:00', '17:00'),
  weekdays('10:00', '19:00', '16:30'),
];

function unpack(row: string): DropoffLocation {
  const [
    kind,
    zip = '',
    name = '',
    addressLine = '',
    city = '',
    state = '',
    latitude,
    longitude,
    hours,
    prints,
  ] = row.split('|');
  const staffed = kind === 'S';
  return {
    id: `${kind}${zip}`,
    name,
    kind: staffed ? 'staffed' : 'partner',
    addressLine,
    city,
    state,
    zip,
    latitude: Number(latitude),
    longitude: Number(longitude),
    hours: entry(staffed ? STAFFED_HOURS : PARTNER_HOURS, Number(hours)),
    limits: staffed ? null : PARTNER_LIMITS,
    printsLabels: prints === '1',
  };
}

let loading: Promise<DropoffLocation[]> | undefined;

export function allLocations(): Promise<DropoffLocation[]> {
  return (loading ??= import('./locations.generated.json').then((file) => file.default.map(unpack)));
}

function nearestFirst(all: DropoffLocation[], origin: Position, radiusMiles: number): DropoffLocation[] {
  return all
    .filter(({ latitude }) => Math.abs(latitude - origin.latitude) * MILES_A_DEGREE_NORTH <= radiusMiles)
    .map((location) => ({ location, miles: milesBetween(origin, location) }))
    .filter(({ miles }) => miles <= radiusMiles)
    .sort((one, other) => one.miles - other.miles)
    .map(({ location }) => location);
}

function withTimeZone(location: DropoffLocation): DropoffLocation {
  return { ...location, timeZone: servedPlace(location.zip)?.timeZone };
}

/** The nearest, where the two nearest staffed depots always have a place: they take any bag and print labels. */
export async function findLocations(zip: string): Promise<Outcome<DropoffLocation[]>> {
  const origin = servedPlace(zip);
  if (!origin) return NOT_SERVED;
  const all = await allLocations();
  for (let radiusMiles = 30; ; radiusMiles *= 2) {
    const near = nearestFirst(all, origin, radiusMiles);
    const staffed = near.filter(({ kind }) => kind === 'staffed').slice(0, STAFFED_RESULTS);
    if (near.length < RESULTS || staffed.length < STAFFED_RESULTS) continue;
    const chosen = new Set([...new Set([...staffed, ...near])].slice(0, RESULTS));
    return done(near.filter((location) => chosen.has(location)).map(withTimeZone));
  }
}
