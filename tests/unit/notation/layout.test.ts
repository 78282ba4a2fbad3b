import fc from 'fast-check';
import type { MathBox } from '../../../src/notation/box';
import { fraction, group, number, points, power, root, row, symbol, type Expr } from '../../../src/notation/expr';
import { GLYPHS } from '../../../src/notation/glyphs';
import { layout, layoutTerms } from '../../../src/notation/layout';
import { math } from '../../../src/notation/math';

const set = (expr: Expr) => layout(expr, 'subscript');
const ids = (box: MathBox) => box.glyphs.map(({ id }) => id).join('');

const inkOf = (box: MathBox) =>
  box.glyphs.map(({ id, x, y, scaleX, scaleY }) => {
    const { left, right, ascent, descent } = GLYPHS[id];
    return {
      left: x + left * scaleX,
      right: x + right * scaleX,
      top: y - ascent * scaleY,
      bottom: y + descent * scaleY,
    };
  });

const { expr: anyExpr } = fc.letrec<{ expr: Expr }>((tie) => ({
  expr: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom(number(7), number('3.14'), points('A'), points('C1'), math`h′`, math`y`, symbol('π')),
    fc.tuple(tie('expr'), fc.constantFrom(...'+−=⊥×'), tie('expr')).map(([a, sign, b]) => row([a, symbol(sign), b])),
    fc.tuple(tie('expr'), tie('expr')).map(([top, bottom]) => fraction(top, bottom)),
    tie('expr').map(root),
    tie('expr').map((base) => power(group(base), number(2))),
  ),
}));

const always = (check: (expr: Expr) => void) => fc.assert(fc.property(anyExpr, check), { seed: 3, numRuns: 150 });

test('all ink lies inside the box, so nothing is clipped', () =>
  always((expr) => {
    const box = set(expr);
    const strokes = box.rules.map(({ x1, y1, x2, y2, thickness }) => ({
      left: Math.min(x1, x2) - thickness / 2,
      right: Math.max(x1, x2) + thickness / 2,
      top: Math.min(y1, y2) - thickness / 2,
      bottom: Math.max(y1, y2) + thickness / 2,
    }));
    const outside = [...inkOf(box), ...strokes].filter(
      ({ left, right, top, bottom }) =>
        Math.max(-left, right - box.width, -top - box.ascent, bottom - box.descent) > 1e-9,
    );
    expect(outside).toEqual([]);
  }));

test('a fraction keeps its parts on either side of a bar that is wider than both', () =>
  always((expr) => {
    const box = set(fraction(expr, expr));
    const bar = box.rules.at(-1)!;
    const ink = inkOf(box);
    expect(ink.slice(0, ink.length / 2).every(({ bottom }) => bottom < bar.y1)).toBe(true);
    expect(ink.slice(ink.length / 2).every(({ top }) => top > bar.y1)).toBe(true);
    expect(ink.every(({ left, right }) => left > bar.x1 && right < bar.x2)).toBe(true);
  }));

test("a root's bar covers its whole body and nothing after it", () =>
  always((expr) => {
    const box = set(row([root(expr), symbol('π')]));
    const bar = box.rules.at(-1)!;
    const ink = inkOf(box);
    expect(ink.pop()!.left).toBeGreaterThan(bar.x2);
    expect(ink.every(({ left, right, top }) => left > bar.x1 && right < bar.x2 && top > bar.y1)).toBe(true);
  }));

test('brackets are as tall as their body', () =>
  always((expr) => {
    const [opening] = inkOf(set(group(expr)));
    expect(-opening.top).toBeGreaterThan(set(expr).ascent);
    expect(opening.bottom).toBeGreaterThan(set(expr).descent);
  }));

test('a subscript is small and low, a power small and high, and the label style turns A₁ into A′', () => {
  const [, sub] = set(math`A_1`).glyphs;
  const [, exponent] = set(math`a^2`).glyphs;
  expect([sub.y > 0, sub.scaleY < 1, exponent.y < 0, exponent.scaleY < 1]).toEqual([true, true, true, true]);
  expect(ids(layout(math`A_1C_1+h_1`, 'prime'))).toBe('A′C′+h1');
});

test('a sign is tight, an operator has space, and a relation has more', () => {
  const air = (expr: Expr) => set(expr).glyphs.reduce((rest, { id }) => rest - GLYPHS[id].advance, set(expr).width);
  expect(air(math`−1`)).toBeCloseTo(0);
  expect(air(math`x=−1`)).toBeCloseTo(air(math`x=1`));
  expect(air(math`x−1`)).toBeGreaterThan(0.2);
  expect(air(math`x=1`)).toBeGreaterThan(air(math`x−1`));
});

test('a line may break before a relation or after an operator, never inside a term', () => {
  const terms = (expr: Expr) => layoutTerms(expr, 'subscript').map(ids);
  expect(terms(math`S=−4π+2\sqrt{1+3}π≈0`)).toEqual(['S', '=−4π+', '21+3π', '≈0']);
  expect(terms(math`∵ABCD-A_1B_1⊥α`)).toEqual(['∵ABCD-A1B1', '⊥α']);
});

test('the same expression is laid out only once for each label style', () => {
  const label = points('A1');
  expect(set(label)).toBe(set(label));
  expect(layout(label, 'prime')).not.toEqual(set(label));
});

test('a sign without a glyph is an error, not a gap', () => {
  expect(() => set(symbol('∮'))).toThrow('∮');
});

test('the metre is set like the m of mm, and not like the letter m', () => {
  expect(2 * set(symbol('m')).width).toBeCloseTo(set(symbol('mm')).width);
  expect(set(symbol('m')).glyphs[0].id).not.toBe(set(math`m`).glyphs[0].id);
});
