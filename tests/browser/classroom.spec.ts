import type { Page } from '@playwright/test';

import { SOLID_TYPES } from '../../src/geometry/solids/registry';
import { activityDuring, countActivity } from '../support/activity';
import { centreOf, expect, test } from '../support/browser';
import { exported, onlyTop, onScreen, openSavedClassroom, present } from '../support/classroom';
import { facesIn, strokeOnSolid } from '../support/pictures';
import {
  edgeSoftness,
  findPixels,
  halved,
  isInk,
  isRedPen,
  penError,
  pixelsApart,
  readGif,
  readPng,
} from '../support/pixels';
import { PRO_OWNED, seedStorage, storedData } from '../support/seedStorage';
import { settle } from '../support/settle';

const RATIO = 2;
const [FROM, TO] = [
  { x: 80, y: 120 },
  { x: 300, y: 420 },
];
/** The default pen is 4 points wide. */
const STROKE: Parameters<typeof penError>[2] = [78, 118, 302, 422];

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test.beforeEach(async ({ page }) => {
  await countActivity(page);
  await seedStorage(page, PRO_OWNED);
  await page.goto('/');
});

/** Returns the figure as it is before the pen's palette lies over it. */
async function openWithPen(page: Page) {
  await page.getByTestId('tool-classroom').tap();
  await onlyTop(page).locator('canvas').waitFor();
  const plain = await onScreen(page);
  await page.getByTestId('mode-pen').tap();
  return plain;
}

test('acceptance 12: Classroom PNG export', async ({ page, touch }) => {
  const plain = await openWithPen(page);
  await touch.drag(FROM, TO);
  const { width, height } = (await onlyTop(page).boundingBox())!;
  const { name, bytes } = await exported(page, 'png-4x');
  const picture = readPng(bytes);

  expect(name).toMatch(/^solid-\d{8}-\d{6}\.png$/);
  expect([picture.width, picture.height]).toEqual([4 * RATIO * width, 4 * RATIO * height]);
  expect(penError(picture, 4 * RATIO, STROKE)).toBeLessThan(0.5);
  expect(edgeSoftness(picture)).toBeLessThan(1.15 * edgeSoftness(plain));
});

for (const opener of [...SOLID_TYPES.map((type) => `solid-${type}`), 'tool-section', 'tool-views']) {
  test(`the export and the screen show the same figure: ${opener}`, async ({ page, touch }) => {
    await present(page, opener);
    await settle(page);
    const centre = await centreOf(onlyTop(page));
    await touch.drag(centre, { x: centre.x + 50, y: centre.y + 20 });
    const shown = await onScreen(page);
    const saved = halved(readPng((await exported(page, 'png-2x')).bytes));

    expect([saved.width, saved.height]).toEqual([shown.width, shown.height]);
    const inked = findPixels(shown, isInk).count;
    expect(inked).toBeGreaterThan(5000);
    // One missing dash is about 50 pixels. Shading may differ only along the edges of lines.
    expect(pixelsApart(saved, shown, 100)).toBeLessThan(30);
    expect(pixelsApart(saved, shown, 12)).toBeLessThan(inked / 2);
  });
}

test('the card goes below the figure, as sharp as it', async ({ page }) => {
  const shown = await openWithPen(page);
  const { width, height, data } = readPng((await exported(page, 'png-2x', true)).bytes);
  const card = { width, height: height - 2 * shown.height, data: data.subarray(4 * width * 2 * shown.height) };
  expect(width).toBe(2 * shown.width);
  // The cube's size and five rows, in text of 13 points.
  expect(card.height).toBeGreaterThan(6 * 13 * 2 * RATIO);
  expect(findPixels(card, isInk).count).toBeGreaterThan(10_000);
  expect(edgeSoftness(card)).toBeLessThan(1);
});

