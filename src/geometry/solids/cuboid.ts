import type { Exact } from '../../exact/Exact';
import { triangleMark } from './marks';
import { baseArea, hypotenuse, surfaceArea, volume } from './measures';
import { BOX_POSE, prismOn, rectangle } from './polyhedra';
import type { Formula, SolidKind } from './types';

type Diagonal = 'spaceDiagonal' | 'baseDiagonal' | 'frontDiagonal' | 'sideDiagonal';

export const cuboid: SolidKind = {
  name: 'solids.cuboid',
  title: 'ABCD-A_1B_1C_1D_1',
  fields: [
    { key: 'a', name: 'solids.length', initial: '4', between: ['A', 'B'] },
    { key: 'b', name: 'solids.width', initial: '3', between: ['A', 'D'] },
    { key: 'c', name: 'solids.height', initial: '2', between: ['A', 'A1'] },
  ],
  pose: BOX_POSE,
  body: ({ a, b, c }) => prismOn(rectangle(a, b), c),
  measures: ({ a, b, c }, body) => {
    const diagonal = (key: Diagonal, squares: string, value: Exact, triangle: [string, string, string]): Formula => ({
      key,
      name: `solids.${key}`,
      formula: `d = \\sqrt{${squares}}`,
      value,
      mark: () => triangleMark(body(), triangle, 'd'),
    });
    const base = a.mul(b);
    return [
      volume('abc', base.mul(c)),
      surfaceArea('2(ab+bc+ac)', base.add(a.add(b).mul(c)).mul(2)),
      diagonal('spaceDiagonal', 'a^2+b^2+c^2', hypotenuse(a, b, c), ['B', 'D', 'D1']),
      diagonal('baseDiagonal', 'a^2+b^2', hypotenuse(a, b), ['A', 'B', 'C']),
      diagonal('frontDiagonal', 'a^2+c^2', hypotenuse(a, c), ['A', 'B', 'B1']),
      diagonal('sideDiagonal', 'b^2+c^2', hypotenuse(b, c), ['B', 'C', 'C1']),
      baseArea('ab', base),
    ];
  },
};
