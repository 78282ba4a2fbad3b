import type { Exact, Operand } from '../../exact/Exact';
import type { Pose } from '../../figure/types';
import { ExactVector } from '../ExactVector';

/** Rims are level ellipses, with the diameter AB across the canvas. */
export const ROUND_POSE: Pose = { azimuth: -90, elevation: 18 };

export const onAxis = (z: Operand): ExactVector => new ExactVector(0, 0, z);

/** The ends of a level circle's diameters AB, from left to right, and CD, from front to back. */
export const quarterPoints = (radius: Exact, z: Operand, suffix = ''): Record<string, ExactVector> => ({
  [`A${suffix}`]: new ExactVector(radius.neg(), 0, z),
  [`B${suffix}`]: new ExactVector(radius, 0, z),
  [`C${suffix}`]: new ExactVector(0, radius.neg(), z),
  [`D${suffix}`]: new ExactVector(0, radius, z),
});
