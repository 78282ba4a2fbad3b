import type { Real } from '../../exact/Real';
import { Line } from './Line';
import type { Vector } from './Vector';

/** The points x with normal · x = offset. The normal need not have length 1. */
export class Plane {
  constructor(
    readonly normal: Vector,
    readonly offset: Real,
  ) {}

  /** Seen from the side that the normal points to, the points run anticlockwise. If they are collinear it is zero. */
  static through(a: Vector, b: Vector, c: Vector): Plane {
    const normal = b.sub(a).cross(c.sub(a));
    return new Plane(normal, normal.dot(a));
  }

  /** The signed distance of a point, times the normal's length. */
  heightOf(point: Vector): Real {
    return this.normal.dot(point).sub(this.offset);
  }

  contains(point: Vector): boolean {
    return this.heightOf(point).isZero();
  }

  distanceSquaredTo(point: Vector): Real {
    return this.heightOf(point).square().div(this.normal.lengthSquared());
  }

  /** Where a line meets the plane. It is not defined if the line is parallel to it. */
  intersect(line: Line): Vector {
    return line.at(this.heightOf(line.origin).neg().div(line.direction.dot(this.normal)));
  }

  project(point: Vector): Vector {
    return this.intersect(new Line(point, this.normal));
  }
}
