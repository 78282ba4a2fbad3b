import { MathUtils, Vector2 } from 'three';

import { type Degrees, type Radians, toRadians } from '../../exact/angles';
import type { Real } from '../../exact/Real';
import { joinParts, overlay } from '../../figure/compose';
import { curve, lengthLabel, rightAngleMark, segment } from '../../figure/parts';
import type { FigureAnimation, Parts } from '../../figure/types';
import { briefForm } from '../../notation/quantity';
import { modelFigure } from '../model/modelFigure';
import type { Model, Point, Revolved } from '../model/types';
import type { BentSide } from '../unfolding/bending';
import { opening } from '../unfolding/opening';
import { roundNet } from '../unfolding/roundNet';
import { endMarks } from './ends';

const SECONDS = 3.5;
const STEPS = 48;

/** A path on a round side. */
export interface Course {
  /** The azimuth halfway along it and the turn from start to finish. */
  middle: Degrees;
  turn: Degrees;
  /** For the start and the finish. */
  shares: number[];
  ends: Point[];
  length: Real;
}

type Place = [turn: Radians, share: number];

/** The places of the line that is straight once the side is flat, for u in 0..1. */
function straightLine(body: Revolved, { turn, shares: [from, to] }: Course): (u: number) => Place {
  const half = toRadians(turn) / 2;
  if (!body.topRadius.isZero() || turn === 0) return (u) => [(2 * u - 1) * half, MathUtils.lerp(from, to, u)];
  const narrowing = Math.sin(Math.atan2(body.baseRadius.toNumber(), body.height.toNumber()));
  const onSector = (angle: number, share: number) =>
    new Vector2(Math.cos(angle), Math.sin(angle)).multiplyScalar(1 - share);
  const [start, finish] = [onSector(-half * narrowing, from), onSector(half * narrowing, to)];
  return (u) => {
    const { x, y } = start.clone().lerp(finish, u);
    return [Math.atan2(y, x) / narrowing, 1 - Math.hypot(x, y)];
  };
}

/** The triangle on the flat side that gives the path's length. */
function triangle(body: Revolved, flat: BentSide, start: Place, finish: Place): Partial<Parts> {
  const [from, to] = [flat.point(...start), flat.point(...finish)];
  const pointed = body.topRadius.isZero();
  if (start[0] === finish[0] || (!pointed && start[1] === finish[1])) return {};
  const corner = pointed ? flat.point(0, 1) : flat.point(finish[0], start[1]);
  const legs = [segment(from, corner, 'helper'), segment(corner, to, 'helper')];
  return { lines: pointed ? legs : [...legs, rightAngleMark(corner, from, to, 'helper')] };
}

/** The path on the solid, which straightens as the side unrolls. The side is cut opposite the path's middle. */
export function sideAnimation(model: Model, body: Revolved, course: Course): FigureAnimation {
  const net = roundNet(model, body, toRadians(course.middle), []);
  const place = straightLine(body, course);
  const marks = endMarks(course.ends);
  const pathOn = (side: BentSide): Parts => {
    const line = curve((u) => side.point(...place(u)), STEPS, 'accent');
    return joinParts({ lines: [line] }, marks([line.points[0], line.points[STEPS]]));
  };
  return opening(overlay(modelFigure(model), pathOn(net.sideAt(0))), model.pose, SECONDS, () => ({
    endView: net.endView,
    at(t) {
      const opened = net.at(t);
      return { ...joinParts(opened, pathOn(net.sideAt(t))), hull: opened.hull };
    },
    dimensions() {
      const flat = net.sideAt(1);
      const [from, to] = [0, 1].map((u) => flat.point(...place(u)));
      const label = lengthLabel('length', from, to, briefForm(course.length), 'accent');
      return joinParts(triangle(body, flat, place(0), place(1)), {
        labels: [{ ...label, awayFrom: flat.point(0, body.topRadius.isZero() ? 1 : 0) }],
      });
    },
  }));
}
