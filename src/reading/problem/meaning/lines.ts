/** The nouns for lines that are no edges: heights, bisectors and the like. */
import { isRegular } from '../../../geometry/conditions/solids';
import { equal, lengthOf, midpoint } from '../../../geometry/conditions/terms';
import type { Pair } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import { flatOf, letter } from './circles';
import type { Context } from './Context';
import { isBase } from './faces';
import { byName, type Meaning, namedSegment, ofEach, type PartMeaning } from './names';
import { axisOf, revolvedIn } from './roundParts';
import { solidMeasure } from './sizes';
import { endsOf, exactly, lettersOf, need, only, type Thing } from './things';

const extended =
  (extent: 'line' | 'ray' | 'extension'): Meaning =>
  (context, { names }, owners) => {
    const lines = names.length > 0 ? names.map((name) => byName(context, name)) : owners;
    need(lines.length > 0);
    return lines.map((line) => ({ kind: 'line', ends: endsOf(line), extent }));
  };

/** Says that a segment falls from its first end, or from the given one, at right angles onto a line or plane. */
function drop(context: Context, name: string, on: PointId[], top?: PointId): Thing {
  const ids = exactly(2, name);
  const from = top ?? (context.knows(ids[0]) && !on.includes(ids[0]) ? ids[0] : ids[1]);
  const foot = only(ids.filter((id) => id !== from));
  context.add(on.includes(foot) ? { kind: 'perpendicular', of: [ids, on] } : { kind: 'foot', point: foot, from, on });
  return namedSegment(context, name);
}

const height: PartMeaning = (context, owner, name) => {
  if (owner?.kind === 'line') return name ? drop(context, name, owner.ends) : undefined;
  if (owner?.kind === 'plane') {
    // After a trapezoid, or straight after a side face, 高 may as well be its own as the solid's.
    need(owner !== context.said.topics[0] || isBase(context, owner));
    need(!context.shapesOf(owner.points).some((shape) => /trapezoid/i.test(shape)));
  }
  if (owner?.kind !== 'solid') return undefined;
  const { spec } = owner;
  const revolved = revolvedIn(owner);
  if (revolved) return axisOf(context, revolved, name);
  if (!('base' in spec)) return undefined;
  if (!name) return { ...solidMeasure(context, spec, 'height'), line: { is: 'height', of: spec } };
  const ids = exactly(2, name);
  const top =
    spec.kind !== 'pyramid'
      ? ids.find((id) => spec.top.includes(id))
      : ids.includes(spec.apex)
        ? spec.apex
        : letter(context, spec.apex, ids[0]);
  return top ? drop(context, name, spec.base, top) : undefined;
};

const slantHeight: PartMeaning = (context, owner, name) => {
  if (owner?.kind !== 'solid' || !isRegular(owner.spec)) return undefined;
  const { spec } = owner;
  if (!name) return { ...solidMeasure(context, spec, 'slantHeight'), line: { is: 'slant', of: spec } };
  // Only the picture says on which face it lies, so no more is kept than its length.
  const line = namedSegment(context, name);
  const foot = only(endsOf(line).filter((id) => !context.knows(id)));
  need(spec.kind === 'pyramid');
  context.add({ kind: 'on', point: foot, place: 'plane', of: spec.base });
  context.add(equal(lengthOf(...endsOf(line)), solidMeasure(context, spec, 'slantHeight').term));
  return line;
};

export function bisectAngle(context: Context, ends: Pair, whole: Thing): void {
  need(whole.kind === 'value' && typeof whole.term === 'object' && whole.term.kind === 'angle');
  const [first, vertex, second] = whole.term.of;
  const tip = only(ends.filter((id) => id !== vertex));
  const half = { kind: 'angle', of: [first, vertex, tip] } satisfies typeof whole.term;
  context.add(
    { kind: 'coplanar', of: [first, vertex, second, tip] },
    equal(half, { kind: 'angle', of: [tip, vertex, second] }),
    { kind: 'oppositeSides', points: [first, second], of: [vertex, tip] },
    { kind: 'less', of: [half, '90'] },
  );
}

const commonLine: Meaning = (context, { names: [name] }, owners) => {
  const last = context.conditions.at(-1);
  const planes =
    owners.length === 0 && last?.kind === 'perpendicular' ? last.of : owners.map((owner) => flatOf(context, owner));
  need(planes.length === 2 && planes.every(({ length }) => length > 2));
  const isLettered = name !== undefined && lettersOf(name).length > 0;
  const shared = isLettered ? exactly(2, name) : planes[0].filter((id) => planes[1].includes(id));
  const ends: Pair = [shared[0] ?? context.helper('K'), shared[1] ?? context.helper('L')];
  for (const id of ends) {
    for (const of of planes) if (!of.includes(id)) context.add({ kind: 'on', point: id, place: 'plane', of });
  }
  // Any distance would do to keep a helper off the other end.
  if (shared.length < 2) context.add(equal(lengthOf(...ends), lengthOf(planes[0][0], planes[0][1])));
  const line: Thing = { kind: 'line', ends, extent: 'line' };
  if (name && !isLettered) context.define(name, line);
  return [line];
};

const vector: Meaning = (context, { names }) => {
  const meant = byName(context, only(names));
  if (meant.kind === 'vector' || (meant.kind === 'value' && meant.fresh)) return [meant];
  const [from, to] = endsOf(meant);
  return [{ kind: 'vector', sum: [{ from, to }] }];
};

export const LINE_NOUNS = {
  line: extended('line'),
  ray: extended('ray'),
  extension: extended('extension'),
  backExtension: ofEach((_, owner) =>
    owner?.kind === 'line' ? { ...owner, ends: [owner.ends[1], owner.ends[0]], extent: 'extension' } : undefined,
  ),
  vector,
  commonLine,
  height: ofEach(height),
  slantHeight: ofEach(slantHeight),
  bisector: ofEach((context, owner, name) => {
    if (owner?.kind !== 'value' || !name) return undefined;
    const line = namedSegment(context, name);
    bisectAngle(context, endsOf(line), owner);
    return line;
  }),
  median: ofEach((context, owner, name) => {
    if (owner?.kind !== 'line' || !name) return undefined;
    context.add(midpoint(exactly(2, name)[1], ...owner.ends));
    return namedSegment(context, name);
  }),
};
