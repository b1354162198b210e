import type { Trip } from '@luggage/core';
import { useEffect, useState } from 'react';
import { selectTripsById } from '../../data/known-trips';
import { useAppSelector } from '../../data/store';

/** Counts down to `until` from the trip's server time. The device's clock only measures what has passed since. */
export function useSecondsLeft(until: string | null | undefined, { id, asOf }: Trip): number {
  const receivedAt = useAppSelector((state) => selectTripsById(state)[id]?.receivedAt ?? 0);
  const waitMs = until ? Date.parse(until) - Date.parse(asOf) : 0;
  const [now, setNow] = useState(Date.now);
  const seconds = Math.max(0, Math.ceil((waitMs - Math.max(0, now - receivedAt)) / 1_000));
  const waiting = seconds > 0;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, [waiting]);
  return seconds;
}
