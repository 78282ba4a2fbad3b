/** The nouns for the parts of round solids and circles. */
import { midpoint } from '../../../geometry/conditions/terms';
import type { Pair, SolidSpec } from '../../../geometry/conditions/types';
import type { Node } from '../grammar/syntax';
import { circlesIn, freeCircle, letter, lettered, makeDiameter, putOnCircle, rimsOf, rimWith } from './circles';
import type { Context } from './Context';
import { namedPlane, namedSegment, namesNoOwner, ofEach, type PartMeaning } from './names';
import { radiusOf, solidMeasure, twice } from './sizes';
import { SOLID_NOUNS } from './solids';
import { centreOfBall } from './spheres';
import { type Circle, endsOf, exactly, lettersOf, need, only, type Thing, unreadable } from './things';

const APEX = /^[PSV]/;
const ROLLED_UP = /(?:[它其]|[该此个]扇形)[^,;。]{0,6}(?:[卷围做]成|作为?)(?:一个)?圆锥|[卷围做]成的圆锥/;

type Revolved = Extract<SolidSpec, { kind: 'cone' | 'cylinder' | 'coneFrustum' }>;

export function revolvedIn(owner: Thing | undefined): Revolved | undefined {
  return owner?.kind === 'solid' && 'centre' in owner.spec && owner.spec.kind !== 'sphere' ? owner.spec : undefined;
}

/** A cone's apex by its present letter, which an earlier name in the same list may have given it. */
const apexOver = (context: Context, centre: string) =>
  only(context.solids.flatMap((spec) => (spec.kind === 'cone' && spec.centre === centre ? spec.apex : [])));

const circleIn = (owner: Thing | undefined): Circle | undefined =>
  owner?.kind === 'circle'
    ? owner
    : owner?.kind === 'arc'
      ? owner.circle
      : owner?.kind === 'solid'
        ? rimsOf(owner.spec)[0]
        : undefined;

export function sphereCentreIn(context: Context, owner: Thing | undefined, name?: string): string | undefined {
  if (owner?.kind === 'ball') return centreOfBall(context, owner, name);
  if (owner?.kind !== 'solid' || owner.spec.kind !== 'sphere') return undefined;
  return name ? letter(context, owner.spec.centre, name) : owner.spec.centre;
}

/** AA₁ is read upward and PA downward. Of other letters, the end of a diameter is taken to be in the lower base. */
function readsDownward({ survey: { text } }: Context, ends: Pair): boolean {
  if (ends[0][0] === ends[1][0]) return ends[0] > ends[1];
  if (APEX.test(ends[0])) return true;
  const diameters = text.split(/[,;。]/).filter((clause) => /直径|过.*圆心/.test(clause) && !clause.includes('上'));
  const onDiameter = ends.filter((id) => lettersOf(diameters.join('')).includes(id));
  const saidLower = ends.filter((id) => new RegExp(`(?:^|[^A-Z])${id}[在为是](?:圆[柱台]的?)?下底面`).test(text));
  return only(saidLower.length > 0 ? saidLower : onDiameter) === ends[1];
}

function makeGeneratrix(context: Context, spec: Revolved, ends: Pair): void {
  if (spec.kind === 'cone') {
    const known = apexOver(context, spec.centre);
    const apex = ends.includes(known)
      ? known
      : letter(context, known, ends.find((id) => APEX.test(id)) ?? unreadable());
    context.add({ kind: 'onRim', point: only(ends.filter((id) => id !== apex)), centre: spec.centre });
    return;
  }
  const { centre, top } = spec;
  const [first, second] = ends.map((id) => rimWith(context, id));
  const isDownward = first || second ? first === top || second === centre : readsDownward(context, ends);
  const [lower, upper] = isDownward ? [ends[1], ends[0]] : ends;
  context.add({ kind: 'onRim', point: lower, centre }, { kind: 'onRim', point: upper, centre: top });
  context.add({
    kind: 'shape',
    shape: spec.kind === 'cylinder' ? 'parallelogram' : 'polygon',
    of: [centre, lower, upper, top],
  });
}

/** The height or axis of a round solid. */
export function axisOf(context: Context, spec: Revolved, name: string | undefined): Thing {
  if (!name) return { ...solidMeasure(context, spec, 'height'), line: { is: 'height', of: spec } };
  const ids = exactly(2, name);
  const upper = spec.kind === 'cone' ? spec.apex : spec.top;
  if (!ids.includes(upper) || !ids.includes(spec.centre)) {
    if (ids[0] === spec.centre || ids[1] === upper || ids[0] === 'O') ids.reverse();
    letter(context, upper, ids[0]);
    letter(context, spec.centre, ids[1]);
  }
  return namedSegment(context, name);
}

