/** The nouns for the edges of solids and the sides of polygons. */
import { formOf, isRegular } from '../../../geometry/conditions/solids';
import { equal, lengthOf, rightAngle } from '../../../geometry/conditions/terms';
import type { BasedSpec, Pair, Shape, SolidSpec, Term } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import { around } from '../../../geometry/space/polygon';
import type { Context } from './Context';
import { basesOf } from './faces';
import { facesOfDihedral } from './halfPlanes';
import { type Meaning, namedSegment, namesNoOwner, ofEach, type PartMeaning } from './names';
import { solidMeasure, twice } from './sizes';
import {
  exactly,
  need,
  only,
  polygon,
  sameSet,
  samples,
  segment,
  type Thing,
  times,
  value,
  verticesOf,
} from './things';

type Unnamed = (context: Context, owner: Thing, isImplied: boolean) => Thing | undefined;

/** A noun that adds nothing to letters after it, and without them is some part of its owner. */
const plain = (unnamed: Unnamed): Meaning =>
  ofEach((context, owner, name, { article, of }) => {
    const defined = name && context.said.letters[name];
    if (defined && defined.kind === 'line') return defined;
    if (name) return namedSegment(context, name);
    const part = owner && unnamed(context, owner, namesNoOwner(of));
    // 一条侧棱 does not say which.
    need(part?.kind !== 'all' || part.things.length === 1 || (article !== 'a' && article !== 'another'));
    return part;
  });

const allOf = (edges: Pair[], alike: boolean, total?: Term): Thing => ({
  kind: 'all',
  things: edges.map(segment),
  alike,
  total,
});

const basedIn = (owner: Thing): BasedSpec | undefined =>
  owner.kind === 'solid' && 'base' in owner.spec ? owner.spec : undefined;
const lateralEdges = (spec: BasedSpec) =>
  spec.base.map((id, i): Pair => (spec.kind === 'pyramid' ? [spec.apex, id] : [id, spec.top[i]]));
const hasEqualEdges = (spec: SolidSpec) => formOf(spec) === 'cube' || formOf(spec) === 'equilateral';

const EQUILATERAL: readonly Shape[] = ['regular', 'square', 'rhombus', 'equilateralTriangle'];

export const isEquilateral = (context: Context, corners: PointId[]): boolean =>
  context.shapesOf(corners).some((shape) => EQUILATERAL.includes(shape)) ||
  context.solids
    .filter(isRegular)
    .flatMap(basesOf)
    .some((base) => base.kind === 'plane' && sameSet(base.points, corners));

export function boxIn(owner: Thing | undefined) {
  if (owner?.kind !== 'solid' || owner.spec.kind !== 'prism' || owner.spec.base.length !== 4) return undefined;
  return owner.spec.form === 'box' || isRegular(owner.spec) ? owner.spec : undefined;
}

function spaceDiagonal(_: Context, owner: Thing): Thing | undefined {
  const box = boxIn(owner);
  return box && value(lengthOf(box.base[0], box.top[2]), 1, { tool: 'viewer' });
}

/** 空间四边形ABCD is read as a tetrahedron, but has sides and diagonals. */
const skewQuadrilateral = (owner: Thing) =>
  owner.kind === 'solid' && owner.isSkew ? verticesOf(owner.spec) : undefined;

/** The squares of a right triangle's sides add up to twice that of its hypotenuse, whichever side that is. */
function bySquares(context: Context, owner: Thing, shapes: readonly Shape[], share: string): Thing | undefined {
  if (owner.kind !== 'plane' || !context.shapesOf(owner.points).some((shape) => shapes.includes(shape))) {
    return undefined;
  }
  const squares = around(owner.points).map((ends): Term => ({ kind: 'square', of: lengthOf(...ends) }));
  return value({ kind: 'sqrt', of: times(share, { kind: 'sum', of: squares }) }, 1);
}

/** The side of a cone's axial section that lies in its base. */
const sectionBase = (context: Context, owner: Thing) =>
  owner.kind === 'section' && owner.spec.kind === 'cone'
    ? twice(solidMeasure(context, owner.spec, 'radius'))
    : undefined;

/** The 长 or 宽 that describes a cylinder's unrolled side. Either may be the one that goes round. */
export function sideOfNet(context: Context, spec: SolidSpec, which: 'longer' | 'shorter'): Thing {
  need(spec.kind === 'cylinder' && context.said.described && /长[^。]{1,12}宽/.test(context.survey.text));
  const [round, up] = (['basePerimeter', 'height'] as const).map((name) => solidMeasure(context, spec, name).term);
  const of: [Term, Term] = [
    { kind: 'sum', of: [round, up] },
    { kind: 'abs', of: { kind: 'difference', of: [round, up] } },
  ];
  return value(times('1/2', which === 'longer' ? { kind: 'sum', of } : { kind: 'difference', of }), 1);
}

const edge: Unnamed = (context, owner) => {
  const [face] = facesOfDihedral(context, owner);
  if (face) return { kind: 'line', ends: [face.points[0], face.points[1]], extent: 'line' };
  // The only polyhedron that is read with its faces is the regular octahedron.
  if (owner.kind === 'solid' && owner.spec.kind === 'polyhedron' && owner.spec.faces)
    return value(lengthOf(owner.spec.vertices[0], owner.spec.vertices[1]), 1);
  const spec = basedIn(owner);
  if (!spec || spec.kind === 'frustum') return undefined;
  // Without 都 or 之和, that may be said of each edge or of their sum.
  need(!/(?:12|十二)条棱的?长[是为]/.test(context.survey.text));
  return allOf(
    [...around(spec.base), ...lateralEdges(spec)],
    hasEqualEdges(spec),
    solidMeasure(context, spec, 'edgeSum').term,
  );
};

