/** What the phrases of a problem refer to. */
import type { Real } from '../../../exact/Real';
import { isHelper } from '../../../geometry/conditions/mentions';
import { cornersOf, isPolyhedron } from '../../../geometry/conditions/solids';
import type { Pair, SolidSpec, Term, VectorSum } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import type { SphereKind } from '../../../geometry/spheres/findSphere';
import type { Working } from '../types';

export interface Value {
  kind: 'value';
  term: Term;
  /** The power of length that it is: 2 for an area, 0 for a bare number. */
  power: number;
  /** Set on an angle, whose term is in degrees. */
  angle?: boolean;
  constant?: Real;
  /** A letter that has not been met before, so that an equation only says what it stands for. */
  fresh?: string;
  /** Set on arctan x and the like, whose term is x. */
  inverseOf?: 'sin' | 'cos' | 'tan';
  /** Set on a line without letters, which is known by its length but can also make an angle. */
  line?: { is: 'slant' | 'height'; of: SolidSpec };
  working?: Working;
}

export interface Circle {
  kind: 'circle';
  centre: PointId;
  isHalf?: true;
  /** Set on 底面 and 圆面, on which a point need not be at the rim. */
  isDisc?: boolean;
  /** The round solid that it is a base of. */
  of?: SolidSpec;
  /** Otherwise three points of its plane, the first of which is on it. */
  plane?: PointId[];
  /** Its radius, where none of those points need be on it. */
  radius?: Term;
}

/** A solid's circumscribed or inscribed sphere. Its centre joins the figure only when it is spoken of. */
export interface Ball {
  kind: 'ball';
  spec: SolidSpec;
  which: SphereKind;
  centre?: PointId;
}

export type Thing =
  | Value
  | Circle
  | Ball
  | { kind: 'point'; id: PointId }
  | { kind: 'line'; ends: Pair; extent: 'segment' | 'line' | 'ray' | 'extension' }
  | { kind: 'vector'; sum: VectorSum }
  /**
   * `cuts` is set on the section that the plane makes of the figure's body, and `isFace` on a 侧面 or 底面. A half plane has
   * its first two points on its edge.
   */
  | { kind: 'plane'; points: PointId[]; bounded: boolean; cuts?: true; isFace?: boolean; isHalf?: true }
  | { kind: 'arc'; ends: Pair; circle: Circle }
  /** `hasNoBase` is set on a tetrahedron whose name does not tell which face it stands on. */
  | { kind: 'solid'; spec: SolidSpec; isSkew?: true; hasNoBase?: true }
  | { kind: 'remainder'; whole: SolidSpec; part: SolidSpec }
  /** A solid's whole surface, its curved side, that side unrolled, and its axial section. */
  | { kind: 'surface' | 'side' | 'net' | 'section'; spec: SolidSpec; equilateral?: boolean }
  /** All edges or the like. `alike` is set where the solid's kind makes them congruent. `total` is their summed length. */
  | { kind: 'all'; things: Thing[]; of?: SolidSpec; alike?: boolean; total?: Term }
  /** It can be asked for, but no condition can hold it. */
  | { kind: 'ofSection'; measure: 'area' | 'perimeter'; through: PointId[] }
  /** 各面的面积, which waits for 之和. */
  | { kind: 'areas'; total: Value }
  | { kind: 'ratio'; parts: Value[] };

/** Unwinds the reading of a clause. It is made once, since it is thrown often and its stack is of no use. */
export const UNREADABLE = new Error('The clause has no meaning here');

export function unreadable(): never {
  throw UNREADABLE;
}

export function need(condition: unknown): asserts condition {
  if (!condition) unreadable();
}

export function only<Item>(items: readonly Item[]): Item {
  need(items.length === 1);
  return items[0];
}

export const lettersOf = (name: string): PointId[] => name.match(/_?[A-Z]\d*′*/g) ?? [];

/** The distinct points of a name that must have just so many. */
export function exactly(count: number, name: string): PointId[] {
  const ids = lettersOf(name);
  need(ids.length === count && new Set(ids).size === count);
  return ids;
}

export const sameSet = (a: readonly PointId[], b: readonly PointId[]) =>
  a.length === b.length && a.every((id) => b.includes(id));

export const point = (id: PointId): Thing => ({ kind: 'point', id });
export const segment = ([from, to]: readonly PointId[]): Thing => ({
  kind: 'line',
  ends: [from, to],
  extent: 'segment',
});
export const polygon = (points: PointId[]): Thing => ({ kind: 'plane', points, bounded: true });
export const all = (things: Thing[], total?: Term): Thing => ({ kind: 'all', things, total });
export const value = (term: Term, power: number, working?: Working): Value => ({ kind: 'value', term, power, working });
export const angle = (term: Term, working?: Working): Value => ({ ...value(term, 0, working), angle: true });
export const times = (...of: Term[]): Term => ({ kind: 'product', of });

export const spread = (things: readonly Thing[]): Thing[] =>
  things.flatMap((thing) => (thing.kind === 'all' ? thing.things : thing));

/** The same, with one standing for those that are alike. That is enough wherever only sizes matter. */
export const samples = (things: readonly Thing[]): Thing[] =>
  things.flatMap((thing) => (thing.kind === 'all' ? thing.things.slice(0, thing.alike ? 1 : undefined) : thing));

/** Whether it is a polygon as it lay before a fold. */
export const isUnfolded = (thing: Thing | undefined) =>
  thing?.kind === 'plane' && thing.bounded && thing.points.some(isHelper);

export const idOf = (thing: Thing): PointId => (thing.kind === 'point' ? thing.id : unreadable());
export const endsOf = (thing: Thing): Pair => (thing.kind === 'line' ? thing.ends : unreadable());

export const verticesOf = (spec: SolidSpec): PointId[] => (isPolyhedron(spec) ? cornersOf(spec) : []);
