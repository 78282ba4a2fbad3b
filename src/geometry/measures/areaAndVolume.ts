import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { names, triangleName } from '../construction/wording';
import { polygonArea } from '../space/polygon';
import { conclusion } from './conclusion';
import type { WriteWorking } from './kinds';
import { direction, type NamedPlane, planeOf } from './named';
import { isEvident, standings } from './perpendicular';
import { constructHeight } from './planeDistances';
import { drawMeasured } from './planes';
import { findSine } from './triangle';

/** Solves a triangle, at its right angle if it has one, and returns the formula that then gives its area. */
function areaFormula(construction: Construction, [a, b, c]: NamedPlane): Expr {
  const angles: NamedPlane[] = [
    [b, a, c],
    [a, b, c],
    [a, c, b],
  ];
  const isRight = ([first, corner, last]: NamedPlane) =>
    direction([corner, first]).isPerpendicularTo(direction([corner, last]));
  const [first, corner, last] = angles.find(isRight) ?? angles[0];
  const sine = findSine(construction, first, corner, last);
  const halfProduct = math`\frac{1}{2}${names(corner, first)}·${names(corner, last)}`;
  return sine ? math`${halfProduct}·${sine}` : halfProduct;
}

export const area: WriteWorking = (construction, [a, b, c], outcome) => {
  drawMeasured(construction, [a, b, c]);
  construction.say(conclusion(outcome, math`S`, areaFormula(construction, [a, b, c])));
};

export const volume: WriteWorking = (construction, corners, outcome) => {
  drawMeasured(construction, corners);
  if (outcome.volume!.isZero()) return construction.say(outcome.note, conclusion(outcome, math`V`));
  const ways = standings(corners);
  const { apex, base } = ways.find((way) => isEvident(construction, planeOf(way.base).normal)) ?? ways[0];
  const formula = areaFormula(construction, base);
  construction.say(
    phrase('measure.baseArea', {
      triangle: triangleName(...base),
      equation: math`S = ${formula} = ${polygonArea(base.map(({ at }) => at))}`,
    }),
  );
  const foot = constructHeight(construction, apex, base);
  construction.say(conclusion(outcome, math`V`, math`\frac{1}{3}S·${names(apex, foot)}`));
};
