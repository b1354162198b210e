import { useState } from 'react';
import { useCancelTrip } from '../../data/cancellation';
import type { Failure } from '../../data/failure';
import { selectTrip } from '../../data/known-trips';
import { store } from '../../data/store';

interface CancelReply {
  failure: Failure | undefined;
  /** Of the trip as it was known then. Only a later copy can say what an unanswered request did. */
  asOf: string | undefined;
}

export interface Cancellation {
  busy: boolean;
  /** How the last request from this screen ended. */
  reply: CancelReply | undefined;
  /** The request got no definite answer, so it may have taken effect. */
  unanswered: boolean;
  request: () => Promise<void>;
}

export function useCancellation(tripId: string): Cancellation {
  const { run, busy } = useCancelTrip();
  const [reply, setReply] = useState<CancelReply>();
  return {
    busy,
    reply,
    unanswered: reply?.failure !== undefined && reply.failure.kind !== 'refused',
    async request(): Promise<void> {
      setReply(undefined);
      const outcome = await run({ params: { id: tripId }, body: {} });
      const known = selectTrip(store.getState(), tripId);
      setReply({ failure: outcome.ok ? undefined : outcome.failure, asOf: known?.asOf });
    },
  };
}
