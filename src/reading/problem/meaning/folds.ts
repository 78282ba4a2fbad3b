/** Folds. All that was said before one is true of the plane figure, so a point that keeps its letter leaves a helper there. */
import { isHelper } from '../../../geometry/conditions/mentions';
import { equal, lengthOf } from '../../../geometry/conditions/terms';
import type { Fold, Pair, Term } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import { around } from '../../../geometry/space/polygon';
import { carriersOf } from './carriers';
import type { Context } from './Context';
import { endsOf, lettersOf, need, only, sameSet, type Thing, unreadable } from './things';

const cornersOf = (thing: Thing): PointId[] => (thing.kind === 'plane' ? thing.points : unreadable());
const foldsIn = (context: Context): Fold[] => context.conditions.filter((condition) => condition.kind === 'fold');
export const hasFold = (context: Context) => foldsIn(context).length > 0;
const hasSide = (ring: PointId[], side: Pair) => around(ring).some((other) => sameSet(other, side));

/** The corners on each side of a line across a polygon, the fewer first. */
function sidesOf(context: Context, corners: PointId[], hinge: Pair): PointId[][] {
  const lyingOn = (side: Pair) =>
    hinge.filter((id) => !corners.includes(id) && carriersOf(context, id).some((carrier) => sameSet(carrier, side)));
  const ring = around(corners).flatMap((side) => [side[0], ...lyingOn(side)]);
  const [from, to] = hinge.map((id) => ring.indexOf(id)).sort((a, b) => a - b);
  need(from >= 0);
  const sides = [[...ring.slice(to + 1), ...ring.slice(0, from)], ring.slice(from + 1, to)];
  return sides.filter(({ length }) => length > 0).sort((a, b) => a.length - b.length);
}

/** The outline of the whole plane figure: the first polygon, with any that is joined to it along a crease. */
function outlineOf(context: Context, hinges: Pair[]): PointId[] {
  const [first, ...others] = context.conditions.flatMap((condition) =>
    condition.kind === 'shape' ? [condition.of] : [],
  );
  need(first);
  return hinges.reduce((ring, hinge) => {
    if (!hasSide(ring, hinge)) return ring;
    const flap = only(others.filter((other) => hasSide(other, hinge) && !sameSet(other, ring)));
    return around(ring).flatMap(([from, to]) => {
      if (!sameSet([from, to], hinge)) return from;
      const at = flap.indexOf(from);
      const rest = [...flap.slice(at + 1), ...flap.slice(0, at)];
      return [from, ...(rest[0] === to ? rest.reverse() : rest).slice(0, -1)];
    });
  }, first);
}

/** After a fold, the letters of the whole plane figure still mean it as it lay before. */
export function unfolded(context: Context, name: string): string {
  const before = lettersOf(name).map((id) => (context.knows(`_${id}`) ? `_${id}` : id));
  return before.length > 3 && foldsIn(context).some(({ flat }) => sameSet(flat, before)) ? before.join('') : name;
}

/** The corners of the folded figure and the ends of its creases, by the letters that they now have. */
export function foldedCorners(context: Context): PointId[] {
  const folds = foldsIn(context);
  const images = new Map(folds.flatMap(({ turned }) => turned));
  return [...new Set(folds.flatMap(({ flat, about }) => [...flat, ...about]).map((id) => images.get(id) ?? id))];
}

/**
 * A text that opens with its fold may describe the plane figure only afterwards. A size across the crease then has two readings,
 * unless a word such as 使 makes it the fold's result.
 */
export function mayBeUnfolded(context: Context, term: Term): boolean {
  if (typeof term === 'string' || (term.kind !== 'length' && term.kind !== 'angle')) return false;
  const { conditions } = context.said;
  const first = conditions.find(({ condition }) => condition.kind === 'fold');
  if (first?.condition.kind !== 'fold' || first.span?.start !== conditions[0].span?.start) return false;
  const { about, turned } = first.condition;
  const kept = term.of.filter((id) => turned.some(([before]) => before === `_${id}`));
  const crosses = kept.length > 0 && term.of.some((id) => !kept.includes(id) && !about.includes(id));
  const withNoResult = `折(?:.*(?:其中|已知))?[^使得若果当后时]*(?<![A-Z-])${term.of.join('')}(?![A-Z-])`;
  return crosses && new RegExp(withNoResult).test(context.survey.text);
}

/** Gives a turned point the letter that it has after the fold. */
export function arrive(context: Context, from: PointId, to: PointId): void {
  const turned = foldsIn(context).flatMap((each) => each.turned);
  if (turned.some(([before, after]) => after === to && (before === from || before === `_${from}`))) return;
  need(turned.some(([, after]) => after === from) && (!context.knows(to) || turned.some(([, after]) => after === to)));
  context.rename(from, to);
  context.rename(`_${from}`, from);
}

