import { useEffect, useState } from 'react';

/** Counts down to `until` from the server's time `asOf`. The device's clock only measures what has passed since. */
export function useSecondsLeft(until: string | null | undefined, asOf: string): number {
  const waitMs = until ? Date.parse(until) - Date.parse(asOf) : 0;
  const [tick, setTick] = useState({ asOf, passedMs: 0 });
  useEffect(() => {
    if (waitMs <= 0) return;
    const started = Date.now();
    const timer = setInterval(() => {
      const passedMs = Date.now() - started;
      setTick({ asOf, passedMs });
      if (passedMs >= waitMs) clearInterval(timer);
    }, 1_000);
    return () => clearInterval(timer);
  }, [asOf, waitMs]);
  return Math.max(0, Math.ceil((waitMs - (tick.asOf === asOf ? tick.passedMs : 0)) / 1_000));
}