test('a PNG that is cancelled while it holds up the page is not downloaded', async ({ page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await openWithPen(page);
  // Pressed from within the page, so that however slow the machine, it falls due just after the work has begun.
  await page.evaluate(() => {
    new MutationObserver((_, observer) => {
      const cancel = document.querySelector('[data-testid=export-cancel]');
      if (!cancel) return;
      observer.disconnect();
      setTimeout(() => cancel.click(), 70);
    }).observe(document.body, { childList: true, subtree: true });
  });
  await page.getByTestId('export').tap();
  await page.getByTestId('export-png-4x').tap();
  await expect(page.getByTestId('export-progress')).toBeHidden();
  const { name } = await exported(page, 'svg');
  expect(downloads).toEqual([name]);
});

test('the GIF unfolds the solid under the strokes, within 10 s and 15 frames a second', async ({ page, touch }) => {
  const shown = await openWithPen(page);
  await touch.drag(FROM, TO);
  const gif = readGif((await exported(page, 'gif')).bytes);
  const [first, last] = [gif.frame(0), gif.frame(gif.delays.length - 1)];

  expect(gif.delays.length).toBeGreaterThan(20);
  expect(gif.delays.reduce((sum, delay) => sum + delay)).toBeLessThanOrEqual(10_000);
  expect(Math.min(...gif.delays)).toBeGreaterThanOrEqual(1000 / 15);
  expect(penError(first, (RATIO * first.width) / shown.width, STROKE)).toBeLessThan(1.5);
  expect(findPixels(last, isRedPen).count).toBeGreaterThan(100);
  expect(pixelsApart(first, last, 100)).toBeGreaterThan(3000);
});

test('the pen never turns the solid or renders React, and its marks can be erased and restored', async ({
  page,
  touch,
}) => {
  const plain = await openWithPen(page);
  await touch.down(FROM);
  await settle(page);
  const writing = await activityDuring(page, async () => {
    for (let step = 1; step <= 20; step++) await touch.move({ x: FROM.x + 11 * step, y: FROM.y + 15 * step });
  });
  // Chromium ignores the tap that follows a flick, so the finger rests first.
  await settle(page);
  await touch.up();
  expect(writing.reactCommits).toBe(0);
  await page.getByTestId('mode-eraser').tap();
  expect(penError(await onScreen(page), RATIO, STROKE)).toBeLessThan(1);

  await touch.drag({ x: 60, y: 300 }, { x: 340, y: 300 }, { steps: 2 });
  expect(pixelsApart(await onScreen(page), plain, 0)).toBe(0);
  await button(page, '撤销').tap();
  expect(penError(await onScreen(page), RATIO, STROKE)).toBeLessThan(1);
  await button(page, '清除全部笔迹').tap();
  expect(pixelsApart(await onScreen(page), plain, 0)).toBe(0);
});

test('a resting hand neither stops the pen nor leaves a mark', async ({ page, touch }) => {
  await openWithPen(page);
  const hand = { x: 340, y: 600 };
  await touch.down(hand);
  await page.waitForTimeout(200);
  await touch.stroke([hand, FROM], [hand, TO]);
  await page.getByTestId('mode-eraser').tap();
  expect(penError(await onScreen(page), RATIO, STROKE)).toBeLessThan(1);
});

test('strokes stay on the figure through zooming, saving, reopening and turning the device', async ({
  page,
  touch,
}) => {
  async function placeOnFigure() {
    await page.getByTestId('mode-turn').tap();
    return strokeOnSolid(await onScreen(page));
  }
  await openWithPen(page);
  const centre = await centreOf(onlyTop(page));
  await touch.drag({ x: centre.x - 70, y: centre.y + 50 }, { x: centre.x + 30, y: centre.y - 40 });
  const drawn = await placeOnFigure();
  async function expectUnmoved() {
    const now = await placeOnFigure();
    expect(Math.max(...now.map((side, i) => Math.abs(side - drawn[i])))).toBeLessThan(0.015);
  }

  const before = facesIn(await onScreen(page)).width;
  await page.getByTestId('mode-pen').tap();
  await touch.pinch({ x: centre.x + 30, y: centre.y }, 220, 154);
  await expectUnmoved();
  expect(facesIn(await onScreen(page)).width / before).toBeCloseTo(0.7, 1);
  await button(page, '返回').tap();
  await button(page, '留下').tap();
  await page.getByTestId('save-scene').tap();
  await expect.poll(() => storedData(page, 'scene')).toHaveLength(1);
  await button(page, '返回').tap();
  await expect(page.getByTestId('solid-cube')).toBeVisible();

  await page.reload();
  await openSavedClassroom(page);
  await expectUnmoved();
  await page.setViewportSize({ width: 844, height: 390 });
  await expectUnmoved();
});

test('notes above and below the figure stay in sight and in the export when the device turns', async ({
  page,
  touch,
}) => {
  await openWithPen(page);
  for (const y of [70, 660]) await touch.drag({ x: 150, y }, { x: 250, y });
  await page.getByTestId('mode-turn').tap();
  const drawn = strokeOnSolid(await onScreen(page));
  await page.setViewportSize({ width: 844, height: 390 });
  for (const picture of [await onScreen(page), readPng((await exported(page, 'png-2x')).bytes)]) {
    expect(strokeOnSolid(picture)).toEqual(drawn.map((side) => expect.closeTo(side, 1)));
  }
});

test('strokes stay on the figure when its size is changed beside it', async ({ page, touch }) => {
  await page.getByTestId('tool-classroom').tap();
  await page.getByTestId('lesson').tap();
  await page.getByTestId('mode-pen').tap();
  await settle(page);
  await touch.drag({ x: 120, y: 260 }, { x: 230, y: 150 });
  const drawn = strokeOnSolid(await onScreen(page));
  for (const size of ['100', '0.1']) {
    await page.getByTestId('param-a').fill(size);
    await page.getByTestId('key-done').tap();
    expect(strokeOnSolid(await onScreen(page))).toEqual(drawn.map((side) => expect.closeTo(side, 1.5)));
  }
});
