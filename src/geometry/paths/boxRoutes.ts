import { Vector3 } from 'three';

import { toRadians } from '../../exact/angles';
import type { Real } from '../../exact/Real';
import { pointAt } from '../model/points';
import type { Polyhedron } from '../model/Polyhedron';
import type { Body, Model, ModelPoint, Point } from '../model/types';
import { Vector } from '../space/Vector';
import type { Ends } from './ends';

/** A way between opposite corners of a box, over two faces that are laid out as one rectangle. */
export interface BoxRoute {
  /**
   * That rectangle's vertices: along its lower side from the start, and along its upper side to the finish.
   * The middle two are the ends of the edge that the way crosses.
   */
  lower: ModelPoint[];
  upper: ModelPoint[];
  /** The widths of the two faces, and their common height. */
  widths: [Real, Real];
  height: Real;
  square: Real;
  shortest: boolean;
}

const AXES = ['x', 'y', 'z'] as const;
type Axis = (typeof AXES)[number];

/** A cuboid whose edges run along the axes. */
export const isBox = (body: Body): body is Polyhedron =>
  body.kind === 'polyhedron' &&
  body.faces.length === 6 &&
  body.edges.every(({ ends: [from, to] }) => stepsBetween(body.vertices[from], body.vertices[to]).length === 1);

/** The lengths of the steps along the box's edges that lead from one corner to the other. */
export function stepsBetween(from: Vector, to: Vector): Real[] {
  return AXES.map((axis) => to[axis].sub(from[axis]).abs()).filter((step) => !step.isZero());
}

/** The three unfoldings between opposite corners. Each has two routes of one length: this is the one more in view. */
export function boxRoutes(model: Model, ends: Ends<Point>): BoxRoute[] {
  const [from, to] = [ends.from.at, ends.to.at];
  const [x, y, z] = stepsBetween(from, to);
  const size = { x, y, z };
  const corner = (...crossed: Axis[]) => {
    const [x, y, z] = AXES.map((axis) => (crossed.includes(axis) ? to : from)[axis]);
    return pointAt(model, new Vector(x, y, z))!;
  };

  const azimuth = toRadians(model.pose.azimuth);
  const eye = new Vector3(Math.cos(azimuth), Math.sin(azimuth), model.pose.elevation);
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
      widths: [size[first], size[second]] as [Real, Real],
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
export const faceOf = ({ lower, upper }: BoxRoute, i: 0 | 1): ModelPoint[] => [
  lower[i],
  lower[i + 1],
  upper[i + 1],
  upper[i],
];
