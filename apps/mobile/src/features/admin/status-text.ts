import { formatMoment, type OrderStatus, type Person, type StaffAction, type StaffTask } from '@luggage/core';
import type { Chip } from '../../kit/StateChip';

/** Worded for staff: amber is their move, blue the buyer's. */
export const STAFF_ORDER_CHIPS: Record<OrderStatus, Chip> = {
  pending_payment: { label: 'Not paid', tone: 'finished' },
  paid: { label: 'Ready to ship', tone: 'waiting' },
  deposit_paid: { label: 'Deposit paid', tone: 'waiting' },
  balance_due: { label: 'Balance requested', tone: 'moving' },
  balance_paid: { label: 'Ready to ship', tone: 'waiting' },
  shipped: { label: 'Shipped', tone: 'good' },
  cancelled: { label: 'Cancelled', tone: 'finished' },
  refunded: { label: 'Refunded', tone: 'finished' },
};

const TASK_LABELS: Partial<Record<string, string>> = {
  exception: 'Exception',
  late: 'Late',
  left_behind: 'Left behind',
  never_scanned: 'Never scanned',
  no_tracking: 'No tracking',
};

export function taskChip({ kind, retrying }: StaffTask): Chip {
  if (retrying) return { label: 'Still retrying', tone: 'waiting' };
  if (kind === 'support') return { label: 'Message', tone: 'moving' };
  return { label: TASK_LABELS[kind] ?? 'Needs you', tone: 'trouble' };
}

const DEEDS: Record<StaffAction['action'], string> = {
  ship: 'Marked shipped',
  request_balance: 'Balance requested',
  resend: 'Labels resent',
  cancel: 'Cancelled',
  close: 'Closed',
  retry: 'Retried',
  stop: 'Retries stopped',
  resolve: 'Marked resolved',
};

const SUBJECTS = { trip: 'Trip', order: 'Order', account: 'Account' };

export function subjectTitle({
  subjectKind,
  reference,
}: Pick<StaffTask, 'subjectKind' | 'reference'>): string {
  return `${SUBJECTS[subjectKind]} ${reference ?? ''}`.trim();
}

export function personLine(person: Person): string {
  return person ? `${person.name} · ${person.email}` : 'Deleted account';
}

export function actionLine({ action, by, at }: StaffAction): string {
  return `${DEEDS[action]} by ${by?.name ?? 'a deleted account'}, ${formatMoment(at)}`;
}

export function historyLine(entry: StaffAction): string {
  return entry.action === 'close' && entry.reason
    ? `${actionLine(entry)}: ${entry.reason}`
    : actionLine(entry);
}
