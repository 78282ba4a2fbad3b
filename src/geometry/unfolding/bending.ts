import { Vector3 } from 'three';

/**
 * The side of a cylinder or cone at one moment of unrolling. A place on it is named by `turn`, its angle in −π..π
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

/** A cylinder's side with the share `bend` of its curvature left: part of a wider cylinder, so lengths are kept. */
export function bentCylinder(spine: Spine, r: number, h: number, bend: number): BentSide {
  return {
    point: (turn, share) => along(spine, r * reach(turn, bend), h * share, -r * drop(turn, bend)).add(spine.foot),
    normal: (turn) => along(spine, Math.sin(turn * bend), 0, Math.cos(turn * bend)),
  };
}

/** A cone's side with the share `bend` of its curvature left: part of a blunter cone with the same generatrix. */
export function bentCone(spine: Spine, r: number, h: number, bend: number): BentSide {
  const generatrix = Math.hypot(r, h);
  // The sine and cosine of the angle between the blunter cone's axis and its generatrix.
  const sin = r / Math.hypot(r, h * bend);
  const cos = (h * bend) / Math.hypot(r, h * bend);
  const spread = r / (generatrix * sin);
  return {
    point(turn, share) {
      const fromApex = generatrix * (1 - share);
      const sag = fromApex * sin * (1 - Math.cos(turn * spread));
      const sideways = fromApex * sin * Math.sin(turn * spread);
      return along(spine, sideways, generatrix * share + sag * sin, -sag * cos).add(spine.foot);
    },
    normal(turn) {
      const sag = cos * (1 - Math.cos(turn * spread));
      return along(spine, cos * Math.sin(turn * spread), sag * sin, 1 - sag * cos);
    },
  };
}