/** Which sides of an axial section are diameters is left to the picture, so the rest of the text has to give it away. */
function startsWithDiameter({ survey: { text } }: Context, [a, b, c, d]: string[]): boolean {
  const isCalled = (noun: string, ...sides: Pair[]) => {
    const names = `(?:${sides.flatMap(([from, to]) => [from + to, to + from]).join('|')})`;
    return new RegExp(`(?:${noun})${names}|${names}[为是][^,。]*(?:${noun})(?![A-Z])`).test(text);
  };
  if (a[0] === b[0] || isCalled('直径|弧', [a, d], [b, c]) || isCalled('母线', [a, b], [c, d])) return false;
  need(
    a[0] === d[0] ||
      isCalled('直径|弧', [a, b], [c, d]) ||
      isCalled('母线', [a, d], [b, c]) ||
      /正方形/.test(text) ||
      (text.includes('圆台') && text.includes(c + d)),
  );
  return true;
}

const axialSection: PartMeaning = (context, owner, name) => {
  const spec = revolvedIn(owner);
  if (!spec) return undefined;
  if (!name) return context.speakOf({ kind: 'section', spec });
  const [lower, upper] = rimsOf(spec);
  if (spec.kind === 'cone') {
    const ids = exactly(3, name);
    const apex = ids.includes(spec.apex)
      ? spec.apex
      : letter(context, spec.apex, ids.find((id) => APEX.test(id)) ?? unreadable());
    const [from, to] = ids.filter((id) => id !== apex);
    makeDiameter(context, [from, to], lower);
    return namedPlane(context, name);
  }
  const ids = exactly(4, name);
  const ring = startsWithDiameter(context, ids) ? ids : [ids[0], ids[3], ids[2], ids[1]];
  // A₁ is above A, whichever is named first.
  const isMarked = ring[0][0] === ring[3][0] && ring[0].length !== ring[3].length;
  const [a, b, c, d] = isMarked && ring[0].length > ring[3].length ? [...ring].reverse() : ring;
  if (spec.kind === 'coneFrustum' && !isMarked) context.said.upturned = true;
  makeDiameter(context, [a, b], lower);
  makeDiameter(context, [d, c], upper);
  makeGeneratrix(context, spec, [a, d]);
  return namedPlane(context, name);
};

/** 它的半径, after a cone and its unrolled side, may be that of either. */
const isOfNetOrSolid = ({ said }: Context, owner: Thing | undefined, of: readonly Node[]) =>
  owner?.kind === 'net' && (of.length > 0 ? namesNoOwner(of) : said.isRolled && !said.described);

const diameter: PartMeaning = (context, owner, name, { of }) => {
  need(!isOfNetOrSolid(context, owner, of));
  if (!name) {
    const radius = radiusOf(context, owner);
    return radius && twice(radius);
  }
  const line = namedSegment(context, name);
  const ends = endsOf(line);
  const circle = circleIn(owner);
  const centre = sphereCentreIn(context, owner);
  if (circle) makeDiameter(context, ends, circle);
  else if (centre) context.add({ kind: 'onSphere', point: ends[0], centre }, midpoint(centre, ...ends));
  return circle || centre ? line : undefined;
};

const arc =
  (isHalf: boolean): PartMeaning =>
  (context, owner, name) => {
    if (!name) return owner?.kind === 'arc' ? owner : undefined;
    const [from, to] = exactly(2, name);
    const ends: Pair = [from, to];
    let circle = circleIn(owner);
    if (circle?.of) {
      const centres = new Set(ends.flatMap((id) => rimWith(context, id) ?? []));
      need(centres.size <= 1);
      circle = rimsOf(circle.of).find(({ centre }) => centres.has(centre)) ?? circle;
    } else if (!owner && isHalf) circle = freeCircle(context, context.helper('O'), from);
    if (!circle) return undefined;
    if (isHalf) makeDiameter(context, ends, circle);
    else for (const id of ends) putOnCircle(context, id, circle);
    return context.speakOf({ kind: 'arc', ends, circle });
  };

const circle = (...[context, owner, name, node]: Parameters<PartMeaning>): Circle | undefined => {
  const known = name && node.of.length === 0 && circlesIn(context).find(({ centre }) => centre === name);
  const found = known || circleIn(owner);
  if (found) return lettered(context, found, name);
  return !owner && (name || node.where?.length)
    ? freeCircle(context, name ? exactly(1, name)[0] : context.helper('O'))
    : undefined;
};

