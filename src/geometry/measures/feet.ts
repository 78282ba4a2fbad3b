import { phrase, type Phrase } from '../../notation/phrase';
import { findPerpendicular } from './coordinates';
import { placeBetween, placeOnLine } from './placement';
import type { Sketch } from './Sketch';
import { footOnLine, footOnPlane, nearestTo, squaredLength, type Line, type Plane, type Point } from './space';
import { names } from './wording';

export const farthest = (among: readonly Point[], from: Point): Point =>
  among.reduce((far, each) => (squaredLength(from, each).compare(squaredLength(from, far)) > 0 ? each : far));

/** Names the point where two lines meet, and extends them to it. */
export function meetingPoint(sketch: Sketch, first: Line, second: Line): Point {
  const point = sketch.point(nearestTo(first, second), 'Q');
  sketch.join('helper', ...first, point);
  sketch.join('helper', ...second, point);
  sketch.say(
    phrase('measure.linesMeet', { first: names(...first), second: names(...second), point: names(point) }),
    placeOnLine(sketch, point, first),
  );
  return point;
}

/** Draws the perpendicular from a point to a line, which is extended to the foot if need be. */
export function dropOnLine(sketch: Sketch, point: Point, line: Line, letter: string): Point {
  const foot = sketch.point(footOnLine(line, point.at), letter);
  sketch.join('helper', ...line, foot);
  sketch.join('helper', point, foot);
  sketch.markRightAngle(point, foot, farthest(line, foot));
  return foot;
}

export const footSentence = (point: Point, line: Line, foot: Point): Phrase =>
  phrase('measure.footOnLine', { point: names(point), line: names(...line), foot: names(foot) });

/** Draws the perpendicular from a point off a plane, and says where its foot is. */
export function dropOnPlane(sketch: Sketch, point: Point, plane: Plane, letter: string): Point {
  const foot = sketch.point(footOnPlane(plane, point.at), letter);
  sketch.join('helper', point, foot);
  sketch.say(
    phrase('measure.footOnPlane', { point: names(point), plane: names(...plane), foot: names(foot) }),
    placeBetween(sketch, foot),
  );
  return foot;
}

/** Works out the length of the perpendicular from a point to a plane. */
export function findHeight(sketch: Sketch, point: Point, foot: Point, [a, b, c]: Plane): void {
  const sides: [Line, Line] = [
    [a, b],
    [a, c],
  ];
  findPerpendicular(sketch, [point, foot], sides, [a, point]);
}
