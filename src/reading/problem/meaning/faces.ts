/** The nouns for planes, faces and polygons. */
import { formOf, isRegular } from '../../../geometry/conditions/solids';
import { equal } from '../../../geometry/conditions/terms';
import type { Claim, Shape, SolidMeasure, SolidSpec } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import { around } from '../../../geometry/space/polygon';
import type { SurfaceNoun } from '../grammar/syntax';
import { isWholeSection } from './carriers';
import { flatOf, lettered, putOnCircle, rimsOf } from './circles';
import { alike, type Context } from './Context';
import { unfolded } from './folds';
import { facesOfDihedral } from './halfPlanes';
import { byName, type Meaning, namedPlane, namedSegment, ofEach, type PartMeaning } from './names';
import { solidMeasure } from './sizes';
import {
  all,
  lettersOf,
  need,
  only,
  polygon,
  sameSet,
  samples,
  spread,
  type Thing,
  times,
  unreadable,
  verticesOf,
} from './things';

export function lateralFaces(spec: SolidSpec): PointId[][] {
  if (spec.kind === 'pyramid') return around(spec.base).map((side) => [spec.apex, ...side]);
  return 'base' in spec ? around(spec.base).map((side, i) => [...side, ...around(spec.top)[i].reverse()]) : [];
}

/** The lower base first. */
export function basesOf(spec: SolidSpec): Thing[] {
  if (!('base' in spec)) return rimsOf(spec);
  return (spec.kind === 'pyramid' ? [spec.base] : [spec.base, spec.top]).map(polygon);
}

export const isBase = (context: Context, thing: Thing): boolean =>
  thing.kind === 'plane' &&
  context.solids.flatMap(basesOf).some((base) => base.kind === 'plane' && sameSet(base.points, thing.points));

export const isBaseEdge = (context: Context, thing: Thing): boolean =>
  thing.kind === 'line' &&
  context.solids.some((spec) => 'base' in spec && thing.ends.every((id) => spec.base.includes(id)));

const namedFace = (context: Context, name: string): Thing =>
  context.speakOf({ ...namedPlane(context, name), isFace: true });

const base =
  (index: number): PartMeaning =>
  (context, owner, name, { article }) => {
    const count = name ? lettersOf(name).length : 0;
    if (name && count === 2)
      return /底面[A-Z]\d?[A-Z]\d?(?![A-Z\d])/.test(context.survey.text)
        ? namedFace(context, name)
        : namedSegment(context, name);
    if (name && count > 2) {
      const face = namedFace(context, name);
      context.said.base ??= face;
      const [solid] = context.solids;
      const other = solid && basesOf(solid)[1 - index];
      if (other?.kind === 'plane' && sameSet(other.points, lettersOf(name)) && solid.kind === 'frustum')
        context.said.upturned = true;
      if (solid?.kind === 'pyramid' && solid.base.length === 3 && !sameSet(solid.base, lettersOf(name)))
        context.said.upturned = true;
      return face;
    }
    // A tetrahedron stands on the face that the text has called its base.
    const isTetrahedron = owner?.kind === 'solid' && verticesOf(owner.spec).length === 4;
    if (isTetrahedron && !name && context.said.base && context.solids.includes(owner.spec)) return context.said.base;
    const bases = owner?.kind === 'solid' ? basesOf(owner.spec) : [];
    const found = bases[index];
    if (!found) return undefined;
    // ADE-BCF is drawn lying on ABCD.
    const liesOnSide = owner?.kind === 'solid' && lateralFaces(owner.spec).some((face) => sameSet(face, [...'ABCD']));
    need(!context.said.upturned && !liesOnSide);
    if (article === 'every') return all(bases);
    need(article !== 'another' && (found.kind === 'circle' || !name));
    return found.kind === 'circle' ? { ...lettered(context, found, name), isDisc: true } : found;
  };

/** Says what shape an unlettered axial section or unrolled side has. */
function shapeRound(context: Context, kind: 'net' | 'section', spec: SolidSpec, shape: Shape): Thing {
  const size = (name: SolidMeasure) => solidMeasure(context, spec, name).term;
  const isUpright = spec.kind === 'cylinder' || (spec.kind === 'prism' && spec.form && spec.form !== 'parallelepiped');
  const width = () => (kind === 'net' ? size('basePerimeter') : times('2', size('radius')));
  if (isUpright && shape === 'square') context.add(equal(size('height'), width()));
  else if (isUpright) need(shape === 'rectangle');
  else if (kind === 'net') unreadable();
  else if (spec.kind !== 'cone') need(shape === 'isoscelesTrapezoid');
  else if (shape === 'equilateralTriangle') context.add(equal(size('slantHeight'), width()));
  else if (/rightTriangle/i.test(shape)) context.add(equal(size('height'), size('radius')));
  else need(shape === 'isoscelesTriangle');
  return context.speakOf({ kind, spec, equilateral: shape === 'square' || shape === 'equilateralTriangle' });
}

