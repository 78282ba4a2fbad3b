import { type Expr, row, symbol } from '../../notation/expr';
import { lettersOf } from '../model/points';
import type { Model } from '../model/types';
import { cube, cuboid, prism, pyramid, tetrahedron } from './polyhedra';
import { cone, cylinder, sphere, torus } from './round';
import type { Sizes, SolidKind } from './types';

export const SOLIDS = { cube, cuboid, tetrahedron, pyramid, prism, cylinder, cone, sphere, torus };

export type SolidType = keyof typeof SOLIDS;

export const SOLID_TYPES = Object.keys(SOLIDS) as SolidType[];

/** The model of one kind of solid at given sizes. Only the viewer's formulas need more of it than the model. */
export interface Solid extends Model {
  kind: SolidKind;
  sizes: Sizes;
}

export const makeSolid = (kind: SolidKind, sizes: Sizes): Solid => ({ kind, sizes, ...kind.model(sizes) });

/** The solid's name in letters, such as P-ABCD. */
export const titleOf = (solid: Solid): Expr =>
  row(solid.kind.title.flatMap((ids) => [symbol('-'), lettersOf(solid, ...ids)]).slice(1));
