import { MathUtils } from 'three';
import { Exact } from '../../exact/Exact';
import { math } from '../../notation/math';
import {
  approximately,
  closedForm,
  exactly,
  inDegrees,
  rootOf,
  shortForm,
  type Quantity,
} from '../../notation/quantity';

export interface Angle {
  degrees: Quantity;
  cos: Quantity;
  sin: Quantity;
  /** Null at 90°. */
  tan: Quantity | null;
}

/** The angles whose squared cosines are 0/4, 1/4, 2/4, 3/4 and 4/4. */
const SPECIAL_DEGREES = [90, 60, 45, 30, 0];

const negated = (quantity: Quantity): Quantity =>
  quantity.exact ? exactly(quantity.exact.neg()) : closedForm(math`−${shortForm(quantity)}`, -quantity.value);

/** The angle from 0° to 90° that has this squared cosine. */
export function acuteAngle(squaredCos: Exact): Angle {
  const squaredSin = Exact.ONE.sub(squaredCos);
  const cos = rootOf(squaredCos);
  const sin = rootOf(squaredSin);
  const quarters = squaredCos.mul(4);
  const degrees = quarters.isInteger()
    ? exactly(Exact.of(SPECIAL_DEGREES[quarters.toNumber()]))
    : approximately(MathUtils.radToDeg(Math.atan2(sin.value, cos.value)));
  return {
    degrees: inDegrees(degrees),
    cos,
    sin,
    tan: squaredCos.isZero() ? null : rootOf(squaredSin.div(squaredCos)),
  };
}

export const supplement = ({ degrees, cos, sin, tan }: Angle): Angle => ({
  degrees: inDegrees(degrees.exact ? exactly(Exact.of(180).sub(degrees.exact)) : approximately(180 - degrees.value)),
  cos: negated(cos),
  sin,
  tan: tan && negated(tan),
});
