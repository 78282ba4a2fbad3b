/** The few lines that lead from a flat net to its formulas. They hold no values, so they give no answer away. */
import type { zh } from '../../locales/zh';
import type { Expr } from '../../notation/expr';
import { math, readMath } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import type { Polyhedron } from '../model/Polyhedron';
import type { Revolved } from '../model/types';
import type { Solid } from '../solids/registry';
import type { Sizes } from '../solids/types';
import { TAGS } from './following';

export interface Reason {
  /** What is seen on the net. */
  says: Phrase;
  /** What follows from it. */
  formula: Expr;
  /** The tags of the parts that it speaks of. */
  lights: string[];
}

type Key = keyof (typeof zh)['unfolding']['why'];

const EVERY_FACE = ['base', 'top', 'side'];
const BOTH_RIMS = [TAGS.baseRim, TAGS.topRim];

const reason = (key: Key, formula: Expr, lights: string[], values?: Phrase['values']): Reason => ({
  says: phrase(`unfolding.why.${key}`, values),
  formula,
  lights,
});

function roundReasons({ baseRadius, topRadius }: Revolved): Reason[] {
  if (topRadius.equals(baseRadius)) {
    return [
      reason('rectangleLength', math`C = 2πr`, BOTH_RIMS),
      reason('rectangleWidth', math`l = h`, [TAGS.lateral]),
      reason('rectangleArea', math`S = 2πr·h`, ['side']),
    ];
  }
  if (topRadius.isZero()) {
    return [
      reason('sectorArc', math`C = 2πr`, [TAGS.baseRim]),
      reason('sectorArea', math`S = \frac{1}{2}·2πr·l = πrl`, ['side', TAGS.lateral]),
      reason('sectorAngle', math`θ = 360°·\frac{2πr}{2πl} = 360°·\frac{r}{l}`, [TAGS.angle]),
    ];
  }
  const difference = baseRadius.compare(topRadius) > 0 ? math`R−r` : math`r−R`;
  return [
    reason('ringArcs', math`C = 2πR, C′ = 2πr`, BOTH_RIMS),
    reason('ringArea', math`S = \frac{1}{2}(2πR+2πr)l = π(R+r)l`, ['side']),
    reason('ringAngle', math`θ = 360°·\frac{${difference}}{l}`, [TAGS.angle, TAGS.lateral]),
  ];
}

/** A solid is known here by the letters of its sizes, since those are what its formulas are written in. */
function regularReasons({ faces }: Polyhedron, { a, b, c, h }: Partial<Sizes>): Reason[] {
  if (!a) return [];
  const sides = faces.filter(({ region }) => region === 'side').length;
  const hasTop = faces.some(({ region }) => region === 'top');
  const count = { faces: readMath(String(h ? sides : faces.length)) };
  if (c) {
    return [
      reason('threeRectangles', math`ab, ac, bc`, ['base', TAGS.firstSide, TAGS.secondSide]),
      reason('oppositeFaces', math`S = 2(ab+bc+ac)`, EVERY_FACE),
    ];
  }
  if (!h) {
    return hasTop
      ? [reason('square', math`S_1 = a^2`, [TAGS.firstSide]), reason('allFaces', math`S = 6a^2`, EVERY_FACE, count)]
      : [
          reason('equilateral', math`S_1 = \frac{1}{2}a·\frac{\sqrt{3}}{2}a = \frac{\sqrt{3}}{4}a^2`, [TAGS.firstSide]),
          reason('allFaces', math`S = 4×\frac{\sqrt{3}}{4}a^2 = \sqrt{3}a^2`, EVERY_FACE, count),
        ];
  }
  if (hasTop && (!b || b.equals(a))) {
    return [
      reason('rectangle', math`S_1 = ah`, [TAGS.firstSide]),
      reason('perimeter', math`C = ${sides}a`, [TAGS.baseRim]),
      reason('prismArea', math`S = Ch = ${sides}ah`, ['side']),
    ];
  }
  const one = hasTop ? math`\frac{1}{2}(a+b)h′` : math`\frac{1}{2}ah′`;
  return [
    reason(hasTop ? 'trapezoid' : 'isosceles', math`S_1 = ${one}`, [TAGS.firstSide]),
    reason('allSides', math`S = ${sides}×${one}`, ['side'], count),
  ];
}

/** None for a sphere, whose net is an approximation, or for a figure from conditions, which has no formula. */
export function reasonsFor({ body, sizes }: Solid): Reason[] {
  if (body.kind === 'revolved') return roundReasons(body);
  return body.kind === 'polyhedron' ? regularReasons(body, sizes) : [];
}
