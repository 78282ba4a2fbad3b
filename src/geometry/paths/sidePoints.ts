import { MathUtils, type Vector3 } from 'three';

import { type Degrees, toDegrees } from '../../exact/angles';
import type { Real } from '../../exact/Real';
import { minBy } from '../../figure/minBy';
import { plainText } from '../../notation/plainText';
import { expandedExpr } from '../../notation/realExpr';
import { onSide, shareValue } from '../model/points';
import { profileOf } from '../model/revolved';
import type { ModelPoint, Point, PointDefinition, Revolved } from '../model/types';
import type { Ends } from './ends';

/** A point on the side of a revolved body. */
export interface SidePoint extends Point {
  /** Anticlockwise from +x, as seen from above. */
  angle: Degrees;
  /** Of the height. */
  share: Real;
}

export type SideDefinition = Extract<PointDefinition, { kind: 'side' }>;

/** The grid on which the user picks points. */
export const ANGLE_STEP: Degrees = 15;
export const HEIGHTS = ['0', '1/4', '1/3', '1/2', '2/3', '3/4', '1'];
/** The front of a round solid in the textbook's view. */
const FRONT: Degrees = 270;

export const wrapped = (angle: Degrees): Degrees => MathUtils.euclideanModulo(angle, 360);

/** Where on the side a point lies, if it lies there at a known angle. */
export function sidePointOf(body: Revolved, { name, at, definition }: ModelPoint): SidePoint | null {
  const share = at.z.div(body.height);
  const { x, y } = at.toVector3();
  const angle = definition?.kind === 'side' ? definition.angleDeg : wrapped(Math.round(toDegrees(Math.atan2(y, x))));
  const isOnSide = share.sign() >= 0 && share.compare(1) <= 0 && onSide(body, angle, share).equals(at);
  return isOnSide ? { name, at, angle, share } : null;
}

export const isApex = (body: Revolved, { share }: SidePoint): boolean => body.topRadius.isZero() && share.equals(1);

/** The turn from one end to the other the short way round. Of two half turns, the one by the front. */
export function turnBetween(body: Revolved, { from, to }: Ends<SidePoint>): Degrees {
  if (isApex(body, from) || isApex(body, to)) return 0;
  const turn = wrapped(to.angle - from.angle);
  if (turn === 180) return wrapped(FRONT - from.angle) <= 180 ? 180 : -180;
  return turn < 180 ? turn : turn - 360;
}

/**
 * The grid point nearest to where a line of sight meets the side, first as seen from the eye, or null if it misses.
 * The side is taken a little wider and taller than it is, so that its outline and rims are easy to hit.
 */
export function sidePointAt(
  body: Revolved,
  through: Vector3,
  towardEye: Vector3,
  slack: number,
): SideDefinition | null {
  const { baseRadius: r, topRadius, height: h } = profileOf(body);
  const slope = (topRadius - r) / h;
  const hitWith = (extra: number) => {
    // Along the line, (distance from the axis)² − radius² is as² + 2bs + c.
    const radius = r + extra + slope * through.z;
    const a = towardEye.x ** 2 + towardEye.y ** 2 - (slope * towardEye.z) ** 2;
    const b = through.x * towardEye.x + through.y * towardEye.y - radius * slope * towardEye.z;
    const c = through.x ** 2 + through.y ** 2 - radius ** 2;
    const spread = Math.sqrt(b * b - a * c);
    const top = body.topRadius.isZero() ? h - extra / slope : h + slack;
    return [(-b + spread) / a, (-b - spread) / a]
      .sort((near, far) => far - near)
      .map((s) => through.clone().addScaledVector(towardEye, s))
      .find(({ z }) => z >= -slack && z <= top);
  };
  const hit = hitWith(0) ?? hitWith(slack);
  if (!hit) return null;
  const gap = (t: string) => Math.abs(shareValue(t).toNumber() - hit.z / h);
  return {
    kind: 'side',
    angleDeg: wrapped(Math.round(toDegrees(Math.atan2(hit.y, hit.x)) / ANGLE_STEP) * ANGLE_STEP),
    share: minBy(HEIGHTS, gap),
  };
}

/** A rational share as it is stored. */
export const shareText = (share: Real): string => plainText(expandedExpr(share.exact!));

/** A point of the side as a definition, so that it can be moved round and up. */
export function sideDefinitionOf(body: Revolved, point: ModelPoint): SideDefinition | null {
  const place = sidePointOf(body, point);
  if (!place?.share.isRational()) return null;
  return { kind: 'side', angleDeg: place.angle, share: shareText(place.share) };
}
