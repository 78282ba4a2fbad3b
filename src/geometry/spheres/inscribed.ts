import { Real } from '../../exact/Real';
import { math } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import { shortForm } from '../../notation/quantity';
import { asFactor } from '../../notation/realExpr';
import type { Construction } from '../construction/Construction';
import { lengthIs, names, triangleName } from '../construction/wording';
import type { Body } from '../model/types';
import { Plane } from '../space/Plane';
import { Vector } from '../space/Vector';
import { type Axial, axialOf, openAxial } from './axial';
import { type Derivation, drawRightAngled } from './derivation';
import type { Sphere } from './findSphere';

function betweenBases(construction: Construction, sphere: Sphere, axial: Axial): Derivation {
  const centre = construction.point(sphere.centre, 'O');
  const { bottom, top, end } = openAxial(construction, axial, 'inner');
  const foot = construction.point(end.at.add(new Vector(0, 0, sphere.radius)), 'T');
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
      equation: math`R = ${sphere.radius}`,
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
      result: math`R = ${sphere.radius}`,
    }),
  );
  return { centre, radiusTo: foot, polygon: drawRightAngled(construction, [top, bottom, end]) };
}

/** The pyramids from the centre to the faces fill the body, and the radius is the height of each. */
function byVolume(construction: Construction, sphere: Sphere): Derivation {
  const { body } = construction.model;
  const centre = construction.point(sphere.centre, 'O');
  const base = body.kind === 'polyhedron' ? body.planeOf(body.faces[0]) : new Plane(new Vector(0, 0, 1), Real.ZERO);
  const foot = construction.point(base.project(centre.at), 'T');
  const values = { center: names(centre), equation: math`R = ${lengthIs(centre, foot)}` };
  if (body.kind !== 'polyhedron') construction.say(phrase('spheres.equalDistancesToFaces', values));
  else {
    const equation = math`R = \frac{3×${asFactor(shortForm(body.volume()))}}{${body.area()}} = ${sphere.radius}`;
    construction.say(phrase('spheres.byVolume', { ...values, equation }));
  }
  return { centre, radiusTo: foot, polygon: [] };
}

/** Writes and draws the textbook's argument for a sphere that has been found. */
export function deriveInscribed(construction: Construction, sphere: Sphere): Derivation {
  const axial = axialOf(construction.model.body);
  if (!axial?.inner) return byVolume(construction, sphere);
  return (axial.pointed ? underApex : betweenBases)(construction, sphere, axial);
}

/** Why a body has no inscribed sphere. */
export function whyNoneInscribed(body: Body): Phrase {
  const axial = axialOf(body);
  if (!axial?.inner) return phrase('spheres.noneInscribed');
  const values = { height: math`${axial.height}`, diameter: math`${axial.inner.distanceTo(axial.baseCentre).mul(2)}` };
  return phrase(axial.base === 'round' ? 'spheres.heightNotDiameter' : 'spheres.heightNotInnerDiameter', values);
}
