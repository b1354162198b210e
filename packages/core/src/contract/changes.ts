import { z } from 'zod';
import { LIMITS } from '../values/limits';
import { collectionBody, dropoffChoice, pickupChoice } from './collection';
import { cents, clockTime, id, idParams, opaque, plainDate, yesOrNo } from './fields';
import { packaging } from './parcel-input';
import { holdForSchema } from './quotes';
import type { RouteGroup } from './route';
import { tripSchema } from './trips';

const BAG_COUNT = `A trip takes 1 to ${LIMITS.parcelsPerTrip} bags. To ship none, cancel it`;
const measure = z.union([z.number(), z.string()], 'Give a number');
const difference = z.int('Give the amount in whole cents').min(-2_000_000_000).max(2_000_000_000);

/** Laid over the bag that `id` names, and then checked like a bag in a quote. */
const wantedParcel = z
  .object({
    id: id.nullable().describe('The bag to keep or edit. Without it, the bag is added'),
    kind: z.enum(['app_bag', 'own'], 'Choose an app bag or your own'),
    bagModelId: id.nullable(),
    packaging: packaging.nullable(),
    nickname: z.string('Enter some text').nullable(),
    lengthIn: measure,
    widthIn: measure,
    heightIn: measure,
    weightLb: measure,
    declaredValueCents: z.number('Give the amount in whole cents'),
    coverage: yesOrNo,
  })
  .partial();

/** Whatever is left out stays as it is. */
export const changeBody = z
  .object({
    parcels: z
      .array(wantedParcel, BAG_COUNT)
      .min(1, BAG_COUNT)
      .max(LIMITS.parcelsPerTrip, BAG_COUNT)
      .describe('The whole list that is wanted'),
    fromAddressId: id.describe('Takes the saved address as it is now, even if the trip has its id already'),
    toAddressId: id,
    serviceCode: opaque,
    holdFor: holdForSchema.nullable(),
    needBy: plainDate.nullable(),
    collection: collectionBody,
  })
  .partial();
export type ChangeInput = z.output<typeof changeBody>;

const confirmation = {
  expectedDifferenceCents: difference
    .optional()
    .describe('From the preview. Needed whenever the change charges'),
  paymentMethodRef: opaque.optional().describe('Needed whenever the change charges'),
};
export type ChangeConfirmation = z.output<z.ZodObject<typeof confirmation>>;

const outcome = {
  serviceCode: z.string(),
  serviceName: z.string(),
  estDeliveryDate: plainDate,
  dueBy: clockTime.nullable(),
  totalCents: cents.describe('What the trip then costs'),
  differenceCents: difference.describe(
    'Negative for a refund. On a scheduled trip nothing moves until it is booked',
  ),
};

export const changePreviewSchema = z.object({
  ...outcome,
  refundCents: cents,
  lines: z
    .array(z.object({ label: z.string(), cents: difference }))
    .describe('They add up to the difference'),
  changes: z.array(z.string()).describe('What changes, a sentence each. Empty if nothing does'),
  labels: z
    .object({ replaced: z.array(z.int()), added: z.array(z.int()), removed: z.array(z.int()) })
    .describe('By bag number'),
  services: z.array(z.object(outcome)).describe('The same change at each speed'),
});
export type ChangePreview = z.infer<typeof changePreviewSchema>;

const onTrip = { method: 'POST', access: 'user', params: idParams } as const;

export const changeRoutes = {
  previewChange: {
    ...onTrip,
    path: '/trips/:id/changes/preview',
    summary: 'What a change would cost, when the bags would arrive, and which labels it would replace',
    body: changeBody,
    response: changePreviewSchema,
  },
  changeTrip: {
    ...onTrip,
    path: '/trips/:id/changes',
    summary: 'Change bags, addresses, speed, guest, dates or collection, for the difference and no fee',
    keyed: true,
    body: changeBody.extend({
      ...confirmation,
      expectedDifferenceCents: difference.describe('From the preview'),
    }),
    response: tripSchema,
  },
  previewReschedule: {
    ...onTrip,
    path: '/trips/:id/collection/preview',
    summary: 'The preview of a change to the collection alone',
    body: collectionBody,
    response: changePreviewSchema,
  },
  reschedule: {
    ...onTrip,
    path: '/trips/:id/collection',
    summary: 'Change the pickup or the drop-off, or switch between them',
    keyed: true,
    body: z.discriminatedUnion(
      'collection',
      [pickupChoice.extend(confirmation), dropoffChoice.extend(confirmation)],
      'Choose pickup or drop-off',
    ),
    response: tripSchema,
  },
} as const satisfies RouteGroup;
