import fc from 'fast-check';

import { formulaRows, workingOf } from '../../../src/geometry/solids/formulaRows';
import { valueOf, valuesOf, withValues } from '../../../src/geometry/solids/formulas';
import { kindOf, SOLID_TYPES, SOLIDS, type SolidType } from '../../../src/geometry/solids/registry';
import { lettersIn } from '../../../src/notation/evaluate';
import type { Expr } from '../../../src/notation/expr';
import { math } from '../../../src/notation/math';
import { plainText } from '../../../src/notation/plainText';
import { substitute } from '../../../src/notation/substitute';
import { initialParams, type Params, readParams, solidOf } from '../../../src/reading/readSolid';
import { viewerAnimation, viewerTool } from '../../../src/tools/viewer';

/** Reads a line as a student would. Digits side by side would be misread, so they are an error. */
function evaluate(expr: Expr): number {
  switch (expr.kind) {
    case 'number':
      return Number(expr.text);
    case 'letter':
      return NaN;
    case 'symbol':
      return expr.text === 'π' ? Math.PI : '=≈×°'.includes(expr.text) ? 1 : NaN;
    case 'fraction':
      return evaluate(expr.top) / evaluate(expr.bottom);
    case 'root':
      return Math.sqrt(evaluate(expr.body));
    case 'group':
      return evaluate(expr.body);
    case 'power':
      return ['row', 'fraction', 'root'].includes(expr.base.kind)
        ? NaN
        : evaluate(expr.base) ** evaluate(expr.exponent);
    case 'row': {
      if (expr.items[0].text === '|') return Math.abs(evaluate({ ...expr, items: expr.items.slice(1, -1) }));
      const terms = [1];
      expr.items.forEach((item, i) => {
        const base = item.kind === 'power' ? item.base : item;
        const before = expr.items[i - 1];
        const afterSign = !before || (before.kind === 'symbol' && before.text !== 'π');
        if (item.text === '+' || item.text === '−') terms.push(item.text === '+' ? 1 : -1);
        else if (before?.text in Math) terms[terms.length - 1] *= Math[before.text]((evaluate(item) * Math.PI) / 180);
        else if (!(item.text in Math))
          terms[terms.length - 1] *= ['number', 'fraction'].includes(base.kind) && !afterSign ? NaN : evaluate(item);
      });
      return terms.reduce((sum, term) => sum + term);
    }
  }
}

const size = fc
  .tuple(fc.integer({ min: 1, max: 12 }), fc.constantFrom(1, 1, 2, 3, 5), fc.constantFrom(1, 1, 2, 3, 10))
  .map(([p, n, q]) => `${p}√${n}/${q}`);

const KINDS = SOLID_TYPES.flatMap((type) => [...(SOLIDS[type].sides ? '345678' : '0')].map((n) => [type, n]));

test.each(KINDS)('every line of the working of the %s (n = %s) comes to its value', (type, n) => {
  const params = fc.record(Object.fromEntries(SOLIDS[type].fields.map(({ key }) => [key, size])));
  const kind = kindOf(type, n)!;
  fc.assert(
    fc.property(params, (texts) => {
      fc.pre(readParams(type, texts).ok);
      const solid = solidOf(type, { ...texts, n });
      for (const { key, quantity } of formulaRows(solid)) {
        for (const line of workingOf(solid, key).lines) {
          const filled = withValues(kind, line, (each) => valueOf(kind, solid.sizes, each));
          const digits = JSON.stringify(filled).includes('"rounded":true') ? 2 : 10;
          expect(evaluate(filled) / quantity.value.toNumber()).toBeCloseTo(1, digits);
        }
      }
      if (solid.body.kind !== 'polyhedron') return;
      const { volume, surfaceArea } = valuesOf(kind, solid.sizes);
      expect(solid.body.volume().toNumber() / volume.toNumber()).toBeCloseTo(1, 9);
      expect(solid.body.area().toNumber() / surfaceArea.toNumber()).toBeCloseTo(1, 9);
    }),
    { seed: 4, numRuns: 8 },
  );
});

test.each(KINDS)('an open row of the %s (n = %s) draws each of its letters', (type, n) => {
  const solid = solidOf(type, { ...initialParams(type), n });
  for (const { key } of solid.kind.formulas) {
    const { labels } = viewerAnimation(solid, { ...viewerTool.initial(solid), chosen: key }).at(0);
    const drawn = labels.filter(({ role }) => role === 'value').flatMap(({ text }) => lettersIn(text));
    expect([key, drawn]).toEqual([key, expect.arrayContaining(workingOf(solid, key).lines.flatMap(lettersIn))]);
  }
});

test.each<[SolidType, Params, string, string]>([
  ['cube', { a: '2' }, 'spaceDiagonal', 'AC₁ = √3a = √3×2 = 2√3 ≈ 3.464'],
  ['cube', { a: '√2' }, 'surfaceArea', 'S = 4a²+2a² = 6a² = 6×(√2)² = 12'],
  ['cone', { r: '3', h: '4' }, 'volume', 'V = (1/3)Sh = (1/3)πr²h = (1/3)π×3²×4 = 12π ≈ 37.699'],
  ['cone', { r: '3', h: '4' }, 'sectorAngleDeg', 'θ = r/l×360° = 3/5×360° = 216°'],
  ['pyramid', { a: '6', h: '4' }, 'surfaceArea', 'S = 4×(1/2)ah′+a² = 4×1/2×6×5+6² = 96'],
  ['cube', { a: '2.4' }, 'volume', 'V = Sh = a³ = 2.4³ = 13.824'],
  [
    'frustum',
    { a: '4', b: '2', h: '3' },
    'volume',
    'V = (1/3)(S+√(SS′)+S′)h = (1/3)(a²+ab+b²)h = 1/3×(4²+4×2+2²)×3 = 28',
  ],
  ['cone', { r: '2', h: '4' }, 'surfaceArea', 'S = πrl+πr² = π×2×2√5+π×2² = (4+4√5)π ≈ 40.666'],
  ['cone', { r: '2', h: '4' }, 'sectorAngleDeg', 'θ = r/l×360° = 2/(2√5)×360° ≈ 160.997°'],
  ['sphere', { r: '1/2' }, 'surfaceArea', 'S = 4πR² = 4π×(1/2)² = π ≈ 3.142'],
])('%s %j %s is worked as %s', (type, params, key, line) => {
  const solid = solidOf(type, params);
  const { symbol, result } = formulaRows(solid).find((row) => row.key === key)!;
  expect([symbol, ...workingOf(solid, key).lines, result].map((part) => plainText(part)).join('')).toBe(line);
});

test('the letter of a covered measure stays a letter', () => {
  const { lines } = workingOf(solidOf('cone', { r: '3', h: '4' }), 'lateralArea', (key) => key === 'slantHeight');
  expect(plainText(lines[1])).toBe(' = π×3×l');
});

test('a sum or a negative value gets brackets', () => {
  const values: Record<string, Expr> = { a: math`1+\sqrt{2}`, b: math`−3` };
  const line = substitute(math`2a−b+a^2`, (letter) => values[letter]);
  expect(plainText(line)).toBe('2×(1+√2)-(-3)+(1+√2)²');
});
