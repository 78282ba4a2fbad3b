/** The nouns for solids: each introduces one, or refers to one that is there. */
import { claimsOf, cornersOf } from '../../../geometry/conditions/solids';
import { equal, perpendicular } from '../../../geometry/conditions/terms';
import type { PolyhedronSpec, SolidMeasure, SolidSpec, Term } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import { around } from '../../../geometry/space/polygon';
import type { Nominal, SolidNoun } from '../grammar/syntax';
import { alike, type Context } from './Context';
import { lateralFaces } from './faces';
import { earlier, fits, introduce, recall, remainderIn, solid, within } from './knownSolids';
import type { Meaning } from './names';
import { ballMeasure, solidMeasure } from './sizes';
import { ALPHABET, APEXES, BOXES, CENTRE_LETTERS, freeLetters, inventedLetters, sidesOf } from './solidLetters';
import { exactly, lettersOf, need, only, sameSet, type Thing, times, unreadable, verticesOf } from './things';

const APEX_LAST = /^([^-]{3,}?)(?:-|(?=[PSV]$))([A-Z][\d′]?)$/;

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
  need(
    top.every((id, i) => id[0] === base[i][0] || !base.some((other) => other[0] === id[0])) ||
      !base.every((id) => id.length === 1),
  );
  if (noun === 'frustum') return { kind: 'frustum', base, top, ...regular };
  const special = BOXES.find((box) => box === noun) ?? (form === 'right' ? form : undefined);
  return { kind: 'prism', base, top, ...(special ? { form: special } : regular) };
}

/** 该几何体 is more than the solid that was named if the figure has points that may lie outside that. */
const isWholeFigure = (context: Context, spec: SolidSpec) =>
  context.said.points.every(
    (id) => cornersOf(spec).includes(id) || context.conditions.some((each) => 'point' in each && each.point === id),
  );

/** Puts an apex above a corner of its rectangle, unless the text itself says above which. */
function standOverCorner(context: Context, apex: PointId, base: PointId[]): void {
  const { text, capitals } = context.survey;
  if (new RegExp(`(?:${apex}[A-Z]|[A-Z]${apex})(?:⊥|垂直于?)[平底]?面(?:${base.join('')}|(?![A-Z]))`).test(text))
    return;
  if (!capitals.has(apex)) return context.add(perpendicular([apex, base[0]], base));
  for (const to of [base[1], base[3]]) {
    const along = (end: PointId): Term => ({ kind: 'dot', of: [[{ from: end, to: apex }], [{ from: base[0], to }]] });
    context.add(equal(times(along(base[0]), along(to)), '0'));
  }
}

/** Says what a name such as 鳖臑 tells of a solid's faces. */
function shapeFaces(context: Context, spec: SolidSpec, { faces, shape = faces, hasUprightEdge }: Nominal): void {
  if (!shape || !('base' in spec)) return;
  if (hasUprightEdge && spec.kind === 'pyramid') standOverCorner(context, spec.apex, spec.base);
  for (const of of [spec.base, ...(faces ? lateralFaces(spec) : [])]) context.add({ kind: 'shape', shape, of });
}

const polyhedron: Meaning = (context, node, owners) => {
  need(owners.length === 0 && node.names.length <= 1);
  // 正方体AC₁ is named by its diagonal.
  const name = sidesOf(node) === 4 ? node.names[0]?.replace(/^AC1$/, 'ABCDA1B1C1D1') : node.names[0];
  const remainder = node.noun === 'polyhedron' && !name && remainderIn(context);
  if (remainder) return [remainder];
  const known = name
    ? context.solids.find((spec) => sameSet(verticesOf(spec), lettersOf(name)))
    : earlier(context, node);
  need(name || !known || node.noun !== 'polyhedron' || isWholeFigure(context, known));
  if (known && !name) shapeFaces(context, known, node);
  if (known && !context.solids.includes(known)) return [within(context, known, node)];
  if (known && (!name || node.noun === 'polyhedron')) return [recall(context, known)];
  const spec = polyhedronOn(name ? lettersOf(name.replace(APEX_LAST, '$2-$1')) : inventedLetters(context, node), node);
  shapeFaces(context, spec, node);
  const saysMore = 'form' in spec && !(known && 'form' in known);
  if (known && known.kind === spec.kind && !saysMore) {
    const standsOtherwise = verticesOf(known)[0] !== verticesOf(spec)[0];
    return [standsOtherwise ? within(context, spec, node) : recall(context, known)];
  }
  // A pyramid on points that are there says nothing of them.
  const isWithin = context.solids.length > 0 && verticesOf(spec).every((id) => context.knows(id));
  const hasNoApex =
    spec.kind === 'pyramid' && !isWithin && /^[^PSVO][^-]*[^PSV]$/.test(name ?? '') && spec.form !== 'equilateral';
  need(!hasNoApex || (spec.base.length === 3 && !saysMore));
  context.said.upturned ||= hasNoApex;
  if (!isWithin || saysMore || (spec.kind !== 'pyramid' && spec.kind !== 'polyhedron'))
    return [introduce(context, spec)];
  return [within(context, spec, node)];
};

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
      ? context.solids.find((spec) => spec.kind === kind && sameSet(cornersOf(spec), ids))
      : earlier(context, node);
    if (known) return [recall(context, known)];
    const [free] = freeLetters(context, CENTRE_LETTERS, 1);
    if (kind !== 'cone') {
      const [top, centre] = ids ? topFirst(ids) : [`${free}1`, free];
      if (ids && kind === 'coneFrustum')
        context.said.upturned = /[^面]圆O[\d′]?的(?:半径|面积|周长)/.test(context.survey.text);
      return [introduce(context, { kind, centre, top })];
    }
    const apexes = APEXES.filter((letter) => !free.endsWith(letter));
    const [apex, centre] = ids?.[0].startsWith('O')
      ? ids.reverse()
      : (ids ?? [...freeLetters(context, apexes, 1), free]);
    return [introduce(context, { kind, apex, centre })];
  };

