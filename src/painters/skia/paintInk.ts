import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { onCanvas, type PenStroke, type InkTransform } from '../../drawing/ink';
import { linePaint } from './paints';
import { scoped } from './scope';

/** Paints pen strokes, rounding each corner between the middles of its two steps. A single point is a dot. */
export function paintInk(canvas: SkCanvas, strokes: readonly PenStroke[], placement: InkTransform): void {
  scoped((own) => {
    const paint = own(linePaint());
    const line = own(Skia.PathBuilder.Make());
    for (const { color, width, points } of strokes) {
      let corner = onCanvas(points[0], placement);
      line.moveTo(corner.x, corner.y);
      for (let i = 1; i < points.length; i++) {
        const next = onCanvas(points[i], placement);
        line.quadTo(corner.x, corner.y, (corner.x + next.x) / 2, (corner.y + next.y) / 2);
        corner = next;
      }
      const path = line.lineTo(corner.x, corner.y).detach();
      paint.setColor(Skia.Color(color));
      paint.setStrokeWidth(width * placement.scale);
      canvas.drawPath(path, paint);
      path.dispose();
    }
  });
}
