import { Vector3 } from 'three';

import type { Profile } from '../model/revolved';

/** The angle by which the side leans toward the axis. */
export const leanOf = ({ baseRadius, topRadius, height }: Profile): number =>
  Math.atan2(baseRadius - topRadius, height);

/**
 * The side of a revolved body at one moment of unrolling. A place on it is named by `turn`, its angle in −π..π
 * around the closed solid from the generatrix that stays still, and by `share`, from 0 at the base to 1 at the top.
 */
export interface BentSide {
  point(turn: number, share: number): Vector3;
  /** The outward normal along a generatrix. */
  normal(turn: number): Vector3;
}

/** The generatrix that stays still, as its foot on the base's rim and three unit vectors there. */
export interface Spine {
  foot: Vector3;
  /** Along the rim, anticlockwise. */
  across: Vector3;
  /** Along the generatrix. */
  up: Vector3;
  /** Out of the solid. The flat net faces this way. */
  out: Vector3;
}

/** The spine at `azimuth` of a side that leans toward the axis by the angle `lean`. */
export function spineAt(azimuth: number, radius: number, lean: number): Spine {
  const outward = new Vector3(Math.cos(azimuth), Math.sin(azimuth), 0);
  return {
    foot: outward.clone().multiplyScalar(radius),
    across: new Vector3(-outward.y, outward.x, 0),
    up: outward.clone().multiplyScalar(-Math.sin(lean)).setZ(Math.cos(lean)),
    out: outward.clone().multiplyScalar(Math.cos(lean)).setZ(Math.sin(lean)),
  };
}

/** The vector with these parts across, up and out of the spine. */
export const along = ({ across, up, out }: Spine, x: number, y: number, z: number): Vector3 =>
  new Vector3(
    across.x * x + up.x * y + out.x * z,
    across.y * x + up.y * y + out.y * z,
    across.z * x + up.z * y + out.z * z,
  );

/** How far a strip of length `arc` reaches along its first tangent when it is curled with the given curvature. */
export const reach = (arc: number, curvature: number): number =>
  curvature === 0 ? arc : Math.sin(arc * curvature) / curvature;

/** How far the end of that strip drops below the tangent. */
export const drop = (arc: number, curvature: number): number =>
  curvature === 0 ? 0 : (2 * Math.sin((arc * curvature) / 2) ** 2) / curvature;

/**
 * The side with the share `bend` of its curvature left. It is part of a wider cylinder, or of a blunter cone with the
 * same generatrices, so lengths on it are kept.
 */
export function bentSide(spine: Spine, { baseRadius, topRadius, height }: Profile, bend: number): BentSide {
  const narrowing = baseRadius - topRadius;
  const generatrix = Math.hypot(narrowing, height);
  const spread = Math.hypot(narrowing, height * bend) / generatrix;
  // The angle between the blunter cone's axis and its generatrix.
  const lean = Math.atan2(narrowing, height * bend);
  const [sin, cos] = [Math.sin(lean), Math.cos(lean)];
  return {
    point(turn, share) {
      const radius = baseRadius - narrowing * share;
      const sag = radius * drop(turn, spread);
      return along(spine, radius * reach(turn, spread), generatrix * share + sag * sin, -sag * cos).add(spine.foot);
    },
    normal(turn) {
      const sag = cos * (1 - Math.cos(turn * spread));
      return along(spine, cos * Math.sin(turn * spread), sag * sin, 1 - sag * cos);
    },
  };
}
