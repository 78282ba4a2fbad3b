import { Box2, Quaternion, Vector2 } from 'three';

import { homeCamera } from '../../src/drawing/camera';
import { initialParams, solidOf } from '../../src/reading/readSolid';
import { viewerAnimation } from '../../src/tools/viewer';

export const PHONE_CANVAS = { width: 390, height: 422 };

export const animationOf = (type, params = initialParams(type), chosen = null) =>
  viewerAnimation(solidOf(type, params), { chosen, gores: 12 });

/** The outline of a label on the canvas. */
export const boxOf = ({ x, y, size, box }) =>
  new Box2(new Vector2(x, y - box.ascent * size), new Vector2(x + box.width * size, y + box.descent * size));

export function randomCamera(animation, random) {
  const turn = new Quaternion(random() - 0.5, random() - 0.5, random() - 0.5, random() - 0.5).normalize();
  return { ...homeCamera(animation.pose), orientation: turn.toArray(), steered: true };
}
