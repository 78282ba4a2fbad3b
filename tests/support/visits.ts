import type { Page } from '@playwright/test';
import { SOLID_TYPES } from '../../src/geometry/solids/registry';
import { zh } from '../../src/locales/zh';
import { PRO_TOOLS } from '../../src/state/scene';

const PLACES = [...SOLID_TYPES.map((type) => `solid-${type}`), ...PRO_TOOLS.map((tool) => `tool-${tool}`)];

/** The number of visits that reaches every solid and every tool once. */
export const ROUND = PLACES.length;

// three tells its developer tools of each renderer. They are held weakly, so that watching keeps none alive.
const WATCH_RENDERERS = `{
  globalThis.renderers = [];
  globalThis.__THREE_DEVTOOLS__ = new EventTarget();
  __THREE_DEVTOOLS__.addEventListener('observe', ({ detail }) => detail.isWebGLRenderer && renderers.push(new WeakRef(detail)));
}`;

const COUNT_HELD = `renderers.flatMap((held) => held.deref()?.info.memory ?? []).reduce(
  (sum, { geometries, textures }) => ({ geometries: sum.geometries + geometries, textures: sum.textures + textures }),
  { geometries: 0, textures: 0 },
)`;

/** Call before the page loads. */
export async function watchRenderers(page: Page): Promise<void> {
  await page.addInitScript(WATCH_RENDERERS);
}

/** The geometries and textures that three holds, over all renderers that are still alive. */
export const heldByThree = (page: Page) => page.evaluate<{ geometries: number; textures: number }>(COUNT_HELD);

/** Opens solids and tools from Home by turns, and comes back from each once it is drawn. Needs Pro and `countActivity`. */
export async function visit(page: Page, count: number): Promise<void> {
  for (let i = 0; i < count; i++) {
    const place = PLACES[i % ROUND];
    const frames = await page.evaluate<number>('activity.framesDrawn');
    await page.getByTestId(place).tap();
    const hasStage = !['tool-nets', 'tool-views', 'tool-problems'].includes(place);
    const drawn = hasStage ? `activity.framesDrawn > ${frames}` : `!document.querySelector('[role=progressbar]')`;
    await page.waitForFunction(drawn, null, { polling: 50 });
    await page.getByRole('button', { name: zh.common.back, exact: true }).tap();
  }
  await page.getByTestId('solid-cube').waitFor();
}
