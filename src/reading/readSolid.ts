import type { Real } from '../exact/Real';
import { kindOf, makeSolid, type Solid, SOLIDS, type SolidType } from '../geometry/solids/registry';
import type { Sizes } from '../geometry/solids/types';
import { failure, ok, phrase, type Result } from '../notation/phrase';
import { readSize, type SizeError } from './readSize';

/** A solid's sizes as they were typed, and `n`, its number of sides, where that was chosen. */
export type Params = Readonly<Record<string, string>>;

export const initialParams = (type: SolidType): Params =>
  Object.fromEntries(SOLIDS[type].fields.map(({ key, initial }) => [key, initial]));

/** The sizes, if every one is legal and they fit together. */
export function readParams(type: SolidType, params: Params): Result<Sizes, SizeError | 'impossible'> {
  const kind = kindOf(type, params.n);
  if (!kind) return failure('range', phrase('solids.noSuchSides'));
  const sizes: Record<string, Real> = {};
  for (const { key, name } of kind.fields) {
    const reading = readSize(params[key] ?? '');
    if (!reading.ok)
      return { ...reading, reason: phrase('sizes.problem', { name: phrase(name), reason: reading.reason }) };
    sizes[key] = reading.value;
  }
  const conflict = kind.conflict?.(sizes);
  return conflict ? failure('impossible', phrase(conflict)) : ok(sizes);
}

/** The solid of sizes that are known to be legal, such as a scene's. Throws on others. */
export function solidOf(type: SolidType, params: Params): Solid {
  const sizes = readParams(type, params);
  if (!sizes.ok) throw new RangeError(`Illegal sizes for a ${type}: ${JSON.stringify(params)}`);
  return makeSolid(kindOf(type, params.n)!, sizes.value);
}

/** The same sizes on a base with another number of sides. */
export const withSides = (_type: SolidType, params: Params, sides: number): Params => ({ ...params, n: String(sides) });
