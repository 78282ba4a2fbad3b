import type { Real } from '../../src/exact/Real';
import { choosePoints, NO_MARKING, type PointChoice } from '../../src/geometry/model/marking';
import { pointOf } from '../../src/geometry/model/points';
import { makeSolid, type Solid, SOLID_TYPES, type SolidType } from '../../src/geometry/solids/registry';
import type { Result } from '../../src/notation/phrase';
import { plainText } from '../../src/notation/plainText';
import { expandedExpr, formExpr } from '../../src/notation/realExpr';
import { type Params, type Reading, readSolid } from '../../src/reading/readSolid';

export interface SolidQuestion {
  solid: SolidType | 'box';
  params?: Params;
  /** Stands for the sizes. */
  given?: Params;
}

/** Throws the failure's code, which becomes the answer's `error`. */
export function valueIn<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new Error(result.error);
  return result.value;
}

export function sizesIn({ solid, params, given }: SolidQuestion): Reading {
  const type = solid === 'box' ? 'cuboid' : solid;
  if (!SOLID_TYPES.includes(type)) throw new RangeError(`Unknown solid: ${solid}`);
  return valueIn(readSolid(type, given ? { ...params, ...given } : (params ?? {})));
}

export function solidIn(question: SolidQuestion): Solid {
  const { kind, sizes } = sizesIn(question);
  return makeSolid(kind, sizes);
}

/** The question's solid with the points that it names. */
export function pointsIn(question: SolidQuestion, choices: readonly PointChoice[]) {
  const chosen = choosePoints(solidIn(question), NO_MARKING, choices);
  if (!chosen) throw new RangeError(`A ${question.solid} lacks one of these points`);
  return { ...chosen, points: chosen.ids.map((id) => pointOf(chosen.model, id)) };
}

/** A number as `solve` prints it. `form` appears only where there is a closed form but no exact value. */
export function printed(real: Real): { value: number; exact: string | null; form?: string } {
  const value = real.toNumber();
  if (real.exact) return { value, exact: plainText(expandedExpr(real.exact)) };
  const form = formExpr(real);
  return { value, exact: null, form: form ? plainText(form) : undefined };
}

export const printedIfAny = (real?: Real | null) => real && printed(real);
