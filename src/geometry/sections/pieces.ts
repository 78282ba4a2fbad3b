/** The volumes of the pieces into which a plane cuts a body. */
import { degreesOfCosine } from '../../exact/angles';
import { Real } from '../../exact/Real';
import type { Polyhedron } from '../model/Polyhedron';
import { isCylinder, radiusAt } from '../model/revolved';
import type { Body, Revolved } from '../model/types';
import type { Plane } from '../space/Plane';
import { around, doubledArea } from '../space/polygon';
import { Vector } from '../space/Vector';
import type { CuttingPlane } from './CuttingPlane';
import { holdsGeneratrices, type RoundBody } from './exactRound';
import { slicedVolume } from './slices';

const frustumVolume = (from: Real, to: Real, height: Real): Real =>
  Real.sum([from.square(), from.mul(to), to.square()])
    .mul(height)
    .mul(Real.PI)
    .div(3);

function volumeOf(body: Body): Real {
  if (body.kind === 'polyhedron') return body.volume();
  if (body.kind === 'revolved') return frustumVolume(body.baseRadius, body.topRadius, body.height);
  if (body.kind === 'sphere') return body.radius.pow(3).mul(Real.PI).mul(4).div(3);
  return body.ringRadius.mul(body.tubeRadius.mul(Real.PI).square()).mul(2);
}

/** One piece and what it leaves of the body, the smaller first. */
export function bothPieces(body: Body, piece: Real): [Real, Real] {
  const rest = volumeOf(body).sub(piece);
  return piece.compare(rest) <= 0 ? [piece, rest] : [rest, piece];
}

/** The sum of the pyramids from a point of the plane to what is left of each face. The cut itself then adds nothing. */
export function polyhedronPiece({ vertices, faces, edges }: Polyhedron, plane: Plane): Real {
  const heights = Object.fromEntries(Object.entries(vertices).map(([id, at]) => [id, plane.heightOf(at)]));
  const crossings = edges.flatMap(({ ends }) => {
    const [from, to] = ends.map((id) => heights[id]);
    if (from.sign() * to.sign() >= 0) return [];
    return { ends, at: vertices[ends[0]].lerp(vertices[ends[1]], from.div(from.sub(to))) };
  });
  const apex = vertices[Object.keys(heights).find((id) => heights[id].isZero()) ?? ''] ?? crossings[0].at;
  const pyramids = faces.map(({ corners }) => {
    const kept = around(corners).flatMap(([from, to]) => [
      ...(heights[from].sign() <= 0 ? [vertices[from]] : []),
      ...crossings.filter(({ ends }) => ends.includes(from) && ends.includes(to)).map(({ at }) => at),
    ]);
    return kept.length < 3 ? Real.ZERO : doubledArea(kept).dot(kept[0].sub(apex));
  });
  return Real.sum(pyramids).div(6);
}

/** Between two generatrices the piece is a prism, pyramid or frustum on a segment of the base. */
function onSegment({ baseRadius, topRadius, height }: Revolved, { normal, offset }: Plane): Real {
  const squaredCos = offset.square().div(normal.x.square().add(normal.y.square())).div(baseRadius.square());
  const triangle = squaredCos.mul(Real.ONE.sub(squaredCos)).sqrt();
  const share = degreesOfCosine(squaredCos.sqrt()).div(180).sub(triangle.div(Real.PI));
  return frustumVolume(baseRadius, topRadius, height).mul(share);
}

function revolvedPiece(body: Revolved, plane: Plane, isClosed: boolean): Real | null {
  const { baseRadius, height } = body;
  if (holdsGeneratrices(body, plane)) return onSegment(body, plane);
  const level = plane.offset.div(plane.normal.z);
  // A cylinder gains as much on one side of its axis as it loses on the other.
  const isAsIfLevel = isCylinder(body) ? isClosed || level.mul(2).equals(height) : plane.normal.isParallelTo(Vector.UP);
  if (!isAsIfLevel) return null;
  return frustumVolume(baseRadius, radiusAt(body, level.div(height)), level);
}

/** Null where school geometry has no formula for it. */
function exactPiece(body: RoundBody, plane: Plane, isClosed: boolean): Real | null {
  if (body.kind === 'revolved') return revolvedPiece(body, plane, isClosed);
  if (body.kind === 'torus') return plane.offset.isZero() ? volumeOf(body).div(2) : null;
  const cap = body.radius.sub(plane.distanceSquaredTo(Vector.ZERO).sqrt());
  return cap
    .square()
    .mul(body.radius.sub(cap.div(3)))
    .mul(Real.PI);
}

/** One piece of a round body. `exact` cuts it as `plane` does, and `isClosed` says that the cut meets no base. */
export const roundPiece = (body: RoundBody, plane: CuttingPlane, exact: Plane | null, isClosed: boolean): Real =>
  (exact && exactPiece(body, exact, isClosed)) ?? Real.approximate(slicedVolume(body, plane));
