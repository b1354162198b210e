import { shipDateOf, type CopyInput } from '@luggage/core';
import { chargeOf } from '../../checkout/charge';
import { NO_SHIPPING, type PurchasePlan } from '../../checkout/steps';
import { pickupRequestsOf } from '../collection/pickups';
import { labelRequestsOf } from '../labels/requests';
import { endOfShipDay } from '../schedules/timing';
import { costOf, type Agreement } from '../trips/agreement';

export interface AgreedTrip {
  id: string;
  reference: string;
  agreement: Agreement;
  /** `null` if this attempt books it. */
  booksOn: string | null;
  /** It replaces a scheduled trip, and not just a draft. */
  wasScheduled: boolean;
  /** `null` leaves them as they are. */
  copyTo: CopyInput[] | null;
}

export interface BookingTerms {
  trip: AgreedTrip;
  /** Always scheduled first. With `atOnce`, its own attempt follows straight away. */
  returnLeg: (AgreedTrip & { atOnce: boolean }) | null;
  paymentMethodRef: string;
  /** The code that this attempt took a use of. */
  promoTaken: string | null;
}

export type BookingPlan = PurchasePlan<BookingTerms>;

export function bookingPlanOf(attemptId: string, detail: BookingTerms): BookingPlan {
  const { id, reference, agreement, booksOn } = detail.trip;
  if (booksOn) return { charge: null, ...NO_SHIPPING, detail };
  const labels = labelRequestsOf(attemptId, reference, agreement);
  return {
    charge: chargeOf(attemptId, detail.paymentMethodRef, [
      { subjectId: id, amountCents: costOf(agreement), reason: 'booking' },
    ]),
    labels,
    pickups: pickupRequestsOf(
      attemptId,
      agreement,
      labels.map((label) => label.reference),
    ),
    pickupUpdates: [],
    detail,
  };
}

export function bookingLapsesAt({ trip: { agreement } }: BookingTerms): Date {
  return endOfShipDay({ shipDate: shipDateOf(agreement.collection), timeZone: agreement.timeZone });
}
