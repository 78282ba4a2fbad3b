import { Exact } from '../../exact/Exact';
import { triangleMark } from './marks';
import { baseArea, surfaceArea, volume } from './measures';
import { equilateral, pyramidOn, ROOT_3, TRIANGLE_POSE } from './polyhedra';
import type { SolidKind } from './types';

const UNIT_HEIGHT = Exact.ratio(2, 3).sqrt();

export const tetrahedron: SolidKind = {
  name: 'solids.tetrahedron',
  title: 'ABCD',
  fields: [{ key: 'a', name: 'solids.edge', initial: '2', between: ['A', 'B'] }],
  pose: TRIANGLE_POSE,
  body: ({ a }) => pyramidOn(equilateral(a), 'D', a.mul(UNIT_HEIGHT)),
  measures: ({ a }, body) => {
    const height = a.mul(UNIT_HEIGHT);
    const face = a.square().mul(ROOT_3).div(4);
    return [
      volume('\\frac{\\sqrt{2}}{12}a^3', face.mul(height).div(3)),
      surfaceArea('\\sqrt{3}a^2', face.mul(4)),
      {
        key: 'height',
        name: 'solids.height',
        formula: 'h = \\frac{\\sqrt{6}}{3}a',
        value: height,
        mark: () => triangleMark(body(), ['D', 'O', 'A'], 'h', ['D', 'O']),
      },
      {
        key: 'slantHeight',
        name: 'solids.slantHeight',
        formula: 'h′ = \\frac{\\sqrt{3}}{2}a',
        value: a.mul(ROOT_3).div(2),
        mark: () => triangleMark(body(), ['D', 'M', 'C'], 'h′', ['D', 'M']),
      },
      baseArea('\\frac{\\sqrt{3}}{4}a^2', face),
    ];
  },
};
