import type { Real } from '../exact/Real';
import { formulaOf, isFormula, quantityOf, type Statable, statementOf } from '../geometry/solids/formulas';
import { determines, fitsOf } from '../geometry/solids/givens/fits';
import { misfitOf } from '../geometry/solids/givens/misfit';
import { kindOf, makeSolid, type Solid, SOLIDS, type SolidType } from '../geometry/solids/registry';
import type { Sized, Sizes, SolidKind } from '../geometry/solids/types';
import { failure, ok, type Phrase, phrase, type Result } from '../notation/phrase';
import { readPositive, readSize, type SizeError, withinLimits } from './readSize';

/**
 * What is given of a solid, as it was typed, by the keys of its sizes and formulas. Two more keys may stand beside them:
 * `n`, the number of sides, and `fit`, the place of the chosen solid among several that fit, counted from 0.
 */
export type Params = Readonly<Record<string, string>>;

export type ParamsError = SizeError | 'impossible' | 'undetermined';

export interface Reading extends Sized {
  /** The sizes of every solid that fits and can be drawn. */
  fits: readonly Sizes[];
}

const DEGREE_SIGN = /\s*[°º度]\s*$/;

export const initialParams = (type: SolidType): Params =>
  Object.fromEntries(SOLIDS[type].fields.map(({ key, initial }) => [key, initial]));

/** The quantities that the params give, in their order. Unless a formula is among them, they are the sizes. */
export function statedIn(kind: SolidKind, params: Params): readonly Statable[] {
  const keys = Object.keys(params);
  return keys.some((key) => formulaOf(kind, key)) ? keys.flatMap((key) => quantityOf(kind, key) ?? []) : kind.fields;
}

/** Sizes have limits. Anything else is bounded by the sizes that it leads to. */
export function readGiven(quantity: Statable, text = ''): Result<Real, SizeError> {
  const reading = isFormula(quantity)
    ? readPositive(quantity.unit ? text.replace(DEGREE_SIGN, '') : text)
    : readSize(text);
  if (reading.ok) return reading;
  return { ...reading, reason: phrase('sizes.problem', { name: phrase(quantity.name), reason: reading.reason }) };
}

/** Why sizes that follow from givens cannot be drawn. */
function faultIn(kind: SolidKind, sizes: Sizes): Phrase | null {
  for (const { key, name } of kind.fields) {
    const limited = withinLimits(sizes[key]);
    if (limited.ok) continue;
    const rule = phrase('sizes.misfit.limit', { name: phrase(name), reason: limited.reason });
    return phrase('sizes.misfit.wouldBe', { rule, value: statementOf(kind, key, sizes[key]) });
  }
  const conflict = kind.conflict?.(sizes);
  return conflict ? phrase(conflict) : null;
}

function solve(kind: SolidKind, values: Sizes, fit: number): Result<Reading, ParamsError> {
  const givens = Object.keys(values);
  if (!determines(kind, givens)) return failure('undetermined', phrase('sizes.misfit.undetermined'));
  const all = fitsOf(kind, values);
  const fits = all.filter((sizes) => !faultIn(kind, sizes));
  if (fits.length === 0) return failure('impossible', all[0] ? faultIn(kind, all[0])! : misfitOf(kind, values));
  return ok({ kind, sizes: fits[fit] ?? fits[0], givens, isOneOfSeveral: all.length > 1, fits });
}

/** The panel, the figure and the history all read the params of one keystroke, and solving them can take a while. */
const solved = new WeakMap<Params, { kind: SolidKind; reading: Result<Reading, ParamsError> }>();

/** The solid's kind and sizes, if every given is legal and a solid fits them. */
export function readSolid(type: SolidType, params: Params): Result<Reading, ParamsError> {
  const kind = kindOf(type, params.n);
  if (!kind) return failure('range', phrase('solids.noSuchSides'));
  const stated = statedIn(kind, params);
  const values: Record<string, Real> = {};
  for (const quantity of stated) {
    const reading = readGiven(quantity, params[quantity.key]);
    if (!reading.ok) return reading;
    values[quantity.key] = reading.value;
  }
  if (stated === kind.fields) {
    const conflict = kind.conflict?.(values);
    return conflict ? failure('impossible', phrase(conflict)) : ok({ kind, sizes: values, fits: [values] });
  }
  if (solved.get(params)?.kind !== kind) solved.set(params, { kind, reading: solve(kind, values, Number(params.fit)) });
  return solved.get(params)!.reading;
}

export function readParams(type: SolidType, params: Params): Result<Sizes, ParamsError> {
  const reading = readSolid(type, params);
  return reading.ok ? ok(reading.value.sizes) : reading;
}

/** `readSolid` for params that are known to be legal, such as a scene's. Throws on others. */
export function readingOf(type: SolidType, params: Params): Reading {
  const reading = readSolid(type, params);
  if (!reading.ok) throw new RangeError(`Illegal sizes for a ${type}: ${JSON.stringify(params)}`);
  return reading.value;
}

export function solidOf(type: SolidType, params: Params): Solid {
  const { kind, sizes, givens, isOneOfSeveral } = readingOf(type, params);
  return { ...makeSolid(kind, sizes), givens, isOneOfSeveral };
}
