import type { Vector3 } from 'three';

import type { Polyhedron } from '../model/Polyhedron';
import type { PointId } from '../model/types';
import { areaVector } from '../space/polygon';
import { convexTiles, turnsOf } from './tiling';
import { TOLERANCE } from './types';

/** A corner of a section: the ends of the edge that it lies inside, or one vertex twice. */
export interface Crossing {
  ends: readonly [PointId, PointId];
  at: Vector3;
}

export interface Trace {
  /** Each piece's corners in order. A convex polyhedron has one piece. */
  loops: Crossing[][];
  isFace: boolean;
}

/** A side of a section, from one corner to the next. */
type Stretch = readonly [Crossing, Crossing];

/** Joins stretches end to start. Where two pieces touch at a corner, each is a loop of its own. */
function loopsOf(stretches: Stretch[]): Crossing[][] {
  const loops: Crossing[][] = [];
  let path: Crossing[] = [];
  while (stretches.length > 0) {
    const next = stretches.findIndex(([from]) => from === path[path.length - 1]);
    const [[from, to]] = stretches.splice(Math.max(next, 0), 1);
    if (next < 0) path = [from];
    if (path.includes(to)) loops.push(path.splice(path.indexOf(to)));
    path.push(to);
  }
  return loops;
}

/** A polyhedron's surface in convex tiles, on which planes are traced. */
export class Tracer {
  readonly vertices: Record<PointId, Vector3>;
  private readonly tiles: PointId[][];

  constructor({ vertices, faces }: Polyhedron) {
    this.vertices = Object.fromEntries(Object.entries(vertices).map(([id, at]) => [id, at.toVector3()]));
    this.tiles = faces.flatMap(({ corners }) =>
      convexTiles(this.placesOf(corners)).map((tile) => tile.map((i) => corners[i])),
    );
  }

  /**
   * The rim of the part below a plane, given its unit normal and each vertex's height, which must be 0 on it.
   * Null if the plane misses, or touches only vertices and edges.
   */
  trace(heights: Readonly<Record<PointId, number>>, normal: Vector3): Trace | null {
    const all = Object.values(heights);
    // A body that only rests on the plane counts as below it.
    const up = all.some((height) => height < 0) ? 1 : -1;
    const isFace = all.every((height) => up * height <= 0);
    const crossings: Crossing[] = [];
    const crossing = (from: PointId, to: PointId): Crossing => {
      const known = crossings.find(({ ends }) => ends[0] === to && ends[1] === from);
      if (known) return known;
      const share = from === to ? 0 : heights[from] / (heights[from] - heights[to]);
      crossings.push({ ends: [from, to], at: this.vertices[from].clone().lerp(this.vertices[to], share) });
      return crossings[crossings.length - 1];
    };

    const stretches: Stretch[] = [];
    for (const tile of this.tiles) {
      const isLid = () =>
        !isFace && tile.every((id) => heights[id] === 0) && up * areaVector(this.placesOf(tile)).dot(normal) > 0;
      if (!tile.some((id) => up * heights[id] < 0) && !isLid()) continue;
      // The corners of the tile's lower part, with null for each that is off the plane.
      const kept: (Crossing | null)[] = [];
      tile.forEach((id, i) => {
        const next = tile[(i + 1) % tile.length];
        if (up * heights[id] <= 0) kept.push(heights[id] === 0 ? crossing(id, id) : null);
        if (heights[id] * heights[next] < 0) kept.push(crossing(id, next));
      });
      kept.forEach((from, i) => {
        const to = kept[(i + 1) % kept.length];
        if (!from || !to) return;
        // What two tiles share is no part of the rim.
        const shared = stretches.findIndex((stretch) => stretch[0] === to && stretch[1] === from);
        if (shared < 0) stretches.push([from, to]);
        else stretches.splice(shared, 1);
      });
    }

    const loops = loopsOf(stretches)
      .map((loop) => {
        const turns = turnsOf(
          loop.map(({ at }) => at),
          normal,
        );
        return loop.filter((_, i) => Math.abs(turns[i]) > TOLERANCE);
      })
      .filter((loop) => loop.length > 2);
    return loops.length > 0 ? { loops, isFace } : null;
  }

  private placesOf(ids: readonly PointId[]): Vector3[] {
    return ids.map((id) => this.vertices[id]);
  }
}
