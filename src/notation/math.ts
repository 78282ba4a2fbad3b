import { Real } from '../exact/Real';
import { type Expr, fraction, group, number, power, root, row, symbol, vector } from './expr';
import { markRounding, shortForm } from './quantity';

export type Insert = Expr | Real | number;

const TOKEN = /\\[a-z]+|\d+(?:\.\d+)?|[A-Za-zαβγθφλμ]′?(?:_\w)?|\S/g;
const HOLE = '□';
const FUNCTIONS = ['sin', 'cos', 'tan'];

const toExpr = (insert: Insert): Expr =>
  typeof insert === 'object' && 'kind' in insert ? insert : shortForm(Real.of(insert));

/** Whether a power may sit on the expression without brackets: on 3, π and AB, but not on 2√3 or 1/2. */
function takesPower(expr: Expr): boolean {
  if (expr.kind === 'row') return expr.items.every((item) => item.kind === 'letter');
  return expr.kind !== 'fraction' && expr.kind !== 'root' && expr.kind !== 'power';
}

/** Raises an expression to a power, in brackets where it needs them. */
export const raised = (base: Expr, exponent: Expr): Expr => power(takesPower(base) ? base : group(base), exponent);

/**
 * Reads the source form of notation, a small part of TeX: `\frac{1}{3}πr^2h`, `\sqrt{a^2+b^2}`, `AC_1 ⊥ BD`,
 * `\cos θ`, `\vec{AB}`. Other signs stand for themselves, and spaces mean nothing. Throws on a malformed source.
 */
export function readMath(source: string, inserts: readonly Insert[] = []): Expr {
  const tokens = source.match(TOKEN) ?? [];
  let next = 0;
  let nextInsert = 0;

  function atom(): Expr {
    const token = tokens[next++];
    if (token === undefined || '})^_'.includes(token)) throw new SyntaxError(`Malformed notation: ${source}`);
    if (token === HOLE) return toExpr(inserts[nextInsert++]);
    if (token === '{') return sequence('}');
    if (token === '(') return group(sequence(')'));
    if (token === '\\frac') return fraction(atom(), atom());
    if (token === '\\sqrt') return root(atom());
    if (token === '\\vec') return vector(atom());
    if (token[0] === '\\' && !FUNCTIONS.includes(token.slice(1))) throw new SyntaxError(`Unknown notation: ${token}`);
    if (token[0] === '\\') return symbol(token.slice(1));
    if (/^\d/.test(token)) return number(token);
    if (!/^[A-Za-zαβγθφλμ]/.test(token)) return symbol(token);
    const [name, sub] = token.split('_');
    return { kind: 'letter', name, sub };
  }

  function sequence(closer?: string): Expr {
    const items: Expr[] = [];
    while (tokens[next] !== closer) {
      const item = atom();
      const hasPower = tokens[next] === '^';
      if (hasPower) next++;
      items.push(hasPower ? raised(item, atom()) : item);
    }
    next++;
    return row(items);
  }

  return markRounding(sequence());
}

/**
 * `readMath` as a template, with expressions, numbers and integers inserted: math`V = \frac{${top}}{3}`.
 * Write − for minus; a hyphen joins names, as in P-ABCD. An insert gets brackets only under a power.
 */
export const math = (source: TemplateStringsArray, ...inserts: Insert[]): Expr =>
  readMath(source.raw.join(HOLE), inserts);
