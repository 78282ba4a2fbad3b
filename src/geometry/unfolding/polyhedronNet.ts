import { Vector2, type Vector3 } from 'three';

import { frameAround, joinParts, meanOf, viewFrom } from '../../figure/compose';
import { arc, sides } from '../../figure/parts';
import { polygonHolds } from '../../figure/polygons';
import type { Label, Line, Panel, Parts } from '../../figure/types';
import type { Tone } from '../../theme/theme';
import { labelOf } from '../model/modelFigure';
import { pointOf } from '../model/points';
import type { Face, Region } from '../model/Polyhedron';
import type { Model, PointId } from '../model/types';
import { edgeTags, faceTags, vertexTag } from './following';
import { together } from './hinges';
import { netDimensions } from './netDimensions';
import type { Lie, NetPlan } from './netPlan';
import { fillsOf, type Unfolding } from './opening';
import { copiesOf, ON_SURFACE, passengersOf } from './passengers';
import type { CornerAt } from './Shell';

/** The ring round an overlap, as a share of the net's size. */
const OVERLAP_RING = 0.1;

/** For each vertex, a face for each copy that it will have. Faces share the copies at their hinge's ends. */
function vertexCopies({ shell: { body }, swings }: NetPlan): { id: PointId; faces: Face[] }[] {
  const still = body.faces.filter((face) => swings.every((swing) => swing.face !== face));
  return Object.keys(body.vertices).map((id) => {
    const leaving = swings.filter(({ face, hinge }) => face.corners.includes(id) && !hinge.ends.includes(id));
    const staying = still.filter(({ corners }) => corners.includes(id)).slice(0, 1);
    return { id, faces: [...staying, ...leaving.map(({ face }) => face).reverse()] };
  });
}

function lettering(model: Model, plan: NetPlan): (cornerAt: CornerAt) => Label[] {
  const vertices = vertexCopies(plan).map((vertex) => ({
    ...vertex,
    label: { ...labelOf(pointOf(model, vertex.id)), tags: [vertexTag(vertex.id)] },
  }));
  return (cornerAt) => {
    const middles = new Map<Vector3, Vector3>();
    for (const face of plan.shell.body.faces) {
      const corners = face.corners.map((id) => cornerAt(face, id));
      const middle = meanOf(corners);
      for (const corner of corners) middles.set(corner, middle);
    }
    const labels = vertices.flatMap(({ id, faces, label }) =>
      copiesOf(
        label,
        faces.map((face) => cornerAt(face, id)),
      ),
    );
    for (const label of labels) label.awayFrom = middles.get(label.at);
    return labels;
  };
}

/** An edge is one line, and two once its faces have parted. Among the user's own cuts, it is a fold only once it turns. */
function edgeLines({ shell, cuts, swings, isOwn }: NetPlan): (cornerAt: CornerAt, t: number) => Line[] {
  const foldsFirst = [...shell.body.edges.filter((edge) => !cuts.includes(edge)), ...cuts];
  const edges = foldsFirst.map((edge) => {
    const place = swings.findIndex(({ hinge }) => hinge === edge);
    const tone: Tone = isOwn && cuts.includes(edge) ? 'cut' : 'edge';
    const foldsAfter = place < 0 ? Infinity : isOwn ? place / swings.length : 0;
    return { ...edge, tags: edgeTags(edge), tone, foldsAfter };
  });
  return (cornerAt, t) => {
    const lines: Line[] = [];
    for (const { ends, faces, tags, tone, foldsAfter } of edges) {
      const first = [cornerAt(faces[0], ends[0]), cornerAt(faces[0], ends[1])];
      const second = [cornerAt(faces[1], ends[0]), cornerAt(faces[1], ends[1])];
      lines.push({ points: first, tone: t > foldsAfter ? 'fold' : tone, tags });
      if (!together(first[0], second[0]) || !together(first[1], second[1])) lines.push({ points: second, tone, tags });
    }
    return lines;
  };
}

function passengersOnFaces(model: Model, { shell }: NetPlan) {
  const patches = shell.body.faces.map((face, index) => {
    const chart = shell.chartOf(face);
    return { index, ...chart, outline: shell.cornersOf(face).map(chart.flatten) };
  });
  return passengersOf(model, Object.values(shell.places), patches, ({ flatten, lift, outline }, at) => {
    return lift(flatten(at)).distanceTo(at) < ON_SURFACE && polygonHolds(outline, flatten(at), ON_SURFACE);
  });
}

/** An overlap may be a mere sliver, so a small one is also ringed. */
function overlapParts({ overlaps, chart, faces }: Lie): Partial<Parts> {
  if (overlaps.length === 0) return {};
  const polygons = overlaps.map((corners) => corners.map(chart.lift));
  const size = OVERLAP_RING * frameAround(faces.flat().map(chart.lift)).radius;
  const [across, up] = [new Vector2(size, 0), new Vector2(0, size)].map((end) =>
    chart.lift(end).sub(chart.lift(new Vector2())),
  );
  const small = polygons.map(frameAround).filter(({ radius }) => radius < size);
  const rings = small.map(({ center }) => arc(center, across, up, 2 * Math.PI, 'accent'));
  return {
    surfaces: [{ kind: 'translucentPolygons', polygons, fill: 'overlapTint' }],
    lines: [...polygons.flatMap((corners) => sides(corners, 'followed')), ...rings],
  };
}

/** Opens a polyhedron one face at a time, as far as its cuts allow. The net ends with its inside to the viewer. */
export function polyhedronNet(model: Model, plan: NetPlan, lit: readonly Region[]): Unfolding {
  const { shell, swings, lie } = plan;
  const { faces } = shell.body;
  const motion = shell.motion(swings);
  const indexes = new Map(faces.map((face, i) => [face, i]));
  const looks = faces.map((face) => ({ ...fillsOf(face.region, lit), tags: faceTags(shell.body, face) }));
  const [labelsAt, linesAt, passengers] = [lettering(model, plan), edgeLines(plan), passengersOnFaces(model, plan)];

  return {
    at(t) {
      const moves = motion(t);
      const panels = faces.map((face, i): Panel => {
        return { kind: 'panel', corners: shell.cornersOf(face, moves[i]), ...looks[i] };
      });
      const cornerAt: CornerAt = (face, id) => panels[indexes.get(face)!].corners[face.corners.indexOf(id)];
      const labels = labelsAt(cornerAt);
      const carried = passengers(({ index }, at) => at.clone().applyMatrix4(moves[index]));
      return {
        ...joinParts({ surfaces: panels, lines: linesAt(cornerAt, t), labels }, carried),
        hull: labels.map(({ at }) => at),
      };
    },
    dimensions: () => (lie ? joinParts(netDimensions(model, plan, lie), overlapParts(lie)) : {}),
    endView: lie ? viewFrom(shell.normalOf(lie.root).negate(), lie.up) : undefined,
  };
}
