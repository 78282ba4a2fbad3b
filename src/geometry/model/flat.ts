/** Drawing within a plane, in doubles. */
import { Box2, ShapeUtils, Vector2, type Vector3 } from 'three';

/** A difference of this share of a hull's width or area counts as none. */
const ROUNDING = 1e-12;

/** Coordinates in the plane of three points: x runs from the first to the second, and the third has y > 0. */
export function chartOf([origin, second, third]: readonly Vector3[]) {
  const x = second.clone().sub(origin).normalize();
  const y = third.clone().sub(origin).projectOnPlane(x).normalize();
  return {
    flatten(at: Vector3): Vector2 {
      const offset = at.clone().sub(origin);
      return new Vector2(offset.dot(x), offset.dot(y));
    },
    lift: (flat: Vector2): Vector3 => origin.clone().addScaledVector(x, flat.x).addScaledVector(y, flat.y),
  };
}

/** The corners of the convex hull, anticlockwise, by Andrew's monotone chain. */
export function hullOf(points: readonly Vector2[]): Vector2[] {
  const size = new Box2().setFromPoints([...points]).getSize(new Vector2());
  const order = (a: Vector2, b: Vector2) => (Math.abs(a.x - b.x) > size.x * ROUNDING ? a.x - b.x : a.y - b.y);
  const chain = (sorted: Vector2[]) => {
    const kept: Vector2[] = [];
    for (const point of sorted) {
      while (kept.length > 1 && ShapeUtils.area([...kept.slice(-2), point]) <= size.x * size.y * ROUNDING) kept.pop();
      kept.push(point);
    }
    return kept.slice(0, -1);
  };
  const sorted = [...points].sort(order);
  return [...chain(sorted), ...chain(sorted.reverse())];
}
