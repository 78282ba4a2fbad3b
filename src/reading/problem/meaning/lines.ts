/** The nouns for lines: edges, sides, heights and the like. */
import { equal, lengthOf, midpoint } from '../../../geometry/conditions/terms';
import type { Pair, SolidSpec } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import { around } from '../../../geometry/space/polygon';
import { flatOf } from './circles';
import type { Context } from './Context';
import { formOf, isRegular, unlike } from './faces';
import { byName, type Meaning, namedSegment, ofEach, type PartMeaning } from './names';
import { axisOf, revolvedIn } from './roundParts';
import { solidMeasure, twice } from './sizes';
import {
  all,
  endsOf,
  exactly,
  lettersOf,
  need,
  only,
  sameSet,
  segment,
  type Thing,
  unreadable,
  value,
  verticesOf,
} from './things';

/** A noun that adds nothing to letters after it, and without them is some part of its owner. */
const plain = (unnamed: (context: Context, owner: Thing) => Thing | undefined): Meaning =>
  ofEach((context, owner, name, { article }) => {
    if (name) return namedSegment(context, name);
    const part = owner && unnamed(context, owner);
    // 一条侧棱 does not say which.
    need(part?.kind !== 'all' || part.things.length === 1 || (article !== 'a' && article !== 'another'));
    return part;
  });

const extended =
  (extent: 'line' | 'extension'): Meaning =>
  (context, { names }, owners) => {
    const lines = names.length > 0 ? names.map((name) => byName(context, name)) : owners;
    need(lines.length > 0);
    return lines.map((line) => ({ kind: 'line', ends: endsOf(line), extent }));
  };

function lateralEdges(spec: SolidSpec): Pair[] {
  if (!('base' in spec)) return [];
  return unlike(
    spec,
    spec.base.map((id, i): Pair => (spec.kind === 'pyramid' ? [spec.apex, id] : [id, spec.top[i]])),
  );
}

const baseEdges = (spec: SolidSpec): Pair[] =>
  'base' in spec && spec.kind !== 'frustum' ? unlike(spec, around(spec.base)) : [];
const allOf = (edges: Pair[]) => (edges.length > 0 ? all(edges.map(segment)) : undefined);

function isEquilateral(context: Context, points: PointId[]): boolean {
  return context.conditions.some((condition) => {
    if (condition.kind === 'shape') {
      return (
        sameSet(condition.of, points) &&
        ['regular', 'square', 'rhombus', 'equilateralTriangle'].includes(condition.shape)
      );
    }
    if (!('base' in condition) || !isRegular(condition)) return false;
    return sameSet(condition.base, points) || (condition.kind !== 'pyramid' && sameSet(condition.top, points));
  });
}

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

const isConeSection = (owner: Thing) => owner.kind === 'section' && owner.spec.kind === 'cone';

/** Says that a segment falls from its first end, or from the given one, at right angles onto a line or plane. */
function drop(context: Context, name: string, on: PointId[], top?: PointId): Thing {
  const ids = exactly(2, name);
  const from = top ?? (context.knows(ids[0]) && !on.includes(ids[0]) ? ids[0] : ids[1]);
  const foot = only(ids.filter((id) => id !== from));
  context.add(on.includes(foot) ? { kind: 'perpendicular', of: [ids, on] } : { kind: 'foot', point: foot, from, on });
  return namedSegment(context, name);
}

const height: PartMeaning = (context, owner, name) => {
  if (owner?.kind === 'line') return name ? drop(context, name, owner.ends) : undefined;
  if (owner?.kind === 'plane') {
    // After a trapezoid, 高 may as well be its own as the solid's.
    need(
      !context.conditions.some(
        (other) => other.kind === 'shape' && /trapezoid/i.test(other.shape) && other.of === owner.points,
      ),
    );
  }
  if (owner?.kind !== 'solid') return undefined;
  const { spec } = owner;
  const revolved = revolvedIn(owner);
  if (revolved) return axisOf(context, revolved, name);
  if (!('base' in spec)) return undefined;
  if (!name) return { ...solidMeasure(context, spec, 'height'), line: { is: 'height', of: spec } };
  const top = spec.kind === 'pyramid' ? spec.apex : lettersOf(name).find((id) => spec.top.includes(id));
  return top ? drop(context, name, spec.base, top) : undefined;
};

