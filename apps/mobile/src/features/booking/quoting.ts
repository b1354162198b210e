import { useCallback, useRef, useState } from 'react';
import { draftChanged } from '../../data/draft';
import type { Failure } from '../../data/failure';
import { requestRates } from '../../data/rates';
import { store } from '../../data/store';
import { sendBack } from './sent-back';

const ADDRESS_GONE = 'An address of this trip is no longer saved. Choose another.';

interface Quoting {
  busy: boolean;
  failure: Failure | undefined;
  /** Resolves to whether it went well. */
  run: () => Promise<boolean>;
}

export function reportAddressGone(): void {
  store.dispatch(draftChanged({ sentBack: { step: 'FromTo', message: ADDRESS_GONE } }));
}

/** Asks for fresh rates. A refusal that an earlier step can put right leads back to that step. */
export function useQuoting(): Quoting {
  const [state, setState] = useState<Omit<Quoting, 'run'>>({ busy: false, failure: undefined });
  const runs = useRef(0);
  const run = useCallback(async () => {
    const ticket = ++runs.current;
    setState({ busy: true, failure: undefined });
    const failure = await requestRates();
    if (ticket !== runs.current) return false;
    setState({ busy: false, failure });
    if (failure?.code === 'not_found') reportAddressGone();
    else if (failure) sendBack(failure);
    return !failure;
  }, []);
  return { ...state, run };
}
