/** The conditions that a new figure begins with. */
import type { Condition, Pair } from '../../geometry/conditions/types';
import type { PointId } from '../../geometry/model/types';
import { around } from '../../geometry/space/polygon';

export const FAMILIES = ['pyramid', 'prism', 'frustum'] as const;
export type Family = (typeof FAMILIES)[number];

export const APEXES = [...'PSVADE'];
export const TOPS = ['subscripts', 'onward'] as const;
export const VERTEX_COUNTS = [5, 6, 7, 8, 9, 10];
export const FOLDED_SIDES = [3, 4, 5, 6];

export interface Lettering {
  apex: PointId;
  /** Whether the top of ABC is A₁B₁C₁ or DEF. */
  top: (typeof TOPS)[number];
}

export const USUAL_LETTERING: Lettering = { apex: 'P', top: 'subscripts' };

const ALPHABET = [...'ABCDEFGHIJKLMNPQ'];

export const firstLetters = (count: number): PointId[] => ALPHABET.slice(0, count);

export function solidStart(kind: Family, sides: number, { apex, top } = USUAL_LETTERING): Condition[] {
  if (kind === 'pyramid') return [{ kind, apex, base: ALPHABET.filter((id) => id !== apex).slice(0, sides) }];
  const base = firstLetters(sides);
  return [{ kind, base, top: top === 'onward' ? ALPHABET.slice(sides, 2 * sides) : base.map((id) => `${id}1`) }];
}

export const polyhedronStart = (count: number): Condition[] => [{ kind: 'polyhedron', vertices: firstLetters(count) }];

/** Where a crease can end, in order round a polygon: a corner, somewhere on the side after it, the next corner… */
export const creaseEnds = (sides: number): PointId[][] =>
  around(firstLetters(sides)).flatMap(([from, to]) => [[from], [from, to]]);

/** One way of folding a polygon. */
export interface FoldStart {
  /** The corners of the part that is lifted. */
  flap: PointId[];
  about: Pair;
  conditions: Condition[];
}

/** The two ways to fold a polygon along the crease between two of its `creaseEnds`. None if that runs along a side. */
export function foldStarts(sides: number, ends: readonly number[]): FoldStart[] {
  const places = creaseEnds(sides);
  const [low, high] = [Math.min(...ends), Math.max(...ends)];
  const cornersIn = (part: PointId[][]) => part.filter(({ length }) => length === 1).flat();
  const parts = [places.slice(low + 1, high), [...places.slice(high + 1), ...places.slice(0, low)]].map(cornersIn);
  if (parts.some(({ length }) => length === 0)) return [];

  const placed: Condition[] = [];
  const [from, to] = [places[low], places[high]].map((of) => {
    if (of.length === 1) return of[0];
    const point = ALPHABET[sides + placed.length];
    placed.push({ kind: 'on', point, place: 'segment', of });
    return point;
  });
  const about = [from, to].sort() as Pair;
  return parts.map((moved, i) => ({
    flap: i === 0 ? [...moved, to, from] : [...moved, from, to],
    about,
    conditions: [
      { kind: 'fold', flat: cornersIn(places), about, turned: moved.map((id): Pair => [id, `${id}′`]) },
      ...placed,
    ],
  }));
}
