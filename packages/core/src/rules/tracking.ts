import type { ParcelStatus, TrackingEvent } from '../contract/trips';

/** Settles the order of events that carry the same time. */
const KIND_ORDER: TrackingEvent['kind'][] = [
  'label_created',
  'other',
  'in_transit',
  'out_for_delivery',
  'exception',
  'delivered',
];

/** By their own time, whenever we learned of them. */
export function oldestFirst(events: readonly TrackingEvent[]): TrackingEvent[] {
  return [...events].sort(
    (one, other) =>
      Date.parse(one.occurredAt) - Date.parse(other.occurredAt) ||
      KIND_ORDER.indexOf(one.kind) - KIND_ORDER.indexOf(other.kind),
  );
}

/** "Label created" is not a scan. */
export function isScan(event: TrackingEvent): event is TrackingEvent & { kind: ParcelStatus } {
  return event.kind !== 'label_created' && event.kind !== 'other';
}

/** Later movement clears an exception, and nothing undoes "delivered". */
export function parcelStatusOf(events: readonly TrackingEvent[]): ParcelStatus {
  const kinds = oldestFirst(events)
    .filter(isScan)
    .map(({ kind }) => kind);
  return kinds.includes('delivered') ? 'delivered' : (kinds.at(-1) ?? 'labeled');
}
