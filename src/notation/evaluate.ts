import { cosDegrees, sinDegrees, tanDegrees } from '../exact/angles';
import { Real } from '../exact/Real';
import { type Expr, itemsOf, partsOf, signOf, spelling } from './expr';

/** The value of a letter, by its `spelling`. */
export type Scope = (letter: string) => Real;
export type Evaluator = (scope: Scope) => Real;

const FUNCTIONS: Record<string, ((degrees: Real) => Real) | undefined> = {
  sin: sinDegrees,
  cos: cosDegrees,
  tan: tanDegrees,
};
/** Signs between or around factors that leave a product as it is. Angles are in degrees. */
const SILENT = ['×', '·', '°', '|'];

/** A part that holds no letter is worked out only once. */
function folded(evaluator: Evaluator): Evaluator {
  let hasLetter = false;
  const value = evaluator(() => ((hasLetter = true), Real.ONE));
  return hasLetter ? evaluator : () => value;
}

/** The factors that hold no letter are multiplied only once. */
function product(items: readonly Expr[]): Evaluator {
  const factors = items.flatMap((item, i) => {
    if (FUNCTIONS[signOf(item)]) return [];
    const [own, apply] = [compile(item), i > 0 && FUNCTIONS[signOf(items[i - 1])]];
    const evaluate: Evaluator = apply ? (scope) => apply(own(scope)) : own;
    return { evaluate, letters: lettersIn(item).length };
  });
  return factors
    .sort((a, b) => a.letters - b.letters)
    .map(({ evaluate }) => folded(evaluate))
    .reduce((before, last) => folded((scope) => before(scope).mul(last(scope))));
}

/** True for a row that stands between bars. */
export const isAbsolute = (expr: Expr): boolean => signOf(itemsOf(expr)[0]) === '|';

/** What a row adds and takes away. */
export function termsOf(expr: Expr): { negative: boolean; items: Expr[] }[] {
  const terms = [{ negative: false, items: [] as Expr[] }];
  for (const item of itemsOf(expr)) {
    if (signOf(item) === '+' || signOf(item) === '−') terms.push({ negative: signOf(item) === '−', items: [] });
    else if (!SILENT.includes(signOf(item))) terms[terms.length - 1].items.push(item);
  }
  return terms.filter(({ items }) => items.length > 0);
}

/** The letters in a piece of notation, as a `Scope` is asked for them. */
export const lettersIn = (expr: Expr): string[] =>
  expr.kind === 'letter' ? [spelling(expr)] : partsOf(expr).flatMap(lettersIn);

function sum(expr: Expr): Evaluator {
  const total = termsOf(expr)
    .map(({ negative, items }): Evaluator => {
      const size = product(items);
      return negative ? (scope) => size(scope).neg() : size;
    })
    .reduce((before, last) => (scope) => before(scope).add(last(scope)));
  return isAbsolute(expr) ? (scope) => total(scope).abs() : total;
}

function unfolded(expr: Expr): Evaluator {
  switch (expr.kind) {
    case 'number':
      return () => Real.ofDigits(expr.text);
    case 'letter': {
      const letter = spelling(expr);
      return (scope) => scope(letter);
    }
    case 'fraction': {
      const [top, bottom] = [compile(expr.top), compile(expr.bottom)];
      return (scope) => top(scope).div(bottom(scope));
    }
    case 'root': {
      const body = compile(expr.body);
      return (scope) => (expr.cubic ? body(scope).cbrt() : body(scope).sqrt());
    }
    case 'power': {
      const [base, exponent] = [compile(expr.base), compile(expr.exponent)];
      return (scope) => base(scope).pow(exponent(scope).toNumber());
    }
    case 'group':
      return compile(expr.body);
    case 'row':
      return sum(expr);
    default:
      if (signOf(expr) === 'π') return () => Real.PI;
      throw new SyntaxError(`A formula cannot hold ${JSON.stringify(expr)}`);
  }
}

/** Turns the right side of a formula into the function that works it out, so that it is written only once. */
export const compile = (expr: Expr): Evaluator => folded(unfolded(expr));
