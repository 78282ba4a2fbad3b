/** The nouns for spheres, whether they stand alone or belong to a solid. */
import { equal } from '../../../geometry/conditions/terms';
import type { RoundSpec, SolidMeasure, SolidSpec, Term } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import type { SphereKind } from '../../../geometry/spheres/findSphere';
import type { Nominal } from '../grammar/syntax';
import { alike, type Context } from './Context';
import { FACE_NOUNS } from './faces';
import { type Meaning, ofEach } from './names';
import { radiusOf, solidMeasure } from './sizes';
import { anySolid, CENTRE_LETTERS, freeLetters, introduce } from './solids';
import { type Ball, exactly, need, type Thing, times, unreadable, verticesOf } from './things';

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
  need(name || context.solids.filter(({ kind }) => kind === 'sphere').length < 2);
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
  const spec: RoundSpec = {
    kind: 'sphere',
    centre: name ? exactly(1, name)[0] : freeLetters(context, CENTRE_LETTERS, 1)[0],
  };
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
  const size = (name: SolidMeasure) => solidMeasure(context, spec, name).term;
  const twice = (term: Term) => times('2', term);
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

export const SPHERE_NOUNS = {
  sphere: anySolid(sphere),
  circumsphere: ballOf('circumscribed'),
  insphere,
  // These always have a sphere that touches every face, and none inside them is larger.
  largestSphere: ballOf('inscribed', (spec) => spec.kind === 'cone' || verticesOf(spec).length === 4),
};
