/** Mathematics as data. It holds no human language, and one layout typesets it everywhere. */
export type Expr =
  /** Upright digits, with a decimal point if any. */
  | { kind: 'number'; text: string }
  /** An italic letter, perhaps primed (h′), with an upright subscript. A capital with subscript 1 follows the label style. */
  | { kind: 'letter'; name: string; sub?: string }
  /** An upright sign or function name: + − × = ≈ π ∠ ⊥ ∥ ° cos. */
  | { kind: 'symbol'; text: string }
  | { kind: 'row'; items: readonly Expr[] }
  | { kind: 'fraction'; top: Expr; bottom: Expr }
  | { kind: 'root'; body: Expr }
  | { kind: 'power'; base: Expr; exponent: Expr }
  /** Round brackets, as tall as their body. */
  | { kind: 'group'; body: Expr };

/** Whether the top face is lettered A₁ or A′. */
export type LabelStyle = 'subscript' | 'prime';

export const number = (text: string | number | bigint): Expr => ({ kind: 'number', text: String(text) });
export const symbol = (text: string): Expr => ({ kind: 'symbol', text });
export const fraction = (top: Expr, bottom: Expr): Expr => ({ kind: 'fraction', top, bottom });
export const root = (body: Expr): Expr => ({ kind: 'root', body });
export const power = (base: Expr, exponent: Expr): Expr => ({ kind: 'power', base, exponent });
export const group = (body: Expr): Expr => ({ kind: 'group', body });

export const itemsOf = (expr: Expr): readonly Expr[] => (expr.kind === 'row' ? expr.items : [expr]);

/** Sets expressions side by side. Rows never nest directly. */
export function row(parts: readonly Expr[]): Expr {
  const items: Expr[] = [];
  for (const part of parts) {
    if (part.kind === 'row') items.push(...part.items);
    else items.push(part);
  }
  return items.length === 1 ? items[0] : { kind: 'row', items };
}

/** The names of points, side by side: `points('A', 'C1')` is AC₁. */
export const points = (...names: string[]): Expr =>
  row(names.map((name) => ({ kind: 'letter', name: name[0], sub: name.slice(1) || undefined })));

/** A letter as the label style writes it. */
export function styled(letter: Extract<Expr, { kind: 'letter' }>, style: LabelStyle): { name: string; sub?: string } {
  return style === 'prime' && letter.sub === '1' && /^[A-Z]$/.test(letter.name) ? { name: `${letter.name}′` } : letter;
}
