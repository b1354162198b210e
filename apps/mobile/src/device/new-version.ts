/** A phone's app holds all its code, so it never needs a newer version to open a screen. */
export function reloadIfOutdated(): Promise<void> {
  return Promise.resolve();
}
