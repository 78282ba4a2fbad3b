import {
  concatTransformationMatrix,
  LineCapStyle,
  LineJoinStyle,
  PDFDocument,
  popGraphicsState,
  PrintScaling,
  pushGraphicsState,
  rgb,
  setLineJoin,
} from 'pdf-lib';

import { channelsOf } from '../../drawing/color';
import { outlineOf, type Picture } from '../../drawing/picture';
import { ruleStrokes } from '../ruleStrokes';

function colorOf(hex: string) {
  const [red, green, blue] = channelsOf(hex);
  return rgb(red, green, blue);
}

/** A one-page PDF of lines and outlined letters, one unit to the point. It asks to be printed at its true size. */
export async function toPdf({
  width,
  height,
  strokes,
  spots,
  letterings,
}: Omit<Picture, 'shading'>): Promise<Uint8Array> {
  const file = await PDFDocument.create({ updateMetadata: false });
  file.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const page = file.addPage([width, height]);
  page.pushOperators(setLineJoin(LineJoinStyle.Round));
  for (const { points, color, width: borderWidth, dash } of [...strokes, ...letterings.flatMap(ruleStrokes)]) {
    page.drawSvgPath(`M${points.map((value) => value.toFixed(2)).join(' ')}`, {
      y: height,
      borderColor: colorOf(color),
      borderWidth,
      borderLineCap: LineCapStyle.Round,
      ...(dash && { borderDashArray: [dash.on, dash.off], borderDashPhase: dash.phase }),
    });
  }
  for (const { x, y, radius, color } of spots)
    page.drawCircle({ x, y: height - y, size: radius, color: colorOf(color) });
  for (const text of letterings) {
    const { box, x, y, size, color } = text;
    for (const glyph of box.glyphs) {
      const origin = [x + glyph.x * size, height - y - glyph.y * size] as const;
      page.pushOperators(
        pushGraphicsState(),
        concatTransformationMatrix(glyph.scaleX * size, 0, 0, glyph.scaleY * size, ...origin),
      );
      page.drawSvgPath(outlineOf(text, glyph.id) ?? '', { color: colorOf(color) });
      page.pushOperators(popGraphicsState());
    }
  }
  return file.save();
}