export const ROUND_NOUNS = {
  axialSection: ofEach(axialSection),
  diameter: ofEach(diameter),
  arc: ofEach((context, owner, name, node) =>
    owner?.kind === 'net' && owner.spec.kind === 'cone' && !name
      ? solidMeasure(context, owner.spec, 'basePerimeter')
      : arc(false)(context, owner, name, node),
  ),
  semicircle: ofEach((context, owner, name, node) => {
    // 半圆O is taken as the whole circle, which at worst lets in a second figure.
    if (name && lettersOf(name).length === 1) {
      const whole = circle(context, owner, name, node);
      return whole && { ...whole, isHalf: true };
    }
    if (owner?.kind !== 'net' || owner.spec.kind !== 'cone') return arc(true)(context, owner, name, node);
    context.add({ kind: 'equal', of: [solidMeasure(context, owner.spec, 'sectorAngleDeg').term, '180'] });
    return owner;
  }),
  sector: ofEach((context, owner, name, node) => {
    if (name) return undefined;
    context.said.isRolled = false;
    if (owner) return owner.kind === 'net' && owner.spec.kind.startsWith('cone') ? owner : undefined;
    // A sector that opens the text brings in the cone that it is later rolled into.
    need(context.said.topics.length === 0 && ROLLED_UP.test(context.survey.text));
    const cone = only(SOLID_NOUNS.cone(context, { ...node, noun: 'cone' }, []));
    return cone.kind === 'solid' ? context.speakOf({ kind: 'net', spec: cone.spec }) : undefined;
  }),
  axis: ofEach((context, owner, name) => {
    const spec = revolvedIn(owner);
    return spec && axisOf(context, spec, name);
  }),
  generatrix: ofEach((context, owner, name) => {
    const spec = revolvedIn(owner);
    if (!spec) return undefined;
    if (!name) return { ...solidMeasure(context, spec, 'slantHeight'), line: { is: 'slant', of: spec } };
    const line = namedSegment(context, name);
    makeGeneratrix(context, spec, endsOf(line));
    return line;
  }),
  radius: ofEach((context, owner, name, { of }) => {
    need(!isOfNetOrSolid(context, owner, of));
    const hasSphere = context.solids.some(({ kind }) => kind === 'sphere');
    need(name || !namesNoOwner(of) || context.said.described || owner?.kind !== 'circle' || !hasSphere);
    if (!name) return radiusOf(context, owner);
    const ids = exactly(2, name);
    const centre = namesNoOwner(of) ? undefined : sphereCentreIn(context, owner);
    if (centre) {
      context.add({ kind: 'onSphere', point: only(ids.filter((id) => id !== centre)), centre });
      return namedSegment(context, name);
    }
    const circle =
      circlesIn(context).find(({ centre }) => ids.includes(centre)) ??
      lettered(context, circleIn(owner) ?? unreadable(), ids.find((id) => id[0] === 'O') ?? unreadable());
    putOnCircle(context, only(ids.filter((id) => id !== circle.centre)), circle);
    return namedSegment(context, name);
  }),
  chord: ofEach((context, owner, name) => {
    const circle = circleIn(owner);
    if (!circle || !name) return undefined;
    for (const id of exactly(2, name)) putOnCircle(context, id, circle);
    return namedSegment(context, name);
  }),
  circle: ofEach((context, owner, name, node) => {
    const areRims = owner?.kind === 'all' && !name && owner.things.every(({ kind }) => kind === 'circle');
    if (areRims) return owner;
    const found = circle(context, owner, name, node);
    return found && node.isDisc ? { ...found, isDisc: true } : found;
  }),
  incircle: ofEach((context, owner, name) => {
    if (owner?.kind !== 'plane' || owner.points.length !== 3 || owner.cuts) return undefined;
    const { points } = owner;
    const centre = name ? only(lettersOf(name)) : context.helper('I');
    context.add({ kind: 'centre', point: centre, of: points, which: 'incentre' });
    return context.speakOf({
      kind: 'circle',
      centre,
      plane: points,
      radius: { kind: 'distance', of: [[centre], points.slice(0, 2)] },
    });
  }),
  circumcircle: ofEach((context, owner, name) => {
    if (owner?.kind !== 'plane' || owner.points.length !== 3) return undefined;
    const centre = name ? only(lettersOf(name)) : context.helper('O');
    context.add({ kind: 'centre', point: centre, of: owner.points, which: 'circumcentre' });
    return context.speakOf({ kind: 'circle', centre, plane: owner.points });
  }),
};
