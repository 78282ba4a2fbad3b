import { sides, translucentPolygon } from '../../figure/parts';
import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import type { Construction } from '../construction/Construction';
import { concluding } from '../construction/wording';
import { placeOf } from '../model/points';
import type { Polyhedron } from '../model/Polyhedron';
import type { Point } from '../model/types';
import type { Sphere } from './findSphere';

/** Where a derivation ends: the sphere's centre, the other end of the radius that is drawn, and the polygon used. */
export interface Derivation {
  centre: Point;
  radiusTo: Point;
  polygon: Point[];
}

/** One way to a polyhedron's sphere. Where it does not fit, it writes nothing and gives null. */
export type Argument = (construction: Construction, sphere: Sphere, body: Polyhedron) => Derivation | null;

export const radiusIs = ({ radius }: Sphere): Expr => concluding([math`R`], radius);

export const cornersOf = (construction: Construction, { vertices }: Polyhedron): Point[] =>
  Object.values(vertices).map((at) => construction.point(at, 'Q'));

/** Draws the polygon in which a step works, with its right angle at the second corner. */
export function drawRightAngled(construction: Construction, polygon: Point[]): Point[] {
  const corners = polygon.map(placeOf);
  construction.draw({ surfaces: [translucentPolygon(corners, 'accentTint')], lines: sides(corners, 'helper') });
  construction.markRightAngle(polygon[0], polygon[1], polygon[2]);
  return polygon;
}
