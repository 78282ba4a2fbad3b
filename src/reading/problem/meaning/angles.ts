/** The nouns for what is measured between things: angles and distances. */
import { lengthOf } from '../../../geometry/conditions/terms';
import type { Flat } from '../../../geometry/conditions/types';
import { measureBetween } from '../../../geometry/measures/kinds';
import type { PointId } from '../../../geometry/model/types';
import { around } from '../../../geometry/space/polygon';
import type { Noun } from '../grammar/syntax';
import type { Working } from '../types';
import { flatOf } from './circles';
import type { Context } from './Context';
import { basesOf, isBase, isBaseEdge } from './faces';
import { hasFold } from './folds';
import { facesOfDihedral, halfPlanes } from './halfPlanes';
import type { Meaning } from './names';
import { solidMeasure } from './sizes';
import {
  all,
  angle,
  exactly,
  lettersOf,
  need,
  only,
  polygon,
  sameSet,
  samples,
  spread,
  type Thing,
  unreadable,
  type Value,
  value,
} from './things';

const working = (what: 'angleBetween' | 'distance', flats: Flat[]): Working => ({
  tool: 'measure',
  ...(measureBetween(what, flats) ?? unreadable()),
});

const rankOf = (flat: Flat) => Math.min(flat.length, 3) - 1;
const inRank = (a: Flat, b: Flat): [Flat, Flat] => (rankOf(a) <= rankOf(b) ? [a, b] : [b, a]);

const complement = (whole: string, { term, working: where }: Value) =>
  angle({ kind: 'difference', of: [whole, term] }, where);

/** The angle that an unlettered generatrix, slant height or height makes. */
function angleOfUnlettered(context: Context, { is, of: spec }: NonNullable<Value['line']>, other: Thing): Value {
  need(other.kind !== 'vector');
  const [base] = basesOf(spec);
  if (is === 'height') return complement('90', angleOf(context, other, base));
  if (other.kind === 'value')
    return other.line?.is === 'height'
      ? complement('90', angleOfUnlettered(context, { is, of: spec }, base))
      : unreadable();
  if (other.kind === 'circle') return solidMeasure(context, spec, 'slantAngleDeg');
  need(spec.kind === 'pyramid' && other.kind === 'plane' && other.points.every((id) => spec.base.includes(id)));
  return angleOf(context, polygon([spec.apex, ...spec.base.slice(0, 2)]), other);
}

export function angleOf(context: Context, a: Thing, b: Thing): Value {
  if (a.kind === 'vector' && b.kind === 'vector') return angle({ kind: 'vectorAngle', of: [a.sum, b.sum] });
  // The segment may be a vector that lost its arrow, and the angle then obtuse.
  need(
    ![a, b].some((each) => each.kind === 'vector') ||
      ![a, b].some((each) => each.kind === 'line' && each.extent === 'segment'),
  );
  if (a.kind === 'value') return angleOfUnlettered(context, a.line ?? unreadable(), b);
  if (b.kind === 'value') return angleOf(context, b, a);
  const of = inRank(flatOf(context, a), flatOf(context, b));
  need(of[0].length > 1);
  return angle({ kind: 'angleBetween', of }, working('angleBetween', of));
}

/** A measure between two things, or between each two of the three edges at a corner. */
function between(of: (context: Context, a: Thing, b: Thing) => Value): Meaning {
  return (context, _, given) => {
    const { subject, owners: earlier, lastOwner } = context.said;
    const first = lastOwner && spread(subject)[0]?.kind === 'value' ? [lastOwner] : subject;
    const owners =
      given.length === 0 && subject[0]?.kind === 'value' ? earlier : given.length < 2 ? [...first, ...given] : given;
    need(owners.length >= 2);
    if (owners.length === 2) {
      // Edges or faces that are alike lie alike only to the base and the height.
      const isAxial =
        owners.some((owner) => owner.kind === 'value' || isBase(context, owner)) &&
        !spread(owners).some((owner) => isBaseEdge(context, owner) && !owners.includes(owner));
      const each = isAxial ? samples : spread;
      const values = each([owners[0]]).flatMap((a) => each([owners[1]]).map((b) => of(context, a, b)));
      return values.length === 1 ? values : [all(values)];
    }
    need(owners.length === 3 && owners.every(({ kind }) => kind === 'vector'));
    return [all(around(owners).map(([a, b]) => of(context, a, b)))];
  };
}

