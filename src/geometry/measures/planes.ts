import { Box2, ShapeUtils, Vector2 } from 'three';

import { sides, translucentPolygon } from '../../figure/parts';
import type { Construction } from '../construction/Construction';
import { chartOf, hullOf } from '../model/flat';
import { placeOf } from '../model/points';
import type { Point } from '../model/types';
import { type NamedPlane, planeOf } from './named';

/** An extended plane reaches past its points by this share of its size. */
const MARGIN = 0.1;
/** A difference of this share of a length or an area counts as none. */
const ROUNDING = 1e-9;

/** The plane's own points, and the solid's lettered points that lie in it: plane ABC of a cube is the whole face. */
function pointsIn({ model }: Construction, named: NamedPlane): Point[] {
  const plane = planeOf(named);
  const own = [...model.points.values()].filter(({ lettered, definition }) => lettered && !definition);
  return [...named, ...own.filter(({ at }) => plane.contains(at))];
}

/** Draws a plane. If it does not hold the given points of it, it is extended to a rectangle that does. */
export function drawPlane(construction: Construction, plane: NamedPlane, held: readonly Point[] = []): void {
  const { flatten, lift } = chartOf(plane.map(placeOf));
  const own = hullOf(pointsIn(construction, plane).map(placeOf).map(flatten));
  const all = [...own, ...held.map(placeOf).map(flatten)];
  construction.draw({
    surfaces: [translucentPolygon(own.map(lift), 'helperTint')],
    lines: sides(own.map(lift), 'helper'),
  });
  if (ShapeUtils.area(hullOf(all)) <= ShapeUtils.area(own) * (1 + ROUNDING)) return;
  const box = new Box2().setFromPoints(all);
  const { min, max } = box.expandByVector(box.getSize(new Vector2()).multiplyScalar(MARGIN));
  const sheet = [min, new Vector2(max.x, min.y), max, new Vector2(min.x, max.y)].map(lift);
  construction.draw({ surfaces: [translucentPolygon(sheet, 'helperTint')], lines: sides(sheet, 'fold') });
}

/** Draws the half-plane that runs from the edge through the third point, large enough for the given points of it. */
export function drawHalfPlane(construction: Construction, half: NamedPlane, held: readonly Point[] = []): void {
  const { flatten, lift } = chartOf(half.map(placeOf));
  const least = -ROUNDING * flatten(placeOf(half[2])).y;
  const flat = [...pointsIn(construction, half), ...held].map(placeOf).map(flatten);
  const corners = hullOf([...half.map(placeOf).map(flatten), ...flat.filter(({ y }) => y >= least)]).map(lift);
  construction.draw({ surfaces: [translucentPolygon(corners, 'helperTint')], lines: sides(corners, 'helper') });
}

/** Draws a triangle or a tetrahedron as the thing that is measured: all its edges, and its last three corners tinted. */
export function drawMeasured(construction: Construction, corners: readonly Point[]): void {
  corners.forEach((from, i) => corners.slice(0, i).forEach((to) => construction.join('accent', from, to)));
  construction.draw({ surfaces: [translucentPolygon(corners.slice(-3).map(placeOf), 'accentTint')] });
}
