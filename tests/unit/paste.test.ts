import EXAMPLES from '../../src/content/pasteExamples.json';
import { equal, lengthOf } from '../../src/geometry/conditions/terms';
import { choiceOf, NO_MARKING } from '../../src/geometry/model/marking';
import { layout } from '../../src/notation/layout';
import { plainText } from '../../src/notation/plainText';
import { shortForm } from '../../src/notation/quantity';
import { build, solutionOf } from '../../src/state/built';
import { carried } from '../../src/state/carry';
import { plainScene } from '../../src/state/scene';
import { presentScene } from '../../src/tools';
import { answerPhrase } from '../../src/tools/paste/answerPhrase';
import { Answers } from '../../src/tools/paste/Answers';
import { moversOf, stepped } from '../../src/tools/paste/movers';
import { problemReport } from '../../src/tools/paste/problemReport';
import { drawPart, drawProblem, readPasted, wordsAt } from '../../src/tools/paste/subject';
import { workingScene } from '../../src/tools/paste/working';
import TEXTS from '../fixtures/cases/texts.json';
import { unwrapped } from '../support/models';

const STEM = '在三棱锥P-ABC中，PA⊥平面ABC，AB⊥AC，AB=AC=3';

const drawn = (text: string) => unwrapped(drawProblem(text, NO_MARKING));
const answersOf = ({ problem, built }) => new Answers(readPasted(problem).value, built, problem.part);

function said(answers: Answers) {
  return answers.parts.flatMap((part) =>
    part.questions.map((question) => {
      const found = unwrapped(answers.answer(part, question));
      return found.values?.map((value) => plainText(shortForm(value))).join() ?? found.holds ?? found;
    }),
  );
}

test('the examples are answered', () => {
  expect(EXAMPLES.map((text) => said(answersOf(drawn(text))))).toEqual([
    [true, '4/3', '√10/5'],
    ['65π', '100π'],
    ['9', '√6'],
  ]);
});

test.each([
  [' \n', 'empty'],
  ['今天天气很好。', 'noSolid'],
  ['棱'.repeat(2001), 'tooLong'],
])('text %# has no figure', (text, code) => expect(drawn(text)).toBe(code));

test("each part has only its own conditions, whichever part's figure is shown", () => {
  const first = drawn(`${STEM}。（1）若PA=4，求PB的长；（2）若PA=3，求PC的长。`);
  const second = drawPart({ ...first.problem, part: 1 }, answersOf(first).parts[1], NO_MARKING).value;
  for (const subject of [first, second]) {
    expect(said(answersOf(subject))).toEqual(['5', '3√2']);
    expect(answersOf(subject).isAmended).toBe(false);
  }
});

test('conditions that the user adds and removes count', () => {
  const subject = drawn(`${STEM}，PA=4。求PB的长。`);
  const rest = subject.built.conditions.slice(0, -1);
  const under = (conditions) => said(answersOf({ ...subject, built: build(conditions).value }));
  expect(under(rest)).toEqual(['undetermined']);
  expect(under([...rest, equal(lengthOf('P', 'A'), '1')])).toEqual(['√10']);
});

test('a contradiction is drawn without one of its conditions, named, and not answered', () => {
  const text = `${STEM}，PA=4，BC=1。求PB的长。`;
  const answers = answersOf(drawn(text));
  expect(said(answers)).toEqual(['contradictory']);
  expect(answers.clash().map((span) => wordsAt(text, span))).toEqual(['AB⊥AC', 'AB=AC=3', 'BC=1']);
});

test('a least value is out of reach, and its point can be dragged', () => {
  const subject = drawn(`${STEM}，PA=4，M是棱PB上的动点。求AM+MC的最小值。`);
  expect(said(answersOf(subject))).toEqual(['outOfReach']);
  expect(subject.marks[0]).toMatchObject({ id: 'M', from: 'P', to: 'B', free: true });
});

test("the user's point gives its letter up to a part that needs it", () => {
  const first = drawn(`${STEM}，PA=4。（1）求PB的长；（2）若E是PB的中点，求AE的长。`);
  const own = { marks: [{ ...choiceOf('A-B@1/2'), id: 'own' }], names: { own: 'E' } };
  expect(drawPart(first.problem, answersOf(first).parts[1], own).value.names).toEqual({ own: 'F' });
});

