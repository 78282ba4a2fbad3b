import { itemsOf, styled, type Expr, type LabelStyle } from './expr';

const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉';
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SPACED = '=≈';

const shifted = (digits: string, into: string): string => digits.replace(/\d/g, (digit) => into[Number(digit)]);

const isSum = (expr: Expr): boolean =>
  itemsOf(expr).some((item) => item.kind === 'symbol' && (item.text === '+' || item.text === '−'));

/** Notation on one line, for screen readers and `solve`: 3√2/2, (2√13-4)/3, 12π². */
export function plainText(expr: Expr, style: LabelStyle = 'subscript'): string {
  const text = (part: Expr) => plainText(part, style);
  const enclosed = (part: Expr) => (part.kind === 'row' || part.kind === 'fraction' ? `(${text(part)})` : text(part));
  switch (expr.kind) {
    case 'number':
      return expr.text;
    case 'letter': {
      const { name, sub = '' } = styled(expr, style);
      return name + shifted(sub, SUBSCRIPTS);
    }
    case 'symbol':
      return expr.text === '−' ? '-' : SPACED.includes(expr.text) ? ` ${expr.text} ` : expr.text;
    case 'row':
      // A fraction before a factor is bracketed, so that ⅓πr² does not read as 1/(3πr²).
      return expr.items
        .map((item, i) => {
          const after: Expr | undefined = expr.items[i + 1];
          const beforeFactor = after && (after.kind !== 'symbol' || after.text === 'π');
          return item.kind === 'fraction' && beforeFactor ? enclosed(item) : text(item);
        })
        .join('');
    case 'fraction':
      return `${isSum(expr.top) || expr.top.kind === 'fraction' ? enclosed(expr.top) : text(expr.top)}/${enclosed(expr.bottom)}`;
    case 'root':
      return `√${enclosed(expr.body)}`;
    case 'power':
      return text(expr.base) + shifted(text(expr.exponent), SUPERSCRIPTS);
    case 'group':
      return `(${text(expr.body)})`;
  }
}
