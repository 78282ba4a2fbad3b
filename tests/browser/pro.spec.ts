import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser';
import { builtSite } from '../support/builds';
import { endTrial } from '../support/endTrial';
import { seedStorage, storedData, trial } from '../support/seedStorage';

const UNAVAILABLE = '商店暂不可用，请稍后再试';

const everythingStored = (page: Page) => page.evaluate(() => ({ ...localStorage }));

async function openPaywall(page: Page) {
  await seedStorage(page, trial('section', 'used'));
  await page.goto('/');
  await page.getByTestId('tool-section').tap();
  await expect(page.getByTestId('paywall')).toBeVisible();
}

test('acceptance 4: Trial consumed', async ({ page }) => {
  await page.goto('/');
  const row = page.getByTestId('tool-section');
  await expect(row).toContainText('可试用');
  await row.tap();
  await expect(page.getByTestId('figure')).toBeVisible();
  await endTrial(page);
  await expect(row).toContainText('已试用');
  await row.tap();
  await expect(page.getByTestId('paywall')).toBeVisible();
  await expect(page.getByTestId('figure')).toHaveCount(0);
});

test('acceptance 5: Trial after app kill', async ({ page, context }) => {
  await page.goto('/');
  await page.getByTestId('tool-section').tap();
  await expect(page.getByTestId('figure')).toBeVisible();
  expect(await storedData(page, 'trialUse')).toMatchObject([{ toolId: 'section', state: 'inUse' }]);
  await page.close();

  const relaunched = await context.newPage();
  await relaunched.goto('/');
  await relaunched.getByTestId('tool-section').tap();
  await expect(relaunched.getByTestId('paywall')).toBeVisible();
});

test('the production site has no store, and none of the demonstration’s code', async ({ page }) => {
  await openPaywall(page);
  await page.getByTestId('buy').tap();
  await expect(page.getByRole('alert')).toHaveText(UNAVAILABLE);
  expect(await storedData(page, 'entitlement')).toEqual([]);

  const holdsLocalService = (site: string) =>
    readdirSync(path.join(site, 'assets')).some(
      (file) => file.endsWith('.js') && readFileSync(path.join(site, 'assets', file), 'utf8').includes('awaitApproval'),
    );
  expect(holdsLocalService(await builtSite('development'))).toBe(true);
  expect(holdsLocalService(await builtSite('production'))).toBe(false);
});

test.describe('with the demonstration store', () => {
  test.use({ build: 'development' });

  test('acceptance 11: Purchase offline', async ({ page, context }) => {
    await openPaywall(page);
    await expect(page.getByText('演示商店')).toBeVisible();
    await expect(page.getByText('价格：')).toBeVisible();
    const before = await everythingStored(page);

    await context.setOffline(true);
    await page.getByTestId('buy').tap();
    await expect(page.getByTestId('buy')).not.toHaveAttribute('aria-busy', 'true');
    await expect(page.getByRole('alert')).toHaveText(UNAVAILABLE);
    expect(await everythingStored(page)).toEqual(before);

    await context.setOffline(false);
    await page.getByTestId('buy').tap();
    await expect(page.getByTestId('figure')).toBeVisible();
    await page.reload();
    await expect(page.getByTestId('tool-section')).toContainText('专业版');
  });
});
