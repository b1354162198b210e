import { formatDay, type PostalAddress } from '@luggage/core';
import type { CollectionDraft } from '../../../data/collection-draft';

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
