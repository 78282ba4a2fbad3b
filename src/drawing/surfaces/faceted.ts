import type { Vector3 } from 'three';
import { convexParts } from '../../figure/polygons';
import type { Line, Panel, PolyhedronSurface, Sheet } from '../../figure/types';
import type { Fill } from '../../theme/theme';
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

/** One facet for a convex face, and several for any other. */
const facetsOfFace = (corners: readonly Vector3[], view: View): Facet[] =>
  convexParts(view.projectAll(corners)).map((part) => new Facet(part, 0));

const flatPiece = (plane: Facet, fill: Fill, mesh: ShadingBuilder): Piece => ({
  plane,
  corners: plane.corners,
  paint: (part) => mesh.polygon(part, fill, lightOn(plane)),
});

/** The solid is closed, so only the faces turned to the eye can be seen or hide a line. */
export function projectPolyhedron({ faces }: PolyhedronSurface, view: View, mesh: ShadingBuilder): ProjectedBody {
  const facing: Facet[] = [];
  const pieces: Piece[] = [];
  for (const { corners, fill } of faces) {
    for (const facet of facetsOfFace(corners, view)) {
      if (!facet.outward) continue;
      facing.push(facet);
      pieces.push(flatPiece(facet, fill, mesh));
    }
  }
  paintInOrder(pieces);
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
      for (const facet of facetsOfFace(surface.corners, view)) {
        facets.push(facet);
        pieces.push(flatPiece(facet, facet.outward ? surface.fill : surface.insideFill, mesh));
      }
    }
  }
  paintInOrder(pieces);
  return bodyOf(facets, outlines);
}
