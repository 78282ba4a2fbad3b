import { homeCamera } from '../../../src/drawing/camera';
import { DEFAULT_STYLE, type Drawing } from '../../../src/drawing/drawing';
import { extentsOf } from '../../../src/drawing/threeViews/extents';
import { solveConditions } from '../../../src/geometry/conditions/solve';
import { SOLID_TYPES, type Solid } from '../../../src/geometry/solids/registry';
import { stackOf } from '../../../src/geometry/stacks/stack';
import { plainText } from '../../../src/notation/plainText';
import { initialParams, solidOf } from '../../../src/reading/readSolid';
import { tones } from '../../../src/theme/theme';
import { viewsTool } from '../../../src/tools/views';

const SIZE = { width: 400, height: 400 };

const sheetOf = (solid: Solid, camera = null, state = {}) =>
  viewsTool.present(solid, { turned: camera !== null, dimensions: true, ...state }).flat!(camera, SIZE, DEFAULT_STYLE);

/** Length, width and height, and then those of a smaller base. */
const written = (solid: Solid, camera = null) =>
  Object.values(extentsOf(solid, sheetOf(solid, camera).view)).flatMap((each) =>
    each ? each.text && plainText(each.text) : [],
  );

const placesOf = ({ strokes }: Drawing, tone: keyof typeof tones, axis: number) =>
  strokes
    .filter(({ color }) => color === tones[tone].color)
    .flatMap(({ points }) => points.filter((_, i) => i % 2 === axis));

test.each([
  ['cuboid', { a: '5', b: '√2', c: '3/2' }, '5 √2 3/2'],
  ['prism', { a: '2', h: '3' }, '2 √3 3'],
  ['prism', { a: '2', h: '3', n: '6' }, '4 2√3 3'],
  ['tetrahedron', { a: '6' }, '6 3√3 2√6'],
  ['frustum', { a: '4', b: '2', h: '3', n: '6' }, '8 4√3 3 4 2√3'],
  ['frustum', { a: '2', b: '5', h: '3' }, '5 5 3 2 2'],
  ['coneFrustum', { R: '3', r: '1', h: '4' }, '6 6 4 2 2'],
  ['cone', { r: '3', h: '4' }, '6 6 4'],
  ['sphere', { r: '√3' }, '2√3 2√3 2√3'],
  ['torus', { R: '3', r: '1' }, '8 8 2'],
])('%s %j measures %s', (type, params, sizes) => expect(written(solidOf(type, params)).join(' ')).toBe(sizes));

test('a turned solid is measured as it is seen', () => {
  const cube = solidOf('cube', { a: '2' });
  expect(written(cube, homeCamera({ azimuth: 45, elevation: 0 }))).toEqual(['2√2', '2√2', '2']);
  // 2(cos 20° + sin 20°)
  expect(written(cube, homeCamera({ azimuth: 20, elevation: 0 }))[0]).toMatch(/≈ ?2\.563/);
});

test('a size that the conditions leave open is not written', () => {
  const length = (ends: string, value: string) => ({ kind: 'equal', of: [{ kind: 'length', of: [...ends] }, value] });
  const box = { kind: 'prism', form: 'box', base: [...'ABCD'], top: [...'EFGH'] };
  const { model } = solveConditions([box, length('AB', '4'), length('AC', '6')]).value;
  expect(written(model)).toEqual(['4', '2√5', null]);
  expect(sheetOf(model).letterings.map(({ id }) => id)).toEqual(['front', 'left', 'top', 'length', 'width']);
});

test.each([...SOLID_TYPES.map((type) => [type, {}]), ['cube', { cubes: 'built' }]])(
  'guide lines touch both ends of every view: %s %j',
  (type, state) => {
    for (const camera of [null, homeCamera({ azimuth: 20, elevation: 35 })]) {
      const drawing = sheetOf(solidOf(type, initialParams(type)), camera, state);
      for (const axis of [0, 1]) {
        const guides = placesOf(drawing, 'plane', axis);
        for (const half of [0, 1]) {
          const own = placesOf(drawing, 'edge', axis).filter((place) => Math.floor(place / 200) === half);
          for (const end of [Math.min(...own), Math.max(...own)])
            expect(Math.min(...guides.map((place) => Math.abs(place - end)))).toBeLessThan(0.3);
        }
      }
    }
  },
);

test('a stack’s back row is on the left of the view from the left, and at the top of the top view', () => {
  // Two cubes at the back on the left, one before them and one on their right.
  const heights = stackOf((row, column) => Math.max(0, 2 - row - column));
  const { strokes } = sheetOf(solidOf('cube', { a: '1' }), null, { cubes: 'built', heights, dimensions: false });
  const missingCorner = (right: number, lower: number) => {
    const ends = strokes
      .flatMap(({ points }) => [points.slice(0, 2), points.slice(2, 4)])
      .filter(([x, y]) => Math.floor(x / 200) === right && Math.floor(y / 200) === lower)
      .map((end) => end.map(Math.round));
    const [xs, ys] = [0, 1].map((axis) => [Math.min, Math.max].map((end) => end(...ends.map((at) => at[axis]))));
    return [0, 1].flatMap((i) =>
      [0, 1].flatMap((k) => (ends.some(([x, y]) => x === xs[i] && y === ys[k]) ? [] : [i, k])),
    );
  };
  expect([missingCorner(0, 0), missingCorner(1, 0), missingCorner(0, 1)]).toEqual([
    [1, 0],
    [1, 0],
    [1, 1],
  ]);
});
