import type { Real } from '../../exact/Real';
import { still } from '../../figure/compose';
import { segment } from '../../figure/parts';
import { type Expr, separated } from '../../notation/expr';
import { math } from '../../notation/math';
import { failure, ok, phrase, type Phrase, type Result, seriesOf } from '../../notation/phrase';
import { equalities, shortForm } from '../../notation/quantity';
import { cornersAsRead, names } from '../construction/wording';
import { facesAt } from '../model/convex';
import { lettersOf } from '../model/points';
import type { Face } from '../model/Polyhedron';
import type { Segment } from '../model/types';
import type { ShortestPath } from './ends';
import { markedSolid, routeFigure, routesFigures, type Walk } from './routeFigures';
import { type Route, routesBetween } from './routes';

/** A root as it stands, where that is short, and then simplified: √18, 3√2. */
export const rootForms = (square: Real): Expr[] => [
  ...(square.isRational() ? [math`\sqrt{${square}}`] : []),
  shortForm(square.sqrt()),
];

const edgeNames = ({ model, body }: Walk, hinges: readonly Segment[]) =>
  seriesOf(hinges.map((hinge) => lettersOf(model, ...body.edgeBetween(...hinge)!.ends)));

function routeStep(walk: Walk, { faces, hinges, widths, height, square }: Route): Phrase {
  const across = separated(widths.map(shortForm), '+');
  const name = names(walk.from, walk.to);
  const values = {
    faces: seriesOf(faces.map((face) => names(...cornersAsRead(walk.model, face)))),
    edges: edgeNames(walk, hinges),
    edge: edgeNames(walk, hinges.slice(0, 1)),
  };
  if (height.isZero()) {
    return phrase('path.steps.squareRoute', { ...values, length: equalities(name, across, shortForm(square.sqrt())) });
  }
  const along = shortForm(height);
  const length = equalities(name, math`\sqrt{(${across})^2+${along}^2}`, ...rootForms(square));
  return phrase('path.steps.route', { ...values, across, along, length });
}

/** Points of one face are joined by a straight line of the surface, than which nothing is shorter. */
function straightPath(walk: Walk, shared: readonly Face[]): ShortestPath {
  const { model, body, from, to } = walk;
  const length = from.at.distanceTo(to.at);
  const onEdge = shared.length > 1;
  const corner = body
    .cornersOf(shared[0])
    .find((at) => !at.equals(from.at) && !at.equals(to.at) && from.at.sub(at).isPerpendicularTo(to.at.sub(at)));
  const legs = corner && [from, to].map(({ at }) => shortForm(at.distanceTo(corner)));
  const working = legs ? [math`\sqrt{${legs[0]}^2+${legs[1]}^2}`] : [];
  const values = { length: equalities(names(from, to), ...working, shortForm(length)) };
  const lines = length.isZero() ? [] : [segment(from.at.toVector3(), to.at.toVector3(), 'accent')];
  return {
    length,
    steps: [phrase(onEdge ? 'path.steps.edge' : 'path.steps.face', values)],
    figures: () => ({ animation: still(markedSolid(walk, lines), model.pose), onNet: () => [] }),
  };
}

/** The shortest way over the faces of a convex polyhedron. */
export function surfacePath(walk: Walk): Result<ShortestPath, 'offSurface'> {
  const { model, body, from, to } = walk;
  const [first, last] = [from, to].map(({ at }) => facesAt(body, at.toVector3()));
  if (first.length === 0 || last.length === 0) {
    return failure('offSurface', phrase('path.offSurface', { point: names(first.length === 0 ? from : to) }));
  }
  const shared = first.filter((face) => last.includes(face));
  if (shared.length > 0) return ok(straightPath(walk, shared));

  const routes = routesBetween(body, { from: from.at, to: to.at }, model.pose);
  const length = routes[0].square.sqrt();
  const verdict = routes[1]?.shortest ? 'path.steps.tie' : 'path.steps.least';
  return ok({
    length,
    steps: [...routes.map((route) => routeStep(walk, route)), phrase(verdict, { length: shortForm(length) })],
    figures: () => routesFigures(walk, routes),
    compared: routes.map((route) => ({
      name: phrase('path.unfolding', { edge: edgeNames(walk, route.hinges) }),
      square: route.square,
      shortest: route.shortest,
      figure: () => routeFigure(walk, route),
    })),
  });
}
