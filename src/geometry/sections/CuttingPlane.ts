import { Vector3 } from 'three';

import { type Degrees, toRadians } from '../../exact/angles';
import { TOLERANCE } from './types';

const cleaned = (value: number): number => (Math.abs(value) < TOLERANCE ? 0 : value);

/** The directions of a plane. A section of a round solid is symmetric about the line along `uphill`. */
export class Slope {
  /** Of the angle with the base. They are exactly 0 for a level and for an upright plane. */
  readonly sin: number;
  readonly cos: number;
  readonly normal: Vector3;
  readonly across: Vector3;
  readonly uphill: Vector3;

  /** At turn 0 the plane faces the front, −y. */
  constructor(tilt: Degrees, turn: Degrees) {
    const sin = (this.sin = cleaned(Math.sin(toRadians(tilt))));
    const cos = (this.cos = cleaned(Math.cos(toRadians(tilt))));
    const x = Math.sin(toRadians(turn));
    const y = -Math.cos(toRadians(turn));
    this.normal = new Vector3(x * sin, y * sin, cos);
    this.across = new Vector3(-y, x, 0);
    this.uphill = new Vector3(-x * cos, -y * cos, sin);
  }
}

/** The points whose height along the slope's normal is `offset`. */
export interface CuttingPlane extends Slope {
  offset: number;
}

/** The point of the plane that lies u across and v uphill from its point nearest to the origin. */
export const pointOn = ({ normal, across, uphill, offset }: CuttingPlane, u: number, v: number): Vector3 =>
  new Vector3(
    normal.x * offset + across.x * u + uphill.x * v,
    normal.y * offset + across.y * u + uphill.y * v,
    normal.z * offset + uphill.z * v,
  );
