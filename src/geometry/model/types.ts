import type { Real } from '../../exact/Real';
import type { Pose } from '../../figure/types';
import type { Vector } from '../space/Vector';
import type { Freedom } from './freedom';
import type { Polyhedron } from './Polyhedron';

/** A point's identity, which never changes. Its letter is only a label. */
export type PointId = string;
export type Segment = readonly [PointId, PointId];

/** A cylinder, a cone (no top) or a conical frustum, standing on the origin with its axis along z. */
export interface Revolved {
  kind: 'revolved';
  baseRadius: Real;
  topRadius: Real;
  height: Real;
}

/** Sphere and torus are centred on the origin, and the torus's axis is z. */
export type Body =
  Polyhedron | Revolved | { kind: 'sphere'; radius: Real } | { kind: 'torus'; ringRadius: Real; tubeRadius: Real };

/** How a point follows from earlier ones. It is plain JSON, and suits any sizes. Numbers are text such as `1/3`. */
export type PointDefinition =
  /** The share of the way from one point to another. Outside 0..1 it lies on the extension. */
  | { kind: 'division'; from: PointId; to: PointId; share: string }
  /** On a revolved body or a sphere: anticlockwise from +x, and at a share of the height. 0 and 1 are the rims. */
  | { kind: 'side'; angleDeg: number; share: string }
  /** The mean of the points, which is the centre of a regular polygon or a parallelogram, and a triangle's centroid. */
  | { kind: 'centre'; of: PointId[] }
  /** Where a line meets another line (two points) or a plane (three). */
  | { kind: 'intersection'; line: [PointId, PointId]; with: PointId[] }
  /** The foot of the perpendicular on a line (two points) or a plane (three). */
  | { kind: 'foot'; from: PointId; on: PointId[] };

/** A point that was added to a solid, by the user or by a problem. */
export type PointMark = PointDefinition & {
  id: PointId;
  /** Set where it was added only by being picked in a tool. It then goes when the last tool drops it. */
  picked?: true;
  /** Set where the user may drag it along its segment or rim. Its definition says where it was left. */
  free?: true;
};

/** A segment that joins two points, or a shaded plane through three or more. */
export interface Join {
  kind: 'segment' | 'plane';
  id: string;
  through: PointId[];
  /** No tool adds one by picking. */
  picked?: never;
}

/** Anything that was added to a solid. Each comes after the points that it is made from. */
export type Mark = PointMark | Join;

/** Letters by id, such as `S`, `A1` or `B′`. A point that has none here is lettered as its id. */
export type Names = Readonly<Record<PointId, string>>;

export interface Point {
  name: string;
  at: Vector;
}

export interface ModelPoint extends Point {
  id: PointId;
  /** False for a point that can be picked, but which the plain figure leaves out: a pole, or a quarter of a rim. */
  lettered: boolean;
  /** Absent on the body's own points. */
  definition?: PointDefinition;
}

/** What every tool works from: a body and its named points. It says nothing of how they were entered. */
export interface Model {
  body: Body;
  points: ReadonlyMap<PointId, ModelPoint>;
  /** The segments whose dividing points are offered: edges, or a round body's axis and generatrices. */
  segments: readonly Segment[];
  /** The segments and planes that were added. */
  joins?: readonly Join[];
  pose: Pose;
  /** Only on a figure made from conditions. */
  freedom?: Freedom;
}
