/** What can be said of the points, lines and planes that the user has tapped. */
import { lengthOf, midpoint } from '../../geometry/conditions/terms';
import {
  type Condition,
  type Flat,
  MOST_POINTS,
  type Shape,
  type SolidMeasure,
  type Term,
} from '../../geometry/conditions/types';
import type { PointId } from '../../geometry/model/types';

/** How many points name a thing. */
export type Count = readonly [least: number, most: number];

/** `content` is an area or a volume, and `division` the ratio in which a new point divides a segment. */
export type Amount = 'length' | 'content' | 'angle' | 'acuteAngle' | 'ratio' | 'division';

interface Takes {
  first: Count;
  second?: Count;
  /** True where any number of things like the second may follow. */
  chains?: boolean;
}

/** `fresh` is the id that a new point gets. */
type Claiming = Takes & { claim(flats: Flat[], fresh: PointId): Condition };
/** Names quantities, whose value the user then gives. */
type Measuring = Takes & { amount: Amount; terms(flats: Flat[], fresh: PointId): Term[] };

export type Verb = Claiming | Measuring;

const NOTHING: Count = [0, 0];
const POINT: Count = [1, 1];
const LINE: Count = [2, 2];
const THREE: Count = [3, 3];
const FOUR: Count = [4, 4];
const atLeast = (least: number): Count => [least, MOST_POINTS];

export const lengths = (flats: Flat[]): Term[] => flats.map(([from, to]) => lengthOf(from, to));

const relation = (kind: 'perpendicular' | 'parallel'): Verb => ({
  first: atLeast(2),
  second: atLeast(2),
  claim: ([first, second]) => ({ kind, of: [first, second] }),
});
const shaped = (shape: Shape, first: Count): Verb => ({ first, claim: ([of]) => ({ kind: 'shape', shape, of }) });
const ofSolid = (name: SolidMeasure, amount: Amount): Verb => ({
  first: NOTHING,
  amount,
  terms: () => [{ kind: 'measure', name }],
});
const lying = (point: PointId, of: Flat): Condition => ({
  kind: 'on',
  point,
  place: of.length === 2 ? 'segment' : 'plane',
  of,
});

const verbs = {
  perpendicular: relation('perpendicular'),
  parallel: relation('parallel'),
  equal: { first: LINE, second: LINE, chains: true, claim: (flats) => ({ kind: 'equal', of: lengths(flats) }) },
  ratio: { first: LINE, second: LINE, chains: true, amount: 'ratio', terms: lengths },
  newMidpoint: { first: LINE, claim: ([[from, to]], fresh) => midpoint(fresh, from, to) },
  newDivision: {
    first: LINE,
    amount: 'division',
    terms: ([[from, to]], fresh) =>
      lengths([
        [from, fresh],
        [fresh, to],
      ]),
  },
  newPoint: { first: LINE, claim: ([line], fresh) => lying(fresh, line) },
  midpoint: { first: POINT, second: LINE, claim: ([[point], [from, to]]) => midpoint(point, from, to) },
  on: { first: POINT, second: atLeast(2), claim: ([[point], of]) => lying(point, of) },

  equilateralTriangle: shaped('equilateralTriangle', THREE),
  isoscelesTriangle: shaped('isoscelesTriangle', THREE),
  rightTriangle: shaped('rightTriangle', THREE),
  isoscelesRightTriangle: shaped('isoscelesRightTriangle', THREE),
  square: shaped('square', FOUR),
  rectangle: shaped('rectangle', FOUR),
  rhombus: shaped('rhombus', FOUR),
  parallelogram: shaped('parallelogram', FOUR),
  rightTrapezoid: shaped('rightTrapezoid', FOUR),
  isoscelesTrapezoid: shaped('isoscelesTrapezoid', FOUR),
  trapezoid: shaped('trapezoid', FOUR),
  regular: shaped('regular', atLeast(5)),

  angleBetween: {
    first: atLeast(2),
    second: atLeast(2),
    amount: 'acuteAngle',
    terms: ([first, second]) => [{ kind: 'angleBetween', of: [first, second] }],
  },
  dihedral: { first: FOUR, amount: 'angle', terms: ([[p, a, b, q]]) => [{ kind: 'dihedral', of: [p, a, b, q] }] },
  distance: {
    first: atLeast(1),
    second: atLeast(2),
    amount: 'length',
    terms: ([first, second]) => [{ kind: 'distance', of: [first, second] }],
  },
  area: { first: atLeast(3), amount: 'content', terms: ([of]) => [{ kind: 'area', of }] },
  pyramidVolume: {
    first: atLeast(4),
    amount: 'content',
    terms: ([[apex, ...base]]) => [{ kind: 'measure', name: 'volume', of: { kind: 'pyramid', apex, base } }],
  },
  coplanar: { first: atLeast(4), claim: ([of]) => ({ kind: 'coplanar', of }) },

  height: ofSolid('height', 'length'),
  volume: ofSolid('volume', 'content'),
  surfaceArea: ofSolid('surfaceArea', 'content'),
  lateralArea: ofSolid('lateralArea', 'content'),
} satisfies Record<string, Verb>;

export type VerbName = keyof typeof verbs;

/** In the order in which they are offered. */
export const VERBS: Record<VerbName, Verb> = verbs;
export const VERB_NAMES = Object.keys(verbs) as VerbName[];
