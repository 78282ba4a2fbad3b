import fc from 'fast-check';
import { clustersOf, piecesOf, type Runs } from '../../../src/Components/Notation/flow';
import { layout } from '../../../src/notation/layout';
import { math } from '../../../src/notation/math';

const clusters = (runs: Runs) =>
  clustersOf(runs, 'subscript', 6).map((cluster) =>
    cluster.map((part) => (typeof part === 'string' ? part : part.glyphs.map(({ id }) => id).join(''))).join(''),
  );

test('punctuation stays with the formula before it, and a bracket with what follows', () => {
  expect(clusters(['连接', math`AC`, '，则（', math`BD`, '）最短。'])).toEqual([
    '连接',
    'AC，',
    '则',
    '（BD）',
    '最短。',
  ]);
});

test('a short name stays on the line of its value', () => {
  expect(clusters(['所以', math`OE=\sqrt{(2\sqrt{2})^2+2^2}=2\sqrt{3}`])[1]).toMatch(/^OE=/);
});

test('a number is never parted', () => {
  expect(clusters(['共有125个', math`A`])).toContain('125');
});

test('no line can start with closing punctuation or end with opening punctuation, and nothing is lost', () => {
  const words = fc.string({ unit: fc.constantFrom(...'平面点，。、；：？）”（“'), minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(fc.array(fc.oneof(words, fc.constant(math`AB`)), { maxLength: 6 }), (middle) => {
      const runs = ['设', ...middle, '点'];
      const parts = clusters(runs);
      expect(parts.join('')).toBe(runs.map((run) => (typeof run === 'string' ? run : 'AB')).join(''));
      expect(parts.filter((part) => /^[，。、；：？）”]|[（“]$/.test(part))).toEqual([]);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('a short formula is one piece, and a long one is parted without changing its width', () => {
  expect(piecesOf(math`d=2\sqrt{3}≈3.464`, 'subscript', 11)).toHaveLength(1);
  const long = math`S=1234π+5678\sqrt{13}π+90\sqrt{7}≈68431.234`;
  const widths = piecesOf(long, 'subscript', 7).map(({ width }) => width);
  expect(Math.max(...widths)).toBeLessThanOrEqual(7);
  expect(widths.reduce((sum, width) => sum + width)).toBeCloseTo(layout(long, 'subscript').width);
});
