import { splitLargeSquare, wholeSqrt } from './factoring';
import { floorSqrt, gcd, type Integer, over, plus, quotient, times } from './integers';

/** (n / d) · √root · π^pi, with n / d in lowest terms and d positive. */
export interface Term {
  readonly n: Integer;
  readonly d: Integer;
  readonly root: Integer;
  readonly pi: number;
}

export function term(n: Integer, d: Integer, root: Integer, pi: number): Term {
  if (d === 1) return { n, d, root, pi };
  const common = d < 0 ? -gcd(n, d) : gcd(n, d);
  return { n: over(n, common), d: over(d, common), root, pi };
}

export const negateTerm = ({ n, d, root, pi }: Term): Term => ({ n: -n, d, root, pi });

/** Radicands below 2⁵³ are known to be square-free. */
const fullyFactored = (a: Term, b: Term): boolean => typeof a.root === 'number' && typeof b.root === 'number';

export function multiplyTerms(a: Term, b: Term): Term {
  const n = times(a.n, b.n);
  const d = times(a.d, b.d);
  const pi = a.pi + b.pi;
  if (a.root === 1) return term(n, d, b.root, pi);
  if (b.root === 1) return term(n, d, a.root, pi);
  const shared = gcd(a.root, b.root);
  const root = times(over(a.root, shared), over(b.root, shared));
  if (fullyFactored(a, b)) return term(times(n, shared), d, root, pi);
  const [outside, inside] = splitLargeSquare(root);
  return term(times(n, times(shared, outside)), d, inside, pi);
}

/** The sum of two like terms, else null. Radicands too large to factor are alike when their product is a square. */
function merge(a: Term, b: Term): Term | null {
  if (a.pi !== b.pi) return null;
  if (a.root === b.root) {
    if (a.d === b.d) return term(plus(a.n, b.n), a.d, a.root, a.pi);
    return term(plus(times(a.n, b.d), times(b.n, a.d)), times(a.d, b.d), a.root, a.pi);
  }
  const cross = fullyFactored(a, b) ? null : wholeSqrt(times(a.root, b.root));
  if (cross === null) return null;
  const [small, large] = a.root < b.root ? [a, b] : [b, a];
  return merge(small, term(times(large.n, cross), times(large.d, small.root), small.root, small.pi));
}

/** Adds a term in place to a list of unlike terms that is ordered by power of π, then by radicand. */
export function addTerm(terms: Term[], added: Term): void {
  for (let i = 0; i < terms.length; i++) {
    const merged = merge(terms[i], added);
    if (merged === null) continue;
    if (merged.n !== 0 && merged.root === terms[i].root) {
      terms[i] = merged;
      return;
    }
    terms.splice(i, 1);
    if (merged.n !== 0) addTerm(terms, merged);
    return;
  }
  let at = terms.length;
  while (at > 0 && (terms[at - 1].pi - added.pi || (terms[at - 1].root > added.root ? 1 : -1)) > 0) at--;
  if (at === terms.length) terms.push(added);
  else terms.splice(at, 0, added);
}

export function termToNumber({ n, d, root, pi }: Term): number {
  const size =
    typeof root === 'number'
      ? quotient(n, d) * Math.sqrt(root)
      : quotient(BigInt(n) * floorSqrt(root << 128n), BigInt(d) << 64n);
  return pi === 0 ? size : size * Math.PI ** pi;
}

function arctanOfInverse(x: bigint, unit: bigint): bigint {
  let sum = 0n;
  for (let power = unit / x, k = 1n; power !== 0n; power /= -x * x, k += 2n) sum += power / k;
  return sum;
}

/** The sum of the terms times `unit`, in whole numbers. Each is off by 1, or by a few thousand times its size if it holds π. */
export function scaledSum(terms: readonly Term[], unit: bigint): bigint {
  const needsPi = terms.some((each) => each.pi !== 0);
  // Machin's formula.
  const scaledPi = needsPi ? 16n * arctanOfInverse(5n, unit) - 4n * arctanOfInverse(239n, unit) : 0n;
  let sum = 0n;
  for (const { n, d, root, pi } of terms) {
    let size = floorSqrt((BigInt(n) * unit) ** 2n * BigInt(root)) / BigInt(d);
    for (let k = 0; k < pi; k++) size = (size * scaledPi) / unit;
    for (let k = 0; k > pi; k--) size = (size * unit) / scaledPi;
    sum += n < 0 ? -size : size;
  }
  return sum;
}