test('a moving point takes along the one that is tied to it, and stops at the end of its edge', () => {
  let { built } = drawn(`${STEM}，PA=4，E是棱AB上的点，F是棱AC上的点，AE=CF。求EF的最小值。`);
  const [mover] = moversOf(built);
  const reached = [];
  for (let i = 0; i < 20 && (built = stepped(built, mover, 1)); i++) {
    const at = (id) => solutionOf(built).model.points.get(id).at.toVector3();
    reached.push(at('A').distanceTo(at('E')));
    expect(at('C').distanceTo(at('F'))).toBeCloseTo(reached[i]);
    expect(reached[i]).toBeCloseTo(reached[0] + i / 4);
  }
  expect(reached.at(-1)).toBeGreaterThan(2.7);
  expect(built).toBeNull();
});

test('where every point lies on something unlettered, only one on a lettered segment can be moved', () => {
  const rigid = '二面角α-l-β为60°，点K，L在棱l上，点M在α内，点N在β内，KM⊥l，LN⊥l，KL=2，KM=3，LN=5';
  const moving = (text) => moversOf(drawn(text).built).map(({ point }) => point);
  expect(moving(`${rigid}，求MN的长。`)).toEqual([]);
  expect(moving(`${rigid}，点P在线段MN上，Q是KP的中点，求LQ的最小值。`)).toEqual(['P']);
});

test('in the figure of any problem, the points on offer to be moved are points that it shows', () => {
  const figures = TEXTS.flatMap(({ text }) => drawn(text).built ?? []);
  expect(figures.length).toBeGreaterThan(TEXTS.length / 2);
  for (const built of figures)
    expect(moversOf(built).filter(({ point }) => !solutionOf(built).model.points.has(point))).toEqual([]);
});

test.each([
  [EXAMPLES[1], 'cone', { r: '5', h: '12' }],
  ['正六棱锥的底面边长为2，侧棱长为3，求它的体积。', 'pyramid', { n: '6', a: '2', h: '√5' }],
  ['长方体ABCD-A1B1C1D1中，AB=3，BC=4，AC1=13，求它的表面积。', 'cuboid', { a: '3', b: '4', c: '12' }],
])('%s opens its formula card', (text, solidType, params) => {
  const subject = drawn(text);
  const [question] = answersOf(subject).part.questions;
  expect(workingScene(subject, question)).toMatchObject({ solidType, params });
});

test.each(['毫米', '厘米', '分米', '米', '千米'])('an answer in %s can be typeset', (unit) => {
  const answers = answersOf(drawn(`正方体的棱长为2${unit}，求它的体积。`));
  const [part] = answers.parts;
  const { value } = answerPhrase(answers.answer(part, part.questions[0])).values.values.values;
  expect(plainText(value)).toMatch(/^8\(\w?m³\)$/);
  expect(layout(value, 'subscript').width).toBeGreaterThan(0);
});

test('the working ends in the function that is asked for', () => {
  const subject = drawn(`${STEM}，PA=6，求直线PB与平面ABC所成角的正切值。`);
  const scene = workingScene(
    { ...plainScene('cube', { a: '1' }, 'viewer', null), ...subject },
    answersOf(subject).parts[0].questions[0],
  );
  expect(plainText(presentScene(scene).report.steps.at(-1).values.equation)).toMatch(/^tan ?θ = 2$/);
});

test('a class sees no value of a pasted problem until its lesson gives the answer', () => {
  const subject = drawn('圆锥的底面半径为3，母线长为5，求它的侧面展开图的圆心角。');
  const scene = { ...plainScene('cube', { a: '1' }, 'viewer', { chosen: null, gores: 12 }), ...subject };
  const { animation, report } = presentScene(carried(scene, 'classroom'));
  expect([report.findings, animation.at(1).labels.filter(({ role }) => role === 'value')]).toEqual([[], []]);
  const [{ text }] = problemReport(scene).remarks;
  expect(plainText(text.values.answer.values.values.values.value)).toBe('216°');
});
