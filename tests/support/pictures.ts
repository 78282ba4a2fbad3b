import type { Locator } from '@playwright/test';
import pixelmatch from 'pixelmatch';
import { PNG } from 'pngjs';

import { findPixels, isRedPen } from './pixels';

export const pictureOf = async (locator: Locator) => PNG.sync.read(await locator.screenshot());

/** The share of pixels that differ visibly. */
export const difference = (a: PNG, b: PNG) =>
  pixelmatch(a.data, b.data, undefined, a.width, a.height, { threshold: 0.1 }) / (a.width * a.height);

/** The box around the figure's shaded faces, in pixels. Nothing else on the stage is bluish. */
export function facesIn({ data, width, height }: PNG) {
  let [left, right, top, bottom] = [width, 0, height, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = 4 * (y * width + x);
      if (data[at] < 170 || data[at + 2] < data[at] + 10) continue;
      [left, right, top, bottom] = [Math.min(left, x), Math.max(right, x), Math.min(top, y), Math.max(bottom, y)];
    }
  }
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left, height: bottom - top };
}

/** The box around the red pen's strokes, in widths of the solid, from the solid's centre. */
export function strokeOnSolid(picture: PNG) {
  const faces = facesIn(picture);
  const { left, top, right, bottom } = findPixels(picture, isRedPen);
  return [left - faces.x, top - faces.y, right - faces.x, bottom - faces.y].map((side) => side / faces.width);
}
