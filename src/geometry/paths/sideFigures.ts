import { MathUtils, Vector2, type Vector3 } from 'three';

import { type Degrees, type Radians, toRadians } from '../../exact/angles';
import type { Real } from '../../exact/Real';
import { joinParts, overlay, viewFrom } from '../../figure/compose';
import { curve, lengthLabel, nameLabel, rightAngleMark, segment } from '../../figure/parts';
import type { Figure, Line, Parts } from '../../figure/types';
import { briefForm } from '../../notation/quantity';
import { modelFigure } from '../model/modelFigure';
import { isCylinder, profileOf } from '../model/revolved';
import type { Model, Revolved } from '../model/types';
import { bentSide, type BentSide, leanOf, spineAt } from '../unfolding/bending';
import { progress, together } from '../unfolding/hinges';
import { fillsOf, opening, type Opened } from '../unfolding/opening';
import { spanning, STRIPS } from '../unfolding/rim';
import { endMarks, type Ends, type PathFigures } from './ends';
import type { SidePoint } from './sidePoints';

const SECONDS = 3.5;
const WHOLE_TURN = 2 * Math.PI;
/** The inner wall is drawn this share of the radius inside the outer one, which is just behind the wall's strips. */
const WALL = 0.006;

/** A place within this angle of the cut lies on both of its edges. */
const ON_CUT: Radians = 1e-9;

/** A path on a round side. */
export interface Course extends Ends<SidePoint> {
  body: Revolved;
  /** The azimuth halfway along it and the turn from start to finish. */
  middle: Degrees;
  turn: Degrees;
  /** True where the finish is on a cup's inner wall. */
  inside: boolean;
  /** The letters of the sector's apex, and of the straight line's far end: the finish, its copy or its mirror image. */
  apex: string;
  far: string;
}

type Place = [turn: Radians, share: number];

/** The places of the line that is straight once the side is flat, for u in 0..1. In a cup it runs on above the rim. */
function straightLine({ body, turn, from, to, inside }: Course): (u: number) => Place {
  const half = toRadians(turn) / 2;
  const shares = [from.share.toNumber(), inside ? 2 - to.share.toNumber() : to.share.toNumber()];
  const [radius, narrowing] = [body.baseRadius, body.baseRadius.sub(body.topRadius)].map((each) => each.toNumber());
  if (narrowing === 0 || turn === 0) return (u) => [(2 * u - 1) * half, MathUtils.lerp(shares[0], shares[1], u)];
  const spread = Math.abs(narrowing) / Math.hypot(narrowing, body.height.toNumber());
  const onSector = (angle: number, share: number) =>
    new Vector2(Math.cos(angle), Math.sin(angle)).multiplyScalar(radius - narrowing * share);
  const [start, finish] = [onSector(-half * spread, shares[0]), onSector(half * spread, shares[1])];
  return (u) => {
    const { x, y } = start.clone().lerp(finish, u);
    return [Math.atan2(y, x) / spread, (radius - Math.hypot(x, y)) / narrowing];
  };
}

/** How many straight pieces draw a moving side or path. Each of several turns gets fewer, to keep a frame quick. */
function piecesFor(turn: Degrees): number {
  const turns = Math.max(1, turn / 360);
  return Math.round(turns * Math.round(STRIPS / Math.sqrt(turns)));
}

/** The side alone, over a whole turn or as many as the path takes. A fold marks each whole turn from the start. */
function wall({ body, turn }: Course): (side: BentSide, closed?: boolean) => Opened {
  const width = Math.max(WHOLE_TURN, toRadians(turn));
  const count = piecesFor(turn);
  const turns = Array.from({ length: count + 1 }, (_, i) => width * (i / count - 0.5));
  const seams = Array.from({ length: Math.ceil(turn / 360) - 1 }, (_, i) => (i + 1) * WHOLE_TURN - width / 2);
  const upper = (i: number) => (body.topRadius.isZero() ? [count + 1 + i] : [count + 2 + i, count + 1 + i]);
  const facets = turns.slice(1).map((_, i) => [i, i + 1, ...upper(i)]);
  return (side, closed) => {
    const rims = [0, 1].map((share) => turns.map((each) => side.point(each, share)));
    const normals = turns.map(side.normal);
    const generatrix = (each: Radians, tone: Line['tone']) => segment(side.point(each, 0), side.point(each, 1), tone);
    const cuts = [turns[0], turns[count]].map((each) => generatrix(each, 'edge'));
    return {
      surfaces: [
        { kind: 'sheet', points: rims.flat(), normals: [...normals, ...normals], facets, ...fillsOf('side', []) },
      ],
      lines: [
        ...rims.slice(0, body.topRadius.isZero() ? 1 : 2).map((points): Line => ({ points, tone: 'edge' })),
        ...(closed ? [] : [...cuts, ...seams.map((each) => generatrix(each, 'fold'))]),
      ],
      dots: [],
      labels: [],
      hull: [...rims.flatMap(spanning), ...cuts[1].points],
    };
  };
}

