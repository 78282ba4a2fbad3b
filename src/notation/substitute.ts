import { type Expr, fraction, group, itemsOf, root, row, signOf, spelling, symbol } from './expr';
import { rolesOf } from './layoutSpacing';
import { raised } from './math';

const TIMES = symbol('×');

/** What stands for a letter, or nothing if the letter stays. */
export type ValueOf = (letter: string) => Expr | undefined;

const isSigned = (value: Expr): boolean => rolesOf(itemsOf(value)).some((role) => role !== 'operand');

const isBar = (item: Expr): boolean => signOf(item) === '|';

function substituteInRow(items: readonly Expr[], valueOf: ValueOf): Expr[] {
  const roles = rolesOf(items);
  const filled = items.map((item) => substitute(item, valueOf));
  return filled.flatMap((item, i) => {
    const changed = item !== items[i];
    const factor = changed && items[i].kind === 'letter' && isSigned(item) ? group(item) : item;
    const multiplies = roles[i] === 'operand' && roles[i - 1] === 'operand' && !isBar(item) && !isBar(items[i - 1]);
    return multiplies && (changed || filled[i - 1] !== items[i - 1]) ? [TIMES, factor] : [factor];
  });
}

/**
 * Puts values in place of letters as a teacher does on the board: πr²h becomes π×(2√3)²×4.
 * A part in which no letter is replaced comes back as the same object.
 */
export function substitute(expr: Expr, valueOf: ValueOf): Expr {
  const rebuilt = (parts: Expr[], build: (...parts: Expr[]) => Expr): Expr => {
    const filled = parts.map((part) => substitute(part, valueOf));
    return filled.every((part, i) => part === parts[i]) ? expr : build(...filled);
  };
  switch (expr.kind) {
    case 'letter':
      return valueOf(spelling(expr)) ?? expr;
    case 'row': {
      const items = substituteInRow(expr.items, valueOf);
      return items.every((item, i) => item === expr.items[i]) ? expr : row(items);
    }
    case 'fraction':
      return rebuilt([expr.top, expr.bottom], fraction);
    case 'root':
      return rebuilt([expr.body], (body) => root(body, expr.cubic));
    case 'power':
      return rebuilt([expr.base, expr.exponent], raised);
    case 'group':
      return rebuilt([expr.body], group);
    default:
      return expr;
  }
}
