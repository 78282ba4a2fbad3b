import { triangleMark } from './marks';
import { baseArea, hypotenuse, surfaceArea, volume } from './measures';
import { BOX_POSE, prismOn, rectangle } from './polyhedra';
import type { SolidKind } from './types';

export const cube: SolidKind = {
  name: 'solids.cube',
  title: 'ABCD-A_1B_1C_1D_1',
  fields: [{ key: 'a', name: 'solids.edge', initial: '2', between: ['A', 'B'] }],
  // From here no plane through three vertices is edge-on, so no two lines between vertices lie on each other.
  pose: { ...BOX_POSE, azimuth: -76, elevation: 25 },
  body: ({ a }) => prismOn(rectangle(a, a), a),
  measures: ({ a }, body) => [
    volume('a^3', a.square().mul(a)),
    surfaceArea('6a^2', a.square().mul(6)),
    {
      key: 'spaceDiagonal',
      name: 'solids.spaceDiagonal',
      formula: 'd = \\sqrt{3}a',
      value: hypotenuse(a, a, a),
      mark: () => triangleMark(body(), ['B', 'D', 'D1'], 'd'),
    },
    {
      key: 'faceDiagonal',
      name: 'solids.faceDiagonal',
      formula: 'd = \\sqrt{2}a',
      value: hypotenuse(a, a),
      mark: () => triangleMark(body(), ['A', 'B', 'B1'], 'd'),
    },
    baseArea('a^2', a.square()),
  ],
};
