import type { Panel, Sheet, Surface } from '../../figure/types';
import type { Shading } from '../drawing';
import type { View } from '../View';
import { seeOpened, seePolyhedron } from './faceted';
import { seeRevolved } from './revolved';
import { Shader } from './Shader';
import { seeSphere, sphereOutline } from './sphere';
import { seeTorus } from './torus';
import type { SeenBody } from './types';

function seeBody(surfaces: readonly Surface[], view: View, shader: Shader): SeenBody {
  const opened: (Panel | Sheet)[] = [];
  for (const surface of surfaces) {
    if (surface.kind === 'polyhedron') return seePolyhedron(surface, view, shader);
    if (surface.kind === 'revolved') return seeRevolved(surface, view, shader);
    if (surface.kind === 'sphere') return seeSphere(surface, view, shader);
    if (surface.kind === 'torus') return seeTorus(surface, view, shader);
    if (surface.kind === 'panel' || surface.kind === 'sheet') opened.push(surface);
  }
  return seeOpened(opened, view, shader);
}

/** Shades the opaque body and then the translucent surfaces over it, and finds the outlines of both. */
export function seeSurfaces(surfaces: readonly Surface[], view: View): { body: SeenBody; shading: Shading } {
  const shader = new Shader(view);
  const body = seeBody(surfaces, view, shader);
  for (const surface of surfaces) {
    if (surface.kind === 'translucentPolygons') {
      for (const corners of surface.polygons) shader.polygon(view.projectAll(corners), surface.fill);
    } else if (surface.kind === 'translucentSphere') {
      const outline = sphereOutline(surface, view, surface.tone);
      shader.polygon(view.projectAll(outline.points), surface.fill);
      body.outlines.push(outline);
    }
  }
  return { body, shading: shader.shading };
}