const shaped: PartMeaning = (context, owner, name, { shape = 'polygon', count, inscribed, form }) => {
  need(!form || name || owner?.kind === 'plane');
  if (owner?.kind === 'net' || owner?.kind === 'section')
    return name ? undefined : shapeRound(context, owner.kind, owner.spec, shape);
  if (owner?.kind === 'all') {
    return all(samples([owner]).map((face) => context.speakOf(shapePolygon(context, face, shape, count))));
  }
  const thing = shapePolygon(
    context,
    name ? namedPlane(context, unfolded(context, name)) : (owner ?? unreadable()),
    shape,
    count,
  );
  if (form === 'acute') {
    const [a, b, c] = thing.points;
    const corners: [PointId, PointId, PointId][] = [
      [a, b, c],
      [b, c, a],
      [c, a, b],
    ];
    for (const of of corners) context.add({ kind: 'less', of: [{ kind: 'angle', of }, '90'] });
  }
  if (inscribed) {
    need(owner?.kind === 'circle');
    for (const id of thing.points) putOnCircle(context, id, owner);
  }
  return context.speakOf(thing);
};

function shapePolygon(context: Context, thing: Thing, shape: Shape, count: number | null | undefined) {
  need(thing.kind === 'plane' && thing.points.length === count);
  const { points } = thing;
  const isKnown = context.shapesOf(points).length > 0;
  const saysNothing = shape === 'polygon' && (isKnown || (count === 3 && points.every((id) => context.knows(id))));
  if (saysNothing) return thing;
  const bare: Claim = { kind: 'shape', shape: 'polygon', of: points };
  // In 四边形ABCD是菱形 the rhombus says all that the quadrilateral did.
  context.said.conditions = context.said.conditions.filter(
    ({ condition, span }) => span !== context.span || !alike(condition, bare),
  );
  context.add({ ...bare, shape });
  return thing;
}

/** The measures that fix a polygon of each shape, whichever corners correspond. */
const FIXED_BY: Partial<Record<Shape, readonly ('perimeter' | 'area')[]>> = {
  equilateralTriangle: ['perimeter'],
  isoscelesRightTriangle: ['perimeter'],
  square: ['perimeter'],
  rightTriangle: ['perimeter', 'area'],
  rectangle: ['perimeter', 'area'],
  rhombus: ['perimeter', 'area'],
};

export function makeCongruent(context: Context, polygons: readonly Thing[], shape: Shape = 'polygon'): void {
  const outlines = spread(polygons).map((each) => (each.kind === 'plane' ? each.points : unreadable()));
  need(outlines.length > 1);
  for (const kind of FIXED_BY[shape] ?? unreadable()) context.add(equal(...outlines.map((of) => ({ kind, of }))));
}

/** Two faces on one lateral edge, of a solid in which all such pairs are alike. */
const adjacent = (areAlike: (spec: SolidSpec) => boolean) =>
  ofEach((_, owner, name) =>
    owner?.kind === 'solid' && !name && areAlike(owner.spec)
      ? lateralFaces(owner.spec)
          .slice(0, 2)
          .map((points): Thing => ({ kind: 'plane', points, bounded: true, isFace: true }))
      : undefined,
  );

const polygonNoun: Meaning = (context, node, owners) => {
  if (owners.length > 0) return ofEach(shaped)(context, node, owners);
  if (node.names.length > 0)
    return node.names.flatMap((name) => shaped(context, undefined, name, node) ?? unreadable());
  const found = context.said.topics.filter((topic) => topic.kind === 'plane' && topic.points.length === node.count);
  need(found.length === 1 && node.article !== 'a');
  return found;
};

/** 截面AEF may have more corners than its name. It has no known outline where either of two bodies may be the one cut. */
function namedSection(context: Context, name: string): Thing {
  const named = namedPlane(context, name);
  const { solids } = context;
  if (solids.length > 1 || context.said.topics.some(({ kind }) => kind === 'ball')) return { ...named, bounded: false };
  return solids.every((spec) => isWholeSection(context, spec, named.points)) ? named : { ...named, cuts: true };
}

const surface = ofEach((_, owner, name) => {
  if (name || (owner?.kind !== 'solid' && owner?.kind !== 'ball')) return undefined;
  return owner.kind === 'ball' || owner.spec.kind === 'sphere' ? owner : { kind: 'surface', spec: owner.spec };
});

