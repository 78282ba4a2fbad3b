import type { Line, Panel, PolyhedronSurface, Sheet } from '../../figure/types';
import type { View } from '../View';
import { Facet } from './Facet';
import { FacetGrid } from './FacetGrid';
import { paintInOrder, type Piece } from './paintOrder';
import { LIGHT, type ShadingBuilder } from './ShadingBuilder';
import { projectSheet } from './sheet';
import type { ProjectedBody } from './types';

const lightOn = ({ nx, ny, nz }: Facet): number => nx * LIGHT.x + ny * LIGHT.y + nz * LIGHT.z;

function bodyOf(facets: readonly Facet[], outlines: Line[]): ProjectedBody {
  const grid = new FacetGrid(facets);
  return { hiddenSpans: (_line, projected) => grid.hiddenSpans(projected), visibleOutlines: [], outlines };
}

/** The solid is convex, so only the faces turned to the eye can hide a line, and they need no sorting. */
export function projectPolyhedron({ faces }: PolyhedronSurface, view: View, mesh: ShadingBuilder): ProjectedBody {
  const facing: Facet[] = [];
  for (const { corners, fill } of faces) {
    const facet = new Facet(view.projectAll(corners), 0);
    if (!facet.outward) continue;
    facing.push(facet);
    mesh.polygon(facet.corners, fill, lightOn(facet));
  }
  return bodyOf(facing, []);
}

/** The panels and sheets of an opened solid, any of which may cover another. */
export function projectOpened(surfaces: readonly (Panel | Sheet)[], view: View, mesh: ShadingBuilder): ProjectedBody {
  const facets: Facet[] = [];
  const outlines: Line[] = [];
  const pieces: Piece[] = [];
  for (const surface of surfaces) {
    if (surface.kind === 'sheet') {
      const seen = projectSheet(surface, view, mesh);
      facets.push(...seen.facets);
      outlines.push(...seen.outlines);
      pieces.push(seen.piece);
    } else {
      const plane = new Facet(view.projectAll(surface.corners), 0);
      const fill = plane.outward ? surface.fill : surface.insideFill;
      facets.push(plane);
      pieces.push({ plane, corners: plane.corners, paint: (part) => mesh.polygon(part, fill, lightOn(plane)) });
    }
  }
  paintInOrder(pieces);
  return bodyOf(facets, outlines);
}
