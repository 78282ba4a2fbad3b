/** The few strips that are compared, with their exact lengths. */

import type { Real } from '../../exact/Real';
import type { Pose } from '../../figure/types';
import type { Polyhedron } from '../model/Polyhedron';
import type { PointId } from '../model/types';
import { towardEye } from '../space/towardEye';
import { Vector } from '../space/Vector';
import type { Ends } from './ends';
import { searchStrips, type Strip, TOLERANCE } from './searchStrips';

/** Once flat, a route is the hypotenuse of a right triangle that has one leg along its first hinge. */
export interface Route extends Strip {
  /** The leg across that hinge, in the parts that the hinge and any parallel ones cut it into. */
  widths: Real[];
  /** The leg along it. */
  height: Real;
  square: Real;
  shortest: boolean;
}

const COMPARED = 3;

function measured({ vertices }: Polyhedron, { from, to }: Ends<Vector>, strip: Strip): Omit<Route, 'shortest'> {
  const { hinges } = strip;
  const [first] = hinges;
  // Flat places are in units of the first hinge, which runs along x. That keeps its length's root out of them.
  const flat: Record<PointId, Vector> = { [first[1]]: Vector.ZERO, [first[0]]: new Vector(1, 0, 0) };
  const beyond = ([right, left]: readonly PointId[], at: Vector) => {
    const [along, offset] = [vertices[right], at].map((each) => each.sub(vertices[left]));
    const [share, aside] = [offset.dot(along), offset.cross(along).length()].map((each) =>
      each.div(along.lengthSquared()),
    );
    const direction = flat[right].sub(flat[left]);
    return flat[left].add(direction.scale(share)).add(new Vector(direction.y.neg(), direction.x, 0).scale(aside));
  };
  const mirrored = beyond(first, from);
  const start = new Vector(mirrored.x, mirrored.y.neg(), 0);
  const levels = hinges.flatMap((hinge, i) => {
    const added = i === 0 ? [] : hinge.filter((id) => !hinges[i - 1].includes(id));
    for (const id of added) flat[id] = beyond(hinges[i - 1], vertices[id]);
    return flat[hinge[0]].y.equals(flat[hinge[1]].y) ? flat[hinge[0]].y : [];
  });
  const finish = beyond(hinges[hinges.length - 1], to);
  const hinge = vertices[first[0]].sub(vertices[first[1]]);
  const unit = hinge.length();
  return {
    ...strip,
    widths: [...levels, finish.y].map((level, i) => level.sub(levels[i - 1] ?? start.y).mul(unit)),
    height: finish.x.sub(start.x).abs().mul(unit),
    square: finish.distanceSquaredTo(start).mul(hinge.lengthSquared()),
  };
}

/**
 * The shortest routes, and beside them those that a student tries first: the ones over the fewest faces. Of routes that
 * are equally long and cross parallel edges, only the one that is most in view is given.
 */
export function routesBetween(body: Polyhedron, ends: Ends<Vector>, pose: Pose): Route[] {
  const eye = towardEye(pose);
  const hiddenFaces = ({ faces }: Strip) =>
    faces.filter((face) => body.planeOf(face).normal.toVector3().dot(eye) <= 0).length;
  const directions = ({ hinges }: Strip) =>
    hinges.map(([a, b]) => body.vertices[a].toVector3().sub(body.vertices[b].toVector3()).normalize());
  const gap = (a: Strip, b: Strip) => (Math.abs(a.length - b.length) > TOLERANCE * a.length ? a.length - b.length : 0);
  const alike = (a: Strip, b: Strip) =>
    gap(a, b) === 0 && directions(a).every((u) => directions(b).some((v) => v.cross(u).length() < TOLERANCE));

  const strips = searchStrips(body, ends);
  const rank = (strip: Strip) => (gap(strip, strips[0]) === 0 ? 0 : strip.faces.length);
  const routes = [...strips]
    .sort(
      (a, b) => rank(a) - rank(b) || gap(a, b) || a.faces.length - b.faces.length || hiddenFaces(a) - hiddenFaces(b),
    )
    .filter((strip, i, all) => !all.slice(0, i).some((earlier) => alike(earlier, strip)))
    .slice(0, COMPARED)
    .map((strip) => measured(body, ends, strip))
    .sort((a, b) => a.square.compare(b.square));
  return routes.map((route) => ({ ...route, shortest: route.square.equals(routes[0].square) }));
}
