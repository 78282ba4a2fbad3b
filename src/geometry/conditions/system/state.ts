/** Each condition as equations and inequalities. */
import { around } from '../../space/polygon';
import { ONE } from '../algebra/Graph';
import type { Triple } from '../algebra/Space';
import { implies } from '../implies';
import { claimsOf, cornersOf, isRound, readingsOf } from '../solids';
import type { Claim, Condition, SolidSpec } from '../types';
import { COMFORT, type Demands } from './Demands';
import { align, bearingOf, centreOf, circleThrough, crossingOf, distanceFrom, footOn, putOn } from './flats';
import { stateFold } from './folds';
import { formulaOf, vectorOf } from './quantities';

export type Construction = Extract<Claim, { kind: 'division' | 'centre' | 'intersection' | 'foot' }>;

export function constructed(demands: Demands, claim: Construction): Triple {
  switch (claim.kind) {
    case 'division':
      return demands.space.lerp(demands.at(claim.from), demands.at(claim.to), formulaOf(demands, claim.share));
    case 'centre':
      return centreOf(demands, claim);
    case 'intersection':
      return crossingOf(demands, claim.line, claim.with);
    case 'foot':
      return footOn(demands, claim.from, claim.on);
  }
}

function statePlace(demands: Demands, { point, place, of }: Extract<Claim, { kind: 'on' }>): void {
  const { space } = demands;
  if (place === 'off') return demands.guard(distanceFrom(demands, point, of), 'strict', COMFORT.height);
  putOn(demands, point, of);
  if (place === 'segment' || place === 'extension') {
    const side = demands.arrow(of[0], of[1]);
    const share = space.div(space.dot(demands.arrow(of[0], point), side), space.normSquared(side));
    if (place === 'extension') return demands.guard(space.sub(share, ONE), 'strict', COMFORT.share);
    demands.inside(share);
    demands.inside(space.sub(ONE, share));
  } else if (place === 'inside') {
    const normal = demands.normalOf(of, 'strict');
    for (const [from, to] of around(of)) demands.inside(demands.leftOf(from, to, point, normal));
  } else if (place === 'circle') {
    const { centre, radius } = circleThrough(demands, of);
    demands.equate(space.distance(demands.at(point), centre), radius);
  }
}

function stateSolid(demands: Demands, solid: SolidSpec): void {
  const { space, sketch } = demands;
  const tapers = (lower: number, upper: number) => {
    const narrowing = space.sub(ONE, space.div(upper, lower));
    demands.guard(space.abs(narrowing), 'strict', COMFORT.share);
    demands.guard(narrowing, 'usual');
    demands.guard(space.div(upper, lower), 'strict', COMFORT.share);
  };
  if (isRound(solid)) {
    const [lower, upper] = sketch.radiiOf(solid);
    const [centre, top] = cornersOf(solid);
    demands.guard(lower, 'strict', COMFORT.corner);
    if (top) demands.guard(space.norm(demands.arrow(centre, top)), 'strict', COMFORT.height);
    if (solid.kind === 'coneFrustum') tapers(lower, upper);
    return;
  }
  for (const claim of claimsOf(solid)) state(demands, claim);
  if (solid.kind === 'polyhedron') return;
  const { base } = solid;
  const summit = solid.kind === 'pyramid' ? solid.apex : solid.top[0];
  demands.guard(distanceFrom(demands, summit, base.slice(0, 3)), 'strict', COMFORT.height);
  if (solid.kind === 'frustum') {
    tapers(space.norm(demands.arrow(base[0], base[1])), space.norm(demands.arrow(summit, solid.top[1])));
  }
}

/** A shape can be read in fewer ways where the conditions name a trapezoid's parallel sides, or a triangle's right angle. */
function readingsLeft(
  { shape, of, at }: Extract<Claim, { kind: 'shape' }>,
  conditions: readonly Condition[],
): Claim[][] {
  const readings = readingsOf(shape, of, at);
  const telling = of.length === 3 ? 'perpendicular' : 'parallel';
  const fitting = readings.filter((claims) =>
    claims.some((claim) => claim.kind === telling && conditions.some((condition) => implies(condition, claim))),
  );
  return fitting.length > 0 ? fitting : readings;
}

