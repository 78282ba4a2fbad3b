import type { Vector3 } from 'three';
import { facetsOf } from '../../src/figure/parts';
import type { Surface } from '../../src/figure/types';

/** The triangles of an opened solid's panels and sheets, anticlockwise from outside. */
export const trianglesOf = (surfaces: readonly Surface[]): Vector3[][] =>
  surfaces
    .flatMap(facetsOf)
    .flatMap((corners) => corners.slice(2).map((last, i) => [corners[0], corners[i + 1], last]));
