import EXAMPLES from '../../src/content/pasteExamples.json';
import { equal, lengthOf } from '../../src/geometry/conditions/terms';
import { choiceOf, NO_MARKING } from '../../src/geometry/model/marking';
import { plainText } from '../../src/notation/plainText';
import { shortForm } from '../../src/notation/quantity';
import { build } from '../../src/state/built';
import { Answers } from '../../src/tools/paste/Answers';
import { drawPart, drawProblem, readingOf, wordsAt } from '../../src/tools/paste/subject';
import { workingOf } from '../../src/tools/paste/working';
import { unwrapped } from '../support/models';

const STEM = '在三棱锥P-ABC中，PA⊥平面ABC，AB⊥AC，AB=AC=3';

const drawn = (text: string) => unwrapped(drawProblem(text, NO_MARKING));
const answersOf = ({ problem, built }) => new Answers(readingOf(problem).value, built, problem.part);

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

test("a cone's question opens its formula card", () => {
  const subject = drawn(EXAMPLES[1]);
  const [question] = answersOf(subject).part.questions;
  expect(workingOf(subject, question)).toMatchObject({ solidType: 'cone', params: { r: '5', h: '12' } });
});
