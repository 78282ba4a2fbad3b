import * as z from 'zod/mini';
import { still } from '../../../figure/compose';
import type { Pose } from '../../../figure/types';
import { MEASURE_KINDS, PICKS } from '../../../geometry/measures/kinds';
import { measure } from '../../../geometry/measures/measure';
import { measureReport } from '../../../geometry/measures/measureReport';
import type { Solid } from '../../../geometry/solids/registry';
import { pointLetters, requirePoints } from '../picks';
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
}

/** Seen squarely, a round solid's front and back points would lie on its axis, and lines between them on each other. */
const poseOf = ({ kind: { pose }, shape }: Solid): Pose =>
  shape.kind === 'polyhedron' ? pose : { ...pose, azimuth: pose.azimuth - 22 };

export function presentMeasure(solid: Solid, { kind, picks, letters }: MeasureState): MeasurePresentation {
  const measurement = measure(solid, kind, picks, letters);
  return {
    animation: still(measurement.construction.figure(), poseOf(solid)),
    report: measureReport(measurement),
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
