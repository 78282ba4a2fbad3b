import { convexParts } from '../../figure/polygons';
import type { Panel, Sheet, Surface } from '../../figure/types';
import type { Shading } from '../drawing';
import type { View } from '../View';
import { projectOpened, projectPolyhedron } from './faceted';
import { projectRevolved } from './revolved';
import { ShadingBuilder } from './ShadingBuilder';
import { projectSphere, sphereOutline } from './sphere';
import { projectTorus } from './torus';
import type { ProjectedBody } from './types';

function projectBody(surfaces: readonly Surface[], view: View, mesh: ShadingBuilder): ProjectedBody {
  const opened: (Panel | Sheet)[] = [];
  for (const surface of surfaces) {
    if (surface.kind === 'polyhedron') return projectPolyhedron(surface, view, mesh);
    if (surface.kind === 'revolved') return projectRevolved(surface, view, mesh);
    if (surface.kind === 'sphere') return projectSphere(surface, view, mesh);
    if (surface.kind === 'torus') return projectTorus(surface, view, mesh);
    if (surface.kind === 'panel' || surface.kind === 'sheet') opened.push(surface);
  }
  return projectOpened(opened, view, mesh);
}

/** Shades the opaque body and then the translucent surfaces over it, and finds the outlines of both. */
export function projectSurfaces(surfaces: readonly Surface[], view: View): { body: ProjectedBody; shading: Shading } {
  const mesh = new ShadingBuilder(view);
  const body = projectBody(surfaces, view, mesh);
  for (const surface of surfaces) {
    if (surface.kind === 'translucentPolygons') {
      for (const corners of surface.polygons) {
        for (const part of convexParts(view.projectAll(corners))) mesh.polygon(part, surface.fill);
      }
    } else if (surface.kind === 'translucentSphere') {
      const outline = sphereOutline(surface, view, surface.tone);
      mesh.polygon(view.projectAll(outline.points), surface.fill);
      body.outlines.push(outline);
    }
  }
  return { body, shading: mesh.shading };
}
