import { degreesOfCosine } from '../../exact/angles';
import { Real } from '../../exact/Real';
import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { inDegrees, resultOf } from '../../notation/quantity';

export interface Angle {
  degrees: Real;
  cos: Real;
  sin: Real;
  /** Null at 90°. */
  tan: Real | null;
}

/** The angle from 0° to 90° that has this squared cosine. */
export function acuteAngle(squaredCos: Real): Angle {
  const squaredSin = Real.ONE.sub(squaredCos);
  const cos = squaredCos.sqrt();
  const tan = squaredCos.isZero() ? null : squaredSin.div(squaredCos).sqrt();
  return { degrees: degreesOfCosine(cos), cos, sin: squaredSin.sqrt(), tan };
}

export const supplement = ({ degrees, cos, sin, tan }: Angle): Angle => ({
  degrees: Real.of(180).sub(degrees),
  cos: cos.neg(),
  sin,
  tan: tan && tan.neg(),
});

/** θ = 60°, or θ ≈ 70.529°. */
export const thetaIs = ({ degrees }: Angle): Expr => math`θ${resultOf(inDegrees(degrees))}`;
