import { Real } from '../../exact/Real';
import type { Polyhedron } from '../model/Polyhedron';
import { generatrixOf, radiusAt } from '../model/revolved';
import type { Body, Revolved } from '../model/types';
import { Plane } from '../space/Plane';
import { Vector } from '../space/Vector';
import type { ExactSizes } from './exactPolygon';
import type { PlaneSetting } from './planeSetting';

export type RoundBody = Exclude<Body, Polyhedron>;

const disc = (radiusSquared: Real): ExactSizes => ({
  area: radiusSquared.mul(Real.PI),
  perimeter: radiusSquared.sqrt().mul(2).mul(Real.PI),
});

/** Whether a plane passes through the point where all generatrices meet, or is parallel to a cylinder's. */
export const holdsGeneratrices = ({ baseRadius, topRadius, height }: Revolved, { normal, offset }: Plane): boolean =>
  normal.z.mul(baseRadius).mul(height).equals(baseRadius.sub(topRadius).mul(offset));

/** A level circle, or the triangle, rectangle or trapezoid between two generatrices. */
function revolvedSizes(body: Revolved, plane: Plane): ExactSizes | null {
  const { baseRadius, topRadius, height } = body;
  const { normal, offset } = plane;
  const lean = normal.x.square().add(normal.y.square());
  if (lean.isZero()) return disc(radiusAt(body, offset.div(normal.z.mul(height))).square());
  if (!holdsGeneratrices(body, plane)) return null;
  const scale = topRadius.div(baseRadius);
  const gapSquared = offset.square().div(lean);
  const halfChords = baseRadius.square().sub(gapSquared).sqrt().mul(scale.add(1));
  const betweenChords = height.square().add(gapSquared.mul(scale.sub(1).square()));
  return { area: halfChords.mul(betweenChords.sqrt()), perimeter: halfChords.add(generatrixOf(body)).mul(2) };
}

/** The sizes of a section that is bounded by circles or by straight lines, else null. The plane must cut the body. */
export function exactRound(body: RoundBody, plane: Plane): ExactSizes | null {
  if (body.kind === 'sphere') return disc(body.radius.square().sub(plane.distanceSquaredTo(Vector.ZERO)));
  if (body.kind === 'revolved') return revolvedSizes(body, plane);
  const { normal, offset } = plane;
  const tubeSquared = body.tubeRadius.square();
  if (normal.x.isZero() && normal.y.isZero()) {
    const perimeter = body.ringRadius.mul(4).mul(Real.PI);
    return { area: perimeter.mul(tubeSquared.sub(offset.div(normal.z).square()).sqrt()), perimeter };
  }
  const { area, perimeter } = disc(tubeSquared);
  return normal.z.isZero() && offset.isZero() ? { area: area.mul(2), perimeter: perimeter.mul(2) } : null;
}

/** The least height of a body, its greatest, and its greatest distance from the axis. */
function extentOf(body: RoundBody): [Real, Real, Real] {
  if (body.kind === 'sphere') return [body.radius.neg(), body.radius, body.radius];
  if (body.kind === 'torus') return [body.tubeRadius.neg(), body.tubeRadius, body.ringRadius.add(body.tubeRadius)];
  return [Real.ZERO, body.height, body.baseRadius.compare(body.topRadius) > 0 ? body.baseRadius : body.topRadius];
}

/**
 * An exact plane whose section is congruent to that of a plane that the user has set. There is one where the position
 * is a whole number and the plane is level or upright, or cuts a sphere.
 */
export function congruentPlane(body: RoundBody, { position, tilt }: PlaneSetting): Plane | null {
  if (!Number.isInteger(position)) return null;
  const [bottom, top, reach] = extentOf(body);
  const between = (from: Real, to: Real) => from.add(to.sub(from).mul(position).div(100));
  if (tilt === 0 || body.kind === 'sphere') return new Plane(new Vector(0, 0, 1), between(bottom, top));
  return tilt === 90 ? new Plane(new Vector(1, 0, 0), between(reach.neg(), reach)) : null;
}
