import { Line3, MathUtils, Vector3 } from 'three';
import type { Camera } from './camera';
import type { Drawing } from './drawing';
import type { Box } from './View';

/** Some line must lie this near the canvas's centre, as a share of its width and of its height. */
const REACH = 0.42;
/** Between notes that had to be fitted and the canvas's edge, in points. */
const NOTE_MARGIN = 8;

/** The camera that pans the nearest line back onto the canvas, or null if one is in sight. */
export function backInSight(camera: Camera, { strokes, width, height }: Drawing): Camera | null {
  const center = new Vector3(width / 2, height / 2, 0);
  const piece = new Line3();
  const closest = new Vector3();
  let shortest: Vector3 | null = null;
  for (const { points } of strokes) {
    for (let i = 2; i < points.length; i += 2) {
      piece.start.set(points[i - 2], points[i - 1], 0);
      piece.end.set(points[i], points[i + 1], 0);
      const { x, y } = piece.closestPointToPoint(center, true, closest).sub(center);
      const move = new Vector3(
        MathUtils.clamp(x, -REACH * width, REACH * width) - x,
        MathUtils.clamp(y, -REACH * height, REACH * height) - y,
        0,
      );
      if (move.lengthSq() < 1) return null;
      if (move.lengthSq() < (shortest?.lengthSq() ?? Infinity)) shortest = move;
    }
  }
  const side = Math.min(width, height);
  return shortest && { ...camera, pan: [camera.pan[0] + shortest.x / side, camera.pan[1] + shortest.y / side] };
}

/**
 * The factor by which a drawing must shrink about its figure's centre for `room` to be on the canvas: 1 if it already is.
 * `room` is in the model's units, right and down from that centre.
 */
export function shrinkToShow(room: Box, { view: { origin, scale }, width, height }: Drawing): number {
  const sides = [
    [origin.x, -room.left],
    [origin.y, -room.top],
    [width - origin.x, room.right],
    [height - origin.y, room.bottom],
  ].filter(([space, needed]) => space > NOTE_MARGIN && needed * scale > space);
  return Math.min(1, ...sides.map(([space, needed]) => (space - NOTE_MARGIN) / (needed * scale)));
}
