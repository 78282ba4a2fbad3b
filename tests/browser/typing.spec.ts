import type { Locator } from '@playwright/test';
import { expect, test } from '../support/browser';

const boxOf = async (locator: Locator) => (await locator.boundingBox())!;

test('the keypad replaces a size, moves on, and a row opens into view', async ({ page }) => {
  const press = async (...keys: string[]) => {
    for (const key of keys) await page.getByTestId(`key-${key}`).tap();
  };
  await page.goto('/');
  await page.getByTestId('solid-cone').tap();
  await page.getByTestId('param-r').tap();
  await press('√', '7', 'delete', '3', 'next', '1', 'done');
  await expect(page.getByTestId('keypad')).toBeHidden();
  await expect(page.getByTestId('param-r')).toHaveValue('√3');
  await expect(page.getByTestId('measure-slantHeight')).toHaveAccessibleName('母线长 = 2');

  await page.getByTestId('measure-lateralArea').tap();
  await expect(page.getByTestId('working-lateralArea')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByTestId('working-lateralArea').getByRole('math').nth(1)).toHaveAccessibleName('= π×√3×2');
});

test('a hardware keyboard and pasted text work beside the keypad', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('solid-cube').tap();
  const field = page.getByTestId('param-a');
  await field.tap();
  await page.getByTestId('key-1').tap();
  await page.keyboard.type('25');
  await page.keyboard.press('ArrowLeft');
  await page.getByTestId('key-.').tap();
  await expect(field).toHaveValue('12.5');

  await field.fill('二分之根号二');
  await expect(page.getByTestId('measure-faceDiagonal')).toHaveAccessibleName('面对角线 = 1');
  await field.fill('1，5');
  await expect(page.getByTestId('size-message')).toHaveText('棱长：不能有逗号，小数请用小数点');
  await expect(page.getByTestId('measure-volume')).toHaveAccessibleName('体积 = 8');
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
]) {
  test(`at ${viewport.width} × ${viewport.height} the keypad hides neither figure, field nor message`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.goto('/');
    await page.getByTestId('solid-torus').tap();
    await page.getByTestId('param-r').tap();
    await page.getByTestId('key-9').tap();
    for (const id of ['figure', 'param-r', 'size-message', 'keypad']) {
      await expect(page.getByTestId(id)).toBeInViewport({ ratio: 0.99 });
    }
    const [figure, keypad] = [await boxOf(page.getByTestId('figure')), await boxOf(page.getByTestId('keypad'))];
    expect(keypad.y >= figure.y + figure.height || keypad.x >= figure.x + figure.width).toBe(true);
    const key = await boxOf(page.getByTestId('key-1'));
    expect(Math.min(key.width, key.height)).toBeGreaterThanOrEqual(44);
    expect(keypad.height).toBeLessThan(4 * key.height);
  });
}

test('the longest sizes neither overflow nor clip the card on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await page.getByTestId('solid-cone').tap();
  await page.getByTestId('param-r').fill('12.3456789123√7');
  await page.getByTestId('param-h').fill('99.87654321');
  await page.getByTestId('measure-surfaceArea').tap();
  await expect(page.getByTestId('working-surfaceArea')).toBeVisible();
  const rightEdges = await page
    .getByTestId('panel')
    .locator('path')
    .evaluateAll((paths) => paths.map((path) => path.getBoundingClientRect().right));
  expect(Math.max(...rightEdges)).toBeLessThanOrEqual(320);
});
