import { Line3, Vector3 } from 'three';
import type { Exact } from '../../exact/Exact';
import { rootOf, shortForm } from '../../notation/quantity';
import { joinParts } from '../figure/compose';
import { lengthLabel, rightAngleMark, segment } from '../figure/parts';
import type { Label, Parts } from '../figure/types';
import type { Polyhedron } from '../solids/types';
import type { Hinged } from './hinges';
import type { Branch } from './hingeTree';

const lengthText = (square: Exact) => shortForm(rootOf(square));

const middleOf = (corners: readonly Vector3[]): Vector3 =>
  corners.reduce((sum, corner) => sum.add(corner), new Vector3()).divideScalar(corners.length);

/** Each length once for level, upright and slanting edges, beside the net's outline where there is a choice. */
function edgeLengths(
  { vertices }: Polyhedron,
  tree: readonly Branch[],
  { panels, lines }: Hinged,
  up: Vector3,
): Label[] {
  const labels = new Map<string, Label>();
  for (const { points } of [...lines].reverse()) {
    const [from, to] = points;
    const rise = Math.abs(to.clone().sub(from).normalize().dot(up));
    const slope = rise < 1e-9 ? 'level' : rise > 1 - 1e-9 ? 'upright' : 'slanting';
    const key = `${slope} ${from.distanceTo(to).toPrecision(9)}`;
    if (labels.has(key)) continue;
    const flap = panels.findIndex(({ corners }) => corners.includes(from));
    const { corners } = panels[flap];
    const [a, b] = points.map((end) => vertices[tree[flap].face.corners[corners.indexOf(end)]]);
    const label = lengthLabel(`edge ${labels.size}`, from, to, lengthText(a.sub(b).lengthSquared()), 'accent');
    labels.set(key, { ...label, awayFrom: middleOf(corners) });
  }
  return [...labels.values()];
}

/** The height of one triangular face above its hinge, which its area needs. */
function triangleHeight({ vertices }: Polyhedron, tree: readonly Branch[], { panels }: Hinged): Partial<Parts> {
  const flap = tree.findIndex(({ face, parent }) => parent !== null && face.corners.length === 3);
  if (flap < 0) return {};
  const { face, parent } = tree[flap];
  const tip = face.corners.findIndex((name) => !tree[parent ?? 0].face.corners.includes(name));
  const order = [tip, (tip + 1) % 3, (tip + 2) % 3];
  const [apex, from, to] = order.map((i) => panels[flap].corners[i]);
  const [p, a, b] = order.map((i) => vertices[face.corners[i]]);
  const foot = new Line3(from, to).closestPointToPoint(apex, false, new Vector3());
  const square = p.sub(a).cross(b.sub(a)).lengthSquared().div(b.sub(a).lengthSquared());
  return {
    lines: [segment(apex, foot, 'helper'), rightAngleMark(foot, apex, to, 'helper')],
    labels: [
      { ...lengthLabel('height', apex.clone().lerp(foot, 0.3), foot, lengthText(square), 'helper'), awayFrom: to },
    ],
  };
}

/** The exact lengths that give a flat net's area. */
export const netDimensions = (shape: Polyhedron, tree: readonly Branch[], flat: Hinged, up: Vector3): Parts =>
  joinParts({ labels: edgeLengths(shape, tree, flat, up) }, triangleHeight(shape, tree, flat));