const slantHeight: PartMeaning = (context, owner, name) => {
  if (owner?.kind !== 'solid' || !isRegular(owner.spec)) return undefined;
  const { spec } = owner;
  if (!name) return { ...solidMeasure(context, spec, 'slantHeight'), line: { is: 'slant', of: spec } };
  // Only the picture says on which face it lies, so no more is kept than its length.
  const line = namedSegment(context, name);
  const foot = only(endsOf(line).filter((id) => !context.knows(id)));
  need(spec.kind === 'pyramid');
  context.add({ kind: 'on', point: foot, place: 'plane', of: spec.base });
  context.add(equal(lengthOf(...endsOf(line)), solidMeasure(context, spec, 'slantHeight').term));
  return line;
};

export function bisectAngle(context: Context, ends: Pair, whole: Thing): void {
  need(whole.kind === 'value' && typeof whole.term === 'object' && whole.term.kind === 'angle');
  const [first, vertex, second] = whole.term.of;
  const tip = only(ends.filter((id) => id !== vertex));
  const half = { kind: 'angle', of: [first, vertex, tip] } satisfies typeof whole.term;
  context.add(
    { kind: 'coplanar', of: [first, vertex, second, tip] },
    equal(half, { kind: 'angle', of: [tip, vertex, second] }),
    { kind: 'oppositeSides', points: [first, second], of: [vertex, tip] },
    { kind: 'less', of: [half, '90'] },
  );
}

const commonLine: Meaning = (context, { names: [name] }, owners) => {
  const last = context.conditions.at(-1);
  const planes =
    owners.length === 0 && last?.kind === 'perpendicular' ? last.of : owners.map((owner) => flatOf(context, owner));
  need(planes.length === 2 && planes.every(({ length }) => length > 2));
  const isLettered = name !== undefined && lettersOf(name).length > 0;
  const shared = isLettered ? exactly(2, name) : planes[0].filter((id) => planes[1].includes(id));
  const ends: Pair = [shared[0] ?? context.helper('K'), shared[1] ?? context.helper('L')];
  for (const id of ends) {
    for (const of of planes) if (!of.includes(id)) context.add({ kind: 'on', point: id, place: 'plane', of });
  }
  const line: Thing = { kind: 'line', ends, extent: 'line' };
  if (name && !isLettered) context.define(name, line);
  return [line];
};

const vector: Meaning = (context, { names }) => {
  const meant = byName(context, only(names));
  if (meant.kind === 'vector') return [meant];
  const [from, to] = endsOf(meant);
  return [{ kind: 'vector', sum: [{ from, to }] }];
};

