/** What a figure made from conditions is called. This needs no solver. */
import type { Condition, Fold, SolidSpec } from '../geometry/conditions/types';
import type { PointId } from '../geometry/model/types';
import type { TextKey } from '../locales/keys';

const BODIES: readonly Condition['kind'][] = [
  'pyramid',
  'prism',
  'frustum',
  'polyhedron',
  'cone',
  'cylinder',
  'coneFrustum',
  'sphere',
];

/** The numbers of sides that have a name of their own. */
export const NAMED_SIDES = [3, 4, 5, 6, 7, 8] as const;

/** The condition that the figure's body comes from: the first solid, or else the first fold. */
export const bodyOf = (conditions: readonly Condition[]): SolidSpec | Fold | undefined =>
  conditions.find((each): each is SolidSpec => BODIES.includes(each.kind)) ??
  conditions.find((each) => each.kind === 'fold');

export function figureName(conditions: readonly Condition[]): TextKey {
  const body = bodyOf(conditions);
  if (!body || !('base' in body)) return `builder.names.${body?.kind ?? 'polyhedron'}`;
  return `builder.names.${body.kind}.${NAMED_SIDES.find((sides) => sides === body.base.length) ?? 'any'}`;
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
