import { MathUtils, type Vector3 } from 'three';

import { type Degrees, toDegrees } from '../../exact/angles';
import { minBy } from '../../figure/minBy';
import type { Cutter } from './cutter';
import { type CuttingPlane, Slope } from './CuttingPlane';
import { TOLERANCE } from './types';

/** A plane that the user moves, in terms that suit any sizes. */
export interface PlaneSetting {
  /** Along the normal: 0 where the plane first touches the solid, and 100 where it leaves it. */
  position: number;
  /** The angle with the base. */
  tilt: Degrees;
  /** About the vertical axis. */
  turn: Degrees;
}

export type Control = keyof PlaneSetting;

export const CONTROLS: readonly Control[] = ['position', 'tilt', 'turn'];

/** Each control's limits, the step of its buttons, and how near to a stop a drag must come to land on it. */
export const RANGES = {
  position: { min: -10, max: 110, step: 5, pull: 1.5 },
  tilt: { min: 0, max: 90, step: 5, pull: 2.5 },
  turn: { min: -Infinity, max: Infinity, step: 15, pull: 2.5 },
} as const;

const TURN_STOPS: Degrees[] = [0, 45, 90, 135, 180, 225, 270, 315, 360];

export function planeAt(cutter: Cutter, { position, tilt, turn }: PlaneSetting): CuttingPlane {
  const slope = new Slope(tilt, turn);
  return { ...slope, offset: MathUtils.lerp(...cutter.span(slope.normal), position / 100) };
}

export const isSameSetting = (a: PlaneSetting, b: PlaneSetting): boolean =>
  CONTROLS.every((control) => Math.abs(a[control] - b[control]) < TOLERANCE);

const tidy = (value: number): number => (Math.abs(value - Math.round(value)) < TOLERANCE ? Math.round(value) : value);

const positionOf = (cutter: Cutter, normal: Vector3, offset: number): number =>
  tidy(100 * MathUtils.inverseLerp(...cutter.span(normal), offset));

/** The setting of the plane through a point. */
export function settingOf(cutter: Cutter, anyNormal: Vector3, point: Vector3): PlaneSetting {
  const { x, y, z } = anyNormal;
  const normal = anyNormal.clone().setLength((z || -y || x) > 0 ? 1 : -1);
  const tilt = tidy(toDegrees(Math.atan2(Math.hypot(x, y), Math.abs(z))));
  const turn = tilt === 0 ? 0 : tidy(toDegrees(Math.atan2(normal.x, -normal.y)));
  return { position: positionOf(cutter, normal, point.dot(normal)), tilt, turn: MathUtils.euclideanModulo(turn, 360) };
}

/** The values of a control that give special sections, which whole steps could miss. */
function stopsOf(cutter: Cutter, { tilt, turn }: PlaneSetting, control: Control): number[] {
  if (control === 'turn') return TURN_STOPS;
  if (control === 'tilt') return [0, 90, cutter.criticalTilt ?? 45];
  const { normal } = new Slope(tilt, turn);
  return [0, 50, 100, ...cutter.stops(normal).map((offset) => positionOf(cutter, normal, offset))];
}

function limited(control: Control, value: number): number {
  const { min, max } = RANGES[control];
  return control === 'turn' ? MathUtils.euclideanModulo(value, 360) : MathUtils.clamp(value, min, max);
}

const nearest = (values: number[], to: number): number => minBy(values, (value) => Math.abs(value - to));

/** Sets a control to a dragged value, or to a stop that is near it. */
export function dragged(cutter: Cutter, setting: PlaneSetting, control: Control, wanted: number): PlaneSetting {
  const value = limited(control, wanted);
  const stop = nearest(stopsOf(cutter, setting, control), value);
  return { ...setting, [control]: limited(control, Math.abs(stop - value) < RANGES[control].pull ? stop : value) };
}

/** Moves a control up (1) or down (−1) to the next whole step, or to a stop that comes before it. */
export function nudged(cutter: Cutter, setting: PlaneSetting, control: Control, direction: number): PlaneSetting {
  const value = setting[control];
  const { step } = RANGES[control];
  const whole = direction * step * (Math.floor((direction * value) / step) + 1);
  const ahead = stopsOf(cutter, setting, control).filter((stop) => (stop - value) * direction > TOLERANCE);
  return { ...setting, [control]: limited(control, nearest([whole, ...ahead], value)) };
}
