import { homeCamera } from '../../../src/drawing/camera';
import { plainText } from '../../../src/notation/plainText';
import { shortForm } from '../../../src/notation/quantity';
import { fromFormat1 } from '../../../src/state/stored/format1';
import { presentScene } from '../../../src/tools';

const migrated = (solidType, params, tool, toolState) =>
  fromFormat1({ solidType, params, camera: null, tool, toolState });
const lettersOf = (scene) =>
  presentScene(scene)
    .animation.at(0)
    .labels.filter(({ tone }) => tone === 'accent')
    .map(({ id }) => id);
const resultOf = (scene) => plainText(shortForm(presentScene(scene).report.findings[0].quantity));

test('picked points keep the letters that their order gave them, also in the classroom', () => {
  const state = { kind: 'lineLineAngle', picks: ['C-C1@1/2', 'A', 'B-A@1/3', 'C1-C@1/2'] };
  for (const scene of [
    migrated('cube', { a: '6' }, 'measure', state),
    migrated('cube', { a: '6' }, 'classroom', { from: 'measure', state }),
  ]) {
    expect(scene.names).toEqual({ 'C-C1@1/2': 'E', 'B-A@1/3': 'F' });
    // EA = (−6, −6, −3) and FE = (2, 6, 3).
    expect(presentScene(scene).report.findings[1].quantity.value.toNumber()).toBeCloseTo(57 / 63, 12);
  }
});

test("a path's ends stay M and N on a round side, and corners on a box", () => {
  const ends = { from: { angleDeg: 180, t: '0' }, to: { angleDeg: 0, t: '1/2' } };
  const round = migrated('cone', { r: '2', h: '4√2' }, 'path', ends);
  expect([lettersOf(round), resultOf(round)]).toEqual([['M', 'N'], '3√3']);
  expect(resultOf(migrated('cuboid', { a: '1', b: '2', c: '3' }, 'path', { from: 'B', to: 'D1' }))).toBe('3√2');
});

test.each([
  ['cube', { a: '2' }, 'viewer', null, { azimuth: -68, elevation: 19 }],
  ['cone', { r: '2', h: '4' }, 'section', { picks: [] }, { azimuth: -90, elevation: 18 }],
  ['pyramid', { a: '4', h: '2' }, 'problems', { problemId: 18 }, { azimuth: -80, elevation: 19 }],
  ['cube', { a: '1' }, 'problems', { problemId: 2 }, null],
  ['cube', { a: '1' }, 'nets', { shapeId: 'net-1', symmetry: 0 }, null],
  ['prism', { a: '2', h: '2' }, 'viewer', null, null],
])('the %s %j in %s keeps the view that it opened in', (type, params, tool, state, pose) => {
  expect(migrated(type, params, tool, state).camera).toEqual(pose && homeCamera(pose));
});

test.each([
  ['cuboid', { a: '2', b: '2', c: '2' }, 'section', { picks: ['A', 'B1', 'D'] }, -68, 19],
  ['cuboid', { a: '2', b: '2', c: '2' }, 'measure', { kind: 'lineLineAngle', picks: ['A', 'C1', 'B', 'C'] }, -68, 19],
  ['cylinder', { r: '1', h: '2' }, 'measure', { kind: 'lineLineAngle', picks: ['A', 'B1', 'C', 'D1'] }, -112, 18],
  ['cuboid', { a: '2', b: '2', c: '2' }, 'spheres', { kind: 'circumscribed' }, -68, 19],
  ['prism', { a: '2', h: '2' }, 'spheres', { kind: 'circumscribed' }, -42, 20],
  ['cone', { r: '√3', h: '1' }, 'spheres', { kind: 'inscribed' }, -90, 15],
  ['cuboid', { a: '2', b: '2', c: '1' }, 'path', { from: 'A', to: 'C1' }, -68, 19],
])('strokes on the %s %j from %s still lie on the same view', (type, params, from, state, azimuth, elevation) => {
  const scene = migrated(type, params, 'classroom', { from, state });
  const { orientation } = scene.camera ?? homeCamera(presentScene(scene).animation.pose);
  expect(orientation).toEqual(homeCamera({ azimuth, elevation }).orientation.map((each) => expect.closeTo(each, 9)));
});

test('sizes that are no longer accepted keep the value that was shown', () => {
  const scene = migrated('cuboid', { a: `${' '.repeat(1000)}3`, b: '\\sqrt[3]{2\\sqrt{2}}', c: '1' }, 'viewer', null);
  expect(resultOf(scene)).toBe('6√6');
});
