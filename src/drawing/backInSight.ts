import { Line3, MathUtils, Vector3 } from 'three';
import type { Camera } from './camera';
import type { Drawing } from './drawing';

/** Some line must lie this near the canvas's centre, as a share of its width and of its height. */
const REACH = 0.42;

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
