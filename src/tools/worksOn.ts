import type { Body, Model } from '../geometry/model/types';
import { takesPaths } from '../geometry/paths/shortestPath';
import type { ProTool } from '../state/scene';

const LIMITS: Partial<Record<ProTool, (body: Body) => boolean>> = {
  path: takesPaths,
  spheres: (body) => body.kind !== 'torus',
};

/** Whether a tool has anything to show for a model. No trial is spent on one for which it has not. */
export const worksOn = (tool: ProTool, { body }: Model): boolean => LIMITS[tool]?.(body) ?? true;
