import type { Projected } from '../View';
import { EPSILON, type Facet } from './Facet';

/** Something to paint. A flat polygon has its plane and corners. A bent sheet has no plane, and is sorted by its centre alone. */
export interface Piece {
  plane: Facet | null;
  corners: readonly Projected[];
  paint(corners: readonly Projected[]): void;
}

/** The part of a convex polygon where the heights at its corners are positive. */
function positivePart(corners: readonly Projected[], heights: readonly number[]): Projected[] {
  const part: Projected[] = [];
  corners.forEach((a, i) => {
    const next = (i + 1) % corners.length;
    if (heights[i] >= 0) part.push(a);
    if (heights[i] * heights[next] >= 0) return;
    const b = corners[next];
    const share = heights[i] / (heights[i] - heights[next]);
    part.push({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share, z: a.z + (b.z - a.z) * share });
  });
  return part;
}

/**
 * Paints back to front by binary space partition: what lies behind one piece's plane, then that piece, then the rest.
 * A piece that crosses the plane is cut in two.
 */
export function paintInOrder(pieces: readonly Piece[]): void {
  const divider = pieces.find((piece) => piece.plane);
  const plane = divider?.plane;
  if (!plane) return pieces.forEach((piece) => piece.paint(piece.corners));
  const behind: Piece[] = [];
  const before: Piece[] = [];
  for (const piece of pieces) {
    if (piece === divider) continue;
    const heights = piece.corners.map((corner) => plane.heightOf(corner));
    if (heights.every((height) => height > -EPSILON)) before.push(piece);
    else if (heights.every((height) => height < EPSILON)) behind.push(piece);
    else {
      before.push({ ...piece, corners: positivePart(piece.corners, heights) });
      behind.push({
        ...piece,
        corners: positivePart(
          piece.corners,
          heights.map((height) => -height),
        ),
      });
    }
  }
  paintInOrder(behind);
  divider.paint(divider.corners);
  paintInOrder(before);
}
