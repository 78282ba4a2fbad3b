import { Vector3 } from 'three';

import { frameAround, isOutside, joinParts, meanOf, uncovered } from '../../figure/compose';
import { minBy } from '../../figure/minBy';
import { levelCircle, nameLabel, segment } from '../../figure/parts';
import type { Dot, Figure, Frame, Label, Line, Parts } from '../../figure/types';
import type { Fill, Tone } from '../../theme/theme';
import { Vector } from '../space/Vector';
import { carriersOf, joinedParts } from './ownParts';
import { parentsOf, pointAt, pointOf } from './points';
import type { Polyhedron, Region } from './Polyhedron';
import { profileOf } from './revolved';
import type { Join, Model, ModelPoint, Point, PointId, Revolved } from './types';

type Drawn = Pick<Figure, 'surfaces' | 'lines' | 'frame'>;
type FillOf = (region: Region) => Fill;

/** A sphere fills its frame from every side, so it is given a margin. */
const SPHERE_ROOM = 1.1;
const DOT_SIZE = { apex: 0.6, picked: 1.4, free: 1.8 };

/** Centres a solid on its own axis, so that it spins in place, and a little below half its height if it tapers. */
function uprightFrame(points: readonly Vector3[]): Frame {
  const center = meanOf(points);
  center.z = (center.z + Math.max(...points.map(({ z }) => z)) / 2) / 2;
  return { center, radius: Math.max(...points.map((point) => point.distanceTo(center))) };
}

const tightFrame = (points: readonly Vector3[]): Frame =>
  minBy([uprightFrame(points), frameAround(points)], ({ radius }) => radius);

function drawPolyhedron(model: Model, { vertices, faces, edges }: Polyhedron, fillOf: FillOf): Drawn {
  const at = Object.fromEntries(Object.entries(vertices).map(([id, vertex]) => [id, vertex.toVector3()]));
  return {
    surfaces: [
      {
        kind: 'polyhedron',
        faces: faces.map(({ corners, region }) => ({ corners: corners.map((id) => at[id]), fill: fillOf(region) })),
      },
    ],
    lines: edges.map(({ ends }) => ({
      ...segment(at[ends[0]], at[ends[1]], 'edge'),
      name: ends.map((id) => pointOf(model, id).name),
    })),
    // A figure from conditions has no axis to spin on, and may lean far to one side.
    frame: model.freedom ? tightFrame(Object.values(at)) : uprightFrame(Object.values(at)),
  };
}

/** A level circle, which the figure's description calls by its centre. */
function rim(model: Model, centre: Vector, radius: number): Line {
  const name = pointAt(model, centre)?.name;
  return { ...levelCircle(centre.toVector3(), radius, 'edge'), name: name ? [name] : undefined };
}

function drawRevolved(model: Model, body: Revolved, fillOf: FillOf): Drawn {
  const { baseRadius, topRadius, height } = profileOf(body);
  const top = new Vector(0, 0, body.height);
  const fills = { sideFill: fillOf('side'), baseFill: fillOf('base'), topFill: fillOf('top') };
  return {
    surfaces: [{ kind: 'revolved', baseRadius, topRadius, height, ...fills }],
    lines: [
      segment(new Vector3(), top.toVector3(), 'fine'),
      rim(model, Vector.ZERO, baseRadius),
      ...(topRadius ? [rim(model, top, topRadius)] : []),
    ],
    frame: uprightFrame(
      [-1, 1].flatMap((side) => [new Vector3(side * baseRadius, 0, 0), new Vector3(side * topRadius, 0, height)]),
    ),
  };
}

function drawBody(model: Model, fillOf: FillOf): Drawn {
  const { body } = model;
  const center = new Vector3();
  switch (body.kind) {
    case 'polyhedron':
      return drawPolyhedron(model, body, fillOf);
    case 'revolved':
      return drawRevolved(model, body, fillOf);
    case 'sphere': {
      const radius = body.radius.toNumber();
      return {
        surfaces: [{ kind: 'sphere', center, radius, fill: fillOf('side') }],
        lines: [rim(model, Vector.ZERO, radius)],
        frame: { center, radius: radius * SPHERE_ROOM },
      };
    }
    case 'torus': {
      const [ringRadius, tubeRadius] = [body.ringRadius.toNumber(), body.tubeRadius.toNumber()];
      return {
        surfaces: [{ kind: 'torus', ringRadius, tubeRadius, fill: fillOf('side') }],
        lines: [],
        frame: { center, radius: ringRadius + tubeRadius },
      };
    }
  }
}

