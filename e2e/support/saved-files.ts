import type { Page } from '@playwright/test';

export const savedFiles = (page: Page, tripId = '') =>
  page.evaluate(
    (folder) =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('labels');
        opening.onsuccess = () => {
          const keys = opening.result.transaction('files').objectStore('files').getAllKeys();
          keys.onsuccess = () => resolve((keys.result as string[]).filter((key) => key.startsWith(folder)));
        };
      }),
    tripId,
  );