export const LINE_NOUNS = {
  line: extended('line'),
  extension: extended('extension'),
  backExtension: ofEach((_, owner) =>
    owner?.kind === 'line' ? { ...owner, ends: [owner.ends[1], owner.ends[0]], extent: 'extension' } : undefined,
  ),
  segment: plain(() => undefined),
  vector,
  commonLine,
  height: ofEach(height),
  slantHeight: ofEach(slantHeight),
  edge: plain((context, owner) => {
    if (owner.kind !== 'solid' || baseEdges(owner.spec).length === 0) return undefined;
    const { spec } = owner;
    const areAlike = formOf(spec) === 'cube' || formOf(spec) === 'equilateral';
    const edges = [...baseEdges(spec), ...(areAlike ? [] : lateralEdges(spec))];
    return all(edges.map(segment), solidMeasure(context, spec, 'edgeSum').term);
  }),
  lateralEdge: plain((_, owner) => (owner.kind === 'solid' ? allOf(lateralEdges(owner.spec)) : undefined)),
  cornerEdges: ofEach((_, owner, __, { near }) => {
    if (owner?.kind !== 'solid' || owner.spec.kind !== 'prism' || owner.spec.base.length !== 4) return undefined;
    const { base, top } = owner.spec;
    need((near ?? base[0]) === base[0]);
    return [base[1], base[3], top[0]].map((to): Thing => ({ kind: 'vector', sum: [{ from: base[0], to }] }));
  }),
  baseEdge: ofEach((context, owner, name) => {
    if (name) {
      const ends = exactly(2, name);
      const triangle = context.conditions.find(
        (other) =>
          other.kind === 'shape' &&
          /^isosceles.*Triangle/.test(other.shape) &&
          owner?.kind === 'plane' &&
          sameSet(other.of, owner.points),
      );
      const apex = triangle?.kind === 'shape' && only(triangle.of.filter((id) => !ends.includes(id)));
      if (apex) context.add(equal(...ends.map((end) => lengthOf(apex, end))));
      return namedSegment(context, name);
    }
    if (!owner) return undefined;
    if (owner.kind === 'section')
      return isConeSection(owner) ? twice(solidMeasure(context, owner.spec, 'radius')) : undefined;
    return owner.kind === 'solid' && isRegular(owner.spec) ? allOf(baseEdges(owner.spec)) : undefined;
  }),
  side: plain((context, owner) => {
    if (owner.kind === 'net' || owner.kind === 'section') {
      return owner.equilateral
        ? solidMeasure(context, owner.spec, owner.spec.kind === 'cone' ? 'slantHeight' : 'height')
        : unreadable();
    }
    const skew = skewQuadrilateral(owner);
    if (skew) return allOf(around(skew));
    if (owner.kind === 'solid')
      return ['cube', 'equilateral'].includes(formOf(owner.spec) ?? '') ? allOf(baseEdges(owner.spec)) : undefined;
    if (owner.kind !== 'plane') return undefined;
    const sides = around(owner.points).map(segment);
    return all(isEquilateral(context, owner.points) ? sides.slice(0, 1) : sides, {
      kind: 'perimeter',
      of: owner.points,
    });
  }),
  leg: plain((context, owner) =>
    owner.kind === 'section' ? solidMeasure(context, owner.spec, 'slantHeight') : undefined,
  ),
  diagonal: plain((context, owner) => {
    const corners = owner.kind === 'plane' ? owner.points : skewQuadrilateral(owner);
    if (corners?.length !== 4) return spaceDiagonal(context, owner);
    const [a, b, c, d] = corners;
    return allOf([
      [a, c],
      [b, d],
    ]);
  }),
  spaceDiagonal: plain(spaceDiagonal),
  width: plain((_, owner) => {
    const box = boxIn(owner);
    return box && segment([box.base[0], box.base[3]]);
  }),
  hypotenuse: ofEach((context, owner, name) => {
    if (!name)
      return owner?.kind === 'section' && isConeSection(owner)
        ? twice(solidMeasure(context, owner.spec, 'radius'))
        : undefined;
    const [a, b] = exactly(2, name);
    const others = owner?.kind === 'plane' ? owner.points.filter((id) => id !== a && id !== b) : [];
    if (others.length !== 1) return undefined;
    context.add({
      kind: 'perpendicular',
      of: [
        [others[0], a],
        [others[0], b],
      ],
    });
    return namedSegment(context, name);
  }),
  bisector: ofEach((context, owner, name) => {
    if (owner?.kind !== 'value' || !name) return undefined;
    const line = namedSegment(context, name);
    bisectAngle(context, endsOf(line), owner);
    return line;
  }),
  median: ofEach((context, owner, name) => {
    if (owner?.kind !== 'line' || !name) return undefined;
    context.add(midpoint(exactly(2, name)[1], ...owner.ends));
    return namedSegment(context, name);
  }),
};
