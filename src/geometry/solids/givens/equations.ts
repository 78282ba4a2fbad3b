/** The card's formulas as equations between givens and sizes. */
import { Real } from '../../../exact/Real';
import { compile, isAbsolute, lettersIn, termsOf } from '../../../notation/evaluate';
import { type Expr, partsOf, spelling } from '../../../notation/expr';
import { formulaOf, inputsOf, meaningOf, rightSideOf } from '../formulas';
import type { Formula, SolidKind } from '../types';
import { Polynomial } from './Polynomial';

/** What ties a set of givens to a solid's sizes. */
export interface System {
  /** The variables: the sizes, the givens, and any length that a given's formula goes through. */
  keys: readonly string[];
  formulas: readonly Formula[];
  /** One for each formula. It is zero where the formula holds. */
  equations: readonly Polynomial[];
}

const hasAbsolute = (expr: Expr): boolean => isAbsolute(expr) || partsOf(expr).some(hasAbsolute);
const constantIn = (expr: Expr): Real => compile(expr)(() => Real.ONE);

function equationOf(kind: SolidKind, formula: Formula, keys: readonly string[]): Polynomial {
  const monomial = (coefficient: Real, variable?: string) =>
    new Polynomial([{ coefficient, powers: keys.map((key) => Number(key === variable)) }]);
  const productOf = (factors: readonly Expr[]) => factors.map(read).reduce((product, each) => product.mul(each));

  function read(expr: Expr): Polynomial {
    if (lettersIn(expr).length === 0) return monomial(constantIn(expr));
    switch (expr.kind) {
      case 'letter':
        return monomial(Real.ONE, meaningOf(kind, spelling(expr))!.key);
      case 'fraction':
        return read(expr.top).mul(read(expr.bottom).reciprocal());
      case 'power':
        return productOf(Array(constantIn(expr.exponent).toNumber()).fill(expr.base));
      case 'group':
        return read(expr.body);
      case 'row':
        return termsOf(expr).reduce(
          (sum, { negative, items }) => sum[negative ? 'sub' : 'add'](productOf(items)),
          monomial(Real.ZERO),
        );
      default:
        throw new SyntaxError(`No polynomial: ${formula.source}`);
    }
  }

  // Squaring both sides takes away a root or an absolute value.
  const { expr } = rightSideOf(formula);
  const own = monomial(Real.ONE, formula.key);
  if (expr.kind === 'root') return read(expr.body).sub(own.mul(own));
  return (hasAbsolute(expr) ? productOf([expr, expr]).sub(own.mul(own)) : read(expr).sub(own)).reduced();
}

const systems = new WeakMap<SolidKind, Map<string, System>>();

export function systemOf(kind: SolidKind, givens: readonly string[]): System {
  if (!systems.has(kind)) systems.set(kind, new Map());
  let system = systems.get(kind)!.get(givens.join());
  if (!system) {
    const stated = givens.flatMap((key) => formulaOf(kind, key) ?? []);
    const inputs = stated.flatMap((formula) => inputsOf(kind, formula));
    const keys = [...new Set([...kind.fields.map(({ key }) => key), ...givens, ...inputs])];
    const formulas = keys.flatMap((key) => formulaOf(kind, key) ?? []);
    system = { keys, formulas, equations: formulas.map((formula) => equationOf(kind, formula, keys)) };
    systems.get(kind)!.set(givens.join(), system);
  }
  return system;
}
