import type { Real } from '../../exact/Real';
import { compile, type Evaluator, lettersIn, type Scope } from '../../notation/evaluate';
import { type Expr, points } from '../../notation/expr';
import { readMath } from '../../notation/math';
import { equalities, shortForm } from '../../notation/quantity';
import { substitute } from '../../notation/substitute';
import type { Formula, Sized, SizeField, Sizes, SolidKind } from './types';

/** Anything that a problem can state about a solid. */
export type Statable = SizeField | Formula;

/** Works a function out once for each of the registry's objects. */
function remembered<Key extends object, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new WeakMap<Key, Value>();
  return (key) => made.get(key) ?? made.set(key, make(key)).get(key)!;
}

/** A formula's right side as notation and as a function. The same objects every time, so that it is typeset only once. */
export const rightSideOf = remembered(({ source }: Formula): { expr: Expr; evaluate: Evaluator } => {
  const expr = readMath(source);
  return { expr, evaluate: compile(expr) };
});

export const isFormula = (quantity: Statable): quantity is Formula => 'source' in quantity;

export const letterOf = ({ key, letter = key }: SizeField): string => letter;

const signOf = (quantity: Statable): string | undefined => (isFormula(quantity) ? quantity.symbol : letterOf(quantity));

const ownSymbolOf = remembered((quantity: Statable) => readMath(signOf(quantity)!));

/** A quantity's letter, or the ends of a length that has none. Without a solid, they have their usual letters. */
export function symbolOf(quantity: Statable, solid?: Pick<Sized, 'points'>): Expr {
  if (!isFormula(quantity) || quantity.symbol) return ownSymbolOf(quantity);
  return points(...quantity.length!.between.map((id) => solid?.points?.get(id)?.name ?? id));
}

export const unitOf = (quantity: Statable): Formula['unit'] => (isFormula(quantity) ? quantity.unit : undefined);

/** The sizes, then what else can be given, then the card's rows. */
export const quantitiesOf = remembered(({ fields, otherGivens = [], formulas }: SolidKind): readonly Statable[] => [
  ...fields,
  ...otherGivens,
  ...formulas,
]);

const byKeys = remembered(
  (kind: SolidKind) =>
    new Map<string | null, Statable>([...quantitiesOf(kind), ...(kind.implied ?? [])].map((each) => [each.key, each])),
);

export const quantityOf = (kind: SolidKind, key: string | null): Statable | undefined => byKeys(kind).get(key);

export function formulaOf(kind: SolidKind, key: string): Formula | undefined {
  const quantity = quantityOf(kind, key);
  return quantity && isFormula(quantity) ? quantity : undefined;
}

/** The keys of what is given of a solid. */
export const givensOf = ({ kind, givens }: Sized): readonly string[] => givens ?? kind.fields.map(({ key }) => key);

/** Every area is called S, and within a formula that is the base's. */
const meaningsOf = remembered((kind: SolidKind) => {
  const meant = [...byKeys(kind).values()].filter((each) => signOf(each) !== 'S' || each.key === 'baseArea');
  return new Map(meant.map((each) => [signOf(each), each]));
});

/** The size or the other formula that a letter of a formula stands for. */
export const meaningOf = (kind: SolidKind, letter: string): Statable | undefined => meaningsOf(kind).get(letter);

/** The keys of what the letters in a piece of notation stand for. */
export const keysIn = (kind: SolidKind, expr: Expr): string[] => [
  ...new Set(lettersIn(expr).flatMap((letter) => meaningOf(kind, letter)?.key ?? [])),
];

export const inputsOf = (kind: SolidKind, formula: Formula): string[] => keysIn(kind, rightSideOf(formula).expr);

/** Notation with values in place of the letters whose keys have one. */
export const withValues = (kind: SolidKind, expr: Expr, valueFor: (key: string) => Real | undefined): Expr =>
  substitute(expr, (letter) => {
    const value = valueFor(meaningOf(kind, letter)!.key);
    return value && shortForm(value);
  });

/** A quantity's symbol and value: θ = 120°. */
export function statementOf(kind: SolidKind, key: string, value: Real, solid?: Sized): Expr {
  const quantity = quantityOf(kind, key)!;
  return equalities(symbolOf(quantity, solid), shortForm({ value, unit: unitOf(quantity) }));
}

/** Letters by `values`, to which it adds the formulas that it has to work out. */
const scopeOf =
  (meanings: ReturnType<typeof meaningsOf>, values: Record<string, Real>): Scope =>
  (letter) => {
    const meaning = meanings.get(letter)!;
    return (values[meaning.key] ??= rightSideOf(meaning as Formula).evaluate(scopeOf(meanings, values)));
  };

/** The sizes and the values of some formulas, by key. A value that comes with the sizes is kept as it is. */
export function valuesOf(kind: SolidKind, sizes: Sizes, formulas = kind.formulas): Sizes {
  const values = Object.assign({} as Record<string, Real>, sizes);
  const scope = scopeOf(meaningsOf(kind), values);
  for (const formula of formulas) values[formula.key] ??= rightSideOf(formula).evaluate(scope);
  return values;
}

export const valueOf = (kind: SolidKind, sizes: Sizes, key: string): Real =>
  sizes[key] ?? valuesOf(kind, sizes, [formulaOf(kind, key)!])[key];
