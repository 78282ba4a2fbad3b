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
