import { type ChangePreview, bagTitle, formatCents, formatDay, type Trip } from '@luggage/core';
import { listed } from '../../components/trip-text';

/** "$12.40 more", "$3.00 less", "Same price" */
export function differenceText(cents: number): string {
  return cents === 0 ? 'Same price' : `${formatCents(Math.abs(cents))} ${cents > 0 ? 'more' : 'less'}`;
}

export function lateText(estDeliveryDate: string, deadline: string | null): string | null {
  return deadline && estDeliveryDate > deadline
    ? `Arrives after ${formatDay(deadline)}, when you need it.`
    : null;
}

/** What to print and what to destroy. Empty if every label stays. */
export function labelSentences(trip: Trip, { replaced, added, removed }: ChangePreview['labels']): string[] {
  const names = (numbers: number[]): string =>
    listed(
      numbers.map((position) =>
        bagTitle(trip.parcels.find((bag) => bag.position === position) ?? { position, nickname: null }),
      ),
    );
  const [fresh, old] = [[...replaced, ...added], [...replaced, ...removed].sort((one, other) => one - other)];
  return [
    ...(fresh.length > 0
      ? [`${names(fresh)} ${fresh.length > 1 ? 'get new labels' : 'gets a new label'} to print.`]
      : []),
    ...(old.length > 0 ? [`Destroy the old ${old.length > 1 ? 'labels' : 'label'} of ${names(old)}.`] : []),
  ];
}