/** The path and its ends on the side, at any moment of its unrolling. */
function pathOn(course: Course, steps: number): (side: BentSide) => Parts {
  const { body, from, to, inside, far } = course;
  const place = straightLine(course);
  const marks = endMarks([from, inside ? to : { ...to, name: far }]);
  const depth = WALL * body.baseRadius.toNumber();
  const atRim = inside ? MathUtils.inverseLerp(place(0)[1], place(1)[1], 1) : 1;
  return (side) => {
    const onInnerWall = ([angle, share]: Place) =>
      side.point(angle, 2 - share).addScaledVector(side.normal(angle), -depth);
    const lines = [curve((u) => side.point(...place(u * atRim)), steps, 'accent')];
    if (inside) lines.push(curve((u) => onInnerWall(place(MathUtils.lerp(atRim, 1, u))), steps, 'accent'));
    const ends = [lines[0].points[0], lines[lines.length - 1].points[steps]];
    const { dots, labels } = marks(ends);
    const areOne = together(ends[0], ends[1]) || labels[0].id === labels[1].id;
    return { surfaces: [], lines, dots, labels: labels.slice(0, areOne ? 1 : 2) };
  };
}

/** The triangle on the flat side that gives the path's length. */
function triangle(course: Course, flat: BentSide, length: Real): Parts {
  const { body, to, inside } = course;
  const [start, finish] = [0, 1].map(straightLine(course));
  const [near, far] = [flat.point(...start), flat.point(...finish)];
  const tapers = !isCylinder(body);
  const corner = tapers
    ? flat.point(0, body.baseRadius.div(body.baseRadius.sub(body.topRadius)).toNumber())
    : flat.point(finish[0], start[1]);
  const isTriangle = course.turn !== 0 && !together(corner, far);
  const legs = [segment(near, corner, 'helper'), segment(corner, far, 'helper')];
  const atRim = near.clone().lerp(far, MathUtils.inverseLerp(start[1], finish[1], 1));
  return joinParts(
    { labels: [{ ...lengthLabel('length', near, far, briefForm(length), 'accent'), awayFrom: corner }] },
    isTriangle && !tapers ? { lines: [...legs, rightAngleMark(corner, near, far, 'helper')] } : {},
    isTriangle && tapers ? { lines: legs, labels: [nameLabel(course.apex, corner)] } : {},
    inside && !to.share.equals(1)
      ? {
          lines: [segment(atRim, far, 'helper')],
          dots: [{ at: far, tone: 'helper' }],
          labels: [nameLabel(course.far, far, 'helper')],
        }
      : {},
  );
}

/** A cylinder without its top. */
function cup(model: Model, course: Course, side: BentSide): Figure {
  const { surfaces, lines } = wall({ ...course, turn: 0 })(side, true);
  const corners = lines[0].points.slice(1).reverse();
  return {
    ...joinParts({ surfaces: [...surfaces, { kind: 'panel', corners, ...fillsOf('base', []) }], lines }),
    frame: modelFigure(model).frame,
  };
}

/** The path on the solid, which straightens as the side unrolls. The side is cut opposite the path's middle. */
export function sideFigures(model: Model, course: Course, length: Real): PathFigures {
  const facing = toRadians(course.middle);
  const profile = profileOf(course.body);
  const spine = spineAt(facing, profile.baseRadius, leanOf(profile));
  const sideAt = (t: number) => bentSide(spine, profile, 1 - progress(t, [0, 1]));
  const smoothPath = pathOn(course, STRIPS * Math.max(1, Math.ceil(course.turn / 360)));
  const closed = overlay(course.inside ? cup(model, course, sideAt(0)) : modelFigure(model), smoothPath(sideAt(0)));
  const animation = opening(closed, model.pose, SECONDS, () => {
    const wallOn = wall(course);
    const path = pathOn(course, piecesFor(course.turn));
    const working = triangle(course, sideAt(1), length);
    return {
      endView: viewFrom(spine.out, spine.up),
      at(t) {
        const opened = wallOn(sideAt(t));
        // The frame makes room for the triangle by degrees, since that may reach beyond the side.
        const room = working.labels.map(({ at }) => closed.frame.center.clone().lerp(at, t));
        return { ...joinParts(opened, path(sideAt(t))), hull: [...opened.hull, ...room] };
      },
      dimensions: () => working,
    };
  });

  function onNet({ x, y, z }: Vector3): Vector3[] {
    const half = Math.max(Math.PI, toRadians(course.turn) / 2) + ON_CUT;
    const places: Vector3[] = [];
    const first = MathUtils.euclideanModulo(Math.atan2(y, x) - facing + half, WHOLE_TURN) - half;
    for (let turn = first; turn <= half; turn += WHOLE_TURN) {
      places.push(sideAt(1).point(turn, z / course.body.height.toNumber()));
    }
    return places;
  }
  return { animation, onNet };
}
