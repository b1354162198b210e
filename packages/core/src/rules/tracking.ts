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

/** "Label created" is not a scan, later movement clears an exception, and nothing undoes "delivered". */
export function parcelStatusOf(events: readonly TrackingEvent[]): ParcelStatus {
  let status: ParcelStatus = 'labeled';
  for (const { kind } of oldestFirst(events)) {
    if (kind === 'delivered') return kind;
    if (kind !== 'label_created' && kind !== 'other') status = kind;
  }
  return status;
}
