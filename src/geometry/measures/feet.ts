import { type Phrase, phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { names } from '../construction/wording';
import type { Point } from '../model/types';
import { placeBetween, placeOnLine } from './locating';
import { lineOf, type NamedLine, type NamedPlane, planeOf, squaredLength } from './named';

export const farthest = (among: readonly Point[], from: Point): Point =>
  among.reduce((far, each) => (squaredLength(from, each).compare(squaredLength(from, far)) > 0 ? each : far));

/** Names the point where two lines meet, and extends them to it. */
export function meetingPoint(construction: Construction, first: NamedLine, second: NamedLine): Point {
  const point = construction.point(lineOf(first).nearestTo(lineOf(second)), 'Q');
  construction.join('helper', ...first, point);
  construction.join('helper', ...second, point);
  construction.say(
    phrase('measure.linesMeet', { first: names(...first), second: names(...second), point: names(point) }),
    placeOnLine(construction, point, first),
  );
  return point;
}

/** Draws the perpendicular from a point to a line, which is extended to the foot if need be. */
export function dropOnLine(construction: Construction, point: Point, line: NamedLine, letter: string): Point {
  const foot = construction.point(lineOf(line).project(point.at), letter);
  construction.join('helper', ...line, foot);
  construction.join('helper', point, foot);
  construction.markRightAngle(point, foot, farthest(line, foot));
  return foot;
}

export const footSentence = (point: Point, line: NamedLine, foot: Point): Phrase =>
  phrase('measure.footOnLine', { point: names(point), line: names(...line), foot: names(foot) });

/** Draws the perpendicular from a point off a plane, and says where its foot is. */
export function dropOnPlane(construction: Construction, point: Point, plane: NamedPlane, letter: string): Point {
  const foot = construction.point(planeOf(plane).project(point.at), letter);
  construction.join('helper', point, foot);
  construction.say(
    phrase('measure.footOnPlane', { point: names(point), plane: names(...plane), foot: names(foot) }),
    placeBetween(construction, foot),
  );
  return foot;
}

/** Names the point where a line meets a plane, and extends the line to it. */
export function intersectPlane(construction: Construction, line: NamedLine, plane: NamedPlane): Point {
  const point = construction.point(planeOf(plane).intersect(lineOf(line)), 'Q');
  construction.join('helper', ...line, point);
  construction.say(
    phrase('measure.lineMeetsPlane', { line: names(...line), plane: names(...plane), point: names(point) }),
    placeOnLine(construction, point, line),
  );
  return point;
}
