/** Puts back the words that Chinese leaves out. */
import type { Node, Nominal, Noun, Relation, Verb } from '../grammar/syntax';
import { SOLID_NOUNS } from './solids';
import { SPHERE_NOUNS } from './spheres';
import { lettersOf } from './things';

/** In 母线SA,SB the noun is said once for both. */
const SHARED: readonly (Noun | undefined)[] = [
  'generatrix',
  'diameter',
  'radius',
  'chord',
  'arc',
  'line',
  'vector',
  'polygon',
];

export const isSolidNoun = (node: Node): boolean =>
  node.kind === 'nominal' && node.noun !== undefined && (node.noun in SOLID_NOUNS || node.noun in SPHERE_NOUNS);

/** The path from a solid to its part, put onto another solid. Undefined if the path starts at no solid. */
function grafted(path: Node, solid: Nominal): Node | undefined {
  if (isSolidNoun(path)) return solid;
  const owner =
    path.kind === 'nominal' && path.names.length === 0 && path.of.length === 1 && grafted(path.of[0], solid);
  return owner && path.kind === 'nominal' ? { ...path, of: [owner] } : undefined;
}

/** Spells out what a list says only once: 母线SA,SB, and 圆柱和圆锥的高. */
export function spelledOut(nodes: readonly Node[]): Node[] {
  const last = nodes[nodes.length - 1];
  let model: Nominal | undefined;
  return nodes.map((node) => {
    if (node.kind !== 'nominal') return node;
    if (node !== last && isSolidNoun(node)) return grafted(last, node) ?? node;
    if (node.noun) model = SHARED.includes(node.noun) && node.names.length === 1 ? node : undefined;
    else if (model && lettersOf(model.names[0]).length === lettersOf(node.names[0]).length)
      return { ...model, names: node.names };
    return node;
  });
}

const THEY: Nominal = { kind: 'nominal', noun: 'they', names: [], of: [] };

/** 侧面积相等 and 体积之比, where no owner is named, are said of both solids. */
function ofBoth(node: Node): Node {
  if (!('of' in node) || node.of.length > 1 || isSolidNoun(node) || (node.kind === 'nominal' && node.names.length > 0))
    return node;
  return { ...node, of: [node.of.length === 0 ? THEY : ofBoth(node.of[0])] };
}

/** In 圆柱的体积是圆锥的3倍, the cone stands for its volume. */
export function likeSubject(object: Node, subject: Node): Node {
  if (object.kind !== 'nominal' || isSolidNoun(subject)) return object;
  if (object.times) return { ...object, of: object.of.map((owner) => likeSubject(owner, subject)) };
  return (isSolidNoun(object) && grafted(subject, object)) || object;
}

/** Of 边长为1和2的正方形, said of several faces in turn, what is said of one. */
export function shareOf(shape: Nominal, index: number, count: number): Nominal {
  const where = shape.where?.map((statement) => {
    if (statement.kind !== 'relation' || statement.subject?.length !== 1) return statement;
    const [predicate] = statement.predicates;
    return predicate.object.length === count
      ? { ...statement, predicates: [{ ...predicate, object: [predicate.object[index]] }] }
      : statement;
  });
  return { ...shape, where };
}

export const combinationOfBoth = (node: Node): Node =>
  node.kind === 'operation' && ':+-'.includes(node.sign) ? ofBoth(node) : node;

/** The two sides of 与 in a list of more than two: PA与AB、AD. */
export function sidesOf(nodes: readonly Node[]): [Node[], Node[]] | undefined {
  const at = nodes.findIndex((node) => node.kind === 'nominal' && node.opposed);
  return nodes.length > 2 && at > 0 ? [nodes.slice(0, at), nodes.slice(at)] : undefined;
}

const COMPARING: readonly Verb[] = ['be', '=', 'exceed', 'fallShort'];
const PAIRING: readonly Verb[] = ['perpendicular', 'parallel', 'meet', 'makeAngle', 'same'];

export function spelledOutSentence(sentence: Relation, hasTwoSolids: boolean): Relation {
  const { subject, predicates } = sentence;
  const [first, ...rest] = predicates;
  if (!subject || !first) return sentence;
  const sides =
    first.object.length === 0 && first.manner !== 'mutually' && PAIRING.includes(first.verb) && sidesOf(subject);
  if (sides) return { ...sentence, subject: sides[0], predicates: [{ ...first, object: sides[1] }, ...rest] };
  if (subject.length > 1) return sentence;
  const [one] = subject;
  const isOfSeveral = first.manner === 'inTurn' || first.verb === 'same' || first.verb === 'differ';
  return {
    ...sentence,
    subject: hasTwoSolids ? [isOfSeveral ? ofBoth(one) : combinationOfBoth(one)] : subject,
    predicates: predicates.map((each) =>
      COMPARING.includes(each.verb) ? { ...each, object: each.object.map((node) => likeSubject(node, one)) } : each,
    ),
  };
}

/** How many solids a phrase names as its owners. */
function ownerCount(node: Node): number {
  if (node.kind === 'nominal' && (isSolidNoun(node) || node.names.length > 0))
    return node.noun === 'they' || node.article === 'both' ? 2 : 1;
  return 'of' in node ? node.of.reduce((count, owner) => count + ownerCount(owner), 0) : 1;
}

/** 圆柱和圆锥的体积和高都相等 is one sentence for each measure. */
export function sentencesIn(sentence: Relation): Relation[] {
  const [first, ...others] = sentence.subject ?? [];
  const { verb, manner } = sentence.predicates[0] ?? {};
  if (verb !== 'same' || others.length === 0 || others.some((node) => ownerCount(node) > 0)) return [sentence];
  const isOfBoth = ownerCount(first) === 2 || (ownerCount(first) === 0 && manner === 'inTurn');
  return isOfBoth
    ? [first, ...others].map((node) => ({ ...sentence, subject: [node], predicates: [{ verb, object: [] }] }))
    : [sentence];
}
