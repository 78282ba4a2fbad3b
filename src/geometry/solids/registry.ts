import type { TextKey } from '../../locales/keys';
import { type Expr, separated } from '../../notation/expr';
import { lettersOf } from '../model/points';
import type { Model } from '../model/types';
import { cube, cuboid, tetrahedron } from './polyhedra';
import { frustum, prism, pyramid } from './regular';
import { SIDE_COUNTS } from './regularPolygon';
import { cone, coneFrustum, cylinder, sphere, torus } from './round';
import type { Sized, Sizes, SolidKind } from './types';

/** Each type's usual kind. `kindOf` also knows those with other numbers of sides. */
export const SOLIDS = {
  cube,
  cuboid,
  tetrahedron,
  pyramid: pyramid(4),
  prism: prism(3),
  cylinder,
  cone,
  sphere,
  torus,
  frustum: frustum(4),
  coneFrustum,
};

export type SolidType = keyof typeof SOLIDS;

export const SOLID_TYPES = Object.keys(SOLIDS) as SolidType[];

const BY_SIDES: Partial<Record<SolidType, SolidKind[]>> = {
  prism: SIDE_COUNTS.map(prism),
  pyramid: SIDE_COUNTS.map(pyramid),
  frustum: SIDE_COUNTS.map(frustum),
};

/** The kind of a type with `n` sides, or with its usual number. Undefined if there is none with so many. */
export function kindOf(type: SolidType, n?: string): SolidKind | undefined {
  const [usual, kinds] = [SOLIDS[type], BY_SIDES[type]];
  return kinds && n !== undefined ? [usual, ...kinds].find(({ sides }) => sides === Number(n)) : usual;
}

/** The model of one kind of solid at given sizes. Only the viewer's formulas need more of it than the model. */
export interface Solid extends Model, Omit<Sized, 'points'> {}

export const makeSolid = (kind: SolidKind, sizes: Sizes): Solid => ({ kind, sizes, ...kind.model(sizes) });

/** What the solid is called at its sizes. */
export const nameOf = ({ kind, sizes }: Pick<Solid, 'kind' | 'sizes'>): TextKey => kind.becomes?.(sizes) ?? kind.name;

/** The solid's name in letters, such as P-ABCD. */
export const titleOf = (solid: Solid): Expr =>
  separated(
    solid.kind.title.map((ids) => lettersOf(solid, ...ids)),
    '-',
  );
