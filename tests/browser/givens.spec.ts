import type { Page } from '@playwright/test';

import { centreOf, expect, test } from '../support/browser';

async function tap(page: Page, ...ids: string[]) {
  for (const id of ids) await page.getByTestId(id).tap();
}

test('a cone from r and l takes eight taps, then takes θ, refuses what fits no cone, and reopens', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'solid-cone', 'param-r', 'key-1', 'key-done');
  await tap(page, 'measure-slantHeight', 'give-slantHeight', 'key-3', 'key-done');
  await expect(page.getByTestId('measure-h')).toHaveAccessibleName('高 = 2√2 ≈ 2.828');
  await expect(page.getByTestId('measure-slantHeight')).toContainText('已知');

  await tap(page, 'measure-sectorAngleDeg', 'give-sectorAngleDeg', 'key-2', 'key-4', 'key-0', 'key-done');
  await expect(page.getByTestId('measure-r')).toHaveAccessibleName('底面半径 = 2');
  await tap(page, 'param-sectorAngleDeg', 'key-4', 'key-0', 'key-0', 'key-done');
  await expect(page.getByTestId('size-message')).toHaveText('侧面展开图的圆心角必须小于 360°');
  await expect(page.getByTestId('measure-r')).toHaveAccessibleName('底面半径 = 2');

  await tap(page, 'save-scene');
  await expect(page.getByText('场景已保存')).toBeVisible();
  await page.goto('/');
  await tap(page, 'saved-scenes', 'saved-scene');
  await expect(page.getByTestId('param-sectorAngleDeg')).toHaveValue('240');
  await expect(page.getByTestId('measure-h')).toHaveAccessibleName('高 = √5 ≈ 2.236');
});

test('a given that is left untyped changes nothing', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'solid-cone', 'param-r', 'key-2', 'measure-sectorAngleDeg', 'param-h', 'key-π');
  await tap(page, 'key-done', 'give-sectorAngleDeg');
  await expect(page.getByTestId('param-sectorAngleDeg')).toHaveValue('');
  await tap(page, 'key-done');
  await expect(page.getByTestId('param-r')).toHaveValue('2');
  await expect(page.getByTestId('param-h')).toHaveValue('π');
});

test('both frustums that fit are offered', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'solid-coneFrustum', 'param-r', 'change-given', 'given-slantHeight', 'key-done');
  await expect(page.getByTestId('measure-r')).toHaveAccessibleName('上底半径 = 2');
  await tap(page, 'fit-1');
  await expect(page.getByTestId('measure-volume')).toHaveAccessibleName(/^体积 = 172π/);
});

test('the slider takes a frustum from a pyramid to a prism, and the card waits until it rests', async ({
  page,
  touch,
}) => {
  await page.goto('/');
  await tap(page, 'solid-frustum', 'param-b', 'key-done');
  await expect(page.getByTestId('keypad')).toBeHidden();
  const [slider, figure, volume] = ['size-slider', 'figure', 'measure-volume'].map((id) => page.getByTestId(id));
  const [{ x, y }, { width }] = [await centreOf(slider), (await slider.boundingBox())!];
  const before = await figure.screenshot();
  await touch.down({ x: x - width / 2 + 5, y });
  await expect.poll(async () => (await figure.screenshot()).equals(before)).toBe(false);
  await expect(volume).toHaveAccessibleName('体积 = 28');
  for (const share of [0, 0.14]) await touch.move({ x: x + share * width, y });
  await touch.up();
  await expect(volume).toHaveAccessibleName('体积 = 48');
  await expect(page.getByTestId('equal-bases')).toContainText('正四棱柱');
});
