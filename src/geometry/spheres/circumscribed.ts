import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { shortForm } from '../../notation/quantity';
import { asFactor } from '../../notation/realExpr';
import type { Construction } from '../construction/Construction';
import { lengthIs, names, triangleName } from '../construction/wording';
import { pointAt } from '../model/points';
import type { Point } from '../model/types';
import { Vector } from '../space/Vector';
import { type Axial, axialOf, openAxial } from './axial';
import { type Derivation, drawRightAngled } from './derivation';
import type { Sphere } from './findSphere';

/** A box's space diagonal is a diameter. Null for any other body. */
function throughDiagonal(construction: Construction, sphere: Sphere, { pointed, corners }: Axial): Derivation | null {
  if (pointed || corners.length !== 4 || !corners[0].sub(corners[1]).isPerpendicularTo(corners[2].sub(corners[1])))
    return null;
  const [first, second, third] = corners.map((at) => construction.point(at, 'Q'));
  const farEnd = pointAt(construction.model, sphere.centre.scale(2).sub(third.at));
  if (!farEnd?.at.sub(first.at).isParallelTo(new Vector(0, 0, 1))) return null;
  const far = construction.point(farEnd.at, 'Q');
  const centre = construction.point(sphere.centre, 'O');
  const length = (from: Point, to: Point) => from.at.distanceTo(to.at);
  const hypotenuse = (from: Point, corner: Point, to: Point) =>
    phrase('spheres.inRightTriangle', {
      triangle: triangleName(from, corner, to),
      equation: math`${names(from, to)} = \sqrt{${length(from, corner)}^2+${length(corner, to)}^2} = ${length(from, to)}`,
    });
  const diagonal = names(far, third);
  construction.say(phrase('spheres.diagonalIsDiameter', { diagonal, center: names(centre) }));
  construction.say(hypotenuse(first, second, third));
  construction.say(hypotenuse(far, first, third));
  construction.say(phrase('spheres.so', { equation: math`R = \frac{1}{2}${diagonal} = ${sphere.radius}` }));
  return { centre, radiusTo: third, polygon: drawRightAngled(construction, [far, first, third]) };
}

function betweenBases(construction: Construction, sphere: Sphere, axial: Axial): Derivation {
  const centre = construction.point(sphere.centre, 'O');
  const { bottom, top, end } = openAxial(construction, axial, 'outer');
  const [half, spoke] = [axial.height.div(2), bottom.at.distanceTo(end.at)];
  construction.say(
    phrase('spheres.centerHalfway', {
      center: names(centre),
      axis: names(bottom, top),
      equation: lengthIs(centre, bottom),
    }),
  );
  construction.say(
    phrase('spheres.inRightTriangle', {
      triangle: triangleName(centre, bottom, end),
      equation: math`R = ${names(centre, end)} = \sqrt{${half}^2+${spoke}^2} = ${sphere.radius}`,
    }),
  );
  return { centre, radiusTo: end, polygon: drawRightAngled(construction, [centre, bottom, end]) };
}

function underApex(construction: Construction, sphere: Sphere, axial: Axial): Derivation {
  const { height } = axial;
  const centre = construction.point(sphere.centre, 'O');
  const { bottom, top, end } = openAxial(construction, axial, 'outer');
  const radii = math`${names(centre, top)} = ${names(centre, end)}`;
  if (centre === bottom) {
    construction.say(phrase('spheres.centerOnBase', { radii, center: names(centre), equation: math`R = ${height}` }));
    return { centre, radiusTo: end, polygon: drawRightAngled(construction, [top, centre, end]) };
  }
  const inside = sphere.centre.z.sign() > 0;
  const [axis, spoke] = [names(top, bottom), names(bottom, end)];
  const gap = inside ? math`${height}−R` : math`R−${asFactor(shortForm(height))}`;
  construction.join('helper', top, bottom, centre);
  construction.say(
    phrase(inside ? 'spheres.centerInside' : 'spheres.centerOutside', {
      comparison: inside ? math`${axis} > ${spoke}` : math`${axis} < ${spoke}`,
      center: names(centre),
      axis,
      radii: math`${radii} = R`,
      gap: math`${names(centre, bottom)} = ${gap}`,
    }),
  );
  construction.say(
    phrase('spheres.solveInRightTriangle', {
      triangle: triangleName(centre, bottom, end),
      equation: math`R^2 = (${gap})^2+${bottom.at.distanceTo(end.at)}^2`,
      result: math`R = ${sphere.radius}`,
    }),
  );
  return { centre, radiusTo: end, polygon: drawRightAngled(construction, [centre, bottom, end]) };
}

function byEqualDistances(construction: Construction, sphere: Sphere): Derivation {
  const centre = construction.point(sphere.centre, 'O');
  const all = [...construction.model.points.values()];
  const onSphere = all.find(({ at }) => at.distanceSquaredTo(centre.at).equals(sphere.radius.square()))!;
  const end = construction.point(onSphere.at, 'Q');
  construction.say(
    phrase('spheres.equalDistances', { center: names(centre), equation: math`R = ${lengthIs(centre, end)}` }),
  );
  return { centre, radiusTo: end, polygon: [] };
}

/** Writes and draws the textbook's argument for a sphere that has been found, where one fits. */
export function deriveCircumscribed(construction: Construction, sphere: Sphere): Derivation {
  const axial = axialOf(construction.model.body);
  if (!axial) return byEqualDistances(construction, sphere);
  if (axial.pointed) return underApex(construction, sphere, axial);
  return throughDiagonal(construction, sphere, axial) ?? betweenBases(construction, sphere, axial);
}
