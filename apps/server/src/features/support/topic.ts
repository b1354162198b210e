import { bagTitle, describeCoverage, formatTown, type SupportRequest, type Trip } from '@luggage/core';
import { invalid, notFound } from '../../errors';
import type { Services } from '../../services';
import type { NewStaffTask } from '../../staff-queue/tasks';
import { getOrder } from '../shop/view';
import { stacked } from '../trips/email-blocks';
import { getTrip } from '../trips/view';

/** Written out when the message is sent, since its trip or order may be erased before it is delivered. */
export interface TopicFacts {
  references?: string;
  trip?: string;
  bag?: string;
  order?: string;
}

interface Topic {
  facts: TopicFacts;
  about: Pick<NewStaffTask, 'subjectKind' | 'subjectId'>;
}

function describeBag(trip: Trip | undefined, parcelId: string): string {
  if (!trip) throw invalid({ tripId: 'Name the trip that this bag is on' });
  const parcel = trip.parcels.find(({ id }) => id === parcelId);
  if (!parcel) throw notFound('bag');
  return stacked([bagTitle(parcel), parcel.trackingNumber, describeCoverage(parcel)]);
}

/** What a message is about. Another user's trip, bag or order is not found. */
export async function topicOf(
  services: Services,
  userId: string,
  { tripId, parcelId, orderId }: SupportRequest,
): Promise<Topic> {
  const trip = tripId ? await getTrip(services, userId, tripId) : undefined;
  const order = orderId ? await getOrder(services, userId, orderId) : undefined;
  const facts = {
    references: [trip?.reference, order?.reference].filter(Boolean).join(', '),
    trip: trip && `${trip.reference ?? 'Not booked'}, ${formatTown(trip.from)} to ${formatTown(trip.to)}`,
    bag: parcelId ? describeBag(trip, parcelId) : undefined,
    order: order && stacked([order.reference, ...order.lines.map(({ qty, name }) => `${qty} × ${name}`)]),
  };
  if (trip?.reference) return { facts, about: { subjectKind: 'trip', subjectId: trip.id } };
  if (order) return { facts, about: { subjectKind: 'order', subjectId: order.id } };
  return { facts, about: { subjectKind: 'account', subjectId: userId } };
}
