/** Where a place lies against the planes of a polyhedron's faces, in doubles. */
import type { Vector3 } from 'three';

import type { Face, Polyhedron } from './Polyhedron';

/** A place this near to a face's plane, as a share of the face's size, lies in it. */
const TOLERANCE = 1e-9;

/** How far a place is outside a face's plane, as a share of the face's size. */
function heightOver(body: Polyhedron, face: Face, at: Vector3): number {
  const { normal, offset } = body.planeOf(face);
  const direction = normal.toVector3();
  return (direction.dot(at) - offset.toNumber()) / direction.length() ** 1.5;
}

const isWithin = (body: Polyhedron, at: Vector3) => body.faces.every((face) => heightOver(body, face, at) < TOLERANCE);

export const isConvex = (body: Polyhedron): boolean =>
  Object.values(body.vertices).every((vertex) => isWithin(body, vertex.toVector3()));

/** The faces of a convex polyhedron that a place lies on. */
export const facesAt = (body: Polyhedron, at: Vector3): Face[] =>
  isWithin(body, at) ? body.faces.filter((face) => heightOver(body, face, at) > -TOLERANCE) : [];
