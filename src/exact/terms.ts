import { floorSqrt, gcd, MAX_SAFE, quotient, splitLargeSquare, wholeSqrt } from './integers';

/** (n / d) · √root · π^pi, with n / d in lowest terms and d positive. */
export interface Term {
  readonly n: bigint;
  readonly d: bigint;
  readonly root: bigint;
  readonly pi: number;
}

export function term(n: bigint, d: bigint, root: bigint, pi: number): Term {
  if (d === 1n) return { n, d, root, pi };
  const common = d < 0n ? -gcd(n, d) : gcd(n, d);
  return { n: n / common, d: d / common, root, pi };
}

export const negateTerm = ({ n, d, root, pi }: Term): Term => ({ n: -n, d, root, pi });

export function multiplyTerms(a: Term, b: Term): Term {
  const n = a.n * b.n;
  const d = a.d * b.d;
  const pi = a.pi + b.pi;
  if (a.root === 1n) return term(n, d, b.root, pi);
  if (b.root === 1n) return term(n, d, a.root, pi);
  const shared = gcd(a.root, b.root);
  const root = (a.root / shared) * (b.root / shared);
  if (a.root <= MAX_SAFE && b.root <= MAX_SAFE) return term(n * shared, d, root, pi);
  const [outside, inside] = splitLargeSquare(root);
  return term(n * shared * outside, d, inside, pi);
}

/** The sum of two like terms, else null. Radicands too large to factor are alike when their product is a square. */
function merge(a: Term, b: Term): Term | null {
  if (a.pi !== b.pi) return null;
  if (a.root === b.root) return term(a.n * b.d + b.n * a.d, a.d * b.d, a.root, a.pi);
  if (a.root <= MAX_SAFE && b.root <= MAX_SAFE) return null;
  const cross = wholeSqrt(a.root * b.root);
  if (cross === null) return null;
  const [small, large] = a.root < b.root ? [a, b] : [b, a];
  return merge(small, term(large.n * cross, large.d * small.root, small.root, small.pi));
}

/** Adds a term in place to a list of unlike terms that is ordered by power of π, then by radicand. */
export function addTerm(terms: Term[], added: Term): void {
  for (let i = 0; i < terms.length; i++) {
    const merged = merge(terms[i], added);
    if (merged === null) continue;
    if (merged.n !== 0n && merged.root === terms[i].root) {
      terms[i] = merged;
      return;
    }
    terms.splice(i, 1);
    if (merged.n !== 0n) addTerm(terms, merged);
    return;
  }
  let at = terms.length;
  while (at > 0 && (terms[at - 1].pi - added.pi || (terms[at - 1].root > added.root ? 1 : -1)) > 0) at--;
  terms.splice(at, 0, added);
}

export function termToNumber({ n, d, root, pi }: Term): number {
  const size =
    root <= MAX_SAFE ? quotient(n, d) * Math.sqrt(Number(root)) : quotient(n * floorSqrt(root << 128n), d << 64n);
  return size * Math.PI ** pi;
}

function arctanOfInverse(x: bigint, unit: bigint): bigint {
  let sum = 0n;
  for (let power = unit / x, k = 1n; power !== 0n; power /= -x * x, k += 2n) sum += power / k;
  return sum;
}

/** The sum of the terms times `unit`, right to within a few thousand times its largest power of π's coefficient. */
export function scaledSum(terms: readonly Term[], unit: bigint): bigint {
  const needsPi = terms.some((each) => each.pi > 0);
  const scaledPi = needsPi ? 16n * arctanOfInverse(5n, unit) - 4n * arctanOfInverse(239n, unit) : 0n;
  let sum = 0n;
  for (const { n, d, root, pi } of terms) {
    let size = floorSqrt(n * n * root * unit * unit) / d;
    for (let k = 0; k < pi; k++) size = (size * scaledPi) / unit;
    sum += n < 0n ? -size : size;
  }
  return sum;
}
