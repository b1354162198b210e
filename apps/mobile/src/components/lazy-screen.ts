import { type ComponentType, createElement, lazy, useState } from 'react';
import { reloadIfOutdated } from '../device/new-version';

const loaders: (() => Promise<unknown>)[] = [];

/** Keeps a screen out of the web build's first script. */
export function lazyScreen(load: () => Promise<ComponentType>): ComponentType {
  let loaded: ComponentType | undefined;
  const loadAndKeep = async (): Promise<{ default: ComponentType }> => ({ default: (loaded = await load()) });
  loaders.push(loadAndKeep);
  const loading = lazy(() =>
    loadAndKeep().catch(async () => {
      await reloadIfOutdated();
      return loadAndKeep();
    }),
  );
  // `lazy` suspends even when the code is here, and React then shows the placeholder for 300 ms.
  return function LazyScreen() {
    const [screen] = useState(() => loaded ?? loading);
    return createElement(screen);
  };
}

/** Fetches every lazy screen in the background, so that they open at once and after the connection drops. */
export async function preloadScreens(): Promise<void> {
  // One at a time, so that the first screen is not held up. One that fails is asked for again when it is opened.
  for (const load of loaders) await load().catch(() => undefined);
}
