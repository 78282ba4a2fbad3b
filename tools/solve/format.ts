import { solidOf, type Params } from '../../src/geometry/solids/params';
import type { Solid, SolidType } from '../../src/geometry/solids/registry';
import { plainText } from '../../src/notation/plainText';
import type { Quantity } from '../../src/notation/quantity';

export interface SolidQuestion {
  solid: SolidType;
  params: Params;
}

export const solidIn = ({ solid, params }: SolidQuestion): Solid => solidOf(solid, params);

/** A quantity as `solve` prints it. `form` appears only where there is a closed form but no exact value. */
export function valueOf({ value, exact, form }: Quantity): { value: number; exact: string | null; form?: string } {
  const text = form ? plainText(form) : undefined;
  return exact && text ? { value, exact: text } : { value, exact: null, form: text };
}
