import type { Polyhedron } from '../model/Polyhedron';

/** A corner of a section: the ends of the edge that it lies inside, or one vertex twice. */
export type Crossing = readonly [string, string];

export interface Trace {
  /** In order round the section. */
  crossings: Crossing[];
  isFace: boolean;
}

/**
 * Where a plane meets a convex polyhedron, given the side of it (−1, 0 or 1) that each vertex lies on.
 * Null if it misses, or touches only a vertex or an edge.
 */
export function trace({ faces, edges }: Polyhedron, sideOf: Readonly<Record<string, number>>): Trace | null {
  const face = faces.find(({ corners }) => corners.every((id) => sideOf[id] === 0));
  if (face) return { crossings: face.corners.map((id) => [id, id]), isFace: true };
  const left: Crossing[] = [
    ...Object.keys(sideOf)
      .filter((id) => sideOf[id] === 0)
      .map((id) => [id, id] as const),
    ...edges.map(({ ends }) => ends).filter(([from, to]) => sideOf[from] * sideOf[to] < 0),
  ];
  if (left.length < 3) return null;
  const holds = (corners: string[], [from, to]: Crossing) => corners.includes(from) && corners.includes(to);
  const crossings = left.splice(0, 1);
  while (left.length > 0) {
    // Two corners are neighbours exactly when they share a face.
    const around = faces.filter(({ corners }) => holds(corners, crossings[crossings.length - 1]));
    const next = left.findIndex((crossing) => around.some(({ corners }) => holds(corners, crossing)));
    crossings.push(...left.splice(next, 1));
  }
  return { crossings, isFace: false };
}
