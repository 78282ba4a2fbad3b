import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { shortForm } from '../../notation/quantity';
import { cheapest } from '../cheapest';
import { acuteAngle, supplement } from './angle';
import { dropOnLine, farthest, footSentence } from './feet';
import type { Outcome } from './outcome';
import { clutterIn, placeBetween, placeOnLine } from './placement';
import { drawHalfPlane } from './planes';
import type { Sketch } from './Sketch';
import { footOnLine, normalOf, squaredCosine, type Line, type Point } from './space';
import { solveTriangle } from './triangle';
import { names, thetaIs } from './wording';

/** Drops both points on the edge, and slides one perpendicular along it to the other's foot. */
function planeAngle(sketch: Sketch, edge: Line, p: Point, q: Point): [Point, Point, Point] {
  const clutter = clutterIn(sketch);
  const [first, second] = [p, q].map((point) => ({ point, foot: footOnLine(edge, point.at) }));
  const options = [
    { kept: first, moved: second },
    { kept: second, moved: first },
  ].map((option) => ({ ...option, end: option.kept.foot.add(option.moved.point.at.sub(option.moved.foot)) }));
  const { kept, moved, end } = cheapest(
    options,
    (each) => clutter(each.kept.foot.toVector3()) + clutter(each.end.toVector3()),
  );

  const corner = dropOnLine(sketch, kept.point, edge, 'H');
  sketch.say(footSentence(kept.point, edge, corner), placeOnLine(sketch, corner, edge));
  const foot = dropOnLine(sketch, moved.point, edge, 'K');
  const arm = sketch.point(end, 'N');
  if (foot === corner) {
    sketch.say(phrase('measure.sameFoot', { point: names(arm), line: names(...edge), foot: names(foot) }));
  } else {
    sketch.say(footSentence(moved.point, edge, foot), placeOnLine(sketch, foot, edge));
    sketch.say(
      phrase('measure.slide', {
        from: names(foot, moved.point),
        edge: names(...edge),
        to: names(corner, arm),
        perpendicular: math`${names(corner, arm)} ⊥ ${names(...edge)}`,
      }),
      placeBetween(sketch, arm),
    );
    sketch.markRightAngle(arm, corner, farthest(edge, corner));
  }
  drawHalfPlane(sketch, [...edge, kept.point], [corner]);
  drawHalfPlane(sketch, [...edge, moved.point], [corner, foot, arm]);
  return kept === first ? [p, corner, arm] : [arm, corner, q];
}

export function dihedralAngle(sketch: Sketch, [p, a, b, q]: readonly Point[]): Outcome {
  const dihedral = math`${names(p)}-${names(a, b)}-${names(q)}`;
  const headline = phrase('measure.dihedralAngleOf', { dihedral });
  // Both normals are the perpendiculars to the edge turned a quarter about it, so they make the same angle.
  const [first, second] = [normalOf([a, b, p]), normalOf([a, b, q])];
  const obtuse = first.dot(second).sign() < 0;
  const planesAngle = acuteAngle(squaredCosine(first, second));
  const angle = obtuse ? supplement(planesAngle) : planesAngle;
  if (first.cross(second).isZero()) {
    const values = { first: names(a, b, p), second: names(a, b, q), edge: names(a, b), theta: thetaIs(angle) };
    drawHalfPlane(sketch, [a, b, p]);
    drawHalfPlane(sketch, [a, b, q]);
    sketch.join('accent', a, b);
    sketch.say(phrase(obtuse ? 'measure.oppositeHalves' : 'measure.sameHalf', values));
    return { headline, note: phrase('measure.onePlane'), angle, planesAngle };
  }
  const [from, corner, to] = planeAngle(sketch, [a, b], p, q);
  sketch.join('accent', corner, from);
  sketch.join('accent', corner, to);
  sketch.markTheta(from.at, corner, to.at);
  sketch.say(phrase('measure.isPlaneAngle', { angle: math`∠${names(from, corner, to)}`, dihedral, theta: math`θ` }));
  solveTriangle(sketch, from, corner, to, angle);
  sketch.say(phrase('measure.soAngle', { cos: math`\cos θ = ${shortForm(angle.cos)}`, theta: thetaIs(angle) }));
  return { headline, note: obtuse ? phrase('measure.obtuseDihedral') : undefined, angle, planesAngle };
}
