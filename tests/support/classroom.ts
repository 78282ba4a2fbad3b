import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { pictureOf } from './pictures';
import { settle } from './settle';
import { record, savedScene, sceneId, type Stored } from './storedRecords';

/** A saved classroom scene of the cube of edge 2, with so many wavy strokes of 40 points each scattered over it. */
export function sceneWithStrokes(count: number): Stored {
  const strokes = Array.from({ length: count }, (_, i) => ({
    color: '#1F5FA6',
    width: 0.03,
    points: Array.from({ length: 40 }, (__, k) =>
      [((i * 0.618) % 1) * 3 - 2 + k / 40, ((i * 0.755) % 1) * 6 - 3 + Math.sin(k / 3) / 9].map((at) => +at.toFixed(3)),
    ),
  }));
  const id = sceneId(1);
  const canvas = { width: 390, height: 700 };
  return {
    ...savedScene(1, { solidType: 'cube', params: { a: '2' }, camera: null, tool: 'classroom' }),
    ...record(`annotation/${id}`, { id, sceneId: id, strokes, canvas, camera: null, updatedAt: new Date(0) }),
  };
}

/** The pages below the classroom keep their figures. */
export const onlyTop = (page: Page) => page.getByTestId('figure').filter({ visible: true });

export async function onScreen(page: Page) {
  await settle(page);
  return pictureOf(onlyTop(page));
}

export async function present(page: Page, opener: string) {
  await page.getByTestId(opener).tap();
  await page.getByTestId('open-tools').tap();
  await page.getByTestId('menu-classroom').tap();
  await page.getByTestId('export').waitFor();
}

/** From Home, opens the newest saved scene, which is one of the classroom. */
export async function openSavedClassroom(page: Page): Promise<void> {
  await page.getByTestId('saved-scenes').tap();
  await page.getByTestId('saved-scene').first().tap();
  await page.getByTestId('export').waitFor();
}

/** Taps one of the export's choices, and returns the file that the browser downloads. */
export async function exported(page: Page, choice: string, withCard = false) {
  await page.getByTestId('export').tap();
  await page.getByRole('switch', { name: '图片附上公式或结果' }).setChecked(withCard);
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 100_000 }),
    page.getByTestId(`export-${choice}`).tap(),
  ]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}
