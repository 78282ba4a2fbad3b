import { MathUtils, Vector3 } from 'three';

import type { Frame } from '../../figure/types';
import type { Cutter } from './cutter';
import { type CuttingPlane, pointOn } from './CuttingPlane';
import type { Control } from './planeSetting';

/** A knob that sets one control. */
export interface Handle {
  control: Control;
  at: Vector3;
  /** Where a finger has to go to change the control by this much. */
  track(change: number): Vector3;
}

/** The piece of the plane that is drawn. */
export interface Patch {
  corners: Vector3[];
  handles: Handle[];
}

/** As shares of the solid's radius: how far the patch juts out, and half its least width, which keeps the knobs apart. */
const MARGIN = 0.14;
const LEAST_HALF = 0.4;

const Z_AXIS = new Vector3(0, 0, 1);

export function patchOf(cutter: Cutter, { center, radius }: Frame, plane: CuttingPlane): Patch {
  const [[left, middle, right], [low, level, high]] = [plane.across, plane.uphill].map((axis) => {
    const [min, max] = cutter.span(axis);
    const half = Math.max((max - min) / 2 + MARGIN * radius, LEAST_HALF * radius);
    return [-half, 0, half].map((shift) => (min + max) / 2 + shift);
  });
  const [min, max] = cutter.span(plane.normal);
  // Through a thin solid the knob travels farther than the plane, or a finger could not stop inside.
  const travel = Math.max(max - min, radius) / 100;
  const mover = pointOn(plane, left, level);
  const swinging = (control: Control, at: Vector3, pivot: Vector3, axis: Vector3): Handle => ({
    control,
    at,
    track: (change) => at.clone().sub(pivot).applyAxisAngle(axis, MathUtils.degToRad(change)).add(pivot),
  });
  return {
    corners: [
      pointOn(plane, left, low),
      pointOn(plane, right, low),
      pointOn(plane, right, high),
      pointOn(plane, left, high),
    ],
    handles: [
      {
        control: 'position',
        at: mover,
        track: (change) => mover.clone().addScaledVector(plane.normal, change * travel),
      },
      swinging('tilt', pointOn(plane, middle, high), pointOn(plane, middle, level), plane.across),
      swinging('turn', pointOn(plane, right, (low + level) / 2), center, Z_AXIS),
    ],
  };
}
