import { readFileSync } from 'node:fs';
import { compileGrammar, PARSER_FILE } from '../../../scripts/lib/grammar';
import { midpoint } from '../../../src/geometry/conditions/terms';
import { plainText } from '../../../src/notation/plainText';
import { answerQuestion, solvePart, valuesIn } from '../../../src/reading/problem/answer';
import { readProblem } from '../../../src/reading/problem/readProblem';
import { shownText } from '../../../src/reading/problem/shownText';
import { MAX_PROBLEM_LENGTH } from '../../../src/reading/problem/types';
import { valueIn } from '../../../tools/solve/format';

const CUBE = '正方体KLMN-K1L1M1N1的棱长是6。';

const read = (text, amendments?) => valueIn(readProblem(text, amendments));
const wordsAt = (text, { start, end }) => text.slice(start, end);

/** For each question: its numbers and unit, its verdict, or why it is refused. */
const answersTo = (text, amendments?) =>
  read(text, amendments).parts.flatMap((part) =>
    part.questions.map((question) => {
      const answer = answerQuestion(part, question);
      if (!answer.ok) return answer.reason.key;
      const found = answer.value;
      if (found.kind === 'verdict') return found.holds;
      return found.values.map((value) => value.toNumber()).join() + (found.unit ? plainText(found.unit) : '');
    }),
  );

test('the parser is compiled from the grammar as it stands', () => {
  expect(readFileSync(PARSER_FILE, 'utf8') === compileGrammar()).toBe(true);
});

test('each condition is tied to the words that it came from, markup and all', () => {
  const text = String.raw`3．如图，三棱锥 $V-KLM$ 中，$VK\perp$ 平面 $KLM$，$G$，$H$ 分别是 $VL$，$VM$ 的中点．`;
  const { parts, clauses } = read(text);
  expect(parts[0].conditions.map(({ condition, span }) => [condition.kind, wordsAt(text, span)])).toEqual([
    ['pyramid', '三棱锥 $V-KLM$ 中'],
    ['perpendicular', String.raw`VK\perp$ 平面 $KLM`],
    ['division', 'G$，$H$ 分别是 $VL$，$VM$ 的中点'],
    ['division', 'G$，$H$ 分别是 $VL$，$VM$ 的中点'],
  ]);
  expect(clauses.map(({ role }) => role)).toEqual(['idle', 'condition', 'condition', 'condition']);
});

test.each([
  [String.raw`$KK_{1}=\frac{\sqrt{3}}{2}$`, 'KK₁=√3/2'],
  [String.raw`$KL=\frac{1}{2}KK_{1}$`, 'KL=(1/2)KK₁'],
  [String.raw`$KL=\frac{1}{2\sqrt{3}}$`, 'KL=1/(2√3)'],
  [String.raw`$KL=\sqrt{\frac{2}{3}}$`, 'KL=√(2/3)'],
  [String.raw`$KL=2\sqrt{3}$`, 'KL=2√3'],
  [String.raw`$\mathrm{K}L\perp\mathrm{KN}$`, 'KL⊥KN'],
  [String.raw`$\angle LKN=60^{\circ}$`, '∠LKN=60°'],
  [String.raw`求$\frac{K_{1}T}{K_1L_1}$的值`, '求K₁T/K₁L₁的值'],
  [String.raw`求证:T在$\overset{\LARGE{\frown}}{KL}$上`, '求证：T在弧KL上'],
])('the clause %s is shown as %s', (text, shown) => {
  expect(shownText(text, read(text).clauses[0].span)).toBe(shown);
});

test('a paragraph is shown with one full stop', () => {
  const text = 'T是KL的中点.\n\n求KT';
  expect(shownText(text, { start: 0, end: text.length })).toBe('T是KL的中点.求KT');
});

test('the lines and planes that a problem mentions are listed', () => {
  const [part] = read(`${CUBE}连接KM，求KM1与平面LL1N所成的角。`).parts;
  expect(part.segments.map(String)).toEqual(['K,M', 'K,M1']);
  expect(part.polygons.map(String)).toEqual(['L,L1,N']);
});

