import { Line3, Vector3 } from 'three';

import { joinParts, meanOf } from '../../figure/compose';
import { lengthLabel, rightAngleMark, segment } from '../../figure/parts';
import type { Label, Parts } from '../../figure/types';
import { briefForm } from '../../notation/quantity';
import { isFixed } from '../model/freedom';
import { shownPoints } from '../model/modelFigure';
import { pointOf } from '../model/points';
import type { Face } from '../model/Polyhedron';
import type { Model, PointId } from '../model/types';
import { around } from '../space/polygon';
import type { Lie, NetPlan } from './netPlan';
import type { CornerAt } from './Shell';

/** A face's height is written this share of the way down, where a triangle is wide. */
const HEIGHT_LABEL = 0.65;
const ROUNDING = 1e-7;
/** A later place for a label must have this many times the room of an earlier one. */
const ROOMIER = 1.001;

const placesIn = (model: Model, ids: readonly PointId[]) => ids.map((id) => pointOf(model, id).at.toVector3());

/** The net's edges whose lengths are fixed, in sets of one length between like faces. A cut edge is there twice. */
function alikeEdges(model: Model, { shell, cuts }: NetPlan, cornerAt: CornerAt) {
  const added = shownPoints(model).flatMap(({ id, at }) => (id in shell.places ? [] : at.toVector3()));
  const drawn = shell.body.edges.flatMap((edge) => {
    const lengthIn = (each: Model) => new Line3(...placesIn(each, edge.ends)).distance();
    if (!isFixed(model, lengthIn)) return [];
    const [isCut, length] = [cuts.includes(edge), lengthIn(model)];
    const [from, to] = placesIn(model, edge.ends);
    const isDivided = added.some((at) => at.distanceTo(from) + at.distanceTo(to) - length < ROUNDING);
    const kind = edge.faces[0].corners.length + edge.faces[1].corners.length;
    return edge.faces.slice(0, isCut ? 2 : 1).map((face) => {
      const points = edge.ends.map((id) => cornerAt(face, id));
      return { ends: edge.ends, face, isCut, isDivided, length, kind, points, middle: meanOf(points) };
    });
  });
  const sets: (typeof drawn)[] = [];
  for (const line of drawn) {
    const alike = sets.find(
      ([{ length, kind }]) => kind === line.kind && Math.abs(length - line.length) < ROUNDING * length,
    );
    if (alike) alike.push(line);
    else sets.push([line]);
  }
  return sets;
}

/** Each length once: on the outline if it can be, and far from the middle and from other labels. */
function edgeLengths(model: Model, plan: NetPlan, cornerAt: CornerAt, taken: Vector3[]): Label[] {
  const room = ({ middle }: { middle: Vector3 }) => Math.min(...taken.map((at) => at.distanceTo(middle)));
  return alikeEdges(model, plan, cornerAt).map((alike, i) => {
    // Beside a divided edge, a length would be read as that of one part.
    const whole = alike.filter(({ isDivided }) => !isDivided);
    const options = [whole.filter(({ isCut }) => isCut), whole].find(({ length }) => length > 0) ?? alike;
    const { ends, face, points, middle } = options.reduce((best, line) =>
      room(line) > ROOMIER * room(best) ? line : best,
    );
    taken.push(middle);
    const [from, to] = ends.map((id) => pointOf(model, id).at);
    return {
      ...lengthLabel(`edge ${i}`, points[0], points[1], briefForm(from.distanceTo(to)), 'accent'),
      awayFrom: meanOf(face.corners.map((id) => cornerAt(face, id))),
    };
  });
}

/** The height of a triangle or trapezoid over one of its sides, if that is fixed, lies inside it, and is no edge. */
function heightOver(model: Model, face: Face, side: readonly PointId[], cornerAt: CornerAt): Partial<Parts> | null {
  const tips = face.corners.filter((id) => !side.includes(id));
  const heightsIn = (each: Model) => {
    const line = new Line3(...placesIn(each, side));
    return placesIn(each, tips).map((tip) => line.closestPointToPoint(tip, false, new Vector3()).distanceTo(tip));
  };
  const heights = heightsIn(model);
  const isHeight = (length: number) => Math.abs(length - heights[0]) < ROUNDING * length;
  if (tips.length > 2 || !heights.every(isHeight)) return null;

  const [from, to] = side.map((id) => cornerAt(face, id));
  const base = new Line3(from, to);
  const shares = tips.map((id) => base.closestPointToPointParameter(cornerAt(face, id), false));
  const share = (shares[0] + shares[shares.length - 1]) / 2;
  const isUpright = shares.some((each) => Math.min(Math.abs(each), Math.abs(1 - each)) < ROUNDING);
  if (isUpright || share < ROUNDING || share > 1 - ROUNDING) return null;
  if (!tips.every((_, i) => isFixed(model, (each) => heightsIn(each)[i]))) return null;

  const [top, foot] = [meanOf(tips.map((id) => cornerAt(face, id))), base.at(share, new Vector3())];
  const [p, a, b] = [tips[0], ...side].map((id) => pointOf(model, id).at);
  const square = p.sub(a).cross(b.sub(a)).lengthSquared().div(b.sub(a).lengthSquared());
  const label = lengthLabel('height', top, foot, briefForm(square.sqrt()), 'helper');
  return {
    lines: [segment(top, foot, 'helper'), rightAngleMark(foot, top, to, 'helper')],
    labels: [{ ...label, at: top.clone().lerp(foot, HEIGHT_LABEL), awayFrom: to }],
  };
}

/** The first height that an area needs: a side's over its base edge, or else a triangular base's. */
function faceHeight(model: Model, { shell: { body }, cuts }: NetPlan, cornerAt: CornerAt): Partial<Parts> {
  const [base] = body.faces;
  const edges = around(base.corners).map(([from, to]) => body.edgeBetween(from, to)!);
  // The base's height stands on the edge that it hangs from.
  edges.sort((a, b) => Number(cuts.includes(a)) - Number(cuts.includes(b)));
  for (const face of [...body.faces.slice(1), base]) {
    const edge = edges.find(({ faces }) => faces.includes(face));
    const parts = edge && heightOver(model, face, edge.ends, cornerAt);
    if (parts) return parts;
  }
  return {};
}

/** The exact lengths that give a flat net's area. A length that the figure's conditions leave open is left out. */
export function netDimensions(model: Model, plan: NetPlan, { faces, chart }: Lie): Partial<Parts> {
  if (model.freedom?.assumed) return {};
  const { body } = plan.shell;
  const flat = faces.map((corners) => corners.map(chart.lift));
  const cornerAt: CornerAt = (face, id) => flat[body.faces.indexOf(face)][face.corners.indexOf(id)];
  const height = faceHeight(model, plan, cornerAt);
  const taken = [meanOf(flat.flat()), ...(height.labels ?? []).map(({ at }) => at)];
  return joinParts({ labels: edgeLengths(model, plan, cornerAt, taken) }, height);
}
