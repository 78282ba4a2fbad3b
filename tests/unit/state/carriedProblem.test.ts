import { DEFAULT_STYLE } from '../../../src/drawing/drawing';
import { equal, lengthOf } from '../../../src/geometry/conditions/terms';
import { NO_MARKING } from '../../../src/geometry/model/marking';
import { joinOf } from '../../../src/geometry/model/points';
import { titleOf } from '../../../src/geometry/solids/registry';
import { plainText } from '../../../src/notation/plainText';
import { solutionOf } from '../../../src/state/built';
import { plainScene } from '../../../src/state/scene';
import { solidOfScene } from '../../../src/state/subject';
import { presentScene } from '../../../src/tools';
import { withConditions } from '../../../src/tools/builder/edits';
import { Answers } from '../../../src/tools/paste/Answers';
import { leadsOf } from '../../../src/tools/paste/leads';
import { partScene } from '../../../src/tools/paste/partScene';
import { problemReport } from '../../../src/tools/paste/problemReport';
import { drawProblem, readPasted } from '../../../src/tools/paste/subject';
import { volumeStep } from '../../../src/tools/paste/volumeStep';
import { workingScene } from '../../../src/tools/paste/working';
import { unwrapped } from '../../support/models';

/** A is the origin, and B, D and P are 2 along the axes. */
const PYRAMID = '在四棱锥P-ABCD中，PA⊥底面ABCD，底面ABCD是正方形，PA=AB=2，';
const CUBE = '正方体ABCD-A1B1C1D1的棱长为2，';

const cube = plainScene('cube', { a: '2' }, 'viewer', null);
const pasted = (text: string) => ({ ...cube, ...unwrapped(drawProblem(text, NO_MARKING)) });
const answersOf = ({ problem, built }) => new Answers(readPasted(problem).value, built, problem.part);
const firstQuestion = (scene) => answersOf(scene).part.questions[0];
const firstValue = (scene) => presentScene(scene).report.findings[0].quantity.value.toNumber();
const dividing = (id: string, from: string, to: string, share = '1/2') => ({ kind: 'division', id, from, to, share });
const near = (values: number[]) => values.map((value) => expect.closeTo(value, 6));

test.each([
  [`${PYRAMID}点E在棱PC上，且PC⊥平面BDE，求PE/PC的值。`, [90]],
  [`${PYRAMID}在棱PD上是否存在点E，使得PB∥平面ACE？`, [0]],
  [`${PYRAMID}点E在棱PD上，PE=λPD，直线AE与平面ABCD所成角为45°，求λ的值。`, [45]],
  [`${PYRAMID}点E在棱PD上，三棱锥E-ACD的体积为1/3，求PE:ED。`, [1 / 3]],
  [`${PYRAMID}E是PD的中点，求三棱锥E-ACD与三棱锥P-ABC的体积之比。`, [2 / 3, 4 / 3]],
  [`${CUBE}求它的内切球与外接球的半径之比。`, [1, Math.sqrt(3)]],
  ['长方体ABCD-A1B1C1D1中，AB=AD=1，直线A1C与平面ABCD所成角为60°，求AA1的长。', [60]],
  [`${PYRAMID}求∠PBD。`, [60]],
  // The lines EB and ED meet at the supplement of this angle, whose cosine is −1/3.
  [`${PYRAMID}E是PC的中点，求∠BED的余弦值。`, []],
])('%s leads to the workings of %p', (text, values) => {
  const scene = pasted(text);
  expect(leadsOf(scene, firstQuestion(scene)).map((lead) => firstValue(lead.scene))).toEqual(near(values));
});

test.each([
  [`${PYRAMID}求四棱锥P-ABCD的体积。`, '×4×2 = 8/3'],
  [`${CUBE}求四棱锥A1-BB1D1D的体积。`, '×4√2×√2 = 8/3'],
  ['直三棱柱ABC-A1B1C1中，AB⊥AC，AB=3，AC=4，AA1=5，求它的体积。', 'V = Sh = 6×5 = 30'],
])('%s is worked from base and height', (text, ending) => {
  const scene = pasted(text);
  expect(plainText(volumeStep(solutionOf(scene.built), firstQuestion(scene)).values.volume)).toContain(ending);
});

