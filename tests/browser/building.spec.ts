import { gzipSync } from 'node:zlib';

import type { Page } from '@playwright/test';

import { homeCamera, viewOf } from '../../src/drawing/camera';
import { meanOf } from '../../src/figure/compose';
import { modelFigure } from '../../src/geometry/model/modelFigure';
import { solidStart } from '../../src/tools/builder/starts';
import stored from '../fixtures/format-2/building.json';
import { countActivity } from '../support/activity';
import { expect, test } from '../support/browser';
import { seedStorage, trial } from '../support/seedStorage';
import { settle } from '../support/settle';
import { begun, isValue, ON_A_TRAPEZOID, pointsOfWord, solidOfBuilt, stating } from '../support/building';

const shown = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true });

async function tap(page: Page, ...ids: string[]) {
  for (const id of ids) await shown(page, id).tap();
}

test('a pyramid on a right trapezoid is built in at most 25 taps, saved, and taken into a tool', async ({
  page,
  touch,
}) => {
  await countActivity(page);
  await page.goto('/');
  await page.evaluate(() => addEventListener('touchstart', () => (window.taps = (window.taps ?? 0) + 1), true));
  await tap(page, 'new-figure', 'start-pyramid-4');

  let subject = begun(solidStart('pyramid', 4));
  async function tapFigure(ids: string[]) {
    await settle(page);
    const solid = solidOfBuilt(subject);
    const box = (await shown(page, 'figure').boundingBox())!;
    const at = meanOf(ids.map((id) => solid.points.get(id)!.at.toVector3()));
    const { x, y } = viewOf(modelFigure(solid).frame, homeCamera(solid.pose), box).project(at);
    await touch.tap({ x: box.x + x, y: box.y + y });
  }
  for (const line of ON_A_TRAPEZOID) {
    for (const word of line.split(' ')) {
      if (pointsOfWord(word).length > 0) await tapFigure(pointsOfWord(word));
      else await tap(page, word.includes('-') ? word : `${isValue(word) ? 'value' : 'say'}-${word}`);
    }
    subject = stating(subject, line);
  }
  await expect(shown(page, 'measure-volume')).toHaveAccessibleName('体积 = 4');
  await tapFigure(['C']);
  await tapFigure(['E']);
  await expect(shown(page, 'draft')).toHaveAccessibleName('CE = √5 ≈ 2.236');
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(25);

  await tap(page, 'draft-cancel', 'save-scene');
  await page.getByText('场景已保存').filter({ visible: true }).waitFor();
  await page.reload();
  await tap(page, 'saved-scenes');
  await expect(shown(page, 'saved-scene')).toContainText('四棱锥');
  await tap(page, 'saved-scene');
  await expect(shown(page, 'measure-volume')).toHaveAccessibleName('体积 = 4');
  // With A at the origin, CE is (−2, 0, 1) and AB is (2, 0, 0).
  await tap(page, 'open-tools', 'menu-measure', 'pick-list', 'pick-C', 'pick-E', 'pick-A', 'pick-B');
  await expect(shown(page, 'measure-cos')).toHaveAccessibleName(/= 2√5\/5/);
});

test('on a small phone, a typed value that clashes keeps the figure, and a condition is changed and removed', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await tap(page, 'new-figure', 'start-prism-4', 'usual-cube', 'condition-add', 'letter-A', 'letter-B', 'value-2');
  await tap(page, 'condition-add', 'say-volume', 'key-done');
  await expect(shown(page, 'amount-message')).toBeInViewport();
  await tap(page, 'key-9', 'key-done');
  await expect(shown(page, 'refusal')).toHaveAccessibleName(/不能同时成立.*AB = 2.*体积.*9/);
  await tap(page, 'draft-cancel');
  await expect(shown(page, 'measure-volume')).toHaveAccessibleName('体积 = 8');

  await tap(page, 'condition-1', 'condition-change', 'value-3');
  await expect(shown(page, 'measure-volume')).toHaveAccessibleName('体积 = 27');
  await tap(page, 'condition-1', 'condition-remove');
  await expect(shown(page, 'measure-volume')).toHaveCount(0);
  await expect(shown(page, 'still-free')).toContainText('还缺一个长度');
  await tap(page, 'undo');
  await expect(shown(page, 'measure-volume')).toHaveAccessibleName('体积 = 27');
  await page.getByRole('button', { name: '返回' }).tap();
  await expect(page.getByText('图形还没有保存')).toBeVisible();
});

test('a figure from conditions opens read-only after a trial', async ({ page }) => {
  await seedStorage(page, trial('classroom', 'used'), stored.records);
  await page.goto('/');
  await tap(page, 'saved-scenes');
  await page.getByText('its section PAB in the classroom').tap();
  await expect(shown(page, 'read-only')).toBeVisible();
  await expect(shown(page, 'given')).toHaveAccessibleName(/PA = AB = BC = 2/);
  await expect(shown(page, 'measure-area')).toHaveAccessibleName(/= 2$/);
});

test('Home loads neither the solids nor the solver, and so stays under 450 kB', async ({ page }) => {
  const scripts: Promise<Buffer>[] = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.body()));
  await page.goto('/');
  await shown(page, 'new-figure').waitFor();
  expect(gzipSync(Buffer.concat(await Promise.all(scripts))).length).toBeLessThan(450_000);
});
