import type { MeasureKind } from '../../src/geometry/measures/kinds';
import { measure } from '../../src/geometry/measures/measure';
import type { Quantity } from '../../src/notation/quantity';
import { solidIn, valueOf, type SolidQuestion } from './format';

const valueIfAny = (quantity?: Quantity | null) => quantity && valueOf(quantity);

export function measures(question: SolidQuestion & { kind: MeasureKind; points: string[] }) {
  const { outcome, refusal } = measure(solidIn(question), question.kind, question.points);
  if (!outcome) return { error: refusal?.error ?? 'tooFewPoints' };
  const { angle, planesAngle, distance, relation } = outcome;
  return {
    degrees: valueIfAny(angle?.degrees),
    cos: valueIfAny(angle?.cos),
    sin: valueIfAny(angle?.sin),
    tan: valueIfAny(angle?.tan),
    planesDegrees: valueIfAny(planesAngle?.degrees),
    distance: valueIfAny(distance),
    relation,
  };
}
