import { MathUtils, type Quaternion, type Vector3 } from 'three';

import { frameAround, joinParts } from '../../figure/compose';
import type { Figure, FigureAnimation, Frame, Parts, Pose } from '../../figure/types';
import type { Fill } from '../../theme/theme';
import type { Region } from '../model/Polyhedron';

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
  /** Faces the flat net, upright. */
  endView: Quaternion;
}

/** The net lies flat from this time on, so that its dimensions are up while the camera settles. */
const FLAT = 0.96;
/** The flat net may grow until its bounding sphere is this many times too large for the canvas; its hull still fits. */
const FLAT_GROWTH = 1.5;
/** The share of the way to the canvas's corner that the flat net may reach. */
const CORNER_REACH = 0.76;

/** How far the surface has opened at time t of its animation. */
export const openedBy = (t: number): number => Math.min(1, t / FLAT);

export const fillsOf = (region: Region, lit: readonly Region[]): { fill: Fill; insideFill: Fill } =>
  lit.includes(region) ? { fill: 'lit', insideFill: 'litInside' } : { fill: 'face', insideFill: 'inside' };

function once<Value>(make: () => Value): () => Value {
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

/** Starts as the closed figure's frame, follows the surface, and closes in on the flat net. */
function frameAt(closed: Frame, hull: Vector3[], growth: number, t: number): Frame {
  const { center, radius } = frameAround(hull);
  const taken = MathUtils.smoothstep(t, 0, 0.2);
  return {
    center: center.lerp(closed.center, 1 - taken),
    radius: MathUtils.lerp(closed.radius, radius, taken) / MathUtils.lerp(1, growth, MathUtils.smoothstep(t, 0.3, 1)),
    hull,
  };
}

/** The animation of a closed figure that opens. Nothing of the unfolding is made until it first moves. */
export function opening(closed: Figure, pose: Pose, seconds: number, make: () => Unfolding): FigureAnimation {
  const unfolding = once(make);
  const flat = once((): Opened => {
    const net = unfolding().at(1);
    return { ...joinParts(net, unfolding().dimensions()), hull: net.hull };
  });
  const growth = once(() => growthOf(flat().hull, unfolding().endView));
  return {
    at(t) {
      if (t <= 0) return closed;
      const { surfaces, lines, dots, labels, hull } = t < FLAT ? unfolding().at(openedBy(t)) : flat();
      return { surfaces, lines, dots, labels, frame: frameAt(closed.frame, hull, growth(), t) };
    },
    pose,
    motion: {
      seconds,
      get endView() {
        return unfolding().endView;
      },
    },
  };
}
