import type { Model } from '../../src/geometry/model/types';
import { cutsLeft, edgeOf } from '../../src/geometry/unfolding/cuts';
import { netPlan } from '../../src/geometry/unfolding/netPlan';
import { openedBy } from '../../src/geometry/unfolding/opening';
import { DEFAULT_GORES, type GoreCount, unfolderOf } from '../../src/geometry/unfolding/unfold';
import { solidIn, type SolidQuestion } from './format';
import { trianglesOf } from './triangles';

/** What the screen says of the cuts. It would pass over those that do not fit, and here they are refused. */
function verdictOn({ body, pose }: Model, cuts: string[]) {
  if (body.kind !== 'polyhedron') throw new RangeError('Only a polyhedron has edges to cut');
  if (!Array.isArray(cuts)) throw new RangeError('cuts must be a list of edges');
  const unknown = cuts.find((key) => !edgeOf(body, key));
  if (unknown !== undefined) throw new RangeError(`There is no edge ${unknown}`);
  const plan = netPlan(body, pose, cuts);
  if (!plan.isOwn) throw new RangeError('These cuts part the surface in two');
  return { cutsLeft: cutsLeft(body, plan.cuts), overlaps: Boolean(plan.lie?.overlaps.length) };
}

export function unfolding(question: SolidQuestion & { t: number | string; gores?: GoreCount; cuts?: string[] }) {
  const { gores = DEFAULT_GORES, cuts } = question;
  const t = Number(question.t);
  if (!(t >= 0 && t <= 1)) throw new RangeError('t must lie in 0..1');
  const solid = solidIn(question);
  const verdict = cuts && verdictOn(solid, cuts);
  const make = unfolderOf(solid, { lit: [], gores, cuts });
  if (!make) throw new RangeError(`A ${question.solid} cannot be laid flat`);
  const { surfaces } = make().at(openedBy(t));
  return { triangles: trianglesOf(surfaces).map((corners) => corners.map((corner) => corner.toArray())), ...verdict };
}
