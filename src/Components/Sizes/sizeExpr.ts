import { type Expr, number } from '../../notation/expr';
import { layout } from '../../notation/layout';
import { realExpr } from '../../notation/realExpr';
import { readPositive } from '../../reading/readSize';

const PLAIN_DECIMAL = /^(0|[1-9]\d*)(\.\d+)?$/;
/** In ems of the system's font, with room to spare: digits and signs are narrow, and √ or a Chinese character is not. */
const CHARACTER_WIDTH = { narrow: 0.64, wide: 1 };

export const isPlainDecimal = (text: string): boolean => PLAIN_DECIMAL.test(text);

/** A typed value in notation, or null if it is refused. A decimal stays as it was typed. */
export function sizeExpr(text: string): Expr | null {
  const reading = readPositive(text);
  if (!reading.ok) return null;
  return isPlainDecimal(text) ? number(text) : realExpr(reading.value);
}

/** The ems that a field needs to show a text as typed and a value typeset, side by side. */
export const widthOf = (text: string, typeset: Expr | null): number =>
  [...text].reduce(
    (width, character) => width + CHARACTER_WIDTH[character <= '~' ? 'narrow' : 'wide'],
    typeset ? layout(typeset, 'subscript').width : 0,
  );
