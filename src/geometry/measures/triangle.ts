import { math } from '../../notation/math';
import { phrase, type Phrase } from '../../notation/phrase';
import { shortForm } from '../../notation/quantity';
import type { Angle } from './angle';
import type { Construction } from './Construction';
import { squaredLength, type Point } from './space';
import { lengthIs, listOf, names } from './wording';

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
        math`\cos ${angle} = \frac{${leg}}{${hypotenuse}} = ${shortForm(cos)}`,
      ]),
    });
  }
  return phrase('measure.cosineRule', {
    equation: math`\cos ${angle} = \frac{${armA}^2+${armB}^2−${opposite}^2}{2${armA}·${armB}} = ${shortForm(cos)}`,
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
      triangle: names(first, corner, last),
      sides: listOf([lengthIs(corner, first), lengthIs(corner, last), lengthIs(first, last)]),
    }),
  );
  construction.say(reasoning(first, corner, last, angle));
}
