import { homeCamera, orientationOf, type Camera } from '../../drawing/camera';
import { viewFrom } from '../../figure/compose';
import { indexAt, type Cells } from '../../geometry/nets/cells';
import { FACING } from '../../geometry/nets/foldAnimation';
import { fold, CUBE_SIDES } from '../../geometry/nets/folding';
import type { Writing } from './state';

/** Shows the front, top and right, as the choices of a problem do. */
const THREE_FACES = { azimuth: -66, elevation: 22 };

/** The camera that has a written face of the folded net in front, with its characters the right way up. */
export function uprightCamera(net: Cells, { on, turns }: Writing): Camera {
  const { side, across, down } = fold(net).landings.find(({ cell }) => cell === indexAt(net, ...on))!;
  const up = [
    CUBE_SIDES[down].clone().negate(),
    CUBE_SIDES[across],
    CUBE_SIDES[down],
    CUBE_SIDES[across].clone().negate(),
  ][turns];
  const camera = homeCamera(THREE_FACES);
  const aside = orientationOf(camera).multiply(orientationOf(homeCamera(FACING)).invert());
  const { x, y, z, w } = aside.multiply(viewFrom(CUBE_SIDES[side], up));
  return { ...camera, orientation: [x, y, z, w], steered: true };
}
