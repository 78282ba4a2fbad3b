/** A subject and what is said of it. */
import type { SolidSpec } from '../../../geometry/conditions/types';
import { around } from '../../../geometry/space/polygon';
import type { SphereKind } from '../../../geometry/spheres/findSphere';
import type { Node, Nominal, Noun, Predicate, Verb } from '../grammar/syntax';
import { flatOf } from './circles';
import { isSolidNoun, likeSubject, ofBoth, shareOf } from './ellipsis';
import { equate, order } from './equations';
import { arrive, copyTurned, hasFold } from './folds';
import { bisectAngle } from './lines';
import { angleOf } from './measures';
import { nameOf } from './names';
import { POINT_NOUNS } from './points';
import { couples, lieNear, lieOn, matchLengths, meet, relate, wholeOf } from './positions';
import { isMeasure, type Resolver } from './resolve';
import { solidMeasure } from './sizes';
import { touchAll } from './spheres';
import { endsOf, exactly, idOf, lettersOf, need, only, segment, spread, type Thing, unreadable } from './things';
import { operate } from './values';

/** Nouns that say what shape their subject has. */
const SHAPE_NOUNS: readonly (Noun | undefined)[] = ['polygon', 'semicircle', 'sector', 'circle'];

const SOLID_NAME = /[A-Z]-[A-Z]+|球[A-Z]/g;

/** A noun that waits for its letters: BC的中点, 圆O的直径. */
function unlettered(node: Node): node is Nominal {
  return node.kind === 'nominal' && node.names.length === 0 && !isMeasure(node);
}

const isLonePoint = (node: Node) =>
  node.kind === 'nominal' && (node.noun ?? 'point') === 'point' && lettersOf(node.names.join('')).length === 1;

/** Whether a phrase can give a noun its letters. 半径为R gives a length instead. */
function canName(node: Node, role: Nominal): node is Nominal {
  const { noun } = role;
  if (node.kind !== 'nominal' || isMeasure(node) || !noun) return false;
  const takesOneLetter = noun in POINT_NOUNS || isSolidNoun(role) || /circle|commonLine/.test(noun);
  if (node.names.length === 0) return takesOneLetter || noun === 'polygon';
  return takesOneLetter || lettersOf(node.names[0]).length > 1;
}

/** X是Y, where Y has no letters, means Y with the letters of X. */
function letterAs(resolver: Resolver, roles: Nominal[], bearers: Nominal[]): Thing[] {
  // A sphere or circle that is named by its centre is made by the role. Anything else is there before it.
  const isMade = ({ noun, names }: Nominal) =>
    names.length > 0 && (noun === 'sphere' || noun === 'circle' || names[0].includes('-'));
  const names = bearers.every(isMade) ? bearers.flatMap((bearer) => bearer.names) : resolver.all(bearers).map(nameOf);
  need(roles.length === 1 || roles.length === names.length);
  const things = roles.flatMap((role, index) =>
    resolver.nominal({ ...role, names: roles.length === 1 ? names : [names[index]] }),
  );
  resolver.all(bearers.filter((bearer) => isMade(bearer) && bearer.noun));
  return things;
}

function equateAll(resolver: Resolver, subjects: readonly Thing[], objects: Thing[], inTurn?: boolean): void {
  const kinds = [...subjects, ...objects].map(({ kind }) => kind);
  need(!(kinds.includes('point') && kinds.includes('line')) && !(inTurn && objects.length === 1));
  if (objects.length === 1) return equate(resolver.context, [...subjects, ...objects]);
  // Which of 三条侧棱 is which matters only where the text has letters of its own.
  const each =
    subjects.length === 1 && !/[A-Z]/.test(resolver.context.survey.text.replace(SOLID_NAME, ''))
      ? spread(subjects)
      : subjects;
  need(each.length === objects.length);
  each.forEach((subject, index) => equate(resolver.context, [subject, objects[index]]));
}

/** Reads a phrase that names a sphere, which is this solid's. */
function sphereOf(resolver: Resolver, spec: SolidSpec, which: SphereKind, nodes: readonly Node[]): Thing[] {
  resolver.context.said.awaited = { kind: 'ball', spec, which };
  const things = resolver.all(nodes);
  need(only(things).kind === 'ball' && !resolver.context.said.awaited);
  return things;
}

