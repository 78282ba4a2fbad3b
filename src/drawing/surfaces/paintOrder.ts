import type { Projected } from '../View';
import { EPSILON, type Facet } from './Facet';

/** Something to paint: a flat polygon or part of one, which has a plane, or a whole bent sheet, which stands for its centre. */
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

/** Paints back to front: what lies behind one piece's plane, then the piece, then the rest, cutting pieces that lie on both sides. */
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
