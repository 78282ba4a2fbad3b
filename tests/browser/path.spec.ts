import type { Page } from '@playwright/test';
import { countActivity } from '../support/activity';
import { expect, test } from '../support/browser';
import { tapPoint } from '../support/figure';
import { findPixels, readPng } from '../support/pixels';
import { settle } from '../support/settle';

const BOX = { a: '1', b: '2', c: '3' };

const shortest = (page: Page) => page.getByTestId('measure-shortest');
const isAccent = (red: number, green: number, blue: number) => red > 160 && green < 90 && blue < 70;
const isDot = (red: number, _green: number, blue: number) => red < 70 && blue > 130;

async function openWith(page: Page, solid: string, sizes: Record<string, string>) {
  await countActivity(page);
  await page.goto('/');
  await page.getByTestId('tool-path').tap();
  await page.getByRole('radio', { name: solid }).tap();
  for (const [key, text] of Object.entries(sizes)) {
    await page.getByTestId(`param-${key}`).fill(text);
    await page.getByTestId(`param-${key}`).blur();
  }
  await settle(page);
}

test('acceptance 6: Ant on a box', async ({ page }) => {
  await openWith(page, '长方体', BOX);
  const routes = await page.getByTestId('route').all();
  const names = await Promise.all(routes.map((route) => route.getAttribute('aria-label')));
  expect(names).toEqual(['沿棱BB₁展开 √18 = 3√2 最短', '沿棱BC展开 √20 = 2√5', '沿棱A₁B₁展开 √26']);
  const boxes = await Promise.all(routes.map((route) => route.boundingBox()));
  expect(new Set(boxes.map((box) => box!.y)).size).toBe(1);
  await expect(shortest(page)).toHaveAccessibleName(/= 3√2 ≈ 4.243/);
  const path = findPixels(readPng(await page.getByTestId('figure').screenshot({ scale: 'css' })), isAccent);
  expect(path.count).toBeGreaterThan(300);

  await page.getByTestId('param-b').fill('3');
  await expect(page.getByRole('group', { name: '√25 = 5 最短' })).toHaveCount(2);
});

test('corners of one face are joined by its diagonal', async ({ page, touch }) => {
  await openWith(page, '长方体', BOX);
  for (const corner of ['B', 'A1']) await tapPoint(page, touch, 'cuboid', BOX, corner);
  await expect(shortest(page)).toHaveAccessibleName(/= √10 ≈/);
  await expect(page.getByTestId('route')).toHaveCount(0);
});

test('another solid stops the path that is playing, and starts closed', async ({ page }) => {
  await openWith(page, '圆柱', {});
  await page.getByTestId('unfold').tap();
  await expect(page.getByTestId('step-back')).toBeEnabled();
  await page.getByRole('radio', { name: '圆锥' }).tap();
  await settle(page);
  await expect(page.getByTestId('unfold')).toHaveText('展开');
  await expect(page.getByTestId('scrubber')).toHaveAttribute('aria-valuenow', '0');
});

test('points on a cylinder are tapped or stepped, and the scene reopens with them', async ({ page, touch }) => {
  const sizes = { r: '2', h: '3' };
  await openWith(page, '圆柱', sizes);
  await expect(shortest(page)).toHaveAccessibleName(/沿侧面.*√\(9\+4π²\)/);
  await tapPoint(page, touch, 'cylinder', sizes, 'C-C1@1/3');
  await expect(shortest(page)).toHaveAccessibleName(/√\(4\+π²\)/);
  await page.getByRole('button', { name: /减.*高度/ }).tap();
  await expect(shortest(page)).toHaveAccessibleName(/√\(25\+16π²\)\/4/);

  await page.getByTestId('save-scene').tap();
  await expect(page.getByText('场景已保存')).toBeVisible();
  await page.goto('/');
  await page.getByTestId('saved-scenes').tap();
  await page.getByTestId('saved-scene').tap();
  await expect(shortest(page)).toHaveAccessibleName(/√\(25\+16π²\)\/4/);
});

test('a string goes round a cone, and an ant climbs into a cup', async ({ page }) => {
  await openWith(page, '圆锥', { r: '1', h: '2√2' });
  await page.getByTestId('way-round').tap();
  await expect(shortest(page)).toHaveAccessibleName(/绕侧面.*= 3√3 ≈/);
  await page.getByRole('button', { name: /增.*圈/ }).tap();
  await expect(page.getByLabel(/240°.*不小于平角/)).toBeVisible();
  await expect(shortest(page)).toHaveCount(0);

  await page.getByRole('radio', { name: '圆柱' }).tap();
  await page.getByTestId('way-inside').tap();
  await expect(shortest(page)).toHaveAccessibleName(/内壁.*√\(4\+π²\)/);
});

test('an end is tapped on the flat net', async ({ page, touch }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWith(page, '长方体', BOX);
  await page.getByRole('switch', { name: '取棱上的点' }).tap();
  await page.getByRole('radio', { name: '终点' }).tap();
  await page.getByTestId('unfold').tap();
  await settle(page);
  // The net is the square ACC₁A₁ with the path as its diagonal, so the midpoint of CC₁ is level with its centre.
  const figure = page.getByTestId('figure');
  const box = (await figure.boundingBox())!;
  const net = findPixels(readPng(await figure.screenshot({ scale: 'css' })), isDot);
  await touch.tap({ x: box.x + net.right, y: box.y + box.height / 2 });
  // The way there over the base, √((1 + 1.5)² + 2²), is the shortest.
  await expect(shortest(page)).toHaveAccessibleName(/= √41\/2 ≈/);
});
