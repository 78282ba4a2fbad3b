import { type Expr, points } from '../../notation/expr';
import { math } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import type { Point } from '../model/types';

export const names = (...named: readonly Point[]): Expr => points(...named.map(({ name }) => name));

export const triangleName = (...corners: readonly Point[]): Expr => math`△${names(...corners)}`;

/** AB = 2√2. */
export const lengthIs = (from: Point, to: Point): Expr => math`${names(from, to)} = ${from.at.distanceTo(to.at)}`;

/** Items with commas between them. */
export const listOf = (items: readonly Expr[]): Expr | Phrase =>
  items.length === 1 ? items[0] : phrase('measure.list', { first: items[0], rest: listOf(items.slice(1)) });
