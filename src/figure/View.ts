import { Quaternion, Vector3 } from 'three';

export interface CanvasSize {
  width: number;
  height: number;
}

/** A place on the canvas, in points from its top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** In the oblique drawing a unit of depth moves a point this far to the right, and as far up. */
const OBLIQUE_SHIFT = Math.SQRT2 / 4;

const inverse = new Quaternion();

/** A parallel projection of the model onto the canvas. */
export class View {
  /** The model's point that lands on `origin`. */
  readonly center: Vector3;
  readonly origin: ScreenPoint;
  /** Points of the canvas to a unit of the model. */
  readonly scale: number;
  /** A model point's x on the canvas grows along `right`, and its y shrinks along `up`. Unit vectors unless oblique. */
  readonly right: Vector3;
  readonly up: Vector3;
  /** The unit direction of the lines of sight. */
  readonly towardEye: Vector3;

  constructor(orientation: Quaternion, oblique: boolean, center: Vector3, origin: ScreenPoint, scale: number) {
    inverse.copy(orientation).invert();
    this.center = center;
    this.origin = origin;
    this.scale = scale;
    this.right = new Vector3(1, 0, 0).applyQuaternion(inverse);
    this.up = new Vector3(0, 1, 0).applyQuaternion(inverse);
    this.towardEye = new Vector3(0, 0, 1).applyQuaternion(inverse);
    if (!oblique) return;
    this.right.addScaledVector(this.towardEye, -OBLIQUE_SHIFT);
    this.up.addScaledVector(this.towardEye, -OBLIQUE_SHIFT);
    this.towardEye.crossVectors(this.right, this.up).normalize();
  }

  x(point: Vector3): number {
    const { center, right } = this;
    const along = (point.x - center.x) * right.x + (point.y - center.y) * right.y + (point.z - center.z) * right.z;
    return this.origin.x + along * this.scale;
  }

  y(point: Vector3): number {
    const { center, up } = this;
    const along = (point.x - center.x) * up.x + (point.y - center.y) * up.y + (point.z - center.z) * up.z;
    return this.origin.y - along * this.scale;
  }

  /** How far toward the eye the point lies, in points of the canvas. */
  depth(point: Vector3): number {
    const { center, towardEye: eye } = this;
    return ((point.x - center.x) * eye.x + (point.y - center.y) * eye.y + (point.z - center.z) * eye.z) * this.scale;
  }

  project(point: Vector3): ScreenPoint {
    return { x: this.x(point), y: this.y(point) };
  }

  /** The model's point under a place on the canvas, at the centre's depth. Its line of sight runs along `towardEye`. */
  unproject({ x, y }: ScreenPoint): Vector3 {
    const alongX = new Vector3().crossVectors(this.up, this.towardEye);
    const alongY = new Vector3().crossVectors(this.towardEye, this.right);
    const unit = this.scale * alongX.dot(this.right);
    return this.center
      .clone()
      .addScaledVector(alongX, (x - this.origin.x) / unit)
      .addScaledVector(alongY, (this.origin.y - y) / unit);
  }
}
