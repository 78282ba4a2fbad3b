import * as z from 'zod/mini';
import { still } from '../../../figure/compose';
import { MEASURE_KINDS, PICKS, type MeasureKind } from '../../../geometry/measures/kinds';
import { measure } from '../../../geometry/measures/measure';
import { measureReport } from '../../../geometry/measures/measureReport';
import type { Solid } from '../../../geometry/solids/registry';
import type { Finding } from '../../../notation/phrase';
import { pickingPose, pointLetters, requirePoints } from '../picks';
import type { Presentation, ToolModel } from '../types';

const schema = z.object({
  kind: z.enum(MEASURE_KINDS),
  picks: z.array(z.string()),
  letters: pointLetters,
});

export type MeasureState = z.infer<typeof schema>;

export interface MeasurePresentation extends Presentation {
  /** True where the picks make no line or plane. */
  refused: boolean;
  answer?: Finding;
}

/** The finding that exams ask for: a special angle itself, or else its sine for a line and a plane, and its cosine. */
function answerOf(kind: MeasureKind, findings: readonly Finding[]): Finding | undefined {
  const [first] = findings;
  if (first?.id !== 'degrees' || first.quantity.exact) return first;
  return findings.find(({ id }) => id === (kind === 'linePlaneAngle' ? 'sin' : 'cos'));
}

export function presentMeasure(solid: Solid, { kind, picks, letters }: MeasureState): MeasurePresentation {
  const measurement = measure(solid, kind, picks, letters);
  const report = measureReport(measurement);
  return {
    animation: still(measurement.construction.figure(), pickingPose(solid)),
    report,
    answer: answerOf(kind, report.findings),
    refused: measurement.refusal !== undefined,
  };
}

export const measureModel: ToolModel<MeasureState> = {
  read(stored, solid) {
    const state = schema.parse(stored);
    requirePoints(solid, state);
    if (state.picks.length > PICKS[state.kind].prompts.length) throw new RangeError('The measure takes fewer picks');
    return state;
  },
  initial: () => ({ kind: 'lineLineAngle', picks: [] }),
  present: presentMeasure,
};
