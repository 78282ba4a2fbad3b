/** A condition while it is being tapped together: things, a verb, perhaps more things, perhaps a value. */
import { isHelper } from '../../geometry/conditions/mentions';
import type { Condition, Flat, Term } from '../../geometry/conditions/types';
import type { PointId } from '../../geometry/model/types';
import { type Amount, type Count, lengths, VERB_NAMES, type VerbName, VERBS } from './verbs';

export interface Draft {
  /** The last one takes the next point. It is empty while a verb waits for its second thing. */
  flats: Flat[];
  verb?: VerbName;
  /** The place in the list of the condition that this one is to replace. */
  replacing?: number;
}

/** Quantities that wait for a value. */
export interface Asked {
  amount: Amount;
  terms: Term[];
}

const has = (flat: Flat, count?: Count) => count !== undefined && flat.length >= count[0] && flat.length <= count[1];
const lastOf = ({ flats }: Draft): Flat => flats[flats.length - 1] ?? [];
const withLast = (draft: Draft, flat: Flat): Draft => ({ ...draft, flats: [...draft.flats.slice(0, -1), flat] });
const withNext = (draft: Draft, flat: Flat): Draft => ({ ...draft, flats: [...draft.flats, flat] });

function suits(name: VerbName, [head = [], ...rest]: Flat[]): boolean {
  const { first, second, chains } = VERBS[name];
  return has(head, first) && rest.every((flat) => has(flat, second)) && (rest.length < 2 || chains === true);
}

export const verbsFor = ({ flats, verb }: Draft): VerbName[] =>
  verb ? [] : VERB_NAMES.filter((name) => suits(name, flats));

/** Whether the verb has all the things that it needs. */
export const isWhole = ({ flats, verb }: Draft): boolean =>
  verb !== undefined && suits(verb, flats) && (flats.length > 1 || !VERBS[verb].second);

/** Whether it could take no more. */
export function isFull(draft: Draft): boolean {
  if (!draft.verb) return false;
  const { second, chains } = VERBS[draft.verb];
  return !second || (!chains && lastOf(draft).length === second[1]);
}

/** Whether the next thing may be a whole face. */
export function takesFace(draft: Draft): boolean {
  const most = draft.verb ? (VERBS[draft.verb].second?.[1] ?? 0) : Infinity;
  return most > 2 && lastOf(draft).length === 0;
}

function withVerb(draft: Draft, verb: VerbName): Draft {
  const said = { ...draft, verb };
  return isWhole(said) ? said : withNext(said, []);
}

/** A point that is tapped again is dropped. */
function withPoint(draft: Draft, id: PointId): Draft {
  const last = lastOf(draft);
  if (draft.verb && VERBS[draft.verb].chains && last.length === 2) return withNext(draft, [id]);
  if (isFull(draft)) return draft;
  if (!last.includes(id)) return withLast(draft, [...last, id]);
  return last.length === 1
    ? shortened(draft)
    : withLast(
        draft,
        last.filter((other) => other !== id),
      );
}

/** Adds a whole edge or face. It follows what is there if anything can be said of both, and else takes the last thing's place. */
function withFlat(draft: Draft, flat: Flat): Draft {
  const longer = withNext(draft, flat);
  if (draft.verb ? isWhole(longer) : verbsFor(longer).length > 0) return longer;
  return draft.verb && !has(flat, VERBS[draft.verb].second) ? draft : withLast(draft, flat);
}

/** Takes back the last point, or the verb. */
function shortened(draft: Draft): Draft {
  const last = lastOf(draft);
  const isVerbLast = draft.verb && (last.length === 0 || !VERBS[draft.verb].second);
  const shorter = isVerbLast ? { ...draft, verb: undefined } : withLast(draft, last.slice(0, -1));
  return shorter.verb ? shorter : { ...shorter, flats: shorter.flats.filter((flat) => flat.length > 0) };
}

/** The condition that the draft states as it stands, if it needs no value. */
function claimOf(draft: Draft, fresh: PointId): Condition | null {
  const verb = draft.verb && VERBS[draft.verb];
  return verb && 'claim' in verb && isWhole(draft) ? verb.claim(draft.flats, fresh) : null;
}

export type Tap = { point: PointId } | { flat: Flat } | { verb: VerbName } | 'back' | 'finish';

/** The draft after a tap, or its condition as soon as nothing more can be meant. `fresh` is the id for a new point. */
export function afterTap(draft: Draft, tap: Tap, fresh: PointId): Draft | Condition {
  const ended = (next: Draft, mayEnd: boolean) => (mayEnd && claimOf(next, fresh)) || next;
  if (tap === 'back') return shortened(draft);
  if (tap === 'finish') return ended(draft, true);
  if ('verb' in tap) return ended(withVerb(draft, tap.verb), true);
  if ('flat' in tap) return ended(withFlat(draft, tap.flat), !(draft.verb && VERBS[draft.verb].chains));
  const next = withPoint(draft, tap.point);
  return ended(next, isFull(next));
}

/** What a value would be given to. Lengths and a plane angle need no verb. */
export function askedBy(draft: Draft, fresh: PointId): Asked | null {
  const { flats, verb: name = 'equal' } = draft;
  const verb = VERBS[name];
  if ('terms' in verb) return isWhole(draft) ? { amount: verb.amount, terms: verb.terms(flats, fresh) } : null;
  if (name === 'equal' && suits(name, flats)) return { amount: 'length', terms: lengths(flats) };
  if (draft.verb || flats.length !== 1 || flats[0].length !== 3) return null;
  const [[a, b, c]] = flats;
  return { amount: 'angle', terms: [{ kind: 'angle', of: [a, b, c] }] };
}

function flatsOfTerm(term: Term): Flat[] {
  if (typeof term === 'string') return [];
  switch (term.kind) {
    case 'length':
    case 'angle':
    case 'dihedral':
    case 'area':
      return [term.of];
    case 'angleBetween':
    case 'distance':
      return term.of;
    case 'sin':
    case 'cos':
    case 'tan':
      return flatsOfTerm(term.of);
    case 'product':
    case 'quotient':
      return term.of.flatMap(flatsOfTerm);
    case 'measure':
      return term.of?.kind === 'pyramid' ? [[term.of.apex, ...term.of.base]] : [];
    default:
      return [];
  }
}

function flatsOf(condition: Condition): Flat[] {
  switch (condition.kind) {
    case 'perpendicular':
    case 'parallel':
      return condition.of;
    case 'shape':
    case 'coplanar':
      return [condition.of];
    case 'on':
      return [[condition.point], condition.of];
    case 'division':
      return [[condition.point], [condition.from, condition.to]];
    case 'equal':
    case 'ratio':
      return condition.of.flatMap(flatsOfTerm);
    default:
      return 'point' in condition ? [[condition.point]] : [];
  }
}

/** A condition taken back to its last step, so that one tap gives it another value, shape or relation. */
export function reopened(condition: Condition, replacing: number): Draft {
  const draft = { flats: flatsOf(condition), replacing };
  const verbs = verbsFor(draft);
  const stated = JSON.stringify(condition);
  const verb = verbs.find((name) => {
    const each = VERBS[name];
    if (!('terms' in each) || !isWhole({ ...draft, verb: name })) return false;
    return name === 'ratio' ? condition.kind === name : stated.includes(JSON.stringify(each.terms(draft.flats, '')[0]));
  });
  // A helper point is not in the figure, so what is said of one has to be begun afresh.
  return verbs.length > 0 && !draft.flats.flat().some(isHelper) ? { ...draft, verb } : { flats: [], replacing };
}
