/** Planes that are described and not lettered, and what they cut. */
import { cornersOf, isSolid } from '../../../geometry/conditions/solids';
import { lengthOf } from '../../../geometry/conditions/terms';
import type { Term } from '../../../geometry/conditions/types';
import type { Nominal, Statement } from '../grammar/syntax';
import { flatOf } from './circles';
import { alike } from './Context';
import type { Meaning } from './names';
import { relate } from './positions';
import type { Resolver } from './resolve';
import { revolvedIn, sphereCentreIn } from './roundParts';
import { radiusOf } from './sizes';
import { lettersOf, need, type Thing, unreadable } from './things';

/** 过B₁C₁和P的平面, 过点A且与PC垂直的平面α. Helpers make up its three points. */
export function planeThrough(resolver: Resolver, { names: [name], noun }: Nominal, description: Statement): Thing {
  const { context } = resolver;
  need(description.kind === 'relation' && description.predicates[0].verb === 'through');
  const [through, ...directions] = description.predicates;
  const given = resolver.all(through.object).flatMap((thing) => flatOf(context, thing));
  const points = [...new Set([...given, ...lettersOf(name ?? '')])];
  if (points.length > 3) context.add({ kind: 'coplanar', of: points });
  points.push(...['J', 'K'].slice(points.length - 1).map((letter) => `_${letter}${++context.said.helpers}`));
  const plane: Thing = { kind: 'plane', points, bounded: false, cuts: noun === 'face' || undefined };
  for (const { verb, object } of directions) {
    need(verb === 'perpendicular' || verb === 'parallel');
    for (const other of resolver.all(object)) relate(context, verb, [other, plane]);
  }
  context.mention(points);
  if (name && lettersOf(name).length === 0) context.define(name, plane);
  return plane.cuts ? context.speakOf(plane) : plane;
}

/** 平面α截球O所得的圆, 平面AEF截正方体所得的截面. */
export const section: Meaning = (context, { names: [name] }, owners) => {
  need(owners.length === 2);
  const [plane, cut] = owners;
  const from = sphereCentreIn(context, cut);
  const revolved = revolvedIn(cut);
  if (revolved && plane.kind === 'plane' && cornersOf(revolved).every((id) => plane.points.includes(id))) {
    return [context.speakOf({ kind: 'section', spec: revolved })];
  }
  if (!from) {
    need(
      plane.kind === 'plane' &&
        cut.kind === 'solid' &&
        !name &&
        alike(cut.spec, context.conditions.find(isSolid) ?? unreadable()),
    );
    return [context.speakOf({ ...plane, bounded: false, cuts: true })];
  }
  const letter = plane.kind === 'value' && plane.fresh;
  const points = letter ? ['U', 'V', 'W'].map((id) => context.helper(id)) : flatOf(context, plane);
  if (letter) {
    context.add(...points.map((point) => ({ kind: 'onSphere', point, centre: from }) as const));
    context.add({ kind: 'shape', shape: 'equilateralTriangle', of: points });
    context.define(letter, { kind: 'plane', points, bounded: false });
  }
  need(points.length > 2);
  const startsOnSphere = context.conditions.some(
    (other) => other.kind === 'onSphere' && other.point === points[0] && other.centre === from,
  );
  const centre = name ?? context.helper('O');
  context.add({ kind: 'foot', point: centre, from, on: points });
  const [whole, gap] = [(radiusOf(context, cut) ?? unreadable()).term, lengthOf(from, centre)].map((of): Term => ({
    kind: 'square',
    of,
  }));
  const radius: Term | undefined = startsOnSphere
    ? undefined
    : { kind: 'sqrt', of: { kind: 'difference', of: [whole, gap] } };
  return [context.speakOf({ kind: 'circle', centre, plane: points, radius })];
};
