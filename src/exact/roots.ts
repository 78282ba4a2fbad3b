import { Exact, LONGEST_CONJUGATED } from './Exact';
import { splitCube, splitSquare } from './factoring';
import { abs, divides, fractionNear, gcd, type Integer, times } from './integers';
import { type Term, term } from './terms';

/** A root as outside · ⁿ√inside. Inside is null where the root is exact. */
export interface SimplifiedRoot {
  outside: Exact;
  inside: Exact | null;
}

const HALF = Exact.fraction(1, 2);

/** The square root of a positive term that has no root of its own, and an even power of π. */
function rootOfTerm({ n, d, pi }: Term): Term {
  const [topOutside, topInside] = splitSquare(n);
  const [bottomOutside, bottomInside] = splitSquare(d);
  return term(topOutside, times(bottomOutside, bottomInside), times(topInside, bottomInside), pi / 2);
}

/** √(A+B) = √((A+D)/2) ± √((A−D)/2) with D = √(A²−B²), which helps only if D brings in no new radical. */
function denested(sum: Exact): Exact | null {
  const { radical, without, within } = sum.splitAtRadical();
  const gap = exactSqrt(without.square().sub(within.square()));
  const known = sum.terms.reduce((product: Integer, { root }) => times(product, root), 1);
  if (!gap || gap.terms.some(({ root }) => !divides(root, known) || gcd(root, radical) !== 1)) return null;
  const larger = exactSqrt(without.add(gap).mul(HALF));
  const smaller = larger && exactSqrt(without.sub(gap).mul(HALF));
  return larger && smaller && larger.add(smaller.mul(within.sign()));
}

/** The square root of a polynomial in π, found from its highest power down as in long division. */
function rootInPi(square: Exact): Exact | null {
  const first = exactSqrt(square.leadingPart());
  if (!first) return null;
  let root = first;
  for (let rest = square.sub(root.square()); !rest.isZero(); rest = square.sub(root.square())) {
    const step = rest.leadingPart().tryDiv(first.mul(2));
    if (!step || 2 * step.terms[0].pi < square.terms[0].pi) return null;
    root = root.add(step);
  }
  return root.mul(root.sign());
}

/** The square root, denested (√(3+2√2) is 1+√2), or null where it is no sum of terms q·√n·π^k. */
export function exactSqrt(square: Exact): Exact | null {
  if (square.isZero()) return square;
  const { terms } = square;
  if (terms[0].pi % 2 !== 0 || terms.length > LONGEST_CONJUGATED || square.sign() < 0) return null;
  if (terms.length === 1) return terms[0].root === 1 ? new Exact([rootOfTerm(terms[0])]) : null;
  return terms[0].pi === terms[terms.length - 1].pi ? denested(square) : rootInPi(square);
}

/** The square root of a value that is not negative, with no fraction and no square factor left under it. */
export function simplifiedSqrt(square: Exact): SimplifiedRoot {
  const exact = exactSqrt(square);
  if (exact) return { outside: exact, inside: null };
  const { n, d } = rootOfTerm(square.content().terms[0]);
  const outside = Exact.fraction(n, d).mul(Exact.piTo(Math.floor(square.terms[0].pi / 2)));
  return { outside, inside: square.tryDiv(outside.square()) };
}

/** The value ±√q that a double seems to be. */
function surdNear(x: number): Exact | null {
  const square = fractionNear(x * x);
  return square && (exactSqrt(Exact.fraction(...square))?.mul(Math.sign(x)) ?? null);
}

/** The cube root x + y of (x + y)³, guessed from the real cube roots of that and of its conjugate (x − y)³. */
function twoTermCbrt(cube: Exact): Exact | null {
  const [first, second] = cube.terms.map((each) => new Exact([each]).toNumber());
  const [sum, difference] = [Math.cbrt(first + second), Math.cbrt(first - second)];
  const [x, y] = [surdNear((sum + difference) / 2), surdNear((sum - difference) / 2)];
  const root = x && y && x.add(y);
  return root?.square().mul(root).equals(cube) ? root : null;
}

/** The cube root, with no fraction and no cube factor left under it. */
export function simplifiedCbrt(cube: Exact): SimplifiedRoot {
  if (cube.isZero()) return { outside: cube, inside: null };
  const { terms } = cube;
  // A single term q√n is (√n)³ · q/n.
  const surd = new Exact([term(cube.sign(), 1, terms.length === 1 ? terms[0].root : 1, Math.floor(terms[0].pi / 3))]);
  const cubed = (value: Exact) => value.square().mul(value);
  const { n, d } = cube.tryDiv(cubed(surd))!.content().terms[0];
  const [top] = splitCube(abs(n));
  const [bottomOutside, bottomInside] = splitCube(d);
  const [shared] = splitCube(times(bottomInside, bottomInside));
  const outside = surd.mul(Exact.fraction(times(top, shared), times(bottomOutside, bottomInside)));
  const inside = cube.tryDiv(cubed(outside))!;
  const rest = inside.equals(1) ? inside : inside.terms.length === 2 ? twoTermCbrt(inside) : null;
  if (rest) return { outside: outside.mul(rest), inside: null };
  const whole = terms.length === 2 ? twoTermCbrt(cube) : null;
  return whole ? { outside: whole, inside: null } : { outside, inside };
}
