import { centreOf, expect, test } from '../support/browser';
import { savedScenes, seedStorage, storedData } from '../support/seedStorage';

const EMPTY = '还没有保存的场景';

test('acceptance 9: Scene lifecycle', async ({ page, touch }) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const figure = page.getByTestId('figure');
  await page.goto('/');
  await page.getByTestId('saved-scenes').tap();
  await expect(page.getByText(EMPTY)).toBeVisible();
  await button('返回').tap();

  await page.getByTestId('solid-cuboid').tap();
  const centre = await centreOf(figure);
  await expect(figure).toHaveAccessibleName(/AD/);
  const upright = await figure.getAttribute('aria-label');
  await touch.drag(centre, { x: centre.x + 150, y: centre.y - 70 });
  await expect(figure).not.toHaveAccessibleName(upright!);
  const turned = await figure.getAttribute('aria-label');
  await page.getByTestId('save-scene').dblclick();
  await expect(page.getByText('场景已保存')).toBeVisible();
  await button('返回').tap();

  await page.getByTestId('saved-scenes').tap();
  await expect(page.getByTestId('thumbnail').locator('img')).toHaveAttribute('src', /^data:image\/png/);
  await button('重命名“长方体”').tap();
  await page.getByTestId('scene-name').fill('第三课 📐');
  await button('确定').tap();
  await expect(page.getByTestId('saved-scene')).toContainText('第三课 📐');
  const [saved] = await storedData(page, 'scene');

  await page.reload();
  await page.getByTestId('saved-scenes').tap();
  await page.getByText('第三课 📐').tap();
  await expect(figure).toHaveAccessibleName(turned!);
  await page.getByTestId('save-scene').tap();
  await button('更新原场景').tap();
  await expect(page.getByText('场景已保存')).toBeVisible();
  expect(await storedData(page, 'scene')).toMatchObject([{ id: saved.id, camera: saved.camera }]);
  await button('返回').tap();

  await button('删除“第三课 📐”').tap();
  await button('删除').tap();
  await expect(page.getByText(EMPTY)).toBeVisible();
  expect(await storedData(page, 'scene')).toEqual([]);
});

test('a long list scrolls to its end with few rows alive, and without Skia', async ({ page }) => {
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));
  await seedStorage(page, savedScenes(200));
  await page.goto('/');
  await page.getByTestId('saved-scenes').tap();
  await expect(async () => {
    await page.getByTestId('scene-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('场景 1', { exact: true })).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect.poll(() => page.getByTestId('saved-scene').count()).toBeLessThan(100);
  expect(fetched.filter((url) => url.endsWith('.wasm'))).toEqual([]);
});

test('the second half of a double tap reaches nothing that a dialog has covered or uncovered', async ({ page }) => {
  const button = (name) => page.getByRole('button', { name, exact: true });
  await seedStorage(page, savedScenes(12));
  await page.goto('/');
  await page.getByTestId('saved-scenes').tap();
  await button('重命名“场景 12”').dblclick();
  await button('确定').dblclick();
  await button('删除“场景 11”').dblclick();
  await button('删除').dblclick();
  await expect.poll(() => storedData(page, 'scene')).toHaveLength(11);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('scene-list')).toBeVisible();
});

test('a scene’s name is in Chinese characters, whether or not the computer has a font for them', async ({ page }) => {
  /** A Chinese character is one em wide, and the box for a missing one is narrower. */
  const ems = (element) => {
    const context = document.createElement('canvas').getContext('2d')!;
    context.font = `100px ${getComputedStyle(element).fontFamily}`;
    return context.measureText('场景').width / 100;
  };
  await seedStorage(page, savedScenes(1));
  await page.goto('/');
  await page.getByTestId('saved-scenes').tap();
  await expect.poll(() => page.getByText('场景 1', { exact: true }).evaluate(ems)).toBeCloseTo(2, 1);
  await page.getByRole('button', { name: '重命名“场景 1”' }).tap();
  await expect.poll(() => page.getByTestId('scene-name').evaluate(ems)).toBeCloseTo(2, 1);
});