const side: Unnamed = (context, owner) => {
  if (owner.kind === 'net' || owner.kind === 'section') {
    need(owner.equilateral);
    return solidMeasure(context, owner.spec, owner.spec.kind === 'cone' ? 'slantHeight' : 'height');
  }
  if (owner.kind === 'plane') {
    return allOf(around(owner.points), isEquilateral(context, owner.points), { kind: 'perimeter', of: owner.points });
  }
  const skew = skewQuadrilateral(owner);
  if (skew) return allOf(around(skew), false);
  return owner.kind === 'solid' && hasEqualEdges(owner.spec) ? edge(context, owner, false) : undefined;
};

const diagonal: Unnamed = (context, owner, isImplied) => {
  if (owner.kind === 'all') return diagonal(context, only(samples([owner])), false);
  // It might be the box's as well as the face's.
  need(!isImplied || owner.kind !== 'plane' || !context.said.topics.some(boxIn));
  const corners = owner.kind === 'plane' ? owner.points : skewQuadrilateral(owner);
  if (corners?.length !== 4) return spaceDiagonal(context, owner);
  return allOf(
    [0, 1].map((i): Pair => [corners[i], corners[i + 2]]),
    owner.kind === 'plane' && isSquare(context, corners),
  );
};

const isSquare = (context: Context, corners: PointId[]) =>
  isEquilateral(context, corners) && !context.shapesOf(corners).includes('rhombus');

const baseEdge: PartMeaning = (context, owner, name) => {
  if (!name) {
    const spec = owner && basedIn(owner);
    return spec && isRegular(spec) && spec.kind !== 'frustum'
      ? allOf(around(spec.base), true)
      : owner && sectionBase(context, owner);
  }
  const ends = exactly(2, name);
  const corners = owner?.kind === 'plane' ? owner.points : [];
  if (context.said.described && context.shapesOf(corners).some((shape) => /^isosceles.*Triangle/.test(shape))) {
    const apex = only(corners.filter((id) => !ends.includes(id)));
    context.add(equal(...ends.map((end) => lengthOf(apex, end))));
  }
  return namedSegment(context, name);
};

const hypotenuse: PartMeaning = (context, owner, name) => {
  if (!owner) return undefined;
  if (!name) {
    return sectionBase(context, owner) ?? bySquares(context, owner, ['rightTriangle', 'isoscelesRightTriangle'], '1/2');
  }
  const [a, b] = exactly(2, name);
  const others = owner.kind === 'plane' ? owner.points.filter((id) => id !== a && id !== b) : [];
  if (others.length !== 1) return undefined;
  context.add(rightAngle(a, others[0], b));
  return namedSegment(context, name);
};

export const EDGE_NOUNS = {
  segment: plain(() => undefined),
  edge: plain(edge),
  side: plain(side),
  diagonal: plain(diagonal),
  spaceDiagonal: plain(spaceDiagonal),
  faceDiagonal: plain((_, owner) => {
    const box = boxIn(owner);
    return box?.form === 'cube' ? value(lengthOf(box.base[0], box.base[2]), 1, { tool: 'viewer' }) : undefined;
  }),
  baseEdge: ofEach(baseEdge),
  hypotenuse: ofEach(hypotenuse),
  lateralEdge: plain((_, owner) => {
    const spec = basedIn(owner);
    if (!spec) return undefined;
    const edges = lateralEdges(spec);
    // A prism's are parallel as well as equal, so whatever is true of one is true of all.
    return allOf(edges.slice(0, spec.kind === 'prism' ? 1 : undefined), isRegular(spec), {
      kind: 'sum',
      of: edges.map((ends) => lengthOf(...ends)),
    });
  }),
  leg: plain((context, owner) =>
    owner.kind === 'section'
      ? solidMeasure(context, owner.spec, 'slantHeight')
      : bySquares(context, owner, ['isoscelesRightTriangle'], '1/4'),
  ),
  cornerEdges: ofEach((context, owner, _, { near }) => {
    if (owner?.kind !== 'solid' || owner.spec.kind !== 'prism' || owner.spec.base.length !== 4) return undefined;
    const { base, top } = owner.spec;
    need(near ? near[0] === base[0] : !context.survey.capitals.has(base[0]));
    context.said.upturned ||= !near;
    return [base[1], base[3], top[0]].map((to): Thing => ({ kind: 'vector', sum: [{ from: base[0], to }] }));
  }),
  cornerFaces: ofEach((context, owner) => {
    const box = boxIn(owner);
    if (!box || context.survey.capitals.has(box.base[0])) return undefined;
    context.said.upturned = true;
    const { base, top } = box;
    return [base, ...[1, 3].map((i) => [base[0], base[i], top[i], top[0]])].map(polygon);
  }),
  otherEdges: plain((context, owner) => {
    const spec = basedIn(owner);
    if (spec?.kind !== 'pyramid') return undefined;
    const isGiven = (ends: Pair) => context.said.segments.some((named) => sameSet(named, ends));
    need(context.conditions.every(({ kind }) => kind === 'pyramid' || kind === 'equal') && !spec.form);
    return allOf(
      [...around(spec.base), ...lateralEdges(spec)].filter((ends) => !isGiven(ends)),
      false,
    );
  }),
  width: plain((context, owner) => {
    if (owner.kind === 'net') return sideOfNet(context, owner.spec, 'shorter');
    const box = boxIn(owner);
    return box && segment([box.base[0], box.base[3]]);
  }),
};
