import { activityDuring, countActivity } from '../support/activity';
import { centreOf, expect, nextFrame, test } from '../support/browser';
import { openSolid, settle } from '../support/settle';

const STEPS = 20;

test.beforeEach(async ({ page }) => {
  await countActivity(page);
  await page.goto('/');
});

for (const solid of ['cube', 'torus']) {
  test(`dragging the ${solid} draws every step and renders no React component`, async ({ page, touch }) => {
    // Opening a page renders, which shows that the counter works.
    expect((await activityDuring(page, () => openSolid(page, solid))).reactCommits).toBeGreaterThan(0);
    const { x, y } = await centreOf(page.getByTestId('figure'));

    const drag = await activityDuring(page, async () => {
      await touch.down({ x, y });
      // The first move is long enough for the browser to take it as a drag rather than a tap.
      for (let step = 0; step <= STEPS; step++) {
        await touch.move({ x: x + 30 + 5 * step, y: y + 2 * step });
        await nextFrame(page);
      }
    });

    expect(drag.framesDrawn).toBeGreaterThanOrEqual(STEPS - 1);
    expect(drag.reactCommits).toBe(0);
  });
}

test('an idle viewer draws no frame and asks for none, also after a glide', async ({ page, touch }) => {
  const NOTHING = { reactCommits: 0, framesDrawn: 0, framesRequested: 0 };
  const idleSecond = () => activityDuring(page, () => page.waitForTimeout(1000));

  await openSolid(page, 'cube');
  expect(await idleSecond()).toEqual(NOTHING);

  const centre = await centreOf(page.getByTestId('figure'));
  await touch.drag(centre, { x: centre.x + 150, y: centre.y }, { steps: 5, fling: true });
  await settle(page);
  expect(await idleSecond()).toEqual(NOTHING);
});
