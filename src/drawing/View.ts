import { Quaternion, Vector3 } from 'three';

export interface CanvasSize {
  width: number;
  height: number;
}

/** A canvas, with what a stage asks of the figure on it. */
export interface Viewport extends CanvasSize {
  /** The side of the square in each corner that is kept free for a button. */
  corner?: number;
  /** True while a second button stands above the one in the bottom left corner. */
  stacked?: boolean;
  /** Below 1, the figure is drawn this much smaller than its camera says, to leave room for notes around it. */
  shrink?: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A place on the canvas, in points from its top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** A place on the canvas with its depth toward the eye, also in points. */
export interface Projected extends ScreenPoint {
  z: number;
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

  depth(point: Vector3): number {
    return this.projectAll([point])[0].z;
  }

  project(point: Vector3): ScreenPoint {
    return { x: this.x(point), y: this.y(point) };
  }

  /** Projects many points at once, each with its depth. */
  projectAll(points: readonly Vector3[]): Projected[] {
    const { center, origin, scale } = this;
    const { x: rx, y: ry, z: rz } = this.right;
    const { x: ux, y: uy, z: uz } = this.up;
    const { x: ex, y: ey, z: ez } = this.towardEye;
    const projected: Projected[] = [];
    for (let i = 0; i < points.length; i++) {
      const point = points[i];
      const x = (point.x - center.x) * scale;
      const y = (point.y - center.y) * scale;
      const z = (point.z - center.z) * scale;
      projected[i] = {
        x: origin.x + x * rx + y * ry + z * rz,
        y: origin.y - x * ux - y * uy - z * uz,
        z: x * ex + y * ey + z * ez,
      };
    }
    return projected;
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
