import * as z from 'zod/mini';
import { isPointOf, type Letters, type PointRef } from '../../geometry/points';
import type { Solid } from '../../geometry/solids/registry';

export const pointLetter = z.string().check(z.regex(/^[A-Z]\d?$/));

/** The letters that a problem gives to its points, by reference. */
export const pointLetters = z.optional(z.record(z.string(), pointLetter));

/** Throws unless the solid has every point that is picked or lettered. */
export function requirePoints(solid: Solid, { picks, letters = {} }: { picks: PointRef[]; letters?: Letters }): void {
  const unknown = [...picks, ...Object.keys(letters)].find((ref) => !isPointOf(solid, ref));
  if (unknown !== undefined) throw new RangeError(`A ${solid.type} has no point ${unknown}`);
}
