import { points, type Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { phrase, type Phrase } from '../../notation/phrase';
import { resultOf, rootOf, shortForm } from '../../notation/quantity';
import type { Angle } from './angle';
import { squaredLength, type Point } from './space';

export const names = (...named: readonly Point[]): Expr => points(...named.map(({ name }) => name));

export const lengthOf = (from: Point, to: Point): Expr => shortForm(rootOf(squaredLength(from, to)));

/** AB = 2√2. */
export const lengthIs = (from: Point, to: Point): Expr => math`${names(from, to)} = ${lengthOf(from, to)}`;

/** θ = 60°, or θ ≈ 70.529°. */
export const thetaIs = ({ degrees }: Angle): Expr => math`θ${resultOf(degrees)}`;

/** Items with commas between them. */
export const listOf = (items: readonly Expr[]): Expr | Phrase =>
  items.length === 1 ? items[0] : phrase('measure.list', { first: items[0], rest: listOf(items.slice(1)) });
