import type { ImageSourcePropType } from 'react-native';
import type { SolidType } from '../geometry/solids/registry';

/** Each solid's ready-made picture, in Home's order. Home takes its solids from here and loads no geometry. */
export const TILES: Record<SolidType, ImageSourcePropType> = {
  cube: {},
  cuboid: {},
  tetrahedron: {},
  pyramid: {},
  prism: {},
  cylinder: {},
  cone: {},
  sphere: {},
  torus: {},
};
