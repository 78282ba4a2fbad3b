import { Vector3 } from 'three';

import { hiddenShares } from '../../src/drawing/hiddenShares';
import { modelFigure } from '../../src/geometry/model/modelFigure';
import { valuesOf } from '../../src/geometry/solids/formulas';
import { DEFAULT_GORES, type GoreCount } from '../../src/geometry/unfolding/gores';
import { openedBy } from '../../src/geometry/unfolding/opening';
import { unfolderOf } from '../../src/geometry/unfolding/unfold';
import { readSize } from '../../src/reading/readSize';
import { printed, sizesIn, solidIn, type SolidQuestion } from './format';
import { trianglesOf } from './triangles';

/** The questions that the free viewer answers. */
export function typed({ text }: { text: string }) {
  const reading = readSize(text);
  return reading.ok
    ? { length: printed(reading.value) }
    : { error: reading.error, cause: reading.reason.key.split('.').pop() };
}

export function formulas(question: SolidQuestion) {
  const { kind, sizes } = sizesIn(question);
  return Object.fromEntries(Object.entries(valuesOf(kind, sizes)).map(([key, value]) => [key, printed(value)]));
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

export function unfolding(question: SolidQuestion & { t: number | string; gores?: GoreCount }) {
  const t = Number(question.t);
  if (!(t >= 0 && t <= 1)) throw new RangeError('t must lie in 0..1');
  const make = unfolderOf(solidIn(question), { lit: [], gores: question.gores ?? DEFAULT_GORES });
  if (!make) throw new RangeError(`A ${question.solid} cannot be laid flat`);
  const { surfaces } = make().at(openedBy(t));
  return { triangles: trianglesOf(surfaces).map((corners) => corners.map((corner) => corner.toArray())) };
}
