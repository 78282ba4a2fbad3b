import type { Exact } from '../../exact/Exact';
import { readSize } from '../../reading/readSize';
import { makeSolid, SOLIDS, type Solid, type SolidType } from './registry';
import type { Sizes } from './types';

/** A solid's sizes as they were typed. */
export type Params = Readonly<Record<string, string>>;

export const initialParams = (type: SolidType): Params =>
  Object.fromEntries(SOLIDS[type].fields.map(({ key, initial }) => [key, initial]));

/** The exact sizes, or null unless every one is legal and they fit together. */
export function readParams(type: SolidType, params: Params): Sizes | null {
  const kind = SOLIDS[type];
  const sizes: Record<string, Exact> = {};
  for (const { key } of kind.fields) {
    const reading = readSize(params[key] ?? '');
    if (!reading.ok) return null;
    sizes[key] = reading.value;
  }
  return kind.conflict?.(sizes) ? null : sizes;
}

/** The solid of sizes that are known to be legal, such as a scene's. Throws on others. */
export function solidOf(type: SolidType, params: Params): Solid {
  const sizes = readParams(type, params);
  if (!sizes) throw new RangeError(`Illegal sizes for a ${type}: ${JSON.stringify(params)}`);
  return makeSolid(type, sizes);
}
