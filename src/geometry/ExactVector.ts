import { Vector3 } from 'three';
import { Exact, type Operand } from '../exact/Exact';

/** An immutable point or direction with exact coordinates. */
export class ExactVector {
  readonly x: Exact;
  readonly y: Exact;
  readonly z: Exact;

  constructor(x: Operand, y: Operand, z: Operand) {
    this.x = Exact.of(x);
    this.y = Exact.of(y);
    this.z = Exact.of(z);
  }

  static mean(points: readonly ExactVector[]): ExactVector {
    return points.reduce((sum, point) => sum.add(point)).scale(Exact.ratio(1, points.length));
  }

  add(other: ExactVector): ExactVector {
    return new ExactVector(this.x.add(other.x), this.y.add(other.y), this.z.add(other.z));
  }

  sub(other: ExactVector): ExactVector {
    return new ExactVector(this.x.sub(other.x), this.y.sub(other.y), this.z.sub(other.z));
  }

  scale(factor: Operand): ExactVector {
    return new ExactVector(this.x.mul(factor), this.y.mul(factor), this.z.mul(factor));
  }

  /** The point at the given share of the way to the other. */
  lerp(other: ExactVector, share: Exact): ExactVector {
    return this.add(other.sub(this).scale(share));
  }

  dot(other: ExactVector): Exact {
    return this.x.mul(other.x).add(this.y.mul(other.y)).add(this.z.mul(other.z));
  }

  cross({ x, y, z }: ExactVector): ExactVector {
    return new ExactVector(
      this.y.mul(z).sub(this.z.mul(y)),
      this.z.mul(x).sub(this.x.mul(z)),
      this.x.mul(y).sub(this.y.mul(x)),
    );
  }

  lengthSquared(): Exact {
    return this.dot(this);
  }

  /** Throws where the distance is no exact value. */
  distanceTo(other: ExactVector): Exact {
    return this.sub(other).lengthSquared().sqrt();
  }

  isZero(): boolean {
    return this.x.isZero() && this.y.isZero() && this.z.isZero();
  }

  equals(other: ExactVector): boolean {
    return this.x.equals(other.x) && this.y.equals(other.y) && this.z.equals(other.z);
  }

  toVector3(): Vector3 {
    return new Vector3(this.x.toNumber(), this.y.toNumber(), this.z.toNumber());
  }
}
