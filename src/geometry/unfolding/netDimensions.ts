import { Line3, Vector3 } from 'three';

import { joinParts, meanOf } from '../../figure/compose';
import { lengthLabel, rightAngleMark, segment } from '../../figure/parts';
import type { Label, Line, Parts } from '../../figure/types';
import { shortForm } from '../../notation/quantity';
import type { Polyhedron } from '../model/Polyhedron';
import type { Hinged } from './hinges';
import type { Branch } from './hingeTree';

/** A triangle's height is written this share of the way down from its apex, where the triangle is wide. */
const HEIGHT_LABEL = 0.65;

/** The net's edges in sets of one length and one slope: level, upright or slanting. */
function alikeEdges(lines: readonly Line[], up: Vector3): Line[][] {
  const sets: Record<string, Line[]> = {};
  for (const line of lines) {
    const [from, to] = line.points;
    const rise = Math.abs(to.clone().sub(from).normalize().dot(up));
    const slope = rise < 1e-9 ? 'level' : rise > 1 - 1e-9 ? 'upright' : 'slanting';
    (sets[`${slope} ${from.distanceTo(to).toPrecision(9)}`] ??= []).push(line);
  }
  return Object.values(sets);
}

/** One length for each set of alike edges: on the outline if it can be, and far from the middle and from other labels. */
function edgeLengths({ vertices }: Polyhedron, tree: readonly Branch[], flat: Hinged, up: Vector3): Label[] {
  const taken = [meanOf(flat.panels.flatMap(({ corners }) => corners))];
  const room = ({ points }: Line) => Math.min(...taken.map((at) => at.distanceTo(meanOf(points))));
  return alikeEdges(flat.lines, up).map((alike, i) => {
    const cuts = alike.filter(({ tone }) => tone === 'edge');
    const { points } = (cuts.length ? cuts : alike).reduce((best, line) =>
      room(line) > 1.001 * room(best) ? line : best,
    );
    taken.push(meanOf(points));
    const flap = flat.panels.findIndex(({ corners }) => corners.includes(points[0]));
    const { corners } = flat.panels[flap];
    const [from, to] = points.map((end) => vertices[tree[flap].face.corners[corners.indexOf(end)]]);
    const text = shortForm(from.distanceTo(to));
    return { ...lengthLabel(`edge ${i}`, points[0], points[1], text, 'accent'), awayFrom: meanOf(corners) };
  });
}

/** The height of one triangular face above its hinge, which its area needs. */
function triangleHeight({ vertices }: Polyhedron, tree: readonly Branch[], { panels }: Hinged): Partial<Parts> {
  const flap = tree.findIndex(({ face, parent }) => parent !== null && face.corners.length === 3);
  if (flap < 0) return {};
  const { face, parent } = tree[flap];
  const tip = face.corners.findIndex((id) => !tree[parent ?? 0].face.corners.includes(id));
  const order = [tip, (tip + 1) % 3, (tip + 2) % 3];
  const [apex, from, to] = order.map((i) => panels[flap].corners[i]);
  const [p, a, b] = order.map((i) => vertices[face.corners[i]]);
  const foot = new Line3(from, to).closestPointToPoint(apex, false, new Vector3());
  const square = p.sub(a).cross(b.sub(a)).lengthSquared().div(b.sub(a).lengthSquared());
  return {
    lines: [segment(apex, foot, 'helper'), rightAngleMark(foot, apex, to, 'helper')],
    labels: [
      {
        ...lengthLabel('height', apex, foot, shortForm(square.sqrt()), 'helper'),
        at: apex.clone().lerp(foot, HEIGHT_LABEL),
        awayFrom: to,
      },
    ],
  };
}

/** The exact lengths that give a flat net's area. */
export const netDimensions = (body: Polyhedron, tree: readonly Branch[], flat: Hinged, up: Vector3): Parts =>
  joinParts({ labels: edgeLengths(body, tree, flat, up) }, triangleHeight(body, tree, flat));