/** Without letters, 顶点 is the apex here. */
const single = (thing: Thing) => (thing.kind === 'all' && thing.of && 'apex' in thing.of ? thing.things[0] : thing);

/** The distance to one of these is not that to a line or plane that it lies in. */
const NOT_FLATS: readonly (Noun | undefined)[] = ['segment', 'ray', 'circle', 'arc'];

const distance = between((context, a, b) => {
  const of = inRank(flatOf(context, a), flatOf(context, b));
  if (of[1].length > 1) return value({ kind: 'distance', of }, 1, working('distance', of));
  return value(lengthOf(of[0][0], of[1][0]), 1, { tool: 'measure', kind: 'length', picks: of.flat() });
});

/** ∠ABC, or ∠B of the polygon that is being spoken of. */
const planeAngle: Meaning = (context, { names }) => {
  // After a fold, 其中 may still be speaking of the plane figure.
  need(!hasFold(context) || !context.survey.text.includes(`其中∠${names[0]}`));
  let ids = lettersOf(only(names));
  if (ids.length === 1) {
    const corners = context.said.topics.flatMap((topic) =>
      topic.kind === 'plane' && topic.points.includes(ids[0]) ? [topic.points] : [],
    );
    const points = corners[0] ?? unreadable();
    const at = points.indexOf(ids[0]);
    ids = [points[(at + points.length - 1) % points.length], ids[0], points[(at + 1) % points.length]];
  }
  const [a, b, c] = exactly(3, ids.join(''));
  context.mention([b, a]);
  context.mention([b, c]);
  return [angle({ kind: 'angle', of: [a, b, c] })];
};

export const dihedralAt = (...of: [PointId, PointId, PointId, PointId]): Value =>
  angle({ kind: 'dihedral', of }, { tool: 'measure', kind: 'dihedralAngle', picks: of });

/** Two faces on one edge make a dihedral angle that may be obtuse. Two whole planes make one that is not. */
function dihedralBetween(context: Context, first: Thing, second: Thing): Value {
  if (first.kind !== 'plane' || second.kind !== 'plane' || !first.bounded || !second.bounded)
    return angleOf(context, first, second);
  const edge = around(first.points).find((side) => around(second.points).some((other) => sameSet(side, other)));
  // 面 is also short for 平面, but between opposite 侧面 the angle inside the solid may be meant.
  if (!edge) return first.isFace && second.isFace ? unreadable() : angleOf(context, first, second);
  const [p, q] = [first, second].map(({ points }) => points.find((id) => !edge.includes(id)) ?? unreadable());
  return dihedralAt(p, ...edge, q);
}

const dihedral: Meaning = (context, { names, form }) => {
  if (names.length === 0) {
    const [one, other] = facesOfDihedral(context);
    need(one && !form);
    return [dihedralAt(one.points[2], one.points[0], one.points[1], other.points[2])];
  }
  const name = only(names);
  const [p, a, b, q] = /^[αβγ]/.test(name) ? halfPlanes(context, name) : exactly(4, name);
  const size = dihedralAt(p, a, b, q);
  const { term } = size;
  context.mention([p, a, b]);
  context.mention([a, b, q]);
  if (form)
    context.add({ kind: form === 'right' ? 'equal' : 'less', of: form === 'obtuse' ? ['90', term] : [term, '90'] });
  return [size];
};

export const ANGLE_NOUNS = {
  distance: (context, node, owners) => {
    need(
      !node.of.some(
        (owner) =>
          owner.kind === 'nominal' &&
          (NOT_FLATS.includes(owner.noun) || (owner.article === 'every' && owner.names.length === 0)),
      ),
    );
    need(!owners.some((owner) => 'total' in owner && owner.total));
    return distance(context, node, owners.map(single));
  },
  angle: planeAngle,
  angleBetween: (context, node, owners) => {
    const isAcute = node.form === 'acute';
    // Older books mean the angle inside the solid by 相邻侧面的夹角.
    need(!isAcute || !node.of.some((owner) => owner.kind === 'nominal' && owner.noun === 'adjacentSides'));
    const measure = between((_, a, b) =>
      (!isAcute && 'isFace' in a && 'isFace' in b ? dihedralBetween : angleOf)(context, a, b),
    );
    return measure(context, node, owners);
  },
  dihedralBetween: between(dihedralBetween),
  obtuseBetween: between((context, a, b) => complement('180', angleOf(context, a, b))),
  dihedral,
} satisfies Record<string, Meaning>;
