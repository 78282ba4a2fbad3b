import fc from 'fast-check';

import { Real } from '../../src/exact/Real';
import { polyhedronModel, pyramidOn } from '../../src/geometry/model/bodies';
import { Polyhedron } from '../../src/geometry/model/Polyhedron';
import { Vector } from '../../src/geometry/space/Vector';

export const POSE = { azimuth: -68, elevation: 19 };
export const root = (n) => Real.of(n).sqrt();
export const baseOf = (corners) => Object.fromEntries(corners.map(([x, y], i) => ['ABCDEFGH'[i], new Vector(x, y, 0)]));

// prettier-ignore
export const BASES = {
  rightTriangle: [[0, 0], [4, 0], [0, 3]],
  square: [[0, 0], [2, 0], [2, 2], [0, 2]],
  rhombus60: [[0, 0], [2, 0], [3, root(3)], [1, root(3)]],
  rhombus45: [[0, 0], [2, 0], [root(2).add(2), root(2)], [root(2), root(2)]],
  rightTrapezoid: [[0, 0], [2, 0], [root(2), 1], [0, 1]],
  hexagon: [[0, 0], [2, 0], [3, root(3)], [2, root(12)], [0, root(12)], [-1, root(3)]],
};

/** Corners of a convex polygon: whole points of a parabola, stretched by roots. */
const convexBase = fc
  .tuple(
    fc.subarray([-3, -2, -1, 0, 1, 2, 3], { minLength: 3, maxLength: 6 }),
    fc.constantFrom(1, 2, 3),
    fc.constantFrom(1, 3),
  )
  .map(([xs, across, deep]) =>
    xs.map((x) => [
      root(across).mul(x),
      root(deep)
        .mul(x * x)
        .div(2),
    ]),
  );

/** Pyramids, prisms and frustums, upright or leaning. */
export const anyModel = fc
  .record({
    corners: fc.oneof(convexBase, fc.constantFrom(...Object.values(BASES))),
    shift: fc.constantFrom([0, 0], [0, 0], [1, 0], [-1, 2]),
    height: fc.constantFrom(1, 2, 4, 6).map(root),
    scale: fc.constantFrom([0, 1], [1, 1], [1, 2]),
  })
  .map(({ corners, shift, height, scale }) => {
    const base = baseOf(corners);
    const up = new Vector(...shift, height);
    const top = Object.entries(base).map(([id, at]) => [`${id}1`, at.scale(Real.ratio(...scale)).add(up)]);
    return polyhedronModel(scale[0] ? Polyhedron.between(base, Object.fromEntries(top)) : pyramidOn(base, up), POSE);
  });
