import { type ComponentType, lazy } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/** Keeps a screen out of the web build's first script. */
export function lazyScreen(load: () => Promise<ComponentType>): ComponentType {
  loaders.push(load);
  return lazy(async () => ({ default: await load() }));
}

/** Fetches every lazy screen in the background, so that they open at once and after the connection drops. */
export async function preloadScreens(): Promise<void> {
  await Promise.allSettled(loaders.map((load) => load()));
}
