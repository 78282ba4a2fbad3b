import type { Page } from '@playwright/test';

import type { Stored } from './storedRecords';

export * from './storedRecords';

/** Call before `page.goto`. The records are written once, so a reload finds whatever the app has made of them. */
export async function seedStorage(page: Page, ...records: Stored[]): Promise<void> {
  const entries = Object.entries(Object.assign({}, ...records) as Stored);
  await page.addInitScript((entries) => {
    if (sessionStorage.seeded) return;
    sessionStorage.seeded = true;
    for (const [key, text] of entries) localStorage.setItem(key, text);
  }, entries);
}

/** The data of every stored record of one type, such as `scene` or `quizAttempt`, oldest first. */
export const storedData = (page: Page, type: string) =>
  page.evaluate(
    (prefix) =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .sort()
        .map((key) => JSON.parse(localStorage[key]).data),
    `${type}/`,
  );
