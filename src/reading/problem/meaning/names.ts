/** What letters stand for when nothing else is said of them. */
import { facesOf, isPolyhedron } from '../../../geometry/conditions/solids';
import type { Node, Nominal } from '../grammar/syntax';
import type { Context } from './Context';
import { countIn } from './counts';
import { exactly, isUnfolded, lettersOf, need, only, point, polygon, segment, type Thing, unreadable } from './things';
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
  const ids = lettersOf(name);
  // 平面AC is the face that has this diagonal.
  const faces =
    ids.length === 2 ? context.solids.filter(isPolyhedron).flatMap((spec) => facesOf(spec) ?? []) : undefined;
  const plane = byName(
    context,
    faces ? only(faces.filter((face) => ids.every((id) => face.includes(id)))).join('') : name,
  );
  need(plane.kind === 'plane');
  return { ...plane, bounded };
}

/** The letters that would name a thing. */
export function nameOf(thing: Thing): string {
  if (thing.kind === 'point') return thing.id;
  if (thing.kind === 'line') return thing.ends.join('');
  return thing.kind === 'plane' ? thing.points.join('') : unreadable();
}

/** The parts of a tetrahedron or a box that depend on which face it stands on. */
const BY_STANCE: readonly Nominal['noun'][] = ['height', 'lateralEdge', 'lateralFace', 'lateralArea', 'baseArea'];

/** True of no words at all, and of 其. */
export const namesNoOwner = (of: readonly Node[]) => of.every((node) => node.kind === 'nominal' && node.noun === 'it');

function partOf(part: PartMeaning, ...[context, owner, name, node]: Parameters<PartMeaning>): ReturnType<PartMeaning> {
  const found = part(context, owner, name, node);
  if (!found) return undefined;
  if (name) need(lettersOf(name).length < 2 || namesNoOwner(node.of) || !isUnfolded(owner));
  else {
    const isUnsteady =
      owner?.kind === 'solid' &&
      (context.said.upturned || owner.hasNoBase) &&
      ['pyramid', 'prism'].includes(owner.spec.kind);
    need(!isUnsteady || !BY_STANCE.includes(node.noun));
    need(!node.quantity || !node.noun || node.quantity === countIn(owner, node.noun));
  }
  return found;
}

const isSphere = (thing: Thing) => thing.kind === 'ball' || (thing.kind === 'solid' && thing.spec.kind === 'sphere');

/** A part of the likeliest topic that has one. It is not read where two solids are about as likely. */
function partOfTopic(part: PartMeaning, context: Context, name: string | undefined, node: Nominal): Thing | Thing[] {
  const { compared, inner, topics } = context.said;
  const isNear = inner?.span === context.span;
  // 底面 stays that of the figure, unless this very clause names another solid.
  const rival = !name && (node.noun !== 'base' || isNear) ? inner?.solid : undefined;
  for (const owner of [...(rival && isNear && node.noun !== 'base' ? [rival] : []), ...topics, undefined]) {
    const found = partOf(part, context, owner, name, node);
    if (!found) continue;
    const isOnlyOwner = node.noun === 'sphereCentre' && topics.filter(isSphere).length === 1;
    if (owner?.kind === 'solid' && !name && !isOnlyOwner) {
      need((!rival || owner === rival) && (!compared || node.of.length > 0));
      need(!topics.some(({ kind }) => kind === 'remainder') && !context.said.isTopicUnclear);
      if (topics[0].kind === 'ball' && owner !== rival) context.speakOf(owner);
      context.name([owner]);
    }
    return found;
  }
  return unreadable();
}

export const ofEach =
  (part: PartMeaning): Meaning =>
  (context, node, owners) => {
    const { names } = node;
    if (owners.length > 1) {
      need(names.length === 0 || names.length === owners.length);
      return owners.flatMap((owner, index) => partOf(part, context, owner, names[index], node) ?? unreadable());
    }
    const owner = owners[0] ?? context.said.described;
    return (names.length > 0 ? names : [undefined]).flatMap((name) =>
      owner ? (partOf(part, context, owner, name, node) ?? unreadable()) : partOfTopic(part, context, name, node),
    );
  };
