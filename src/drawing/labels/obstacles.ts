import type { ScreenPoint } from '../View';

/** Straight pieces of line, as x1, y1, x2, y2 of each. Flat lists keep Hermes from allocating in every frame. */
export type Pieces = readonly number[];

/** A label's outline, by its centre and half sizes. */
export interface LabelBox extends ScreenPoint {
  halfWidth: number;
  halfHeight: number;
}

const TURN = 2 * Math.PI;
/** A line that passes this close to a point runs through it. */
const TOUCHING = 1.5;
/** What a gap between lines gains, in radians of its width, by opening outward and by holding the label already. */
const GAP_BONUS = { outward: 0.3, held: 1.5 };

/** The pieces of polylines that come within `reach` of a point, measured from that point. */
export function piecesNear(lines: readonly (readonly number[])[], x: number, y: number, reach: number): Pieces {
  const pieces: number[] = [];
  for (let s = 0; s < lines.length; s++) {
    const points = lines[s];
    let x1 = points[0] - x;
    let y1 = points[1] - y;
    for (let i = 2; i < points.length; i += 2) {
      const x2 = points[i] - x;
      const y2 = points[i + 1] - y;
      const apart =
        (x1 > reach && x2 > reach) ||
        (x1 < -reach && x2 < -reach) ||
        (y1 > reach && y2 > reach) ||
        (y1 < -reach && y2 < -reach);
      if (!apart) pieces.push(x1, y1, x2, y2);
      x1 = x2;
      y1 = y2;
    }
  }
  return pieces;
}

/** How many of the pieces enter a box, or the room around it. */
export function piecesIn(pieces: Pieces, box: LabelBox, room: number): number {
  const { x, y } = box;
  const halfWidth = box.halfWidth + room;
  const halfHeight = box.halfHeight + room;
  let count = 0;
  for (let i = 0; i < pieces.length; i += 4) {
    const x1 = pieces[i] - x;
    const y1 = pieces[i + 1] - y;
    const x2 = pieces[i + 2] - x;
    const y2 = pieces[i + 3] - y;
    if ((x1 > halfWidth && x2 > halfWidth) || (x1 < -halfWidth && x2 < -halfWidth)) continue;
    if ((y1 > halfHeight && y2 > halfHeight) || (y1 < -halfHeight && y2 < -halfHeight)) continue;
    if (Math.abs(x1 * y2 - x2 * y1) <= halfWidth * Math.abs(y2 - y1) + halfHeight * Math.abs(x2 - x1)) count++;
  }
  return count;
}

/** How many of the pieces cross the segment between two points. */
export function piecesAcross(pieces: Pieces, from: ScreenPoint, to: ScreenPoint): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  let count = 0;
  for (let i = 0; i < pieces.length; i += 4) {
    const x1 = pieces[i] - from.x;
    const y1 = pieces[i + 1] - from.y;
    const x2 = pieces[i + 2] - from.x;
    const y2 = pieces[i + 3] - from.y;
    if (dx * y1 > dy * x1 === dx * y2 > dy * x2) continue;
    if (x1 * y2 > x2 * y1 !== (x1 - dx) * (y2 - dy) > (x2 - dx) * (y1 - dy)) count++;
  }
  return count;
}

/** The directions in which the pieces leave their point, in order. */
function spokes(pieces: Pieces): number[] {
  const angles: number[] = [];
  const close = TOUCHING * TOUCHING;
  for (let i = 0; i < pieces.length; i += 4) {
    const x1 = pieces[i];
    const y1 = pieces[i + 1];
    const x2 = pieces[i + 2];
    const y2 = pieces[i + 3];
    const startsHere = x1 * x1 + y1 * y1 < close;
    const endsHere = x2 * x2 + y2 * y2 < close;
    const passes = x1 * x2 + y1 * y2 < 0 && (x1 * y2 - x2 * y1) ** 2 < close * ((x2 - x1) ** 2 + (y2 - y1) ** 2);
    if (!startsHere && (endsHere || passes)) angles.push(Math.atan2(y1, x1));
    if (!endsHere && (startsHere || passes)) angles.push(Math.atan2(y2, x2));
  }
  return angles.sort((a, b) => a - b);
}

/**
 * The direction of the middle of the widest gap between the lines that meet at a point. Of gaps that are nearly as wide
 * it prefers the one that holds the direction `before`, and then one that opens toward `outward`.
 */
export function freeDirection(pieces: Pieces, outward: number, before: number | undefined): number {
  const angles = spokes(pieces);
  let best = outward;
  let bestScore = -Infinity;
  for (let i = 0; i < angles.length; i++) {
    const width = (i + 1 < angles.length ? angles[i + 1] : angles[0] + TURN) - angles[i];
    const middle = angles[i] + width / 2;
    const held = before !== undefined && Math.cos(before - middle) > Math.cos(width / 2);
    const score = width + GAP_BONUS.outward * Math.cos(middle - outward) + (held ? GAP_BONUS.held : 0);
    if (score <= bestScore) continue;
    best = middle;
    bestScore = score;
  }
  return best;
}
