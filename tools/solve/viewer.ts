/** The questions that the free viewer answers. */
import { Vector3 } from 'three';

import { hiddenShares } from '../../src/drawing/hiddenShares';
import { modelFigure } from '../../src/geometry/model/modelFigure';
import { valuesOf } from '../../src/geometry/solids/formulas';
import type { Sizes } from '../../src/geometry/solids/types';
import { readSize } from '../../src/reading/readSize';
import { printed, sizesIn, solidIn, type SolidQuestion } from './format';

export { unfolding } from './unfolding';

export function typed({ text }: { text: string }) {
  const reading = readSize(text);
  return reading.ok
    ? { length: printed(reading.value) }
    : { error: reading.error, cause: reading.reason.key.split('.').pop() };
}

function printedAll(values: Sizes) {
  const answers: Record<string, unknown> = {};
  for (const key in values) answers[key] = printed(values[key]);
  return answers;
}

/** Where several solids fit the givens, the answer is of the first, and `fits` has the sizes of them all. */
export function formulas(question: SolidQuestion) {
  const { kind, sizes, fits } = sizesIn(question);
  const answers = printedAll(valuesOf(kind, sizes));
  return fits.length > 1 ? { ...answers, fits: fits.map(printedAll) } : answers;
}

export function hidden(question: SolidQuestion & { towardEye: [number, number, number] }) {
  const shares = hiddenShares(modelFigure(solidIn(question)), new Vector3(...question.towardEye));
  const edges = shares.filter(({ name, share }) => name.length === 2 && share > 0.5);
  const baseRim = shares.find(({ name }) => name.join() === 'O');
  return {
    hiddenEdges: edges.map(({ name }) => [...name].sort().join('-')).sort(),
    hiddenBaseRimDeg: baseRim && baseRim.share * 360,
  };
}
