import type { Real } from '../../exact/Real';
import { row } from '../../notation/expr';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { equalities } from '../../notation/quantity';
import type { Construction } from '../construction/Construction';
import { lengthIs, names } from '../construction/wording';
import type { Polyhedron } from '../model/Polyhedron';
import type { Body } from '../model/types';
import { around, circumcentre } from '../space/polygon';
import { Vector } from '../space/Vector';

/** A body that stands upright round an axis, reduced to what the textbook's arguments for its spheres need. */
export interface Axial {
  /** The centre of the circle round the base. */
  baseCentre: Vector;
  height: Real;
  /** False where the body ends in a second base like the first. */
  pointed: boolean;
  base: 'round' | 'regular' | 'cyclic';
  /** A point of that circle. */
  outer: Vector;
  /** Where a circle about the same centre touches the base's edge. Null if none touches every edge. */
  inner: Vector | null;
  /** The base's vertices in order, if it has any. */
  corners: Vector[];
}

export const above = ({ baseCentre }: Axial, height: Real): Vector => baseCentre.add(new Vector(0, 0, height));

function polyhedronAxial(body: Polyhedron): Axial | null {
  const [base] = body.faces;
  const corners = body.cornersOf(base).reverse();
  const raised = Object.entries(body.vertices).flatMap(([id, at]) => (base.corners.includes(id) ? [] : at));
  const baseCentre = circumcentre(corners[0], corners[1], corners[2]);
  const height = raised[0].z;
  const pointed = raised.length === 1;
  const upright = (pointed ? [baseCentre] : corners).map((foot) => foot.add(new Vector(0, 0, height)));
  const allEqual = (values: Real[]) => values.every((value) => value.equals(values[0]));
  const isAxial =
    corners.every(({ z }) => z.isZero()) &&
    allEqual(corners.map((corner) => corner.distanceSquaredTo(baseCentre))) &&
    raised.length === upright.length &&
    upright.every((at) => raised.some((vertex) => vertex.equals(at)));
  if (!isAxial) return null;
  const regular = allEqual(around(corners).map(([from, to]) => from.distanceSquaredTo(to)));
  const inner = regular ? Vector.mean(corners.slice(1, 3)) : null;
  return { baseCentre, height, pointed, base: regular ? 'regular' : 'cyclic', outer: corners[0], inner, corners };
}

/** Null for any other body. */
export function axialOf(body: Body): Axial | null {
  if (body.kind === 'polyhedron') return polyhedronAxial(body);
  if (body.kind !== 'revolved') return null;
  const pointed = body.topRadius.isZero();
  if (!pointed && !body.topRadius.equals(body.baseRadius)) return null;
  const rim = new Vector(body.baseRadius, 0, 0);
  return { baseCentre: Vector.ZERO, height: body.height, pointed, base: 'round', outer: rim, inner: rim, corners: [] };
}

/** Names the axis and gives its length, then the radius from the base's centre to `outer` or `inner`. */
export function openAxial(construction: Construction, axial: Axial, spoke: 'outer' | 'inner') {
  const { pointed, base, corners } = axial;
  const bottom = construction.point(axial.baseCentre, 'O1');
  const top = construction.point(above(axial, axial.height), 'O2');
  const end = construction.point(axial[spoke]!, 'M');
  construction.join('helper', bottom, top);
  const centre = phrase(`spheres.centreOf.${base}`);
  construction.say(
    pointed
      ? phrase('spheres.base', { centre, point: names(bottom), equation: lengthIs(top, bottom) })
      : phrase('spheres.bases', { centre, bottom: names(bottom), top: names(top), equation: lengthIs(bottom, top) }),
  );
  if (base === 'round') {
    construction.say(phrase('spheres.baseRadius', { point: names(end), equation: lengthIs(bottom, end) }));
    return { bottom, top, end };
  }
  const [from, to] = (spoke === 'outer' ? corners : corners.slice(1)).map((at) => construction.point(at, 'Q'));
  const radius = bottom.at.distanceTo(end.at);
  const share = radius.div(from.at.distanceTo(to.at));
  const inEdges =
    base === 'regular' && share.exact?.terms.length === 1
      ? [math`${share.equals(1) ? row([]) : share}${names(from, to)}`]
      : [];
  const values = {
    point: names(end),
    side: names(from, to),
    equation: equalities(names(bottom, end), ...inEdges, math`${radius}`),
  };
  construction.say(phrase(spoke === 'outer' ? 'spheres.baseCircumradius' : 'spheres.baseApothem', values));
  return { bottom, top, end };
}
