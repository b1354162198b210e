import { useEffect, useState } from 'react';

/** Longer than the gap within a double tap, and shorter than it takes to read an amount. */
const GUARD_MS = 700;

/** Whether an offer has been on show, unchanged, for long enough that a tap is meant for it. `null` is no offer. */
export function useReadyForTap(offer: string | null): boolean {
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    if (offer === null) return;
    const timer = setTimeout(() => setSettled(offer), GUARD_MS);
    return () => {
      clearTimeout(timer);
      setSettled(undefined);
    };
  }, [offer]);
  return settled === offer;
}
