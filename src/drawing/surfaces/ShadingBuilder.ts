import { Vector3 } from 'three';
import { fills, type Fill } from '../../theme/theme';
import { channelsOf } from '../color';
import type { Shading } from '../drawing';
import type { ScreenPoint, View } from '../View';

/** The light comes from the upper left, in the axes of the canvas: x right, y down, z toward the eye. */
export const LIGHT = new Vector3(-0.36, -0.52, 0.77).normalize();

/** A surface that catches this much of the light has its fill's own colour. */
const PLAIN = 0.78;
/** How much of each channel is lost with the light. Blue loses least, so shadows are cool. */
const [SHADOW_RED, SHADOW_GREEN, SHADOW_BLUE] = [0.13, 0.11, 0.08];

const CHANNELS = Object.fromEntries(
  Object.entries(fills).map(([fill, { color, opacity }]) => [fill, [...channelsOf(color).toArray(), opacity]]),
);

/** Collects the shaded triangles of a drawing, in the order in which they are added. */
export class ShadingBuilder {
  readonly shading: Shading = { points: [], colors: [], indices: [] };
  /** The direction toward the light in the model. */
  readonly light: Vector3;

  constructor(view: View) {
    this.light = view.towardEye
      .clone()
      .multiplyScalar(LIGHT.z)
      .addScaledVector(view.right, LIGHT.x)
      .addScaledVector(view.up, -LIGHT.y);
  }

  /** Adds a corner and returns its index. `lit` is the cosine between the surface's normal and the light. */
  corner(x: number, y: number, fill: Fill, lit = PLAIN): number {
    const plain = CHANNELS[fill];
    const shadow = PLAIN - lit;
    const r = plain[0] - SHADOW_RED * shadow;
    const g = plain[1] - SHADOW_GREEN * shadow;
    const b = plain[2] - SHADOW_BLUE * shadow;
    this.shading.colors.push(r < 1 ? r : 1, g < 1 ? g : 1, b < 1 ? b : 1, plain[3]);
    return this.shading.points.push(x, y) / 2 - 1;
  }

  /** A convex polygon of one shade. */
  polygon(corners: readonly ScreenPoint[], fill: Fill, lit?: number): void {
    const first = this.shading.points.length / 2;
    for (let i = 0; i < corners.length; i++) {
      this.corner(corners[i].x, corners[i].y, fill, lit);
      if (i > 1) this.shading.indices.push(first, first + i - 1, first + i);
    }
  }

  /** Joins two runs of `count` corners, given by their first indices, with a band of quadrilaterals. */
  band(a: number, b: number, count: number): void {
    for (let i = 0; i < count - 1; i++) this.shading.indices.push(a + i, b + i, b + i + 1, a + i, b + i + 1, a + i + 1);
  }

  /** The index that the next corner will get. */
  get next(): number {
    return this.shading.points.length / 2;
  }
}
