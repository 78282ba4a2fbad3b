import { MathUtils, type Quaternion, type Vector3 } from 'three';

import { frameAround, joinParts } from '../../figure/compose';
import type { Figure, FigureAnimation, Frame, Parts, Pose } from '../../figure/types';
import type { Fill } from '../../theme/theme';
import type { Region } from '../model/Polyhedron';
import { progress, type Span } from './hinges';

/** An opened surface, with a few points that span it. */
export interface Opened extends Parts {
  hull: Vector3[];
}

/** How one surface opens out. */
export interface Unfolding {
  /** The surface from closed, at 0, to flat, at 1. It does only arithmetic. */
  at(t: number): Opened;
  /** What is written on the flat net. */
  dimensions(): Partial<Parts>;
  /** Faces the flat net, upright. Absent where the surface opens only in part. */
  endView?: Quaternion;
}

/** Moments of an unfolding, from 0, closed, to 1, flat. */
export interface Timing {
  /** Where one step ends and the next begins. */
  stops?: readonly number[];
  /** When the camera starts to turn to the net and close in on it. */
  turnsFrom?: number;
}

const TURNS_FROM = 0.35;
/** In this time the frame goes over from the closed figure's to the surface's own. */
const TAKING_OVER: Span = [0, 0.2];
/** The net lies flat from this time on, so that its dimensions are up while the camera settles. */
const FLAT = 0.96;
/** The flat net may grow until its bounding sphere is this many times too large for the canvas; its hull still fits. */
const FLAT_GROWTH = 1.5;
/** The share of the way to the canvas's corner that the flat net may reach. */
const CORNER_REACH = 0.76;

/** How far the surface has opened at time t of its animation. */
export const openedBy = (t: number): number => Math.min(1, t / FLAT);

export const timeWhenOpened = (share: number): number => share * FLAT;

export const isFlatAt = (t: number): boolean => t >= FLAT;

export const fillsOf = (region: Region, lit: readonly Region[]): { fill: Fill; insideFill: Fill } =>
  lit.includes(region) ? { fill: 'lit', insideFill: 'litInside' } : { fill: 'face', insideFill: 'inside' };

export function once<Value>(make: () => Value): () => Value {
  let made: Value | undefined;
  return () => (made ??= make());
}

/** How far a flat net may grow. One that is square with full corners stays clear of the buttons in the canvas's corners. */
function growthOf(hull: readonly Vector3[], endView: Quaternion): number {
  const { center, radius } = frameAround(hull);
  const seen = hull.map((point) => point.clone().sub(center).applyQuaternion(endView));
  const intoCorner = Math.max(...seen.map(({ x, y }) => Math.min(Math.abs(x), Math.abs(y))));
  return Math.min(FLAT_GROWTH, (CORNER_REACH * radius) / intoCorner);
}

/** The frame of an opened surface, `taken` of the way from the closed figure's, and `growth` times too small for it. */
function frameOf(closed: Frame, hull: Vector3[], taken: number, growth: number): Frame {
  const { center, radius } = frameAround(hull);
  return {
    center: center.lerp(closed.center, 1 - taken),
    radius: MathUtils.lerp(closed.radius, radius, taken) / growth,
    hull,
  };
}

/** The animation of a closed figure that opens. Nothing of the unfolding is made until it first moves. */
export function opening(
  closed: Figure,
  pose: Pose,
  seconds: number,
  make: () => Unfolding,
  { stops, turnsFrom = TURNS_FROM }: Timing = {},
): FigureAnimation {
  const unfolding = once(make);
  const end = once(() => {
    const { endView } = unfolding();
    const [net, written] = [unfolding().at(1), unfolding().dimensions()];
    // The frame makes room in good time for dimensions' lines, which may reach beyond the net.
    const room = (written.lines ?? []).flatMap(({ points }) => (points.length === 2 ? points : []));
    const growth = endView ? growthOf([...net.hull, ...room], endView) : 1;
    return { flat: { ...joinParts(net, written), hull: net.hull }, room, growth };
  });
  const turning = [timeWhenOpened(turnsFrom), 1] as const;
  return {
    at(t) {
      if (t <= 0) return closed;
      const { flat, room, growth } = end();
      const { surfaces, lines, dots, labels, hull } = isFlatAt(t) ? flat : unfolding().at(openedBy(t));
      const [taken, settled] = [progress(t, TAKING_OVER), progress(t, turning)];
      const kept = hull.concat(room.map((point) => hull[0].clone().lerp(point, settled)));
      const frame = frameOf(closed.frame, kept, taken, MathUtils.lerp(1, growth, settled));
      return { surfaces, lines, dots, labels, frame };
    },
    pose,
    motion: {
      seconds,
      stops: stops?.map(timeWhenOpened),
      turning,
      get endView() {
        return unfolding().endView;
      },
    },
  };
}
