export const MAX_SAFE = BigInt(Number.MAX_SAFE_INTEGER);

/** Trial division of an integer past 2⁵³ stops at this prime bound, so that no input stalls the app. */
const TRIAL_BOUND = 30_000;

export const abs = (n: bigint): bigint => (n < 0n ? -n : n);

/** Finishes in doubles as soon as both numbers fit, because BigInt is slow on Hermes. */
export function gcd(first: bigint, second: bigint): bigint {
  let a = abs(first);
  let b = abs(second);
  while (a > MAX_SAFE || b > MAX_SAFE) {
    if (b === 0n) return a;
    const rest = a % b;
    a = b;
    b = rest;
  }
  let x = Number(a);
  let y = Number(b);
  while (y !== 0) {
    const rest = x % y;
    x = y;
    y = rest;
  }
  return BigInt(x);
}

/** The largest integer whose square is at most n. */
export function floorSqrt(n: bigint): bigint {
  if (n < 2n) return n;
  const shift = BigInt(Math.max(0, n.toString(16).length * 2 - 48));
  let guess = BigInt(Math.ceil(Math.sqrt(Number(n >> (2n * shift)))) + 1) << shift;
  for (;;) {
    const next = (guess + n / guess) >> 1n;
    if (next >= guess) return guess;
    guess = next;
  }
}

/** Which remainders a square can leave, for a few moduli. Together they turn away nearly all other numbers. */
const RESIDUES = [64, 63, 65, 11, 17, 19, 23].map((modulus) => {
  const squares = new Uint8Array(modulus);
  for (let i = 0; i < modulus; i++) squares[(i * i) % modulus] = 1;
  return squares;
});
const RESIDUE_PRODUCT = BigInt(RESIDUES.reduce((product, squares) => product * squares.length, 1));

/** The square root of a perfect square, else null. */
export function wholeSqrt(n: bigint): bigint | null {
  const remainder = Number(n % RESIDUE_PRODUCT);
  if (!RESIDUES.every((squares) => squares[remainder % squares.length])) return null;
  const root = floorSqrt(n);
  return root * root === n ? root : null;
}

/** Primes are multiplied in batches of this many, since Hermes limits the size of a BigInt. */
const BATCH = 128;

let primeProducts: bigint[] | undefined;

/** Products that between them hold each prime below the bound once. */
function sieve(): bigint[] {
  const struck = new Uint8Array(TRIAL_BOUND);
  const products: bigint[] = [];
  for (let p = 2, count = 0; p < TRIAL_BOUND; p++) {
    if (struck[p]) continue;
    for (let multiple = p * p; multiple < TRIAL_BOUND; multiple += p) struck[multiple] = 1;
    const batch = Math.floor(count++ / BATCH);
    products[batch] = (products[batch] ?? 1n) * BigInt(p);
  }
  return products;
}

/** Adding this and taking it away again rounds a double to a whole number. On Hermes that is much faster than %. */
const ROUNDER = 2 ** 52;

/** What is left after the divisors up to its cube root is 1, a prime, a prime's square or two distinct primes. */
function splitSafe(n: number): [bigint, bigint] {
  let rest = n;
  let outside = 1;
  let inside = 1;
  // 2, 3, and then the numbers 6k ± 1.
  for (let p = 2, step = 4; p * p * p <= rest; p += p < 5 ? p - 1 : (step = 6 - step)) {
    const share = rest / p;
    if (share + ROUNDER - ROUNDER !== share) continue;
    let count = 0;
    for (; rest % p === 0; count++) rest /= p;
    outside *= p ** (count >> 1);
    if (count & 1) inside *= p;
  }
  const root = Math.round(Math.sqrt(rest));
  return root * root === rest ? [BigInt(outside * root), BigInt(inside)] : [BigInt(outside), BigInt(inside * rest)];
}

/** `splitSquare` without the trial division, for an n that is known to have no small square factor. */
export function splitLargeSquare(n: bigint): [outside: bigint, inside: bigint] {
  if (n <= MAX_SAFE) return splitSafe(Number(n));
  const root = wholeSqrt(n);
  return root === null ? [1n, n] : [root, 1n];
}

/** Writes a positive n as outside² · inside. Inside is square-free whenever n is below 2⁵³. */
export function splitSquare(n: bigint): [outside: bigint, inside: bigint] {
  if (n <= MAX_SAFE) return splitSafe(Number(n));
  let rest = n;
  let outside = 1n;
  let inside = 1n;
  const [smallest, ...others] = (primeProducts ??= sieve());
  // The smallest primes alone often bring a number within reach of doubles.
  for (const batches of [[smallest], others]) {
    if (rest <= MAX_SAFE) break;
    const primes = batches.reduce((product, batch) => (product * batch) % rest, 1n);
    // Each pass takes out every one of them that is left, and a second copy of those that have one.
    for (let once = gcd(rest, primes); once > 1n;) {
      const twice = gcd(rest / once, once);
      rest /= once * twice;
      outside *= twice;
      inside *= once / twice;
      once = gcd(rest, twice);
    }
  }
  const [restOutside, restInside] = splitLargeSquare(rest);
  return [outside * restOutside, inside * restInside];
}

/** n / d as a double, also where n or d alone would overflow one. */
export function quotient(n: bigint, d: bigint): number {
  const top = Number(n);
  const bottom = Number(d);
  if (Number.isFinite(top) && Number.isFinite(bottom)) return top / bottom;
  const shift = BigInt(Math.max(n.toString(16).length, d.toString(16).length) * 4 - 1000);
  return Number(n >> shift) / Number(d >> shift);
}
