import { MathUtils, Quaternion, Vector3 } from 'three';
import { viewFrom } from '../figure/compose';
import type { Frame, Pose, FigureAnimation } from '../figure/types';
import { towardEye } from '../geometry/space/towardEye';
import { figureSize } from '../theme/theme';
import { View, type CanvasSize, type ScreenPoint, type Viewport } from './View';

export type Projection = 'orthographic' | 'oblique';

/** How the user looks at a figure. It is plain data, stored with a scene. */
export interface Camera {
  /** The quaternion x, y, z, w that turns the model into the eye's axes: x right, y up, z toward the eye. */
  orientation: [number, number, number, number];
  zoom: number;
  /** Where the figure's centre lies from the canvas's, right and down, as a share of the canvas's shorter side. */
  pan: [number, number];
  projection: Projection;
  /** True once the user has moved the camera during a motion, so that it no longer turns to the motion's end view. */
  steered: boolean;
}

export const MIN_ZOOM = 0.4;
export const MAX_ZOOM = 8;

/** A drag across the canvas's shorter side turns the figure by this angle. */
const TURN_PER_SIDE = Math.PI;
/** How far the figure's centre may leave the canvas's at zoom 1, as a share of the shorter side. */
const PAN_LIMIT = 0.35;
/** The oblique drawing is this much smaller, because its shear takes some solids outside their bounding sphere. */
const OBLIQUE_ROOM = 1.13;
/** The margin for labels, at most, as a share of the shorter side. */
const WIDEST_MARGIN = 1 / 7;
/** By this time of a motion the user's zoom and pan are undone, and between the next two the camera turns to the end view. */
const ZOOM_FADES_BY = 0.1;
const USUAL_TURNING = [0.35, 1];
const RIGHT_ANGLE = Math.PI / 2;
const SNAP_ANGLE = MathUtils.degToRad(10);
const ROUNDING = 1e-6;

const X_AXIS = new Vector3(1, 0, 0);
const Z_AXIS = new Vector3(0, 0, 1);

const toTuple = ({ x, y, z, w }: Quaternion): Camera['orientation'] => [x, y, z, w];

export const orientationOf = (camera: Camera): Quaternion => new Quaternion().fromArray(camera.orientation);

/** The textbook's view. Only a pose with a front has an oblique drawing. */
export function homeCamera(pose: Pose, wanted: Projection = 'orthographic'): Camera {
  const front = wanted === 'oblique' ? pose.front : undefined;
  const eye = towardEye(front === undefined ? pose : { azimuth: front, elevation: 0 });
  return {
    orientation: toTuple(viewFrom(eye, Z_AXIS)),
    zoom: 1,
    pan: [0, 0],
    projection: front === undefined ? 'orthographic' : 'oblique',
    steered: false,
  };
}

/** Whether the solid's vertical axis points down the canvas, where a sideways drag must spin it the other way. */
export const isUpsideDown = (camera: Camera): boolean =>
  Z_AXIS.clone().applyQuaternion(orientationOf(camera)).y < -ROUNDING;

/** Spins the figure about its own vertical axis and tips it about the canvas's level one. Angles are in radians. */
export function turned(camera: Camera, spin: number, tip: number): Camera {
  const orientation = orientationOf(camera)
    .premultiply(new Quaternion().setFromAxisAngle(X_AXIS, tip))
    .multiply(new Quaternion().setFromAxisAngle(Z_AXIS, spin));
  return { ...camera, orientation: toTuple(orientation.normalize()) };
}

/**
 * The camera squared up to the solid, whose front is seen from the azimuth `front` in degrees. Spin and tilt each snap
 * to a right angle that is near. Undefined where that changes nothing.
 */
export function snapped(camera: Camera, front: number): Camera | undefined {
  const orientation = orientationOf(camera);
  const right = X_AXIS.clone().applyQuaternion(orientation.clone().invert());
  const vertical = Z_AXIS.clone().applyQuaternion(orientation);
  const excess = (angle: number) => {
    const past = angle - Math.round(angle / RIGHT_ANGLE) * RIGHT_ANGLE;
    return Math.abs(past) < SNAP_ANGLE && Math.abs(past) > ROUNDING ? past : 0;
  };
  const spin = excess(Math.atan2(right.y, right.x) - MathUtils.degToRad(front));
  const tilt = excess(Math.atan2(vertical.z, vertical.y));
  return spin === 0 && tilt === 0 ? undefined : turned(camera, spin, -tilt);
}

