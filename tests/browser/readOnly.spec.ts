import { pens } from '../../src/theme/theme';
import { countActivity } from '../support/activity';
import { centreOf, expect, test } from '../support/browser';
import { onlyTop, onScreen, present } from '../support/classroom';
import { strokeOnSolid } from '../support/pictures';
import { findPixels, isRedPen } from '../support/pixels';
import { sceneWithInk } from '../support/savedInk';
import { seedStorage, storedData, trial } from '../support/seedStorage';
import { settle } from '../support/settle';

test.use({ build: 'development' });

/** Spends the classroom's trial on one stroke and saves it. Gives the figure as it was then, and reopens the scene. */
async function drawAndReopen(page, touch, opener) {
  await countActivity(page);
  await page.goto('/');
  await present(page, opener);
  await page.getByTestId('mode-pen').tap();
  await settle(page);
  const { x, y } = await centreOf(onlyTop(page));
  await touch.drag({ x: x - 70, y: y + 50 }, { x: x + 30, y: y - 40 });
  await page.getByTestId('mode-turn').tap();
  const drawn = await onScreen(page);
  await page.getByTestId('save-scene').filter({ visible: true }).tap();
  await expect.poll(() => storedData(page, 'scene')).toHaveLength(1);

  await page.reload();
  await page.getByTestId('saved-scenes').tap();
  await page.getByTestId('saved-scene').tap();
  await page.getByTestId('read-only').waitFor();
  return drawn;
}

test('a stroke from the classroom’s trial stays on the solid while locked, and after a purchase', async ({
  page,
  touch,
}) => {
  const drawn = strokeOnSolid(await drawAndReopen(page, touch, 'solid-cube'));
  const shift = async () => Math.max(...strokeOnSolid(await onScreen(page)).map((at, i) => Math.abs(at - drawn[i])));
  await expect.poll(shift).toBeLessThan(0.015);

  await page.getByTestId('unlock').tap();
  await page.getByTestId('buy').tap();
  await page.getByTestId('export').waitFor();
  await expect.poll(shift).toBeLessThan(0.015);
});

test('locked three views keep their stroke, in the shape that it was drawn', async ({ page, touch }) => {
  await drawAndReopen(page, touch, 'tool-views');
  async function slope() {
    const { left, top, right, bottom } = findPixels(await onScreen(page), isRedPen);
    return (bottom - top) / (right - left);
  }
  await expect.poll(slope).toBeCloseTo(90 / 100, 1);
});

test('notes far above and below the figure are in sight in a locked scene', async ({ page }) => {
  const note = (y) => ({
    color: pens.colors.red,
    width: 0.06,
    points: [
      [-0.5, y],
      [0.5, y],
    ],
  });
  await countActivity(page);
  await seedStorage(page, trial('classroom', 'used'), sceneWithInk([note(-3.5), note(3.5)]));
  await page.goto('/');
  await page.getByTestId('saved-scenes').tap();
  await page.getByTestId('saved-scene').tap();
  await page.getByTestId('read-only').waitFor();
  async function tallness() {
    const { left, top, right, bottom } = findPixels(await onScreen(page), isRedPen);
    return (bottom - top) / (right - left);
  }
  await expect.poll(tallness).toBeCloseTo(7.06 / 1.06, 0);
});
