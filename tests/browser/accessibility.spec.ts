import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { PRO_TOOLS } from '../../src/state/scene';
import { expect, test } from '../support/browser';
import { PRO_OWNED, savedScenes, seedStorage, trial } from '../support/seedStorage';

async function expectNothingSerious(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`))).toEqual([]);
}

/** Opens a page from Home, and waits until nothing on it is loading. */
async function open(page: Page, testId: string) {
  await page.goto('/');
  await page.getByTestId(testId).tap();
  await expect(page.getByTestId('solid-cube')).toBeHidden();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

test('axe finds nothing serious on Home and in the viewer', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('solid-cube')).toBeVisible();
  await expectNothingSerious(page);

  await page.getByTestId('solid-pyramid').tap();
  await page.getByTestId('measure-slantHeight').tap();
  await page.getByTestId('param-a').fill('0');
  await expect(page.getByTestId('size-message')).toBeVisible();
  await expectNothingSerious(page);

  await page.getByTestId('cover-values').tap();
  await expectNothingSerious(page);
  await page.getByTestId('open-tools').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNothingSerious(page);
});

for (const testId of [...PRO_TOOLS.map((tool) => `tool-${tool}`), 'saved-scenes', 'settings']) {
  test(`axe finds nothing serious behind ${testId}`, async ({ page }) => {
    await seedStorage(page, PRO_OWNED, savedScenes(2));
    await open(page, testId);
    await expectNothingSerious(page);
  });
}

test('axe finds nothing serious on the paywall', async ({ page }) => {
  await seedStorage(page, trial('section', 'used'));
  await open(page, 'tool-section');
  await expect(page.getByTestId('paywall')).toBeVisible();
  await expectNothingSerious(page);
});
