import { MathUtils, Matrix4, type Vector3 } from 'three';

import { segment } from '../../figure/parts';
import type { Line, Panel } from '../../figure/types';
import type { Fill } from '../../theme/theme';

/** The part of a motion's time, within 0..1, in which one thing moves. */
export type Span = readonly [start: number, end: number];

/** A rigid convex face as it lies at t = 0, with its corners anticlockwise as seen from outside. */
export interface Flap {
  corners: Vector3[];
  fill: Fill;
  insideFill: Fill;
  /** Absent on the face that stays where it is. */
  hinge?: Hinge;
}

/** A flap turns about the side that it shares with its parent. */
export interface Hinge {
  /** The index of an earlier flap. */
  parent: number;
  /** In radians. A positive turn swings the flap toward its outside, which opens a solid; a negative one folds a net. */
  angle: number;
  span: Span;
}

/** A hinge with its line at t = 0. A positive angle turns anticlockwise about `axis`. */
export interface Pin extends Hinge {
  axis: Vector3;
  through: Vector3;
}

export interface Hinged {
  /** One for each flap, in the same order and with the same order of corners. */
  panels: Panel[];
  /** Hinges in the tone `fold` and cut edges in `edge`. Two cut edges that lie together are one line. */
  lines: Line[];
  /** For each flap, what carries a point painted on it from its place at t = 0 to its place now. */
  moves: Matrix4[];
}

/** How far a movement has got at time t, starting and stopping gently. */
export const progress = (t: number, span: Span): number => MathUtils.smoothstep(t, span[0], span[1]);

/** The span of the turn at `place` in a sequence of `count`. Each starts once the last is `headStart` of its way. */
export function inTurn(place: number, count: number, headStart = 0.6): Span {
  const total = 1 + (count - 1) * headStart;
  return [(place * headStart) / total, (place * headStart + 1) / total];
}

/** Sizes are at least 0.1, so points this near are one point. */
export const together = (a: Vector3, b: Vector3): boolean => a.distanceToSquared(b) < 1e-16;

/** The index of the side of `corners` whose ends are both corners of `other`, or −1. */
function sharedSide(corners: readonly Vector3[], other: readonly Vector3[]): number {
  const shared = corners.map((corner) => other.some((each) => together(each, corner)));
  return shared.findIndex((is, i) => is && shared[(i + 1) % shared.length]);
}

/** For each flap, what carries it from its place at t = 0 to its place at time t. One without a pin stays. */
export function movesAt(pins: readonly (Pin | null)[], t: number): Matrix4[] {
  const moves: Matrix4[] = [];
  for (const pin of pins) {
    const move = new Matrix4();
    if (pin) {
      move.makeRotationAxis(pin.axis, pin.angle * progress(t, pin.span));
      move.setPosition(pin.through.clone().applyMatrix4(move).negate().add(pin.through));
      move.premultiply(moves[pin.parent]);
    }
    moves.push(move);
  }
  return moves;
}

/** Joins flaps into a tree, and returns where they all are at time t. */
export function hinged(flaps: readonly Flap[]): (t: number) => Hinged {
  const cut = flaps.map(({ corners }) => corners.map(() => true));
  const pins = flaps.map(({ corners, hinge }, i) => {
    if (!hinge) return null;
    const parent = flaps[hinge.parent].corners;
    const side = sharedSide(corners, parent);
    if (side < 0) throw new RangeError('A flap shares no side with its parent');
    cut[i][side] = cut[hinge.parent][sharedSide(parent, corners)] = false;
    const axis = corners[(side + 1) % corners.length].clone().sub(corners[side]).normalize();
    return { ...hinge, side, axis, through: corners[side] };
  });

  return (t) => {
    const moves = movesAt(pins, t);
    const panels: Panel[] = [];
    const folds: Line[] = [];
    const cuts: Line[] = [];
    flaps.forEach(({ corners: resting, fill, insideFill }, i) => {
      const pin = pins[i];
      const corners = resting.map((corner) => corner.clone().applyMatrix4(moves[i]));
      panels.push({ kind: 'panel', corners, fill, insideFill });
      corners.forEach((from, side) => {
        const to = corners[(side + 1) % corners.length];
        if (side === pin?.side) folds.push(segment(from, to, 'fold'));
        else if (cut[i][side] && !cuts.some(({ points }) => together(points[0], to) && together(points[1], from))) {
          cuts.push(segment(from, to, 'edge'));
        }
      });
    });
    return { panels, lines: [...folds, ...cuts], moves };
  };
}
