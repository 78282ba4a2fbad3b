import { expect, test } from '../support/browser';

test('the site’s privacy page says just what Settings does', async ({ page }) => {
  await page.goto('/privacy.html');
  const published = await page.locator('h1, h2, p').allTextContents();
  expect(published.length).toBeGreaterThan(10);

  await page.goto('/');
  await page.getByTestId('settings').tap();
  const policy = page.getByRole('heading', { name: '隐私政策' }).locator('..');
  await expect(policy).toHaveText(published.join(''));
});
