import type { Exact } from './Exact';
import { abs, divides, type Integer, over, times } from './integers';
import type { Real } from './Real';
import { scaledSum } from './terms';

export interface Decimal {
  text: string;
  /** True where the digits are not the whole value, so that they follow ≈. */
  rounded: boolean;
}

const GUARD = 10n ** 40n;
const USUAL_PLACES = 3;
/** A fraction is written as a decimal only if that ends within this many places. */
const MOST_PLACES = 6;

/** Three places, or three significant figures below 0.1. */
const placesFor = (size: number): number =>
  size === 0 || size >= 0.1 ? USUAL_PLACES : USUAL_PLACES - 1 - Math.floor(Math.log10(size));

function withPoint(digits: Integer, places: number): string {
  const text = digits.toString().padStart(places + 1, '0');
  return `${text.slice(0, -places)}.${text.slice(-places)}`;
}

/** The digits of the positive fraction n / d, if they end within so many places. */
export function terminatingDigits(n: Integer, d: Integer, places = MOST_PLACES): string | null {
  const unit = places < 16 ? 10 ** places : 10n ** BigInt(places);
  return divides(d, unit) ? withPoint(times(n, over(unit, d)), places).replace(/\.?0+$/, '') : null;
}

/** |value| · 10^places, rounded half up. Doubles decide unless the value is next to a tie. */
function roundedDigits(exact: Exact | null, size: number, places: number): Integer {
  const scaled = size * 10 ** places;
  if (!exact || Math.abs((scaled % 1) - 0.5) > scaled * 1e-11) {
    return scaled < Number.MAX_SAFE_INTEGER ? Math.round(scaled) : BigInt(scaled);
  }
  return (abs(scaledSum(exact.terms, 10n ** BigInt(places) * GUARD)) + GUARD / 2n) / GUARD;
}

/** The decimal that is shown beside a value. A double always counts as rounded. */
export function decimalOf(value: Real | number): Decimal {
  const [number, exact] = typeof value === 'number' ? [value, null] : [value.toNumber(), value.exact];
  const size = Math.abs(number);
  const places = placesFor(size);
  const sign = number < 0 ? '-' : '';
  if (exact?.isRational()) {
    const { n, d } = exact.terms[0] ?? { n: 0, d: 1 };
    const whole = terminatingDigits(abs(n), d, places);
    if (whole) return { text: sign + whole, rounded: false };
  }
  const digits = roundedDigits(exact, size, places);
  // 0.09996 rounds up to 0.100, which needs one place fewer than 0.0999 does.
  const carried = places > USUAL_PLACES && Number(digits) === 1000;
  return { text: sign + (carried ? withPoint(100, places - 1) : withPoint(digits, places)), rounded: true };
}
