/** A net as it is printed: flat, at true size, and seen from outside with y up. */
import { Vector2, type Vector3 } from 'three';

import type { Parts } from '../../figure/types';
import { chartOf } from '../model/flat';
import { pointOf } from '../model/points';
import type { Edge, Polyhedron } from '../model/Polyhedron';
import type { Model, Revolved } from '../model/types';
import { hasNet } from './cuts';
import { TAGS, vertexTag } from './following';
import { DEFAULT_GORES, type GoreCount } from './gores';
import { finished, netPlan } from './netPlan';
import { polyhedronNet } from './polyhedronNet';
import { STRIPS, TURNS } from './rim';
import { unrolling } from './unrolling';

/** A stretch of the outline, which runs with its piece on its left. Two points make a straight edge, and more an arc. */
export type Border = Vector2[];

export interface FlatNet {
  /** The outline of each face, round base, unrolled side or gore, anticlockwise. Round pieces touch at one point only. */
  pieces: Vector2[][];
  folds: [Vector2, Vector2][];
  /** The whole outline, in pairs that are glued together. The start of each meets the end of the other. */
  seams: [Border, Border][];
  /** Each copy of each lettered point on the surface. */
  letters: { name: string; at: Vector2 }[];
  /** The scene's own segments on the surface. */
  segments: Vector2[][];
  /** Where two faces cover each other, so that the net cannot be cut from one sheet. */
  overlaps: Vector2[][];
}

const reversed = (border: Border): Border => [...border].reverse();

/** The letters and the scene's own segments among a flat net's parts. */
function writingOn(model: Model, { labels, lines }: Parts, flatten: (at: Vector3) => Vector2) {
  const names = new Map([...model.points.keys()].map((id) => [vertexTag(id), pointOf(model, id).name]));
  return {
    letters: labels.map(({ tags, at }) => ({ name: names.get(tags![0])!, at: flatten(at) })),
    segments: lines.filter(({ tags }) => !tags).map(({ points }) => points.map(flatten)),
  };
}

function flatPolyhedron(model: Model, body: Polyhedron, cuts?: readonly string[]): FlatNet {
  const plan = finished(netPlan(body, model.pose, cuts?.length ? cuts : undefined), model.pose);
  const { faces, chart, overlaps } = plan.lie!;
  const borderOf = ({ ends, faces: pair }: Edge, which: number): [Vector2, Vector2] => {
    const { corners } = pair[which];
    const [from, to] = ends.map((id) => corners.indexOf(id));
    const outline = faces[body.faces.indexOf(pair[which])];
    return (from + 1) % corners.length === to ? [outline[from], outline[to]] : [outline[to], outline[from]];
  };
  return {
    pieces: faces,
    folds: plan.swings.map(({ hinge }) => borderOf(hinge, 0)),
    seams: plan.cuts.map((edge) => [borderOf(edge, 0), borderOf(edge, 1)]),
    overlaps,
    ...writingOn(model, polyhedronNet(model, plan, []).at(1), chart.flatten),
  };
}

/** The side comes first, among the pieces and in each seam. */
function flatRevolved(model: Model, body: Revolved): FlatNet {
  const parts = unrolling(model, body, []).at(1);
  const rim = parts.lines.find(({ tags }) => tags?.includes(TAGS.baseRim))!.points;
  const [before, foot, after] = rim.slice(STRIPS / 2 - 1);
  const centre = parts.dots[0].at;
  // The base hangs below the middle of its rim.
  const { flatten } = chartOf([foot, after.clone().sub(before).add(foot), centre.clone().lerp(foot, 2)]);
  const tagged = (tag: string) =>
    parts.lines.filter(({ tags }) => tags?.includes(tag)).map(({ points }) => points.map(flatten));
  const [[left, right], [lower, base], [upper, top]] = [TAGS.lateral, TAGS.baseRim, TAGS.topRim].map(tagged);
  const seams: FlatNet['seams'] = [
    [right, reversed(left)],
    [lower, reversed(base)],
  ];
  if (top) seams.push([reversed(upper), top]);
  const side = [...lower, ...(top ? reversed(upper) : [right[1]])];
  const lids = seams.slice(1).map(([, rim]) => rim.slice(1));
  return { pieces: [side, ...lids], folds: [], seams, overlaps: [], ...writingOn(model, parts, flatten) };
}

/** Each parallel keeps its length, as in the animation. */
function flatSphere(radius: number, gores: GoreCount): FlatNet {
  const width = (2 * Math.PI * radius) / gores;
  const northward = (gore: number, side: number) =>
    TURNS.map((turn) => new Vector2(width * (gore + (side * Math.cos(turn / 2)) / 2), (radius * turn) / 2));
  const edges = Array.from({ length: gores }, (_, i) => ({ east: northward(i, 1), west: reversed(northward(i, -1)) }));
  return {
    pieces: edges.map(({ east, west }) => [...east.slice(1), ...west.slice(1)]),
    folds: [],
    seams: edges.map(({ east }, i) => [east, edges[(i + 1) % gores].west]),
    letters: [],
    segments: [],
    overlaps: [],
  };
}

/** The net with the user's cuts, and any that they still lack. Null if the solid cannot be laid flat. */
export function flatNet(
  model: Model,
  { cuts, gores = DEFAULT_GORES }: { cuts?: readonly string[]; gores?: GoreCount } = {},
): FlatNet | null {
  const { body } = model;
  switch (body.kind) {
    case 'polyhedron':
      return hasNet(body) ? flatPolyhedron(model, body, cuts) : null;
    case 'revolved':
      return flatRevolved(model, body);
    case 'sphere':
      return flatSphere(body.radius.toNumber(), gores);
    case 'torus':
      return null;
  }
}
