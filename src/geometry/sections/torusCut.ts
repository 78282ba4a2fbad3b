import type { Vector3 } from 'three';

import { curve } from '../../figure/parts';
import type { Line } from '../../figure/types';
import { type CuttingPlane, pointOn } from './CuttingPlane';
import { integrate } from './integrate';
import { type Cut, TOLERANCE, type TorusShape } from './types';

const BAND_STEPS = 20;

const rootOrZero = (square: number): number => (square > 0 ? Math.sqrt(square) : 0);

/** `clearances` are how far the plane passes from the two discs of the axial section that runs down its slope. */
function shapeOf(clearances: number[], slack: number, { sin, cos, offset }: CuttingPlane): TorusShape {
  const crossed = clearances.filter((clearance) => clearance < -slack).length;
  const touched = clearances.filter((clearance) => Math.abs(clearance) <= slack).length;
  if (crossed === 2) return sin === 0 ? 'annulus' : 'pieceWithHole';
  if (crossed === 1) return 'onePiece';
  if (touched > 0) return touched === 2 ? 'crossingCircles' : 'figureEight';
  return cos === 0 && Math.abs(offset) < slack ? 'twoCircles' : 'twoPieces';
}

/** The convex tiles between two curves with as many samples. */
const tilesBetween = (first: Vector3[], second: Vector3[]): Vector3[][] =>
  first.slice(1).map((point, i) => [first[i], point, second[i + 1], second[i]]);

/**
 * Cuts a torus in bands up the slope. At height z the solid is the flat ring between the radii R ∓ √(r² − z²), so each
 * level line of the plane holds the points between an inner and an outer half width. A band ends where either is not smooth.
 */
export function torusCut(R: number, r: number, plane: CuttingPlane): Cut | null {
  const { sin, cos, offset } = plane;
  const slack = TOLERANCE * r;
  if (Math.abs(offset) > R * sin + r - slack) return null;
  const halfWidth = (rim: number, v: number) => {
    const radius = R + rim * rootOrZero(r ** 2 - (offset * cos + v * sin) ** 2);
    return rootOrZero(radius ** 2 - (offset * sin - v * cos) ** 2);
  };

  const discs = [R, -R].map((x) => ({ v: -x * cos, distance: Math.abs(x * sin - offset) }));
  const marks = discs.flatMap(({ v, distance }) => {
    const half = Math.sqrt(r ** 2 - distance ** 2);
    return distance < r - slack ? [v - half, v + half] : [v];
  });
  const [low, high] = sin === 0 ? [-R - r, R + r] : [-r, r].map((z) => (z - offset * cos) / sin);
  const ends = [low, ...marks.filter((v) => v > low && v < high), high].sort((a, b) => a - b);

  let area = 0;
  const outline: Line[] = [];
  const tiles: Vector3[][] = [];
  ends.slice(1).forEach((to, i) => {
    const from = ends[i];
    const middle = (from + to) / 2;
    if (to - from < slack || halfWidth(1, middle) === 0) return;
    area += 2 * integrate((v) => halfWidth(1, v) - halfWidth(-1, v), from, to);
    const edge = (side: number, rim: number) =>
      curve(
        (t) => {
          const v = middle + (from - middle) * Math.cos(Math.PI * t);
          return pointOn(plane, side * halfWidth(rim, v), v);
        },
        BAND_STEPS,
        'accent',
      );
    const edges =
      halfWidth(-1, middle) > 0 ? [edge(-1, 1), edge(-1, -1), edge(1, -1), edge(1, 1)] : [edge(-1, 1), edge(1, 1)];
    outline.push(...edges);
    for (let k = 0; k < edges.length; k += 2) tiles.push(...tilesBetween(edges[k].points, edges[k + 1].points));
  });

  const clearances = discs.map(({ distance }) => distance - r);
  const shape = shapeOf(clearances, slack, plane);
  return { shape, area, remark: shape === 'twoCircles' ? 'axial' : undefined, outline, tiles };
}
