/**
 * A whole number of any size: a double while that is exact, and a BigInt only beyond, since BigInt is slow on Hermes.
 * Each value has one representation, so === compares them.
 */
export type Integer = number | bigint;

const MAX = Number.MAX_SAFE_INTEGER;
export const MAX_SAFE = BigInt(MAX);

export const narrowed = (n: bigint): Integer => (n <= MAX_SAFE && n >= -MAX_SAFE ? Number(n) : n);

export const abs = <N extends Integer>(n: N): N => (n < 0 ? (-n as N) : n);

export function plus(a: Integer, b: Integer): Integer {
  if (typeof a === 'number' && typeof b === 'number') {
    const sum = a + b;
    if (sum <= MAX && sum >= -MAX) return sum;
  }
  return narrowed(BigInt(a) + BigInt(b));
}

export function times(a: Integer, b: Integer): Integer {
  if (typeof a === 'number' && typeof b === 'number') {
    const product = a * b;
    if (product <= MAX && product >= -MAX) return product;
  }
  return narrowed(BigInt(a) * BigInt(b));
}

/** The quotient by a divisor that is known to leave no remainder. */
export const over = (a: Integer, b: Integer): Integer =>
  typeof a === 'number' && typeof b === 'number' ? a / b : narrowed(BigInt(a) / BigInt(b));

export const divides = (divisor: Integer, n: Integer): boolean =>
  typeof divisor === 'number' && typeof n === 'number' ? n % divisor === 0 : BigInt(n) % BigInt(divisor) === 0n;

/** A double holds numbers of up to 1,024 bits. */
const KEPT_BITS = 1000;
/** So many leading bits of a BigInt leave a double room to calculate exactly. */
const LEADING_BITS = 48;

/** The number of bits of an n that is not zero, give or take one. */
function bitLength(n: bigint): number {
  const size = Math.abs(Number(n));
  return size < Infinity ? Math.ceil(Math.log2(size)) : KEPT_BITS + bitLength(n >> BigInt(KEPT_BITS));
}

/** As many of Euclid's steps on a ≥ b > 0 as their leading bits decide, by Lehmer's method. Hermes divides slowly. */
function euclidSteps(a: bigint, b: bigint): [bigint, bigint] {
  const shift = BigInt(bitLength(a) - LEADING_BITS);
  let x = Number(a >> shift);
  let y = Number(b >> shift);
  // After the steps, a is pa + qb and b is ra + sb.
  let p = 1;
  let q = 0;
  let r = 0;
  let s = 1;
  while (y + r !== 0 && y + s !== 0) {
    const whole = Math.floor((x + p) / (y + r));
    if (whole !== Math.floor((x + q) / (y + s))) break;
    const nextR = p - whole * r;
    const nextS = q - whole * s;
    const nextY = x - whole * y;
    p = r;
    q = s;
    x = y;
    r = nextR;
    s = nextS;
    y = nextY;
  }
  return q === 0 ? [b, a % b] : [BigInt(p) * a + BigInt(q) * b, BigInt(r) * a + BigInt(s) * b];
}

export function gcd(first: Integer, second: Integer): Integer {
  if (typeof first === 'number' && typeof second === 'number') {
    let a = first < 0 ? -first : first;
    let b = second < 0 ? -second : second;
    while (b !== 0) {
      const rest = a % b;
      a = b;
      b = rest;
    }
    return a;
  }
  let a = abs(BigInt(first));
  let b = abs(BigInt(second));
  if (a < b) [a, b] = [b, a];
  while (a > MAX_SAFE) {
    if (b === 0n) return a;
    [a, b] = euclidSteps(a, b);
  }
  return gcd(Number(a), Number(b));
}

export const lcm = (a: Integer, b: Integer): Integer => times(a, over(b, gcd(a, b)));

/** The largest integer whose square is at most n. */
export function floorSqrt(n: bigint): bigint {
  if (n < 2n) return n;
  // Newton's method, from the root of the leading bits.
  const shift = BigInt(Math.max(0, n.toString(16).length * 2 - 48));
  let guess = BigInt(Math.ceil(Math.sqrt(Number(n >> (2n * shift)))) + 1) << shift;
  for (;;) {
    const next = (guess + n / guess) >> 1n;
    if (next >= guess) return guess;
    guess = next;
  }
}

/** n / d as a double, also where n or d alone would overflow one. */
export function quotient(n: Integer, d: Integer): number {
  const top = Number(n);
  const bottom = Number(d);
  if (Number.isFinite(top) && Number.isFinite(bottom)) return top / bottom;
  const shift = BigInt(Math.max(n.toString(16).length, d.toString(16).length) * 4 - KEPT_BITS);
  return Number(BigInt(n) >> shift) / Number(BigInt(d) >> shift);
}

/**
 * The simplest fraction within a relative tolerance of x, by continued fractions, or null if its denominator would
 * pass the limit. It is a guess, which the caller must check.
 */
export function fractionNear(x: number, tolerance = 1e-11, largestDenominator = 1e7): [n: number, d: number] | null {
  let [n, d, earlierN, earlierD] = [1, 0, 0, 1];
  for (let rest = Math.abs(x); ; rest = 1 / (rest - Math.floor(rest))) {
    const whole = Math.floor(rest);
    [n, d, earlierN, earlierD] = [whole * n + earlierN, whole * d + earlierD, n, d];
    if (!(d <= largestDenominator && n <= MAX)) return null;
    if (Math.abs(n / d - Math.abs(x)) <= tolerance * Math.abs(x)) return [x < 0 ? -n : n, d];
  }
}
