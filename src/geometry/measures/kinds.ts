import type { Real } from '../../exact/Real';
import type { Phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import type { Point, PointId } from '../model/types';
import type { LineRelation } from '../space/Line';
import type { Angle } from './angle';

export const MEASURE_KINDS = [
  'lineLineAngle',
  'linePlaneAngle',
  'dihedralAngle',
  'planePlaneAngle',
  'pointPlaneDistance',
  'pointLineDistance',
  'lineLineDistance',
  'linePlaneDistance',
  'planePlaneDistance',
  'length',
  'area',
  'volume',
] as const;

export type MeasureKind = (typeof MEASURE_KINDS)[number];

/** By how many points pick the two things: 1 for a point, 2 for a line and 3 for a plane. */
const BETWEEN: Record<'angleBetween' | 'distance', Partial<Record<string, MeasureKind>>> = {
  angleBetween: { 22: 'lineLineAngle', 23: 'linePlaneAngle', 33: 'planePlaneAngle' },
  distance: {
    12: 'pointLineDistance',
    13: 'pointPlaneDistance',
    22: 'lineLineDistance',
    23: 'linePlaneDistance',
    33: 'planePlaneDistance',
  },
};

/** The kind that measures an angle or a distance between two things, and their points in the order in which it takes them. */
export function measureBetween(what: keyof typeof BETWEEN, flats: readonly (readonly PointId[])[]) {
  const picked = flats.map((flat) => flat.slice(0, 3)).sort((a, b) => a.length - b.length);
  const kind = BETWEEN[what][picked.map(({ length }) => length).join('')];
  return kind && { kind, picks: picked.flat() };
}

export const METHODS = ['construction', 'coordinates'] as const;
export type Method = (typeof METHODS)[number];

export type Position = 'perpendicular' | 'parallel';

type Prompt =
  | 'firstPlane'
  | 'secondPlane'
  | 'offLine'
  | 'ends'
  | 'triangle'
  | 'apex'
  | 'base'
  | 'firstLine'
  | 'secondLine'
  | 'line'
  | 'plane'
  | 'point'
  | 'firstFace'
  | 'edge'
  | 'secondFace';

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

const LINE_AND_PLANE: Picks = {
  prompts: ['line', 'line', 'plane', 'plane', 'plane'],
  groups: [
    [0, 1],
    [2, 3, 4],
  ],
};

const TWO_PLANES: Picks = {
  prompts: ['firstPlane', 'firstPlane', 'firstPlane', 'secondPlane', 'secondPlane', 'secondPlane'],
  groups: [
    [0, 1, 2],
    [3, 4, 5],
  ],
};

export const PICKS: Record<MeasureKind, Picks> = {
  lineLineAngle: TWO_LINES,
  linePlaneAngle: LINE_AND_PLANE,
  dihedralAngle: {
    prompts: ['firstFace', 'edge', 'edge', 'secondFace'],
    groups: [
      [0, 1, 2],
      [1, 2, 3],
    ],
  },
  planePlaneAngle: TWO_PLANES,
  pointPlaneDistance: { prompts: ['point', 'plane', 'plane', 'plane'], groups: [[1, 2, 3]] },
  pointLineDistance: { prompts: ['offLine', 'line', 'line'], groups: [[1, 2]] },
  lineLineDistance: TWO_LINES,
  linePlaneDistance: LINE_AND_PLANE,
  planePlaneDistance: TWO_PLANES,
  length: { prompts: ['ends', 'ends'], groups: [[0, 1]] },
  area: { prompts: ['triangle', 'triangle', 'triangle'], groups: [[0, 1, 2]] },
  volume: { prompts: ['apex', 'base', 'base', 'base'], groups: [[1, 2, 3]] },
};

/** The points that are picked so far for each line and plane. */
export const groupsOf = <Picked>(kind: MeasureKind, picked: readonly Picked[]): Picked[][] =>
  PICKS[kind].groups.map((group) => group.filter((index) => index < picked.length).map((index) => picked[index]));

/** What a measure found. */
export interface Outcome {
  /** What was measured, by its letters. */
  headline: Phrase;
  note?: Phrase;
  angle?: Angle;
  /** The angle, up to 90°, at which a dihedral angle's two planes meet. */
  planesAngle?: Angle;
  distance?: Real;
  area?: Real;
  volume?: Real;
  /** Set where the two lines or planes are ⊥ or ∥. */
  position?: Position;
  /** How two lines lie to each other. */
  relation?: LineRelation;
}

/** An angle's degrees, or else the one value. */
export const measuredValue = ({ angle, distance, area, volume }: Outcome): Real =>
  (angle?.degrees ?? distance ?? area ?? volume)!;

/** Writes and draws the way to an outcome that has been found for these points. */
export type WriteWorking = (construction: Construction, points: readonly Point[], outcome: Outcome) => void;
