import { Real } from '../../exact/Real';
import { revolvedModel, sphereModel, torusModel } from '../model/bodies';
import { Vector } from '../space/Vector';
import {
  baseArea,
  circumference,
  FRUSTUM,
  hypotenuse,
  lateralArea,
  PRISM,
  PYRAMID,
  surfaceArea,
  topArea,
  volume,
} from './measures';
import { footInLarger } from './regular';
import type { Formula, SolidKind } from './types';

const diameter = (source: string): Formula => ({
  key: 'diameter',
  name: 'solids.diameter',
  symbol: 'd',
  source,
  length: { between: ['A', 'B'] },
});

const sectorAngle = (source: string): Formula => ({
  key: 'sectorAngleDeg',
  name: 'solids.sectorAngle',
  shortName: 'solids.centralAngle',
  symbol: 'θ',
  source,
  unit: 'degree',
  lit: ['side'],
});

const axialArea = (source: string, ...section: string[]): Formula => ({
  key: 'axialArea',
  name: 'solids.axialArea',
  symbol: 'S',
  source,
  section,
});

export const cylinder: SolidKind = {
  name: 'solids.cylinder',
  round: 'cylinder',
  title: [['O', 'O1']],
  fields: [
    { key: 'r', name: 'solids.baseRadius', initial: '1', between: ['O', 'B'] },
    { key: 'h', name: 'solids.height', initial: '2', between: ['O', 'O1'] },
  ],
  model: ({ r, h }) => revolvedModel(r, r, h),
  formulas: [
    PRISM.volume('πr^2h'),
    PRISM.surfaceArea('2πrh+2πr^2'),
    lateralArea('2πrh'),
    baseArea('πr^2'),
    axialArea('2rh'),
  ],
  otherGivens: [diameter('2r'), circumference('2πr')],
};

export const cone: SolidKind = {
  name: 'solids.cone',
  round: 'cone',
  title: [['P', 'O']],
  fields: [
    { key: 'r', name: 'solids.baseRadius', initial: '3', between: ['O', 'B'] },
    { key: 'h', name: 'solids.height', initial: '4', between: ['P', 'O'], triangle: ['P', 'O', 'B'] },
  ],
  model: ({ r, h }) => revolvedModel(r, Real.ZERO, h),
  formulas: [
    PYRAMID.volume('\\frac{1}{3}πr^2h'),
    PYRAMID.surfaceArea('πrl+πr^2'),
    { ...hypotenuse('generatrix', '\\sqrt{r^2+h^2}', ['P', 'O', 'B']), exceeds: ['r', 'h'] },
    { ...lateralArea('πrl'), exceeds: ['baseArea'] },
    baseArea('πr^2'),
    sectorAngle('\\frac{r}{l}×360°'),
    axialArea('\\frac{1}{2}×2rh', 'slantHeight'),
  ],
  otherGivens: cylinder.otherGivens,
};

export const coneFrustum: SolidKind = {
  name: 'solids.coneFrustum',
  round: 'coneFrustum',
  title: [['O', 'O1']],
  fields: [
    { key: 'R', name: 'solids.lowerRadius', initial: '5', between: ['O', 'B'] },
    { key: 'r', name: 'solids.upperRadius', initial: '2', between: ['O1', 'B1'], vanishes: true },
    { key: 'h', name: 'solids.height', initial: '4', between: ['O1', 'O'] },
  ],
  becomes: ({ R, r }) => (R.equals(r) ? 'solids.cylinder' : null),
  model: ({ R, r, h }) => revolvedModel(R, r, h),
  guides: ({ R, r, h }) => ({ H: footInLarger(new Vector(R, 0, 0), new Vector(r, 0, h), r.compare(R) > 0) }),
  formulas: [
    FRUSTUM.volume('\\frac{1}{3}π(R^2+Rr+r^2)h'),
    FRUSTUM.surfaceArea('π(R+r)l+πR^2+πr^2'),
    { ...hypotenuse('generatrix', '\\sqrt{h^2+(R−r)^2}', ['B1', 'H', 'B']), leg: 'solids.legs.radii' },
    lateralArea('π(R+r)l'),
    { ...baseArea('πR^2'), name: 'solids.lowerArea' },
    topArea('πr^2'),
    sectorAngle('\\frac{|R−r|}{l}×360°'),
    axialArea('\\frac{1}{2}(2R+2r)h', 'slantHeight'),
  ],
  otherGivens: [
    { ...diameter('2R'), name: 'solids.lowerDiameter' },
    { key: 'topDiameter', name: 'solids.upperDiameter', symbol: 'd′', source: '2r', length: { between: ['A1', 'B1'] } },
    ...FRUSTUM.circumferences('2πR', '2πr'),
  ],
};

export const sphere: SolidKind = {
  name: 'solids.sphere',
  round: 'sphere',
  title: [['O']],
  fields: [{ key: 'r', letter: 'R', name: 'solids.radius', initial: '2', between: ['O', 'B'] }],
  model: ({ r }) => sphereModel(r),
  formulas: [volume('\\frac{4}{3}πR^3'), surfaceArea('4πR^2'), axialArea('πR^2')],
  otherGivens: [diameter('2R'), { ...circumference('2πR'), name: 'solids.greatCircle' }],
};

export const torus: SolidKind = {
  name: 'solids.torus',
  round: 'torus',
  title: [['O']],
  fields: [
    { key: 'R', name: 'solids.ringRadius', initial: '3', between: ['O', 'M'] },
    { key: 'r', name: 'solids.tubeRadius', initial: '1', between: ['M', 'B'] },
  ],
  conflict: ({ R, r }) => (R.compare(r) > 0 ? null : 'solids.ringTooSmall'),
  model: ({ R, r }) => torusModel(R, r),
  guides: ({ R }) => ({ M: new Vector(R, 0, 0) }),
  formulas: [volume('2π^2Rr^2'), surfaceArea('4π^2Rr'), axialArea('2πr^2', 'R')],
};
