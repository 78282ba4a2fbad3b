import type { Vector3 } from 'three';
import * as z from 'zod/mini';

import { still } from '../../figure/compose';
import { groupsOf, MEASURE_KINDS, METHODS, PICKS } from '../../geometry/measures/kinds';
import { measure } from '../../geometry/measures/measure';
import { measureReport } from '../../geometry/measures/measureReport';
import type { Model } from '../../geometry/model/types';
import { Plane } from '../../geometry/space/Plane';
import type { Finding } from '../../notation/phrase';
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

/** The finding that exams ask for: a special angle itself, or else its sine for a line and a plane, and its cosine. */
function answerOf({ kind, asked }: MeasureState, findings: readonly Finding[]): Finding | undefined {
  const wanted = findings.find(({ id }) => id === asked);
  if (wanted) return wanted;
  const [first] = findings;
  if (first?.id !== 'degrees' || first.quantity.value.exact) return first;
  return findings.find(({ id }) => id === (kind === 'linePlaneAngle' ? 'sin' : 'cos'));
}

export function presentMeasure(model: Model, state: MeasureState): MeasurePresentation {
  const measurement = measure(model, state.kind, state.picks, state.method);
  const { construction, result } = measurement;
  const report = measureReport(measurement);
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
