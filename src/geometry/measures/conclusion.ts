import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import { concluding } from '../construction/wording';
import { type Angle, thetaIs } from './angle';
import { measuredValue, type Outcome } from './kinds';

/** The last sentence of the working for a distance, an area or a volume. `sides` lead to the value. */
export const conclusion = (outcome: Outcome, ...sides: Expr[]): Phrase =>
  phrase('measure.soValue', { what: outcome.headline, equation: concluding(sides, measuredValue(outcome)) });

/** An angle's cosine and its size, as the last sentence gives them. */
export const cosineAndSize = (angle: Angle) => ({ cos: concluding([math`\cos θ`], angle.cos), theta: thetaIs(angle) });