/** Where a figure after the fold has new letters, they are those of the turned points that it lacks. */
export function arriveIn(context: Context, ids: PointId[], folds = foldsIn(context)): void {
  const fresh = ids.filter((id) => !context.knows(id));
  if (fresh.length === 0 || folds.length === 0) return;
  const gone = folds.flatMap(({ flat, turned }) =>
    turned.flatMap(([before, after]) =>
      before === `_${after}` && flat.includes(before) && !ids.includes(after) ? after : [],
    ),
  );
  need(fresh.length === 1 && gone.length > 0 && gone.length <= folds.length);
  for (const id of gone) arrive(context, id, fresh[0]);
}

/** Folds each polygon about its line. `into` holds the letters of what each becomes. Gives the dihedral angles' points. */
export function fold(context: Context, polygons: Thing[], lines: Thing[], into: PointId[][]): PointId[][] {
  need(context.solids.length === 0 && !hasFold(context));
  const hinges = lines.map(endsOf);
  const outline = outlineOf(context, hinges);
  need(polygons.length <= 1 || polygons.length === hinges.length);
  const flaps = hinges.map((hinge, index) => {
    const given = polygons[index] ?? polygons[0];
    const sides = sidesOf(context, given ? cornersOf(given) : outline, hinge);
    const corners = sides.find((side) => side.some((id) => imageOf(context, id))) ?? sides[0];
    const within = [...corners, ...hinge];
    const isCarried = (carrier: PointId[]) => carrier.every((id) => within.includes(id)) && !sameSet(carrier, hinge);
    const carried = context.said.points.filter((id) => !within.includes(id) && carriersOf(context, id).some(isCarried));
    return [...corners, ...carried];
  });
  const moved = flaps.flat();
  need(new Set(moved).size === moved.length && !hinges.flat().some((id) => moved.includes(id)));

  const loose = context.said.points.filter((id) => !outline.includes(id) && carriersOf(context, id).length === 0);
  for (const id of loose) context.add({ kind: 'on', point: id, place: 'plane', of: outline });
  // Where the words do not say on which side of the crease a point lies, nothing is known of it afterwards.
  const stays = (id: PointId) => !moved.includes(id) && (outline.includes(id) || hinges.flat().includes(id));
  const doubtful = context.said.points.filter(
    (id) =>
      !moved.includes(id) &&
      !stays(id) &&
      !isHelper(id) &&
      !carriersOf(context, id).some((carrier) => carrier.every(stays)),
  );
  for (const id of doubtful) context.rename(id, `_${id}`);
  const turned = flaps.map((flap) =>
    flap.map((id): Pair => {
      const image = imageOf(context, id);
      return image ? [id, image] : [`_${id}`, id];
    }),
  );
  const { segments, polygons: shown } = context.said;
  for (const [before, after] of turned.flat()) if (isHelper(before)) context.rename(after, before);
  context.said = { ...context.said, segments, polygons: shown.filter((ids) => !sameSet(ids, outline)) };
  const flat = outline.map((id) => (context.knows(`_${id}`) ? `_${id}` : id));
  const start = context.conditions.length;
  context.add(...hinges.map((about, index): Fold => ({ kind: 'fold', flat, about, turned: turned[index] })));
  into.forEach((ids, index) =>
    arriveIn(context, ids, into.length > 1 ? [foldsIn(context)[index] ?? unreadable()] : undefined),
  );
  const still = outline.find((id) => !moved.includes(id) && !hinges.flat().includes(id));
  return context.conditions
    .slice(start)
    .flatMap((each) => (each.kind === 'fold' && still ? [[each.turned[0][1], ...each.about, still]] : []));
}

/** A′ or A₁, where the text has it, is where A goes. */
function imageOf(context: Context, id: PointId): PointId | undefined {
  return [`${id}′`, `${id}1`].find((image) => context.survey.capitals.has(image) && !context.knows(image));
}

/** One triangle is another, turned about their common side. */
export function copyTurned(context: Context, copy: Thing, source: Thing): void {
  const [own, other] = [cornersOf(copy), cornersOf(source)];
  const axis = own.filter((id) => other.includes(id));
  const [to, from] = [own, other].map((corners) => only(corners.filter((id) => !axis.includes(id))));
  need(axis.length === 2);
  context.add(...axis.map((id) => equal(lengthOf(id, to), lengthOf(id, from))));
}
