import { formatDay, type PostalAddress } from '@luggage/core';
import { METHOD_NAMES } from '../../../components/collection/MethodSelector';
import type { CollectionDraft } from '../../../data/collection-draft';

/** "Pickup Wed, Mar 10" */
export function collectionSummary({ method, date }: Pick<CollectionDraft, 'method' | 'date'>): string {
  return date ? `${METHOD_NAMES[method]} ${formatDay(date)}` : METHOD_NAMES[method];
}

/** Says who must hand over bags that go home, or null while the traveller is there to do it. */
export function handoverWarning(
  { date, method }: CollectionDraft,
  headsHomeOn: string | null,
  from: PostalAddress,
): string | null {
  if (!date || !headsHomeOn || date <= headsHomeOn) return null;
  const task = method === 'pickup' ? 'hand the bags to the driver' : 'take the bags to the counter';
  return `You leave on ${formatDay(headsHomeOn)}, so someone at ${from.company ?? from.line1} must ${task} on ${formatDay(date)}.`;
}
