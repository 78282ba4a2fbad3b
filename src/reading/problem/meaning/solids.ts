/** The nouns for solids: each introduces one, or refers to one that is there. */
import { equal } from '../../../geometry/conditions/terms';
import type { PolyhedronSpec, RoundSpec, SolidSpec } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import type { SphereKind } from '../../../geometry/spheres/findSphere';
import type { Nominal, SolidNoun } from '../grammar/syntax';
import { alike, type Context } from './Context';
import { FACE_NOUNS } from './faces';
import { type Meaning, ofEach } from './names';
import { radiusOf, solidMeasure } from './sizes';
import { type Ball, exactly, lettersOf, need, sameSet, type Thing, unreadable, verticesOf } from './things';

const ALPHABET = [...'ABCDEFGHIJKLMNQRTUVWXYZ'];
const APEXES = [...'PSVQT'];
const CENTRES = [...'OQMNK'];
const BOXES = ['cube', 'box', 'parallelepiped'] as const;

const solid = (spec: SolidSpec): Thing => ({ kind: 'solid', spec });

/** Letters for a solid that the text gives none. They are free with the subscript 1 too. */
function freeLetters(context: Context, from: readonly string[], count: number): PointId[] {
  const isFree = (id: PointId) => !context.survey.capitals.has(id) && !context.knows(id);
  const free = from.filter((letter) => isFree(letter) && isFree(`${letter}1`));
  need(free.length >= count);
  return free.slice(0, count);
}

function sidesOf({ noun, count }: Nominal): number | null | undefined {
  return noun === 'tetrahedron' ? 3 : BOXES.some((box) => box === noun) ? 4 : count;
}

function inventedLetters(context: Context, node: Nominal): PointId[] {
  const base = freeLetters(context, ALPHABET, sidesOf(node) ?? unreadable());
  const hasApex = node.noun === 'pyramid' || node.noun === 'tetrahedron';
  return hasApex ? [...freeLetters(context, APEXES, 1), ...base] : [...base, ...base.map((id) => `${id}1`)];
}

function polyhedronOn(ids: PointId[], node: Nominal): PolyhedronSpec {
  const { noun, form } = node;
  need(ids.length >= 4 && new Set(ids).size === ids.length);
  if (noun === 'polyhedron') return { kind: 'polyhedron', vertices: ids };
  const regular = form === 'regular' ? { form } : {};
  const hasApex = noun === 'pyramid' || noun === 'tetrahedron';
  const sides = hasApex ? ids.length - 1 : ids.length / 2;
  need(Number.isInteger(sides) && sides >= 3 && sides === (sidesOf(node) ?? sides));
  if (hasApex) {
    const pyramid = { kind: 'pyramid', apex: ids[0], base: ids.slice(1) } as const;
    return noun === 'tetrahedron' && form === 'regular'
      ? { ...pyramid, form: 'equilateral' }
      : { ...pyramid, ...regular };
  }
  // A₁B₁C₁-ABC and DEF-ABC name the top first.
  const [base, top] = [ids.slice(0, sides), ids.slice(sides)].sort((a, b) => (a[0] < b[0] ? -1 : 1));
  if (noun === 'frustum') return { kind: 'frustum', base, top, ...regular };
  const special = BOXES.find((box) => box === noun) ?? (form === 'right' ? form : undefined);
  return { kind: 'prism', base, top, ...(special ? { form: special } : regular) };
}

/** Whether a noun without letters may refer to this solid. */
function fits(spec: SolidSpec, node: Nominal): boolean {
  const { noun } = node;
  if (noun === 'polyhedron') return spec.kind !== 'sphere';
  if ('base' in spec && spec.base.length !== (sidesOf(node) ?? spec.base.length)) return false;
  const form = 'form' in spec ? spec.form : undefined;
  if (node.form === 'regular' && form !== (noun === 'tetrahedron' ? 'equilateral' : 'regular')) return false;
  return spec.kind === (noun === 'tetrahedron' ? 'pyramid' : noun) || form === noun;
}

