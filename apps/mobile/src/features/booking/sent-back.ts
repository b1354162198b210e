import { type Draft, draftChanged } from '../../data/draft';
import type { Failure } from '../../data/failure';
import { LEG_NAMES } from '../../data/legs';
import type { RatesFailure } from '../../data/rates';
import { store } from '../../data/store';

const COLLECTION_FIELDS = /^(collection|pickup|shipDate|readyTime|closeTime|driverNote|location)/;
const FROM_TO_FIELDS = /^(fromAddressId|toAddressId|needBy|holdFor)/;

/** The step that can put right what the server refused. */
export function sentBackBy(failure: Failure): Draft['sentBack'] {
  if (failure.code === 'return_too_early') return { step: 'Collection', message: `${failure.message}.` };
  const [path = '', message = ''] = Object.entries(failure.fields ?? {})[0] ?? [];
  const bagIndex = /^parcels\.(\d+)/.exec(path)?.[1];
  if (bagIndex) return { step: 'Bags', message: `Bag ${Number(bagIndex) + 1}: ${message}` };
  if (FROM_TO_FIELDS.test(path)) return { step: 'FromTo', message };
  if (COLLECTION_FIELDS.test(path))
    return { step: 'Collection', message: `That collection is no longer on offer. ${message}.` };
  return null;
}

/** Leads to that step, if there is one, with the leg at fault on show. */
export function sendBack(failure: RatesFailure): void {
  const sentBack = sentBackBy(failure);
  if (!sentBack) return;
  const { leg } = failure;
  const message = store.getState().draft.returnLeg
    ? `${LEG_NAMES[leg]}: ${sentBack.message}`
    : sentBack.message;
  store.dispatch(draftChanged({ sentBack: { ...sentBack, message }, shownLeg: leg }));
}
