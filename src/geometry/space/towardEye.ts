import { Vector3 } from 'three';

import { toRadians } from '../../exact/angles';
import type { Pose } from '../../figure/types';

/** The unit vector from a figure to the eye that sees it in this pose. */
export function towardEye({ azimuth, elevation }: Pose): Vector3 {
  const [turn, tilt] = [toRadians(azimuth), toRadians(elevation)];
  return new Vector3(Math.cos(turn) * Math.cos(tilt), Math.sin(turn) * Math.cos(tilt), Math.sin(tilt));
}

/** The level direction that leads away from the viewer. */
export const awayIn = ({ front, azimuth }: Pose): Vector3 =>
  towardEye({ azimuth: front ?? azimuth, elevation: 0 }).negate();
