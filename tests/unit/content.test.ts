import { Box3, Vector3 } from 'three';

import { oppositePairs } from '../../src/geometry/nets/folding';
import { formulaRows } from '../../src/geometry/solids/formulaRows';
import { readMath } from '../../src/notation/math';
import { plainText } from '../../src/notation/plainText';
import { shortForm } from '../../src/notation/quantity';
import { initialParams, solidOf } from '../../src/reading/readSolid';
import { PROBLEMS } from '../../src/tools/problems/catalogue';
import { figuresOf } from '../../src/tools/problems/figures';
import { presentSection } from '../../src/tools/section';
import { Reader } from '../support/claims';
import { clearance } from '../support/clearance';

import { presetsFor } from '../../src/geometry/sections/presets';
import { SOLID_TYPES } from '../../src/geometry/solids/registry';
import { presentPicks } from '../support/models';
import sectionPresets from '../../src/content/sectionPresets.json';

/** In points: three times a dot's radius. */
const CLEAR = 8;

const notationIn = (text) => [...text.matchAll(/\$([^$]+)\$/g)].map(([, source]) => readMath(source));

const finding = (id) => (seed) => figuresOf(seed).findings.find((each) => each.id === id).quantity;
const measure = (key) => (seed) =>
  formulaRows(solidOf(seed.solidType, seed.params))
    .find((each) => each.key === key)
    .quantity.value.toNumber();
const pipPairs = ({ toolState: { cells, pips } }) => oppositePairs(cells).map((pair) => pair.map((cell) => pips[cell]));

function foldedDistance(seed) {
  const [a, b] = figuresOf(seed).solved.at(1).labels;
  return a.at.distanceTo(b.at);
}

/** The left view is drawn in the sheet's top right quarter. */
function leftViewArea(seed) {
  const style = { labelStyle: 'subscript', hiddenStyle: 'dashed', showLabels: true, emphasis: 1 };
  const { strokes, view } = figuresOf(seed).views(null, { width: 400, height: 400 }, style);
  const corners = strokes.flatMap(({ points }) => [points.slice(0, 2), points.slice(-2)]);
  const inView = corners.filter(([x, y]) => x > 200 && y < 200).map(([x, y]) => new Vector3(x, y));
  const { x, y } = new Box3().setFromPoints(inView).getSize(new Vector3());
  return (x * y) / view.scale ** 2;
}

/** How the app's geometry answers each problem, and the values of the letters in its solution that name no point. */
const WORKED = [
  [
    (seed) =>
      pipPairs(seed)
        .find((pair) => pair.includes(3))
        .find((pips) => pips !== 3),
  ],
  [(seed) => Math.max(...pipPairs(seed).map(([a, b]) => a + b))],
  [foldedDistance],
  [measure('lateralArea'), { r: 1, h: 3 }],
  [measure('surfaceArea')],
  [leftViewArea],
  [finding('shortest')],
  [finding('shortest')],
  [finding('volume'), { r: 2 }],
  [finding('surfaceArea')],
  [finding('volume'), { a: 6 }],
  [finding('area')],
  [finding('area')],
  [finding('perimeter')],
  [finding('area'), { a: 3, b: 2, c: 6, R: 3.5 }],
  [finding('volume'), { R: 2 }],
  [finding('volume'), { R: 3 }],
  [finding('area'), { R: 3 }],
  [finding('cos')],
  [finding('degrees')],
  [finding('sin')],
  [finding('cos')],
  [finding('distance')],
  [finding('distance')],
];

test('there are 24 problems in order, 8 of them for middle school', () => {
  expect(PROBLEMS.map(({ id }) => id)).toEqual(Array.from({ length: 24 }, (_, i) => i + 1));
  expect(PROBLEMS.filter(({ level }) => level === 'middle')).toHaveLength(8);
});

describe.each(PROBLEMS)('problem $id', ({ id, statement, hint, answer, steps, sceneSeed }) => {
  const [recompute, letters] = WORKED[id - 1];
  const { views, stated, solved } = figuresOf(sceneSeed);
  const [written] = notationIn(answer);
  const value = new Reader(solved.at(0), {}).value(written);
  const variables = { S: value, V: value, ...letters };
  const pointsIn = (expr) =>
    JSON.stringify(expr, ['kind', 'name', 'sub', 'items', 'top', 'bottom', 'body', 'base'])
      .match(/\{"kind":"letter"[^}]*\}/g)
      ?.map((letter) => JSON.parse(letter))
      .filter(({ name }) => !(name in variables)) ?? [];

  test("the app's geometry gives the stated answer", () => {
    const result = recompute(sceneSeed);
    expect(result.value?.toNumber() ?? result).toBeCloseTo(value, 9);
    if (result.exact) expect(plainText(written)).toBe(plainText(shortForm(result)));
  });

  test('every point that the text names is in the figure once', () => {
    const named = (texts) => texts.flatMap(notationIn).flatMap(pointsIn);
    const inStatement = named([statement]);
    if (views) expect(inStatement).toEqual([]);
    else expect(new Reader(stated.at(0), {}).places(inStatement)).toHaveLength(inStatement.length);
    const inSolution = named([statement, hint, ...steps]);
    expect(new Reader(solved.at(0), {}).places(inSolution)).toHaveLength(inSolution.length);
  });

  test('the opening view keeps each lettered point off the lines that it is not on', () =>
    expect(clearance(solved.at(0), solved.pose)).toBeGreaterThan(CLEAR));

  test('every equation holds in the figure, closed or laid out, and the last step reaches the answer', () => {
    const readers = [0, 1].map((t) => new Reader(solved.at(t), variables));
    const untrue = [statement, ...steps]
      .flatMap(notationIn)
      .filter((expr) => !readers.some((reader) => reader.holds(expr)));
    expect(untrue.map((expr) => plainText(expr))).toEqual([]);
    const reached = notationIn(steps.at(-1)).map((expr) => plainText(expr));
    expect(reached.some((text) => text.endsWith(plainText(written)))).toBe(true);
  });
});

test.each(SOLID_TYPES)('each preset section of the %s opens with its lettered points off other lines', (type) => {
  const solid = solidOf(type, initialParams(type));
  const crowded = presetsFor(solid, sectionPresets).filter(({ picks }) => {
    const { animation } = presentPicks(presentSection, solid, { picks });
    return clearance(animation.at(0), animation.pose) <= CLEAR;
  });
  expect(crowded).toEqual([]);
});
