/** Models of bodies with the textbook's points. Their ids are the textbook's letters. */
import type { Operand, Real } from '../../exact/Real';
import type { Pose } from '../../figure/types';
import { Vector } from '../space/Vector';
import { Polyhedron } from './Polyhedron';
import type { Body, Model, PointId, Segment } from './types';

export type Places = Readonly<Record<PointId, Vector>>;

/** Rims are level ellipses, with the diameter AB across the canvas. */
const ROUND_POSE: Pose = { azimuth: -90, elevation: 18 };
/** From higher up, so that the hole shows. */
const TORUS_POSE: Pose = { azimuth: -90, elevation: 37 };

function modelOf(body: Body, lettered: Places, others: Places, segments: Segment[], pose: Pose): Model {
  const entries = Object.entries({ ...lettered, ...others });
  const points = new Map(entries.map(([id, at]) => [id, { id, name: id, at, lettered: id in lettered }]));
  return { body, points, segments, pose };
}

export function polyhedronModel(body: Polyhedron, pose: Pose): Model {
  const segments = body.edges.map(({ ends }) => ends);
  return modelOf(body, body.vertices, {}, segments, pose);
}

/** The right prism on a base in z = 0 that runs anticlockwise. The vertex above A is A1. */
export function prismOn(base: Places, height: Real): Polyhedron {
  const top = Object.entries(base).map(([id, { x, y }]) => [`${id}1`, new Vector(x, y, height)]);
  return Polyhedron.between(base, Object.fromEntries(top));
}

/** The pyramid on a base in z = 0 that runs anticlockwise. Its apex P is read first: PA. */
export const pyramidOn = (base: Places, apex: Vector): Polyhedron => Polyhedron.pyramid({ P: apex, ...base }, 'P');

const onAxis = (z: Operand): Vector => new Vector(0, 0, z);

/** The ends of a level circle's diameters AB, from left to right, and CD, from front to back. */
const quarterPoints = (radius: Real, z: Operand, suffix = ''): Places => ({
  [`A${suffix}`]: new Vector(radius.neg(), 0, z),
  [`B${suffix}`]: new Vector(radius, 0, z),
  [`C${suffix}`]: new Vector(0, radius.neg(), z),
  [`D${suffix}`]: new Vector(0, radius, z),
});

/** A cylinder, cone or conical frustum. */
export function revolvedModel(baseRadius: Real, topRadius: Real, height: Real): Model {
  const body: Body = { kind: 'revolved', baseRadius, topRadius, height };
  const rim = quarterPoints(baseRadius, 0);
  const feet = [...Object.keys(rim), 'O'];
  if (topRadius.isZero()) {
    const generatrices = feet.map((id): Segment => ['P', id]);
    return modelOf(body, { P: onAxis(height), O: Vector.ZERO }, rim, generatrices, ROUND_POSE);
  }
  const rims = { ...rim, ...quarterPoints(topRadius, height, '1') };
  const generatrices = feet.map((id): Segment => [id, `${id}1`]);
  return modelOf(body, { O: Vector.ZERO, O1: onAxis(height) }, rims, generatrices, ROUND_POSE);
}

export function sphereModel(radius: Real): Model {
  const others = { N: onAxis(radius), S: onAxis(radius.neg()), ...quarterPoints(radius, 0) };
  const radii = ['N', 'S'].map((id): Segment => ['O', id]);
  return modelOf({ kind: 'sphere', radius }, { O: Vector.ZERO }, others, radii, ROUND_POSE);
}

export function torusModel(ringRadius: Real, tubeRadius: Real): Model {
  const rim = quarterPoints(ringRadius.add(tubeRadius), 0);
  return modelOf({ kind: 'torus', ringRadius, tubeRadius }, { O: Vector.ZERO }, rim, [], TORUS_POSE);
}
