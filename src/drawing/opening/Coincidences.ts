import { Line3, MathUtils, Vector3 } from 'three';
import type { Figure } from '../../figure/types';
import { areaVector } from '../../geometry/space/polygon';
import { indexesByValue } from '../indexesByValue';
import type { Projected, View } from '../View';

// Lengths are in radii of the figure's frame, which is about 160 points on a phone.
/** Lettered points coincide when they are closer than this. */
const POINT_GAP = 0.09;
/** A lettered point seems to lie on a line that it is closer to than this. */
const LINE_GAP = 0.05;
/** Lines coincide when they run side by side for `length`, at less than `angle` radians and closer than `gap`. */
const LINES = { length: 0.08, angle: MathUtils.degToRad(5), gap: 0.03 };
/** A line is seen end-on, or a plane edge-on, when it is shortened to less than this share. */
const FORESHORTENED = 0.12;
/** What is close in space too cannot be parted by any view. It need keep only this share of its true distance. */
const KEPT_SHARE = 0.4;
/** In radians. */
const PARALLEL = 1e-6;
const NEGLIGIBLE = 1e-9;

/** The unit normal of a polygon, or zero if it has no area. */
export function normalOf(corners: readonly Vector3[]): Vector3 {
  const normal = areaVector(corners);
  return normal.lengthSq() > NEGLIGIBLE ** 2 ? normal.normalize() : normal.set(0, 0, 0);
}

/** How far a value falls short of the least that it should be: 0 if not at all, and 1 if it is zero. */
const shortfall = (value: number, least: number): number => (value < least ? 1 - value / least : 0);

/** The least distance between two nearly parallel segments where they run side by side, or Infinity if they hardly do. */
function gapBetween(a: Projected, b: Projected, c: Projected, d: Projected): number {
  const length = Math.sqrt((b.x - a.x) * (b.x - a.x) + (b.y - a.y) * (b.y - a.y));
  const dx = (b.x - a.x) / length;
  const dy = (b.y - a.y) / length;
  const alongC = (c.x - a.x) * dx + (c.y - a.y) * dy;
  const alongD = (d.x - a.x) * dx + (d.y - a.y) * dy;
  const from = Math.max(0, Math.min(alongC, alongD));
  const to = Math.min(length, Math.max(alongC, alongD));
  if (!(to - from > LINES.length)) return Infinity;
  const asideC = (c.y - a.y) * dx - (c.x - a.x) * dy;
  const slope = ((d.y - a.y) * dx - (d.x - a.x) * dy - asideC) / (alongD - alongC);
  const first = asideC + slope * (from - alongC);
  const last = asideC + slope * (to - alongC);
  return first * last < 0 ? 0 : Math.min(Math.abs(first), Math.abs(last));
}

/** Weighs what falls together in a view of one figure: its lettered points, its straight lines and its shaded planes. */
export class Coincidences {
  private readonly points: Vector3[];
  /** Both ends of each line, one after the other. */
  private readonly ends: Vector3[];
  /** Unit vectors along the lines, and across the shaded planes. */
  private readonly directions: Vector3[] = [];
  private readonly normals: Vector3[];
  private readonly radius: number;

  constructor({ labels, lines, surfaces, frame }: Figure) {
    this.radius = frame.radius;
    this.points = labels.filter(({ role }) => role === 'name').map(({ at }) => at);
    this.ends = lines
      .filter(
        ({ points, sign }) =>
          points.length === 2 && !sign && points[0].distanceTo(points[1]) > LINES.length * frame.radius,
      )
      .flatMap(({ points }) => points);
    for (let i = 0; i < this.ends.length; i += 2)
      this.directions.push(this.ends[i + 1].clone().sub(this.ends[i]).normalize());
    this.normals = surfaces
      .flatMap((surface) => (surface.kind === 'translucentPolygons' ? surface.polygons.map(normalOf) : []))
      .filter(
        (normal, i, all) => normal.lengthSq() > 0 && !(i > 0 && Math.abs(normal.dot(all[i - 1])) > 1 - NEGLIGIBLE),
      );
  }

  /**
   * 0 for a clear view, and up to 1 more for each thing that coincides. It may stop counting at `limit`.
   * The view must draw the frame's radius at length 1.
   */
  in(view: View, limit: number): number {
    let total = this.foreshortened(view.towardEye);
    if (total < limit) total += this.pointsTogether(view);
    if (total < limit) total += this.linesTogether(view, limit - total);
    return total;
  }

