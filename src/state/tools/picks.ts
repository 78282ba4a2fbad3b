import * as z from 'zod/mini';
import type { Pose } from '../../figure/types';
import { isPointOf, type Letters, type PointRef } from '../../geometry/points';
import type { Solid } from '../../geometry/solids/registry';

export const pointLetter = z.string().check(z.regex(/^[A-Z]\d?$/));

/** The letters that a problem gives to its points, by reference. */
export const pointLetters = z.optional(z.record(z.string(), pointLetter));

/** How far round a round solid is seen from, in degrees. */
const OFF_SQUARE = 22;

/** Seen squarely, a round solid's front and back points would lie on its axis, and lines between them on each other. */
export const pickingPose = ({ kind: { pose }, shape }: Solid): Pose =>
  shape.kind === 'polyhedron' ? pose : { ...pose, azimuth: pose.azimuth - OFF_SQUARE };

/** Throws unless the solid has every point that is picked or lettered. */
export function requirePoints(solid: Solid, { picks, letters = {} }: { picks: PointRef[]; letters?: Letters }): void {
  const unknown = [...picks, ...Object.keys(letters)].find((ref) => !isPointOf(solid, ref));
  if (unknown !== undefined) throw new RangeError(`A ${solid.type} has no point ${unknown}`);
}
