import type { ImageSourcePropType } from 'react-native';
import cone from '../../../assets/tiles/cone.png';
import coneFrustum from '../../../assets/tiles/coneFrustum.png';
import cube from '../../../assets/tiles/cube.png';
import cuboid from '../../../assets/tiles/cuboid.png';
import cylinder from '../../../assets/tiles/cylinder.png';
import frustum from '../../../assets/tiles/frustum.png';
import prism from '../../../assets/tiles/prism.png';
import pyramid from '../../../assets/tiles/pyramid.png';
import sphere from '../../../assets/tiles/sphere.png';
import tetrahedron from '../../../assets/tiles/tetrahedron.png';
import torus from '../../../assets/tiles/torus.png';
import type { SolidType } from '../../geometry/solids/registry';

/** Each solid's ready-made picture, in Home's order. Home takes its solids from here and loads no geometry. */
export const TILES: Record<SolidType, ImageSourcePropType> = {
  cube,
  cuboid,
  tetrahedron,
  pyramid,
  prism,
  cylinder,
  cone,
  sphere,
  torus,
  frustum,
  coneFrustum,
};
