import { type Expr, isSum, type LabelStyle, styled } from './expr';

const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉';
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SPACED = '=≈';

const shifted = (digits: string, into: string): string => digits.replace(/\d/g, (digit) => into[Number(digit)]);

const enclosed = (part: Expr, style: LabelStyle): string =>
  part.kind === 'row' || part.kind === 'fraction' ? `(${plainText(part, style)})` : plainText(part, style);

/** A fraction before a factor is bracketed, so that ⅓πr² does not read as 1/(3πr²). */
function rowText(items: readonly Expr[], style: LabelStyle): string {
  let text = '';
  for (let i = 0; i < items.length; i++) {
    const after: Expr | undefined = items[i + 1];
    const beforeFactor = after && (after.kind !== 'symbol' || after.text === 'π');
    text += items[i].kind === 'fraction' && beforeFactor ? enclosed(items[i], style) : plainText(items[i], style);
  }
  return text;
}

/** Notation on one line, for screen readers and `solve`: 3√2/2, (2√13-4)/3, 12π². */
export function plainText(expr: Expr, style: LabelStyle = 'subscript'): string {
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
      return rowText(expr.items, style);
    case 'fraction':
      return `${isSum(expr.top) || expr.top.kind === 'fraction' ? enclosed(expr.top, style) : plainText(expr.top, style)}/${enclosed(expr.bottom, style)}`;
    case 'root':
      return `${expr.cubic ? '∛' : '√'}${enclosed(expr.body, style)}`;
    case 'vector':
      return `${plainText(expr.body, style)}\u20d7`;
    case 'power':
      return plainText(expr.base, style) + shifted(plainText(expr.exponent, style), SUPERSCRIPTS);
    case 'group':
      return `(${plainText(expr.body, style)})`;
  }
}
