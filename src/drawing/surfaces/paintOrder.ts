import { positivePart } from '../../figure/polygons';
import type { Projected } from '../View';
import { EPSILON, type Facet } from './Facet';

/** Something to paint. A flat polygon has its plane and corners. A bent sheet has no plane, and is sorted by its centre alone. */
export interface Piece {
  plane: Facet | null;
  corners: readonly Projected[];
  paint(corners: readonly Projected[]): void;
}

const between = (a: Projected, b: Projected, share: number): Projected => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
  z: a.z + (b.z - a.z) * share,
});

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
      before.push({ ...piece, corners: positivePart(piece.corners, heights, between) });
      behind.push({
        ...piece,
        corners: positivePart(
          piece.corners,
          heights.map((height) => -height),
          between,
        ),
      });
    }
  }
  paintInOrder(behind);
  divider.paint(divider.corners);
  paintInOrder(before);
}
