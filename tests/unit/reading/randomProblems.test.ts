import fc from 'fast-check';
import { Vector3 } from 'three';
import { conditionSchema } from '../../../src/geometry/conditions/schema';
import { answerQuestion, lastValues, solvePart } from '../../../src/reading/problem/answer';
import { readProblem } from '../../../src/reading/problem/readProblem';
import { shownText } from '../../../src/reading/problem/shownText';
import { valueIn } from '../../../tools/solve/format';
import cases from '../../fixtures/cases/texts.json';
import { HARD_TEXTS } from '../../support/problemTexts';

const SEED = 20;
const FORMULA = /[^\u4e00-\u9fff，。、]+/g;
const TEX = { '⊥': '\\perp ', '∥': '\\parallel ', '∠': '\\angle ', '△': '\\triangle ', '°': '^{\\circ}' };

const inTex = (formula: string) =>
  formula
    .replace(/([A-Z])1/g, '$1_{1}')
    .replace(/√(\d+)/g, '\\sqrt{$1}')
    .replace(/(\d+)\/(\d+)/g, '\\frac{$1}{$2}')
    .replace(/[⊥∥∠△°]/g, (sign) => TEX[sign]);

const fullWidth = (sign: string) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0);

const STYLES: Record<string, (text: string) => string> = {
  plain: (text) => text,
  typeset: (text) => text.replace(/([A-Z])1/g, '$1₁').replace(/-/g, '－'),
  spoken: (text) => text.replace(/⊥/g, '垂直于').replace(/∥/g, '平行于').replace(/√/g, '根号').replace(/△/g, '三角形'),
  html: (text) => text.replace(/([A-Z])1/g, '$1<sub>1</sub>').replace(/∥/g, '//'),
  wide: (text) => text.replace(/[!-~]/g, fullWidth),
  tex: (text) => text.replace(FORMULA, (formula) => `$${inTex(formula)}$`),
  scanned: (text) =>
    `12. (5 分) ${text}`
      .replace(FORMULA, (formula, at) =>
        at < 10 ? formula : ` $${inTex(formula).replace(/[A-Z]/g, '\\mathrm{$&} ')}$ `,
      )
      .replace(/锥/g, '雉')
      .replace(/平面/g, '平\n面')
      .replace(/，/g, ', '),
};

const at = (x: number, y: number, z: number) => new Vector3(x, y, z);

/** Figures by the squares of three sizes. Each has A, B and D in its base, and `top` above them. */
const FIGURES = [
  (a, b, c) => ({
    text: `在长方体ABCD-A1B1C1D1中，AB=√${a}，AD=√${b}，AA1=√${c}`,
    top: 'C1',
    places: [at(1, 0, 0), at(0, 1, 0), at(1, 1, 1)],
  }),
  (a, b, c) => ({
    text: `四棱锥P-ABCD的底面是矩形，PD⊥平面ABCD，且CD=√${a}，BC=√${b}，PD=√${c}`,
    top: 'P',
    places: [at(1, 0, 0), at(0, 1, 0), at(0, 1, 1)],
  }),
  (a, b, c) => ({
    text: `已知直三棱柱ABD-A1B1D1的高为√${c}，∠BAD=90°，AB，AD的长分别是√${a}，√${b}`,
    top: 'B1',
    places: [at(1, 0, 0), at(0, 1, 0), at(1, 0, 1)],
  }),
  (a, b, c) => ({
    text: `四棱锥S-ABCD中，BC∥AD，BC=1/2AD，SA，AB，AD两两垂直，AB=√${a}，BD=√${a + b}，SB=√${a + c}`,
    top: 'S',
    places: [at(1, 0, 0), at(0, 1, 0), at(0, 0, 1)],
  }),
];

const PLACINGS = [
  (top, m, n) => `点E在线段${top}B上，且${top}E:EB=${m}:${n}`,
  (top, m, n) => `E是${top}B上一点，BE=${n}/${m + n}B${top}`,
  (top, m, n) => `点E满足${n}向量${top}E=${m}向量EB`,
];

const normalOf = (a: Vector3, b: Vector3) => a.clone().cross(b).normalize();

