import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { phrase, type Finding, type Phrase, type Report } from '../../notation/phrase';
import type { Quantity } from '../../notation/quantity';
import type { Measurement } from './measure';
import type { Outcome } from './outcome';

type Name = 'degrees' | 'cos' | 'sin' | 'tan' | 'planesDegrees' | 'planesCos' | 'distance';

function findingsOf({ angle, planesAngle, distance }: Outcome): Finding[] {
  const rows: [Name, Expr, Quantity | null | undefined][] = [
    ['degrees', math`θ`, angle?.degrees],
    ['cos', math`\cos θ`, angle?.cos],
    ['sin', math`\sin θ`, angle?.sin],
    ['tan', math`\tan θ`, angle?.tan],
    ['planesDegrees', math`φ`, planesAngle?.degrees],
    ['planesCos', math`\cos φ`, planesAngle?.cos],
    ['distance', math`d`, distance],
  ];
  return rows.flatMap(([id, symbol, quantity]) =>
    quantity ? [{ id, name: phrase(`measure.findings.${id}`, { symbol }), quantity }] : [],
  );
}

export function measureReport({ construction, outcome, refusal }: Measurement): Report {
  if (!outcome) return { headline: refusal?.reason, findings: [], notes: construction.steps };
  const notes: Phrase[] = outcome.note ? [outcome.note] : [];
  if (outcome.angle?.tan === null) notes.push(phrase('measure.noTangent'));
  return { headline: outcome.headline, findings: findingsOf(outcome), notes, steps: construction.steps };
}
