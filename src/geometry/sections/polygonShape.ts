import type { PolygonShape } from './types';

/** Two corners by their places round the polygon, which may run past the last. */
export type Chord = readonly [number, number];

/** How chords are compared: exactly, or within a tolerance. */
export interface Ruler {
  equal(first: Chord, second: Chord): boolean;
  parallel(first: Chord, second: Chord): boolean;
}

const side = (i: number): Chord => [i, i + 1];
const diagonal = (i: number): Chord => [i, i + 2];

function triangleShape({ equal }: Ruler): PolygonShape {
  const equalPairs = [0, 1, 2].filter((i) => equal(side(i), side(i + 1))).length;
  return equalPairs > 1 ? 'equilateralTriangle' : equalPairs === 1 ? 'isoscelesTriangle' : 'triangle';
}

function quadrilateralShape({ equal, parallel }: Ruler): PolygonShape {
  const parallelPairs = [0, 1].filter((i) => parallel(side(i), side(i + 2))).length;
  if (parallelPairs === 0) return 'quadrilateral';
  const equalDiagonals = equal(diagonal(0), diagonal(1));
  if (parallelPairs === 1) return equalDiagonals ? 'isoscelesTrapezoid' : 'trapezoid';
  if (equal(side(0), side(1))) return equalDiagonals ? 'square' : 'rhombus';
  return equalDiagonals ? 'rectangle' : 'parallelogram';
}

/** Between equal sides, equal diagonals mean equal angles. */
function isRegular(count: number, { equal }: Ruler): boolean {
  for (let i = 1; i < count; i++) if (!equal(side(0), side(i)) || !equal(diagonal(0), diagonal(i))) return false;
  return true;
}

const BY_COUNT: Record<number, PolygonShape | undefined> = { 7: 'heptagon', 8: 'octagon', 9: 'nonagon', 10: 'decagon' };

/** The most specific name of a convex polygon. */
export function polygonShape(count: number, ruler: Ruler): PolygonShape {
  if (count === 3) return triangleShape(ruler);
  if (count === 4) return quadrilateralShape(ruler);
  if (count === 5) return isRegular(count, ruler) ? 'regularPentagon' : 'pentagon';
  if (count === 6) return isRegular(count, ruler) ? 'regularHexagon' : 'hexagon';
  return BY_COUNT[count] ?? 'polygon';
}
