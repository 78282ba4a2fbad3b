import { cone } from './cone';
import { cube } from './cube';
import { cuboid } from './cuboid';
import { cylinder } from './cylinder';
import { prism } from './prism';
import { pyramid } from './pyramid';
import { sphere } from './sphere';
import { tetrahedron } from './tetrahedron';
import { torus } from './torus';
import type { Formula, Sizes, SolidBody, SolidKind } from './types';

export const SOLIDS = { cube, cuboid, tetrahedron, pyramid, prism, cylinder, cone, sphere, torus };

export type SolidType = keyof typeof SOLIDS;

export const SOLID_TYPES = Object.keys(SOLIDS) as SolidType[];

/** A solid of one kind at exact sizes. */
export interface Solid extends SolidBody {
  type: SolidType;
  kind: SolidKind;
  sizes: Sizes;
}

export function makeSolid(type: SolidType, sizes: Sizes): Solid {
  const kind = SOLIDS[type];
  return { type, kind, sizes, ...kind.body(sizes) };
}

/** The rows of the formula card. */
export function formulasOf({ type, sizes }: Pick<Solid, 'type' | 'sizes'>): Formula[] {
  const kind = SOLIDS[type];
  return kind.measures(sizes, () => kind.body(sizes));
}
