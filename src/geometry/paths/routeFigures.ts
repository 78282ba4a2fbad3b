import { Triangle, Vector3 } from 'three';

import { frameAround, joinParts, overlay, viewFrom } from '../../figure/compose';
import { lengthLabel, nameLabel, segment } from '../../figure/parts';
import type { Figure, Label, Line, Parts } from '../../figure/types';
import { briefForm, isBrief } from '../../notation/quantity';
import type { Tone } from '../../theme/theme';
import { facesAt } from '../model/convex';
import { modelFigure } from '../model/modelFigure';
import { pointOf } from '../model/points';
import type { Face, Polyhedron } from '../model/Polyhedron';
import type { Model, ModelPoint } from '../model/types';
import { type Flap, hinged, type Hinged, together } from '../unfolding/hinges';
import { fillsOf, opening } from '../unfolding/opening';
import { endMarks, type Ends, type PathFigures } from './ends';
import type { Route } from './routes';

const SECONDS = 2.5;

/** A face whose unit normal has more than this along z is level, so z cannot be up in the view of it. */
const LEVEL = 0.99;

/** A path's polyhedron and ends. */
export interface Walk extends Ends<ModelPoint> {
  model: Model;
  body: Polyhedron;
}

const legs = (stops: readonly Vector3[], tone: Tone = 'accent'): Line[] =>
  stops.slice(1).map((stop, i) => segment(stops[i], stop, tone));

/** The closed solid with a path's lines and ends. */
export function markedSolid({ model, from, to }: Walk, lines: Line[]): Figure {
  const ends = [...new Set([from, to])];
  return overlay(modelFigure(model), { lines, ...endMarks(ends)(ends.map(({ at }) => at.toVector3())) });
}

const flapOf = (body: Polyhedron, face: Face, lit: boolean): Flap => ({
  corners: body.cornersOf(face).map((corner) => corner.toVector3()),
  ...fillsOf('side', lit ? ['side'] : []),
});

/** A route's faces, which swing out until they lie level with the first. */
class HingedRoute {
  readonly flaps: Flap[];
  readonly flat: Hinged;
  /** On the closed solid: the start, the place where each hinge is crossed, and the finish. */
  readonly stops: Vector3[];
  /** The start and the finish once it is flat. */
  readonly straight: Vector3[];
  /** Out of the first face. */
  readonly out: Vector3;
  /** Along the first hinge, toward the left of the path. */
  readonly left: Vector3;
  private readonly letters: (Label & { flap: number })[];

  constructor({ model, body, from, to }: Walk, { faces, hinges, shortest }: Route) {
    const normals = faces.map((face) => body.planeOf(face).normal.toVector3().normalize());
    this.flaps = faces.map((face, i) => ({
      ...flapOf(body, face, shortest),
      hinge: i > 0 ? { parent: i - 1, angle: normals[i].angleTo(normals[i - 1]), span: [0, 1] } : undefined,
    }));
    this.flat = hinged(this.flaps)(1);
    const flatten = (at: Vector3, flap: number) => at.clone().applyMatrix4(this.flat.moves[flap]);
    const [start, finish] = (this.straight = [from.at.toVector3(), flatten(to.at.toVector3(), hinges.length)]);
    const edges = hinges.map((hinge) => hinge.map((id) => body.vertices[id].toVector3()));
    const crossings = edges.map((edge, i) => {
      const [right, left] = edge.map((end) => new Triangle(start, finish, flatten(end, i)).getArea());
      return edge[0].clone().lerp(edge[1], right / (right + left));
    });
    this.stops = [start, ...crossings, to.at.toVector3()];
    this.out = normals[0];
    this.left = edges[0][1].clone().sub(edges[0][0]).normalize();
    this.letters = faces.flatMap(({ corners }, flap) =>
      corners
        .filter((id) => ![from.id, to.id, ...(hinges[flap - 1] ?? [])].includes(id))
        .map((id) => {
          const { name, at } = pointOf(model, id);
          const isCopy = faces.slice(0, flap).some((earlier) => earlier.corners.includes(id));
          return { ...nameLabel(name, at.toVector3()), id: isCopy ? `${name}#${flap}` : name, flap };
        }),
    );
  }

