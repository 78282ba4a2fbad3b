import { Exact } from './Exact';
import { abs } from './integers';
import { scaledSum } from './terms';

export interface Decimal {
  text: string;
  /** True where the digits are not the whole value, so that they follow ≈. */
  rounded: boolean;
}

const GUARD = 10n ** 40n;

/** Three places, or three significant figures below 0.1. */
const placesFor = (size: number): number => (size === 0 || size >= 0.1 ? 3 : 2 - Math.floor(Math.log10(size)));

/** |value| · 10^places, rounded half up. Doubles decide unless the value is rational or next to a tie. */
function roundedDigits(value: Exact | number, size: number, places: number): { digits: bigint; rounded: boolean } {
  const scaled = size * 10 ** places;
  if (typeof value !== 'number' && value.isRational()) {
    const { n, d } = value.terms[0] ?? { n: 0n, d: 1n };
    const top = abs(n) * 10n ** BigInt(places);
    return { digits: (2n * top + d) / (2n * d), rounded: top % d !== 0n };
  }
  if (typeof value !== 'number' && Math.abs((scaled % 1) - 0.5) < scaled * 1e-11) {
    return { digits: (abs(scaledSum(value.terms, 10n ** BigInt(places) * GUARD)) + GUARD / 2n) / GUARD, rounded: true };
  }
  return { digits: BigInt(Math.round(scaled)), rounded: true };
}

/** The decimal that is shown beside a value. A double always counts as rounded. */
export function decimalOf(value: Exact | number): Decimal {
  const number = typeof value === 'number' ? value : value.toNumber();
  const size = Math.abs(number);
  const places = placesFor(size);
  const { digits, rounded } = roundedDigits(value, size, places);
  // 0.09996 rounds up to 0.100, which needs one place fewer than 0.0999 does.
  const carried = places > 3 && digits === 1000n;
  const shown = carried ? places - 1 : places;
  const text = (carried ? 100n : digits).toString().padStart(shown + 1, '0');
  return { text: `${number < 0 ? '-' : ''}${text.slice(0, -shown)}.${text.slice(-shown)}`, rounded };
}