/** The solids that terms have measured have to be what their names say. */
export function stateMeasured(demands: Demands): void {
  for (const solid of demands.solids.splice(0)) stateSolid(demands, solid);
}

export function state(demands: Demands, condition: Condition): void {
  const { space, sketch } = demands;
  const coincide = (a: Triple, b: Triple) => demands.vanishAll(space.arrow(b, a), sketch.unit);
  switch (condition.kind) {
    case 'shape': {
      const { shape, of } = condition;
      demands.normalOf(of, 'strict');
      const readings = readingsLeft(condition, sketch.conditions).map((claims) => (own: Demands) => {
        for (const claim of claims) state(own, claim);
      });
      return demands.anyOf(`${shape} ${of.join(' ')}`, readings);
    }
    case 'perpendicular':
      return align(demands, 'perpendicular', ...condition.of);
    case 'parallel': {
      const [smaller, larger] = [...condition.of].sort((a, b) => a.length - b.length);
      demands.guard(distanceFrom(demands, smaller[0], larger));
      return align(demands, 'parallel', smaller, larger);
    }
    case 'coplanar':
      return void demands.normalOf(condition.of);
    case 'collinear':
      return condition.of.slice(2).forEach((id) => putOn(demands, id, condition.of.slice(0, 2)));
    case 'on':
      return statePlace(demands, condition);
    case 'onRim':
    case 'onSphere': {
      const { point, centre, kind } = condition;
      const solid = kind === 'onRim' ? sketch.solidWithRim(centre) : ({ kind: 'sphere', centre } as const);
      if (!solid) return demands.guard(space.undefined());
      const spoke = demands.arrow(centre, point);
      if (kind === 'onRim') demands.perpendicular(spoke, bearingOf(demands, cornersOf(solid)));
      return demands.equate(space.norm(spoke), sketch.radiiOf(solid)[solid.centre === centre ? 0 : 1]);
    }
    case 'intersection':
    case 'division':
    case 'centre':
    case 'foot':
      if (condition.kind === 'intersection') putOn(demands, condition.point, condition.with);
      return coincide(demands.at(condition.point), constructed(demands, condition));
    case 'aboveCentre':
      return coincide(footOn(demands, condition.point, condition.of), space.mean(demands.places(condition.of)));
    case 'sameSide':
    case 'oppositeSides': {
      const [a, b] = condition.points.map((id) => space.arrow(footOn(demands, id, condition.of), demands.at(id)));
      for (const offset of [a, b]) demands.guard(space.norm(offset));
      const cosine = space.div(space.dot(a, b), space.mul(space.norm(a), space.norm(b)));
      return demands.guard(space.times(cosine, condition.kind === 'sameSide' ? 1 : -1));
    }
    case 'equal':
    case 'ratio': {
      const parts = condition.kind === 'ratio' ? condition.to : [];
      const values = condition.of.map((term, i) =>
        formulaOf(demands, parts[i] ? { kind: 'quotient', of: [term, parts[i]] } : term),
      );
      // Each is compared with the number, if there is one, so that no equation has more unknowns than it must.
      const anchor = Math.max(
        0,
        values.findIndex((value) => space.known[value] !== null),
      );
      return values.forEach((value, i) => i !== anchor && demands.equate(value, values[anchor]));
    }
    case 'less':
    case 'atMost': {
      const values = condition.of.map((term) => formulaOf(demands, term));
      const rule = condition.kind === 'less' ? 'strict' : 'closed';
      return values
        .slice(1)
        .forEach((value, i) => demands.guard(demands.excess(value, values[i]), rule, COMFORT.share));
    }
    case 'equalVectors':
      return coincide(vectorOf(demands, condition.of[0]), vectorOf(demands, condition.of[1]));
    case 'fold':
      return stateFold(demands, condition);
    default:
      return stateSolid(demands, condition);
  }
}
