import { useSyncExternalStore } from 'react';

let online = true;
const listeners = new Set<() => void>();

export function isOnline(): boolean {
  return online;
}

export function setOnline(value: boolean): void {
  if (value === online) return;
  online = value;
  for (const listener of listeners) listener();
}

export function onConnectionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** False from a lost network or an unanswered request until the server next answers. */
export function useOnline(): boolean {
  return useSyncExternalStore(onConnectionChange, isOnline);
}
