import { addMinutes, LIMITS, type Quote, type TripTotals } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { purchaseProcedure, type PurchasePlan } from '../../checkout/runner';
import { rowInserter, statement, type Given } from '../../db/statement';
import { queueMail } from '../../mail/outbox';
import { rememberPickupHabits } from '../addresses/addresses';
import { pickupAlarms } from '../collection/pickups';
import { labelsMail } from '../labels/trip-mails';
import { endActivity } from '../trips/queries';
import { labelFiles, parcels, trips } from '../trips/tables';
import { parcelId } from '../trips/view';

interface FrozenPrice {
  quote: Quote;
  totals: TripTotals;
  shares: { parcels: number[]; pickup: number };
  fromAddressId: string;
  timeZone: string;
}
export type BookingPlan = PurchasePlan<FrozenPrice>;

const insertParcels = rowInserter(parcels);
const insertLabelFiles = rowInserter(labelFiles);

const markLabeled = statement((orm, given: Given<Record<string, unknown>>) =>
  orm
    .update(trips)
    .set({
      ...given.columns(trips, [
        'price',
        'estDeliveryDate',
        'discountCents',
        'taxCents',
        'totalCents',
        'pickupShareCents',
        'promoCode',
        'paymentId',
        'pickupHandle',
        'pickupConfirmation',
        'remindAt',
        'missCheckAt',
        'labelMailId',
        'nextPollAt',
      ]),
      status: 'labeled',
      activity: null,
      quotes: null,
    })
    .where(eq(trips.id, given('id'))),
);

/** `paid` and `labeled` are recorded together, after the capture. */
export const booking = purchaseProcedure<FrozenPrice>({
  name: 'book-trip',
  subjectKind: 'trip',

  async succeed(services, { subjectId: tripId, userId, plan }, bought) {
    const { db, clock } = services;
    const { quote, totals, shares, fromAddressId, timeZone } = plan.detail;
    const now = clock.now();
    if (plan.pickup) await rememberPickupHabits(services, fromAddressId, plan.pickup);
    await markLabeled(db, {
      ...totals,
      ...pickupAlarms(plan.pickup, timeZone, now),
      id: tripId,
      price: quote,
      estDeliveryDate: quote.estDeliveryDate,
      pickupShareCents: shares.pickup,
      promoCode: plan.promoCode,
      paymentId: bought.paymentId,
      pickupHandle: bought.pickup?.handle ?? null,
      pickupConfirmation: bought.pickup?.confirmation ?? null,
      labelMailId: await queueMail(services, labelsMail, { userId, subjectId: tripId, data: null }),
      nextPollAt: addMinutes(now, LIMITS.trackingPollHours * 60),
    });
    await insertParcels(
      db,
      bought.labels.map((label, at) => ({
        id: parcelId(tripId, at + 1),
        tripId,
        position: at + 1,
        status: 'labeled',
        lastEvent: null,
        rateCents: quote.parcels[at]?.rateCents ?? 0,
        shareCents: shares.parcels[at] ?? 0,
        trackingNumber: label.trackingNumber,
        labelHandle: label.handle,
        labelReference: plan.labels[at]?.reference ?? '',
      })),
    );
    await insertLabelFiles(
      db,
      bought.labels.map(({ pdf }, at) => ({ parcelId: parcelId(tripId, at + 1), pdf })),
    );
  },

  fail: endActivity,
});
