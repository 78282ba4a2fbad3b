import { divides, floorSqrt, gcd, type Integer, MAX_SAFE, narrowed, over, times } from './integers';

type Split = [outside: Integer, inside: Integer];

/** Trial division of an integer past 2⁵³ stops at this prime bound, so that no input stalls the app. */
const TRIAL_BOUND = 30_000;
/** Primes are multiplied in batches of this many, since Hermes limits the size of a BigInt. */
const BATCH = 128;
/** Adding this and taking it away again rounds a double to a whole number. On Hermes that is much faster than %. */
const ROUNDER = 2 ** 52;
/** Cube factors are looked for among the cubes of numbers up to this. */
const CUBE_BOUND = 1000;

/** Which remainders a square can leave, for a few moduli. Together they turn away nearly all other numbers. */
const RESIDUES = [64, 63, 65, 11, 17, 19, 23].map((modulus) => {
  const squares = new Uint8Array(modulus);
  for (let i = 0; i < modulus; i++) squares[(i * i) % modulus] = 1;
  return squares;
});
const RESIDUE_PRODUCT = BigInt(RESIDUES.reduce((product, squares) => product * squares.length, 1));

/** The square root of a perfect square, else null. */
export function wholeSqrt(n: Integer): Integer | null {
  if (typeof n === 'number') {
    const root = Math.round(Math.sqrt(n));
    return root * root === n ? root : null;
  }
  const remainder = Number(n % RESIDUE_PRODUCT);
  if (!RESIDUES.every((squares) => squares[remainder % squares.length])) return null;
  const root = floorSqrt(n);
  return root * root === n ? narrowed(root) : null;
}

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

/** What is left after the divisors up to its cube root is 1, a prime, a prime's square or two distinct primes. */
function splitSafe(n: number): Split {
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
  return root * root === rest ? [outside * root, inside] : [outside, inside * rest];
}

/** `splitSquare` without the trial division, for an n that is known to have no small square factor. */
export function splitLargeSquare(n: Integer): Split {
  if (typeof n === 'number') return splitSafe(n);
  const root = wholeSqrt(n);
  return root === null ? [1, n] : [root, 1];
}

/** Writes a positive n as outside² · inside. Inside is square-free whenever n is below 2⁵³. */
export function splitSquare(n: Integer): Split {
  if (typeof n === 'number') return splitSafe(n);
  let rest = n;
  let outside = 1n;
  let inside = 1n;
  const [smallest, ...others] = (primeProducts ??= sieve());
  // The smallest primes alone often bring a number within reach of doubles.
  for (const batches of [[smallest], others]) {
    if (rest <= MAX_SAFE) break;
    const primes = batches.reduce((product, batch) => (product * batch) % rest, 1n);
    // Each pass takes out every one of them that is left, and a second copy of those that have one.
    for (let once = BigInt(gcd(rest, primes)); once > 1n;) {
      const twice = BigInt(gcd(rest / once, once));
      rest /= once * twice;
      outside *= twice;
      inside *= once / twice;
      once = BigInt(gcd(rest, twice));
    }
  }
  const [restOutside, restInside] = splitLargeSquare(narrowed(rest));
  return [times(outside, restOutside), times(inside, restInside)];
}

/** Writes a positive n as outside³ · inside. */
export function splitCube(n: Integer): Split {
  let outside: Integer = 1;
  let inside = n;
  const takeOut = (factor: Integer) => {
    const cube = times(factor, times(factor, factor));
    for (; cube > 1 && divides(cube, inside); inside = over(inside, cube)) outside = times(outside, factor);
  };
  for (let p = 2; p <= CUBE_BOUND && p * p * p <= inside; p++) takeOut(p);
  const root = Math.round(Math.cbrt(Number(inside)));
  if (Number.isSafeInteger(root)) takeOut(root);
  return [outside, inside];
}
