/** The solids that fit some givens. Values go by the keys of sizes and formulas. */
import { Real } from '../../../exact/Real';
import { valueOf } from '../formulas';
import type { Sizes, SolidKind } from '../types';
import { systemOf } from './equations';
import { isIsolated, rootsFrom } from './newton';
import { solutions } from './solve';

/** Sizes with no special relation between them. */
const GENERAL_SIZES = [3.7, 1.3, 2.9].map((size) => Real.approximate(size));
/** Two fits differ in a size if it is this share apart. */
const APART = 1e-7;

const unknownAmong = (keys: readonly string[], givens: readonly string[]): number[] =>
  keys.flatMap((key, i) => (givens.includes(key) ? [] : i));

const byKeys = (keys: readonly string[], values: readonly Real[]): Sizes =>
  Object.fromEntries(keys.map((key, i) => [key, values[i]]));

/** Whether these quantities leave no size free. A radius and a circumference say the same, and leave the height free. */
export function determines(kind: SolidKind, givens: readonly string[]): boolean {
  if (new Set(givens).size !== kind.fields.length) return false;
  const { keys, equations } = systemOf(kind, givens);
  const sizes = byKeys(keys.slice(0, kind.fields.length), GENERAL_SIZES);
  const root = keys.map((key) => valueOf(kind, sizes, key).toNumber());
  return isIsolated(equations, unknownAmong(keys, givens), root);
}

/**
 * The sizes of every solid that has the givens, which they include. Scenes store a place in this list, so its order must
 * stay: the largest first size comes first, and among equals the smallest of the next size.
 */
export function fitsOf(kind: SolidKind, givens: Sizes): Sizes[] {
  const { keys, equations } = systemOf(kind, Object.keys(givens));
  const inOrder = (a: Real[], b: Real[]) =>
    a
      .map((size, i) => (i === 0 ? -1 : 1) * Math.log(size.toNumber() / b[i].toNumber()))
      .find((gap) => Math.abs(gap) > APART) ?? 0;
  return solutions(
    equations,
    keys.map((key) => givens[key]),
  )
    .sort(inOrder)
    .filter((values, i, all) => i === 0 || inOrder(all[i - 1], values) !== 0)
    .map((values) => byKeys(keys, values));
}

/** In decimals, the solid that `near` turns into when its givens move to these values. Quick enough for every frame. */
export function fitNear(kind: SolidKind, givens: Readonly<Record<string, number>>, near: Sizes): Sizes | null {
  const { keys, equations } = systemOf(kind, Object.keys(givens));
  const start = keys.map((key) => givens[key] ?? near[key].toNumber());
  // Where two fits meet, as at a frustum with equal bases, Newton's method needs a push to either side.
  const pushed = keys.map((key, i) => givens[key] ?? start[i] / 1.1 ** i);
  const [root] = rootsFrom(equations, unknownAmong(keys, Object.keys(givens)), [start, pushed]);
  return root
    ? byKeys(
        keys,
        root.values.map((value) => Real.approximate(value)),
      )
    : null;
}