/** The one solid that a noun without letters refers back to, if it does. */
function earlier(context: Context, node: Nominal): SolidSpec | undefined {
  if (node.article === 'a' || node.article === 'another') return undefined;
  const found = context.solids.filter((spec) => fits(spec, node));
  need(
    found.length <= 1 &&
      node.article !== 'every' &&
      (found.length === 1 || context.solids.length === 0 || node.article !== 'the'),
  );
  return found[0];
}

function introduce(context: Context, spec: SolidSpec): Thing {
  context.add(spec);
  return context.speakOf(solid(spec));
}

const polyhedron: Meaning = (context, node, owners) => {
  need(owners.length === 0 && node.names.length <= 1);
  const [name] = node.names;
  const known = name
    ? context.solids.find((spec) => sameSet(verticesOf(spec), lettersOf(name)))
    : earlier(context, node);
  if (known && (!name || node.noun === 'polyhedron')) return [context.speakOf(solid(known))];
  const spec = polyhedronOn(name ? lettersOf(name) : inventedLetters(context, node), node);
  if (node.shape && 'base' in spec) context.add({ kind: 'shape', shape: node.shape, of: spec.base });
  const saysMore = 'form' in spec && !(known && 'form' in known);
  if (known && known.kind === spec.kind && !saysMore) {
    const standsOtherwise = verticesOf(known)[0] !== verticesOf(spec)[0];
    return [standsOtherwise ? solid(spec) : context.speakOf(solid(known))];
  }
  // A pyramid on points that are there says nothing of them.
  const isWithin = context.solids.length > 0 && verticesOf(spec).every((id) => context.knows(id));
  return [
    isWithin && !saysMore && (spec.kind === 'pyramid' || spec.kind === 'polyhedron')
      ? solid(spec)
      : introduce(context, spec),
  ];
};

const axisOf = (spec: SolidSpec): PointId[] =>
  spec.kind === 'cone' ? [spec.apex, spec.centre] : 'centre' in spec && 'top' in spec ? [spec.top, spec.centre] : [];

/** The centres of the top and the base. O is below O₁ and O′, and O₁ is above O₂. */
function topFirst([first, second]: PointId[]): PointId[] {
  return first.length < second.length ? [second, first] : [first, second];
}

const revolved =
  (kind: 'cone' | 'cylinder' | 'coneFrustum'): Meaning =>
  (context, node, owners) => {
    need(owners.length === 0);
    const ids = node.names.length > 0 ? exactly(2, node.names[0]) : undefined;
    const known = ids
      ? context.solids.find((spec) => spec.kind === kind && sameSet(axisOf(spec), ids))
      : earlier(context, node);
    if (known) return [context.speakOf(solid(known))];
    const [free] = freeLetters(context, CENTRES, 1);
    if (kind !== 'cone') {
      const [top, centre] = ids ? topFirst(ids) : [`${free}1`, free];
      return [introduce(context, { kind, centre, top })];
    }
    const apexes = APEXES.filter((letter) => letter !== free);
    const [apex, centre] = ids?.[0].startsWith('O')
      ? ids.reverse()
      : (ids ?? [...freeLetters(context, apexes, 1), free]);
    return [introduce(context, { kind, apex, centre })];
  };

/** Puts the centre of a solid's sphere into the figure. */
export function centreOfBall(context: Context, ball: Ball, name?: PointId): PointId {
  const vertices = verticesOf(ball.spec);
  need(ball.which === 'circumscribed' && vertices.length > 0);
  const centre = name ?? ball.centre ?? context.helper('O');
  context.add({ kind: 'sphere', centre }, ...vertices.map((id) => ({ kind: 'onSphere', point: id, centre }) as const));
  context.speakOf({ ...ball, centre });
  return centre;
}

function knownSphere(context: Context, { names: [name], article }: Nominal): Thing | undefined {
  if (article === 'a' || article === 'another') return undefined;
  return context.said.topics.find((topic) => {
    if (topic.kind === 'ball') return !name || name === topic.centre;
    return topic.kind === 'solid' && topic.spec.kind === 'sphere' && (!name || name === topic.spec.centre);
  });
}

