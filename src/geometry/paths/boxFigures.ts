import { Triangle, Vector3 } from 'three';

import { frameAround, joinParts, overlay, viewFrom } from '../../figure/compose';
import { lengthLabel, nameLabel, segment, sides } from '../../figure/parts';
import type { Figure, FigureAnimation, Line, Panel } from '../../figure/types';
import { briefForm, shortForm } from '../../notation/quantity';
import { labelOf, modelFigure } from '../model/modelFigure';
import type { Polyhedron } from '../model/Polyhedron';
import type { Model, ModelPoint, Point } from '../model/types';
import { type Flap, hinged } from '../unfolding/hinges';
import { fillsOf, opening, type Unfolding } from '../unfolding/opening';
import { type BoxRoute, faceOf } from './boxRoutes';
import { endMarks, type Ends } from './ends';

const SECONDS = 2.5;

const placeOf = ({ at }: Point) => at.toVector3();

/** The start, the point where the route crosses an edge, and the finish. */
function wayOf({ lower, upper, widths }: BoxRoute): Vector3[] {
  const share = widths[0].toNumber() / (widths[0].toNumber() + widths[1].toNumber());
  const [start, below, above, finish] = [lower[0], lower[1], upper[1], upper[2]].map(placeOf);
  return [start, below.lerp(above, share), finish];
}

const legs = ([start, crossing, finish]: Vector3[]): Line[] => [
  segment(start, crossing, 'accent'),
  segment(crossing, finish, 'accent'),
];

/** The closed box with a path's lines and ends. */
export function markedBox(model: Model, { from, to }: Ends<ModelPoint>, lines: Line[]): Figure {
  const ends = [...new Set([from, to])];
  return overlay(modelFigure(model), { lines, ...endMarks(ends)(ends.map(placeOf)) });
}

/** Swings the route's second face out until it lies level with the first. */
function straightening(body: Polyhedron, route: BoxRoute): Unfolding {
  const { faces, vertices } = body;
  const [first, second] = ([0, 1] as const).map((i) =>
    faces.findIndex(({ corners }) => faceOf(route, i).every(({ id }) => corners.includes(id))),
  );
  const order = [first, second, ...faces.map((_, i) => i).filter((i) => i !== first && i !== second)];
  const flaps = order.map((face, i): Flap => ({
    corners: body.cornersOf(faces[face]).map((corner) => corner.toVector3()),
    ...fillsOf('side', i < 2 ? ['side'] : []),
    hinge: i === 1 ? { parent: 0, angle: Math.PI / 2, span: [0, 1] } : undefined,
  }));
  const wholeBox = hinged(flaps);
  const twoFaces = hinged(flaps.slice(0, 2));
  const [start, crossing, finish] = wayOf(route);
  const { lower, upper } = route;
  const resting = [lower[1], upper[0], upper[1]].map((point) => labelOf(point));
  const moving = labelOf(lower[2]);
  const boxCorners = Object.values(vertices).map((corner) => corner.toVector3());
  const marks = endMarks([lower[0], upper[2]]);
  const [a, b, c] = flaps[0].corners;
  const out = Triangle.getNormal(a, b, c, new Vector3());

  return {
    at(t) {
      // At the end the rest of the box is straight behind the two faces, where its dashes would run along their edges.
      const { panels, lines, moves } = t < 1 ? wholeBox(t) : twoFaces(t);
      const [corner, end] = [moving.at, finish].map((at) => at.clone().applyMatrix4(moves[1]));
      const labels = [...resting, { ...moving, at: corner }];
      return {
        ...joinParts(
          { surfaces: panels, lines: [...lines, ...legs([start, crossing, end])], labels },
          marks([start, end]),
        ),
        hull: [...boxCorners, corner, end],
      };
    },
    dimensions() {
      const end = finish.clone().applyMatrix4(twoFaces(1).moves[1]);
      return { labels: [lengthLabel('length', start, end, briefForm(route.square.sqrt()), 'accent')] };
    },
    endView: viewFrom(out, Math.abs(out.z) < 0.5 ? new Vector3(0, 0, 1) : new Vector3(0, 1, 0)),
  };
}

/** Every shortest route drawn on the box, the first of which then opens out straight. */
export function routesAnimation(
  model: Model,
  body: Polyhedron,
  ends: Ends<ModelPoint>,
  routes: readonly BoxRoute[],
): FigureAnimation {
  const shortest = routes.filter((route) => route.shortest);
  const lines = shortest.flatMap((route) => legs(wayOf(route)));
  return opening(markedBox(model, ends, lines), model.pose, SECONDS, () => straightening(body, shortest[0]));
}

/** The route's two faces laid flat in the plane z = 0, with the straight way across them. */
export function routeFigure({ lower, upper, widths, height, shortest }: BoxRoute): Figure {
  const xs = [0, widths[0].toNumber(), widths[0].add(widths[1]).toNumber()];
  const below = xs.map((x) => new Vector3(x, 0, 0));
  const above = xs.map((x) => new Vector3(x, height.toNumber(), 0));
  const corners = [below[0], below[2], above[2], above[0]];
  const panel: Panel = { kind: 'panel', corners, ...fillsOf('side', shortest ? ['side'] : []) };
  return {
    surfaces: [panel],
    lines: [
      ...sides(corners, 'fine'),
      segment(below[1], above[1], 'fold'),
      segment(below[0], above[2], shortest ? 'accent' : 'helper'),
    ],
    dots: [],
    labels: [
      ...lower.map(({ name }, i) => nameLabel(name, below[i])),
      ...upper.map(({ name }, i) => nameLabel(name, above[i])),
      ...widths.map((width, i) => lengthLabel(`width ${i}`, below[i], below[i + 1], shortForm(width), 'helper')),
      lengthLabel('height', below[2], above[2], shortForm(height), 'helper'),
    ],
    frame: { ...frameAround(corners), hull: corners },
  };
}