/** Each with its value from the places of B, D and E, where A is the origin. */
const QUESTIONS: [string, (b: Vector3, d: Vector3, e: Vector3) => number][] = [
  ['线段DE的长', (_, d, e) => d.distanceTo(e)],
  ['△ADE的面积', (_, d, e) => d.clone().cross(e).length() / 2],
  ['三棱锥E-ABD的体积', (b, d, e) => (b.x * d.y * e.z) / 6],
  ['点B到平面ADE的距离', (b, d, e) => Math.abs(normalOf(d, e).dot(b))],
  ['直线DE与平面ABD所成角的正弦值', (_, d, e) => e.z / d.distanceTo(e)],
  ['二面角E-AD-B的余弦值', (_, __, e) => e.x / Math.hypot(e.x, e.z)],
];

test.each(Object.keys(STYLES))('random figures written as %s text are read back', (style) => {
  const upTo = (max: number) => fc.integer({ min: 1, max });
  const problems = fc.record({
    figure: fc.constantFrom(...FIGURES),
    squares: fc.tuple(upTo(16), upTo(16), upTo(16)),
    placing: fc.constantFrom(...PLACINGS),
    ratio: fc.tuple(upTo(4), upTo(4)),
    question: fc.constantFrom(...QUESTIONS),
  });
  fc.assert(
    fc.property(problems, ({ figure, squares, placing, ratio: [m, n], question: [asked, valueFrom] }) => {
      const { text, top, places } = figure(...squares);
      const [b, d, apex] = places.map((place) => place.multiply(new Vector3(...squares.map(Math.sqrt))));
      const whole = STYLES[style](`${text}，${placing(top, m, n)}。求${asked}。`);
      const values = valueIn(lastValues(valueIn(readProblem(whole))));
      expect(values.map((value) => [value.toNumber(), value.exact !== null])).toEqual([
        [expect.closeTo(valueFrom(b, d, apex.lerp(b, m / (m + n))), 9), true],
      ]);
    }),
    { seed: SEED, numRuns: 30 },
  );
});

/** Whatever the text, its clauses lie in it in order, its conditions can be stored, and no answer is a non-number. */
function expectSoundReading(text: string): void {
  const { clauses, parts } = valueIn(readProblem(text));
  const offsets = clauses.flatMap(({ span }) => [span.start, span.end]);
  expect([0, ...offsets, text.length]).toEqual([0, ...offsets, text.length].sort((a, b) => a - b));
  for (const { span } of clauses) shownText(text, span);
  const part = parts.at(-1);
  expect(part.conditions.filter(({ condition }) => !conditionSchema.safeParse(condition).success)).toEqual([]);
  const solved = solvePart(part);
  for (const question of part.questions) {
    const answer = answerQuestion(part, question, solved);
    if (answer.ok && answer.value.kind === 'value')
      expect(answer.value.values.every((value) => value.isDefined())).toBe(true);
  }
}

test('problems with words dropped, repeated or swapped are read soundly', () => {
  const wordsOf = (text: string) => text.match(/[A-Z]₁?|[\u4e00-\u9fff]{1,3}|[^]/g);
  const words = [...new Set(cases.flatMap(({ text }) => wordsOf(text)))];
  const edit = fc.record({
    place: fc.nat(),
    dropped: fc.nat(2),
    put: fc.array(fc.constantFrom(...words), { maxLength: 2 }),
  });
  fc.assert(
    fc.property(fc.constantFrom(...cases), fc.array(edit, { minLength: 1, maxLength: 3 }), ({ text }, edits) => {
      const edited = wordsOf(text);
      for (const { place, dropped, put } of edits) edited.splice(place % edited.length, dropped, ...put);
      expectSoundReading(edited.join(''));
    }),
    { seed: SEED, numRuns: Number(process.env.FUZZ_RUNS ?? 300) },
  );
});

test('any characters are read soundly', () => {
  const sign = fc.oneof(fc.constantFrom(...'\\{}()$_^<>|√/,.。\n A1求①'), fc.string({ unit: 'binary', maxLength: 1 }));
  fc.assert(fc.property(fc.string({ unit: sign, size: 'medium' }), expectSoundReading), { seed: SEED, numRuns: 300 });
});

test.each(Object.keys(HARD_TEXTS))('the longest text of %s is read soundly', (name) =>
  expectSoundReading(HARD_TEXTS[name]),
);
