/** What a figure made from conditions is called. This needs no solver. */
import { isSolid } from '../geometry/conditions/solids';
import type { Condition, Fold, SolidSpec } from '../geometry/conditions/types';
import type { PointId } from '../geometry/model/types';
import { SIDE_COUNTS } from '../geometry/solids/regularPolygon';
import type { TextKey } from '../locales/keys';

/** The condition that the figure's body comes from: the first solid, or else the first fold. */
export const bodyOf = (conditions: readonly Condition[]): SolidSpec | Fold | undefined =>
  conditions.find(isSolid) ?? conditions.find((each) => each.kind === 'fold');

export function figureName(conditions: readonly Condition[]): TextKey {
  const body = bodyOf(conditions);
  if (!body || !('base' in body)) return `builder.names.${body?.kind ?? 'polyhedron'}`;
  if (body.form === 'cube') return 'solids.cube';
  if (body.form === 'box') return 'solids.cuboid';
  if (body.form === 'equilateral' && body.base.length === 3) return 'solids.tetrahedron';
  const sides = SIDE_COUNTS.find((count) => count === body.base.length);
  return sides ? `builder.names.${body.kind}.of${sides}` : `builder.names.${body.kind}.any`;
}

/** The groups of points that name it, as in P-ABCD. */
export function figureTitle(conditions: readonly Condition[]): PointId[][] {
  const body = bodyOf(conditions);
  switch (body?.kind) {
    case 'pyramid':
      return [[body.apex], body.base];
    case 'prism':
    case 'frustum':
      return [body.base, body.top];
    case 'polyhedron':
      return [body.vertices];
    case 'cone':
      return [[body.apex, body.centre]];
    case 'cylinder':
    case 'coneFrustum':
      return [[body.centre, body.top]];
    case 'sphere':
      return [[body.centre]];
    default:
      return [];
  }
}
