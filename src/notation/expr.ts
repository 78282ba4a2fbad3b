/** Mathematics as data. It holds no human language, and one layout typesets it everywhere. */
export type Expr =
  /** Upright digits, with a decimal point if any. Next to rounded ones, = is written ≈. */
  | { kind: 'number'; text: string; rounded?: boolean }
  /** An italic letter, perhaps primed (h′), with an upright subscript. A capital with subscript 1 or 2 follows the label style. */
  | { kind: 'letter'; name: string; sub?: string }
  /** An upright sign or function name: + − × = ≈ π ∠ ⊥ ∥ ° cos. */
  | { kind: 'symbol'; text: string }
  | { kind: 'row'; items: readonly Expr[] }
  | { kind: 'fraction'; top: Expr; bottom: Expr }
  | { kind: 'root'; body: Expr; cubic?: boolean }
  /** An arrow over a letter or two. */
  | { kind: 'vector'; body: Expr }
  | { kind: 'power'; base: Expr; exponent: Expr }
  /** Round brackets, as tall as their body. */
  | { kind: 'group'; body: Expr };

type Letter = Extract<Expr, { kind: 'letter' }>;

/** Whether the top face is lettered A₁ or A′. */
export type LabelStyle = 'subscript' | 'prime';

export const number = (text: string | number | bigint): Expr => ({ kind: 'number', text: String(text) });
export const symbol = (text: string): Expr => ({ kind: 'symbol', text });
export const fraction = (top: Expr, bottom: Expr): Expr => ({ kind: 'fraction', top, bottom });
export const root = (body: Expr, cubic?: boolean): Expr => ({ kind: 'root', body, cubic });
export const vector = (body: Expr): Expr => ({ kind: 'vector', body });
export const power = (base: Expr, exponent: Expr): Expr => ({ kind: 'power', base, exponent });
export const group = (body: Expr): Expr => ({ kind: 'group', body });

export const EQUALS = symbol('=');

export const itemsOf = (expr: Expr): readonly Expr[] => (expr.kind === 'row' ? expr.items : [expr]);

/** The text of a symbol, and nothing for any other item. */
export const signOf = (item: Expr): string => (item.kind === 'symbol' ? item.text : '');

/** Whether it has a plus or a minus outside all brackets, roots and fractions. */
export const isSum = (expr: Expr): boolean =>
  itemsOf(expr).some((item) => signOf(item) === '+' || signOf(item) === '−');

/** A letter by its name and subscript: `r`, `h′`, `S1`. */
export const spelling = ({ name, sub = '' }: Letter): string => name + sub;

/** Sets expressions side by side. Rows never nest directly. */
export function row(parts: readonly Expr[]): Expr {
  const items: Expr[] = [];
  for (const part of parts) {
    if (part.kind === 'row') items.push(...part.items);
    else items.push(part);
  }
  return items.length === 1 ? items[0] : { kind: 'row', items };
}

/** Expressions with a sign between each and the next. */
export const separated = (parts: readonly Expr[], sign: string): Expr =>
  row(parts.flatMap((part) => [symbol(sign), part]).slice(1));

/** The expressions that one is made of. */
export function partsOf(expr: Expr): readonly Expr[] {
  if (expr.kind === 'row') return expr.items;
  if (expr.kind === 'fraction') return [expr.top, expr.bottom];
  if (expr.kind === 'power') return [expr.base, expr.exponent];
  return 'body' in expr ? [expr.body] : [];
}

function pointName(text: string): Expr {
  const digit = text.search(/\d/);
  if (digit < 0) return { kind: 'letter', name: text };
  return { kind: 'letter', name: text.replace(/\d/g, ''), sub: text.replace(/\D/g, '') };
}

/** The names of points, side by side: `points('A', 'C1', 'D′')` is AC₁D′. */
export const points = (...names: string[]): Expr => row(names.map(pointName));

const PRIMES: Record<string, string | undefined> = { 1: '′', 2: '′′' };

/** A letter as the label style writes it. */
export function styled(letter: Letter, style: LabelStyle): { name: string; sub?: string } {
  const primes = style === 'prime' && letter.sub && /^[A-Z]$/.test(letter.name) && PRIMES[letter.sub];
  return primes ? { name: letter.name + primes } : letter;
}

export const withCommas = (parts: readonly Expr[]): Expr => separated(parts, ',');
