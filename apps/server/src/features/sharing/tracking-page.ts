import {
  counted,
  formatFullDay,
  formatMoment,
  hasEnded,
  type ParcelStatus,
  type SharedTrip,
  type TrackingEvent,
  type TripStatus,
} from '@luggage/core';
import { tag, type PageRoute, type PlainPage } from '../../http/pages';
import { trackingPath } from '../trips/share-link';
import { sharedTrip } from './links';

type Chip = [label: string, tone: string];

const HEADLINES: Partial<Record<TripStatus, string>> = {
  scheduled: 'Scheduled',
  in_transit: 'On the way',
  exception: 'Held up on the way',
  delivered: 'Delivered',
  cancelled: 'This trip is cancelled',
  closed: 'This trip is closed',
};

const CHIPS: Record<ParcelStatus | 'late', Chip> = {
  labeled: ['Not handed over yet', 'waiting'],
  in_transit: ['In transit', 'moving'],
  out_for_delivery: ['Out for delivery', 'moving'],
  delivered: ['Delivered', 'good'],
  exception: ['Held up', 'trouble'],
  late: ['Late', 'trouble'],
  voided: ['Cancelled', 'finished'],
};

function eventLine({ description, city, state, occurredAt }: TrackingEvent, timeZone: string): string {
  const place = [city, state].filter(Boolean).join(', ');
  const detail = [place, formatMoment(occurredAt, timeZone)].filter(Boolean).join(' · ');
  return `<p>${tag('span', description)}${tag('small', detail)}</p>`;
}

function bagSection(
  { position, status, late, events }: SharedTrip['parcels'][number],
  timeZone: string,
): string {
  if (!status) return '';
  const [label, tone] = CHIPS[late && status === 'in_transit' ? 'late' : status];
  const [latest = '', ...earlier] = events.map((event) => eventLine(event, timeZone)).reverse();
  const history =
    earlier.length > 0
      ? `<details>${tag('summary', counted(earlier.length, 'earlier update'))}${earlier.join('')}</details>`
      : '';
  return `<section><div>${tag('h2', `Bag ${position}`)}${tag('span', label, `chip ${tone}`)}</div>${latest}${history}</section>`;
}

function pageOf(trip: SharedTrip): PlainPage {
  const { status, parcels, timeZone, estDeliveryDate, checkedAt, carrierNotice } = trip;
  const parts = [
    tag('p', `${counted(parcels.length, 'bag')} from ${trip.fromTown} to ${trip.toTown}`),
    !hasEnded(status) &&
      estDeliveryDate &&
      `<p class="panel">${tag('small', 'Expected')}${tag('strong', formatFullDay(estDeliveryDate))}</p>`,
    status === 'scheduled' && tag('p', 'Each bag shows here once its label is ready.'),
    ...parcels.map((parcel) => bagSection(parcel, timeZone)),
    checkedAt &&
      `<section><p>${tag('small', `Checked with the carrier ${formatMoment(checkedAt, timeZone)}. Times are those of ${trip.toTown}.`)}</p></section>`,
    carrierNotice && tag('p', carrierNotice, 'notice'),
  ];
  return { title: HEADLINES[status] ?? 'Waiting to leave', body: parts.filter(Boolean).join('\n') };
}

export const trackingPage: PageRoute = {
  method: 'GET',
  path: trackingPath(':token'),
  render: async (services, token) => pageOf(await sharedTrip(services, token)),
};
