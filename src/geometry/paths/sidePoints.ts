import { MathUtils, type Vector3 } from 'three';
import type { Exact } from '../../exact/Exact';
import { minBy } from '../../figure/minBy';
import { parseSize } from '../../reading/parseSize';
import type { RoundShape } from '../unfolding/roundNet';
import type { Ends, SidePoint } from './types';

/** The grid on which the user picks points. */
export const ANGLE_STEP = 15;
export const HEIGHTS = ['0', '1/4', '1/3', '1/2', '2/3', '3/4', '1'];

/** The front of a round solid in the textbook's view. */
const FRONT = 270;

export const wrapped = (angleDeg: number): number => MathUtils.euclideanModulo(angleDeg, 360);

/** Throws unless the point's share of the height is a number in 0..1. */
export function shareOf({ t }: Pick<SidePoint, 't'>): Exact {
  const share = parseSize(t);
  if (share.compare(1) > 0) throw new RangeError(`${t} of the height is above the solid`);
  return share;
}

export const isApex = (shape: RoundShape, point: SidePoint): boolean =>
  shape.kind === 'cone' && shareOf(point).equals(1);

/** The turn from one end to the other the short way round, in degrees. Of two half turns, the one by the front. */
export function turnBetween(shape: RoundShape, { from, to }: Ends<SidePoint>): number {
  if (isApex(shape, from) || isApex(shape, to)) return 0;
  const turn = wrapped(to.angleDeg - from.angleDeg);
  if (turn === 180) return wrapped(FRONT - from.angleDeg) <= 180 ? 180 : -180;
  return turn < 180 ? turn : turn - 360;
}

/**
 * The grid point nearest to where a line of sight meets the side, first as seen from the eye, or null if it misses.
 * The side is taken a little wider and taller than it is, so that its outline and rims are easy to hit.
 */
export function sidePointAt(shape: RoundShape, through: Vector3, towardEye: Vector3, slack: number): SidePoint | null {
  const [r, h] = [shape.r.toNumber(), shape.h.toNumber()];
  const slope = shape.kind === 'cone' ? -r / h : 0;
  const hitWith = (extra: number) => {
    // Along the line, (distance from the axis)² − radius² is as² + 2bs + c.
    const radius = r + extra + slope * through.z;
    const a = towardEye.x ** 2 + towardEye.y ** 2 - (slope * towardEye.z) ** 2;
    const b = through.x * towardEye.x + through.y * towardEye.y - radius * slope * towardEye.z;
    const c = through.x ** 2 + through.y ** 2 - radius ** 2;
    const spread = Math.sqrt(b * b - a * c);
    const top = slope === 0 ? h + slack : h - extra / slope;
    return [(-b + spread) / a, (-b - spread) / a]
      .sort((near, far) => far - near)
      .map((s) => through.clone().addScaledVector(towardEye, s))
      .find(({ z }) => z >= -slack && z <= top);
  };
  const hit = hitWith(0) ?? hitWith(slack);
  if (!hit) return null;
  const gap = (t: string) => Math.abs(parseSize(t).toNumber() - hit.z / h);
  return {
    angleDeg: wrapped(Math.round(MathUtils.radToDeg(Math.atan2(hit.y, hit.x)) / ANGLE_STEP) * ANGLE_STEP),
    t: minBy(HEIGHTS, gap),
  };
}
