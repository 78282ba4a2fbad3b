import type { ScreenPoint, Viewport } from '../View';
import { FARTHEST, GAP } from './candidates';
import { leaderOf } from './leader';
import { piecesAcross, piecesIn, piecesNear, type LabelBox, type Pieces } from './obstacles';
import type { Foot, OwnLine } from './OwnLine';

// Distances are in points.
/** How much nearer a length is to its own line than to any other: at the least, and to be read without a doubt. */
const LINE_LEAD = { least: 1, enough: 6 };
/** How much nearer a letter is to its own point than to another: this share of their distance, up to so many points. */
const POINT_LEAD = { share: 0.25, most: 2 };
/** Points that are closer than this have no sides to tell apart. */
const SAME_POINT = 0.05;
/** A leader is checked this far past its line, to find others that pass too close to where it ends. */
const OVERSHOOT = 2;
/** The sine of the least angle between a leader and its line. */
const STEEP_ENOUGH = 0.4;

/** What a fault adds to a candidate's cost. */
const COST = {
  overlap: 3000,
  ambiguous: 1000,
  leaderOverLabel: 200,
  leaderAlongLine: 100,
  onLine: 60,
  onLineDespiteLeader: 150,
  eachLineUnder: 10,
  eachLineAcrossLeader: 7,
  eachPointOfDoubt: 5,
};

/** A label to be placed. Its centre is its anchor. */
export interface Subject extends LabelBox {
  /** The direction in which it would rather stand, in radians. */
  outward: number;
  isName: boolean;
  line?: OwnLine;
}

export interface Surroundings {
  canvas: Viewport;
  emphasis: number;
  /** The strokes and leaders, as x and y of each of their points. */
  lines: (readonly number[])[];
  /** The dots, and the labels that have their places. */
  taken: LabelBox[];
  lettered: readonly ScreenPoint[];
}

/** Weighs what is wrong with places for one label. Places and pieces are measured from that label's anchor. */
export class Faults {
  private readonly label: Subject;
  private readonly around: Surroundings;
  /** The pieces of line that a place without a leader can meet. */
  readonly close: Pieces;
  private far: Pieces | null = null;

  constructor(label: Subject, around: Surroundings) {
    this.label = label;
    this.around = around;
    this.close = this.piecesWithin(FARTHEST.close);
  }

  /** The cost of a place's faults. It may stop counting at `limit`. */
  of(box: LabelBox, leaderTo: ScreenPoint | Foot | null, room: number, limit: number): number {
    const pieces = leaderTo ? (this.far ??= this.piecesWithin(FARTHEST.withLeader)) : this.close;
    let cost = this.overlaps(box, room) * COST.overlap;
    if (cost >= limit) return cost;
    const under = piecesIn(pieces, box, room);
    if (under > 0) cost += (leaderTo ? COST.onLineDespiteLeader : COST.onLine) + COST.eachLineUnder * Math.sqrt(under);
    if (cost >= limit) return cost;
    return cost + (leaderTo ? this.leaderFaults(box, leaderTo, pieces) : this.doubt(box));
  }

  private piecesWithin(extra: number): Pieces {
    const { x, y, halfWidth, halfHeight, line } = this.label;
    const { lines, emphasis, canvas } = this.around;
    // Keeping a label in view can move it by as much as a corner.
    const reach = 2 * (halfWidth + halfHeight) + (GAP + extra) * emphasis;
    return piecesNear(lines, x, y, line ? reach + line.reach + (canvas.corner ?? 0) : reach);
  }

  private overlaps(box: LabelBox, room: number): number {
    const { taken } = this.around;
    const x = this.label.x + box.x;
    const y = this.label.y + box.y;
    const halfWidth = box.halfWidth + room;
    const halfHeight = box.halfHeight + room;
    let count = 0;
    for (let i = 0; i < taken.length; i++) {
      const other = taken[i];
      const across = other.x > x ? other.x - x : x - other.x;
      if (across <= other.halfWidth + halfWidth && Math.abs(other.y - y) <= other.halfHeight + halfHeight) count++;
    }
    return count;
  }

  /** The cost of a place without a leader being read as another point's or line's. */
  private doubt(box: LabelBox): number {
    const { x, y, line, isName } = this.label;
    if (line) {
      const lead = line.lead(box, this.close, LINE_LEAD.enough);
      return lead < LINE_LEAD.least ? COST.ambiguous : COST.eachPointOfDoubt * (LINE_LEAD.enough - lead);
    }
    if (!isName) return 0;
    const { lettered } = this.around;
    const own = Math.sqrt(box.x * box.x + box.y * box.y);
    const safe = (own + POINT_LEAD.most) ** 2;
    for (let i = 0; i < lettered.length; i++) {
      const dx = lettered[i].x - x;
      const dy = lettered[i].y - y;
      const squared = (dx - box.x) * (dx - box.x) + (dy - box.y) * (dy - box.y);
      if (squared >= safe) continue;
      const apart = Math.sqrt(dx * dx + dy * dy);
      if (apart > SAME_POINT && Math.sqrt(squared) - own < POINT_LEAD.share * apart) return COST.ambiguous;
    }
    return 0;
  }

  private leaderFaults(box: LabelBox, to: ScreenPoint | Foot, pieces: Pieces): number {
    const { x, y } = this.label;
    const leader = leaderOf(box, to, 'normalX' in to);
    if (!leader) return COST.ambiguous;
    const [from, end] = leader;
    const onCanvas = [x + from.x, y + from.y, x + end.x, y + end.y];
    const cost = this.around.taken.some((other) => piecesIn(onCanvas, other, 0) > 0) ? COST.leaderOverLabel : 0;
    if (!('normalX' in to)) return cost + COST.eachLineAcrossLeader * piecesAcross(pieces, from, end);

    const length = Math.hypot(end.x - from.x, end.y - from.y);
    const dx = (end.x - from.x) / length;
    const dy = (end.y - from.y) / length;
    const others = piecesAcross(pieces, from, { x: end.x + dx * OVERSHOOT, y: end.y + dy * OVERSHOOT }) - 1;
    const steep = Math.abs(dx * to.normalX + dy * to.normalY) >= STEEP_ENOUGH;
    return cost + COST.eachLineAcrossLeader * Math.max(0, others) + (steep ? 0 : COST.leaderAlongLine);
  }
}
