/** What the name of a solid or of a shape says, as plainer claims. */
import type { PointId } from '../model/types';
import { around } from '../space/polygon';
import { equal, lengthOf, perpendicular, rightAngle } from './terms';
import type { Claim, Condition, Flat, Pair, PolyhedronSpec, RoundSpec, Shape, SolidSpec, Term } from './types';

type Kinded = Condition | Exclude<Term, string>;

const POLYHEDRA: readonly string[] = ['pyramid', 'prism', 'frustum', 'polyhedron'];
const ROUND: readonly string[] = ['cone', 'cylinder', 'coneFrustum', 'sphere'];

export const isPolyhedron = (condition: Kinded): condition is PolyhedronSpec => POLYHEDRA.includes(condition.kind);
export const isRound = (condition: Kinded): condition is RoundSpec => ROUND.includes(condition.kind);
export const isSolid = (condition: Kinded): condition is SolidSpec => isPolyhedron(condition) || isRound(condition);

export const formOf = (solid: Condition) => ('form' in solid ? solid.form : undefined);
export const isRegular = (solid: Condition): boolean =>
  ['regular', 'equilateral', 'cube'].includes(formOf(solid) ?? '');

/** A polyhedron's vertices in the order in which they are read, or the ends of a round solid's axis from the base up. */
export function cornersOf(solid: SolidSpec): PointId[] {
  switch (solid.kind) {
    case 'pyramid':
      return [solid.apex, ...solid.base];
    case 'prism':
    case 'frustum':
      return [...solid.base, ...solid.top];
    case 'polyhedron':
      return solid.vertices;
    case 'cone':
      return [solid.centre, solid.apex];
    case 'sphere':
      return [solid.centre];
    default:
      return [solid.centre, solid.top];
  }
}

const runsFrom = (face: readonly PointId[], from: PointId, to: PointId) =>
  face.includes(from) && face[(face.indexOf(from) + 1) % face.length] === to;

/** The faces, each turned to cross its edges against its neighbours. Null unless they close up. */
function oriented(faces: readonly PointId[][]): PointId[][] | null {
  const done = faces.slice(0, 1);
  const waiting = faces.slice(1);
  for (let i = 0; i < done.length; i++) {
    for (const [from, to] of around(done[i])) {
      const next = waiting.findIndex((face) => runsFrom(face, from, to) || runsFrom(face, to, from));
      const [face] = next < 0 ? [] : waiting.splice(next, 1);
      if (face) done.push(runsFrom(face, to, from) ? face : [...face].reverse());
      if (done.filter((each) => runsFrom(each, to, from)).length !== 1) return null;
    }
  }
  return waiting.length === 0 && done.length > 0 ? done : null;
}

/** The base, the sides and then any top, all running the same way round. Null where the solid's name does not tell. */
export function facesOf(solid: PolyhedronSpec): PointId[][] | null {
  if (solid.kind === 'polyhedron') {
    const [a, b, c, apex, fifth] = solid.vertices;
    if (solid.faces) return oriented(solid.faces);
    return fifth ? null : facesOf({ kind: 'pyramid', apex, base: [a, b, c] });
  }
  const { base } = solid;
  const under = [...base].reverse();
  if (solid.kind === 'pyramid') return [under, ...around(base).map((edge) => [...edge, solid.apex])];
  const upper = around(solid.top);
  return [under, ...around(base).map((edge, i) => [...edge, upper[i][1], upper[i][0]]), solid.top];
}

const BASE_SHAPES: Record<string, Shape | undefined> = {
  regular: 'regular',
  equilateral: 'regular',
  cube: 'square',
  box: 'rectangle',
  parallelepiped: 'parallelogram',
};

const sameVector = (first: Pair, second: Pair, times?: Term): Claim => ({
  kind: 'equalVectors',
  of: [[{ from: first[0], to: first[1] }], [{ from: second[0], to: second[1], times }]],
});
const equalArms = (a: PointId, at: PointId, b: PointId) => equal(lengthOf(at, a), lengthOf(at, b));

