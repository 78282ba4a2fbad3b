import type { Stroke } from '../drawing';

/** Lines closer than this, in points, are one line. It exceeds the gap between a circle and its chords. */
const SAME_PLACE = 0.3;
/** A piece shorter than this would show as a stray dot. */
const SHORTEST = 1;
const ROUNDING = 1e-6;

type Segment = [x1: number, y1: number, x2: number, y2: number];

function segmentsOf({ points }: Stroke): Segment[] {
  const segments: Segment[] = [];
  for (let i = 0; i + 3 < points.length; i += 2) segments.push(points.slice(i, i + 4) as Segment);
  return segments;
}

const lengthOf = ([x1, y1, x2, y2]: Segment) => Math.hypot(x2 - x1, y2 - y1);

/** The pieces of a segment that none of `covers` runs along. */
function uncoveredPieces(segment: Segment, covers: readonly Segment[]): Segment[] {
  const [x, y] = segment;
  const length = lengthOf(segment);
  const [dx, dy] = [(segment[2] - x) / length, (segment[3] - y) / length];
  const covered: [number, number][] = [];
  for (const cover of covers) {
    const along1 = (cover[0] - x) * dx + (cover[1] - y) * dy;
    const along2 = (cover[2] - x) * dx + (cover[3] - y) * dy;
    const from = Math.max(0, Math.min(along1, along2));
    const to = Math.min(length, Math.max(along1, along2));
    if (!(to > from)) continue;
    const aside1 = (cover[1] - y) * dx - (cover[0] - x) * dy;
    const slope = ((cover[3] - y) * dx - (cover[2] - x) * dy - aside1) / (along2 - along1);
    const gap = Math.max(Math.abs(aside1 + slope * (from - along1)), Math.abs(aside1 + slope * (to - along1)));
    if (gap < SAME_PLACE) covered.push([from, to]);
  }
  const pieces: Segment[] = [];
  let reached = 0;
  for (const [from, to] of [...covered.sort((a, b) => a[0] - b[0]), [length, length]]) {
    if (from - reached > ROUNDING) pieces.push([x + dx * reached, y + dy * reached, x + dx * from, y + dy * from]);
    reached = Math.max(reached, to);
  }
  return pieces;
}

/** Joins pieces that follow on from each other. */
function runsOf(pieces: readonly Segment[]): Segment[][] {
  const runs: Segment[][] = [];
  pieces.forEach((piece, i) => {
    const joined = i > 0 && lengthOf([pieces[i - 1][2], pieces[i - 1][3], piece[0], piece[1]]) < SAME_PLACE;
    if (joined) runs[runs.length - 1].push(piece);
    else runs.push([piece]);
  });
  return runs.filter((run) => run.reduce((sum, piece) => sum + lengthOf(piece), 0) >= SHORTEST);
}

/** Where lines fall on each other, a visible one wins, and of hidden ones only the first stays: two would look solid. */
export function withoutOverlaps(strokes: readonly Stroke[]): Stroke[] {
  const visible = strokes.filter(({ dash }) => !dash);
  const covers = visible.flatMap(segmentsOf);
  const hidden = strokes
    .filter(({ dash }) => dash)
    .flatMap((stroke) => {
      const pieces = segmentsOf(stroke).flatMap((segment) => {
        const rest = uncoveredPieces(segment, covers);
        covers.push(...rest);
        return rest;
      });
      return runsOf(pieces).map((run) => ({
        ...stroke,
        points: [run[0][0], run[0][1], ...run.flatMap((piece) => piece.slice(2))],
      }));
    });
  return [...hidden, ...visible];
}
