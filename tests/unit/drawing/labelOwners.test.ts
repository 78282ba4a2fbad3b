import { Line3, Vector3 } from 'three';

import { EXTREMES, unfoldingOf, UNFOLDINGS } from '../../../scripts/lib/unfoldings';
import { drawAnimation } from '../../../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../../../src/drawing/drawing';
import { plainText } from '../../../src/notation/plainText';
import { initialParams } from '../../../src/reading/readSolid';
import { plainScene } from '../../../src/state/scene';
import { repick } from '../../../src/state/subject';
import { presentScene } from '../../../src/tools';
import { PROBLEMS, sceneOfProblem } from '../../../src/tools/problems/catalogue';
import { choiceFor } from '../../../tools/solve/middleSchool';
import { randomFrom } from '../../support/random';
import { animationOf, boxOf, randomCamera } from '../../support/views';

import measures from '../../fixtures/cases/measures.json';
import paths from '../../fixtures/cases/paths.json';
import sections from '../../fixtures/cases/sections.json';

const CORNER = 48;
const SMALLEST = { width: 320, height: 284, corner: CORNER };
const SIZES = ['0.1', '1/2', '1', '√2', '2', '3', '2√3', '4', '8', '10', '99.9', '77.7', '100'];
const TYPES = ['cube', 'cuboid', 'tetrahedron', 'pyramid', 'prism', 'cylinder', 'cone', 'sphere'];

const pick = (options, random) => options[Math.floor(random() * options.length)];
const randomParams = (type, random) =>
  Object.fromEntries(Object.keys(initialParams(type)).map((key) => [key, pick(SIZES, random)]));

/** From the smallest phone to a tablet, on a page or in the classroom. */
function randomCanvas(random) {
  const [width, height] = [320 + 500 * random() ** 2, 260 + 500 * random() ** 2];
  return [{ width, height, corner: CORNER }, random() < 0.25 ? 1.4 : 1];
}

const flat = ({ x, y }) => new Vector3(x, y, 0);
const pointsOf = ({ points }) => points.flatMap((x, i) => (i % 2 ? [] : [new Vector3(x, points[i + 1], 0)]));
const piecesOf = (points) => points.slice(1).map((to, i) => new Line3(points[i], to));
const distanceTo = (pieces, point) =>
  Math.min(...pieces.map((piece) => piece.closestPointToPoint(point, true, new Vector3()).distanceTo(point) || 0));

/** A point for each point of the pieces' length. */
const samplesOf = (pieces) =>
  pieces.flatMap((piece) => {
    const steps = Math.ceil(piece.distance()) || 1;
    return Array.from({ length: steps + 1 }, (_, i) => piece.at(i / steps, new Vector3()));
  });

/** What is wrong with the labels of a drawing, found by sampling its lines. */
function faultsOf(figure, { letterings, strokes, view, width, height }) {
  const leaders = letterings.map(({ leader }) => leader);
  const lines = strokes.filter((stroke) => !leaders.includes(stroke));
  const lettered = figure.labels.filter(({ role }) => role === 'name').map(({ at }) => flat(view.project(at)));
  let ink;
  return letterings.flatMap((lettering, i) => {
    const { at, along, role } = figure.labels.find(({ id }) => id === lettering.id);
    const box = boxOf(lettering);
    const anchor = flat(view.project(at));
    const own = along && piecesOf(along.map((point) => flat(view.project(point))));
    const [fromSide, fromEnd] = [Math.min(box.min.x, width - box.max.x), Math.min(box.min.y, height - box.max.y)];
    const faults = {
      atEdge: Math.min(fromSide, fromEnd) < 5,
      underButton: Math.max(fromSide, fromEnd) < CORNER - 0.01,
      overlapping: letterings.slice(0, i).some((other) => boxOf(other).intersectsBox(box)),
    };
    if (lettering.leader) {
      const [start, end] = pointsOf(lettering.leader);
      faults.strayLeader =
        box.distanceToPoint(start) > 3 || (own ? distanceTo(own, end) > 0.1 : end.distanceTo(anchor) > 5);
    } else if (own) {
      const gap = Math.min(...samplesOf(own).map((point) => box.distanceToPoint(point)));
      ink ??= samplesOf(lines.flatMap((stroke) => piecesOf(pointsOf(stroke))));
      faults.byAnotherLine = ink.some((point) => box.distanceToPoint(point) < gap - 0.3 && distanceTo(own, point) > 1);
    } else if (role === 'name') {
      const centre = flat(box.min.clone().lerp(box.max, 0.5));
      faults.byAnotherPoint = lettered.some((point) => point.distanceTo(centre) < anchor.distanceTo(centre) - 0.05);
    }
    return Object.keys(faults).flatMap((fault) => (faults[fault] ? [`${lettering.id}: ${fault}`] : []));
  });
}

