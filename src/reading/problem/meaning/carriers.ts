/** What the letters alone tell of where a point lies. */
import { facesOf, isPolyhedron } from '../../../geometry/conditions/solids';
import type { Condition, SolidSpec } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import { around } from '../../../geometry/space/polygon';
import type { Context } from './Context';

/** The lines or polygons that a condition puts a point on. */
function carriersIn(condition: Condition, id: PointId): PointId[][] {
  if (!('point' in condition) || condition.point !== id) return [];
  if (condition.kind === 'division') return [[condition.from, condition.to]];
  if (condition.kind === 'intersection') return [condition.line, condition.with];
  if (condition.kind === 'foot') return [condition.on];
  return 'of' in condition ? [condition.of] : [];
}

export const carriersOf = (context: Context, id: PointId) =>
  context.conditions.flatMap((condition) => carriersIn(condition, id));

/** A face's corners, and the points that were put on lines and polygons within it. */
function pointsInFace(context: Context, face: readonly PointId[]): PointId[] {
  const within = [...face];
  for (const condition of context.conditions) {
    if (!('point' in condition)) continue;
    const carriers = carriersIn(condition, condition.point);
    if (carriers.some((carrier) => carrier.every((id) => within.includes(id)))) within.push(condition.point);
  }
  return within;
}

/** Whether a polygon is all that its plane cuts from a solid, as it is when each side lies in the surface. */
export function isWholeSection(context: Context, spec: SolidSpec, corners: PointId[]): boolean {
  if (!isPolyhedron(spec))
    return spec.kind === 'cone' ? corners.includes(spec.apex) : spec.kind !== 'sphere' && corners.length === 4;
  const faces = (facesOf(spec) ?? []).map((face) => pointsInFace(context, face));
  return around(corners).every((side) => faces.some((face) => side.every((id) => face.includes(id))));
}