export const labelOf = ({ name, at }: Point, tone?: Tone): Label => nameLabel(name, at.toVector3(), tone);

/** The points that the plain figure letters: the lettered ones, and those that added things are made from. */
export function shownPoints(model: Model): ModelPoint[] {
  const all = [...model.points.values()];
  const parents = [...all.flatMap(({ definition }) => definition ?? []), ...(model.joins ?? [])].flatMap(parentsOf);
  return all.filter(({ id, lettered }) => lettered || parents.includes(id));
}

export const verticesOf = ({ body }: Model): Vector3[] =>
  body.kind === 'polyhedron' ? Object.values(body.vertices).map((vertex) => vertex.toVector3()) : [];

/** Edges show where a vertex is. Any other point needs a dot, and so does a cone's apex when it is seen from above. */
function dotSizeOf({ body }: Model, { id, at }: ModelPoint): number {
  if (body.kind === 'polyhedron') return id in body.vertices ? 0 : 1;
  const isApex = body.kind === 'revolved' && body.topRadius.isZero() && at.z.equals(body.height);
  return isApex ? DOT_SIZE.apex : 1;
}

/** A point that can be dragged is larger, and blue. */
const dotOf = (model: Model, point: ModelPoint): Omit<Dot, 'at'> =>
  point.definition && 'free' in point.definition
    ? { tone: 'helper', size: DOT_SIZE.free }
    : { tone: 'edge', size: dotSizeOf(model, point) };

/** Points with their letters and the lines that they were made with, and joined segments and planes. */
export function ownParts(
  model: Model,
  points: readonly ModelPoint[],
  joins: readonly Join[],
  vertices: readonly Vector3[],
): Parts {
  const placeOf = (id: PointId) => pointOf(model, id).at.toVector3();
  const labels = points.map((point) => labelOf(point));
  const dots = points
    .map((point, i): Dot => ({ at: labels[i].at, ...dotOf(model, point) }))
    .filter(({ size }) => size !== 0);
  const lines = points.flatMap(({ definition }, i) =>
    definition ? carriersOf(definition, labels[i].at, placeOf) : [],
  );
  return joinParts({ labels, dots, lines }, ...joins.map((join) => joinedParts(join, placeOf, vertices)));
}

/** Adds parts to a figure whose own lines stay on top, so that an edge which a point divides stays an edge. */
export function underlay(figure: Figure, added: Parts): Figure {
  let { lines } = figure;
  for (const line of added.lines) {
    let rest = line.points[0].equals(line.points[1]) ? [] : [line];
    for (const cover of lines)
      rest = rest.length === 1 ? uncovered(rest[0], cover) : rest.flatMap((piece) => uncovered(piece, cover));
    lines = [...rest, ...lines];
  }
  return { ...figure, ...joinParts(figure, added), lines };
}

/**
 * The closed body and its points as the textbook draws them, with the faces of the given regions lit. Marks whose ids
 * are `omitted` are left for the caller to draw.
 */
export function modelFigure(model: Model, lit: readonly Region[] = [], omitted: readonly string[] = []): Figure {
  const isDrawn = ({ id }: { id: string }) => !omitted.includes(id);
  const body = drawBody(model, (region) => (lit.includes(region) ? 'lit' : 'face'));
  const joins = model.joins?.filter(isDrawn) ?? [];
  const own = ownParts(model, shownPoints(model).filter(isDrawn), joins, joins.length > 0 ? verticesOf(model) : []);
  const places = own.labels.map(({ at }) => at);
  const outside = places.some((at) => isOutside(body.frame, at));
  const frame = outside ? frameAround([...places, ...body.lines.flatMap(({ points }) => points)]) : body.frame;
  return underlay({ ...body, dots: [], labels: [], frame }, own);
}

/** The dots and letters of picked points. */
export const pickedParts = (picked: readonly Point[]): Pick<Parts, 'dots' | 'labels'> => ({
  dots: picked.map(({ at }) => ({ at: at.toVector3(), tone: 'accent', size: DOT_SIZE.picked })),
  labels: [...new Set(picked)].map((point) => labelOf(point, 'accent')),
});
