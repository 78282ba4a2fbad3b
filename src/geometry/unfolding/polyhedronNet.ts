import { Vector3 } from 'three';

import { toRadians } from '../../exact/angles';
import { meanOf, viewFrom } from '../../figure/compose';
import { minBy } from '../../figure/minBy';
import type { Label } from '../../figure/types';
import { points } from '../../notation/expr';
import { pointOf } from '../model/points';
import type { Face, Polyhedron, Region } from '../model/Polyhedron';
import type { Model } from '../model/types';
import { type Flap, hinged, inTurn, together } from './hinges';
import { type Branch, hingeTree, openingOrder } from './hingeTree';
import { netDimensions } from './netDimensions';
import { fillsOf, type Unfolding } from './opening';

/** Each copy of a vertex in the net. Faces that are hinged together share the copies at their hinge's ends. */
function vertexCopies(model: Model, tree: readonly Branch[]) {
  const counts: Record<string, number> = {};
  return tree.flatMap(({ face, parent }, flap) =>
    face.corners.flatMap((id, corner) => {
      const { name } = pointOf(model, id);
      if (parent !== null && tree[parent].face.corners.includes(id)) return [];
      counts[name] = (counts[name] ?? 0) + 1;
      return { id: counts[name] === 1 ? name : `${name}#${counts[name]}`, text: points(name), flap, corner };
    }),
  );
}

/** Opens a convex polyhedron face by face, toward the viewer, so that no moving face is behind the others. */
export function polyhedronNet(model: Model, body: Polyhedron, lit: readonly Region[]): Unfolding {
  const places = Object.fromEntries(Object.entries(body.vertices).map(([name, at]) => [name, at.toVector3()]));
  const normalOf = (face: Face) => body.planeOf(face).normal.toVector3().normalize();
  const front = toRadians(model.pose.front ?? model.pose.azimuth);
  const away = new Vector3(-Math.cos(front), -Math.sin(front), 0);
  const back = minBy(body.faces, (face) => -normalOf(face).dot(away));

  const tree = hingeTree(body, back);
  const order = openingOrder(tree);
  const flaps = tree.map(({ face, parent }, i): Flap => {
    const flap = { corners: face.corners.map((name) => places[name]), ...fillsOf(face.region, lit) };
    if (parent === null) return flap;
    const angle = normalOf(face).angleTo(normalOf(tree[parent].face));
    return { ...flap, hinge: { parent, angle, span: inTurn(order.indexOf(i), order.length) } };
  });
  const move = hinged(flaps);
  const copies = vertexCopies(model, tree);
  const root = tree[0].face;
  const up = root === back ? new Vector3(0, 0, 1) : away;

  return {
    at(t) {
      const { panels, lines } = move(t);
      const middles = panels.map(({ corners }) => meanOf(corners));
      const labels: Label[] = [];
      for (const { id, text, flap, corner } of copies) {
        const at = panels[flap].corners[corner];
        if (labels.some((label) => together(label.at, at))) continue;
        labels.push({ id, at, text, tone: 'edge', role: 'name', awayFrom: middles[flap] });
      }
      return { surfaces: panels, lines, dots: [], labels, hull: labels.map(({ at }) => at) };
    },
    dimensions: () => netDimensions(body, tree, move(1), up),
    endView: viewFrom(normalOf(root).negate(), up),
  };
}
