import type { Line, Panel, PolyhedronSurface, Sheet } from '../../figure/types';
import type { View } from '../View';
import { Facet } from './Facet';
import { FacetScreen } from './FacetScreen';
import { paintInOrder, type Piece } from './paintOrder';
import { LIGHT, type Shader } from './Shader';
import { seeSheet } from './sheet';
import type { SeenBody } from './types';

const lightOn = ({ nx, ny, nz }: Facet): number => nx * LIGHT.x + ny * LIGHT.y + nz * LIGHT.z;

function bodyOf(facets: readonly Facet[], outlines: Line[]): SeenBody {
  const screen = new FacetScreen(facets);
  return { hiddenSpans: (_line, projected) => screen.hiddenSpans(projected), clearOutlines: [], outlines };
}

/** The faces of a convex solid that face the eye hide all that it hides, and never one another. */
export function seePolyhedron({ faces }: PolyhedronSurface, view: View, shader: Shader): SeenBody {
  const facing: Facet[] = [];
  for (const { corners, fill } of faces) {
    const facet = new Facet(view.projectAll(corners), 0);
    if (!facet.outward) continue;
    facing.push(facet);
    shader.polygon(facet.corners, fill, lightOn(facet));
  }
  return bodyOf(facing, []);
}

/** The panels and sheets of an opened solid, any of which may cover another. */
export function seeOpened(surfaces: readonly (Panel | Sheet)[], view: View, shader: Shader): SeenBody {
  const facets: Facet[] = [];
  const outlines: Line[] = [];
  const pieces: Piece[] = [];
  for (const surface of surfaces) {
    if (surface.kind === 'sheet') {
      const seen = seeSheet(surface, view, shader);
      facets.push(...seen.facets);
      outlines.push(...seen.outlines);
      pieces.push(seen.piece);
    } else {
      const plane = new Facet(view.projectAll(surface.corners), 0);
      const fill = plane.outward ? surface.fill : surface.insideFill;
      facets.push(plane);
      pieces.push({ plane, corners: plane.corners, paint: (part) => shader.polygon(part, fill, lightOn(plane)) });
    }
  }
  paintInOrder(pieces);
  return bodyOf(facets, outlines);
}
