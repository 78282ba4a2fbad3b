/** Polygons in a plane, in doubles. Their corners may run either way. */
import { ShapeUtils, Vector2, type Vector2Like } from 'three';

/** A corner that turns inward by less than this share of the sharpest turn is straight. */
const STRAIGHT = 1e-9;

/** Twice the area of a triangle, positive if it runs from x toward y. */
const turnOf = (a: Vector2Like, b: Vector2Like, c: Vector2Like): number =>
  (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);

function isConvex(corners: readonly Vector2Like[]): boolean {
  const count = corners.length;
  let least = 0;
  let most = 0;
  for (let i = 0; i < count; i++) {
    const turn = turnOf(corners[i], corners[(i + 1) % count], corners[(i + 2) % count]);
    if (turn < least) least = turn;
    if (turn > most) most = turn;
  }
  return Math.min(most, -least) <= STRAIGHT * Math.max(1, most, -least);
}

/** The polygon itself if it is convex, and else triangles that make it up and run the same way. */
export function convexParts<Corner extends Vector2Like>(corners: Corner[]): Corner[][] {
  if (isConvex(corners)) return [corners];
  const outline = corners.map(({ x, y }) => new Vector2(x, y));
  const area = ShapeUtils.area(outline);
  return ShapeUtils.triangulateShape(outline, []).map((indexes) => {
    const [a, b, c] = indexes.map((i) => corners[i]);
    return turnOf(a, b, c) * area > 0 ? [a, b, c] : [c, b, a];
  });
}

/** Whether a point lies in a polygon, or no further than `slack` outside one of its sides. */
export function polygonHolds(corners: Vector2Like[], point: Vector2Like, slack = 0): boolean {
  const way = Math.sign(ShapeUtils.area(corners));
  return convexParts(corners).some((part) =>
    part.every((from, i) => {
      const to = part[(i + 1) % part.length];
      return way !== 0 && way * turnOf(from, to, point) >= -slack * Math.hypot(to.x - from.x, to.y - from.y);
    }),
  );
}

/** The part of a convex polygon where the heights at its corners are positive. */
export function positivePart<Corner>(
  corners: readonly Corner[],
  heights: readonly number[],
  between: (from: Corner, to: Corner, share: number) => Corner,
): Corner[] {
  const part: Corner[] = [];
  corners.forEach((corner, i) => {
    const next = (i + 1) % corners.length;
    if (heights[i] >= 0) part.push(corner);
    if (heights[i] * heights[next] < 0)
      part.push(between(corner, corners[next], heights[i] / (heights[i] - heights[next])));
  });
  return part;
}

/** What two convex anticlockwise polygons have in common, by Sutherland and Hodgman's clipping. */
export function commonPart(first: Vector2[], second: readonly Vector2[]): Vector2[] {
  return second.reduce((kept, from, i) => {
    const heights = kept.map((corner) => turnOf(from, second[(i + 1) % second.length], corner));
    return positivePart(kept, heights, (a, b, share) => a.clone().lerp(b, share));
  }, first);
}
