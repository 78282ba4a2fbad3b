import { MathUtils } from 'three';
import type { FigureAnimation } from '../figure/types';
import { between, cameraAt, dragAngle, isUpsideDown, turned, zoomed, type Camera } from './camera';
import type { CanvasSize, ScreenPoint } from './View';

/** A glide loses two thirds of its speed in this many seconds. */
const GLIDE_SECONDS = 0.22;
/** In radians a second. */
const GLIDE_SPEEDS = { leastToStart: 0.9, stopsBelow: 0.05, fastest: 12 };
const RETURN_SECONDS = 0.28;

/** The camera while it moves: under a finger, gliding after one, or returning to a camera that was set. */
export class CameraRig {
  /** Null is the textbook's view. */
  camera: Camera | null = null;
  private spinSign = 1;
  private glide: { spin: number; tip: number } | null = null;
  private returning: { from: Camera; seconds: number } | null = null;

  get moving(): boolean {
    return this.glide !== null || this.returning !== null;
  }

  /** The camera that sees the animation at time t. */
  seeing(animation: FigureAnimation, t: number): Camera {
    const target = cameraAt(animation, this.camera, t);
    if (!this.returning) return target;
    return between(this.returning.from, target, MathUtils.smoothstep(this.returning.seconds, 0, RETURN_SECONDS));
  }

  /** Goes to a camera: smoothly from `from`, or at once if that is null or has another projection. */
  set(camera: Camera | null, from: Camera | null): void {
    this.camera = camera;
    this.glide = null;
    this.returning = from && from.projection === (camera?.projection ?? 'orthographic') ? { from, seconds: 0 } : null;
  }

  /** Stops a glide, and tells whether there was one. */
  stop(): boolean {
    const gliding = this.glide !== null;
    this.glide = null;
    return gliding;
  }

  /** Hands the camera to the user, from wherever a motion has taken it. */
  takeOver(animation: FigureAnimation, t: number): void {
    const camera = { ...this.seeing(animation, t), steered: t > 0 };
    this.set(camera, null);
    this.spinSign = isUpsideDown(camera) ? -1 : 1;
  }

  turn(dx: number, dy: number, size: CanvasSize): void {
    this.camera &&= turned(this.camera, this.spinSign * dragAngle(dx, size), dragAngle(dy, size));
  }

  zoom(size: CanvasSize, focus: ScreenPoint, factor: number, dx: number, dy: number): void {
    this.camera &&= zoomed(this.camera, size, focus, factor, dx, dy);
  }

  /** Lets go at a velocity in points a second. */
  release(velocityX: number, velocityY: number, size: CanvasSize): void {
    const spin = this.spinSign * dragAngle(velocityX, size);
    const tip = dragAngle(velocityY, size);
    const speed = Math.hypot(spin, tip);
    const kept = Math.min(1, GLIDE_SPEEDS.fastest / speed);
    this.glide = speed > GLIDE_SPEEDS.leastToStart ? { spin: spin * kept, tip: tip * kept } : null;
  }

  /** Moves on by some seconds, and tells whether a glide has just come to rest. */
  advance(seconds: number): boolean {
    const { glide, returning, camera } = this;
    if (returning && (returning.seconds += seconds) >= RETURN_SECONDS) this.returning = null;
    if (!glide || !camera) return false;
    const kept = Math.exp(-seconds / GLIDE_SECONDS);
    const travel = GLIDE_SECONDS * (1 - kept);
    this.camera = turned(camera, glide.spin * travel, glide.tip * travel);
    glide.spin *= kept;
    glide.tip *= kept;
    return Math.hypot(glide.spin, glide.tip) < GLIDE_SPEEDS.stopsBelow && this.stop();
  }
}
