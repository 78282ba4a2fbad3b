import { points } from '../../notation/expr';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { ExactVector } from '../ExactVector';
import type { Solid } from '../solids/registry';
import { above, openingSteps, type Axial, type Spoke } from './axial';
import type { NoSphere, Sphere } from './types';

const O = points('O');
const T = points('T');

function betweenBases(solid: Solid, axial: Axial, inner: Spoke): Sphere | NoSphere {
  const { height, round } = axial;
  const radius = inner.length;
  if (!radius.mul(2).equals(height)) {
    const values = { height: math`${height}`, diameter: math`${radius.mul(2)}` };
    return { reason: phrase(round ? 'spheres.heightNotDiameter' : 'spheres.heightNotInnerDiameter', values) };
  }
  const polygon = ['O', 'O1', inner.name, 'T'];
  return {
    radius,
    steps: [
      ...openingSteps(axial, solid, inner),
      phrase('spheres.touchesBases', { center: O, axis: points('O1', 'O2'), equation: math`OO_1 = ${radius}` }),
      phrase('spheres.perpendicularToSide', {
        center: O,
        foot: T,
        rectangle: points(...polygon),
        equation: math`OT = ${points('O1', inner.name)} = ${radius}`,
      }),
      phrase('spheres.touchesAll', { equality: math`OT = OO_1`, equation: math`R = ${radius}` }),
    ],
    points: {
      O: above(axial, radius),
      O1: axial.baseCenter,
      O2: above(axial, height),
      [inner.name]: inner.at,
      T: inner.at.add(new ExactVector(0, 0, radius)),
    },
    polygon,
    rightAngles: [
      ['O', 'O1', inner.name],
      ['O', 'T', inner.name],
    ],
    segments: [['O', 'O2']],
    radiusTo: 'T',
  };
}

function underApex(solid: Solid, axial: Axial, inner: Spoke, apex: string): Sphere {
  const { height, round } = axial;
  const slant = height.square().add(inner.length.square()).sqrt();
  const radius = height.mul(inner.length).div(inner.length.add(slant));
  const slantLine = points(apex, inner.name);
  return {
    radius,
    steps: [
      ...openingSteps(axial, solid, inner),
      phrase(round ? 'spheres.generatrix' : 'spheres.slantHeight', {
        equation: math`${slantLine} = \sqrt{${height}^2+${inner.length}^2} = ${slant}`,
      }),
      phrase('spheres.touchesSlant', {
        center: O,
        axis: points(apex, 'O1'),
        slant: slantLine,
        foot: T,
        radii: math`OT = OO_1 = R`,
      }),
      phrase('spheres.similar', {
        small: points(apex, 'T', 'O'),
        large: points(apex, 'O1', inner.name),
        ratios: math`\frac{OT}{${points(inner.name, 'O1')}} = \frac{${points(apex, 'O')}}{${slantLine}}`,
        equation: math`\frac{R}{${inner.length}} = \frac{${height}−R}{${slant}}`,
        result: math`R = ${radius}`,
      }),
    ],
    points: {
      O: above(axial, radius),
      O1: axial.baseCenter,
      [inner.name]: inner.at,
      // The two tangents from a point are equal, so T is as far up the slant as O₁ is from its foot.
      T: inner.at.lerp(above(axial, height), inner.length.div(slant)),
    },
    polygon: [apex, 'O1', inner.name],
    rightAngles: [
      [apex, 'O1', inner.name],
      ['O', 'T', apex],
    ],
    segments: [],
    radiusTo: 'T',
  };
}

export function inscribed(solid: Solid, axial: Axial): Sphere | NoSphere {
  const { inner, apex } = axial;
  if (!inner) return { reason: phrase('spheres.noCircleInBase') };
  return apex ? underApex(solid, axial, inner, apex) : betweenBases(solid, axial, inner);
}
