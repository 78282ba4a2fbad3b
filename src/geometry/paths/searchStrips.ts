/** The search, in doubles, for the rows of faces across which a straight line joins two points of a convex polyhedron. */
import { Vector2, type Vector3 } from 'three';

import { facesAt } from '../model/convex';
import type { Face, Polyhedron } from '../model/Polyhedron';
import type { PointId, Segment } from '../model/types';
import { around } from '../space/polygon';
import type { Vector } from '../space/Vector';
import type { Ends } from './ends';

/** A row of faces that a path crosses. */
export interface Strip {
  faces: Face[];
  /** The edge between each face and the next, as its ends on the right and the left of the path. */
  hinges: Segment[];
  length: number;
}

/** What can be seen from the start, which is the origin of the flat strip: the directions from `right` round to `left`. */
interface Wedge {
  right: Vector2;
  left: Vector2;
}

/** A share of a length, or an angle in radians, that counts as nothing. */
export const TOLERANCE = 1e-9;
/** A route that is more than this many times as long as the shortest is not worth comparing. On a box none is above √2. */
const WORTH_COMPARING = 1.5;

const turnsLeft = (a: Vector2, b: Vector2) => a.cross(b) >= -TOLERANCE * a.length() * b.length();

/** Lays flat the half-plane that has a line as its border: on the left of `from` → `to`, whose flat places are given. */
function flattening(from: Vector3, to: Vector3, flatFrom: Vector2, flatTo: Vector2): (at: Vector3) => Vector2 {
  const along = to.clone().sub(from).divideScalar(to.distanceToSquared(from));
  const { x, y } = flatTo.clone().sub(flatFrom);
  return (at) => {
    const offset = at.clone().sub(from);
    const [share, aside] = [offset.dot(along), offset.cross(along).length()];
    return new Vector2(share * x - aside * y, share * y + aside * x).add(flatFrom);
  };
}

/** Every strip worth comparing, shortest first. The ends lie on the surface, and share no face. */
export function searchStrips(body: Polyhedron, ends: Ends<Vector>): Strip[] {
  const [from, to] = [ends.from.toVector3(), ends.to.toVector3()];
  const places = Object.fromEntries(Object.entries(body.vertices).map(([id, at]) => [id, at.toVector3()]));
  const lastFaces = facesAt(body, to);
  const found: Strip[] = [];

  function follow(faces: Face[], hinges: Segment[], flat: (at: Vector3) => Vector2, wedge?: Wedge) {
    const face = faces[faces.length - 1];
    if (wedge && lastFaces.includes(face)) {
      const end = flat(to);
      if (turnsLeft(wedge.right, end) && turnsLeft(end, wedge.left))
        found.push({ faces, hinges, length: end.length() });
      return;
    }
    const neighbours = body.neighboursOf(face);
    around<PointId>(face.corners).forEach((hinge, side) => {
      const [right, left] = hinge.map((id) => flat(places[id]));
      // A shortest path meets a face once, and leaves it by a side that faces the start.
      if (faces.includes(neighbours[side]) || right.cross(left) <= TOLERANCE * right.distanceToSquared(left)) return;
      const narrowed = {
        right: wedge && turnsLeft(right, wedge.right) ? wedge.right : right,
        left: wedge && turnsLeft(wedge.left, left) ? wedge.left : left,
      };
      if (!turnsLeft(narrowed.right, narrowed.left)) return;
      const next = flattening(places[hinge[1]], places[hinge[0]], left, right);
      follow([...faces, neighbours[side]], [...hinges, hinge], next, narrowed);
    });
  }

  for (const face of facesAt(body, from)) {
    const [a, b] = face.corners.map((id) => places[id]);
    const flat = flattening(a, b, new Vector2(), new Vector2(a.distanceTo(b), 0));
    const origin = flat(from);
    follow([face], [], (at) => flat(at).sub(origin));
  }
  found.sort((a, b) => a.length - b.length);
  return found.filter(({ length }) => length <= WORTH_COMPARING * found[0].length);
}
