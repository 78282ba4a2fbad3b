import type { Projected } from '../View';

/** Lengths on the canvas below this are rounding errors. */
export const EPSILON = 1e-7;
/** A facet whose unit normal has less than this toward the eye covers nothing. */
const EDGE_ON = 1e-9;

/** A flat convex polygon as the view sees it. */
export class Facet {
  readonly corners: readonly Projected[];
  /** Whether the eye sees its outer side. */
  readonly outward: boolean;
  /** Its plane: the unit normal on the eye's side, and that normal's product with any point of it. */
  readonly nx: number;
  readonly ny: number;
  readonly nz: number;
  readonly offset: number;
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
  readonly nearest: number;
  readonly meanDepth: number;
  /** A line less than this far behind the plane lies on the surface. */
  private readonly thickness: number;

  /** `sag` is how far the curved surface that the facet stands for may lie behind it. */
  constructor(corners: readonly Projected[], sag: number) {
    const count = corners.length;
    const first = corners[0];
    let nx = 0;
    let ny = 0;
    let nz = 0;
    let left = first.x;
    let right = left;
    let top = first.y;
    let bottom = top;
    let nearest = first.z;
    let depths = nearest;
    let ax = 0;
    let ay = 0;
    let az = 0;
    for (let i = 1; i < count; i++) {
      const { x, y, z } = corners[i];
      const bx = x - first.x;
      const by = y - first.y;
      const bz = z - first.z;
      nx += ay * bz - az * by;
      ny += az * bx - ax * bz;
      nz += ax * by - ay * bx;
      ax = bx;
      ay = by;
      az = bz;
      if (x < left) left = x;
      else if (x > right) right = x;
      if (y < top) top = y;
      else if (y > bottom) bottom = y;
      if (z > nearest) nearest = z;
      depths += z;
    }
    // The canvas's y points down, so corners that run anticlockwise for the eye give a negative area.
    this.outward = nz < 0;
    const unit = (nz < 0 ? -1 : 1) / (Math.sqrt(nx * nx + ny * ny + nz * nz) || 1);
    this.corners = corners;
    this.nx = nx * unit;
    this.ny = ny * unit;
    this.nz = nz * unit;
    this.offset = (nx * first.x + ny * first.y + nz * first.z) * unit;
    this.left = left - EPSILON;
    this.right = right + EPSILON;
    this.top = top - EPSILON;
    this.bottom = bottom + EPSILON;
    this.nearest = nearest;
    this.meanDepth = depths / count;
    const warp = (nx * ax + ny * ay + nz * az) * unit;
    this.thickness = EPSILON + sag + (warp < 0 ? -warp : warp);
  }

  get edgeOn(): boolean {
    return this.nz < EDGE_ON;
  }

  /** How far a point lies on the eye's side of the plane. */
  heightOf({ x, y, z }: Projected): number {
    return this.nx * x + this.ny * y + this.nz * z - this.offset;
  }

  /** Appends the shares of the way from a to b between which the facet hides that segment, if it does. */
  clip(a: Projected, b: Projected, hidden: number[]): void {
    const { corners, nx, ny, nz } = this;
    const { x: ax, y: ay } = a;
    const { x: bx, y: by } = b;
    const level = this.offset - this.thickness;
    let atA = level - nx * ax - ny * ay - nz * a.z;
    let atB = level - nx * bx - ny * by - nz * b.z;
    let start = 0;
    let end = 1;
    const turn = this.outward ? -1 : 1;
    let from = corners[corners.length - 1];
    // Liang-Barsky clipping: first to what lies behind the plane, then to the inner side of each edge.
    for (let i = 0; ; i++) {
      if (atA < 0) {
        if (atB < 0) return;
        const share = atA / (atA - atB);
        if (share > start) start = share;
      } else if (atB < 0) {
        const share = atA / (atA - atB);
        if (share < end) end = share;
      }
      if (start >= end) return;
      if (i === corners.length) break;
      const to = corners[i];
      const dx = (to.x - from.x) * turn;
      const dy = (to.y - from.y) * turn;
      atA = dx * (ay - to.y) - dy * (ax - to.x) + EPSILON;
      atB = dx * (by - to.y) - dy * (bx - to.x) + EPSILON;
      from = to;
    }
    hidden.push(start, end);
  }
}
