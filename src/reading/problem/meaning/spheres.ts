/** The nouns for spheres, whether they stand alone or belong to a solid. */
import { cornersOf, formOf, isPolyhedron, isRegular } from '../../../geometry/conditions/solids';
import { equal, lengthOf, midpoint, perpendicular } from '../../../geometry/conditions/terms';
import type {
  Claim,
  PolyhedronSpec,
  RoundSpec,
  SolidMeasure,
  SolidSpec,
  Term,
  VectorSum,
} from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import type { SphereKind } from '../../../geometry/spheres/findSphere';
import type { Nominal } from '../grammar/syntax';
import { alike, type Context } from './Context';
import { FACE_NOUNS } from './faces';
import { type Meaning, ofEach } from './names';
import { ballMeasure, radiusOf, solidMeasure } from './sizes';
import { introduce } from './knownSolids';
import { CENTRE_LETTERS, freeLetters } from './solidLetters';
import { anySolid } from './solids';
import { type Ball, exactly, need, only, type Thing, times, unreadable, verticesOf } from './things';

/** Constructs a polyhedron's incentre, which a search by its distances from the faces can miss. */
function placesOfIncentre(context: Context, spec: PolyhedronSpec, point: PointId, radius: Term): Claim[] {
  const size = (name: SolidMeasure) => solidMeasure(context, spec, name).term;
  const [from, ...others] = cornersOf(spec);
  if (others.length === 3) {
    // Each vertex of a tetrahedron weighs as much as the face opposite it.
    const sum = others.map((to): VectorSum[number] => {
      const face: Term = { kind: 'area', of: [from, ...others.filter((id) => id !== to)] };
      return { from, to, times: { kind: 'quotient', of: [face, size('surfaceArea')] } };
    });
    return [{ kind: 'equalVectors', of: [[{ from, to: point }], sum] }];
  }
  need(spec.kind !== 'polyhedron' && (isRegular(spec) || (spec.form === 'right' && spec.base.length === 3)));
  const centreOf = (of: PointId[]) => {
    const centre = context.helper('I');
    context.add({ kind: 'centre', point: centre, of, ...(!isRegular(spec) && { which: 'incentre' }) });
    return centre;
  };
  const axis = { from: centreOf(spec.base), to: spec.kind === 'pyramid' ? spec.apex : centreOf(spec.top) };
  return [{ kind: 'division', point, ...axis, share: { kind: 'quotient', of: [radius, size('height')] } }];
}

/** What fixes the centre of a sphere that passes through no vertices. */
function placesOfCentre(context: Context, { spec, which }: Ball, point: PointId, radius: Term): Claim[] {
  if (isPolyhedron(spec)) return placesOfIncentre(context, spec, point, radius);
  const [from, to] = cornersOf(spec);
  if (spec.kind === 'cylinder') return [midpoint(point, from, to)];
  const size = (name: SolidMeasure) => solidMeasure(context, spec, name).term;
  const squared = (name: SolidMeasure): Term => ({ kind: 'square', of: size(name) });
  const toTopRim: Term =
    spec.kind === 'cone' ? squared('height') : { kind: 'sum', of: [squared('height'), squared('topRadius')] };
  const of: [Term, Term] =
    which === 'inscribed'
      ? [radius, size('height')]
      : [{ kind: 'difference', of: [toTopRim, squared('radius')] }, times('2', squared('height'))];
  return [{ kind: 'division', point, from, to, share: { kind: 'quotient', of } }];
}

/** Puts the centre of a solid's sphere into the figure. */
export function centreOfBall(context: Context, ball: Ball, name?: PointId): PointId {
  const vertices = verticesOf(ball.spec);
  const centre = name ?? ball.centre ?? context.helper('O');
  const own: RoundSpec = { kind: 'sphere', centre };
  need(vertices.length > 0 || !cornersOf(ball.spec).includes(centre));
  context.add(own);
  if (ball.which === 'circumscribed' && vertices.length > 0) {
    context.add(...vertices.map((id) => ({ kind: 'onSphere', point: id, centre }) as const));
  } else {
    const radius = ballMeasure(context, ball, 'radius').term;
    context.add(
      ...placesOfCentre(context, ball, centre, radius),
      equal(solidMeasure(context, own, 'radius').term, radius),
    );
  }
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
  if (awaited) {
    const ball = asBall(context, awaited, name, known);
    // That a prism has such a sphere is what makes it upright.
    const { spec, which } = awaited;
    if (spec.kind === 'prism' && !spec.form && which === 'circumscribed')
      context.add(perpendicular([spec.base[0], spec.top[0]], spec.base));
    return [ball];
  }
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

/** Says that a sphere touches every edge of a cube or a regular tetrahedron. */
export function touchEdges(context: Context, spec: SolidSpec, ball: Thing): Thing {
  const vertices = verticesOf(spec);
  need(
    formOf(spec) === (vertices.length === 4 ? 'equilateral' : 'cube') &&
      ball.kind === 'solid' &&
      ball.spec.kind === 'sphere',
  );
  const radius = times(
    vertices.length === 4 ? '1/4' : '1/2',
    { kind: 'sqrt', of: '2' },
    lengthOf(vertices[0], vertices[1]),
  );
  context.add(
    { kind: 'centre', point: ball.spec.centre, of: vertices },
    equal(solidMeasure(context, ball.spec, 'radius').term, radius),
  );
  context.said.isTopicUnclear = true;
  return ball;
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
  midsphere: ofEach((context, owner, name, node) =>
    owner?.kind === 'solid' && isPolyhedron(owner.spec)
      ? touchEdges(context, owner.spec, only(sphere(context, { ...node, article: name ? null : 'a' }, [])))
      : undefined,
  ),
  // These always have a sphere that touches every face, and none inside them is larger.
  largestSphere: ballOf('inscribed', (spec) => spec.kind === 'cone' || verticesOf(spec).length === 4),
};
