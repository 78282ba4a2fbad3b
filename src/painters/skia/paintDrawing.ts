import { BlendMode, Skia, VertexMode, type SkCanvas, type SkPaint, type SkPath } from '@shopify/react-native-skia';
import type { Shading, Stroke } from '../../drawing/drawing';
import { outlineOf, type Picture, type Text } from '../../drawing/picture';
import { fillPaint, linePaint } from './paints';
import { scoped } from './scope';

/** Skia's indices have 16 bits, and in a browser it copies a mesh's colours in quadratic time. */
const INDICES_PER_MESH = 3 * 128;

function paintShading(canvas: SkCanvas, { points, colors, indices }: Shading, paint: SkPaint): void {
  paint.setColor(Skia.Color('white'));
  for (let start = 0; start < indices.length; start += INDICES_PER_MESH) {
    const places = new Map<number, number>();
    const order = indices.slice(start, start + INDICES_PER_MESH).map((corner) => {
      if (!places.has(corner)) places.set(corner, places.size);
      return places.get(corner)!;
    });
    const corners = [...places.keys()];
    const mesh = Skia.MakeVertices(
      VertexMode.Triangles,
      corners.map((i) => ({ x: points[2 * i], y: points[2 * i + 1] })),
      null,
      corners.map((i) => new Float32Array(colors.slice(4 * i, 4 * i + 4))),
      order,
    );
    canvas.drawVertices(mesh, BlendMode.Modulate, paint);
    mesh.dispose();
  }
}

/** Native Skia truncates a dash's phase to an integer, so lines are drawn in units of which this many make a point. */
const FINE = 256;

function paintStroke(canvas: SkCanvas, { points, color, width, dash }: Stroke, paint: SkPaint): void {
  scoped((own) => {
    const line = own(Skia.PathBuilder.Make()).moveTo(FINE * points[0], FINE * points[1]);
    for (let i = 2; i < points.length; i += 2) line.lineTo(FINE * points[i], FINE * points[i + 1]);
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(FINE * width);
    const pattern = dash && Skia.PathEffect.MakeDash([FINE * dash.on, FINE * dash.off], Math.round(FINE * dash.phase));
    paint.setPathEffect(pattern && own(pattern));
    canvas.save();
    canvas.scale(1 / FINE, 1 / FINE);
    canvas.drawPath(own(line.build()), paint);
    canvas.restore();
    paint.setPathEffect(null);
  });
}

/** Kept for good: the app has only so many glyphs. */
const paths = new Map<string, SkPath>();

function pathOf(outline: string): SkPath {
  if (!paths.has(outline)) paths.set(outline, Skia.Path.MakeFromSVGString(outline)!);
  return paths.get(outline)!;
}

function paintLettering(canvas: SkCanvas, text: Text, fill: SkPaint, line: SkPaint): void {
  const { box, x, y, size, color } = text;
  fill.setColor(Skia.Color(color));
  line.setColor(Skia.Color(color));
  for (const glyph of box.glyphs) {
    const outline = outlineOf(text, glyph.id);
    if (outline === undefined) throw new RangeError(`No outline for ${glyph.id}`);
    // A space has an empty one.
    if (outline === '') continue;
    canvas.save();
    canvas.translate(x + glyph.x * size, y + glyph.y * size);
    canvas.scale(glyph.scaleX * size, glyph.scaleY * size);
    canvas.drawPath(pathOf(outline), fill);
    canvas.restore();
  }
  for (const rule of box.rules) {
    line.setStrokeWidth(rule.thickness * size);
    canvas.drawLine(x + rule.x1 * size, y + rule.y1 * size, x + rule.x2 * size, y + rule.y2 * size, line);
  }
}

/** Paints a drawing in its own points. The caller scales the canvas and paints the ground. */
export function paintDrawing(canvas: SkCanvas, drawing: Picture): void {
  scoped((own) => {
    const fill = own(fillPaint());
    const line = own(linePaint());
    paintShading(canvas, drawing.shading, fill);
    for (const stroke of drawing.strokes) paintStroke(canvas, stroke, line);
    for (const { x, y, radius, color } of drawing.spots) {
      fill.setColor(Skia.Color(color));
      canvas.drawCircle(x, y, radius, fill);
    }
    for (const lettering of drawing.letterings) paintLettering(canvas, lettering, fill, line);
  });
}
