import { Exact } from '../exact/Exact';
import { parseSize, Unreadable, type SyntaxCause } from './parseSize';
import { canonicalText, visibleText } from './typedText';

export const MAX_SIZE_LENGTH = 32;
export const SMALLEST_SIZE = 0.1;
export const LARGEST_SIZE = 100;

/** What the text alone gives away, most telling first. */
const TELLTALES = [
  ['higherRoot', /[∛∜]|[⁰¹²³⁴-⁹]\s*√/],
  ['power', /[⁰¹²³⁴-⁹^]|\*\*|平方$|立方$|次方/],
  ['comma', /[,、]/],
  ['mixed', /\d\s+\d+\s*(\/|分之)/],
  ['spaced', /[\d.]\s+[\d.]/],
  ['points', /\.\d*\./],
  ['raisedDot', /\d\s*·\s*\d/],
  ['root', /√[\s(]*-/],
  ['sum', /[\d.)]\s*[-+加减]/],
  ['pi', /π|pi|派/i],
  ['unit', /[\d)]\s*([cdkm]?m|[厘分毫]?米|[㎜㎝])$/i],
  ['numeral', /[零一二三四五六七八九十百千万]/],
  ['character', /[^\d\s.√*·/()又分之+-]/],
] as const;

const ANY_TELLTALE = new RegExp(TELLTALES.map(([, { source }]) => source).join('|'), 'i');

type RangeCause = 'zero' | 'negative' | 'tooSmall' | 'tooLarge';

/** Why a text is refused. Each cause has its own message. */
export type SizeCause = 'empty' | 'tooLong' | RangeCause | SyntaxCause | (typeof TELLTALES)[number][0];

export type SizeReading =
  { ok: true; value: Exact } | { ok: false; error: 'empty' | 'syntax' | 'range' | 'tooLong'; cause: SizeCause };

const SMALLEST_SQUARE = Exact.ratio(1, 1 / SMALLEST_SIZE).square();
const LARGEST_SQUARE = Exact.of(LARGEST_SIZE).square();

/** Squares are rational, so the limits are compared exactly. */
function outOfRange(size: Exact, negative: boolean): RangeCause | null {
  if (size.isZero()) return 'zero';
  if (negative) return 'negative';
  const square = size.square();
  if (square.compare(SMALLEST_SQUARE) < 0) return 'tooSmall';
  return square.compare(LARGEST_SQUARE) > 0 ? 'tooLarge' : null;
}

/** Reads a size q√n as people type, say or paste it. What could mean two things is refused, never guessed. */
export function readSize(typed: string): SizeReading {
  const visible = visibleText(typed);
  if (visible === '') return { ok: false, error: 'empty', cause: 'empty' };
  if ([...visible].length > MAX_SIZE_LENGTH) return { ok: false, error: 'tooLong', cause: 'tooLong' };

  const text = canonicalText(visible);
  const telltale = ANY_TELLTALE.test(text) && TELLTALES.find(([, pattern]) => pattern.test(text));
  if (telltale) return { ok: false, error: 'syntax', cause: telltale[0] };

  try {
    const value = parseSize(text.replace(/^[-+]/, ''));
    const cause = outOfRange(value, text[0] === '-');
    return cause ? { ok: false, error: 'range', cause } : { ok: true, value };
  } catch (error) {
    if (error instanceof Unreadable) return { ok: false, error: 'syntax', cause: error.reason };
    throw error;
  }
}
