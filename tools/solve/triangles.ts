import type { Vector3 } from 'three';
import type { Surface } from '../../src/figure/types';

function polygonsOf(surface: Surface): Vector3[][] {
  if (surface.kind === 'panel') return [surface.corners];
  return surface.kind === 'sheet' ? surface.facets.map((facet) => facet.map((i) => surface.points[i])) : [];
}

/** The triangles of an opened solid's panels and sheets, anticlockwise from outside. */
export const trianglesOf = (surfaces: readonly Surface[]): Vector3[][] =>
  surfaces
    .flatMap(polygonsOf)
    .flatMap((corners) => corners.slice(2).map((last, i) => [corners[0], corners[i + 1], last]));
