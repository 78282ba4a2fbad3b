import { Vector3 } from 'three';

import { type Operand, Real } from '../../exact/Real';

/** An immutable point or direction. Its coordinates are exact wherever they can be. */
export class Vector {
  static readonly ZERO = new Vector(0, 0, 0);
  static readonly UP = new Vector(0, 0, 1);

  readonly x: Real;
  readonly y: Real;
  readonly z: Real;

  constructor(x: Operand, y: Operand, z: Operand) {
    this.x = Real.of(x);
    this.y = Real.of(y);
    this.z = Real.of(z);
  }

  static mean(points: readonly Vector[]): Vector {
    return points.reduce((sum, point) => sum.add(point)).scale(Real.ratio(1, points.length));
  }

  /** A vector that is known only in doubles. */
  static approximate({ x, y, z }: Vector3): Vector {
    return new Vector(Real.approximate(x), Real.approximate(y), Real.approximate(z));
  }

  get coordinates(): [Real, Real, Real] {
    return [this.x, this.y, this.z];
  }

  add(other: Vector): Vector {
    return new Vector(this.x.add(other.x), this.y.add(other.y), this.z.add(other.z));
  }

  sub(other: Vector): Vector {
    return new Vector(this.x.sub(other.x), this.y.sub(other.y), this.z.sub(other.z));
  }

  scale(factor: Operand): Vector {
    return new Vector(this.x.mul(factor), this.y.mul(factor), this.z.mul(factor));
  }

  /** The point at the given share of the way to the other. */
  lerp(other: Vector, share: Operand): Vector {
    return this.add(other.sub(this).scale(share));
  }

  dot(other: Vector): Real {
    return this.x.mul(other.x).add(this.y.mul(other.y)).add(this.z.mul(other.z));
  }

  cross({ x, y, z }: Vector): Vector {
    return new Vector(
      this.y.mul(z).sub(this.z.mul(y)),
      this.z.mul(x).sub(this.x.mul(z)),
      this.x.mul(y).sub(this.y.mul(x)),
    );
  }

  lengthSquared(): Real {
    return this.dot(this);
  }

  /** Takes a coordinate out of the root first: factoring is bounded, and could miss a large square that all share. */
  length(): Real {
    const parts = this.coordinates.filter((part) => !part.isZero());
    if (parts.length === 1) return parts[0].abs();
    const unit = parts[0]?.exact?.content();
    return unit
      ? this.lengthSquared().div(Real.of(unit.square())).sqrt().mul(Real.of(unit))
      : this.lengthSquared().sqrt();
  }

  /** The same direction at length 1. */
  unit(): Vector {
    const [x, y, z] = this.coordinates.map((part) => part.sign());
    // Along an axis it is exact, whatever the length.
    return Math.abs(x) + Math.abs(y) + Math.abs(z) === 1 ? new Vector(x, y, z) : this.scale(this.length().pow(-1));
  }

  distanceSquaredTo(other: Vector): Real {
    return this.sub(other).lengthSquared();
  }

  distanceTo(other: Vector): Real {
    return this.sub(other).length();
  }

  /** The squared cosine of the angle with another direction. Unlike the cosine, it needs no root. */
  squaredCosineTo(other: Vector): Real {
    return this.dot(other).square().div(this.lengthSquared().mul(other.lengthSquared()));
  }

  isParallelTo(other: Vector): boolean {
    return this.cross(other).isZero();
  }

  isPerpendicularTo(other: Vector): boolean {
    return this.dot(other).isZero();
  }

  isZero(): boolean {
    return this.x.isZero() && this.y.isZero() && this.z.isZero();
  }

  isDefined(): boolean {
    return this.x.isDefined() && this.y.isDefined() && this.z.isDefined();
  }

  equals(other: Vector): boolean {
    return this.x.equals(other.x) && this.y.equals(other.y) && this.z.equals(other.z);
  }

  toVector3(): Vector3 {
    return new Vector3(this.x.toNumber(), this.y.toNumber(), this.z.toNumber());
  }
}
