import { Exact } from '../../exact/Exact';
import { ExactVector } from '../ExactVector';
import type { Polyhedron, Shape } from '../solids/types';
import type { ExactPlane, ExactSizes } from './exactPolygon';
import type { PlaneSetting } from './planeSetting';

type Round = Exclude<Shape, Polyhedron>;

const disc = (radiusSquared: Exact): ExactSizes => ({
  area: radiusSquared.mul(Exact.PI),
  perimeter: radiusSquared.sqrt().mul(2).mul(Exact.PI),
});

/** The exact sizes of a section that is bounded by circles or by straight lines, else null. The plane must cut the solid. */
export function exactRound(shape: Round, { normal, offset }: ExactPlane): ExactSizes | null {
  const { r } = shape;
  if (shape.kind === 'sphere') return disc(r.square().sub(offset.square().div(normal.lengthSquared())));
  const lean = normal.x.square().add(normal.y.square());
  if (lean.isZero()) {
    const z = offset.div(normal.z);
    if (shape.kind === 'cylinder') return disc(r.square());
    if (shape.kind === 'cone') return disc(r.sub(r.mul(z).div(shape.h)).square());
    const perimeter = shape.R.mul(4).mul(Exact.PI);
    return { area: perimeter.mul(r.square().sub(z.square()).sqrt()), perimeter };
  }
  if (shape.kind === 'torus') {
    const { area, perimeter } = disc(r.square());
    return normal.z.isZero() && offset.isZero() ? { area: area.mul(2), perimeter: perimeter.mul(2) } : null;
  }
  const { h } = shape;
  if (!(shape.kind === 'cylinder' ? normal.z.isZero() : normal.z.mul(h).equals(offset))) return null;
  const gapSquared = offset.square().div(lean);
  const halfChord = r.square().sub(gapSquared).sqrt();
  if (shape.kind === 'cylinder') return { area: halfChord.mul(h).mul(2), perimeter: halfChord.mul(2).add(h).mul(2) };
  return {
    area: halfChord.mul(h.square().add(gapSquared).sqrt()),
    perimeter: halfChord.add(r.square().add(h.square()).sqrt()).mul(2),
  };
}

/**
 * An exact plane whose section is congruent to that of a placed plane. There is one where the position is a whole
 * number and the plane is level or upright, or cuts a sphere.
 */
export function congruentPlane(shape: Round, { position, tilt }: PlaneSetting): ExactPlane | null {
  if (!Number.isInteger(position)) return null;
  const share = Exact.ratio(position, 100);
  const within = (radius: Exact) => radius.mul(share.mul(2).sub(1));
  if (tilt === 0 || shape.kind === 'sphere') {
    return { normal: new ExactVector(0, 0, 1), offset: 'h' in shape ? shape.h.mul(share) : within(shape.r) };
  }
  if (tilt !== 90) return null;
  return { normal: new ExactVector(1, 0, 0), offset: within(shape.kind === 'torus' ? shape.R.add(shape.r) : shape.r) };
}
