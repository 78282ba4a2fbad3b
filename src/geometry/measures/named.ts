/** Lines and planes as the user picks them: by named points. */
import type { Real } from '../../exact/Real';
import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { names } from '../construction/wording';
import type { Point } from '../model/types';
import { Line } from '../space/Line';
import { Plane } from '../space/Plane';
import type { Vector } from '../space/Vector';

export type NamedLine = readonly [Point, Point];
export type NamedPlane = readonly [Point, Point, Point];

export const lineOf = ([from, to]: NamedLine): Line => Line.through(from.at, to.at);
export const planeOf = ([a, b, c]: NamedPlane): Plane => Plane.through(a.at, b.at, c.at);

export const direction = (line: NamedLine): Vector => lineOf(line).direction;
export const squaredLength = (from: Point, to: Point): Real => from.at.distanceSquaredTo(to.at);

export const dihedralName = ([p, a, b, q]: readonly Point[]): Expr => math`${names(p)}-${names(a, b)}-${names(q)}`;
