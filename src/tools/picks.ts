import * as z from 'zod/mini';

import type { Degrees } from '../exact/angles';
import type { Pose } from '../figure/types';
import type { Model } from '../geometry/model/types';

/** The ids of the points that a tool has picked, of which it takes at most so many. */
export const picksSchema = (most: number) => z.array(z.string()).check(z.maxLength(most));

export const allDiffer = (picks: readonly string[]): boolean => new Set(picks).size === picks.length;

/** How far round a round solid is seen from. */
const OFF_SQUARE: Degrees = 22;

/** Seen squarely, a round solid's front and back points would lie on its axis, and lines between them on each other. */
export const pickingPose = ({ pose, body }: Model): Pose =>
  body.kind === 'polyhedron' ? pose : { ...pose, azimuth: pose.azimuth - OFF_SQUARE };
