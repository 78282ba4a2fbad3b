import { Real } from '../../exact/Real';
import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { listOf, type Phrase, phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { lengthIs, names, triangleName } from '../construction/wording';
import type { Point } from '../model/types';
import { acuteAngle, type Angle, supplement } from './angle';
import { cosineAndSize } from './conclusion';
import { direction, squaredLength } from './named';

/** An angle with its corner in the middle. */
export type NamedAngle = [Point, Point, Point];

export const isObtuse = ([first, corner, last]: NamedAngle): boolean =>
  direction([corner, first])
    .dot(direction([corner, last]))
    .sign() < 0;

function reasoning(first: Point, corner: Point, last: Point, { cos }: Angle): Phrase {
  const angle = math`∠${names(first, corner, last)}`;
  const [a, b, c] = [squaredLength(corner, first), squaredLength(corner, last), squaredLength(first, last)];
  const [armA, armB, opposite] = [names(corner, first), names(corner, last), names(first, last)];
  if (a.add(b).equals(c)) {
    return phrase('measure.because', {
      cause: math`${armA}^2+${armB}^2 = ${opposite}^2`,
      effect: math`${angle} = 90°`,
    });
  }
  if (a.equals(b) && b.equals(c)) return phrase('measure.equilateral', { equation: math`${angle} = 60°` });
  if (a.add(c).equals(b) || b.add(c).equals(a)) {
    const [near, far] = a.compare(b) < 0 ? [first, last] : [last, first];
    const [leg, hypotenuse] = [names(corner, near), names(corner, far)];
    return phrase('measure.because', {
      cause: math`${leg}^2+${opposite}^2 = ${hypotenuse}^2`,
      effect: listOf([
        math`∠${names(corner, near, far)} = 90°`,
        math`\cos ${angle} = \frac{${leg}}{${hypotenuse}} = ${cos}`,
      ]),
    });
  }
  return phrase('measure.cosineRule', {
    equation: math`\cos ${angle} = \frac{${armA}^2+${armB}^2−${opposite}^2}{2${armA}·${armB}} = ${cos}`,
  });
}

/** Closes the triangle on an angle, and works that angle out from the three sides. */
export function solveTriangle(
  construction: Construction,
  first: Point,
  corner: Point,
  last: Point,
  angle: Angle,
): void {
  construction.join('helper', first, last);
  construction.say(
    phrase('measure.sides', {
      triangle: triangleName(first, corner, last),
      sides: listOf([lengthIs(corner, first), lengthIs(corner, last), lengthIs(first, last)]),
    }),
  );
  construction.say(reasoning(first, corner, last, angle));
}

/** Draws a triangle, works out the sine of one angle, and returns its symbol. A right angle needs none. */
export function findSine(construction: Construction, first: Point, corner: Point, last: Point): Expr | null {
  const acute = acuteAngle(direction([corner, first]).squaredCosineTo(direction([corner, last])));
  construction.join('helper', corner, first);
  construction.join('helper', corner, last);
  solveTriangle(construction, first, corner, last, isObtuse([first, corner, last]) ? supplement(acute) : acute);
  if (acute.cos.isZero()) return null;
  const sine = math`\sin ∠${names(first, corner, last)}`;
  construction.say(phrase('measure.so', { equation: math`${sine} = ${acute.sin}` }));
  return sine;
}

/** Works out and marks θ, which is the triangle's angle or, if that is obtuse, its supplement. */
export function findAcuteAngle(construction: Construction, triangle: NamedAngle, angle: Angle): void {
  const [arm, corner, end] = triangle;
  const obtuse = isObtuse(triangle);
  solveTriangle(construction, arm, corner, end, obtuse ? supplement(angle) : angle);
  construction.say(phrase(obtuse ? 'measure.takeSupplement' : 'measure.soAngle', cosineAndSize(angle)));
  const side = obtuse ? { name: '', at: corner.at.lerp(arm.at, Real.ratio(-1, 3)) } : arm;
  construction.join('helper', side, corner);
  construction.markTheta(side.at, corner, end.at);
}
