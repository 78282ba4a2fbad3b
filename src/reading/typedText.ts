/** Zero-width marks, direction marks and the selectors that turn ✔ into an emoji. */
export const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]|[\ufe00-\ufe0f]/g;

/** Full-width, small and mathematical forms. NFKC is kept from the rest, since it would turn 2² into 22. */
export const VARIANTS = /[\ufe50-\ufe6b\uff01-\uff64]|\ud835[\udc00-\udfff]/g;

export const VULGAR_FRACTION = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+[⁄/][₀-₉]+/g;

/** What the app's keypad types, in which there is nothing to rewrite. */
const CANONICAL = /^[\d.√/π+()-]*$/;

/** One argument of a TeX command: a group that holds at most two more levels of groups, or a single sign. */
const ARGUMENT = String.raw`\s*(\{(?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*\}|\d|\\pi)`;
const TEX_FRACTION = new RegExp(String.raw`\\[cdt]?frac${ARGUMENT}${ARGUMENT}`);

const SPELLINGS: [RegExp, string][] = [
  [/\$|\\[()[\]!]|\\(?:left|right|displaystyle)\b/g, ''],
  [/\\[,;: ]|\\q?quad|~/g, ' '],
  [/\\(?:text|mathrm|rm)\s*\{([^{}]*)\}/g, '$1'],
  [/\\sqrt\s*\[\s*2\s*\]/g, '√'],
  [/\\sqrt\s*\[[^\]]*\]|[三四]次根号?/g, '∛'],
  [/\\?pi|派/gi, 'π'],
  [/π\s*(?:\^\s*(?:2(?![\d.])|\{2\})|²)/g, '(ππ)'],
  [/加上?/g, '+'],
  [/根号下?|根|\\?sqrt|[✓✔⎷]/gi, '√'],
  [/倍的?|乘以?|\\times|\\cdot|[×✕✖∗]/g, '*'],
  [/[⋅∙•・]/g, '·'],
  [/除以|\\div|[÷⁄∕]/g, '/'],
  [/[。点]/g, '.'],
  [/减去?|[−‐‑‒–—负]/g, '-'],
  [/[{[【]/g, '('],
  [/[}\]】]/g, ')'],
  [/〇/g, '零'],
  [/两/g, '二'],
];

const DIGITS = '零一二三四五六七八九';
const UNITS: Record<string, number> = { 十: 10, 百: 100, 千: 1000, 万: 10_000 };
const NUMERAL = /(?:[零一二三四五六七八九十百万]|千(?!米))+/g;
const PLACE = /(零?)([一二三四五六七八九]?)([十百千万]?)/g;

/** A whole number in Chinese, such as 十二 or 一百零五. Null for 二三 and 一百五, which people read in two ways. */
function wholeNumber(numeral: string): number | null {
  if (numeral === '零') return 0;
  let total = 0;
  let previous = Infinity;
  for (const [place, zero, digit, unit] of numeral.matchAll(PLACE)) {
    if (place === '') continue;
    const size = UNITS[unit] ?? 1;
    const skips = total > 0 && size * 10 < previous;
    if (size >= previous || skips !== (zero !== '') || place === zero) return null;
    total += (digit ? DIGITS.indexOf(digit) : 1) * size;
    previous = size;
  }
  return total;
}

/** The figures for a numeral, or the numeral itself where it cannot be read or runs into other figures. */
function inFigures(numeral: string, at: number, text: string): string {
  if (/\d/.test(text.charAt(at - 1) + text.charAt(at + numeral.length))) return numeral;
  if (text[at - 1] !== '.') return String(wholeNumber(numeral) ?? numeral);
  const places = [...numeral].map((digit) => DIGITS.indexOf(digit));
  return places.includes(-1) ? numeral : places.join('');
}

/** The text as it looks: without invisible characters, or spaces at its ends. */
export const visibleText = (text: string): string => text.replace(INVISIBLE, '').trim();

function withoutTexFractions(text: string): string {
  const rewritten = text.replace(TEX_FRACTION, '(($1)/($2))');
  return rewritten === text ? text : withoutTexFractions(rewritten);
}

/** Rewrites the many spellings of a number with figures and . √ π * · / ( ) + - 分之 又. Whatever it does not know stays. */
export function canonicalText(visible: string): string {
  if (CANONICAL.test(visible)) return visible;
  const narrow = withoutTexFractions(visible)
    .replace(VARIANTS, (variant) => variant.normalize('NFKC'))
    .replace(VULGAR_FRACTION, (fraction) => `(${fraction.normalize('NFKC')})`);
  return SPELLINGS.reduce((text, [spelling, sign]) => text.replace(spelling, sign), narrow).replace(NUMERAL, inFigures);
}
