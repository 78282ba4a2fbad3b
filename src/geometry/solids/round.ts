import { Real } from '../../exact/Real';
import { revolvedModel, sphereModel, torusModel } from '../model/bodies';
import { Vector } from '../space/Vector';
import { baseArea, lateralArea, surfaceArea, volume } from './formulas';
import type { SolidKind } from './types';

export const cylinder: SolidKind = {
  name: 'solids.cylinder',
  title: [['O', 'O1']],
  fields: [
    { key: 'r', name: 'solids.baseRadius', initial: '1', between: ['O', 'B'] },
    { key: 'h', name: 'solids.height', initial: '2', between: ['O', 'O1'] },
  ],
  model: ({ r, h }) => revolvedModel(r, r, h),
  formulas: [volume('πr^2h'), surfaceArea('2πr^2+2πrh'), lateralArea('2πrh'), baseArea('πr^2')],
};

export const cone: SolidKind = {
  name: 'solids.cone',
  title: [['P', 'O']],
  fields: [
    { key: 'r', name: 'solids.baseRadius', initial: '3', between: ['O', 'B'] },
    { key: 'h', name: 'solids.height', initial: '4', between: ['P', 'O'], triangle: ['P', 'O', 'B'] },
  ],
  model: ({ r, h }) => revolvedModel(r, Real.ZERO, h),
  formulas: [
    volume('\\frac{1}{3}πr^2h'),
    surfaceArea('πr^2+πrl'),
    {
      key: 'slantHeight',
      name: 'solids.generatrix',
      symbol: 'l',
      source: '\\sqrt{r^2+h^2}',
      length: { between: ['P', 'B'], triangle: ['P', 'O', 'B'] },
    },
    lateralArea('πrl'),
    baseArea('πr^2'),
    {
      key: 'sectorAngleDeg',
      name: 'solids.sectorAngle',
      symbol: 'θ',
      source: '\\frac{r}{l}×360°',
      unit: 'degree',
      lit: ['side'],
    },
  ],
};

export const sphere: SolidKind = {
  name: 'solids.sphere',
  title: [['O']],
  fields: [{ key: 'r', letter: 'R', name: 'solids.radius', initial: '2', between: ['O', 'B'] }],
  model: ({ r }) => sphereModel(r),
  formulas: [volume('\\frac{4}{3}πR^3'), surfaceArea('4πR^2')],
};

export const torus: SolidKind = {
  name: 'solids.torus',
  title: [['O']],
  fields: [
    { key: 'R', name: 'solids.ringRadius', initial: '3', between: ['O', 'M'] },
    { key: 'r', name: 'solids.tubeRadius', initial: '1', between: ['M', 'B'] },
  ],
  conflict: ({ R, r }) => (R.compare(r) > 0 ? null : 'solids.ringTooSmall'),
  model: ({ R, r }) => torusModel(R, r),
  guides: ({ R }) => ({ M: new Vector(R, 0, 0) }),
  formulas: [volume('2π^2Rr^2'), surfaceArea('4π^2Rr')],
};
