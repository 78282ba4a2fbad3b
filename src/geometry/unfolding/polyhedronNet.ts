import { MathUtils, Triangle, Vector3 } from 'three';
import { meanOf, viewFrom } from '../../figure/compose';
import { minBy } from '../../figure/minBy';
import type { Label, Pose } from '../../figure/types';
import { points } from '../../notation/expr';
import type { Face, Polyhedron, Region } from '../solids/types';
import { hinged, inTurn, together, type Flap } from './hinges';
import { hingeTree, openingOrder, type Branch } from './hingeTree';
import { netDimensions } from './netDimensions';
import { fillsOf, type Unfolding } from './opening';

/** Each copy of a vertex in the net. Faces that are hinged together share the copies at their hinge's ends. */
function vertexCopies(tree: readonly Branch[]) {
  const counts: Record<string, number> = {};
  return tree.flatMap(({ face, parent }, flap) =>
    face.corners.flatMap((name, corner) => {
      if (parent !== null && tree[parent].face.corners.includes(name)) return [];
      counts[name] = (counts[name] ?? 0) + 1;
      return { id: counts[name] === 1 ? name : `${name}#${counts[name]}`, text: points(name), flap, corner };
    }),
  );
}

/** Opens a convex polyhedron face by face, toward the viewer, so that no moving face is behind the others. */
export function polyhedronNet(shape: Polyhedron, pose: Pose, lit: readonly Region[]): Unfolding {
  const places = Object.fromEntries(Object.entries(shape.vertices).map(([name, at]) => [name, at.toVector3()]));
  const normalOf = ({ corners: [a, b, c] }: Face) => Triangle.getNormal(places[a], places[b], places[c], new Vector3());
  const front = MathUtils.degToRad(pose.front ?? pose.azimuth);
  const away = new Vector3(-Math.cos(front), -Math.sin(front), 0);
  const back = minBy(shape.faces, (face) => -normalOf(face).dot(away));

  const tree = hingeTree(shape.faces, back);
  const order = openingOrder(tree);
  const flaps = tree.map(({ face, parent }, i): Flap => {
    const flap = { corners: face.corners.map((name) => places[name]), ...fillsOf(face.region, lit) };
    if (parent === null) return flap;
    const angle = normalOf(face).angleTo(normalOf(tree[parent].face));
    return { ...flap, hinge: { parent, angle, span: inTurn(order.indexOf(i), order.length) } };
  });
  const move = hinged(flaps);
  const copies = vertexCopies(tree);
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
    dimensions: () => netDimensions(shape, tree, move(1), up),
    endView: viewFrom(normalOf(root).negate(), up),
  };
}