function expectClear(what, animation, t, random, turned) {
  const [canvas, emphasis] = randomCanvas(random);
  const camera = turned ? randomCamera(animation, random) : null;
  const drawing = drawAnimation(animation, camera, t, canvas, { ...DEFAULT_STYLE, emphasis });
  expect(drawing.letterings).toHaveLength(animation.at(t).labels.length);
  expect({ what, t, canvas, faults: faultsOf(animation.at(t), drawing) }).toEqual({ what, t, canvas, faults: [] });
}

const RUNS = 25;

describe('over random sizes and canvases, each label is by its own point or line, or has a leader', () => {
  test.each(TYPES)('on the %s with a measure marked, and on its net', (type) => {
    const random = randomFrom(11);
    const rows = ['spaceDiagonal', 'height', 'slantHeight', 'lateralEdge'];
    for (let i = 0; i < RUNS; i++) {
      const params = randomParams(type, random);
      const animation = animationOf(type, params, pick(rows, random));
      expectClear(params, animation, 0, random, i % 2);
      expectClear(params, animation, random(), random, i % 2);
      expectClear(params, animation, 1, random, i % 5 === 0);
    }
  });

  const sceneOf = (tool, solid, params, { picks = [], ...state }) => {
    const scene = plainScene(solid === 'box' ? 'cuboid' : solid, params, tool, {});
    const { picks: ids, ...marking } = repick(scene, picks.map(choiceFor));
    return { ...scene, ...marking, toolState: { ...state, picks: ids } };
  };
  test.each([
    [
      'measures',
      measures.map((each) => sceneOf('measure', each.solid, each.params, { kind: each.kind, picks: each.points })),
    ],
    ['sections', sections.map(({ solid, params, points }) => sceneOf('section', solid, params, { picks: points }))],
    ['paths', paths.map(({ solid, params, from, to }) => sceneOf('path', solid, params, { picks: [from, to] }))],
    [
      'spheres',
      TYPES.flatMap((type) =>
        ['circumscribed', 'inscribed'].map((kind) => sceneOf('spheres', type, initialParams(type), { kind })),
      ),
    ],
    ['problems', PROBLEMS.map(sceneOfProblem)],
  ])('on the figures of %s', (_, scenes) => {
    const random = randomFrom(12);
    for (let i = 0; i < 2 * RUNS; i++) {
      const scene = pick(scenes, random);
      const { animation } = presentScene(scene);
      expectClear(scene, animation, animation.motion ? 1 : 0, random, i % 2);
    }
  });
});

function valueOf(text) {
  const [, whole, root = 1, bottom = 1] = /^([\d.]*)(?:√(\d+))?(?:\/(\d+))?$/.exec(text);
  return ((whole || 1) * Math.sqrt(root)) / bottom;
}

test.each([
  ['pyramid', { a: '2', h: '3' }],
  ['cuboid', { a: '10', b: '8', c: '0.5' }],
  ['cuboid', { a: '10', b: '10', c: '0.1' }],
  ['tetrahedron', { a: '2' }],
  ['prism', { a: '1', h: '10' }],
])('on the net of the %s %j, each number is the length of the line that it stands by or points at', (type, params) => {
  const animation = animationOf(type, params);
  const figure = animation.at(1);
  const drawing = drawAnimation(animation, null, 1, SMALLEST, DEFAULT_STYLE);
  expect(faultsOf(figure, drawing)).toEqual([]);
  const lines = figure.lines
    .filter(({ sign }) => !sign)
    .map(({ points }) => piecesOf(points.map((point) => flat(drawing.view.project(point)))));
  for (const { id, text } of figure.labels.filter(({ role }) => role === 'value')) {
    const lettering = drawing.letterings.find((each) => each.id === id);
    const gaps = lines.map((line) =>
      lettering.leader
        ? distanceTo(line, pointsOf(lettering.leader)[1])
        : Math.min(...samplesOf(line).map((point) => boxOf(lettering).distanceToPoint(point))),
    );
    const [nearest] = lines[gaps.indexOf(Math.min(...gaps))];
    expect(nearest.distance() / drawing.view.scale).toBeCloseTo(valueOf(plainText(text)), 6);
  }
});

test.each(TYPES)('the %s at its usual sizes needs no leader, even on the smallest phone', (type) => {
  const { letterings } = drawAnimation(animationOf(type), null, 0, SMALLEST, DEFAULT_STYLE);
  expect(letterings.filter(({ leader }) => leader)).toEqual([]);
});

test.each([...UNFOLDINGS.map(({ type }) => [type, {}]), ...EXTREMES])(
  'on the smallest phone, each dimension of the net of the %s %j stands by its own line or points at it',
  (type, params) => {
    const animation = unfoldingOf(type, params);
    expect(faultsOf(animation.at(1), drawAnimation(animation, null, 1, SMALLEST, DEFAULT_STYLE))).toEqual([]);
  },
);
