import { points } from '../../notation/expr';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import type { Solid } from '../solids/registry';
import { above, baseOf, openingSteps, type Axial } from './axial';
import type { Sphere } from './types';

const O = points('O');

/** A box's space diagonal is a diameter. Null for a solid in which no vertex lies opposite another. */
function throughDiagonal({ shape }: Solid, axial: Axial): Sphere | null {
  if (shape.kind !== 'polyhedron') return null;
  const center = above(axial, axial.height.div(2));
  const { vertices } = shape;
  const [first, second, third] = baseOf(shape);
  const mirrored = center.scale(2).sub(vertices[third]);
  const far = Object.keys(vertices).find((name) => vertices[name].equals(mirrored));
  if (!far) return null;
  const length = (from: string, to: string) => vertices[from].distanceTo(vertices[to]);
  const hypotenuse = (from: string, corner: string, to: string) =>
    phrase('spheres.inRightTriangle', {
      triangle: points(from, corner, to),
      equation: math`${points(from, to)} = \sqrt{${length(from, corner)}^2+${length(corner, to)}^2} = ${length(from, to)}`,
    });
  const diagonal = points(far, third);
  const radius = length(far, third).div(2);
  return {
    radius,
    steps: [
      phrase('spheres.diagonalIsDiameter', { diagonal, center: O }),
      hypotenuse(first, second, third),
      hypotenuse(far, first, third),
      phrase('spheres.so', { equation: math`R = \frac{1}{2}${diagonal} = ${radius}` }),
    ],
    points: { O: center },
    polygon: [far, first, third],
    rightAngles: [[far, first, third]],
    segments: [],
    radiusTo: third,
  };
}

function betweenBases(solid: Solid, axial: Axial): Sphere {
  const { outer, height } = axial;
  const half = height.div(2);
  const radius = half.square().add(outer.length.square()).sqrt();
  const polygon: [string, string, string] = ['O', 'O1', outer.name];
  return {
    radius,
    steps: [
      ...openingSteps(axial, solid, outer),
      phrase('spheres.centerHalfway', { center: O, axis: points('O1', 'O2'), equation: math`OO_1 = ${half}` }),
      phrase('spheres.inRightTriangle', {
        triangle: points(...polygon),
        equation: math`R = ${points('O', outer.name)} = \sqrt{${half}^2+${outer.length}^2} = ${radius}`,
      }),
    ],
    points: { O: above(axial, half), O1: axial.baseCenter, O2: above(axial, height), [outer.name]: outer.at },
    polygon,
    rightAngles: [polygon],
    segments: [['O', 'O2']],
    radiusTo: outer.name,
  };
}

/** The base's own centre is as far from the apex as from the rim, so it takes the letter O. */
function centeredOnBase({ outer, baseCenter, height, round }: Axial, apex: string): Sphere {
  const polygon: [string, string, string] = [apex, 'O', outer.name];
  const equation = math`${points('O', apex)} = ${points('O', outer.name)} = ${height}`;
  return {
    radius: height,
    steps: [
      phrase(round ? 'spheres.roundBaseIsCenter' : 'spheres.baseIsCenter', { center: O, equation }),
      phrase('spheres.centerOnBase', { center: O, equation: math`R = ${height}` }),
    ],
    points: { O: baseCenter, [outer.name]: outer.at },
    polygon,
    rightAngles: [polygon],
    segments: [],
    radiusTo: outer.name,
  };
}

function underApex(solid: Solid, axial: Axial, apex: string): Sphere {
  const { outer, height } = axial;
  const steepness = height.compare(outer.length);
  if (steepness === 0) return centeredOnBase(axial, apex);
  const inside = steepness > 0;
  const radius = height.square().add(outer.length.square()).div(height.mul(2));
  const axis = points(apex, 'O1');
  const spoke = points('O1', outer.name);
  const gap = inside ? math`${height}−R` : math`R−${height}`;
  const polygon: [string, string, string] = ['O', 'O1', outer.name];
  return {
    radius,
    steps: [
      ...openingSteps(axial, solid, outer),
      phrase(inside ? 'spheres.centerInside' : 'spheres.centerOutside', {
        comparison: inside ? math`${axis} > ${spoke}` : math`${axis} < ${spoke}`,
        center: O,
        axis,
        radii: math`${points('O', apex)} = ${points('O', outer.name)} = R`,
        gap: math`OO_1 = ${gap}`,
      }),
      phrase('spheres.solveInRightTriangle', {
        triangle: points(...polygon),
        equation: math`R^2 = (${gap})^2+${outer.length}^2`,
        result: math`R = ${radius}`,
      }),
    ],
    points: { O: above(axial, height.sub(radius)), O1: axial.baseCenter, [outer.name]: outer.at },
    polygon,
    rightAngles: [polygon],
    segments: [[apex, inside ? 'O' : 'O1']],
    radiusTo: outer.name,
  };
}

export const circumscribed = (solid: Solid, axial: Axial): Sphere =>
  axial.apex ? underApex(solid, axial, axial.apex) : (throughDiagonal(solid, axial) ?? betweenBases(solid, axial));
