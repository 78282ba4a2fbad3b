import { triangleMark } from './marks';
import { baseArea, hypotenuse, lateralArea, surfaceArea, volume } from './measures';
import { BOX_POSE, pyramidOn, rectangle } from './polyhedra';
import type { SolidKind } from './types';

export const pyramid: SolidKind = {
  name: 'solids.pyramid',
  title: 'P-ABCD',
  fields: [
    { key: 'a', name: 'solids.baseEdge', initial: '2', between: ['A', 'B'] },
    { key: 'h', name: 'solids.height', initial: '2', between: ['P', 'O'], acrossBase: 'M' },
  ],
  pose: BOX_POSE,
  body: ({ a, h }) => pyramidOn(rectangle(a, a), 'P', h),
  measures: ({ a, h }, body) => {
    const half = a.div(2);
    const slant = hypotenuse(h, half);
    const base = a.square();
    const side = a.mul(slant).mul(2);
    return [
      volume('\\frac{1}{3}a^2h', base.mul(h).div(3)),
      surfaceArea('a^2+2ah′', base.add(side)),
      {
        key: 'slantHeight',
        name: 'solids.slantHeight',
        formula: 'h′ = \\sqrt{h^2+(\\frac{a}{2})^2}',
        value: slant,
        mark: () => triangleMark(body(), ['P', 'O', 'M'], 'h′'),
      },
      {
        key: 'lateralEdge',
        name: 'solids.lateralEdge',
        formula: 'l = \\sqrt{h^2+\\frac{a^2}{2}}',
        value: hypotenuse(h, half, half),
        mark: () => triangleMark(body(), ['P', 'O', 'C'], 'l'),
      },
      lateralArea('4×\\frac{1}{2}ah′', side),
      baseArea('a^2', base),
    ];
  },
};
