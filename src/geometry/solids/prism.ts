import { baseArea, lateralArea, surfaceArea, volume } from './measures';
import { equilateral, prismOn, ROOT_3, TRIANGLE_POSE } from './polyhedra';
import type { SolidKind } from './types';

export const prism: SolidKind = {
  name: 'solids.prism',
  title: 'ABC-A_1B_1C_1',
  fields: [
    { key: 'a', name: 'solids.baseEdge', initial: '2', between: ['A', 'B'] },
    { key: 'h', name: 'solids.height', initial: '2', between: ['A', 'A1'] },
  ],
  pose: TRIANGLE_POSE,
  body: ({ a, h }) => prismOn(equilateral(a), h),
  measures: ({ a, h }) => {
    const base = a.square().mul(ROOT_3).div(4);
    const side = a.mul(h).mul(3);
    return [
      volume('\\frac{\\sqrt{3}}{4}a^2h', base.mul(h)),
      surfaceArea('2×\\frac{\\sqrt{3}}{4}a^2+3ah', base.mul(2).add(side)),
      lateralArea('3ah', side),
      baseArea('\\frac{\\sqrt{3}}{4}a^2', base),
    ];
  },
};
