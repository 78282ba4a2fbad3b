import fc from 'fast-check';
import { Vector2 } from 'three';

import { cutOutPage } from '../../../src/drawing/cutOut/cutOutPage';
import { boundsOf } from '../../../src/drawing/picture';
import { NETS } from '../../../src/geometry/nets/shapes';
import { SOLID_TYPES } from '../../../src/geometry/solids/registry';
import { flatCubeNet } from '../../../src/geometry/unfolding/flatCubeNet';
import { flatNet } from '../../../src/geometry/unfolding/flatNet';
import { initialParams, solidOf } from '../../../src/reading/readSolid';
import { anyModel } from '../../support/polyhedra';

const MM = 72 / 25.4;

const sidesOf = ({ points }) =>
  Array.from({ length: points.length / 2 - 1 }, (_, i) =>
    [0, 2].map((next) => new Vector2().fromArray(points, 2 * i + next)),
  );
const straddles = ([a, b], ends) =>
  ends.map((end) => b.clone().sub(a).normalize().cross(end.clone().sub(a))).reduce((x, y) => x * y) < -1e-6;

function checkPage(net) {
  const { picture } = cutOutPage(net, 'subscript');
  const { left, top, right, bottom } = boundsOf(picture);
  expect(Math.min(left, top, 210 * MM - right, 297 * MM - bottom)).toBeGreaterThan(9.5 * MM);
  const sides = picture.strokes.flatMap(sidesOf);
  expect(sides.filter((side) => sides.some((other) => straddles(side, other) && straddles(other, side)))).toEqual([]);
  expect(picture.letterings.filter(({ id }) => id === 'number')).toHaveLength(2 * net.seams.length);
  // Each tab adds a fold. A slit of under three degrees has no room for one.
  const isSlit = ([first, second]) =>
    first.every((at, i) => at.distanceTo(second.at(-1 - i)) < 0.05 * first[0].distanceTo(first.at(-1)));
  const tabs = net.seams.filter((seam) => !isSlit(seam)).length;
  expect(picture.strokes.filter(({ dash }) => dash).length).toBeGreaterThanOrEqual(net.folds.length + tabs);
}

describe('a net to cut out fits the page, and has a tab for each seam that crosses no line', () => {
  test.each(SOLID_TYPES.filter((type) => type !== 'torus'))('of the %s', (type) =>
    checkPage(flatNet(solidOf(type, initialParams(type)), { gores: 6 })),
  );

  test('of any convex polyhedron', () =>
    fc.assert(
      fc.property(anyModel, (model) => checkPage(flatNet(model))),
      { seed: 21, numRuns: 30 },
    ));

  test.each(NETS)('of the cube net $id', ({ cells }) => {
    const net = flatCubeNet(cells, [], []);
    expect([net.folds.length, net.seams.length]).toEqual([5, 7]);
    checkPage(net);
  });
});

test('the two ends of a row of four squares are glued together', () => {
  const { seams } = flatCubeNet(
    [
      [0, 1],
      [1, 0],
      [1, 1],
      [1, 2],
      [1, 3],
      [2, 1],
    ],
    [],
    [],
  );
  expect(
    seams.map((seam) =>
      seam
        .flat()
        .map(({ x }) => x)
        .sort()
        .join(),
    ),
  ).toContain('0,0,4,4');
});
