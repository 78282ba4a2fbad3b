import { Exact } from '../../exact/Exact';
import { surfaceArea, volume } from './measures';
import { onAxis, quarterPoints, ROUND_POSE } from './round';
import type { SolidKind } from './types';

export const sphereArea = (r: Exact): Exact => r.square().mul(4).mul(Exact.PI);
export const sphereVolume = (r: Exact): Exact => sphereArea(r).mul(r).div(3);

export const sphere: SolidKind = {
  name: 'solids.sphere',
  title: 'O',
  fields: [{ key: 'r', name: 'solids.radius', initial: '2', between: ['O', 'B'] }],
  pose: ROUND_POSE,
  body: ({ r }) => ({
    shape: { kind: 'sphere', r },
    points: { O: onAxis(0), N: onAxis(r), S: onAxis(r.neg()), ...quarterPoints(r, 0) },
    lettered: ['O'],
  }),
  measures: ({ r }) => [volume('\\frac{4}{3}πr^3', sphereVolume(r)), surfaceArea('4πr^2', sphereArea(r))],
};
