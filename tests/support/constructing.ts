import type { Page } from '@playwright/test';

import { modelFigure } from '../../src/geometry/model/modelFigure';
import { initialParams, solidOf } from '../../src/reading/readSolid';
import { placeOf } from './figure';
import { picking } from './models';

/** Taps the modes and letters of 作图: `join A C1`. */
export async function tapAll(page: Page, words: string): Promise<void> {
  for (const word of words.split(' '))
    await page.getByTestId(/^[A-Z]/.test(word) ? `construct-point-${word}` : `construct-${word}`).tap();
}

/** Where a point such as `A-B@1/2` is on the page, on a cube that has not been turned. */
export function onCube(page: Page, ref: string) {
  const cube = solidOf('cube', initialParams('cube'));
  return placeOf(page, cube, modelFigure(cube).frame, picking(cube, [ref]).places[0].toVector3());
}
