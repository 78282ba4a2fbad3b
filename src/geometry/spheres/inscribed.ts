import { Real } from '../../exact/Real';
import { separated } from '../../notation/expr';
import { math } from '../../notation/math';
import { listOf, phrase } from '../../notation/phrase';
import { equalities, shortForm } from '../../notation/quantity';
import type { Construction } from '../construction/Construction';
import { concluding, cornersAsRead, lengthIs, names, triangleName } from '../construction/wording';
import type { Polyhedron } from '../model/Polyhedron';
import type { Body } from '../model/types';
import { type Axial, axialOf, openAxial, raisedOf } from './axial';
import { type Derivation, drawRightAngled, radiusIs } from './derivation';
import type { Sphere } from './findSphere';

function betweenBases(construction: Construction, sphere: Sphere, axial: Axial): Derivation {
  const centre = construction.point(sphere.centre, 'O');
  const { bottom, top, end } = openAxial(construction, axial, 'inner');
  const foot = construction.point(end.at.add(centre.at.sub(bottom.at)), 'T');
  const polygon = drawRightAngled(construction, [centre, bottom, end, foot]);
  const center = names(centre);
  construction.markRightAngle(centre, foot, end);
  construction.say(
    phrase('spheres.touchesBases', { center, axis: names(bottom, top), equation: lengthIs(centre, bottom) }),
  );
  construction.say(
    phrase('spheres.perpendicularToSide', {
      center,
      foot: names(foot),
      rectangle: names(...polygon),
      equation: math`${names(centre, foot)} = ${lengthIs(bottom, end)}`,
    }),
  );
  construction.say(
    phrase('spheres.touchesAll', {
      equality: math`${names(centre, foot)} = ${names(centre, bottom)}`,
      equation: radiusIs(sphere),
    }),
  );
  return { centre, radiusTo: foot, polygon };
}

function underApex(construction: Construction, sphere: Sphere, axial: Axial): Derivation {
  const { height } = axial;
  const centre = construction.point(sphere.centre, 'O');
  const { bottom, top, end } = openAxial(construction, axial, 'inner');
  const [spoke, slant] = [bottom, top].map(({ at }) => at.distanceTo(end.at));
  // The two tangents from a point are equal, so the foot is as far up the slant as the base's centre is from its end.
  const foot = construction.point(end.at.lerp(top.at, spoke.div(slant)), 'T');
  construction.markRightAngle(centre, foot, top);
  construction.say(
    phrase(axial.base === 'round' ? 'spheres.generatrix' : 'spheres.slantHeight', {
      equation: math`${names(top, end)} = \sqrt{${height}^2+${spoke}^2} = ${slant}`,
    }),
  );
  construction.say(
    phrase('spheres.touchesSlant', {
      center: names(centre),
      axis: names(top, bottom),
      slant: names(top, end),
      foot: names(foot),
      radii: math`${names(centre, foot)} = ${names(centre, bottom)} = R`,
    }),
  );
  construction.say(
    phrase('spheres.similar', {
      small: triangleName(top, foot, centre),
      large: triangleName(top, bottom, end),
      ratios: math`\frac{${names(centre, foot)}}{${names(end, bottom)}} = \frac{${names(top, centre)}}{${names(top, end)}}`,
      equation: math`\frac{R}{${spoke}} = \frac{${height}−R}{${slant}}`,
      result: radiusIs(sphere),
    }),
  );
  return { centre, radiusTo: foot, polygon: drawRightAngled(construction, [top, bottom, end]) };
}

/** In a frustum the sphere's great circle touches three sides of a right trapezoid. */
function inFrustum(construction: Construction, sphere: Sphere, axial: Axial): Derivation {
  const centre = construction.point(sphere.centre, 'O');
  const { bottom, top, end } = openAxial(construction, axial, 'inner');
  const upper = construction.point(raisedOf(axial, end.at), 'N');
  const [low, high, slant] = [
    [bottom, end],
    [top, upper],
    [end, upper],
  ].map(([from, to]) => from.at.distanceTo(to.at));
  const foot = construction.point(end.at.lerp(upper.at, low.div(slant)), 'T');
  construction.markRightAngle(centre, foot, end);
  construction.say(
    phrase('spheres.matchingPoint', { point: names(upper), equation: lengthIs(top, upper) }),
    phrase(axial.base === 'round' ? 'spheres.generatrix' : 'spheres.slantHeight', {
      equation: math`${names(end, upper)} = \sqrt{${axial.height}^2+${low.sub(high).abs()}^2} = ${slant}`,
    }),
  );
  construction.say(
    phrase('spheres.tangentsAddUp', {
      sum: math`${names(end, upper)} = ${names(bottom, end)}+${names(top, upper)}`,
      axis: names(bottom, top),
      slant: names(end, upper),
      foot: names(foot),
      center: names(centre),
      equation: concluding([math`R`, names(centre, foot), math`\frac{1}{2}${names(bottom, top)}`], sphere.radius),
    }),
  );
  return { centre, radiusTo: foot, polygon: drawRightAngled(construction, [top, bottom, end, upper]) };
}

/** The pyramids from the centre to the faces fill the body, and the radius is the height of each. */
function byVolume(construction: Construction, sphere: Sphere, body: Polyhedron): Derivation {
  const centre = construction.point(sphere.centre, 'O');
  const foot = construction.point(
    sphere.centre.add(body.planeOf(body.faces[0]).normal.unit().scale(sphere.radius)),
    'T',
  );
  const areas = body.faces.map((face) => body.area([face]));
  const sum = separated(areas.map(shortForm), '+');
  construction.say(
    phrase('spheres.volumeAndArea', {
      volume: math`V_1 = ${body.volume()}`,
      faces: listOf(body.faces.map((face) => names(...cornersAsRead(construction.model, face)))),
      area: equalities(math`S_1`, sum, math`${Real.sum(areas)}`),
    }),
  );
  construction.say(
    phrase('spheres.byVolume', {
      center: names(centre),
      split: math`V_1 = \frac{1}{3}S_1·R`,
      equation: concluding([math`R`, math`\frac{3V_1}{S_1}`], sphere.radius),
    }),
  );
  return { centre, radiusTo: foot, polygon: [] };
}

/** Writes and draws the textbook's argument for a sphere that has been found. */
export function deriveInscribed(construction: Construction, sphere: Sphere, body: Body): Derivation {
  const axial = axialOf(body);
  if (body.kind === 'polyhedron' && !axial?.inner) return byVolume(construction, sphere, body);
  const { scale } = axial!;
  return (scale.isZero() ? underApex : scale.equals(1) ? betweenBases : inFrustum)(construction, sphere, axial!);
}
