import type { Real } from '../../exact/Real';
import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { type Finding, type Phrase, phrase, type Report } from '../../notation/phrase';
import { inDegrees } from '../../notation/quantity';
import type { Outcome } from './kinds';
import type { Measurement } from './measure';

type Name = 'degrees' | 'cos' | 'sin' | 'tan' | 'planesDegrees' | 'planesCos' | 'distance' | 'area' | 'volume';

function findingsOf({ angle, planesAngle, distance, area, volume }: Outcome): Finding[] {
  const rows: [Name, Expr, Real | null | undefined][] = [
    ['degrees', math`θ`, angle?.degrees],
    ['cos', math`\cos θ`, angle?.cos],
    ['sin', math`\sin θ`, angle?.sin],
    ['tan', math`\tan θ`, angle?.tan],
    ['planesDegrees', math`φ`, planesAngle?.degrees],
    ['planesCos', math`\cos φ`, planesAngle?.cos],
    ['distance', math`d`, distance],
    ['area', math`S`, area],
    ['volume', math`V`, volume],
  ];
  return rows.flatMap(([id, symbol, value]) => {
    if (!value) return [];
    const quantity = id === 'degrees' || id === 'planesDegrees' ? inDegrees(value) : { value };
    return { id, name: phrase(`measure.findings.${id}`, { symbol }), quantity };
  });
}

export function measureReport({ construction, result }: Measurement): Report {
  if (!result?.ok) return { headline: result?.reason, findings: [], notes: construction.steps };
  const outcome = result.value;
  const notes: Phrase[] = outcome.note ? [outcome.note] : [];
  if (outcome.angle?.tan === null) notes.push(phrase('measure.noTangent'));
  return { headline: outcome.headline, findings: findingsOf(outcome), notes, steps: construction.steps };
}
