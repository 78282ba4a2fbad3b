/** A subject and what is said of it. */
import type { SolidSpec } from '../../../geometry/conditions/types';
import type { SphereKind } from '../../../geometry/spheres/findSphere';
import type { Node, Nominal, Noun, Predicate, Relation } from '../grammar/syntax';
import { alike, type Context } from './Context';
import { isSolidNoun, shareOf, spelledOutSentence } from './ellipsis';
import { equate } from './equations';
import { makeCongruent } from './faces';
import { arrive, hasFold } from './folds';
import { nameOf } from './names';
import { POINT_NOUNS } from './points';
import { wholeOf } from './positions';
import { isMeasure, type Resolver } from './resolve';
import { touchAll, touchEdges } from './spheres';
import { idOf, lettersOf, need, only, spread, type Thing } from './things';
import { VERBS } from './verbs';

/** Nouns that say what shape their subject has. */
const SHAPE_NOUNS: readonly (Noun | undefined)[] = ['polygon', 'semicircle', 'sector', 'circle'];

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
  // A solid, a line l, or a circle that is named by its centre is made by the role. Anything else is there before it.
  const isMade = ({ noun, names }: Nominal) =>
    names.length > 0 && (noun === 'sphere' || noun === 'circle' || !/^[A-Z\d′]+$/.test(names[0]));
  const names = bearers.every(isMade) ? bearers.flatMap((bearer) => bearer.names) : resolver.all(bearers).map(nameOf);
  need(roles.length === 1 || roles.length === names.length);
  const things = roles.flatMap((role, index) =>
    resolver.nominal({ ...role, names: roles.length === 1 ? names : [names[index]] }),
  );
  resolver.all(bearers.filter((bearer) => isMade(bearer) && bearer.noun));
  return things;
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
  const spec = only(resolver.context.solids.filter(({ kind }) => kind !== 'sphere'));
  const [edges] = faces;
  if (faces.length === 1 && edges.kind === 'all' && typeof edges.total === 'object' && edges.total.kind === 'measure') {
    need(!resolver.context.said.inner);
    return [touchEdges(resolver.context, spec, only(resolver.all(sphere)))];
  }
  const isWhole = faces.length === 1 && (faces[0].kind === 'surface' || faces[0].kind === 'solid');
  need(isWhole || faces.length === ('apex' in spec ? 2 : 3));
  need(spread(faces).every(({ kind }) => kind !== 'line') && (isWhole || faces.some(({ kind }) => kind !== 'plane')));
  touchAll(resolver.context, spec);
  return sphereOf(resolver, spec, 'inscribed', sphere);
}

/** What needs the subject's words, and not only the things that they refer to. Gives those things if it applies. */
function byWords(resolver: Resolver, subject: Node[], { verb, object, manner }: Predicate): Thing[] | undefined {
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
    need(manner !== 'inTurn' || bearers.length > 1);
    return letterAs(resolver, roles, bearers);
  }
  return undefined;
}

const describesShape = (object: Node[]): boolean =>
  object.every((node) => unlettered(node) && SHAPE_NOUNS.includes(node.noun) && node.of.length === 0);

/** Says what shape its subjects have, or where they are. False if the object is no such noun. */
function describe(resolver: Resolver, subjects: readonly Thing[], object: Node[]): boolean {
  const [first] = object;
  if (describesShape(object)) {
    need(object.length === 1 || object.length === subjects.length);
    const [{ mutual, shape }] = object.filter(unlettered);
    const shapes = object
      .filter(unlettered)
      .map((each) => (object.length === 1 && mutual === 'congruent' ? { ...each, mutual: null } : each));
    subjects.forEach((subject, index) =>
      resolver.nominal(shapes.length > 1 ? shapes[index] : shareOf(shapes[0], index, subjects.length), [subject]),
    );
    if (mutual) makeCongruent(resolver.context, subjects, shape);
  } else if (object.length === 1 && unlettered(first) && subjects.every(({ kind }) => kind === 'point')) {
    resolver.nominal({ ...first, names: subjects.map(nameOf) });
  } else return false;
  return true;
}

/** Gives the things that its object refers to. */
function predicate(
  resolver: Resolver,
  subjects: readonly Thing[],
  { verb, object, manner, at, amount }: Predicate,
): Thing[] {
  if (verb === 'be' && describe(resolver, subjects, object)) return [];
  const [first] = subjects;
  const inscribed = verb === 'on' ? wholeOf(subjects) : verb === 'inscribed' && first.kind === 'solid' && first.spec;
  if (inscribed) return sphereOf(resolver, inscribed, 'circumscribed', object);
  const objects = resolver.all(object);
  // Otherwise E,F分别在AB would pass for the whole of E,F分别在AB,CD上.
  need(verb !== 'tangent' && (manner !== 'inTurn' || objects.length > 1 || at));
  VERBS[verb === 'be' ? '=' : verb](resolver.context, {
    subjects,
    objects,
    manner,
    at,
    amount: amount ? resolver.all([amount]) : [],
  });
  return objects;
}

const bodyInHand = ({ said }: Context) => said.topics.find(({ kind }) => kind === 'solid' || kind === 'ball');

export function relation(resolver: Resolver, statement: Relation): void {
  const { context } = resolver;
  const { subject, predicates } = spelledOutSentence(statement, context.solids.length === 2);
  const worded = subject && predicates.length > 0 ? byWords(resolver, subject, predicates[0]) : undefined;
  const subjects = worded ?? (subject ? resolver.all(subject) : context.said.subject);
  need(subjects.length > 0);
  context.said.subject = subjects;
  const topic =
    subjects[0].kind === 'ball' ? subjects[0] : context.named.length > 1 ? context.named[0] : bodyInHand(context);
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
  const last = bodyInHand(context);
  if (
    topic &&
    last &&
    !alike(topic, last) &&
    context.said.topics.some((other) => alike(topic, other)) &&
    !context.said.described
  ) {
    context.speakOf(topic);
    context.said.compared = last.kind === 'solid' && topic.kind === 'solid';
  }
}
