import { Triangle, Vector3 } from 'three';
import { frameAround, joinParts, overlay, viewFrom } from '../../figure/compose';
import { lengthLabel, nameLabel, segment, sides } from '../../figure/parts';
import type { Figure, Line, Panel, FigureAnimation } from '../../figure/types';
import { exactExpr } from '../../notation/exactExpr';
import { briefForm, rootOf } from '../../notation/quantity';
import type { Solid } from '../solids/registry';
import { solidFigure } from '../solids/solidFigure';
import type { Polyhedron } from '../solids/types';
import { hinged, type Flap } from '../unfolding/hinges';
import { fillsOf, opening, type Unfolding } from '../unfolding/opening';
import { faceOf, type BoxRoute } from './boxRoutes';
import { endMarks } from './marks';
import type { Ends } from './types';

const SECONDS = 2.5;

const placeOf = (solid: Solid, name: string) => solid.points[name].toVector3();

/** The start, the point where the route crosses an edge, and the finish. */
function wayOf(solid: Solid, { lower, upper, widths }: BoxRoute): Vector3[] {
  const share = widths[0].toNumber() / (widths[0].toNumber() + widths[1].toNumber());
  const [start, below, above, finish] = [lower[0], lower[1], upper[1], upper[2]].map((name) => placeOf(solid, name));
  return [start, below.lerp(above, share), finish];
}

const legs = ([start, crossing, finish]: Vector3[]): Line[] => [
  segment(start, crossing, 'accent'),
  segment(crossing, finish, 'accent'),
];

/** The closed box with a path's lines and ends. */
export function markedBox(solid: Solid, { from, to }: Ends<string>, lines: Line[]): Figure {
  const names = [...new Set([from, to])];
  const places = names.map((name) => placeOf(solid, name));
  return overlay(solidFigure(solid), { lines, ...endMarks(names)(places) });
}

/** Swings the route's second face out until it lies level with the first. */
function straightening(solid: Solid, { faces }: Polyhedron, route: BoxRoute): Unfolding {
  const [first, second] = ([0, 1] as const).map((i) =>
    faces.findIndex(({ corners }) => faceOf(route, i).every((name) => corners.includes(name))),
  );
  const order = [first, second, ...faces.map((_, i) => i).filter((i) => i !== first && i !== second)];
  const flaps = order.map((face, i): Flap => ({
    corners: faces[face].corners.map((name) => placeOf(solid, name)),
    ...fillsOf('side', i < 2 ? ['side'] : []),
    hinge: i === 1 ? { parent: 0, angle: Math.PI / 2, span: [0, 1] } : undefined,
  }));
  const wholeBox = hinged(flaps);
  const twoFaces = hinged(flaps.slice(0, 2));
  const [start, crossing, finish] = wayOf(solid, route);
  const { lower, upper } = route;
  const resting = [lower[1], upper[0], upper[1]].map((name) => nameLabel(name, placeOf(solid, name)));
  const moving = nameLabel(lower[2], placeOf(solid, lower[2]));
  const boxCorners = solid.lettered.map((name) => placeOf(solid, name));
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
      return { labels: [lengthLabel('length', start, end, briefForm(rootOf(route.square)), 'accent')] };
    },
    endView: viewFrom(out, Math.abs(out.z) < 0.5 ? new Vector3(0, 0, 1) : new Vector3(0, 1, 0)),
  };
}

/** Every shortest route drawn on the box, the first of which then opens out straight. */
export function routesAnimation(
  solid: Solid,
  shape: Polyhedron,
  ends: Ends<string>,
  routes: readonly BoxRoute[],
): FigureAnimation {
  const shortest = routes.filter((route) => route.shortest);
  const lines = shortest.flatMap((route) => legs(wayOf(solid, route)));
  return opening(markedBox(solid, ends, lines), solid.kind.pose, SECONDS, () =>
    straightening(solid, shape, shortest[0]),
  );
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
      ...lower.map((name, i) => nameLabel(name, below[i])),
      ...upper.map((name, i) => nameLabel(name, above[i])),
      ...widths.map((width, i) => lengthLabel(`width ${i}`, below[i], below[i + 1], exactExpr(width), 'helper')),
      lengthLabel('height', below[2], above[2], exactExpr(height), 'helper'),
    ],
    frame: { ...frameAround(corners), hull: corners },
  };
}