/** A solid inside a sphere or a cone that it touches. */
function inscribe(context: Context, inner: Thing, outer: Thing | undefined): void {
  need(inner.kind === 'solid' && (outer?.kind === 'solid' || outer?.kind === 'ball') && !alike(inner.spec, outer.spec));
  const size = (spec: SolidSpec, name: SolidMeasure) => solidMeasure(context, spec, name).term;
  if (outer.kind === 'ball')
    return context.add(equal(size(inner.spec, 'circumradius'), ballMeasure(context, outer, 'radius').term));
  if (outer.spec.kind === 'sphere')
    return context.add(equal(size(inner.spec, 'circumradius'), size(outer.spec, 'radius')));
  need(outer.spec.kind === 'cone' && inner.spec.kind === 'cylinder');
  const share = (name: SolidMeasure): Term => ({
    kind: 'quotient',
    of: [size(inner.spec, name), size(outer.spec, name)],
  });
  context.add(equal({ kind: 'sum', of: [share('radius'), share('height')] }, '1'));
}

/** The solids in the order in which they were introduced. */
const solidsInOrder = (context: Context): Thing[] =>
  context.conditions.flatMap((condition) => context.solids.filter((spec) => alike(spec, condition)).map(solid));

/** Adds what may be said with any solid's noun: 两个圆锥, 球的内接正方体. */
export const anySolid =
  (meaning: Meaning): Meaning =>
  (context, node, owners) => {
    need(
      node.piece !== 'cutOff' ||
        (context.said.pieces && node.names.length === 0 && fits(context.said.pieces.tip, node)),
    );
    if (node.article === 'both') {
      const known = solidsInOrder(context).filter((thing) => thing.kind === 'solid' && fits(thing.spec, node));
      need(owners.length === 0 && node.names.length === 0 && (known.length === 0 || known.length === 2));
      return known.length > 0 ? known : [0, 1].flatMap(() => meaning(context, { ...node, article: 'a' }, []));
    }
    if (!node.inscribed) {
      const things = meaning(context, node, owners);
      context.name(things);
      return things;
    }
    const outer = owners[0] ?? only(solidsInOrder(context));
    const inner = only(meaning(context, node, []));
    inscribe(context, inner, outer);
    return [inner];
  };

const octahedron: Meaning = (context, node, owners) => {
  const known = context.solids.find((spec) => spec.kind === 'polyhedron' && spec.faces);
  need(owners.length === 0 && (!known || (node.article !== 'a' && node.article !== 'another')));
  if (known) return [recall(context, known)];
  const vertices = freeLetters(context, ALPHABET, 6);
  const [waist, tips] = [vertices.slice(0, 4), vertices.slice(4)];
  const faces = tips.flatMap((tip) => around(waist).map((side) => [tip, ...side]));
  const thing = introduce(context, { kind: 'polyhedron', vertices, faces });
  context.add(...claimsOf({ kind: 'pyramid', apex: tips[0], base: waist, form: 'equilateral' }));
  context.add({ kind: 'shape', shape: 'parallelogram', of: [waist[0], tips[0], waist[2], tips[1]] });
  return [thing];
};

const anyPolyhedron = anySolid(polyhedron);

export const SOLID_NOUNS = {
  pyramid: anyPolyhedron,
  tetrahedron: anyPolyhedron,
  prism: anyPolyhedron,
  frustum: anyPolyhedron,
  cube: anyPolyhedron,
  box: anyPolyhedron,
  parallelepiped: anyPolyhedron,
  polyhedron: anyPolyhedron,
  octahedron: anySolid(octahedron),
  skewQuadrilateral: (context, node, owners) => {
    const [thing] = polyhedron(context, { ...node, noun: 'tetrahedron' }, owners);
    context.said.topics = context.said.topics.filter((topic) => topic !== thing);
    return [context.speakOf(thing.kind === 'solid' ? { ...thing, isSkew: true } : unreadable())];
  },
  cone: anySolid(revolved('cone')),
  cylinder: anySolid(revolved('cylinder')),
  coneFrustum: anySolid(revolved('coneFrustum')),
  remainder: (context) => [remainderIn(context) ?? unreadable()],
  // With no owner, the next noun looks for one among the topics.
  it: () => [],
  they: (context) =>
    remainderIn(context) || context.said.pieces
      ? unreadable()
      : [...(context.said.pair ?? (context.solids.length > 1 ? solidsInOrder(context) : context.said.owners))],
} satisfies Partial<Record<SolidNoun, Meaning>>;
