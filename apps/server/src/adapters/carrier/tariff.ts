import { cents, clockTime } from '@luggage/core';
import { z } from 'zod';
import figures from './tariff.json';

const positive = z.number().positive();
const count = z.int().positive();

const fee = z.object({ label: z.string(), name: z.string(), cents: z.array(cents) });
const sizeFee = fee.extend({
  overSideIn: positive,
  overLengthPlusGirthIn: positive,
  overCubicIn: positive,
  minBillableLb: count,
});

const service = z.object({
  code: z.string(),
  name: z.string(),
  businessDays: z.array(count),
  dueBy: clockTime.nullable(),
  maxSideIn: positive,
  residentialCents: cents,
  /** A row for each zone, with a price for each of `anchorsLb`. */
  baseCents: z.array(z.array(cents)),
});

const shape = z.object({
  zoneBreakMiles: z.array(positive),
  cubicInchesPerLb: positive,
  fuelBasisPoints: z.int().min(0),
  anchorsLb: z.array(count).min(2),
  /** Slowest first. */
  services: z.array(service).min(1),
  fees: z.object({
    large: sizeFee.extend({ overLb: positive }),
    size: sizeFee.extend({ overSecondSideIn: positive }),
    weight: fee.extend({ overLb: positive }),
    packaging: fee,
  }),
  advice: z.object({ withinLb: positive, withinIn: count }),
  pickup: z.object({
    cents,
    residentialCents: cents,
    businessDaysAhead: count,
    window: z.object({ earliest: clockTime, latest: clockTime, stepMinutes: count, minMinutes: count }),
  }),
  planMonthsAhead: count,
  lastDropoff: clockTime,
  /** Our names for the federal holidays on which the carrier closes, by their official names. */
  holidays: z.record(z.string(), z.string()),
});

type Tariff = z.infer<typeof shape>;
export type Service = z.infer<typeof service>;
export type Fee = z.infer<typeof fee>;
export type SizeFee = z.infer<typeof sizeFee>;

function isComplete({ zoneBreakMiles, anchorsLb, services, fees }: Tariff): boolean {
  const byZone = [
    ...Object.values(fees).map((each) => each.cents),
    ...services.flatMap((each) => [each.businessDays, each.baseCents]),
  ];
  return (
    byZone.every((list) => list.length === zoneBreakMiles.length + 1) &&
    services.every((each) => each.baseCents.every((row) => row.length === anchorsLb.length))
  );
}

function rises(list: number[]): boolean {
  return list.every((value, at) => value > (list[at - 1] ?? 0));
}

/** Prices between anchors lie on straight lines, so what holds at the anchors holds at every weight. */
function neverFalls({ services }: Tariff): boolean {
  return services.every(({ baseCents }, speed) =>
    baseCents.every((row, zone) =>
      row.every((price, anchor) =>
        [
          row[anchor - 1],
          baseCents[zone - 1]?.[anchor],
          services[speed - 1]?.baseCents[zone]?.[anchor],
        ].every((lesser = 0) => price >= lesser),
      ),
    ),
  );
}

export const tariffSchema = shape
  .refine(isComplete, 'The tariff needs a figure for every zone and every anchor weight')
  .refine(
    ({ anchorsLb, zoneBreakMiles }) => anchorsLb[0] === 1 && rises(anchorsLb) && rises(zoneBreakMiles),
    'Zone breaks must rise, and anchor weights must rise from 1 lb',
  )
  .refine(neverFalls, 'A base price must not fall as weight, zone or speed rises');

export const TARIFF = tariffSchema.parse(figures);

export function findService(code: string): Service | undefined {
  return TARIFF.services.find((each) => each.code === code);
}

/** Reads one of the tariff's lists, whose lengths the schema has checked. */
export function entry<Value>(list: readonly Value[], at: number): Value {
  return list[at] as Value;
}
