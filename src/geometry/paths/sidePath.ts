import { Real } from '../../exact/Real';
import { points } from '../../notation/expr';
import { math } from '../../notation/math';
import { failure, ok, phrase, type Result } from '../../notation/phrase';
import { equalities, inDegrees, shortForm } from '../../notation/quantity';
import { factor } from '../construction/wording';
import { freeLetters, letterFor, shareValue } from '../model/points';
import { generatrixOf, isCylinder } from '../model/revolved';
import type { Model, Revolved } from '../model/types';
import { Vector } from '../space/Vector';
import type { Ends, ShortestPath } from './ends';
import { onSector, type PathWorking } from './sectorWorking';
import { type Course, sideFigures } from './sideFigures';
import { isApex, type SidePoint, turnBetween, wrapped } from './sidePoints';

/** How a path on a round side goes, where not simply the short way round. */
export interface Way {
  /** It goes anticlockwise to the finish, and this many whole turns further. */
  turns?: number;
  /** The finish is on the inner wall of a cylinder that has no top. */
  inside?: boolean;
}

function onRectangle({ body, from, far }: Course, turn: Real, rise: Real): PathWorking {
  const name = points(from.name, far);
  const circumference = body.baseRadius.mul(2).mul(Real.PI);
  const arc = circumference.mul(turn).div(360);
  const length = rise.square().add(arc.square()).sqrt();
  const layout = phrase('path.steps.rectangle', {
    circumference: shortForm(circumference),
    turn: shortForm(inDegrees(turn)),
    across: math`\frac{${turn}}{360}×${factor(circumference)} = ${arc}`,
  });
  const last = rise.isZero()
    ? phrase('path.steps.level', { length: math`${name} = ${arc}` })
    : phrase('path.steps.pythagoras', {
        rise: math`${rise}`,
        length: equalities(name, math`\sqrt{${rise}^2+${arc}^2}`, shortForm(length)),
      });
  return { length, steps: [layout, last] };
}

function work(model: Model, course: Course): Result<PathWorking, 'noStraightLine'> {
  const { body, from, to, inside, far } = course;
  const generatrix = generatrixOf(body);
  const rise = (inside ? Real.of(2).sub(to.share) : to.share).sub(from.share).abs().mul(generatrix);
  if (course.turn === 0) {
    const length = math`${points(from.name, far)} = ${rise}`;
    return ok({ length: rise, steps: [phrase('path.steps.generatrix', { length })] });
  }
  const turn = shareValue(Math.abs(course.turn).toFixed(9));
  if (isCylinder(body)) return ok(onRectangle(course, turn, rise));
  const free = freeLetters(model, [course.apex]);
  return onSector(course, turn, generatrix, free.includes('H') ? 'H' : free[0]);
}

/** The shortest way between two places that keeps to the side of a cylinder, a cone or a conical frustum. */
export function sidePath(
  model: Model,
  body: Revolved,
  ends: Ends<SidePoint>,
  { turns, inside = false }: Way,
): Result<ShortestPath, 'noStraightLine' | 'unsupported'> {
  const { from, to } = ends;
  if (inside && !isCylinder(body)) return failure('unsupported', phrase('path.noCup'));
  const endsAtApex = isApex(body, from) || isApex(body, to);
  if (turns && endsAtApex) return failure('noStraightLine', phrase('path.noTurnAtApex'));
  const turn =
    turns === undefined || endsAtApex ? turnBetween(body, ends) : wrapped(to.angle - from.angle) + 360 * turns;
  const isMirrored = inside && !to.share.equals(1);
  const isCopy = turn !== 0 && from.name === to.name;
  const far = isMirrored || isCopy ? `${to.name}′` : to.name;
  const apexAt = new Vector(0, 0, body.height.mul(body.baseRadius).div(body.baseRadius.sub(body.topRadius)));
  const middle = (isApex(body, from) ? to : from).angle + turn / 2;
  const course = { body, from, to, middle, turn, inside, far, apex: letterFor(model, apexAt, 'P') };

  const working = work(model, course);
  if (!working.ok) return working;
  const { length, steps } = working.value;
  const values = { point: points(to.name), image: points(far) };
  const first = far === to.name ? [] : [phrase(isMirrored ? 'path.steps.mirror' : 'path.steps.copy', values)];
  return ok({ length, steps: [...first, ...steps], figures: () => sideFigures(model, course, length) });
}