/** Says that the sphere of this name, which may have been met before, is a solid's. */
function asBall(context: Context, ball: Ball, name: string | undefined, known: Thing | undefined): Thing {
  if (name && context.survey.asPoints.has(name)) centreOfBall(context, ball, exactly(1, name)[0]);
  else if (known && !(known.kind === 'ball' && known.which === ball.which && alike(known.spec, ball.spec))) {
    const [own, other] = [ball, known].map((sphere) => radiusOf(context, sphere) ?? unreadable());
    context.add(equal(other.term, own.term));
  }
  return context.speakOf({ ...ball, centre: name ?? ball.centre });
}

const sphere: Meaning = (context, node, owners) => {
  // 球O的球面.
  if (owners.length > 0) return FACE_NOUNS.surface(context, node, owners);
  need(node.article !== 'every');
  const [name] = node.names;
  const known = knownSphere(context, node);
  const { awaited } = context.said;
  context.said.awaited = undefined;
  if (awaited) return [asBall(context, awaited, name, known)];
  if (known) return [context.speakOf(known)];
  const spec: RoundSpec = { kind: 'sphere', centre: name ? exactly(1, name)[0] : freeLetters(context, CENTRES, 1)[0] };
  return [introduce(context, spec)];
};

const ballOf = (which: SphereKind, has: (spec: SolidSpec) => boolean = () => true) =>
  ofEach((context, owner, name, node) => {
    if (owner?.kind !== 'solid' || owner.spec.kind === 'sphere' || !has(owner.spec)) return undefined;
    return asBall(
      context,
      { kind: 'ball', spec: owner.spec, which },
      name,
      name ? knownSphere(context, node) : undefined,
    );
  });

/** Says that a solid has an inscribed sphere, which for most kinds is a condition. */
export function touchAll(context: Context, spec: SolidSpec): void {
  const size = (name: Parameters<typeof solidMeasure>[2]) => solidMeasure(context, spec, name).term;
  const twice = (term: ReturnType<typeof size>) => ({ kind: 'product' as const, of: ['2', term] });
  if (spec.kind === 'cylinder') context.add(equal(size('height'), twice(size('radius'))));
  if (spec.kind === 'coneFrustum')
    context.add(equal(size('slantHeight'), { kind: 'sum', of: [size('radius'), size('topRadius')] }));
  if (spec.kind === 'prism' && spec.form !== 'cube') {
    need(spec.form && spec.form !== 'parallelepiped');
    context.add(
      equal(size('height'), twice({ kind: 'quotient', of: [twice(size('baseArea')), size('basePerimeter')] })),
    );
  }
}

const insphere: Meaning = (context, node, owners) => {
  const balls = ballOf('inscribed')(context, node, owners);
  for (const ball of balls) if (ball.kind === 'ball') touchAll(context, ball.spec);
  return balls;
};

export const SOLID_NOUNS: Record<SolidNoun, Meaning> = {
  pyramid: polyhedron,
  tetrahedron: polyhedron,
  prism: polyhedron,
  frustum: polyhedron,
  cube: polyhedron,
  box: polyhedron,
  parallelepiped: polyhedron,
  polyhedron,
  cone: revolved('cone'),
  cylinder: revolved('cylinder'),
  coneFrustum: revolved('coneFrustum'),
  sphere,
  circumsphere: ballOf('circumscribed'),
  insphere,
  // These always have a sphere that touches every face, and none inside them is larger.
  largestSphere: ballOf('inscribed', (spec) => spec.kind === 'cone' || verticesOf(spec).length === 4),
  // With no owner, the next noun looks for one among the topics.
  it: () => [],
  they: (context) => {
    const solids = context.conditions.flatMap(
      (condition) => context.solids.find((spec) => alike(spec, condition)) ?? [],
    );
    return solids.length > 1 ? solids.map(solid) : [...context.said.subject];
  },
};
