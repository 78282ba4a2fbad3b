import type { ScreenPoint } from '../View';
import type { LabelBox, Pieces } from './obstacles';

/** Places closer than this, in points, look like one. */
const SAME_PLACE = 0.75;
/** A label keeps this share of its line clear at either end. */
const END_SHARE = 0.1;

/** A place on a line, with the unit normal there. */
export interface Foot extends ScreenPoint {
  normalX: number;
  normalY: number;
}

/** The share of the way along the piece at index i that is nearest to (x, y). */
function shareNearest(pieces: Pieces, i: number, x: number, y: number): number {
  const dx = pieces[i + 2] - pieces[i];
  const dy = pieces[i + 3] - pieces[i + 1];
  const share = ((x - pieces[i]) * dx + (y - pieces[i + 1]) * dy) / (dx * dx + dy * dy || 1);
  return share < 0 ? 0 : share > 1 ? 1 : share;
}

function distanceToPoint(pieces: Pieces, i: number, x: number, y: number): number {
  const share = shareNearest(pieces, i, x, y);
  const dx = pieces[i] + (pieces[i + 2] - pieces[i]) * share - x;
  const dy = pieces[i + 1] + (pieces[i + 3] - pieces[i + 1]) * share - y;
  return Math.sqrt(dx * dx + dy * dy);
}

/** The distance from the piece at index i to a box, or `limit` if it is plainly no less than that. */
function distanceToBox(pieces: Pieces, i: number, { x, y, halfWidth, halfHeight }: LabelBox, limit: number): number {
  const x1 = pieces[i] - x;
  const y1 = pieces[i + 1] - y;
  const x2 = pieces[i + 2] - x;
  const y2 = pieces[i + 3] - y;
  const apartX = (x1 > 0 === x2 > 0 ? Math.min(Math.abs(x1), Math.abs(x2)) : 0) - halfWidth;
  const apartY = (y1 > 0 === y2 > 0 ? Math.min(Math.abs(y1), Math.abs(y2)) : 0) - halfHeight;
  if (apartX >= limit || apartY >= limit) return limit;
  const through = Math.abs(x1 * y2 - x2 * y1) <= halfWidth * Math.abs(y2 - y1) + halfHeight * Math.abs(x2 - x1);
  if (through && apartX <= 0 && apartY <= 0) return 0;
  return Math.min(
    Math.hypot(Math.max(0, Math.abs(x1) - halfWidth), Math.max(0, Math.abs(y1) - halfHeight)),
    Math.hypot(Math.max(0, Math.abs(x2) - halfWidth), Math.max(0, Math.abs(y2) - halfHeight)),
    distanceToPoint(pieces, i, x - halfWidth, y - halfHeight),
    distanceToPoint(pieces, i, x + halfWidth, y - halfHeight),
    distanceToPoint(pieces, i, x - halfWidth, y + halfHeight),
    distanceToPoint(pieces, i, x + halfWidth, y + halfHeight),
  );
}

/** The line whose length a label gives, on the canvas and measured from the label's anchor. */
export class OwnLine {
  private readonly pieces: Pieces;
  /** Where the anchor lies, as a share of the line. */
  private readonly anchor: number;
  /** How far the line reaches from the anchor, along either axis. */
  readonly reach: number;

  constructor(points: readonly ScreenPoint[], { x, y }: ScreenPoint) {
    const pieces: number[] = [];
    let nearest = 0;
    for (let i = 1; i < points.length; i++) {
      const start = pieces.length;
      pieces.push(points[i - 1].x - x, points[i - 1].y - y, points[i].x - x, points[i].y - y);
      if (distanceToPoint(pieces, start, 0, 0) < distanceToPoint(pieces, nearest, 0, 0)) nearest = start;
    }
    this.pieces = pieces;
    this.anchor = (nearest / 4 + shareNearest(pieces, nearest, 0, 0)) / (points.length - 1);
    this.reach = Math.max(...pieces, -Math.min(...pieces));
  }

  /** The place that lies `shift` of the line's length from the anchor. */
  foot(shift: number): Foot {
    const { pieces } = this;
    const place = (Math.max(END_SHARE, Math.min(1 - END_SHARE, this.anchor + shift)) * pieces.length) / 4;
    const i = 4 * Math.floor(place);
    const dx = pieces[i + 2] - pieces[i];
    const dy = pieces[i + 3] - pieces[i + 1];
    const length = Math.sqrt(dx * dx + dy * dy);
    const x = pieces[i] + dx * (place % 1);
    const y = pieces[i + 1] + dy * (place % 1);
    return length > 0 ? { x, y, normalX: -dy / length, normalY: dx / length } : { x, y, normalX: 0, normalY: 1 };
  }

  /** How much nearer a box is to this line than to any other among `all`, up to `enough`. Negative if it is farther. */
  lead(box: LabelBox, all: Pieces, enough: number): number {
    const { pieces } = this;
    let own = Infinity;
    for (let i = 0; i < pieces.length; i += 4) own = Math.min(own, distanceToBox(pieces, i, box, own));
    let other = own + enough;
    for (let i = 0; i < all.length; i += 4) {
      const distance = distanceToBox(all, i, box, other);
      if (distance < other && !this.runsAlong(all, i)) other = distance;
    }
    return other - own;
  }

  private passes(x: number, y: number): boolean {
    const { pieces } = this;
    for (let i = 0; i < pieces.length; i += 4) if (distanceToPoint(pieces, i, x, y) < SAME_PLACE) return true;
    return false;
  }

  /** Whether the piece at index i draws part of this line, or covers all of it. */
  private runsAlong(all: Pieces, i: number): boolean {
    if (this.passes(all[i], all[i + 1]) && this.passes(all[i + 2], all[i + 3])) return true;
    const { pieces } = this;
    // A curve's ends may both lie on another line, and so does a segment that is seen end-on.
    if (pieces.length > 4 || this.reach < 2 * SAME_PLACE) return false;
    const covers = (end: number) => distanceToPoint(all, i, pieces[end], pieces[end + 1]) < SAME_PLACE;
    return covers(0) && covers(2);
  }
}
