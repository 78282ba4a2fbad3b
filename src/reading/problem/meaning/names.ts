/** What letters stand for when nothing else is said of them. */
import type { Node, Nominal } from '../grammar/syntax';
import type { Context } from './Context';
import { countIn } from './counts';
import { exactly, lettersOf, need, point, polygon, segment, type Thing, unreadable } from './things';
import { letterValue } from './values';

/** What a noun means with these owners, taken together. */
export type Meaning = (context: Context, node: Nominal, owners: Thing[]) => Thing[];

/** What a noun means as a part of one owner, or of none. Undefined if that owner has no such part. */
export type PartMeaning = (
  context: Context,
  owner: Thing | undefined,
  name: string | undefined,
  node: Nominal,
) => Thing | Thing[] | undefined;

export function byName(context: Context, name: string): Thing {
  const ids = lettersOf(name);
  const meant = context.said.letters[name];
  if (ids.length === 0 || (meant && !context.knows(name))) return meant ?? letterValue(context, name);
  need(!name.includes('-') && new Set(ids).size === ids.length);
  context.mention(ids);
  return ids.length === 1 ? point(ids[0]) : ids.length === 2 ? segment(ids) : polygon(ids);
}

export function namedSegment(context: Context, name: string): Thing {
  exactly(2, name);
  return byName(context, name);
}

export function namedPlane(context: Context, name: string, bounded = true): Extract<Thing, { kind: 'plane' }> {
  const plane = byName(context, name);
  need(plane.kind === 'plane');
  return { ...plane, bounded };
}

/** The letters that would name a thing. */
export function nameOf(thing: Thing): string {
  if (thing.kind === 'point') return thing.id;
  if (thing.kind === 'line') return thing.ends.join('');
  return thing.kind === 'plane' ? thing.points.join('') : unreadable();
}

/** True of no words at all, and of 其. */
export const namesNoOwner = (of: readonly Node[]) => of.every((node) => node.kind === 'nominal' && node.noun === 'it');

/** A part of each owner. With no owner it is a part of the likeliest topic that has one. */
export const ofEach =
  (part: PartMeaning): Meaning =>
  (context, node, owners) => {
    const { names } = node;
    if (owners.length > 1) {
      need(names.length === 0 || names.length === owners.length);
      return owners.flatMap((owner, index) => part(context, owner, names[index], node) ?? unreadable());
    }
    return (names.length > 0 ? names : [undefined]).flatMap((name) => {
      const { described, inner, topics } = context.said;
      const isImplied = owners.length === 0 && !described;
      const rival = isImplied && !name && node.noun !== 'base' ? inner : undefined;
      const nearest = rival?.span === context.span ? [rival.solid] : [];
      for (const owner of isImplied ? [...nearest, ...topics, undefined] : [owners[0] ?? described]) {
        const found = part(context, owner, name, node);
        if (!found) continue;
        need(!rival || owner?.kind !== 'solid' || owner === rival.solid);
        need(name || !node.quantity || !node.noun || node.quantity === countIn(owner, node.noun));
        if (owner?.kind === 'solid' && topics[0]?.kind === 'ball' && owners.length === 0) context.speakOf(owner);
        return found;
      }
      return unreadable();
    });
  };
