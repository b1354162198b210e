import { addMinutes, instantAt, type TrackingEvent } from '@luggage/core';
import type { ZipPlace } from '@luggage/core/zips';
import { addBusinessDays, dateOf, dayOf } from './calendar';
import { handoverOf, type Handover } from './handover';
import { hubsAlong } from './hubs';
import { routeBetween, type Journey } from './route';
import type { LabelRecord, PickupRecord } from './tables';
import { entry, findService, type Service } from './tariff';

const EVENTS = {
  created: { code: 'LC', kind: 'label_created', description: 'Label created' },
  voided: { code: 'LV', kind: 'other', description: 'Label voided' },
  pickup: { code: 'PU', kind: 'in_transit', description: 'Picked up' },
  dropoff: { code: 'DO', kind: 'in_transit', description: 'Collected from the drop-off location' },
  sorted: { code: 'HB', kind: 'in_transit', description: 'Passed through a sorting hub' },
  arrived: { code: 'AR', kind: 'in_transit', description: 'Arrived at the local depot' },
  in_transit: { code: 'IT', kind: 'in_transit', description: 'On its way' },
  out_for_delivery: { code: 'OD', kind: 'out_for_delivery', description: 'Out for delivery' },
  delivered: { code: 'DL', kind: 'delivered', description: 'Delivered' },
  exception: { code: 'EX', kind: 'exception', description: 'Delayed on its way' },
} as const;

function event(name: keyof typeof EVENTS, at: Date, place: ZipPlace | null): TrackingEvent {
  return {
    ...EVENTS[name],
    occurredAt: at.toISOString(),
    city: place?.city ?? null,
    state: place?.state ?? null,
  };
}

/** The whole journey, future included. */
function journey(handover: Handover, route: Journey, service: Service): TrackingEvent[] {
  const transitDays = entry(service.businessDays, route.zoneIndex);
  const deliveryDate = dateOf(addBusinessDays(dayOf(handover.date), transitDays));
  const onTheDay = (time: string): Date => instantAt(deliveryDate, time, route.to.timeZone);
  const arrival = onTheDay('05:10');
  const hubs = hubsAlong(route, Math.max(1, transitDays - 1));
  const minutesALeg = Math.floor((arrival.getTime() - handover.at.getTime()) / 60_000 / (hubs.length + 1));
  return [
    event(handover.collection, handover.at, route.from),
    ...hubs.map((hub, at) => event('sorted', addMinutes(handover.at, minutesALeg * (at + 1)), hub)),
    event('arrived', arrival, route.to),
    event('out_for_delivery', onTheDay('06:45'), route.to),
    event(
      'delivered',
      service.dueBy ? addMinutes(onTheDay(service.dueBy), -18) : onTheDay('14:35'),
      route.to,
    ),
  ];
}

function recordedScans({ scans }: LabelRecord, route: Journey): TrackingEvent[] {
  let previous = 0;
  return scans.map(({ kind, at }) => {
    // Scans made within a millisecond still keep their order.
    previous = Math.max(previous + 1, Date.parse(at));
    const place = {
      in_transit: route.from,
      exception: null,
      out_for_delivery: route.to,
      delivered: route.to,
    };
    return event(kind, new Date(previous), place[kind]);
  });
}

/** Every scan so far: the script's, which a recorded delivery cuts short, and those recorded in the sandbox. */
export function scansOf(label: LabelRecord, pickups: PickupRecord[], now: Date): TrackingEvent[] {
  const route = routeBetween(label.fromZip, label.toZip);
  const service = findService(label.serviceCode);
  if (label.voidedAt || !route || !service) return [];
  const recorded = recordedScans(label, route);
  const handover = handoverOf(label, pickups, route.from.timeZone);
  if (!handover || handover.at > now) return recorded;
  const delivery = recorded.find(({ kind }) => kind === 'delivered');
  const scripted = journey(handover, route, service).filter(
    ({ occurredAt }) => occurredAt <= now.toISOString() && (!delivery || occurredAt < delivery.occurredAt),
  );
  return [...scripted, ...recorded];
}

export function timelineOf(label: LabelRecord, pickups: PickupRecord[], now: Date): TrackingEvent[] {
  return [
    event('created', label.createdAt, null),
    ...(label.voidedAt ? [event('voided', label.voidedAt, null)] : scansOf(label, pickups, now)),
  ];
}
