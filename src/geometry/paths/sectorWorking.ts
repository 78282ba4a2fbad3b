/** The length of a straight line on the sector of a cone, or on the ring sector of its frustum. */
import { cosDegrees, sinDegrees } from '../../exact/angles';
import type { Real } from '../../exact/Real';
import { points } from '../../notation/expr';
import { math } from '../../notation/math';
import { failure, ok, type Phrase, phrase, type Result } from '../../notation/phrase';
import { equalities, inDegrees, shortForm } from '../../notation/quantity';
import type { ShortestPath } from './ends';
import type { Course } from './sideFigures';

export type PathWorking = Pick<ShortestPath, 'length' | 'steps'>;

/** A triangle by the letters of its apex, its two other corners and a spare one for a foot. */
interface Triangle {
  letters: [apex: string, near: string, far: string, foot: string];
  /** From the apex to the near and the far corner. */
  sides: Real[];
  degrees: Real;
}

/** The third side, by right triangles wherever the angle allows: the law of cosines comes only in high school. */
function thirdSide({ letters: [P, near, far, H], sides, degrees }: Triangle): { length: Real; step: Phrase } {
  // A is the end that is nearer to the apex, so only there can the triangle have a right angle.
  const isInOrder = sides[0].compare(sides[1]) <= 0;
  const [A, B] = isInOrder ? [near, far] : [far, near];
  const [a, b] = isInOrder ? sides : [sides[1], sides[0]];
  const [PA, PB, PH, AH, BH] = [points(P, A), points(P, B), points(P, H), points(A, H), points(B, H)];
  const AB = points(near, far);
  const cos = cosDegrees(degrees);
  const halfBase = a.mul(sinDegrees(degrees.div(2)));
  const length = a.equals(b) ? halfBase.mul(2) : a.square().add(b.square()).sub(a.mul(b).mul(2).mul(cos)).sqrt();
  const by = (key: Phrase['key'], rule: typeof AB, values: Phrase['values'] = {}) => ({
    length,
    step: phrase(key, { ...values, length: equalities(AB, rule, shortForm(length)) }),
  });
  if (cos.isZero()) return by('path.steps.rightAngle', math`\sqrt{${PA}^2+${PB}^2}`);
  if (a.equals(b) && degrees.equals(60))
    return by('path.steps.equilateral', PA, { triangle: math`△${points(P, A, B)}` });
  if (a.equals(b)) {
    return by('path.steps.isosceles', math`2${AH}`, {
      height: math`${PH} ⊥ ${AB}`,
      foot: points(H),
      half: equalities(AH, math`${PA}·\sin${shortForm(inDegrees(degrees.div(2)))}`, shortForm(halfBase)),
    });
  }
  if (!cos.exact)
    return by('path.steps.cosines', math`\sqrt{${PA}^2+${PB}^2−2${PA}·${PB}·\cos∠${points(near, P, far)}}`);
  const acute = cos.sign() < 0 ? degrees.neg().add(180) : degrees;
  const angle = shortForm(inDegrees(acute));
  if (b.mul(cos).equals(a)) {
    return by('path.steps.rightAtEnd', math`\sqrt{${PB}^2−${PA}^2}`, {
      side: math`${PB}·\cos${angle} = ${PA}`,
      height: math`${AB} ⊥ ${PA}`,
    });
  }
  return by('path.steps.byHeight', math`\sqrt{${AH}^2+${BH}^2}`, {
    height: math`${BH} ⊥ ${PA}`,
    foot: points(H),
    first: math`${BH} = ${PB}·\sin${angle} = ${b.mul(sinDegrees(acute))}`,
    second: math`${PH} = ${PB}·\cos${angle} = ${b.mul(cos.abs())}`,
    rest: math`${AH} = ${a.sub(b.mul(cos)).abs()}`,
  });
}

/** Whether a triangle's third side comes nearer to its apex than `radius`. */
function dipsWithin(radius: Real, { sides: [a, b], degrees }: Triangle, length: Real): boolean {
  const cos = cosDegrees(degrees);
  const footIsBetween = a.mul(cos).compare(b) < 0 && b.mul(cos).compare(a) < 0;
  return footIsBetween && a.mul(b).mul(sinDegrees(degrees)).compare(radius.mul(length)) < 0;
}

/** `turn` is how far round the path goes, in degrees, and `foot` is a free letter. */
export function onSector(
  course: Course,
  turn: Real,
  generatrix: Real,
  foot: string,
): Result<PathWorking, 'noStraightLine'> {
  const { body, from, to, apex, far } = course;
  const { baseRadius, topRadius } = body;
  const narrowing = baseRadius.sub(topRadius);
  const fromApex = (radius: Real) => radius.mul(generatrix).div(narrowing.abs());
  const triangle: Triangle = {
    letters: [apex, from.name, far, foot],
    sides: [from, to].map(({ share }) => fromApex(baseRadius.sub(narrowing.mul(share)))),
    degrees: turn.mul(narrowing.abs()).div(generatrix),
  };
  const [turned, spread] = [turn, triangle.degrees].map((each) => shortForm(inDegrees(each)));
  const radii = topRadius.isZero() ? math`r` : math`|R−r|`;
  const angle = math`∠${points(from.name, apex, far)} = \frac{${radii}}{l}×${turned} = ${spread}`;
  if (triangle.degrees.compare(180) >= 0) return failure('noStraightLine', phrase('path.tooWide', { angle }));
  const { length, step } = thirdSide(triangle);
  if (dipsWithin(fromApex(narrowing.sign() > 0 ? topRadius : baseRadius), triangle, length)) {
    return failure('noStraightLine', phrase('path.leavesRing'));
  }
  const layout = phrase(topRadius.isZero() ? 'path.steps.sector' : 'path.steps.ring', {
    apex: points(apex),
    generatrix: math`l = ${generatrix}`,
    first: math`${points(apex, from.name)} = ${triangle.sides[0]}`,
    second: math`${points(apex, far)} = ${triangle.sides[1]}`,
  });
  return ok({ length, steps: [layout, phrase('path.steps.sectorAngle', { turn: turned, angle }), step] });
}
