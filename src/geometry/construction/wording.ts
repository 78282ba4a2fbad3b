import { Real } from '../../exact/Real';
import { type Expr, points, row, signOf, symbol } from '../../notation/expr';
import { math } from '../../notation/math';
import { plainText } from '../../notation/plainText';
import { equalities, resultOf, shortForm } from '../../notation/quantity';
import { asFactor, formExpr } from '../../notation/realExpr';
import { pointOf } from '../model/points';
import type { Face } from '../model/Polyhedron';
import type { Model, Point } from '../model/types';
import type { Vector } from '../space/Vector';

export const UNKNOWNS = [math`x`, math`y`, math`z`];

export const names = (...named: readonly Point[]): Expr => points(...named.map(({ name }) => name));

export const triangleName = (...corners: readonly Point[]): Expr => math`△${names(...corners)}`;

/** A face's corners in the order in which it is named: ABCD, PAB, ABB₁A₁. */
export function cornersAsRead(model: Model, { corners }: Face): Point[] {
  const order = [...model.points.keys()];
  const ranks = corners.map((id) => order.indexOf(id));
  const count = corners.length;
  const start = ranks.indexOf(Math.min(...ranks));
  const step = ranks[(start + 1) % count] < ranks[(start + count - 1) % count] ? 1 : count - 1;
  return corners.map((_, i) => pointOf(model, corners[(start + i * step) % count]));
}

/** Whether a step writes the value as a rounded decimal, because its form is long or unknown. */
export function isRounded(value: Real): boolean {
  const form = formExpr(value);
  return !form || plainText(form) !== plainText(shortForm(value));
}

/** A chain of equalities that ends in a result. A long exact form comes after its decimal. */
export const concluding = (sides: readonly Expr[], value: Real): Expr =>
  isRounded(value) ? row([equalities(...sides), resultOf(value)]) : equalities(...sides, shortForm(value));

/** AB = 2√2. */
export const lengthIs = (from: Point, to: Point): Expr => math`${names(from, to)} = ${from.at.distanceTo(to.at)}`;

/** A value that can be multiplied or taken away: in brackets if it is a sum, or negative. */
export const factor = (value: Real): Expr => asFactor(shortForm(value));

export const tuple = ({ x, y, z }: Vector): Expr => math`(${x},${y},${z})`;

/** 2x − √3z, for coefficients that are not all zero. */
export function linearForm({ coordinates }: Vector): Expr {
  const terms = coordinates.flatMap((value, i) => {
    if (value.isZero()) return [];
    const size = value.abs();
    return [symbol(value.sign() < 0 ? '−' : '+'), ...(size.equals(Real.ONE) ? [] : [factor(size)]), UNKNOWNS[i]];
  });
  return row(signOf(terms[0]) === '+' ? terms.slice(1) : terms);
}