/** What makes points a polyhedron of this kind, but for its having any height. */
export function claimsOf(solid: PolyhedronSpec): Claim[] {
  if (solid.kind === 'polyhedron') return (solid.faces ?? []).map((of) => ({ kind: 'shape', shape: 'polygon', of }));
  const { base, form } = solid;
  const [a, b] = base;
  const claims: Claim[] = [{ kind: 'shape', shape: BASE_SHAPES[form ?? ''] ?? 'polygon', of: base }];
  if (solid.kind === 'pyramid') {
    if (form) claims.push({ kind: 'aboveCentre', point: solid.apex, of: base });
    if (form === 'equilateral') claims.push(equalArms(solid.apex, a, b));
    return claims;
  }
  const { top } = solid;
  const scale: Term | undefined =
    solid.kind === 'frustum' ? { kind: 'quotient', of: [lengthOf(top[0], top[1]), lengthOf(a, b)] } : undefined;
  claims.push(...base.slice(1).map((id, i) => sameVector([top[0], top[i + 1]], [a, id], scale)));
  if (solid.kind === 'frustum' && form) claims.push(equal(...[0, 1, 2].map((i) => lengthOf(base[i], top[i]))));
  if (solid.kind === 'prism' && form && form !== 'parallelepiped') claims.push(perpendicular([a, top[0]], base));
  if (form === 'cube') claims.push(equalArms(top[0], a, b));
  return claims;
}

function trapezoid([a, b, c, d]: readonly PointId[]): Claim[] {
  const gap: Term = { kind: 'abs', of: { kind: 'difference', of: [lengthOf(a, d), lengthOf(b, c)] } };
  const bases: [Flat, Flat] = [
    [a, d],
    [b, c],
  ];
  return [
    { kind: 'parallel', of: bases },
    { kind: 'less', of: ['0', gap] },
  ];
}

/** The ways in which a plane convex polygon can have a shape. `at` is a triangle's special corner, where that is known. */
export function readingsOf(shape: Shape, of: readonly PointId[], at?: PointId): Claim[][] {
  const [a, b, c, d] = of;
  const turns = () => of.map((_, i) => [...of.slice(i), ...of.slice(0, i)]);
  const corners = () => turns().filter(([first]) => !at || first === at);
  switch (shape) {
    case 'polygon':
      return [[]];
    case 'regular':
    case 'equilateralTriangle': {
      if (of.length === 4) return readingsOf('square', of);
      const onCircle = of.slice(3).map((point): Claim => ({ kind: 'on', point, place: 'circle', of: [a, b, c] }));
      return [[equal(...around(of).map((side) => lengthOf(...side))), ...onCircle]];
    }
    case 'parallelogram':
      return [[sameVector([d, c], [a, b])]];
    case 'rectangle':
      return [[sameVector([d, c], [a, b]), rightAngle(b, a, d)]];
    case 'rhombus':
      return [[sameVector([d, c], [a, b]), equalArms(b, a, d)]];
    case 'square':
      return [[sameVector([d, c], [a, b]), rightAngle(b, a, d), equalArms(b, a, d)]];
    case 'trapezoid':
      return turns().slice(0, 2).map(trapezoid);
    case 'rightTrapezoid':
      return turns().map((ids) => [...trapezoid(ids), rightAngle(ids[1], ids[0], ids[3])]);
    case 'isoscelesTrapezoid':
      // Equal diagonals, since equal legs would let in a parallelogram.
      return turns()
        .slice(0, 2)
        .map((ids) => [...trapezoid(ids), equal(lengthOf(a, c), lengthOf(b, d))]);
    case 'isoscelesTriangle':
      return corners().map(([apex, p, q]) => [equalArms(p, apex, q)]);
    case 'rightTriangle':
      return corners().map(([apex, p, q]) => [rightAngle(p, apex, q)]);
    case 'isoscelesRightTriangle':
      return corners().map(([apex, p, q]) => [rightAngle(p, apex, q), equalArms(p, apex, q)]);
  }
}
