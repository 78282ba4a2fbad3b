import { zh } from '../../src/locales/zh';
import { presentScene } from '../../src/tools';
import { STARTS } from '../support/anyUser';
import { expect, test } from '../support/browser';
import { PRO_OWNED, savedScenes, seedStorage, storedData } from '../support/seedStorage';
import { randomFrom } from '../support/random';
import { actionsOf, expectFigureDrawn, expectSoundText, sceneIds } from '../support/walk';

// A long walk: WALK_STEPS=500 WALK_SEED=2 npx playwright test walk
const STEPS = Number(process.env.WALK_STEPS ?? 25);
const SEED = Number(process.env.WALK_SEED ?? 1);
/** The walk goes back to where it began this often, so that it does not spend itself on Home. */
const LAP = 50;

test.use({ build: 'development', serviceWorkers: 'allow' });

STARTS.forEach((start, index) => {
  test(`a random walk from ${start} breaks nothing`, async ({ page, touch }) => {
    test.setTimeout(60_000 + 3000 * STEPS);
    await seedStorage(page, start === 'settings' || start === 'solid-cone' ? {} : PRO_OWNED, savedScenes(3));
    const act = actionsOf(page, touch, randomFrom(7919 * (100 * SEED + index)));
    const log = [];
    let scenes = [];
    try {
      for (let step = 0; step < STEPS; step++) {
        if (step % LAP === 0) {
          await page.goto('/');
          await page.waitForFunction(() => navigator.serviceWorker.controller);
          await page.getByTestId(start).tap();
          await expect(page.getByTestId('solid-cube')).toBeHidden();
          await expect(page.getByRole('progressbar')).toHaveCount(0);
        }
        log.push(await act());
        await expectSoundText(page);
        if (step % 5 === 4) await expectFigureDrawn(page);
        const now = await sceneIds(page);
        const deleting = log.slice(-3).some((entry) => entry.includes(zh.scenes.delete));
        if (!deleting) expect(now).toEqual(expect.arrayContaining(scenes));
        scenes = now;
      }
      // Whatever the walk saved must open.
      await page.goto('/');
      await page.getByTestId('saved-scenes').tap();
      await expect(page.getByTestId('scene-list')).not.toContainText(zh.scenes.damaged.split('}}')[1]);
      for (const scene of await storedData(page, 'scene')) presentScene(scene);
    } catch (error) {
      console.log(log.slice(-LAP).join('\n'));
      throw error;
    }
  });
});