  /** Up to 1 for each lettered point that seems to lie on a straight line which it is not on. */
  pointsOnLines(view: View, limit: number): number {
    const points = view.projectAll(this.points);
    const ends = view.projectAll(this.ends);
    let total = 0;
    for (let i = 0; i < ends.length && total < limit; i += 2) {
      const { x, y, z } = ends[i];
      const dx = ends[i + 1].x - x;
      const dy = ends[i + 1].y - y;
      const length = Math.sqrt(dx * dx + dy * dy);
      for (let k = 0; k < points.length; k++) {
        const point = points[k];
        const gap = Math.abs((point.y - y) * dx - (point.x - x) * dy) / length;
        if (!(gap < LINE_GAP)) continue;
        const share = ((point.x - x) * dx + (point.y - y) * dy) / (length * length);
        if (share <= 0 || share >= 1) continue;
        const inSpace = Math.hypot(gap, point.z - z - share * (ends[i + 1].z - z));
        if (inSpace > NEGLIGIBLE) total += shortfall(gap, Math.min(LINE_GAP, KEPT_SHARE * inSpace));
      }
    }
    return total;
  }

  private foreshortened(eye: Vector3): number {
    let total = 0;
    for (const normal of this.normals) total += shortfall(Math.abs(normal.dot(eye)), FORESHORTENED);
    for (const direction of this.directions) {
      const cos = direction.dot(eye);
      total += shortfall(Math.sqrt(Math.max(0, 1 - cos * cos)), FORESHORTENED);
    }
    return total;
  }

  private pointsTogether(view: View): number {
    const seen = view.projectAll(this.points);
    const order = indexesByValue(seen.map(({ x }) => x));
    let total = 0;
    for (let i = 0; i < order.length; i++) {
      const a = seen[order[i]];
      for (let k = i + 1; k < order.length; k++) {
        const b = seen[order[k]];
        if (b.x - a.x > POINT_GAP) break;
        if (Math.abs(b.y - a.y) > POINT_GAP) continue;
        const apart = Math.hypot(b.x - a.x, b.y - a.y);
        const inSpace = Math.hypot(apart, b.z - a.z);
        if (inSpace > NEGLIGIBLE) total += shortfall(apart, Math.min(POINT_GAP, KEPT_SHARE * inSpace));
      }
    }
    return total;
  }

  private linesTogether(view: View, limit: number): number {
    const seen = view.projectAll(this.ends);
    const slopes: number[] = [];
    for (let i = 0; i < seen.length; i += 2) {
      slopes.push((Math.atan2(seen[i + 1].y - seen[i].y, seen[i + 1].x - seen[i].x) + Math.PI) % Math.PI);
    }
    // In order of slope, each line need only meet the next few. The order wraps round at half a turn.
    const order = indexesByValue(slopes);
    const count = order.length;
    let total = 0;
    for (let i = 0; i < count && total < limit; i++) {
      const first = order[i];
      for (let k = i + 1; k < i + count; k++) {
        const second = order[k % count];
        const angle = Math.abs(slopes[second] - slopes[first] + (k < count ? 0 : Math.PI));
        if (angle >= LINES.angle) break;
        const gap = gapBetween(seen[2 * first], seen[2 * first + 1], seen[2 * second], seen[2 * second + 1]);
        if (gap < LINES.gap) total += this.closeness(first, second, angle, gap);
      }
    }
    return total;
  }

  /** Two lines are apart if either the angle or the gap between them is wide enough. */
  private closeness(first: number, second: number, angle: number, gap: number): number {
    const trueAngle = Math.acos(Math.min(1, Math.abs(this.directions[first].dot(this.directions[second]))));
    if (trueAngle > PARALLEL) {
      return Math.min(shortfall(angle, Math.min(LINES.angle, KEPT_SHARE * trueAngle)), shortfall(gap, LINES.gap));
    }
    const start = this.ends[2 * second];
    const line = new Line3(this.ends[2 * first], this.ends[2 * first + 1]);
    const trueGap = line.closestPointToPoint(start, false, new Vector3()).distanceTo(start) / this.radius;
    return trueGap > NEGLIGIBLE ? shortfall(gap, Math.min(LINES.gap, KEPT_SHARE * trueGap)) : 0;
  }
}
