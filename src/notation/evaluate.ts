import { cosDegrees, sinDegrees, tanDegrees } from '../exact/angles';
import { Real } from '../exact/Real';
import { type Expr, itemsOf } from './expr';

/** The value of a letter, by its name and subscript: `r`, `h′`, `S1`. */
export type Scope = (letter: string) => Real;
export type Evaluator = (scope: Scope) => Real;

const FUNCTIONS: Record<string, ((degrees: Real) => Real) | undefined> = {
  sin: sinDegrees,
  cos: cosDegrees,
  tan: tanDegrees,
};
/** Signs between or after factors that leave a product as it is. Angles are in degrees. */
const SILENT = ['×', '·', '°'];

const signOf = (item: Expr): string => (item.kind === 'symbol' ? item.text : '');

/** A part that holds no letter is worked out only once. */
function folded(evaluator: Evaluator): Evaluator {
  let hasLetter = false;
  const value = evaluator(() => ((hasLetter = true), Real.ONE));
  return hasLetter ? evaluator : () => value;
}

function product([first, ...rest]: readonly Expr[]): Evaluator {
  const apply = FUNCTIONS[signOf(first)];
  const argument = apply && compile(rest.shift()!);
  const factor: Evaluator = apply && argument ? folded((scope) => apply(argument(scope))) : compile(first);
  if (rest.length === 0) return factor;
  const others = product(rest);
  return (scope) => factor(scope).mul(others(scope));
}

function sum(items: readonly Expr[]): Evaluator {
  if (signOf(items[0]) === '|') {
    const between = sum(items.slice(1, -1));
    return (scope) => between(scope).abs();
  }
  const at = items.findLastIndex((item) => signOf(item) === '+' || signOf(item) === '−');
  const last = product(items.slice(at + 1).filter((item) => !SILENT.includes(signOf(item))));
  if (at < 0) return last;
  const before: Evaluator = at === 0 ? () => Real.ZERO : sum(items.slice(0, at));
  return signOf(items[at]) === '+'
    ? (scope) => before(scope).add(last(scope))
    : (scope) => before(scope).sub(last(scope));
}

function unfolded(expr: Expr): Evaluator {
  switch (expr.kind) {
    case 'number':
      return () => Real.ofDigits(expr.text);
    case 'letter': {
      const letter = expr.name + (expr.sub ?? '');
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
      return sum(itemsOf(expr));
    default:
      if (signOf(expr) === 'π') return () => Real.PI;
      throw new SyntaxError(`A formula cannot hold ${JSON.stringify(expr)}`);
  }
}

/** Turns the right side of a formula into the function that works it out, so that it is written only once. */
export const compile = (expr: Expr): Evaluator => folded(unfolded(expr));
