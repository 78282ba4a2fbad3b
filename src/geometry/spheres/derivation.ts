import { sides, translucentPolygon } from '../../figure/parts';
import type { Construction } from '../construction/Construction';
import type { Point } from '../model/types';

/** Where a derivation ends: the sphere's centre, the other end of the radius that is drawn, and the polygon used. */
export interface Derivation {
  centre: Point;
  radiusTo: Point;
  polygon: Point[];
}

/** Draws the polygon in which a step works, with its right angle at the second corner. */
export function drawRightAngled(construction: Construction, polygon: Point[]): Point[] {
  const corners = polygon.map(({ at }) => at.toVector3());
  construction.draw({ surfaces: [translucentPolygon(corners, 'accentTint')], lines: sides(corners, 'helper') });
  construction.markRightAngle(polygon[0], polygon[1], polygon[2]);
  return polygon;
}
