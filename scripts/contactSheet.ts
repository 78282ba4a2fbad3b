// Renders every unfolding at five moments, with the app's own figure code and Skia painter.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { drawAnimation } from '../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../src/drawing/drawing';
import { colors } from '../src/theme/theme';
import { main } from './lib/main';
import { ROOT } from './lib/paths';
import { loadPainter } from './lib/skia';
import { UNFOLDINGS } from './lib/unfoldings';

const FILE = path.join(ROOT, 'docs/images/unfoldings.png');
const MOMENTS = [0, 0.3, 0.55, 0.75, 1];
const SIDE = 360;

main(async () => {
  const { encodeDrawing } = await loadPainter();
  const sheet = new PNG({ width: MOMENTS.length * SIDE, height: UNFOLDINGS.length * SIDE });
  UNFOLDINGS.forEach(({ animation }, row) =>
    MOMENTS.forEach((t, column) => {
      const drawing = drawAnimation(animation, null, t, { width: SIDE, height: SIDE }, DEFAULT_STYLE);
      const cell = PNG.sync.read(Buffer.from(encodeDrawing(drawing, 1, colors.paper)));
      PNG.bitblt(cell, sheet, 0, 0, SIDE, SIDE, column * SIDE, row * SIDE);
    }),
  );
  mkdirSync(path.dirname(FILE), { recursive: true });
  writeFileSync(FILE, PNG.sync.write(sheet, { colorType: 2, filterType: 0, deflateStrategy: 0 }));
});
