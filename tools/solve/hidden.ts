import { Vector3 } from 'three';
import { hiddenShares } from '../../src/drawing/hiddenShares';
import { solidFigure } from '../../src/geometry/solids/solidFigure';
import { solidIn, type SolidQuestion } from './format';

export function hidden(question: SolidQuestion & { towardEye: [number, number, number] }) {
  const shares = hiddenShares(solidFigure(solidIn(question)), new Vector3(...question.towardEye));
  const edges = shares.filter(({ name, share }) => name.length === 2 && share > 0.5);
  const baseRim = shares.find(({ name }) => name.join() === 'O');
  return {
    hiddenEdges: edges.map(({ name }) => name.join('-')).sort(),
    hiddenBaseRimDeg: baseRim && baseRim.share * 360,
  };
}
