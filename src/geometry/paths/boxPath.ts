import { Real } from '../../exact/Real';
import { still } from '../../figure/compose';
import { segment } from '../../figure/parts';
import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import { equalities, shortForm } from '../../notation/quantity';
import { names } from '../construction/wording';
import type { Polyhedron } from '../model/Polyhedron';
import type { Model, ModelPoint } from '../model/types';
import { markedBox, routesAnimation } from './boxFigures';
import { type BoxRoute, boxRoutes, faceOf, stepsBetween } from './boxRoutes';
import type { Ends, ShortestPath } from './ends';

export interface BoxPath extends ShortestPath {
  /** The three unfoldings, or none where the corners share a face. */
  routes: BoxRoute[];
}

/** A root as it stands and then simplified: √18, 3√2. */
export const rootForms = (square: Real): Expr[] => [math`\sqrt{${square}}`, shortForm(square.sqrt())];

function routeStep(name: Expr, route: BoxRoute): Phrase {
  const { lower, upper, widths, height, square } = route;
  return phrase('path.steps.route', {
    edge: names(lower[1], upper[1]),
    first: names(...faceOf(route, 0)),
    second: names(...faceOf(route, 1)),
    length: equalities(name, math`\sqrt{(${widths[0]}+${widths[1]})^2+${height}^2}`, ...rootForms(square)),
  });
}

/** Corners of one face are joined by a straight line of the surface, than which nothing is shorter. */
function straightPath(model: Model, ends: Ends<ModelPoint>, name: Expr, legs: Real[]): BoxPath {
  const square = Real.sum(legs.map((leg) => leg.square()));
  const length = square.sqrt();
  const working = legs.length === 2 ? [math`\sqrt{${legs[0]}^2+${legs[1]}^2}`] : [];
  const values = { length: equalities(name, ...working, shortForm(length)) };
  const [from, to] = [ends.from, ends.to].map((end) => end.at.toVector3());
  const apart = legs.length > 0;
  return {
    length,
    routes: [],
    steps: apart ? [phrase(legs.length === 2 ? 'path.steps.diagonal' : 'path.steps.edge', values)] : [],
    animation: still(markedBox(model, ends, apart ? [segment(from, to, 'accent')] : []), model.pose),
  };
}

/** The shortest way over a box's surface between two of its corners. */
export function boxPath(model: Model, body: Polyhedron, ends: Ends<ModelPoint>): BoxPath {
  const name = names(ends.from, ends.to);
  const legs = stepsBetween(ends.from.at, ends.to.at);
  if (legs.length < 3) return straightPath(model, ends, name, legs);
  const routes = boxRoutes(model, ends);
  const shortest = routes.filter((route) => route.shortest);
  const length = shortest[0].square.sqrt();
  const verdict = (['least', 'twoTie', 'allTie'] as const)[shortest.length - 1];
  return {
    length,
    routes,
    steps: [
      ...routes.map((route) => routeStep(name, route)),
      phrase(`path.steps.${verdict}`, { length: shortForm(length) }),
    ],
    animation: routesAnimation(model, body, ends, routes),
  };
}
