/** Short ways to write terms and conditions. */
import type { Factor } from '../../exact/closedForm';
import type { Exact } from '../../exact/Exact';
import type { Real } from '../../exact/Real';
import type { PointDefinition, PointId } from '../model/types';
import type { Claim, Flat, Term } from './types';

export const lengthOf = (from: PointId, to: PointId): Term => ({ kind: 'length', of: [from, to] });
export const equal = (...terms: Term[]): Claim => ({ kind: 'equal', of: terms });
export const perpendicular = (first: Flat, second: Flat): Claim => ({ kind: 'perpendicular', of: [first, second] });
export const rightAngle = (a: PointId, corner: PointId, b: PointId): Claim => perpendicular([corner, a], [corner, b]);
export const midpoint = (point: PointId, from: PointId, to: PointId): Claim => ({
  kind: 'division',
  point,
  from,
  to,
  share: '1/2',
});

/** The condition that puts a point where a mark is. A place on a round solid's side has none. */
export function conditionOf(point: PointId, definition: PointDefinition): Claim | null {
  switch (definition.kind) {
    case 'division':
      return { kind: 'division', point, from: definition.from, to: definition.to, share: definition.share };
    case 'centre':
      return { kind: 'centre', point, of: definition.of };
    case 'intersection':
      return { kind: 'intersection', point, line: definition.line, with: definition.with };
    case 'foot':
      return { kind: 'foot', point, from: definition.from, on: definition.on };
    default:
      return null;
  }
}

function joined(kind: 'sum' | 'product', terms: Term[]): Term {
  const neutral = kind === 'sum' ? '0' : '1';
  const of = terms.filter((term) => term !== neutral);
  return of.length > 1 ? { kind, of } : (of[0] ?? neutral);
}

const exactTerm = ({ terms }: Exact): Term =>
  joined(
    'sum',
    terms.map(({ n, d, root, pi }): Term => {
      const pis = Array.from({ length: Math.abs(pi) }, (): Term => ({ kind: 'pi' }));
      const factors: Term[] = [d === 1 ? `${n}` : `${n}/${d}`, root === 1 ? '1' : { kind: 'sqrt', of: `${root}` }];
      if (pi >= 0) return joined('product', [...factors, ...pis]);
      return { kind: 'quotient', of: [joined('product', factors), joined('product', pis)] };
    }),
  );

function factorTerm({ kind, of }: Factor): Term {
  // What stands under a root or in a cosine of a closed form has a closed form itself.
  const inner = termOf(of)!;
  return kind === 'reciprocal' ? { kind: 'quotient', of: ['1', inner] } : { kind, of: inner };
}

/** A number as a term. Null if it is known only as a decimal. */
export function termOf(value: Real): Term | null {
  const { exact, form, fromDecimal } = value;
  if (fromDecimal && value.isRational() && value.mul(1e6).isInteger() && Math.abs(value.toNumber()) < 1e9) {
    return String(value.toNumber());
  }
  if (exact) return exactTerm(exact);
  const parts = form?.map(({ coefficient, factors }) =>
    joined('product', [exactTerm(coefficient), ...factors.map(factorTerm)]),
  );
  return parts ? joined('sum', parts) : null;
}
