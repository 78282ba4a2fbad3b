/** Guesses the exact number behind a double. A guess counts for nothing until the conditions have been checked with it. */
import { fractionNear } from '../../../exact/integers';
import { Real } from '../../../exact/Real';
import { dotOf as dot } from './Span';

/** The chance that one of the forms below fits a number by accident. It bounds the integers that are tried. */
const ACCIDENT = 0.003;
const POWERS_OF_PI = [-1, 1, -2, 2];
const MOST_REDUCTIONS = 100;

function fraction(value: number, error: number, accident = ACCIDENT): Real | null {
  const near = fractionNear(value, error / value, Math.sqrt(accident / error));
  return near && Math.abs(near[0] / near[1] - value) <= error ? Real.ratio(near[0], near[1]) : null;
}

const shortFraction = (value: number, error: number) => fraction(value, error, ACCIDENT ** 2);

/** Small integers with c + bx + ax² = 0, as the shortest vector of a lattice that is reduced pair by pair. */
function quadraticOf(x: number, error: number): number[] {
  const basis = [
    [1, 0, 0, 1 / error],
    [0, 1, 0, x / error],
    [0, 0, 1, (x * x) / error],
  ];
  for (let round = 0, changed = true; changed && round < MOST_REDUCTIONS; round++) {
    changed = false;
    basis.sort((a, b) => dot(a, a) - dot(b, b));
    const [u, v, w] = basis;
    const subtract = (from: number[], vector: number[], times: number) => {
      if (times) changed = true;
      for (let i = 0; times && i < from.length; i++) from[i] -= times * vector[i];
    };
    subtract(v, u, Math.round(dot(u, v) / dot(u, u)));
    const [uu, uv, vv] = [dot(u, u), dot(u, v), dot(v, v)];
    if (vv < uu) continue;
    subtract(w, v, Math.round((dot(w, v) * uu - dot(w, u) * uv) / (uu * vv - uv * uv)));
    subtract(w, u, Math.round(dot(w, u) / uu));
  }
  return basis[0];
}

/** p + q√n. The whole part is taken out first, which keeps the equation's integers small. */
function quadratic(value: number, error: number, accident = ACCIDENT): Real | null {
  const whole = Math.round(value);
  const rest = value - whole;
  const [c, b, a] = quadraticOf(rest, error);
  const discriminant = b * b - 4 * a * c;
  const largest = Math.max(Math.abs(a), Math.abs(b), Math.abs(c));
  if (a === 0 || discriminant <= 0 || largest ** 3 * error > accident) return null;
  const root = Real.of(discriminant)
    .sqrt()
    .mul(Math.sign(2 * a * rest + b));
  return Real.ratio(root.sub(b), 2 * a).add(whole);
}

const shortQuadratic = (value: number, error: number) => quadratic(value, error, ACCIDENT ** 2);

function withPi(value: number, error: number): Real | null {
  for (const power of POWERS_OF_PI) {
    const factor = Math.PI ** power;
    const rest = shortFraction(value / factor, error / factor);
    if (rest) return rest.mul(Real.PI.pow(power));
  }
  return null;
}

/** A fraction, p + q√n or a fraction times a power of π, or else a root of one of those. Null if none is within `error`. */
export function recognise(value: number, error: number): Real | null {
  if (Math.abs(value) <= error) return Real.ZERO;
  if (value < 0) return recognise(-value, error)?.neg() ?? null;
  const power = (exponent: number, read: (value: number, error: number) => Real | null) =>
    read(value ** exponent, exponent * value ** (exponent - 1) * error);
  // The forms that hardly ever fit by accident are tried first.
  return (
    shortFraction(value, error) ??
    power(2, shortFraction)?.sqrt() ??
    power(1, withPi) ??
    power(2, withPi)?.sqrt() ??
    (power(3, shortFraction) ?? power(3, withPi))?.cbrt() ??
    power(1, shortQuadratic) ??
    power(2, shortQuadratic)?.sqrt() ??
    power(2, fraction)?.sqrt() ??
    power(1, fraction) ??
    power(1, quadratic) ??
    power(2, quadratic)?.sqrt() ??
    power(6, fraction)?.sqrt().cbrt() ??
    null
  );
}
