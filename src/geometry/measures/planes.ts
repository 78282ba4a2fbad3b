import { Box2, ShapeUtils, Vector2, type Vector3 } from 'three';

import { sides, translucentPolygon } from '../../figure/parts';
import type { Construction } from '../construction/Construction';
import type { Point } from '../model/types';
import { direction, type NamedPlane, planeOf } from './named';

/** An extended plane reaches past its points by this share of its size. */
const MARGIN = 0.1;

/** Coordinates within a plane, with x along its first side. */
function chartOf(plane: NamedPlane) {
  const origin = plane[0].at.toVector3();
  const x = direction([plane[0], plane[1]]).toVector3().normalize();
  const y = planeOf(plane).normal.toVector3().cross(x).normalize();
  return {
    flatten({ at }: Point): Vector2 {
      const offset = at.toVector3().sub(origin);
      return new Vector2(offset.dot(x), offset.dot(y));
    },
    lift: (flat: Vector2): Vector3 => origin.clone().addScaledVector(x, flat.x).addScaledVector(y, flat.y),
  };
}

/** The corners of the convex hull, anticlockwise, by Andrew's monotone chain. */
function hullOf(points: readonly Vector2[]): Vector2[] {
  const size = new Box2().setFromPoints([...points]).getSize(new Vector2());
  const order = (a: Vector2, b: Vector2) => (Math.abs(a.x - b.x) > size.x * 1e-12 ? a.x - b.x : a.y - b.y);
  const chain = (sorted: Vector2[]) => {
    const kept: Vector2[] = [];
    for (const point of sorted) {
      while (kept.length > 1 && ShapeUtils.area([...kept.slice(-2), point]) <= size.x * size.y * 1e-12) kept.pop();
      kept.push(point);
    }
    return kept.slice(0, -1);
  };
  const sorted = [...points].sort(order);
  return [...chain(sorted), ...chain(sorted.reverse())];
}

/** The plane's own points, and the solid's lettered points that lie in it: plane ABC of a cube is the whole face. */
function pointsIn({ model }: Construction, named: NamedPlane): Point[] {
  const plane = planeOf(named);
  const own = [...model.points.values()].filter(({ lettered, definition }) => lettered && !definition);
  return [...named, ...own.filter(({ at }) => plane.contains(at))];
}

/** Draws a plane. If it does not hold the given points of it, it is extended to a rectangle that does. */
export function drawPlane(construction: Construction, plane: NamedPlane, held: readonly Point[] = []): void {
  const { flatten, lift } = chartOf(plane);
  const own = hullOf(pointsIn(construction, plane).map(flatten));
  const all = [...own, ...held.map(flatten)];
  construction.draw({
    surfaces: [translucentPolygon(own.map(lift), 'helperTint')],
    lines: sides(own.map(lift), 'helper'),
  });
  if (ShapeUtils.area(hullOf(all)) <= ShapeUtils.area(own) * (1 + 1e-9)) return;
  const box = new Box2().setFromPoints(all);
  const { min, max } = box.expandByVector(box.getSize(new Vector2()).multiplyScalar(MARGIN));
  const sheet = [min, new Vector2(max.x, min.y), max, new Vector2(min.x, max.y)].map(lift);
  construction.draw({ surfaces: [translucentPolygon(sheet, 'helperTint')], lines: sides(sheet, 'fold') });
}

/** Draws the half-plane that runs from the edge through the third point, large enough for the given points of it. */
export function drawHalfPlane(construction: Construction, half: NamedPlane, held: readonly Point[] = []): void {
  const { flatten, lift } = chartOf(half);
  const least = -1e-9 * flatten(half[2]).y;
  const flat = [...pointsIn(construction, half), ...held].map(flatten);
  const corners = hullOf([...half.map(flatten), ...flat.filter(({ y }) => y >= least)]).map(lift);
  construction.draw({ surfaces: [translucentPolygon(corners, 'helperTint')], lines: sides(corners, 'helper') });
}
