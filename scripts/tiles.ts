// Renders Home's tiles with the app's own figure code.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { homeCamera } from '../src/drawing/camera';
import { drawAnimation } from '../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../src/drawing/drawing';
import { still } from '../src/figure/compose';
import { modelFigure } from '../src/geometry/model/modelFigure';
import { SOLID_TYPES } from '../src/geometry/solids/registry';
import { initialParams, solidOf } from '../src/reading/readSolid';
import { main } from './lib/main';
import { ROOT } from './lib/paths';
import { loadPainter } from './lib/skia';

const FOLDER = path.join(ROOT, 'assets/tiles');
const SIDE = 120;
const PIXEL_RATIO = 3;
/** The longer side of every solid's picture, so that they look alike in size. */
const EXTENT = 100;
const SIZE = { width: SIDE, height: SIDE };
const STYLE = { ...DEFAULT_STYLE, showLabels: false, emphasis: 0.8 };

main(async () => {
  const { encodeDrawing } = await loadPainter();
  mkdirSync(FOLDER, { recursive: true });
  for (const type of SOLID_TYPES) {
    const solid = solidOf(type, initialParams(type));
    const animation = still(modelFigure(solid), solid.pose);
    const flat = drawAnimation(animation, null, 0, SIZE, STYLE).strokes.flatMap(({ points }) => points);
    const [across, down] = [0, 1].map((axis) => {
      const places = flat.filter((_, i) => i % 2 === axis);
      const [least, most] = [Math.min(...places), Math.max(...places)];
      return { extent: most - least, offset: ((least + most) / 2 - SIDE / 2) / SIDE };
    });
    const zoom = EXTENT / Math.max(across.extent, down.extent);
    const pan: [number, number] = [-across.offset * zoom, -down.offset * zoom];
    const drawing = drawAnimation(animation, { ...homeCamera(animation.pose), zoom, pan }, 0, SIZE, STYLE);
    writeFileSync(path.join(FOLDER, `${type}.png`), encodeDrawing(drawing, PIXEL_RATIO, 'transparent'));
  }
});
