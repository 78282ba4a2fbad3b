import { backInSight, shrinkToShow } from '../../drawing/inSight';
import { cameraAt, homeCamera, viewOf, type Camera } from '../../drawing/camera';
import { CameraRig } from '../../drawing/CameraRig';
import { drawFigure } from '../../drawing/drawFigure';
import type { Drawing } from '../../drawing/drawing';
import { LabelMemory } from '../../drawing/labels/LabelMemory';
import type { CanvasSize, ScreenPoint, Viewport } from '../../drawing/View';
import type { Figure, FigureAnimation, Pose } from '../../figure/types';
import { space, TOUCH } from '../../theme/theme';
import { PAUSE, spreadOf, type Spread } from './fingers';
import { prefersReducedMotion } from './reduceMotion';
import type { Drag, StageHandle, StageSettings } from './types';

/** A frame after a pause counts as no longer than this, in seconds. */
const LONGEST_FRAME = 0.1;
const FIRST_FRAME = 1 / 60;
/** Every stage keeps all four corners free for buttons, so that a scene is lettered alike on every page. */
const CORNER = TOUCH + space.xs;

const samePose = (a: Pose, b: Pose) => a.azimuth === b.azimuth && a.elevation === b.elevation;

/** All of a stage that changes from frame to frame. It lives outside React, which hears only when motion stops. */
export class StageController implements StageHandle {
  /** Asks the canvas for a frame. */
  private requestFrame: (() => void) | null = null;
  private settings: StageSettings;
  private size: Viewport | null = null;
  private readonly rig = new CameraRig();
  private memory = new LabelMemory();
  private previewed: FigureAnimation | null = null;
  private sampled: { animation: FigureAnimation; t: number; figure: Figure } | null = null;
  private drawn: Drawing | null = null;
  private wasMoving = false;
  private lastTime = 0;
  private held = false;
  private fingerMoved = false;
  private pauseTimer: ReturnType<typeof setTimeout> | undefined;
  private drag: Drag | null = null;
  private pinching: { spread: Spread; moved: boolean } | null = null;

  constructor(settings: StageSettings) {
    this.settings = settings;
    this.rig.set(settings.camera, null);
  }

  /** Takes a render's props. */
  update(settings: StageSettings): void {
    const before = this.settings;
    if (settings.camera !== before.camera && settings.camera !== this.rig.camera) this.moveTo(settings.camera);
    else if (!this.rig.camera && !samePose(settings.animation.pose, before.animation.pose)) this.moveTo(null);
    this.settings = settings;
    if (this.size) this.size.stacked = settings.stacked;
    if (settings.animation !== before.animation) this.previewed = null;
    if ((['animation', 'flat', 'style', 'stacked'] as const).some((key) => settings[key] !== before[key]))
      this.redraw();
  }

  /** Joins a canvas, and returns the function that leaves it. */
  attach(requestFrame: () => void): () => void {
    this.requestFrame = requestFrame;
    requestFrame();
    return () => {
      if (this.requestFrame === requestFrame) this.requestFrame = null;
    };
  }

  resize(size: CanvasSize): void {
    // A screen that is covered by another has no size on the web.
    if (size.width < 1 || size.height < 1) return;
    if (size.width !== this.size?.width || size.height !== this.size.height) this.fit(size);
    this.redraw();
  }

  /** Once the motion is back at its start, the camera follows it again. */
  timeChanged(): void {
    const { camera } = this.rig;
    if (this.t === 0 && camera?.steered) {
      this.rig.camera = { ...camera, steered: false };
      this.commit();
    }
    this.redraw();
  }

  /** The drawing for a frame that comes some seconds after the last. */
  frame(seconds: number): Drawing | null {
    if (this.rig.moving) {
      const rested = this.rig.advance(this.wasMoving ? Math.min(seconds, LONGEST_FRAME) : FIRST_FRAME);
      this.drawn = null;
      if (rested) this.settle();
    }
    this.wasMoving = this.rig.moving;
    const playing = this.t !== this.lastTime;
    this.lastTime = this.t;
    const moving = this.held || this.rig.moving || playing;
    if (moving !== this.memory.moving) this.drawn = null;
    this.memory.moving = moving;
    const drawing = this.drawing();
    if (drawing) this.settings.onDraw?.(drawing);
    // A motion, new sizes or a turn of the device can also take a zoomed figure off the canvas.
    if (!this.held && !this.rig.moving && this.bringBack()) this.commit();
    if (this.rig.moving || playing) this.redraw();
    else this.slideLabels();
    return drawing;
  }

  drawing(): Drawing | null {
    if (this.size) this.drawn ??= this.draw(this.rig.seeing(this.animation, this.t), this.size, this.memory);
    return this.drawn;
  }

  preview(animation: FigureAnimation | null): void {
    this.previewed = animation;
    this.redraw();
  }

  labels(): LabelMemory {
    return this.memory.copy();
  }

  reset(): void {
    const oblique = this.rig.seeing(this.animation, 0).projection === 'oblique';
    this.moveTo(oblique ? homeCamera(this.animation.pose, 'oblique') : null);
    if (this.size) this.fit(this.size);
    this.commit();
  }