const BOTH_FACES = /α-[^-]+-β|α[与和](?:平面)?β(?:的夹角|所成)/g;

const plane =
  (bounded: boolean): Meaning =>
  (context, node, owners) => {
    // A plane that has only a Greek letter so far is left for the next noun to place.
    if (node.names.length === 1 && lettersOf(node.names[0]).length === 0) return [byName(context, node.names[0])];
    if (node.names.length > 0)
      return node.names.map((name) =>
        node.isSection ? namedSection(context, name) : namedPlane(context, name, bounded),
      );
    if (owners[0]?.kind === 'value') {
      const faces = facesOfDihedral(context, only(owners));
      // Which point is in which face is not said, so neither face may be spoken of alone.
      need(node.quantity === 2 && faces.length > 0 && !/[αβγ]/.test(context.survey.text.replace(BOTH_FACES, '')));
      return faces;
    }
    const { pieces } = context.said;
    if (pieces && bounded && owners.length === 0 && node.article !== 'every' && node.article !== 'a')
      return [basesOf(pieces.frustum)[1]];
    const [spec] = context.solids;
    const isOfCube = context.solids.length === 1 && formOf(spec) === 'cube' && !context.said.inner;
    if (node.article === 'a' && bounded && isOfCube && !context.survey.text.includes('截')) return [basesOf(spec)[0]];
    if (node.article === 'every') return surface(context, node, owners);
    const section =
      (bounded || (node.article === 'the' && node.of.length === 0 && context.said.polygons.length === 0)) &&
      owners.length === 0 &&
      context.said.topics.find(
        (topic) => (topic.kind === 'circle' && topic.plane) || (topic.kind === 'plane' && topic.cuts),
      );
    if (section) return [section];
    const carriers = node.of.length > 0 && owners.length === 0 ? context.said.subject : owners;
    need(carriers.length > 0);
    return carriers.map((owner): Thing => {
      const points = flatOf(context, owner);
      need(points.length > 2);
      return { kind: 'plane', points, bounded: false };
    });
  };

export const FACE_NOUNS = {
  plane: plane(false),
  face: plane(true),
  base: ofEach(base(0)),
  top: ofEach(base(1)),
  bases: ofEach((context, owner, name) => {
    const bases = owner?.kind === 'solid' && !name ? basesOf(owner.spec) : [];
    need(!context.said.upturned);
    // 两底面 does not say which is which.
    if (/两个?底面.*[上下]底/.test(context.survey.text)) context.said.upturned = true;
    return bases.length === 2 ? bases.reverse() : undefined;
  }),
  lateralFace: ofEach((context, owner, name, { article }) => {
    if (name) return namedFace(context, name);
    if (owner?.kind !== 'solid' || basesOf(owner.spec).length === 0) return undefined;
    const { spec } = owner;
    need(article !== 'a' || isRegular(spec));
    return verticesOf(spec).length > 0
      ? { kind: 'all', things: lateralFaces(spec).map(polygon), alike: isRegular(spec) }
      : { kind: 'side', spec };
  }),
  surface,
  net: ofEach((context, owner, name) =>
    (owner?.kind === 'solid' || owner?.kind === 'side') && !name && basesOf(owner.spec).length > 0
      ? context.speakOf({ kind: 'net', spec: owner.spec })
      : undefined,
  ),
  polygon: polygonNoun,
  crossSection: ofEach((context, owner, name) => {
    if (owner?.kind !== 'solid' || name) return undefined;
    const { spec } = owner;
    if (spec.kind === 'cylinder') return context.speakOf(basesOf(spec)[0]);
    // A beam is cut across its length. With a height given, it may stand on end.
    need(spec.kind === 'prism' && spec.form === 'box' && !/[高宽深底侧A-Z]/.test(context.survey.text));
    return polygon([spec.base[0], spec.base[3], spec.top[3], spec.top[0]]);
  }),
  diagonalPlane: ofEach((context, owner, name) => {
    if (name) return namedPlane(context, name);
    if (owner?.kind !== 'solid' || !('base' in owner.spec) || !isRegular(owner.spec) || owner.spec.base.length !== 4)
      return undefined;
    const { spec } = owner;
    return polygon([
      spec.base[0],
      spec.base[2],
      ...(spec.kind === 'pyramid' ? [spec.apex] : [spec.top[2], spec.top[0]]),
    ]);
  }),
  adjacentFaces: adjacent((spec) => formOf(spec) === 'equilateral' && verticesOf(spec).length === 4),
  adjacentSides: adjacent(isRegular),
} satisfies Partial<Record<SurfaceNoun, Meaning>>;
