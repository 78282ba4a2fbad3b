/** Params that say something else about a solid. */
import type { Real } from '../exact/Real';
import { minBy } from '../figure/minBy';
import { formulaOf, quantityOf, type Statable, valueOf } from '../geometry/solids/formulas';
import { determines } from '../geometry/solids/givens/fits';
import { SOLIDS, type SolidType } from '../geometry/solids/registry';
import type { Sized, Sizes, SolidKind } from '../geometry/solids/types';
import { plainText } from '../notation/plainText';
import { decimalExpr, realExpr } from '../notation/realExpr';
import { type Params, readGiven, readingOf, readSolid } from './readSolid';

/** The text that reads back as exactly this value, or null if none can be typed. */
function textOf(quantity: Statable, value: Real): string | null {
  const text = plainText(realExpr(value));
  const reading = readGiven(quantity, text);
  return value.exact && reading.ok && reading.value.equals(value) ? text : null;
}

const without = (params: Params, dropped: string): Params =>
  dropped in params ? Object.fromEntries(Object.entries(params).filter(([key]) => key !== dropped)) : params;

export const withFit = (params: Params, fit: number): Params =>
  fit > 0 ? { ...params, fit: String(fit) } : without(params, 'fit');

/** Of the solids that fit the params, chooses the one that is most like these sizes. */
export function nearestTo(sizes: Sizes, type: SolidType, params: Params): Params {
  const reading = readSolid(type, params);
  if (!reading.ok) return params;
  const { kind, fits } = reading.value;
  const distance = (fit: Sizes) =>
    Math.hypot(...kind.fields.map(({ key }) => fit[key].toNumber() - sizes[key].toNumber()));
  const nearest = fits.indexOf(minBy(fits, distance));
  return nearest === Number(params.fit ?? 0) ? params : withFit(params, nearest);
}

/** Whether the givens still fix the solid with `key` in the place of one of them. */
export const canReplace = (kind: SolidKind, givens: readonly string[], replaced: string, key: string): boolean =>
  determines(
    kind,
    givens.map((each) => (each === replaced ? key : each)),
  );

/** The given that makes way for `key`: the last that the user has not chosen, or else the one chosen longest ago. */
export function givenToDrop(
  kind: SolidKind,
  givens: readonly string[],
  chosen: readonly string[],
  key: string,
): string {
  const replaceable = givens.filter((each) => canReplace(kind, givens, each, key)).reverse();
  // Whatever is given in place of a size was chosen at some time, if before the scene was opened.
  const inOrder = [...givens.filter((each) => formulaOf(kind, each)), ...chosen];
  return minBy(replaceable, (each) => inOrder.lastIndexOf(each));
}

/** With `key` in the place of another given, at the value that it has in the solid. It is empty if that cannot be typed. */
export function withGiven(params: Params, { kind, sizes }: Sized, replaced: string, key: string): Params {
  const text = textOf(quantityOf(kind, key)!, valueOf(kind, sizes, key)) ?? '';
  return Object.fromEntries(Object.entries(params).map((entry) => (entry[0] === replaced ? [key, text] : entry)));
}

/** The same givens on a base with another number of sides, or the same sizes if no such solid has them. */
export function withSides(type: SolidType, params: Params, sides: number): Params {
  const { kind, sizes } = readingOf(type, params);
  const n: Params = sides === SOLIDS[type].sides ? {} : { n: String(sides) };
  const same = { ...without(params, 'n'), ...n };
  if (readSolid(type, same).ok) return nearestTo(sizes, type, same);
  const texts = kind.fields.map((field) => {
    const size = sizes[field.key];
    return [field.key, textOf(field, size) ?? plainText(decimalExpr(size))];
  });
  return { ...Object.fromEntries(texts), ...n };
}
