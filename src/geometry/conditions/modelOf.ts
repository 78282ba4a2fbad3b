import type { Real } from '../../exact/Real';
import type { Pose } from '../../figure/types';
import { polyhedronModel, revolvedModel, sphereModel } from '../model/bodies';
import { type Face, Polyhedron } from '../model/Polyhedron';
import type { Model, ModelPoint, Names, PointId, Segment } from '../model/types';
import { Vector } from '../space/Vector';
import type { Evaluator } from './algebra/evaluate';
import { ORIGIN } from './algebra/Space';
import { isHelper, nameOf } from './mentions';
import { cornersOf, isRound } from './solids';
import type { System } from './system/System';
import type { RoundSpec } from './types';

/** As the textbook draws a box, and a solid on a triangle. */
const POSES: Record<string, Pose> = {
  usual: { azimuth: -68, elevation: 19, front: -90 },
  triangle: { azimuth: -42, elevation: 20, front: -30 },
};

type Places = Record<PointId, Vector>;

/** Six times the volume, which is negative if the faces run clockwise. */
function signedVolume(faces: readonly PointId[][], places: Places): number {
  return faces.reduce((total, face) => {
    const [first, ...rest] = face.map((id) => places[id].toVector3());
    return rest.slice(1).reduce((sum, corner, i) => sum + rest[i].cross(corner).dot(first), total);
  }, 0);
}

function flatSided({ sketch: { body }, corners }: System, places: Places, outlines: readonly PointId[][]): Model {
  const isInsideOut = signedVolume(outlines, places) < 0;
  const top = body && 'top' in body ? outlines.length - 1 : -1;
  const faces = outlines.map((ids, i): Face => ({
    corners: isInsideOut ? [...ids].reverse() : [...ids],
    region: i === 0 ? 'base' : i === top ? 'top' : 'side',
  }));
  const vertices = corners.filter((id) => outlines.some((face) => face.includes(id)));
  const solid = new Polyhedron(Object.fromEntries(vertices.map((id) => [id, places[id]])), faces);
  return polyhedronModel(solid, outlines[0].length === 3 ? POSES.triangle : POSES.usual);
}

function round({ sketch }: System, solid: RoundSpec, places: Places, valueOf: Evaluator): Model {
  const [lower, upper] = sketch.radiiOf(solid).map(valueOf);
  if (solid.kind === 'sphere') return { ...sphereModel(lower), segments: [] };
  const [centre, top] = cornersOf(solid);
  const [below, above] = [centre, top].map((id) =>
    sketch.conditions.flatMap((each) => (each.kind === 'onRim' && each.centre === id ? each.point : [])),
  );
  const spoke = (id: PointId, radius: Real) => new Vector(places[id].x, places[id].y, 0).scale(radius);
  const generatrices = below.flatMap((foot): Segment[] =>
    solid.kind === 'cone'
      ? [[top, foot]]
      : above.filter((head) => spoke(foot, upper).equals(spoke(head, lower))).map((head) => [foot, head]),
  );
  const segments = [...generatrices, [centre, top] as const].filter((ends) => !ends.some(isHelper));
  return { ...revolvedModel(lower, upper, places[top].z), segments };
}

/** The model of a solved system. `faces` are those of a body that has any. */
export function modelOf(system: System, faces: readonly PointId[][], valueOf: Evaluator, names: Names): Model {
  const { sketch, ids } = system;
  const { body, space } = sketch;
  const origin = body?.kind === 'sphere' ? sketch.point(body.centre) : ORIGIN;
  const places: Places = {};
  const points = new Map<PointId, ModelPoint>();
  for (const id of ids) {
    const { x, y, z } = space.arrow(origin, sketch.point(id));
    const at = (places[id] = new Vector(valueOf(x), valueOf(y), valueOf(z)));
    if (!isHelper(id) || faces.some((face) => face.includes(id))) {
      points.set(id, { id, name: nameOf(id, names), at, lettered: true });
    }
  }
  return {
    ...(body && isRound(body) ? round(system, body, places, valueOf) : flatSided(system, places, faces)),
    points,
  };
}
