import * as z from 'zod/mini';

import { still } from '../../figure/compose';
import { MEASURE_KINDS, type MeasureKind, PICKS } from '../../geometry/measures/kinds';
import { measure } from '../../geometry/measures/measure';
import { measureReport } from '../../geometry/measures/measureReport';
import type { Model } from '../../geometry/model/types';
import type { Finding } from '../../notation/phrase';
import { pickingPose } from '../picks';
import type { Presentation, ToolDefinition } from '../types';

const schema = z
  .object({ kind: z.enum(MEASURE_KINDS), picks: z.array(z.string()) })
  .check(z.refine(({ kind, picks }) => picks.length <= PICKS[kind].prompts.length));
export type MeasureState = z.infer<typeof schema>;

export interface MeasurePresentation extends Presentation {
  /** True where the picks make no line or plane. */
  refused: boolean;
  answer?: Finding;
}

/** The finding that exams ask for: a special angle itself, or else its sine for a line and a plane, and its cosine. */
function answerOf(kind: MeasureKind, findings: readonly Finding[]): Finding | undefined {
  const [first] = findings;
  if (first?.id !== 'degrees' || first.quantity.value.exact) return first;
  return findings.find(({ id }) => id === (kind === 'linePlaneAngle' ? 'sin' : 'cos'));
}

export function presentMeasure(model: Model, { kind, picks }: MeasureState): MeasurePresentation {
  const measurement = measure(model, kind, picks);
  const report = measureReport(measurement);
  return {
    animation: still(measurement.construction.figure(), pickingPose(model)),
    report,
    answer: answerOf(kind, report.findings),
    refused: measurement.result?.ok === false,
  };
}

export const measureTool: ToolDefinition<MeasureState> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ kind: 'lineLineAngle', picks: [] }),
  present: presentMeasure,
};