  /** The vertices' letters, and the path's stops, where the faces have carried them. */
  carried({ moves }: Hinged): { labels: Label[]; stops: Vector3[] } {
    return {
      labels: this.letters.map((label) => ({ ...label, at: label.at.clone().applyMatrix4(moves[label.flap]) })),
      stops: this.stops.map((stop, i) => stop.clone().applyMatrix4(moves[Math.max(0, i - 1)])),
    };
  }
}

/** Every shortest route drawn on the solid, the first of which then opens out straight. */
export function routesFigures(walk: Walk, routes: readonly Route[]): PathFigures {
  const { model, body } = walk;
  const [route] = routes;
  const shortest = routes.filter((each) => each.shortest).map((each) => new HingedRoute(walk, each));
  const [strip] = shortest;
  const closed = markedSolid(
    walk,
    shortest.flatMap(({ stops }) => legs(stops)),
  );
  const animation = opening(closed, model.pose, SECONDS, () => {
    const rest = body.faces.filter((face) => !route.faces.includes(face)).map((face) => flapOf(body, face, false));
    const whole = hinged([...strip.flaps, ...rest]);
    const marks = endMarks([walk.from, walk.to]);
    const isLevel = Math.abs(strip.out.z) > LEVEL;
    return {
      at(t) {
        // At the end the rest of the solid is straight behind the strip, where its dashes would run along the edges.
        const moved = t < 1 ? whole(t) : strip.flat;
        const { labels, stops } = strip.carried(moved);
        const parts = { surfaces: moved.panels, lines: [...moved.lines, ...legs(stops)], labels };
        const hull = [...moved.panels.slice(0, route.faces.length), ...rest].flatMap(({ corners }) => corners);
        return { ...joinParts(parts, marks([stops[0], stops[stops.length - 1]])), hull };
      },
      dimensions: () => ({
        labels: [lengthLabel('length', strip.straight[0], strip.straight[1], briefForm(route.square.sqrt()), 'accent')],
      }),
      endView: viewFrom(strip.out, isLevel ? new Vector3(0, 1, 0) : new Vector3(0, 0, 1)),
    };
  });
  const onNet = (at: Vector3) =>
    facesAt(body, at)
      .flatMap((face) => strip.flat.moves[route.faces.indexOf(face)] ?? [])
      .map((move) => at.clone().applyMatrix4(move));
  return { animation, onNet };
}

/** The route's faces laid flat and facing +z, with the first hinge upright and the straight way across them. */
export function routeFigure(walk: Walk, route: Route): Figure {
  const strip = new HingedRoute(walk, route);
  const facing = viewFrom(strip.out, strip.left);
  const turned = (at: Vector3) => at.clone().applyQuaternion(facing);
  const [start, finish] = strip.straight.map(turned);
  const surfaces = strip.flat.panels.map((panel) => ({ ...panel, corners: panel.corners.map(turned) }));

  const legLengths = [...route.widths, route.height];
  // A small picture has room for the right triangle only where its legs are as plain as 3, 1/2 or √2.
  const isPlain = legLengths.every((leg) => isBrief(leg) && (leg.isRational() || leg.square().isInteger()));
  const feet = [start];
  for (const width of route.widths) feet.push(feet[feet.length - 1].clone().add(new Vector3(width.toNumber(), 0, 0)));
  const sides = isPlain ? legs([...feet, finish], 'fine') : [];
  const hull = [...surfaces.flatMap(({ corners }) => corners), ...sides.flatMap(({ points }) => points)];
  const lengths = sides.flatMap(({ points: [from, to] }, i) =>
    together(from, to) ? [] : lengthLabel(`leg ${i}`, from, to, briefForm(legLengths[i]), 'helper'),
  );
  const parts: Parts = {
    surfaces,
    lines: strip.flat.lines.map(({ points, tone }) => ({
      points: points.map(turned),
      tone: tone === 'edge' ? 'fine' : tone,
    })),
    dots: [],
    labels: strip.carried(strip.flat).labels.map((label) => ({ ...label, at: turned(label.at) })),
  };
  const path = {
    lines: [...sides, segment(start, finish, route.shortest ? 'accent' : 'helper')],
    labels: [nameLabel(walk.from.name, start), nameLabel(walk.to.name, finish), ...lengths],
  };
  return { ...joinParts(parts, path), frame: { ...frameAround(hull), hull } };
}