/** 球与圆柱的上、下底面及母线均相切. */
function touch(resolver: Resolver, sphere: readonly Node[], faces: Thing[]): Thing[] {
  const isWhole = faces.length === 1 && (faces[0].kind === 'surface' || faces[0].kind === 'solid');
  const spec = only(resolver.context.solids.filter(({ kind }) => kind !== 'sphere'));
  need(isWhole || faces.length === ('apex' in spec ? 2 : 3));
  need(spread(faces).every(({ kind }) => kind !== 'line') && (isWhole || faces.some(({ kind }) => kind !== 'plane')));
  touchAll(resolver.context, spec);
  return sphereOf(resolver, spec, 'inscribed', sphere);
}

/** What needs the subject's words, and not only the things that they refer to. Gives those things if it applies. */
function byWords(resolver: Resolver, subject: Node[], { verb, object, inTurn }: Predicate): Thing[] | undefined {
  if (
    verb === 'be' &&
    hasFold(resolver.context) &&
    [...subject, ...object].every(isLonePoint) &&
    subject.length === object.length
  ) {
    // 记折起后的点D为P.
    const [before, after] = [resolver.all(subject), resolver.all(object)];
    before.forEach((from, index) => arrive(resolver.context, idOf(from), idOf(after[index])));
    return after;
  }
  if (verb === 'tangent') return touch(resolver, subject.slice(0, 1), resolver.all([...subject.slice(1), ...object]));
  if (verb !== 'be' || describesShape(object)) return undefined;
  for (const [roles, bearers] of [
    [object, subject],
    [subject, object],
  ]) {
    if (!roles.every(unlettered) || !bearers.every((bearer) => canName(bearer, roles[0]))) continue;
    need(!inTurn || bearers.length > 1);
    return letterAs(resolver, roles, bearers);
  }
  return undefined;
}

const describesShape = (object: Node[]): boolean =>
  object.every((node) => unlettered(node) && SHAPE_NOUNS.includes(node.noun) && node.of.length === 0);

function be(resolver: Resolver, subjects: readonly Thing[], object: Node[], inTurn?: boolean): void {
  const [first] = object;
  if (describesShape(object)) {
    need(object.length === 1 || object.length === subjects.length);
    const shapes = object.filter(unlettered);
    subjects.forEach((subject, index) =>
      resolver.nominal(shapes.length > 1 ? shapes[index] : shareOf(shapes[0], index, subjects.length), [subject]),
    );
  } else if (object.length === 1 && unlettered(first) && subjects.every(({ kind }) => kind === 'point')) {
    resolver.nominal({ ...first, names: subjects.map(nameOf) });
  } else equateAll(resolver, subjects, resolver.all(object), inTurn);
}

