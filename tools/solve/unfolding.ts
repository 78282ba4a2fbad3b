import { openedBy } from '../../src/geometry/unfolding/opening';
import { DEFAULT_GORES, unfolderOf, type GoreCount } from '../../src/geometry/unfolding/unfold';
import { solidIn, type SolidQuestion } from './format';
import { trianglesOf } from './triangles';

export function unfolding(question: SolidQuestion & { t: number | string; gores?: GoreCount }) {
  const t = Number(question.t);
  if (!(t >= 0 && t <= 1)) throw new RangeError('t must lie in 0..1');
  const make = unfolderOf(solidIn(question), { lit: [], gores: question.gores ?? DEFAULT_GORES });
  if (!make) throw new RangeError(`A ${question.solid} cannot be laid flat`);
  const { surfaces } = make().at(openedBy(t));
  return { triangles: trianglesOf(surfaces).map((corners) => corners.map((corner) => corner.toArray())) };
}
