import { Box2, type Matrix4, ShapeUtils, type Vector2, Vector3 } from 'three';

import { commonPart, convexParts } from '../../figure/polygons';
import { chartOf } from '../model/flat';
import type { Face, Polyhedron } from '../model/Polyhedron';
import type { PointId } from '../model/types';
import { areaVector } from '../space/polygon';
import { inTurn, movesAt, type Pin } from './hinges';
import type { Swing } from './swings';

/** Faces that share less than this part of the smaller one's area only touch. */
const TOUCHING = 1e-9;

export type Chart = ReturnType<typeof chartOf>;

/** Where a corner of a face is at one moment. */
export type CornerAt = (face: Face, id: PointId) => Vector3;

/** The surface of a polyhedron in doubles, as rigid faces that can swing. */
export class Shell {
  readonly places: Readonly<Record<PointId, Vector3>>;
  private readonly normals = new Map<Face, Vector3>();

  constructor(readonly body: Polyhedron) {
    this.places = Object.fromEntries(Object.entries(body.vertices).map(([id, at]) => [id, at.toVector3()]));
    for (const face of body.faces) this.normals.set(face, areaVector(this.cornersOf(face)).normalize());
  }

  cornersOf(face: Face, move?: Matrix4): Vector3[] {
    return face.corners.map((id) => (move ? this.places[id].clone().applyMatrix4(move) : this.places[id]));
  }

  /** The outward unit normal. */
  normalOf(face: Face): Vector3 {
    return this.normals.get(face)!.clone();
  }

  /** Coordinates in a face's plane as it is seen from outside, with y along `up`, which lies in that plane. */
  chartOf(face: Face, up?: Vector3): Chart {
    const [origin, next] = this.cornersOf(face);
    const y = up ?? next.clone().sub(origin);
    return chartOf([origin, y.clone().cross(this.normalOf(face)).add(origin), y.clone().add(origin)]);
  }

  /** For time t, what carries each face from its place on the solid, in the order of the body's faces. One swings at a time. */
  motion(swings: readonly Swing[]): (t: number) => Matrix4[] {
    const { faces } = this.body;
    const still = faces.filter((face) => swings.every((swing) => swing.face !== face));
    const parentsFirst = [...still, ...swings.map(({ face }) => face).reverse()];
    const pins = swings.map(({ face, parent, hinge }, place): Pin => {
      const [through, end] = hinge.ends.map((id) => this.places[id]);
      const axis = end.clone().sub(through).normalize();
      const [from, to] = [this.normalOf(face), this.normalOf(parent)];
      const angle = Math.atan2(from.clone().cross(to).dot(axis), from.dot(to));
      return { parent: parentsFirst.indexOf(parent), angle, span: inTurn(place, swings.length, 1), axis, through };
    });
    const all = [...still.map(() => null), ...pins.reverse()];
    const indexes = faces.map((face) => parentsFirst.indexOf(face));
    return (t) => {
      const moves = movesAt(all, t);
      return indexes.map((i) => moves[i]);
    };
  }

  /** Each face once all have swung into the plane of a chart. */
  flatten(swings: readonly Swing[], { flatten }: Chart): Vector2[][] {
    return this.motion(swings)(1).map((move, i) => this.cornersOf(this.body.faces[i], move).map(flatten));
  }
}

/** The convex regions that two of these anticlockwise polygons both cover. */
export function overlapsOf(polygons: readonly Vector2[][]): Vector2[][] {
  const parts = polygons
    .flatMap((corners) => convexParts(corners))
    .map((corners) => ({ corners, box: new Box2().setFromPoints(corners), area: ShapeUtils.area(corners) }));
  return parts.flatMap((first, i) =>
    parts.slice(0, i).flatMap((second) => {
      const common = first.box.intersectsBox(second.box) ? commonPart(first.corners, second.corners) : [];
      return ShapeUtils.area(common) > TOUCHING * Math.min(first.area, second.area) ? [common] : [];
    }),
  );
}