describe('a clause that is not understood', () => {
  const text = `${CUBE}T在KL上，T把KL对半分开，求KT。`;
  const aside = [text.indexOf('T把')];

  test('is marked and withholds the answer, but not the figure', () => {
    const [part] = read(text).parts;
    expect(part.unread.map((span) => wordsAt(text, span))).toEqual(['T把KL对半分开']);
    expect(valueIn(solvePart(part)).model.points.has('T')).toBe(true);
    expect(answersTo(text)).toEqual(['reading.unread']);
  });

  test('can be set aside, and be replaced by a tapped condition', () => {
    expect(answersTo(text, { aside })).toEqual(['conditions.undetermined']);
    const [part] = read(text, { aside }).parts;
    const conditions = [...part.conditions, { condition: midpoint('T', 'K', 'L') }];
    const answer = answerQuestion({ ...part, conditions }, part.questions[0]);
    expect(valuesIn(answer).map((value) => value.toNumber())).toEqual([3]);
  });

  test('withholds only the answers of its own part', () => {
    expect(answersTo(`${CUBE}(1)把它涂红，求KL；(2)求KN。`)).toEqual(['reading.unread', '6']);
  });
});

test('what is supposed for a later blank gives an earlier one no value', () => {
  const text = '圆柱的底面半径为3，则它的体积为____；若高为4，则母线长为____。';
  expect(answersTo(text)).toEqual(['reading.supposition', '4']);
});

test('a supposition of the stem, or of a part that is referred to, holds for every question', () => {
  expect(answersTo('圆锥的底面半径为3，若高为4，求：(1)母线长；(2)轴截面的面积。')).toEqual(['5', '12']);
  expect(answersTo('圆锥的底面半径为3。(1)若高为4，求母线长；(2)在(1)的条件下，求轴截面的面积。')).toEqual(['5', '12']);
});

test('a search that runs out of work gives no verdict', () => {
  expect(answersTo('在鳖臑V-KLM中，VM=3，VK=1，KL=2，LM=2，求证：VK⊥KL。')).toEqual(['reading.undetermined']);
});

test('a sub-part has the conditions of its part, and no others', () => {
  const text = `${CUBE}T在KL上。(Ⅰ)若KT=1，求LT；(Ⅱ)若KT=2，(i)求LT；(ii)求△KNT的面积。`;
  expect(read(text).parts.map(({ label }) => label)).toEqual(['(Ⅰ)', '(Ⅱ)(i)', '(Ⅱ)(ii)']);
  expect(answersTo(text)).toEqual(['5', '4', '6']);
});

test.each([
  ['求证：KM1⊥平面LNK1', [true]],
  ['求证：KM1⊥平面LNN1', [false]],
  ['求证：(1)LN∥平面KL1N1；(2)KL与MM1是异面直线', [true, true]],
  ['T在KL上，证明：NT⊥KM', ['reading.undetermined']],
  ['棱KK1上是否存在点T，使LT=7？', [true]],
  ['棱KK1上是否存在点T，使LT=9？', ['reading.noneFound']],
  ['T在KM上，求LT的取值范围', ['reading.outOfReach.extremum']],
  ['往里面倒入一些水，求水面的高度', ['reading.outOfReach.wordProblem']],
  ['它的三视图如下，求KL', ['reading.outOfReach.threeViews']],
  ['写出点M1的坐标，并求KL', ['reading.outOfReach.noNumber', '6']],
])('%s', (question, answers) => expect(answersTo(CUBE + question)).toEqual(answers));

test('answers carry their units', () => {
  const text = '某长方体长2 dm，宽10 cm，高0.3 m。求体积和表面积，高是多少毫米？';
  expect(answersTo(text)).toEqual(['6dm³', '22dm²', '300mm']);
  expect(answersTo(`${CUBE}求∠LKM`)).toEqual(['45°']);
});

test.each([
  [
    '平面KLM与KM1所成角的正弦值',
    { tool: 'measure', kind: 'linePlaneAngle', picks: ['K', 'M1', 'K', 'L', 'M'], asked: 'sin' },
  ],
  ['二面角K1-LN-K', { tool: 'measure', kind: 'dihedralAngle', picks: ['K1', 'L', 'N', 'K'] }],
  ['K到平面LL1N1N的距离', { tool: 'measure', kind: 'pointPlaneDistance', picks: ['K', 'L', 'L1', 'N1'] }],
  ['正方体的内切球的体积', { tool: 'spheres', kind: 'inscribed' }],
  ['正方体的表面积', { tool: 'viewer' }],
])('the question %s names its tool', (asked, working) => {
  expect(read(`${CUBE}求${asked}`).parts[0].questions[0].working).toEqual(working);
});

test('text past the limit is refused', () => {
  const longest = `${CUBE}求KL`.padEnd(MAX_PROBLEM_LENGTH);
  expect(answersTo(longest)).toEqual(['6']);
  expect(readProblem(`${longest} `)).toMatchObject({ ok: false, error: 'tooLong' });
});
