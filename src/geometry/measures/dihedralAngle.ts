import { minBy } from '../../figure/minBy';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { names } from '../construction/wording';
import type { Point } from '../model/types';
import { acuteAngle, supplement, thetaIs } from './angle';
import { dropOnLine, farthest, footSentence } from './feet';
import type { Outcome } from './kinds';
import { clutterIn, placeBetween, placeOnLine } from './locating';
import { lineOf, type NamedLine, planeOf } from './named';
import { drawHalfPlane } from './planes';
import { solveTriangle } from './triangle';

/** Drops both points on the edge, and slides one perpendicular along it to the other's foot. */
function planeAngle(construction: Construction, edge: NamedLine, p: Point, q: Point): [Point, Point, Point] {
  const clutter = clutterIn(construction);
  const [first, second] = [p, q].map((point) => ({ point, foot: lineOf(edge).project(point.at) }));
  const options = [
    { kept: first, moved: second },
    { kept: second, moved: first },
  ].map((option) => ({ ...option, end: option.kept.foot.add(option.moved.point.at.sub(option.moved.foot)) }));
  const { kept, moved, end } = minBy(
    options,
    (each) => clutter(each.kept.foot.toVector3()) + clutter(each.end.toVector3()),
  );

  const corner = dropOnLine(construction, kept.point, edge, 'H');
  construction.say(footSentence(kept.point, edge, corner), placeOnLine(construction, corner, edge));
  const foot = dropOnLine(construction, moved.point, edge, 'K');
  const arm = construction.point(end, 'N');
  if (foot === corner) {
    construction.say(phrase('measure.sameFoot', { point: names(arm), line: names(...edge), foot: names(foot) }));
  } else {
    construction.say(footSentence(moved.point, edge, foot), placeOnLine(construction, foot, edge));
    construction.say(
      phrase('measure.slide', {
        from: names(foot, moved.point),
        edge: names(...edge),
        to: names(corner, arm),
        perpendicular: math`${names(corner, arm)} ⊥ ${names(...edge)}`,
      }),
      placeBetween(construction, arm),
    );
    construction.markRightAngle(arm, corner, farthest(edge, corner));
  }
  drawHalfPlane(construction, [...edge, kept.point], [corner]);
  drawHalfPlane(construction, [...edge, moved.point], [corner, foot, arm]);
  return kept === first ? [p, corner, arm] : [arm, corner, q];
}

export function dihedralAngle(construction: Construction, [p, a, b, q]: readonly Point[]): Outcome {
  const dihedral = math`${names(p)}-${names(a, b)}-${names(q)}`;
  const headline = phrase('measure.dihedralAngleOf', { dihedral });
  // Both normals are the perpendiculars to the edge turned a quarter about it, so they make the same angle.
  const [first, second] = [planeOf([a, b, p]).normal, planeOf([a, b, q]).normal];
  const obtuse = first.dot(second).sign() < 0;
  const planesAngle = acuteAngle(first.squaredCosineTo(second));
  const angle = obtuse ? supplement(planesAngle) : planesAngle;
  if (first.cross(second).isZero()) {
    const values = { first: names(a, b, p), second: names(a, b, q), edge: names(a, b), theta: thetaIs(angle) };
    drawHalfPlane(construction, [a, b, p]);
    drawHalfPlane(construction, [a, b, q]);
    construction.join('accent', a, b);
    construction.say(phrase(obtuse ? 'measure.oppositeHalves' : 'measure.sameHalf', values));
    return { headline, note: phrase('measure.onePlane'), angle, planesAngle };
  }
  const [from, corner, to] = planeAngle(construction, [a, b], p, q);
  construction.join('accent', corner, from);
  construction.join('accent', corner, to);
  construction.markTheta(from.at, corner, to.at);
  construction.say(
    phrase('measure.isPlaneAngle', { angle: math`∠${names(from, corner, to)}`, dihedral, theta: math`θ` }),
  );
  solveTriangle(construction, from, corner, to, angle);
  construction.say(phrase('measure.soAngle', { cos: math`\cos θ = ${angle.cos}`, theta: thetaIs(angle) }));
  return { headline, note: obtuse ? phrase('measure.obtuseDihedral') : undefined, angle, planesAngle };
}
