/** The verbs that say how things lie to each other. */
import { equal, lengthOf } from '../../../geometry/conditions/terms';
import type { SolidSpec } from '../../../geometry/conditions/types';
import { flatOf } from './circles';
import type { Context } from './Context';
import { LINE_NOUNS } from './lines';
import { meetAt, place } from './points';
import { endsOf, exactly, idOf, need, only, spread, type Thing, unreadable } from './things';

export type Couple = readonly [Thing, Thing];

/** Who goes with whom: each subject with each object, or in turn, or with no object the subjects among themselves. */
export function couples(subjects: readonly Thing[], objects: readonly Thing[], inTurn?: boolean): Couple[] {
  if (objects.length === 0 && subjects.length === 2) return couples([subjects[0]], [subjects[1]]);
  const [left, right] = [spread(subjects), spread(objects)];
  if (inTurn && left.length > 1 && right.length > 1) {
    need(left.length === right.length);
    return left.map((thing, index) => [thing, right[index]]);
  }
  const found = left.flatMap((a, index) =>
    (right.length > 0 ? right : left.slice(index + 1)).map((b): Couple => [a, b]),
  );
  need(found.length > 0);
  return found;
}

export function relate(context: Context, kind: 'perpendicular' | 'parallel', [a, b]: Couple): void {
  const [first, second] = [flatOf(context, a), flatOf(context, b)];
  need(first.length > 1 && second.length > 1);
  context.add({ kind, of: [first, second] });
}

export function meet(context: Context, pairs: Couple[], at: readonly string[]): void {
  need(pairs.length === at.length);
  pairs.forEach((pair, index) => {
    const flats = pair.map((thing) => flatOf(context, thing));
    if (flats.some(({ length }) => length < 3)) meetAt(context, exactly(1, at[index])[0], flats);
    else LINE_NOUNS.commonLine(context, { kind: 'nominal', names: [at[index]], of: [] }, [...pair]);
  });
}

/** A point or a line on or in something. */
export function lieOn(context: Context, where: 'on' | 'in' | 'off', [thing, host]: Couple): void {
  if (thing.kind === 'point') return place(context, thing.id, where, host);
  // That a sphere is somewhere in a solid fixes nothing.
  if (where === 'in' && thing.kind === 'solid' && host.kind === 'solid') return;
  need(where !== 'off' && host.kind === 'plane');
  for (const id of endsOf(thing)) if (!host.points.includes(id)) place(context, id, 'on', host);
}

/** The solid of which these are all the vertices, or the apex and all the rims. */
export function wholeOf(things: readonly Thing[]): SolidSpec | undefined {
  const specs = things
    .flatMap((thing) => (thing.kind === 'all' && !thing.of ? thing.things : thing))
    .map((thing) => ('of' in thing ? thing.of : undefined));
  const [spec] = specs;
  return spec && specs.every(Boolean) && specs.length === ('centre' in spec ? 2 : 1) ? spec : undefined;
}

/** 靠近点A, said of a point that was put on a segment. */
export function lieNear(context: Context, [thing, end]: Couple): void {
  const [id, near] = [idOf(thing), idOf(end)];
  const on = context.conditions.find((condition) => condition.kind === 'on' && condition.point === id);
  const far = only(on?.kind === 'on' ? on.of.filter((other) => other !== near) : unreadable());
  context.add({ kind: 'less', of: [lengthOf(near, id), lengthOf(far, id)] });
}

export function matchLengths(context: Context, pair: Couple): void {
  context.add(equal(...pair.map((line) => lengthOf(...endsOf(line)))));
}
