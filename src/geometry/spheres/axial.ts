import type { Real } from '../../exact/Real';
import { type Expr, row } from '../../notation/expr';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { equalities } from '../../notation/quantity';
import type { Construction } from '../construction/Construction';
import { lengthIs, names } from '../construction/wording';
import type { Face, Polyhedron } from '../model/Polyhedron';
import type { Body, Point } from '../model/types';
import { around, circumcentre } from '../space/polygon';
import { Vector } from '../space/Vector';

/** A body that stands upright round an axis, reduced to what the textbook's arguments for its spheres need. */
export interface Axial {
  /** The centre of the circle round the base. */
  baseCentre: Vector;
  /** The apex, or the centre of the second base. */
  topCentre: Vector;
  height: Real;
  /** The second base's size as a multiple of the first's: 0 for an apex, and 1 for a prism or cylinder. */
  scale: Real;
  base: 'round' | 'regular' | 'cyclic';
  /** A point of the base's circle. */
  outer: Vector;
  /** Where a circle about the same centre touches the base's edge. Null if none touches every edge. */
  inner: Vector | null;
  /** The base's vertices in order, if it has any. */
  corners: Vector[];
}

/** The point of the second base that matches one of the first. */
export const raisedOf = ({ baseCentre, topCentre, scale }: Axial, at: Vector): Vector =>
  topCentre.add(at.sub(baseCentre).scale(scale));

export const isBox = ({ scale, corners: [a, b, c, ...rest] }: Axial): boolean =>
  scale.equals(1) && rest.length === 1 && a.add(c).equals(b.add(rest[0]));

const allEqual = (values: Real[]) => values.every((value) => value.equals(values[0]));

/** The centre of the circle through all of a polygon's corners, if there is one. */
export function cyclicCentre(corners: readonly Vector[]): Vector | null {
  const centre = circumcentre(corners[0], corners[1], corners[2]);
  return centre.isDefined() && allEqual(corners.slice(2).map((corner) => corner.distanceSquaredTo(centre)))
    ? centre
    : null;
}

/** The faces that may serve as the base: any of a tetrahedron's, and else the one that the body stands on. */
export const basesOf = ({ faces }: Polyhedron): readonly Face[] => (faces.length === 4 ? faces : faces.slice(0, 1));

export const verticesOff = ({ vertices }: Polyhedron, { corners }: Face): Vector[] =>
  Object.entries(vertices).flatMap(([id, at]) => (corners.includes(id) ? [] : at));

export function axialOn(body: Polyhedron, base: Face): Axial | null {
  const corners = body.cornersOf(base).reverse();
  const raised = verticesOff(body, base);
  const baseCentre = cyclicCentre(corners);
  if (!baseCentre || (raised.length !== 1 && raised.length !== corners.length)) return null;
  const topCentre = raised.length === 1 ? raised[0] : circumcentre(raised[0], raised[1], raised[2]);
  if (!topCentre.isDefined() || !topCentre.sub(baseCentre).isParallelTo(body.planeOf(base).normal)) return null;
  const regular = allEqual(around(corners).map(([from, to]) => from.distanceSquaredTo(to)));
  const axial: Axial = {
    baseCentre,
    topCentre,
    height: topCentre.distanceTo(baseCentre),
    scale: raised[0].distanceSquaredTo(topCentre).div(corners[0].distanceSquaredTo(baseCentre)).sqrt(),
    base: regular ? 'regular' : 'cyclic',
    outer: corners[0],
    inner: regular ? Vector.mean(corners.slice(1, 3)) : null,
    corners,
  };
  const matching = corners.map((corner) => raisedOf(axial, corner));
  return matching.every((at) => raised.some((vertex) => vertex.equals(at))) ? axial : null;
}

/** Null unless the body is one as it stands. */
export function axialOf(body: Body): Axial | null {
  if (body.kind === 'polyhedron') return axialOn(body, body.faces[0]);
  if (body.kind !== 'revolved') return null;
  const { baseRadius, topRadius, height } = body;
  const rim = new Vector(baseRadius, 0, 0);
  const axis = { baseCentre: Vector.ZERO, topCentre: new Vector(0, 0, height), height };
  return { ...axis, scale: topRadius.div(baseRadius), base: 'round', outer: rim, inner: rim, corners: [] };
}

/** The radius of the circle round a polygon: half of a diameter if it has one, and else by the law of sines. */
export function circumradiusFormula(corners: readonly Point[]): Expr {
  const angles = corners.map((corner, i) => [corners.at(i - 1)!, corner, corners[(i + 1) % corners.length]]);
  const right = angles.find(([from, { at }, to]) => from.at.sub(at).isPerpendicularTo(to.at.sub(at)));
  const [from, corner, to] = right ?? angles[1];
  return right
    ? math`\frac{1}{2}${names(from, to)}`
    : math`\frac{${names(from, to)}}{2\sin ∠${names(from, corner, to)}}`;
}

/** Names the axis and gives its length, then the radius from the base's centre to `outer` or `inner`. */
export function openAxial(construction: Construction, axial: Axial, spoke: 'outer' | 'inner') {
  const { scale, base } = axial;
  const corners = axial.corners.map((at) => construction.point(at, 'Q'));
  const bottom = construction.point(axial.baseCentre, 'O1');
  const top = construction.point(axial.topCentre, 'O2');
  const end = construction.point(axial[spoke]!, 'M');
  construction.join('helper', bottom, top);
  const centre = phrase(`spheres.centreOf.${base}`);
  const named =
    base === 'round' ? phrase('spheres.theBase') : phrase('spheres.namedBase', { corners: names(...corners) });
  construction.say(
    scale.isZero()
      ? phrase('spheres.base', { base: named, centre, point: names(bottom), equation: lengthIs(top, bottom) })
      : phrase('spheres.bases', { centre, bottom: names(bottom), top: names(top), equation: lengthIs(bottom, top) }),
  );
  if (base === 'round') {
    construction.say(phrase('spheres.baseRadius', { point: names(end), equation: lengthIs(bottom, end) }));
    return { bottom, top, end };
  }
  const [from, to] = spoke === 'outer' ? corners : corners.slice(1);
  const radius = bottom.at.distanceTo(end.at);
  const share = radius.div(from.at.distanceTo(to.at));
  const inEdges = share.exact?.terms.length === 1 ? [math`${share.equals(1) ? row([]) : share}${names(from, to)}`] : [];
  const values = {
    point: names(end),
    side: names(from, to),
    equation: equalities(
      names(bottom, end),
      ...(base === 'regular' ? inEdges : [circumradiusFormula(corners)]),
      math`${radius}`,
    ),
  };
  construction.say(phrase(spoke === 'outer' ? 'spheres.baseCircumradius' : 'spheres.baseApothem', values));
  return { bottom, top, end };
}
