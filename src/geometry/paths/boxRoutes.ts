import { MathUtils, Vector3 } from 'three';
import type { Exact } from '../../exact/Exact';
import type { Solid } from '../solids/registry';
import type { Ends } from './types';

/** A way between opposite corners of a box, over two faces that are laid out as one rectangle. */
export interface BoxRoute {
  /**
   * That rectangle's vertices: along its lower side from the start, and along its upper side to the finish.
   * The middle two are the ends of the edge that the way crosses.
   */
  lower: string[];
  upper: string[];
  /** The widths of the two faces, and their common height. */
  widths: [Exact, Exact];
  height: Exact;
  square: Exact;
  shortest: boolean;
}

const AXES = ['x', 'y', 'z'] as const;
type Axis = (typeof AXES)[number];

/** The lengths of the steps along the box's edges that lead from one corner to the other. */
export function stepsBetween({ points }: Solid, { from, to }: Ends<string>): Exact[] {
  return AXES.map((axis) => points[to][axis].sub(points[from][axis]).abs()).filter((step) => !step.isZero());
}

/** The three unfoldings between opposite corners. Each has two routes of one length: this is the one more in view. */
export function boxRoutes(solid: Solid, ends: Ends<string>): BoxRoute[] {
  const { points, kind } = solid;
  const [from, to] = [points[ends.from], points[ends.to]];
  const [x, y, z] = stepsBetween(solid, ends);
  const size = { x, y, z };
  const corner = (...crossed: Axis[]) =>
    Object.keys(points).filter((name) =>
      AXES.every((axis) => points[name][axis].equals((crossed.includes(axis) ? to : from)[axis])),
    )[0];

  const azimuth = MathUtils.degToRad(kind.pose.azimuth);
  const eye = new Vector3(Math.cos(azimuth), Math.sin(azimuth), kind.pose.elevation);
  const onward = to.sub(from).toVector3();
  // The first face is square to the second step and holds the start, so it faces the eye if that step leads away.
  const inView = (first: Axis, second: Axis) =>
    Number(onward[second] * eye[second] < 0) + Number(onward[first] * eye[first] > 0);

  const routes = [...AXES].reverse().map((axis) => {
    const [p, q] = AXES.filter((other) => other !== axis);
    const [first, second] = inView(p, q) >= inView(q, p) ? [p, q] : [q, p];
    const stages = [[], [first], [first, second]];
    return {
      lower: stages.map((crossed) => corner(...crossed)),
      upper: stages.map((crossed) => corner(...crossed, axis)),
      widths: [size[first], size[second]] as [Exact, Exact],
      height: size[axis],
      square: size[p].add(size[q]).square().add(size[axis].square()),
    };
  });
  return routes.map((route) => ({
    ...route,
    shortest: routes.every(({ square }) => route.square.compare(square) <= 0),
  }));
}

/** The corners of the route's first or second face, in order around it. */
export const faceOf = ({ lower, upper }: BoxRoute, i: 0 | 1): string[] => [
  lower[i],
  lower[i + 1],
  upper[i + 1],
  upper[i],
];