  rest(): void {
    if (this.rig.stop()) this.settle();
  }

  tap(point: ScreenPoint): void {
    const drawing = this.drawing();
    if (drawing) this.settings.onTap?.(point, drawing.view, this.figure);
  }

  /** Starts moving the camera, or whatever the page has at `grabbed`. */
  begin(grabbed?: ScreenPoint): void {
    this.held = true;
    const drawing = grabbed && this.settings.onGrab ? this.drawing() : null;
    if (grabbed && drawing) this.drag = this.settings.onGrab?.(grabbed, drawing.view) ?? null;
    if (!this.drag) this.rig.takeOver(this.animation, this.t);
  }

  turn(to: ScreenPoint, dx: number, dy: number): void {
    if (!this.size) return;
    if (this.drag) {
      const { animation, t } = this;
      this.drag.move(
        to,
        viewOf(animation.at(t).frame, this.rig.seeing(animation, t), this.size, this.settings.style.emphasis),
      );
    } else this.rig.turn(dx, dy, this.size);
    this.fingerMoved = true;
    this.redraw();
  }

  zoom(focus: ScreenPoint, factor: number, dx = 0, dy = 0): void {
    if (!this.size || this.drag) return;
    this.rig.zoom(this.size, focus, factor, dx, dy);
    this.fingerMoved = true;
    this.redraw();
  }

  pinch(fingers: readonly ScreenPoint[]): void {
    const before = this.pinching;
    const spread = spreadOf(fingers);
    if (!spread) {
      this.pinching = null;
      if (before?.moved) this.end();
    } else if (before?.spread.count !== spread.count) {
      this.pinching = { spread, moved: before?.moved ?? false };
    } else {
      this.pinching = { spread, moved: true };
      if (!before.moved) this.begin();
      const { x, y, radius } = before.spread;
      this.zoom({ x, y }, spread.radius / radius, spread.x - x, spread.y - y);
    }
  }

  /** Ends a gesture at a velocity in points a second. */
  end(velocityX = 0, velocityY = 0): void {
    const { drag } = this;
    this.drag = null;
    this.held = false;
    this.redraw();
    if (drag) return drag.end();
    if (this.size && !prefersReducedMotion()) this.rig.release(velocityX, velocityY, this.size);
    if (!this.rig.moving) this.settle();
  }

  private get animation(): FigureAnimation {
    return this.previewed ?? this.settings.animation;
  }

  private get t(): number {
    return this.animation.motion ? (this.settings.playhead?.value ?? 0) : 0;
  }

  private get figure(): Figure {
    const { animation, t } = this;
    if (this.sampled?.animation !== animation || this.sampled.t !== t)
      this.sampled = { animation, t, figure: animation.at(t) };
    return this.sampled.figure;
  }

  private draw(camera: Camera, size: Viewport, memory?: LabelMemory): Drawing {
    const { flat, style } = this.settings;
    if (flat) return flat(camera, size, style);
    const { figure } = this;
    return drawFigure(figure, viewOf(figure.frame, camera, size, style.emphasis), size, style, memory);
  }

  /** Takes a canvas, and makes room on it for what the page wants in view. */
  private fit({ width, height }: CanvasSize): void {
    this.size = { width, height, corner: CORNER, stacked: this.settings.stacked };
    const room = this.settings.room?.();
    if (!room) return;
    const camera = cameraAt(this.animation, this.rig.camera, this.t);
    // A user who has zoomed in has chosen to leave things out of sight.
    const whole: Camera = camera.zoom > 1 ? { ...camera, zoom: 1, pan: [0, 0] } : camera;
    this.size.shrink = shrinkToShow(room, this.draw(whole, this.size));
  }

  /** Asks for the frames that sliding labels need. A moving finger brings its own, so they wait until it pauses. */
  private slideLabels(): void {
    clearTimeout(this.pauseTimer);
    const wait = this.held && this.fingerMoved;
    this.fingerMoved = false;
    if (this.memory.settled) return;
    if (wait) this.pauseTimer = setTimeout(() => this.redraw(), PAUSE);
    else this.redraw();
  }

  private moveTo(camera: Camera | null): void {
    this.rig.set(camera, prefersReducedMotion() ? null : this.rig.seeing(this.animation, this.t));
    if (!this.rig.moving) this.memory = new LabelMemory();
    this.redraw();
  }

  /** Slides a figure that is out of sight back, and tells whether it was. */
  private bringBack(): boolean {
    const drawing = this.drawing();
    const found = drawing && this.rig.camera && backInSight(this.rig.camera, drawing);
    if (found) this.moveTo(found);
    return found !== null;
  }

  private settle(): void {
    const snapTo = this.bringBack() ? null : this.drawing()?.snapTo;
    if (snapTo) this.moveTo(snapTo);
    this.commit();
  }

  private commit(): void {
    this.settings.onCameraChange(this.rig.camera);
  }

  private redraw(): void {
    this.drawn = null;
    this.requestFrame?.();
  }
}
