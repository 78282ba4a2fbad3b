import type { Operand, Real } from '../../exact/Real';
import type { Vector } from './Vector';

export type LineRelation = 'skew' | 'intersecting' | 'parallel' | 'coincident';

/** A straight line. A place on it is named by its share: 0 at `origin`, and 1 one `direction` further. */
export class Line {
  constructor(
    readonly origin: Vector,
    readonly direction: Vector,
  ) {}

  static through(from: Vector, to: Vector): Line {
    return new Line(from, to.sub(from));
  }

  at(share: Operand): Vector {
    return this.origin.add(this.direction.scale(share));
  }

  /** The share at which the perpendicular from a point has its foot. */
  shareOf(point: Vector): Real {
    return point.sub(this.origin).dot(this.direction).div(this.direction.lengthSquared());
  }

  project(point: Vector): Vector {
    return this.at(this.shareOf(point));
  }

  contains(point: Vector): boolean {
    return point.sub(this.origin).isParallelTo(this.direction);
  }

  relationTo(other: Line): LineRelation {
    const normal = this.direction.cross(other.direction);
    if (normal.isZero()) return this.contains(other.origin) ? 'coincident' : 'parallel';
    return other.origin.sub(this.origin).isPerpendicularTo(normal) ? 'intersecting' : 'skew';
  }

  /** The point of this line that is nearest to another. It is not defined if the two are parallel. */
  nearestTo(other: Line): Vector {
    const normal = this.direction.cross(other.direction);
    return this.at(other.origin.sub(this.origin).cross(other.direction).dot(normal).div(normal.lengthSquared()));
  }
}
