import { Exact } from '../../exact/Exact';
import { baseArea, lateralArea, surfaceArea, volume } from './measures';
import { onAxis, quarterPoints, ROUND_POSE } from './round';
import type { SolidKind } from './types';

export const cylinder: SolidKind = {
  name: 'solids.cylinder',
  title: 'OO_1',
  fields: [
    { key: 'r', name: 'solids.baseRadius', initial: '1', between: ['O', 'B'] },
    { key: 'h', name: 'solids.height', initial: '2', between: ['O', 'O1'] },
  ],
  pose: ROUND_POSE,
  body: ({ r, h }) => ({
    shape: { kind: 'cylinder', r, h },
    points: { O: onAxis(0), O1: onAxis(h), ...quarterPoints(r, 0), ...quarterPoints(r, h, '1') },
    lettered: ['O', 'O1'],
  }),
  measures: ({ r, h }) => {
    const base = r.square().mul(Exact.PI);
    const side = r.mul(h).mul(2).mul(Exact.PI);
    return [
      volume('πr^2h', base.mul(h)),
      surfaceArea('2πr^2+2πrh', base.mul(2).add(side)),
      lateralArea('2πrh', side),
      baseArea('πr^2', base),
    ];
  },
};
