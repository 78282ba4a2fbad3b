import { expect, type Page } from '@playwright/test';

import { activityDuring, activityOf } from './activity';

/** Waits until the page has gone a quarter of a second without rendering or drawing. Needs `countActivity`. */
export async function settle(page: Page): Promise<void> {
  await expect
    .poll(() => activityDuring(page, () => page.waitForTimeout(250)), { intervals: [0], timeout: 20_000 })
    .toMatchObject({ reactCommits: 0, framesDrawn: 0 });
}

/** Taps a tile on Home, and waits until the solid is drawn and still. Needs `countActivity`. */
export async function openSolid(page: Page, type: string): Promise<void> {
  const { framesDrawn } = await activityOf(page);
  await page.getByTestId(`solid-${type}`).tap();
  await expect.poll(async () => (await activityOf(page)).framesDrawn, { timeout: 20_000 }).toBeGreaterThan(framesDrawn);
  await settle(page);
}
