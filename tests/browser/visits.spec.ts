import { countActivity } from '../support/activity';
import { expect, test } from '../support/browser';
import { PRO_OWNED, seedStorage } from '../support/seedStorage';
import { openSolid } from '../support/settle';
import { heldByThree, ROUND, visit, watchRenderers } from '../support/visits';

test('every solid and tool gives back its geometries and textures', async ({ page }) => {
  await seedStorage(page, PRO_OWNED);
  await countActivity(page);
  await watchRenderers(page);
  await page.goto('/');
  await visit(page, ROUND);
  await expect.poll(() => heldByThree(page)).toEqual({ geometries: 0, textures: 0 });
  await openSolid(page, 'cube');
  // The shaded faces, the marks, and the glyphs' atlas.
  expect(await heldByThree(page)).toEqual({ geometries: 2, textures: 1 });
});
