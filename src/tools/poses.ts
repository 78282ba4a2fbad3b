/** The views in which a tool's result is shown. */
import { Vector3 } from 'three';

import { type Camera, homeCamera, isUpsideDown, orientationOf } from '../drawing/camera';
import { normalOf } from '../drawing/opening/Coincidences';
import { openingPose } from '../drawing/opening/openingPose';
import { toDegrees } from '../exact/angles';
import { minBy } from '../figure/minBy';
import type { Figure, Pose } from '../figure/types';
import { towardEye } from '../geometry/space/towardEye';

/** The turns and tilts, in degrees, among which a view is sought that opens up a figure's planes. */
const TURNS = [0, 12, -12, 36, -36, 48, -48];
const TILTS = [0, 10, 20];
/** A plane that is shortened to no less than this share can be read. */
const OPEN_ENOUGH = 0.3;
/** What each degree away from the textbook's view must gain of that share. */
const GAIN_PER_DEGREE = 0.003;
const LEVEL = 1e-9;

/** The view square to a plane, from the side that `from` sees. A level plane keeps the figure's front at the bottom. */
export function facingPose(normal: Vector3, from: Pose): Pose {
  const { x, y, z } = normal.clone().setLength(normal.dot(towardEye(from)) < 0 ? -1 : 1);
  const lean = Math.hypot(x, y);
  const azimuth = lean < LEVEL ? (from.front ?? from.azimuth) : toDegrees(Math.atan2(y, x));
  return { azimuth, elevation: lean < LEVEL ? 90 * Math.sign(z) : toDegrees(Math.atan2(z, lean)) };
}

/** The view near the preferred one in which tinted planes and the measured angle lie open, and nothing coincides. */
export function readingPose(figure: Figure, preferred: Pose): Pose {
  const normals = [
    ...figure.surfaces.flatMap((surface) =>
      surface.kind === 'translucentPolygons' ? surface.polygons.slice(0, 1) : [],
    ),
    ...figure.lines.flatMap(({ sign, tone, points }) => (sign && tone === 'accentFine' ? [points] : [])),
  ].map(normalOf);
  const poses = TURNS.flatMap((turn) =>
    TILTS.map((tilt) => ({ ...preferred, azimuth: preferred.azimuth + turn, elevation: preferred.elevation + tilt })),
  );
  const open = minBy(poses, (pose) => {
    const eye = towardEye(pose);
    const away = Math.hypot(pose.azimuth - preferred.azimuth, 2 * (pose.elevation - preferred.elevation));
    return normals.reduce(
      (sum, normal) => sum + Math.max(0, OPEN_ENOUGH - Math.abs(normal.dot(eye))),
      away * GAIN_PER_DEGREE,
    );
  });
  return openingPose(figure, open, { offLines: true });
}

/** The same from a camera that the user has set. Null if that will do, or is oblique or upside down. */
export function readingCamera(figure: Figure, camera: Camera): Camera | null {
  if (camera.projection === 'oblique' || isUpsideDown(camera)) return null;
  const { x, y, z } = new Vector3(0, 0, 1).applyQuaternion(orientationOf(camera).invert());
  const own = { azimuth: toDegrees(Math.atan2(y, x)), elevation: toDegrees(Math.atan2(z, Math.hypot(x, y))) };
  const pose = readingPose(figure, own);
  if (pose.azimuth === own.azimuth && pose.elevation === own.elevation) return null;
  return { ...camera, orientation: homeCamera(pose).orientation };
}