const shorterSide = ({ width, height }: CanvasSize): number => Math.max(1, Math.min(width, height));

/** Where the figure's centre lies on the canvas. */
export function originOf({ pan }: Camera, size: CanvasSize): ScreenPoint {
  const side = shorterSide(size);
  return { x: size.width / 2 + pan[0] * side, y: size.height / 2 + pan[1] * side };
}

/** The angle by which a drag of this many points turns the figure. */
export const dragAngle = (distance: number, size: CanvasSize): number => (distance * TURN_PER_SIDE) / shorterSide(size);

/** Zooms by `factor` about `focus`, and moves by (dx, dy). */
export function zoomed(camera: Camera, size: CanvasSize, focus: ScreenPoint, factor: number, dx = 0, dy = 0): Camera {
  const zoom = MathUtils.clamp(camera.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const growth = zoom / camera.zoom;
  const side = shorterSide(size);
  const limit = PAN_LIMIT * Math.max(1, zoom);
  const along = (pan: number, fixed: number, move: number) =>
    MathUtils.clamp((pan - fixed / side) * growth + (fixed + move) / side, -limit, limit);
  return {
    ...camera,
    zoom,
    pan: [along(camera.pan[0], focus.x - size.width / 2, dx), along(camera.pan[1], focus.y - size.height / 2, dy)],
  };
}

/** The camera that is a share of the way from one to another. */
export function between(from: Camera, to: Camera, share: number): Camera {
  return {
    ...to,
    orientation: toTuple(orientationOf(from).slerp(orientationOf(to), share)),
    zoom: from.zoom * (to.zoom / from.zoom) ** share,
    pan: [MathUtils.lerp(from.pan[0], to.pan[0], share), MathUtils.lerp(from.pan[1], to.pan[1], share)],
  };
}

/**
 * The camera that sees an animation at time t: the textbook's if none is set, or if it is oblique and the figure round.
 * Unless steered, it fits the whole of a moving figure and turns to the end view.
 */
export function cameraAt(animation: FigureAnimation, set: Camera | null, t: number): Camera {
  const usable = set && (set.projection === 'orthographic' || animation.pose.front !== undefined);
  const camera = usable ? set : homeCamera(animation.pose);
  if (!animation.motion || camera.steered || t === 0) return camera;
  const kept = 1 - MathUtils.smoothstep(t, 0, ZOOM_FADES_BY);
  const orientation = orientationOf(camera);
  const { endView, turning = USUAL_TURNING } = animation.motion;
  if (endView) orientation.slerp(endView, MathUtils.smoothstep(t, turning[0], turning[1]));
  return {
    ...camera,
    orientation: toTuple(orientation),
    zoom: camera.zoom ** kept,
    pan: [camera.pan[0] * kept, camera.pan[1] * kept],
  };
}

/** Fits a frame into the canvas, with a margin for labels that grows with `emphasis`. */
export function viewOf(frame: Frame, camera: Camera, size: Viewport, emphasis = 1): View {
  const side = shorterSide(size);
  const margin = Math.min(figureSize.margin * emphasis, side * WIDEST_MARGIN);
  const orientation = orientationOf(camera);
  const oblique = camera.projection === 'oblique';
  let scale = (side / 2 - margin) / frame.radius / (oblique ? OBLIQUE_ROOM : 1);
  if (frame.hull) {
    const unit = new View(orientation, oblique, frame.center, { x: 0, y: 0 }, 1);
    const roomX = Math.max(1, size.width / 2 - margin);
    const roomY = Math.max(1, size.height / 2 - margin);
    for (const point of frame.hull) {
      scale = Math.min(scale, roomX / Math.abs(unit.x(point)), roomY / Math.abs(unit.y(point)));
    }
  }
  return new View(orientation, oblique, frame.center, originOf(camera, size), scale * camera.zoom * (size.shrink ?? 1));
}
