// Renders every unfolding at five moments, with the app's own figure code and Skia painter.
// Given a file's name, it draws the extreme solids there instead.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { drawAnimation } from '../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../src/drawing/drawing';
import { colors } from '../src/theme/theme';
import { main } from './lib/main';
import { ROOT } from './lib/paths';
import { loadPainter } from './lib/skia';
import { EXTREMES, unfoldingOf, UNFOLDINGS } from './lib/unfoldings';

const [extremesFile] = process.argv.slice(2);
const FILE = extremesFile ?? path.join(ROOT, 'docs/images/unfoldings.png');
const MOMENTS = [0.12, 0.4, 0.62, 0.75, 1];
/** The figure on the smallest phone. */
const CELL = { width: 320, height: 284 };

main(async () => {
  const { encodeDrawing } = await loadPainter();
  const animations = extremesFile
    ? EXTREMES.map(([type, params]) => unfoldingOf(type, params))
    : UNFOLDINGS.map(({ animation }) => animation);
  const { width, height } = CELL;
  const sheet = new PNG({ width: MOMENTS.length * width, height: animations.length * height });
  animations.forEach((animation, row) =>
    MOMENTS.forEach((t, column) => {
      const drawing = drawAnimation(animation, null, t, CELL, DEFAULT_STYLE);
      const cell = PNG.sync.read(Buffer.from(encodeDrawing(drawing, 1, colors.paper)));
      PNG.bitblt(cell, sheet, 0, 0, width, height, column * width, row * height);
    }),
  );
  mkdirSync(path.dirname(FILE), { recursive: true });
  writeFileSync(FILE, PNG.sync.write(sheet, { colorType: 2, filterType: 0, deflateStrategy: 0 }));
});
