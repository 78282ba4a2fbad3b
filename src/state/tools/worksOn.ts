import { PATH_SOLIDS } from '../../geometry/paths/shortestPath';
import type { Solid } from '../../geometry/solids/registry';
import { sphereOf } from '../../geometry/spheres/sphereOf';
import type { ProTool } from '../scene';

const LIMITS: Partial<Record<ProTool, (solid: Solid) => boolean>> = {
  path: ({ type }) => PATH_SOLIDS.includes(type),
  spheres: (solid) => 'radius' in sphereOf(solid, 'circumscribed') || 'radius' in sphereOf(solid, 'inscribed'),
};

/** Whether a tool has anything to show for a solid. No trial is spent on one for which it has not. */
export const worksOn = (tool: ProTool, solid: Solid): boolean => LIMITS[tool]?.(solid) ?? true;
