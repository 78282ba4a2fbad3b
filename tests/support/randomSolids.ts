/** Solids with whole coordinates, and what is true of them. */
import fc from 'fast-check';
import { Vector3 } from 'three';

import type { Claim, SolidSpec, Term } from '../../src/geometry/conditions/types';
import {
  angle,
  angleBetween,
  area,
  cos,
  dihedral,
  distance,
  frustum,
  ids,
  over,
  prism,
  pyramid,
  same,
  sin,
  sqrt,
} from './stating';

export interface KnownSolid {
  solid: SolidSpec;
  at: Record<string, Vector3>;
  volume: number;
  /** Lengths that together fix the solid, though no fewer do. */
  struts: string[];
}

const whole = (min: number, max: number) => fc.integer({ min, max });

export const knownSolids: fc.Arbitrary<KnownSolid> = fc
  .record({
    kind: fc.constantFrom('pyramid', 'prism', 'frustum'),
    base: fc.constantFrom('ABC', 'ABCD'),
    b: whole(4, 7),
    c: fc.tuple(whole(4, 8), whole(4, 6)),
    d: fc.tuple(whole(-2, 1), whole(4, 7)),
    up: fc.tuple(whole(-2, 5), whole(-2, 5), whole(3, 8)),
  })
  .map(({ kind, base, b, c, d, up }) => {
    const corners = [new Vector3(), new Vector3(b), new Vector3(...c), new Vector3(...d)];
    const at: KnownSolid['at'] = { P: new Vector3(...up).multiplyScalar(2) };
    ids(base).forEach((id, i) => {
      at[id] = corners[i].clone().multiplyScalar(2);
      at[`${id}1`] = at.P.clone().add(kind === 'frustum' ? corners[i] : at[id]);
    });
    const baseArea = 2 * (b * c[1] + (at.D ? c[0] * d[1] - c[1] * d[0] : 0));
    const summit = kind === 'pyramid' ? 'P' : 'A1';
    return {
      solid: { pyramid: pyramid(`P${base}`), prism: prism(base), frustum: frustum(base) }[kind],
      at,
      volume: baseArea * at.P.z * { pyramid: 1 / 3, prism: 1, frustum: 7 / 12 }[kind],
      struts: [
        'AB',
        'BC',
        'AC',
        ...(at.D ? ['AD', 'CD'] : []),
        ...ids('ABC').map((id) => id + summit),
        ...(kind === 'frustum' ? ['A1B1'] : []),
      ],
    };
  });

export function squaredLength({ at }: KnownSolid, ends: string): number {
  const [from, to] = ids(ends);
  return at[from].distanceToSquared(at[to]);
}

export const trueLength = (known: KnownSolid, ends: string): Claim => same(ends, sqrt(squaredLength(known, ends)));

/** Angles, distances and areas between the first three corners and the one above them. */
export function trueMeasures({ at, solid }: KnownSolid): Claim[] {
  const top = solid.kind === 'pyramid' ? 'P' : 'A1';
  const cosine = (u: Vector3, v: Vector3): Term => over(u.dot(v), sqrt(u.lengthSq() * v.lengthSq()));
  return ['ABC', 'BCA', 'CAB'].flatMap(([a, b, c]) => {
    const [side, other, rising] = [b, c, top].map((id) => at[id].clone().sub(at[a]));
    const [floor, wall] = [other, rising].map((each) => side.clone().cross(each));
    return [
      same(cos(angle(b + a + top)), cosine(side, rising)),
      same(cos(angle(b + a + c)), cosine(side, other)),
      same(cos(dihedral(top + a + b + c)), cosine(wall, floor)),
      same(sin(angleBetween(a + top, 'ABC')), cosine(rising, floor)),
      same(area(a + b + top), over(sqrt(wall.lengthSq()), 2)),
      same(distance(c, a + b + top), over(Math.abs(other.dot(wall)), sqrt(wall.lengthSq()))),
    ];
  });
}
