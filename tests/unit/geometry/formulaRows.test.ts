import fc from 'fast-check';

import { formulaRows } from '../../../src/geometry/solids/formulaRows';
import { SOLID_TYPES, SOLIDS, type SolidType } from '../../../src/geometry/solids/registry';
import type { Expr } from '../../../src/notation/expr';
import { math } from '../../../src/notation/math';
import { plainText } from '../../../src/notation/plainText';
import { substitute } from '../../../src/notation/substitute';
import { type Params, readParams, solidOf } from '../../../src/reading/readSolid';

/** Reads a line as a student would. Digits side by side would be misread, so they are an error. */
function evaluate(expr: Expr): number {
  switch (expr.kind) {
    case 'number':
      return Number(expr.text);
    case 'letter':
      return NaN;
    case 'symbol':
      return expr.text === 'π' ? Math.PI : '=×°'.includes(expr.text) ? 1 : NaN;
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
      const terms = [1];
      expr.items.forEach((item, i) => {
        const base = item.kind === 'power' ? item.base : item;
        const before = expr.items[i - 1];
        const afterSign = !before || (before.kind === 'symbol' && before.text !== 'π');
        if (item.kind === 'symbol' && item.text === '+') terms.push(1);
        else terms[terms.length - 1] *= ['number', 'fraction'].includes(base.kind) && !afterSign ? NaN : evaluate(item);
      });
      return terms.reduce((sum, term) => sum + term);
    }
  }
}

const size = fc
  .tuple(fc.integer({ min: 1, max: 12 }), fc.constantFrom(1, 1, 2, 3, 5), fc.constantFrom(1, 1, 2, 3, 10))
  .map(([p, n, q]) => `${p}√${n}/${q}`);

test.each(SOLID_TYPES)('every substituted line of the %s comes to its value', (type) => {
  const params = fc.record(Object.fromEntries(SOLIDS[type].fields.map(({ key }) => [key, size])));
  fc.assert(
    fc.property(params, (texts) => {
      fc.pre(readParams(type, texts).ok);
      const solid = solidOf(type, texts);
      for (const row of formulaRows(solid)) {
        expect(evaluate(row.substituted()) / row.quantity.value.toNumber()).toBeCloseTo(1, 10);
      }
    }),
    { seed: 4, numRuns: 60 },
  );
});

const rowOf = (type: SolidType, params: Params, key: string) =>
  formulaRows(solidOf(type, params)).find((row) => row.key === key)!;

test.each<[SolidType, Params, string, string]>([
  ['cube', { a: '2' }, 'spaceDiagonal', 'AC₁ = √3a = √3×2 = 2√3 ≈ 3.464'],
  ['cube', { a: '√2' }, 'surfaceArea', 'S = 6a² = 6×(√2)² = 12'],
  ['cuboid', { a: '1', b: '2', c: '3' }, 'surfaceArea', 'S = 2(ab+bc+ac) = 2×(1×2+2×3+1×3) = 22'],
  ['cone', { r: '3', h: '4' }, 'surfaceArea', 'S = πr²+πrl = π×3²+π×3×5 = 24π ≈ 75.398'],
  ['cone', { r: '3', h: '4' }, 'sectorAngleDeg', 'θ = r/l×360° = 3/5×360° = 216°'],
  ['pyramid', { a: '6', h: '4' }, 'surfaceArea', 'S = a²+2ah′ = 6²+2×6×5 = 96'],
  ['cube', { a: '2.4' }, 'volume', 'V = a³ = 2.4³ = 13.824'],
  ['cone', { r: '2', h: '4' }, 'surfaceArea', 'S = πr²+πrl = π×2²+π×2×2√5 = (4+4√5)π ≈ 40.666'],
  ['cone', { r: '2', h: '4' }, 'sectorAngleDeg', 'θ = r/l×360° = 2/(2√5)×360° ≈ 160.997°'],
  ['sphere', { r: '1/2' }, 'surfaceArea', 'S = 4πR² = 4π×(1/2)² = π ≈ 3.142'],
])('%s %j %s is worked as %s', (type, params, key, line) => {
  const row = rowOf(type, params, key);
  expect([row.symbol, row.formula, row.substituted(), row.result].map((part) => plainText(part)).join('')).toBe(line);
});

test('the letter of a covered measure stays a letter', () => {
  const row = rowOf('cone', { r: '3', h: '4' }, 'lateralArea');
  expect(plainText(row.substituted((key) => key === 'slantHeight'))).toBe(' = π×3×l');
});

test('a sum or a negative value gets brackets', () => {
  const values: Record<string, Expr> = { a: math`1+\sqrt{2}`, b: math`−3` };
  const line = substitute(math`2a−b+a^2`, (letter) => values[letter]);
  expect(plainText(line)).toBe('2×(1+√2)-(-3)+(1+√2)²');
});
