import { Exact } from '../../exact/Exact';
import { ExactVector } from '../ExactVector';
import { surfaceArea, volume } from './measures';
import { onAxis, quarterPoints, ROUND_POSE } from './round';
import type { SolidKind } from './types';

export const torus: SolidKind = {
  name: 'solids.torus',
  title: 'O',
  fields: [
    { key: 'R', name: 'solids.ringRadius', initial: '3', between: ['O', 'tubeCenter'] },
    { key: 'r', name: 'solids.tubeRadius', initial: '1', between: ['tubeCenter', 'B'] },
  ],
  pose: { ...ROUND_POSE, elevation: 37 },
  conflict: ({ R, r }) => (R.compare(r) > 0 ? null : 'solids.ringTooSmall'),
  body: ({ R, r }) => ({
    shape: { kind: 'torus', R, r },
    points: { O: onAxis(0), ...quarterPoints(R.add(r), 0) },
    guides: { tubeCenter: new ExactVector(R, 0, 0) },
    lettered: ['O'],
  }),
  measures: ({ R, r }) => {
    const area = R.mul(r).mul(4).mul(Exact.PI.square());
    return [volume('2π^2Rr^2', area.mul(r).div(2)), surfaceArea('4π^2Rr', area)];
  },
};
