import type { Page } from '@playwright/test';
import { unfoldingOf } from '../../scripts/lib/unfoldings';
import { drawAnimation } from '../../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../../src/drawing/drawing';
import { meanOf } from '../../src/figure/compose';
import { activityDuring, countActivity } from '../support/activity';
import { centreOf, expect, nextFrame, test } from '../support/browser';
import { tapPoint } from '../support/figure';
import { storedData } from '../support/seedStorage';
import { openSolid, settle } from '../support/settle';

const FLAT = { timeout: 30_000 };
const STEPS = 10;

const scrubberOf = (page: Page) => page.getByTestId('scrubber');
const percentOf = async (page: Page) => Number(await scrubberOf(page).getAttribute('aria-valuenow'));

async function pictureOf(page: Page) {
  await settle(page);
  return (await page.getByTestId('figure').screenshot()).toString('base64');
}

test.beforeEach(({ page }) => countActivity(page));

for (const solid of ['cube', 'pyramid', 'coneFrustum', 'sphere']) {
  test(`the ${solid} is scrubbed and played open, with no React render per frame`, async ({ page, touch }) => {
    await page.goto('/');
    await openSolid(page, solid);

    const { x, y, width, height } = (await scrubberOf(page).boundingBox())!;
    const at = (share: number) => ({ x: x + width * share, y: y + height / 2 });
    await touch.down(at(0.3));
    await touch.move(at(0.8));
    await settle(page);
    const scrubbing = await activityDuring(page, async () => {
      for (let step = 1; step <= STEPS; step++) {
        await touch.move(at(0.8 - (0.3 * step) / STEPS));
        await nextFrame(page);
      }
    });
    await touch.up();
    expect(scrubbing.framesDrawn).toBeGreaterThanOrEqual(STEPS - 1);
    expect(scrubbing.reactCommits).toBe(0);
    await expect(scrubberOf(page)).toHaveAttribute('aria-valuenow', '50');
    const half = await pictureOf(page);

    await page.getByTestId('unfold').tap();
    const playing = await activityDuring(page, async () => {
      await expect(scrubberOf(page)).toHaveAttribute('aria-valuenow', '100', FLAT);
    });
    // Only the start and the stop render, however many frames came before it.
    expect(playing.reactCommits).toBeLessThanOrEqual(4);
    expect(playing.framesDrawn).toBeGreaterThan(6);
    expect(await pictureOf(page)).not.toBe(half);
  });
}

test('a paused solid can be resized and turned, and then folded back', async ({ page, touch }) => {
  await page.goto('/');
  await openSolid(page, 'cuboid');
  for (let i = 0; i < 3; i++) await scrubberOf(page).press('ArrowRight');
  await expect(scrubberOf(page)).toHaveAttribute('aria-valuenow', '30');
  await page.getByRole('button', { name: '展开', exact: true }).tap();
  await page.getByRole('button', { name: '暂停' }).tap();
  const paused = await pictureOf(page);
  const percent = await percentOf(page);
  expect(percent).toBeLessThan(100);

  const centre = await centreOf(page.getByTestId('figure'));
  await touch.drag(centre, { x: centre.x + 70, y: centre.y });
  const turned = await pictureOf(page);
  await page.getByTestId('param-c').fill('7');
  await page.getByTestId('param-c').blur();
  expect(new Set([paused, turned, await pictureOf(page)]).size).toBe(3);
  expect(await percentOf(page)).toBe(percent);

  await scrubberOf(page).press('End');
  await page.getByTestId('step-back').tap();
  await expect(scrubberOf(page)).toHaveAttribute('aria-valuenow', '77', FLAT);
  await page.getByTestId('step-forward').tap();
  await page.getByRole('button', { name: '折叠', exact: true }).tap();
  await expect(page.getByTestId('step-back')).toBeDisabled(FLAT);
  await expect(page.getByTestId('unfold')).toHaveText('展开');
});

test('with reduced motion the solid opens at once, and the setting is followed while the app runs', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await openSolid(page, 'cone');
  await page.getByTestId('unfold').tap();
  await expect(scrubberOf(page)).toHaveAttribute('aria-valuenow', '100', { timeout: 3000 });

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await settle(page);
  await page.getByTestId('unfold').tap();
  await page.getByRole('button', { name: '暂停' }).tap();
  expect(await percentOf(page)).toBeGreaterThan(0);
});

test('the sphere is called an approximation, and the torus says why it stays closed', async ({ page }) => {
  await page.goto('/');
  await openSolid(page, 'sphere');
  await scrubberOf(page).press('End');
  await expect(page.getByText('只是近似')).toBeVisible();
  const twelve = await pictureOf(page);
  await page.getByRole('radio', { name: '24' }).tap();
  expect(await pictureOf(page)).not.toBe(twelve);

  await page.goto('/');
  await openSolid(page, 'torus');
  await expect(page.getByTestId('unfold')).toBeDisabled();
  await expect(page.getByText('不拉伸就无法铺平')).toBeVisible();
});

test('a cube is cut by hand, followed, saved and opened again', async ({ page, touch }) => {
  const verdict = page.getByTestId('verdict-bar');
  const cuts: string[] = [];
  /** Taps the middle of a tagged part, once the figure has opened as far as the cuts allow. */
  async function tap(tag: string) {
    await settle(page);
    const box = (await page.getByTestId('figure').boundingBox())!;
    const animation = unfoldingOf('cube', {}, { cuts });
    const { points } = animation.at(1).lines.find(({ tags }) => tags?.[0] === tag)!;
    const { x, y } = drawAnimation(animation, null, 1, box, DEFAULT_STYLE).view.project(meanOf(points));
    await touch.tap({ x: box.x + x, y: box.y + y });
  }
  await page.goto('/');
  await openSolid(page, 'cube');
  await page.getByTestId('cut-own').tap();
  await expect(page.getByTestId('unfold')).toBeDisabled();
  await expect(page.getByTestId('cut-undo')).toBeInViewport();

  for (const edge of ['A1-B1', 'B1-C1', 'A1-D1', 'A-A1', 'B-B1', 'C-C1', 'D-D1']) {
    await expect(verdict).toContainText(`还要剪 ${7 - cuts.length} 条`);
    if (cuts.length === 3) {
      await tap('edge C1-D1');
      await expect(page.getByLabel('不能剪 C₁D₁，表面会断成两块')).toBeVisible();
    }
    if (cuts.length < 3) await tapPoint(page, touch, 'cube', { a: '2' }, `${edge}@1/2`);
    else await tap(`edge ${edge}`);
    cuts.push(edge);
  }
  await expect(verdict).toContainText('剪好了');
  await expect(page.getByTestId('unfold')).toHaveText('折叠', FLAT);
  await tap('edge A-A1');
  const net = await pictureOf(page);

  await page.getByTestId('save-scene').tap();
  await expect(page.getByText('场景已保存')).toBeVisible();
  expect(await storedData(page, 'scene')).toMatchObject([{ toolState: { cuts, followed: ['edge A-A1'] } }]);
  await page.goto('/');
  await page.getByTestId('saved-scenes').tap();
  await page.getByTestId('saved-scene').tap();
  await expect(verdict).toContainText('剪好了');
  await expect.poll(async () => (await pictureOf(page)) === net).toBe(true);
});
