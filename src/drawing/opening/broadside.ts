import { MathUtils, type Vector3 } from 'three';

import type { Pose } from '../../figure/types';

/** A figure is turned only if it then looks so many times as wide. */
const WORTH_TURNING = 1.35;

/** The pose, or else a quarter turn from it where the figure would be seen along its length and so look small and crowded. */
export function broadside(points: readonly Vector3[], pose: Pose): Pose {
  function widthAt(turn: number): number {
    const angle = MathUtils.degToRad(pose.azimuth + turn);
    const across = points.map(({ x, y }) => y * Math.cos(angle) - x * Math.sin(angle));
    return Math.max(...across) - Math.min(...across);
  }
  if (!(widthAt(90) > WORTH_TURNING * widthAt(0))) return pose;
  return { ...pose, azimuth: pose.azimuth + 90, ...(pose.front !== undefined && { front: pose.front + 90 }) };
}
