import type { Draft } from '../../data/draft';
import type { Failure } from '../../data/failure';

const COLLECTION_FIELDS = /^(collection|pickup|shipDate|readyTime|closeTime|driverNote|location)/;
const FROM_TO_FIELDS = /^(fromAddressId|toAddressId|needBy|holdFor)/;

/** The step that can put right what the server refused. */
export function sentBackBy({ fields = {} }: Failure): Draft['sentBack'] {
  const [path = '', message = ''] = Object.entries(fields)[0] ?? [];
  const bagIndex = /^parcels\.(\d+)/.exec(path)?.[1];
  if (bagIndex) return { step: 'Bags', message: `Bag ${Number(bagIndex) + 1}: ${message}` };
  if (FROM_TO_FIELDS.test(path)) return { step: 'FromTo', message };
  if (COLLECTION_FIELDS.test(path))
    return { step: 'Collection', message: `That collection is no longer on offer. ${message}.` };
  return null;
}
