import { Exact } from '../../exact/Exact';
import { math } from '../../notation/math';
import { phrase, type Phrase } from '../../notation/phrase';
import { shortForm } from '../../notation/quantity';
import { cheapest } from '../cheapest';
import { acuteAngle, type Angle } from './angle';
import { dropOnPlane, farthest, findHeight } from './feet';
import type { Outcome } from './outcome';
import { clutterIn, OUTSIDE, placeOnLine } from './placement';
import { drawPlane } from './planes';
import type { Sketch } from './Sketch';
import { direction, footOnPlane, liesIn, meetPlane, normalOf, squaredCosine } from './space';
import type { Line, Plane, Point } from './space';
import { lengthIs, names, thetaIs } from './wording';

const namesOf = (line: Line, plane: Plane) => ({ line: names(...line), plane: names(...plane) });

function level(sketch: Sketch, line: Line, plane: Plane, angle: Angle): Phrase {
  const zero = phrase('measure.zeroByRule', { theta: thetaIs(angle) });
  if (liesIn(plane, line[0])) {
    const note = phrase('measure.lineInPlane', namesOf(line, plane));
    drawPlane(sketch, plane, line);
    sketch.say(note, zero);
    return note;
  }
  const from = dropOnPlane(sketch, line[0], plane, 'H');
  const to = dropOnPlane(sketch, line[1], plane, 'K');
  drawPlane(sketch, plane, [from, to]);
  sketch.join('helper', from, to);
  sketch.markRightAngle(line[0], from, to);
  sketch.markRightAngle(line[1], to, from);
  const parallel = math`${names(...line)} ∥ ${names(from, to)}`;
  sketch.say(phrase('measure.parallelToProjection', { ...namesOf(line, plane), parallel }), zero);
  return phrase('measure.lineParallelToPlane', namesOf(line, plane));
}

/** Names the point where a line meets a plane, and extends the line to it. */
function pierce(sketch: Sketch, line: Line, plane: Plane): Point {
  const point = sketch.point(meetPlane(plane, line[0].at, direction(line)), 'Q');
  sketch.join('helper', ...line, point);
  sketch.say(
    phrase('measure.lineMeetsPlane', { ...namesOf(line, plane), point: names(point) }),
    placeOnLine(sketch, point, line),
  );
  return point;
}

function upright(sketch: Sketch, line: Line, plane: Plane, angle: Angle): Phrase {
  const foot = pierce(sketch, line, plane);
  const [a, b, c] = plane;
  const inPlane = farthest(plane, foot);
  drawPlane(sketch, plane, [foot]);
  sketch.join('helper', a, b);
  sketch.join('helper', a, c);
  sketch.join('helper', foot, inPlane);
  sketch.markTheta(farthest(line, foot).at, foot, inPlane.at);
  sketch.say(
    phrase('measure.perpendicularToTwo', {
      ...namesOf(line, plane),
      toFirst: math`${names(...line)} ⊥ ${names(a, b)}`,
      toSecond: math`${names(...line)} ⊥ ${names(a, c)}`,
      first: names(a, b),
      second: names(a, c),
      theta: thetaIs(angle),
    }),
  );
  return phrase('measure.linePerpendicularToPlane', namesOf(line, plane));
}

function slanted(sketch: Sketch, line: Line, plane: Plane, angle: Angle): undefined {
  const corner = pierce(sketch, line, plane);
  const clutter = clutterIn(sketch);
  const far = farthest(line, corner);
  const ends = [far, ...line.filter((end) => end !== corner && end !== far)];
  // The farther end gives the larger triangle, unless only the other's foot lies within the solid.
  const top = cheapest(ends, ({ at }) => Number(clutter(footOnPlane(plane, at).toVector3()) >= OUTSIDE));
  const foot = dropOnPlane(sketch, top, plane, 'H');
  drawPlane(sketch, plane, [corner, foot]);
  sketch.join('helper', corner, foot);
  sketch.markRightAngle(top, foot, corner);
  sketch.markTheta(top.at, corner, foot.at);
  sketch.say(
    phrase('measure.projection', {
      ...namesOf(line, plane),
      projection: names(corner, foot),
      angle: math`∠${names(top, corner, foot)}`,
      theta: math`θ`,
    }),
  );
  findHeight(sketch, top, foot, plane);
  sketch.say(
    phrase('measure.sineInTriangle', {
      triangle: names(top, foot, corner),
      hypotenuse: lengthIs(top, corner),
      sin: math`\sin θ = \frac{${names(top, foot)}}{${names(top, corner)}} = ${shortForm(angle.sin)}`,
      theta: thetaIs(angle),
    }),
  );
}

export function linePlaneAngle(sketch: Sketch, [a, b, c, d, e]: readonly Point[]): Outcome {
  const line: Line = [a, b];
  const plane: Plane = [c, d, e];
  const squaredSin = squaredCosine(direction(line), normalOf(plane));
  const angle = acuteAngle(Exact.ONE.sub(squaredSin));
  const construct = squaredSin.isZero() ? level : squaredSin.equals(1) ? upright : slanted;
  sketch.join('accent', a, b);
  const note = construct(sketch, line, plane, angle);
  return { headline: phrase('measure.linePlaneAngleOf', namesOf(line, plane)), note, angle };
}
