import { Line3, Vector3 } from 'three';
import { homeCamera, viewOf } from '../../src/drawing/camera';
import type { Figure, Pose } from '../../src/figure/types';

const CANVAS = { width: 390, height: 422 };
/** A curve is a chain of chords, so a point on it is this near to them, as a share of the figure's radius. */
const ON_A_CURVE = 0.01;

const distanceTo = (point: Vector3, chain: Vector3[]) =>
  Math.min(
    ...chain
      .slice(1)
      .map((end, i) => new Line3(chain[i], end).closestPointToPoint(point, true, new Vector3()).distanceTo(point)),
  );

/** How near on a phone, in points, a lettered point comes to a line that it is not on. At 0 it seems to lie on it. */
export function clearance({ labels, lines, frame }: Figure, pose: Pose): number {
  const view = viewOf(frame, homeCamera(pose), CANVAS);
  const seen = (at: Vector3) => new Vector3(view.project(at).x, view.project(at).y);
  const gaps = labels
    .filter(({ role }) => role === 'name')
    .flatMap(({ at }) =>
      lines
        .filter(({ points, sign }) => !sign && distanceTo(at, points) > ON_A_CURVE * frame.radius)
        .map(({ points }) => distanceTo(seen(at), points.map(seen))),
    );
  return Math.min(...gaps);
}
