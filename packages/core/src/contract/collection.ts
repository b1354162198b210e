import { z } from 'zod';
import { LIMITS } from '../values/limits';
import { cents, clockTime, id, opaque, plainDate, printedLine, yesOrNo, zipCode } from './fields';
import type { RouteGroup } from './route';

export const pickupSpot = z.enum(['front_door', 'front_desk', 'side_door', 'mail_room']);
export type PickupSpot = z.infer<typeof pickupSpot>;

const days = z.array(z.object({ date: plainDate }));
const namedDays = z.array(z.object({ date: plainDate, name: z.string() }));

export const collectionOptionsSchema = z.object({
  timeZone: z.string().describe('Of the address; days and times are its own'),
  today: plainDate,
  timeNow: clockTime,
  days: days.describe('Pickup days'),
  dropoffDays: days,
  holidays: namedDays.describe('Weekdays skipped in these days'),
  lastPlanDate: plainDate.describe('The last ship day that can be planned ahead'),
  workingWeekdays: z.array(z.int()).describe('Days of the week on which the carrier works; 0 is Sunday'),
  closedDays: namedDays.describe('Holidays from today to lastPlanDate'),
  window: z.object({ earliest: clockTime, latest: clockTime, stepMinutes: z.int(), minMinutes: z.int() }),
  pickupFeeCents: cents.describe('Once a trip, fuel included'),
});
export type CollectionOptions = z.infer<typeof collectionOptionsSchema>;

export const dropoffLocationSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['staffed', 'partner']),
  addressLine: z.string(),
  city: z.string(),
  state: z.string(),
  zip: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  timeZone: z.string().optional().describe('Of its hours. Where it is missing, the From address’s is meant'),
  hours: z
    .array(z.object({ opens: clockTime, closes: clockTime, lastDropoff: clockTime }).nullable())
    .describe('Seven days from Sunday; null when closed'),
  limits: z
    .object({ weightLb: z.number(), sideIn: z.number(), declaredValueCents: cents })
    .nullable()
    .describe('null when it takes any parcel'),
  printsLabels: z.boolean(),
});
export type DropoffLocation = z.infer<typeof dropoffLocationSchema>;

export const dropoffAreaSchema = z.object({ latitude: z.number(), longitude: z.number(), miles: z.number() });
export type DropoffArea = z.infer<typeof dropoffAreaSchema>;

const REMEMBERED = 'If left out, the last one given is used; null means none';

export const pickupChoice = z.object({
  collection: z.literal('pickup'),
  pickupDate: plainDate,
  readyTime: clockTime,
  closeTime: clockTime,
  pickupSpot: pickupSpot.nullish().describe(REMEMBERED),
  driverNote: printedLine(LIMITS.driverNoteLength).nullish().describe(REMEMBERED),
});

export const dropoffChoice = z.object({
  collection: z.literal('dropoff'),
  shipDate: plainDate,
  location: z
    .object({ id: opaque, zip: zipCode })
    .nullish()
    .describe('Must be within the From address’s dropoffArea. The labels work at any location there'),
  noPrinter: yesOrNo,
});

export const collectionBody = z.discriminatedUnion(
  'collection',
  [pickupChoice, dropoffChoice],
  'Choose pickup or drop-off',
);
export type CollectionInput = z.output<typeof collectionBody>;

export const collectionRoutes = {
  getCollectionOptions: {
    method: 'GET',
    path: '/pickup-options',
    summary: 'Pickup and drop-off days, hours and the pickup fee for an address',
    access: 'user',
    query: z.object({
      addressId: id,
      tripId: id
        .optional()
        .describe('Use this trip’s own copy of the address, which later edits do not change'),
    }),
    response: collectionOptionsSchema,
  },
  listLocations: {
    method: 'GET',
    path: '/locations',
    summary: 'Drop-off locations near a ZIP code, nearest first',
    access: 'user',
    query: z.object({ zip: zipCode }),
    response: z.object({
      items: z.array(dropoffLocationSchema),
      dropoffArea: dropoffAreaSchema.describe('Where a trip from this ZIP code can be dropped off'),
      notice: z.string().nullable(),
    }),
  },
} as const satisfies RouteGroup;
