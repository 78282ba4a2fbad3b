import type { Vector3 } from 'three';
import * as z from 'zod/mini';

import { still } from '../../figure/compose';
import { concluding } from '../../geometry/construction/wording';
import { groupsOf, MEASURE_KINDS, METHODS, PICKS } from '../../geometry/measures/kinds';
import { measure } from '../../geometry/measures/measure';
import { measureReport } from '../../geometry/measures/measureReport';
import type { Model } from '../../geometry/model/types';
import { Plane } from '../../geometry/space/Plane';
import { symbol } from '../../notation/expr';
import { math } from '../../notation/math';
import { type Finding, phrase, type Report } from '../../notation/phrase';
import { pickingPose } from '../picks';
import { readingPose } from '../poses';
import type { Presentation, ToolDefinition } from '../types';

const schema = z
  .object({
    kind: z.enum(MEASURE_KINDS),
    picks: z.array(z.string()),
    method: z.optional(z.enum(METHODS)),
    /** What a problem asks for of an angle. */
    asked: z.optional(z.enum(['degrees', 'cos', 'sin', 'tan'])),
  })
  .check(z.refine(({ kind, picks }) => picks.length <= PICKS[kind].prompts.length));
export type MeasureState = z.infer<typeof schema>;

export interface MeasurePresentation extends Presentation {
  /** True where the picks give no result. */
  refused: boolean;
  answer?: Finding;
  /** Of each plane that has been picked. */
  normals: Vector3[];
}

/** The function of an angle that exams usually ask for, and that the working ends in. */
const usualFunction = ({ kind }: MeasureState) => (kind === 'linePlaneAngle' ? 'sin' : 'cos');

/** Takes the steps on to the function that a problem asks for, where that is another. */
function concluded(report: Report, state: MeasureState): Report {
  const { asked } = state;
  const finding = report.findings.find(({ id }) => id === asked);
  if (!finding || asked === 'degrees' || asked === usualFunction(state)) return report;
  const equation = concluding([math`${symbol(finding.id)}θ`], finding.quantity.value);
  return { ...report, steps: [...(report.steps ?? []), phrase('measure.so', { equation })] };
}

/** The finding that exams ask for: a special angle itself, or else its sine for a line and a plane, and its cosine. */
function answerOf(state: MeasureState, findings: readonly Finding[]): Finding | undefined {
  const wanted = findings.find(({ id }) => id === state.asked);
  if (wanted) return wanted;
  const [first] = findings;
  if (first?.id !== 'degrees' || first.quantity.value.exact) return first;
  return findings.find(({ id }) => id === usualFunction(state));
}

export function presentMeasure(model: Model, state: MeasureState): MeasurePresentation {
  const measurement = measure(model, state.kind, state.picks, state.method);
  const { construction, result } = measurement;
  const report = concluded(measureReport(measurement), state);
  const figure = construction.figure();
  const pose = pickingPose(model);
  return {
    animation: still(figure, result?.ok ? readingPose(figure, pose) : pose),
    report,
    answer: answerOf(state, report.findings),
    refused: result?.ok === false,
    normals: groupsOf(state.kind, construction.picked)
      .flatMap(([a, b, c]) => (c ? Plane.through(a.at, b.at, c.at).normal : []))
      .flatMap((normal) => (normal.isZero() ? [] : normal.toVector3())),
  };
}

export const measureTool: ToolDefinition<MeasureState> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ kind: 'lineLineAngle', picks: [] }),
  present: presentMeasure,
};
