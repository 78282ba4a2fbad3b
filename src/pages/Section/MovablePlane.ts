import { MathUtils } from 'three';

import { pick } from '../../drawing/picking';
import type { ScreenPoint, View } from '../../drawing/View';
import { overlay, still } from '../../figure/compose';
import type { Figure, FigureAnimation, Pose } from '../../figure/types';
import { pickedPoints } from '../../geometry/model/marking';
import { modelFigure, pickedParts } from '../../geometry/model/modelFigure';
import type { Model, PointId } from '../../geometry/model/types';
import { type Cutter, cutterOf } from '../../geometry/sections/cutter';
import { patchOf } from '../../geometry/sections/handles';
import {
  type Control,
  dragged,
  nudged,
  planeAt,
  type PlaneSetting,
  RANGES,
} from '../../geometry/sections/planeSetting';
import { withHandles, withPlane } from '../../geometry/sections/sectionFigure';
import type { Cut } from '../../geometry/sections/types';
import { pickingPose } from '../../tools/picks';

/** The cutting plane of one solid as the user moves it. After the constructor, all is done in doubles. */
export class MovablePlane {
  private readonly cutter: Cutter;
  private readonly plain: Figure;
  private readonly pose: Pose;

  constructor(model: Model, picks: readonly PointId[] = []) {
    this.cutter = cutterOf(model.body);
    this.plain = overlay(modelFigure(model), pickedParts(pickedPoints(model, picks)));
    this.pose = pickingPose(model);
  }

  /** The section, and its figure with the plane's handles. */
  at(setting: PlaneSetting): { cut: Cut | null; animation: FigureAnimation } {
    const plane = planeAt(this.cutter, setting);
    const patch = patchOf(this.cutter, this.plain.frame, plane);
    const cut = this.cutter.cut(plane);
    return { cut, animation: still(withHandles(withPlane(this.plain, patch, cut), patch), this.pose) };
  }

  /** The tool's own figure of a plane at rest, with the handles. */
  withHandles(animation: FigureAnimation, setting: PlaneSetting): FigureAnimation {
    const patch = patchOf(this.cutter, this.plain.frame, planeAt(this.cutter, setting));
    return still(withHandles(animation.at(0), patch), this.pose);
  }

  nudge(setting: PlaneSetting, control: Control, direction: number): PlaneSetting {
    return nudged(this.cutter, setting, control, direction);
  }

  /** If a handle is under the finger, the function that gives the setting for each place that the finger moves to. */
  grab(start: PlaneSetting, grabbed: ScreenPoint, view: View): ((finger: ScreenPoint) => PlaneSetting) | null {
    const { handles } = patchOf(this.cutter, this.plain.frame, planeAt(this.cutter, start));
    const handle = pick(handles, grabbed, view);
    if (!handle) return null;
    const { control } = handle;
    const { min, max } = RANGES[control];
    const knob = view.project(handle.at);
    let value = Math.round(start[control]);
    return (finger) => {
      const miss = (tried: number) => {
        const { x, y } = view.project(handle.track(MathUtils.clamp(tried, min, max) - start[control]));
        return Math.hypot(x - knob.x - finger.x + grabbed.x, y - knob.y - finger.y + grabbed.y);
      };
      // Walking along the track, not jumping to its nearest point, keeps the knob on its side of a circle seen edge-on.
      for (const step of [1, -1]) while (miss(value + step) < miss(value) - 1e-6) value += step;
      return Math.abs(value - start[control]) < 1 ? start : dragged(this.cutter, start, control, value);
    };
  }
}
