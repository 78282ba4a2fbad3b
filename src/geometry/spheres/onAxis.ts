/** The arguments that put the sphere's centre on the axis through the base's circumcentre. */
import { math } from '../../notation/math';
import { listOf, phrase } from '../../notation/phrase';
import { equalities } from '../../notation/quantity';
import type { Construction } from '../construction/Construction';
import { concluding, factor, lengthIs, names, triangleName } from '../construction/wording';
import type { Point } from '../model/types';
import { Line } from '../space/Line';
import { around } from '../space/polygon';
import { type Axial, basesOf, circumradiusFormula, openAxial, raisedOf, verticesOff } from './axial';
import { type Argument, type Derivation, drawRightAngled, radiusIs } from './derivation';
import type { Sphere } from './findSphere';

/** Ends with Pythagoras, once the centre's distance from the base is known. */
function fromKnownGap(
  construction: Construction,
  sphere: Sphere,
  centre: Point,
  bottom: Point,
  end: Point,
): Derivation {
  const [gap, spoke] = [centre, end].map(({ at }) => at.distanceTo(bottom.at));
  construction.say(
    phrase('spheres.inRightTriangle', {
      triangle: triangleName(centre, bottom, end),
      equation: concluding([math`R`, names(centre, end), math`\sqrt{${gap}^2+${spoke}^2}`], sphere.radius),
    }),
  );
  return { centre, radiusTo: end, polygon: drawRightAngled(construction, [centre, bottom, end]) };
}

/** `end` and `upper` lie on the sphere, level with the points `bottom` and `top` of the axis. */
type TwoLevels = Record<'centre' | 'bottom' | 'end' | 'top' | 'upper', Point>;

function fromTwoLevels(
  construction: Construction,
  sphere: Sphere,
  { centre, bottom, end, top, upper }: TwoLevels,
): Derivation {
  const [height, low, high] = [
    [bottom, top],
    [bottom, end],
    [top, upper],
  ].map(([from, to]) => from.at.distanceTo(to.at));
  const share = Line.through(bottom.at, top.at).shareOf(centre.at);
  const place = share.sign() < 0 ? 'below' : share.compare(1) > 0 ? 'above' : 'between';
  const rest = { below: math`${height}+d`, above: math`d−${factor(height)}`, between: math`${height}−d` }[place];
  construction.join('helper', bottom, top, centre);
  for (const [from, to] of [
    [top, upper],
    [centre, upper],
    [bottom, end],
  ])
    construction.join('helper', from, to);
  if (centre === bottom || centre === top) {
    const polygon = centre === bottom ? [centre, top, upper] : [centre, bottom, end];
    const radii = math`${names(centre, polygon[2])} = \sqrt{${height}^2+${centre === bottom ? high : low}^2} = ${names(centre, centre === bottom ? end : upper)}`;
    construction.say(phrase('spheres.centerOnBase', { radii, center: names(centre), equation: radiusIs(sphere) }));
    return { centre, radiusTo: polygon[2], polygon: drawRightAngled(construction, polygon) };
  }
  construction.say(
    phrase(place === 'between' ? 'spheres.onSegment' : 'spheres.onExtension', {
      point: names(centre),
      line: place === 'below' ? names(top, bottom) : names(bottom, top),
      bottom: names(bottom),
      unknown: math`d`,
    }),
  );
  construction.say(
    phrase('spheres.twoRadii', {
      radii: math`${names(centre, end)} = ${names(centre, upper)} = R`,
      equation: math`R^2 = d^2+${low}^2 = (${rest})^2+${high}^2`,
      gap: math`d = ${centre.at.distanceTo(bottom.at)}`,
      result: radiusIs(sphere),
    }),
  );
  return { centre, radiusTo: end, polygon: drawRightAngled(construction, [centre, bottom, end]) };
}

function betweenBases(construction: Construction, sphere: Sphere, axial: Axial): Derivation {
  const centre = construction.point(sphere.centre, 'O');
  const { bottom, top, end } = openAxial(construction, axial, 'outer');
  if (!axial.scale.equals(1)) {
    const upper = construction.point(raisedOf(axial, end.at), 'N');
    construction.say(phrase('spheres.topRadius', { equation: lengthIs(top, upper) }));
    return fromTwoLevels(construction, sphere, { centre, bottom, end, top, upper });
  }
  construction.say(
    phrase('spheres.centerHalfway', {
      center: names(centre),
      axis: names(bottom, top),
      equation: lengthIs(centre, bottom),
    }),
  );
  return fromKnownGap(construction, sphere, centre, bottom, end);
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
  const inside = sphere.radius.compare(height) < 0;
  const [axis, spoke] = [names(top, bottom), names(bottom, end)];
  const gap = inside ? math`${height}−R` : math`R−${factor(height)}`;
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
      result: radiusIs(sphere),
    }),
  );
  return { centre, radiusTo: end, polygon: drawRightAngled(construction, [centre, bottom, end]) };
}

export const alongAxis = (construction: Construction, sphere: Sphere, axial: Axial): Derivation =>
  (axial.scale.isZero() ? underApex : betweenBases)(construction, sphere, axial);

/** A pyramid with a lateral edge, or else a lateral face, that is perpendicular to its base. */
export const besideAxis: Argument = (construction, sphere, body) => {
  const ways = basesOf(body).flatMap((face) => {
    const [apex, ...more] = verticesOff(body, face);
    const plane = body.planeOf(face);
    return more.length > 0 ? [] : { plane, places: body.cornersOf(face).reverse(), apex, foot: plane.project(apex) };
  });
  const onEdge = ways.find(({ places, foot }) => places.some((at) => at.equals(foot)));
  const way =
    onEdge ?? ways.find(({ places, foot }) => around(places).some((side) => Line.through(...side).contains(foot)));
  if (!way) return null;
  const centre = construction.point(sphere.centre, 'O');
  const bottom = construction.point(way.plane.project(sphere.centre), 'O1');
  const [upper, foot, ...corners] = [way.apex, way.foot, ...way.places].map((at) => construction.point(at, 'H'));
  const end = onEdge ? foot : corners[0];
  const plane = names(...corners);
  const equation = equalities(names(bottom, end), circumradiusFormula(corners), math`${bottom.at.distanceTo(end.at)}`);
  construction.say(phrase('spheres.circumcircle', { plane, point: names(bottom), equation, center: names(centre) }));
  construction.join('helper', upper, foot);
  const height = phrase('spheres.height', {
    point: names(upper),
    plane,
    foot: names(foot),
    equation: lengthIs(upper, foot),
  });
  if (onEdge) {
    construction.join('helper', centre, upper);
    construction.say(
      height,
      phrase('measure.because', {
        cause: math`${names(centre, upper)} = ${names(centre, foot)}`,
        effect: math`${names(centre, bottom)} = \frac{1}{2}${names(upper, foot)} = ${centre.at.distanceTo(bottom.at)}`,
      }),
    );
    return fromKnownGap(construction, sphere, centre, bottom, end);
  }
  const top = construction.point(bottom.at.add(upper.at.sub(foot.at)), 'O2');
  construction.join('helper', bottom, foot);
  construction.say(
    height,
    phrase('spheres.levelWithApex', {
      point: names(upper),
      foot: names(top),
      sizes: listOf([lengthIs(bottom, top), math`${names(top, upper)} = ${lengthIs(bottom, foot)}`]),
    }),
  );
  return fromTwoLevels(construction, sphere, { centre, bottom, end, top, upper });
};