function predicate(
  resolver: Resolver,
  subjects: readonly Thing[],
  { verb, object, inTurn, at, amount }: Predicate,
): Thing[] {
  const { context } = resolver;
  if (verb === 'be') {
    be(resolver, subjects, object, inTurn);
    return [];
  }
  const [first] = subjects;
  const inscribed = verb === 'on' ? wholeOf(subjects) : verb === 'inscribed' && first.kind === 'solid' && first.spec;
  if (inscribed) return sphereOf(resolver, inscribed, 'circumscribed', object);
  const objects = resolver.all(object);
  // Otherwise E,F分别在AB would pass for the whole of E,F分别在AB,CD上.
  need(!inTurn || objects.length > 1 || at);
  const pairs = (paired = inTurn) => couples(subjects, objects, paired);
  switch (verb) {
    case '=':
      equateAll(resolver, subjects, objects, inTurn);
      break;
    case 'same':
      need(subjects.length + objects.length > 1 || first.kind === 'all');
      equate(context, [...subjects, ...objects]);
      break;
    case '<':
    case '≤':
    case '>':
    case '≥':
      for (const [a, b] of pairs())
        order(context, '<>'.includes(verb) ? 'less' : 'atMost', '<≤'.includes(verb) ? [a, b] : [b, a]);
      break;
    case 'perpendicular':
    case 'parallel':
      for (const pair of pairs()) relate(context, verb, pair);
      if (at) meet(context, pairs(), at);
      break;
    case 'parallelAndEqual':
      for (const pair of pairs()) {
        relate(context, 'parallel', pair);
        matchLengths(context, pair);
      }
      break;
    case 'on':
    case 'in':
    case 'off':
      if (first.kind === 'value' && objects.length === 2)
        order(context, 'atMost', [objects[0], only(subjects), objects[1]]);
      else for (const pair of pairs(true)) lieOn(context, verb, pair);
      break;
    case 'through':
      for (const [host, thing] of pairs()) lieOn(context, 'on', [thing, host]);
      break;
    case 'inscribed':
      need(first.kind === 'plane');
      for (const id of flatOf(context, only(subjects))) lieOn(context, 'on', [{ kind: 'point', id }, only(objects)]);
      break;
    case 'coplanar':
    case 'collinear': {
      const of = [...new Set([...subjects, ...objects].flatMap((thing) => flatOf(context, thing)))];
      need(of.length >= 3);
      context.add({ kind: verb, of });
      break;
    }
    case 'meet':
      meet(context, pairs(true), at ?? unreadable());
      break;
    case 'bisect':
      bisectAngle(context, endsOf(only(subjects)), only(objects));
      break;
    case 'makeAngle':
      need(objects.length > 0 || subjects.length === 2);
      equate(context, [...pairs().map(([a, b]) => angleOf(context, a, b)), ...resolver.all([amount ?? unreadable()])]);
      break;
    case 'near':
      for (const pair of pairs(true)) lieNear(context, pair);
      break;
    case 'sameSide':
    case 'oppositeSides':
      need(subjects.length === 2);
      context.add({ kind: verb, points: [idOf(first), idOf(subjects[1])], of: flatOf(context, only(objects)) });
      break;
    case 'congruent': {
      const [own, other] = [only(subjects), only(objects)].map((triangle) =>
        around(exactly(3, nameOf(triangle))).map(segment),
      );
      for (const pair of couples(own, other, true)) matchLengths(context, pair);
      break;
    }
    case 'differ':
      equate(context, [
        ...operate(context, 'abs', operate(context, '-', [...subjects])),
        ...resolver.all([amount ?? unreadable()]),
      ]);
      break;
    case 'exceed':
    case 'fallShort': {
      const sides = [only(subjects), only(objects)];
      const gap = operate(context, '-', verb === 'exceed' ? sides : sides.reverse());
      equate(context, [...gap, ...resolver.all([amount ?? unreadable()])]);
      break;
    }
    case 'sameBaseAndHeight':
      for (const name of ['baseArea', 'height'] as const) {
        equate(
          context,
          only(pairs()).map((solid) =>
            solid.kind === 'solid' ? solidMeasure(context, solid.spec, name) : unreadable(),
          ),
        );
      }
      break;
    case 'turned':
      copyTurned(context, only(subjects), only(resolver.all([amount ?? unreadable()])));
      break;
    case 'arrive': {
      // Points that are only said to meet take the letter that is new, or else the first.
      const target = subjects.find((subject) => !context.knows(idOf(subject))) ?? first;
      for (const [from, to] of couples(subjects, objects.length > 0 ? objects : [target], true)) {
        if (from !== to) arrive(context, idOf(from), idOf(to));
      }
      break;
    }
    case 'tangent':
      unreadable();
  }
  return objects;
}

const COMPARES: readonly Verb[] = ['be', '=', 'exceed', 'fallShort'];

const isOfSeveral = (subject: Node, { verb, inTurn }: Predicate) =>
  inTurn || verb === 'same' || verb === 'differ' || (subject.kind === 'operation' && ':+-'.includes(subject.sign));

export function relation(resolver: Resolver, named: Node[] | null, said: readonly Predicate[]): void {
  const { context } = resolver;
  const one = named?.length === 1 && said.length > 0 ? named[0] : undefined;
  const subject = one && context.solids.length === 2 && isOfSeveral(one, said[0]) ? [ofBoth(one)] : named;
  const predicates = said.map((each) =>
    one && COMPARES.includes(each.verb) ? { ...each, object: each.object.map((node) => likeSubject(node, one)) } : each,
  );
  const worded = subject && predicates.length > 0 ? byWords(resolver, subject, predicates[0]) : undefined;
  const subjects = worded ?? (subject ? resolver.all(subject) : context.said.subject);
  need(subjects.length > 0);
  context.said.subject = subjects;
  const topic = context.said.topics.find(({ kind }) => kind === 'solid' || kind === 'ball');
  const rest = predicates.slice(worded ? 1 : 0);
  if (rest.length > 1 && rest.every(({ verb }) => verb === '=')) {
    equate(context, [only(subjects), ...rest.flatMap(({ object }) => resolver.all(object))]);
    return;
  }
  let left = subjects;
  rest.forEach((each, index) => {
    const objects = predicate(resolver, left, each);
    left = each.sign && rest[index + 1]?.sign ? objects : subjects;
  });
  context.said.subject = subjects;
  // After 它的顶点都在球面上 the talk is still of the solid.
  if (topic && context.said.topics[0].kind === 'ball' && context.said.topics.includes(topic)) context.speakOf(topic);
}
