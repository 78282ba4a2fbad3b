import type { Real } from '../../exact/Real';
import type { Phrase } from '../../notation/phrase';
import type { LineRelation } from '../space/Line';
import type { Angle } from './angle';

export const MEASURE_KINDS = [
  'lineLineAngle',
  'linePlaneAngle',
  'dihedralAngle',
  'pointPlaneDistance',
  'lineLineDistance',
] as const;

export type MeasureKind = (typeof MEASURE_KINDS)[number];

type Prompt = 'firstLine' | 'secondLine' | 'line' | 'plane' | 'point' | 'firstFace' | 'edge' | 'secondFace';

interface Picks {
  /** What each pick is for. */
  prompts: Prompt[];
  /** The picks, by index, that make each line (two) and each plane (three). */
  groups: number[][];
}

const TWO_LINES: Picks = {
  prompts: ['firstLine', 'firstLine', 'secondLine', 'secondLine'],
  groups: [
    [0, 1],
    [2, 3],
  ],
};

export const PICKS: Record<MeasureKind, Picks> = {
  lineLineAngle: TWO_LINES,
  linePlaneAngle: {
    prompts: ['line', 'line', 'plane', 'plane', 'plane'],
    groups: [
      [0, 1],
      [2, 3, 4],
    ],
  },
  dihedralAngle: {
    prompts: ['firstFace', 'edge', 'edge', 'secondFace'],
    groups: [
      [0, 1, 2],
      [1, 2, 3],
    ],
  },
  pointPlaneDistance: { prompts: ['point', 'plane', 'plane', 'plane'], groups: [[1, 2, 3]] },
  lineLineDistance: TWO_LINES,
};

/** What a measure found. */
export interface Outcome {
  /** What was measured, by its letters. */
  headline: Phrase;
  note?: Phrase;
  angle?: Angle;
  /** The angle, up to 90°, at which a dihedral angle's two planes meet. */
  planesAngle?: Angle;
  distance?: Real;
  /** How two lines lie to each other. */
  relation?: LineRelation;
}
