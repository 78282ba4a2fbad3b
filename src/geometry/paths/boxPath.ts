import { Exact } from '../../exact/Exact';
import { still } from '../../figure/compose';
import { segment } from '../../figure/parts';
import { points, type Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { phrase, type Phrase } from '../../notation/phrase';
import { rootOf, shortForm } from '../../notation/quantity';
import type { Solid } from '../solids/registry';
import type { Polyhedron } from '../solids/types';
import { markedBox, routesAnimation } from './boxFigures';
import { boxRoutes, faceOf, stepsBetween, type BoxRoute } from './boxRoutes';
import type { Ends, ShortestPath } from './types';
import { equalities, rootForms } from './working';

export interface BoxPath extends ShortestPath {
  /** The three unfoldings, or none where the corners share a face. */
  routes: BoxRoute[];
}

function routeStep(name: Expr, route: BoxRoute): Phrase {
  const { lower, upper, widths, height, square } = route;
  return phrase('path.steps.route', {
    edge: points(lower[1], upper[1]),
    first: points(...faceOf(route, 0)),
    second: points(...faceOf(route, 1)),
    length: equalities(name, math`\sqrt{(${widths[0]}+${widths[1]})^2+${height}^2}`, ...rootForms(square)),
  });
}

/** Corners of one face are joined by a straight line of the surface, than which nothing is shorter. */
function straightPath(solid: Solid, ends: Ends<string>, name: Expr, legs: Exact[]): BoxPath {
  const square = Exact.sum(legs.map((leg) => leg.square()));
  const length = rootOf(square);
  const working = legs.length === 2 ? [math`\sqrt{${legs[0]}^2+${legs[1]}^2}`] : [];
  const values = { length: equalities(name, ...working, shortForm(length)) };
  const [from, to] = [ends.from, ends.to].map((end) => solid.points[end].toVector3());
  const apart = legs.length > 0;
  return {
    length,
    name,
    routes: [],
    steps: apart ? [phrase(legs.length === 2 ? 'path.steps.diagonal' : 'path.steps.edge', values)] : [],
    animation: still(markedBox(solid, ends, apart ? [segment(from, to, 'accent')] : []), solid.kind.pose),
  };
}

/** The shortest way over a box's surface between two of its corners. */
export function boxPath(solid: Solid, shape: Polyhedron, ends: Ends<string>): BoxPath {
  const name = points(ends.from, ends.to);
  const legs = stepsBetween(solid, ends);
  if (legs.length < 3) return straightPath(solid, ends, name, legs);
  const routes = boxRoutes(solid, ends);
  const shortest = routes.filter((route) => route.shortest);
  const length = rootOf(shortest[0].square);
  const verdict = (['least', 'twoTie', 'allTie'] as const)[shortest.length - 1];
  return {
    length,
    name,
    routes,
    steps: [
      ...routes.map((route) => routeStep(name, route)),
      phrase(`path.steps.${verdict}`, { length: shortForm(length) }),
    ],
    animation: routesAnimation(solid, shape, ends, routes),
  };
}
