import { Real } from '../../exact/Real';
import { number } from '../../notation/expr';
import { math, readMath } from '../../notation/math';
import { type Finding, listOf, phrase, type Report } from '../../notation/phrase';
import { isJoined } from '../nets/cells';
import { EXTREMES, type Extremes } from './fromViews';
import { countOf, facesOf, footprintOf, frontOf, leftOf, PLACES, rangeOf, type Heights } from './stack';

const finding = (id: 'cubes' | 'surfaceArea' | 'exposedArea' | keyof Extremes, value: number): Finding => ({
  id,
  name: phrase(`stacks.findings.${id}`),
  quantity: { value: Real.of(value) },
});

export function stackReport(heights: Heights): Report {
  const count = countOf(heights);
  if (count === 0) return { headline: phrase('stacks.empty'), findings: [] };
  const { front, left, top } = facesOf(heights);
  const area = 2 * (front + left + top);
  const layers = PLACES.map((level) => heights.flat().filter((height) => height > level).length).filter(Boolean);
  const sum = layers.length > 1 ? readMath(`${layers.join('+')} = ${count}`) : number(count);
  return {
    findings: [finding('cubes', count), finding('surfaceArea', area), finding('exposedArea', area - top)],
    steps: [
      phrase('stacks.byLayers', { sum }),
      phrase('stacks.byDirections', {
        front: number(front),
        left: number(left),
        top: number(top),
        sum: math`(${front}+${left}+${top})×2 = ${area}`,
      }),
    ],
  };
}

/** A stack's heights in words, so that both stacks are told wherever only one is drawn. */
const rowsOf = (heights: Heights) =>
  listOf(
    heights
      .slice(...rangeOf(leftOf(heights)))
      .map((row) => readMath(`(${row.slice(...rangeOf(frontOf(heights))).join()})`)),
  );

export const extremesReport = (stacks: Extremes): Report => ({
  findings: EXTREMES.map((extreme) => finding(extreme, countOf(stacks[extreme]))),
  notes: [
    ...EXTREMES.map((extreme) => phrase(`stacks.ways.${extreme}`, { rows: rowsOf(stacks[extreme]) })),
    ...(isJoined(footprintOf(stacks.most)) && !isJoined(footprintOf(stacks.fewest)) ? [phrase('stacks.apart')] : []),
  ],
});
