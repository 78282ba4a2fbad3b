import { minBy } from '../../figure/minBy';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { names } from '../construction/wording';
import type { Point } from '../model/types';
import { thetaIs } from './angle';
import { cosineAndSize } from './conclusion';
import { dropOnLine, farthest, footSentence } from './feet';
import type { WriteWorking } from './kinds';
import { clutterIn, placeBetween, placeOnLine } from './locating';
import { dihedralName, lineOf, type NamedLine } from './named';
import { drawHalfPlane } from './planes';
import { solveTriangle } from './triangle';

/** Drops both points on the edge, and slides one perpendicular along it to the other's foot. */
export function planeAngle(construction: Construction, edge: NamedLine, p: Point, q: Point): [Point, Point, Point] {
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

export const dihedralAngle: WriteWorking = (construction, points, outcome) => {
  const [p, a, b, q] = points;
  const dihedral = dihedralName(points);
  const angle = outcome.angle!;
  if (angle.sin.isZero()) {
    const values = { first: names(a, b, p), second: names(a, b, q), edge: names(a, b), theta: thetaIs(angle) };
    drawHalfPlane(construction, [a, b, p]);
    drawHalfPlane(construction, [a, b, q]);
    construction.join('accent', a, b);
    construction.say(phrase(angle.cos.sign() < 0 ? 'measure.oppositeHalves' : 'measure.sameHalf', values));
    return;
  }
  const [from, corner, to] = planeAngle(construction, [a, b], p, q);
  construction.join('accent', corner, from);
  construction.join('accent', corner, to);
  construction.markTheta(from.at, corner, to.at);
  construction.say(
    phrase('measure.isPlaneAngle', { angle: math`∠${names(from, corner, to)}`, dihedral, theta: math`θ` }),
  );
  solveTriangle(construction, from, corner, to, angle);
  construction.say(phrase('measure.soAngle', cosineAndSize(angle)));
};
