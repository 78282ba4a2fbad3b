import { math } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { lengthIs, listOf, names, triangleName } from '../construction/wording';
import type { Point } from '../model/types';
import type { Angle } from './angle';
import { squaredLength } from './named';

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