test('a part’s working has its own point, and not the movable one of the part on screen', () => {
  const scene = pasted(`${PYRAMID}点E在棱PD上。(1)求AE+EC的最小值；(2)若PE=ED，求点E到平面ABCD的距离。`);
  expect(scene.marks).toContainEqual(expect.objectContaining({ id: 'E', free: true }));
  const answers = answersOf(scene);
  const part = answers.parts[1];
  const working = workingScene(partScene(scene, answers, part), part.questions[0]);
  expect([firstValue(working), answersOf(working).isAmended]).toEqual([1, false]);
});

test.each([
  ['正四棱锥S-MNPQ的底面边长为2，高为3，求它的体积。', 'S-MNPQ'],
  ['正三棱锥A-BCD的底面边长为2，高为3，求它的体积。', 'A-BCD'],
  ['正三棱柱ABC-DEF的底面边长为2，高为3，求它的体积。', 'ABC-DEF'],
  ['圆锥SO的底面半径为3，高为4，求它的体积。', 'SO'],
])('the formula card of %s keeps its letters', (text, title) => {
  const scene = pasted(text);
  expect(plainText(titleOf(solidOfScene(workingScene(scene, firstQuestion(scene)))))).toBe(title);
});

test('a lesson answers every part that its figure meets, and says what was changed', () => {
  const scene = pasted(`${PYRAMID}点E在棱PD上。(1)求PB的长；(2)求PC的长；(3)若PE=ED，求AE的长。`);
  const said = (subject) => JSON.stringify(problemReport(subject).given);
  expect(problemReport(scene).remarks).toHaveLength(2);
  expect(said(scene)).not.toMatch(/paste\.(amendedTo|renamed)/);
  expect(said({ ...scene, names: { P: 'S' } })).toContain('paste.renamed');

  const own = { ...scene, marks: [dividing('A-D@1/2', 'A', 'D')], names: { 'A-D@1/2': 'F' } };
  const added = [...scene.built.conditions, equal(lengthOf('E', 'A-D@1/2'), '2')];
  const amended = said({ ...own, ...unwrapped(withConditions(own, added)) });
  expect(amended).toContain('paste.amendedTo');
  expect(amended).not.toContain('paste.renamed');
});

test('own points and segments travel with the leaves of a fold', () => {
  const scene = pasted('在矩形ABCD中，AB=4，BC=3，沿对角线AC把△ACD折起，使平面ACD⊥平面ABC，求BD的长。');
  const { animation } = presentScene({ ...scene, marks: [dividing('E', 'A', 'D'), joinOf(['E', 'C'])] });
  const placesAt = (t: number) =>
    Object.fromEntries(animation.at(t).labels.map(({ text, at }) => [plainText(text), at]));
  for (const t of [0.01, 0.5, 1]) {
    const { A, C, D, E } = placesAt(t);
    expect([A, D, C].map((at) => at.distanceTo(E))).toEqual(near([1.5, 1.5, Math.hypot(1.5, 4)]));
    const fromE = animation.at(t).lines.filter(({ points }) => points.some((at) => at.distanceTo(E) < 1e-6));
    expect(fromE).toHaveLength(1);
  }
  const { B, E } = placesAt(1);
  expect(B.distanceTo(E)).toBeCloseTo(Math.hypot(1.5, 4));
});

test.each([false, true])('an own point stands in all three views, and adds no line (dimensions: %p)', (dimensions) => {
  const scene = { ...cube, tool: 'views', toolState: { turned: false, dimensions } };
  const sheetOf = (marks) => presentScene({ ...scene, marks }).flat(null, { width: 400, height: 400 }, DEFAULT_STYLE);
  // E is at (1/2, 0, 1/2), and the cube's centre at (1, 1, 1).
  const { spots, strokes, view } = sheetOf([
    dividing('E', 'A', 'B1', '1/4'),
    dividing('F', 'A', 'C1'),
    joinOf(['E', 'F']),
  ]);
  const offsets = [0, 2, 4].flatMap((i) => [spots[i].x - spots[i + 1].x, spots[i + 1].y - spots[i].y]);
  expect(offsets.map((each) => each / view.scale)).toEqual(near([-0.5, -0.5, 1, -0.5, -0.5, -1]));
  expect(strokes).toEqual(sheetOf([]).strokes);
});

test('a shortest path says what an end is, where the tool has added it', () => {
  const [first] = presentScene(plainScene('pyramid', { a: '2', h: '2' }, 'path', null)).report.steps;
  expect(first.key).toBe('picking.isMidpoint');
});
