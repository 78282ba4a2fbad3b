/** Conditions written as briefly as a problem writes them: `perpendicular('PA', 'ABCD')`. */
import type { Solution } from '../../src/geometry/conditions/Solution';
import { solveConditions } from '../../src/geometry/conditions/solve';
import { midpoint } from '../../src/geometry/conditions/terms';
import type {
  Claim,
  Condition,
  Pair,
  Seed,
  Shape,
  SolidMeasure,
  SolidSpec,
  Term,
} from '../../src/geometry/conditions/types';

type FormOf<Kind> = Extract<SolidSpec, { kind: Kind; base: unknown }>['form'];

export const ids = (letters: string): string[] => letters.match(/_?[A-Z]\d?/g) ?? [];
export const pair = (letters: string) => ids(letters) as Pair;
const above = (base: string) => ({ base: ids(base), top: ids(base).map((id) => `${id}1`) });

export function pyramid(letters: string, form?: FormOf<'pyramid'>): SolidSpec {
  const [apex, ...base] = ids(letters);
  return { kind: 'pyramid', apex, base, form };
}
export const prism = (base: string, form?: FormOf<'prism'>): SolidSpec => ({ kind: 'prism', ...above(base), form });
export const frustum = (base: string, form?: 'regular'): SolidSpec => ({ kind: 'frustum', ...above(base), form });

/** Two letters stand for their distance. */
export const term = (given: Term | number): Term =>
  typeof given === 'object' ? given : /[A-Z]/.test(`${given}`) ? { kind: 'length', of: pair(`${given}`) } : `${given}`;
export const letter = (name: string): Term => ({ kind: 'letter', name });
export const sqrt = (of: Term | number): Term => ({ kind: 'sqrt', of: term(of) });
export const cos = (of: Term): Term => ({ kind: 'cos', of });
export const sin = (of: Term): Term => ({ kind: 'sin', of });
export const times = (...of: (Term | number)[]): Term => ({ kind: 'product', of: of.map(term) });
export const over = (a: Term | number, b: Term | number): Term => ({ kind: 'quotient', of: [term(a), term(b)] });
export const angle = (letters: string): Term => ({ kind: 'angle', of: ids(letters) as [string, string, string] });
export const dihedral = (letters: string): Term => ({ kind: 'dihedral', of: ids(letters) as [...Pair, ...Pair] });
export const angleBetween = (a: string, b: string): Term => ({ kind: 'angleBetween', of: [ids(a), ids(b)] });
export const distance = (a: string, b: string): Term => ({ kind: 'distance', of: [ids(a), ids(b)] });
export const area = (letters: string): Term => ({ kind: 'area', of: ids(letters) });
export const measure = (name: SolidMeasure, of?: SolidSpec): Term => ({ kind: 'measure', name, of });
export const PI: Term = { kind: 'pi' };
export const VOLUME = measure('volume');

export const same = (...of: (Term | number)[]): Claim => ({ kind: 'equal', of: of.map(term) });
export const less = (...of: (Term | number)[]): Claim => ({ kind: 'less', of: of.map(term) });
export const perpendicular = (a: string, b: string): Claim => ({ kind: 'perpendicular', of: [ids(a), ids(b)] });
export const parallel = (a: string, b: string): Claim => ({ kind: 'parallel', of: [ids(a), ids(b)] });
export const shape = (of: string, is: Shape, at?: string): Claim => ({ kind: 'shape', shape: is, of: ids(of), at });
export const middle = (point: string, of: string): Claim => midpoint(point, ...pair(of));
export const on = (point: string, of: string, place: Extract<Claim, { kind: 'on' }>['place'] = 'segment'): Claim => ({
  kind: 'on',
  point,
  place,
  of: ids(of),
});
export const onRim = (point: string, centre: string): Claim => ({ kind: 'onRim', point, centre });
export const fold = (flat: string, about: string, ...turned: string[]): Condition => ({
  kind: 'fold',
  flat: ids(flat),
  about: pair(about),
  turned: turned.map(pair),
});

export function solved(conditions: readonly Condition[], seed?: Seed): Solution {
  const result = solveConditions(conditions, seed);
  if (!result.ok) throw new Error(`No figure: ${result.error}`);
  return result.value;
}

/** A pyramid on a right trapezoid, with A at the origin, B (2, 0, 0), C (2, 2, 0), D (0, 4, 0) and P (0, 0, 2). */
export const ON_A_TRAPEZOID: Condition[] = [
  pyramid('PABCD'),
  perpendicular('PA', 'ABCD'),
  parallel('AD', 'BC'),
  perpendicular('AB', 'AD'),
  same('PA', 'AB', 'BC', 2),
  same('AD', 4),
  middle('E', 'PD'),
];
