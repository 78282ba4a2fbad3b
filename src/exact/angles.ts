import { Real } from './Real';

declare const unit: unique symbol;
/** Angles as doubles. The tags keep the two units apart; a bare number converts to either. */
export type Radians = number & { readonly [unit]?: 'radians' };
export type Degrees = number & { readonly [unit]?: 'degrees' };

export const toRadians = (angle: Degrees): Radians => (angle * Math.PI) / 180;
export const toDegrees = (angle: Radians): Degrees => (angle * 180) / Math.PI;

const root = (n: number) => Real.of(n).sqrt();

/** The cosines of the acute angles that are exact, or a root of an exact value. */
const COSINES: Record<number, (() => Real) | undefined> = {
  0: () => Real.ONE,
  15: () => root(6).add(root(2)).div(4),
  18: () => root(20).add(10).sqrt().div(4),
  22.5: () => root(2).add(2).sqrt().div(2),
  30: () => root(3).div(2),
  36: () => root(5).add(1).div(4),
  45: () => root(2).div(2),
  54: () => Real.of(10).sub(root(20)).sqrt().div(4),
  60: () => Real.ratio(1, 2),
  67.5: () => Real.of(2).sub(root(2)).sqrt().div(2),
  72: () => root(5).sub(1).div(4),
  75: () => root(6).sub(root(2)).div(4),
  90: () => Real.ZERO,
};

/** The angle in 0°..180° that has the same cosine. */
function reduced(degrees: Real): Real {
  return degrees.sub(360 * Math.round(degrees.toNumber() / 360)).abs();
}

function knownCosine(degrees: Real): Real | undefined {
  if (!degrees.isRational()) return undefined;
  const angle = reduced(degrees).toNumber();
  return angle <= 90 ? COSINES[angle]?.() : COSINES[180 - angle]?.().neg();
}

function unsimplified(kind: 'cos' | 'sin' | 'tan', degrees: Real): Real {
  const value = Math[kind](toRadians(degrees.toNumber()));
  return degrees.exact ? Real.ofFactor({ kind, of: degrees, value }) : Real.approximate(value, 1e-12);
}

const knownSine = (degrees: Real) => knownCosine(Real.of(90).sub(degrees));

export const cosDegrees = (degrees: Real): Real => knownCosine(degrees) ?? unsimplified('cos', reduced(degrees));
export const sinDegrees = (degrees: Real): Real => knownSine(degrees) ?? unsimplified('sin', degrees);

export function tanDegrees(degrees: Real): Real {
  const cos = knownCosine(degrees);
  return cos ? sinDegrees(degrees).div(cos) : unsimplified('tan', degrees);
}

/** The angle in 0°..180° with this cosine, in degrees: exact where it is a special one. */
export function degreesOfCosine(cos: Real): Real {
  const sin = Math.sqrt(Math.max(0, Real.ONE.sub(cos.square()).toNumber()));
  const degrees = toDegrees(Math.atan2(sin, cos.toNumber()));
  const nearest = Real.ratio(Math.round(degrees * 2), 2);
  const isSpecial = (cos.exact || cos.form) && Math.abs(degrees - nearest.toNumber()) < 1e-6;
  return isSpecial && knownCosine(nearest)?.equals(cos) ? nearest : Real.approximate(degrees, 1e-9);
}
