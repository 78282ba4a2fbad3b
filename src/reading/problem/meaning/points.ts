/** The nouns for points, and the ways of putting a point somewhere. */
import { Real } from '../../../exact/Real';
import { equal, lengthOf, midpoint, rightAngle } from '../../../geometry/conditions/terms';
import type { CENTRES, Flat, Term } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import type { PointNoun } from '../grammar/syntax';
import { angleOfArc, flatOf, isDiameter, letter, lettered, putOnCircle, rimsOf } from './circles';
import type { Context } from './Context';
import { boxIn, isEquilateral } from './edges';
import { type Meaning, namesNoOwner, ofEach } from './names';
import { sphereCentreIn } from './roundParts';
import { constant, radiusOf } from './sizes';
import { exactly, idOf, need, only, point, polygon, spread, type Thing, times, unreadable, verticesOf } from './things';

/** Keeps a point on the side of `from` that `to` is on. */
function keepAhead(context: Context, id: PointId, from: PointId, to: PointId): void {
  context.add({ kind: 'atMost', of: ['0', { kind: 'dot', of: [[{ from, to }], [{ from, to: id }]] }] });
}

const idFor = (context: Context, name: string | undefined): PointId =>
  name ? exactly(1, name)[0] : context.helper('M');

export function place(context: Context, id: PointId, where: 'on' | 'in' | 'off', thing: Thing): void {
  if (where === 'off') {
    // Outside a polygon or a circle may still be in its plane.
    need((thing.kind === 'plane' && !thing.bounded) || (thing.kind === 'line' && thing.extent === 'line'));
    context.add({ kind: 'on', point: id, place: 'off', of: flatOf(context, thing) });
  } else if (thing.kind === 'line') {
    const { extent, ends } = thing;
    context.add({ kind: 'on', point: id, place: extent === 'ray' ? 'line' : extent, of: ends });
    const [from, to] = ends;
    if (extent === 'segment' && context.survey.excludesEnds) {
      context.add({ kind: 'less', of: ['0', times(lengthOf(from, id), lengthOf(to, id))] });
    }
    if (extent === 'ray') keepAhead(context, id, from, to);
  } else if (thing.kind === 'plane') {
    context.add({
      kind: 'on',
      point: id,
      place: thing.isFace || (thing.bounded && !thing.cuts && where === 'in') ? 'inside' : 'plane',
      of: thing.points,
    });
    const [from, , to] = thing.points;
    if (thing.isHalf) keepAhead(context, id, from, to);
  } else if (thing.kind === 'circle' && thing.isDisc) {
    context.add(
      { kind: 'on', point: id, place: 'plane', of: flatOf(context, thing) },
      { kind: 'atMost', of: [lengthOf(thing.centre, id), (radiusOf(context, thing) ?? unreadable()).term] },
    );
  } else if (where === 'in') unreadable();
  else if (thing.kind === 'circle') putOnCircle(context, id, thing);
  else if (thing.kind === 'arc') {
    const { circle, ends } = thing;
    putOnCircle(context, id, circle);
    if (!isDiameter(context, ends, circle))
      context.add({ kind: 'oppositeSides', points: [id, circle.centre], of: ends });
  } else context.add({ kind: 'onSphere', point: id, centre: sphereCentreIn(context, thing) ?? unreadable() });
}

/** Says that a line meets a line or a plane at this point, which may be one of those that name them. */
export function meetAt(context: Context, id: PointId, flats: Flat[]): void {
  const [line, other] = [...flats].sort((a, b) => a.length - b.length);
  need(flats.length === 2 && line.length === 2);
  const without = flats.filter((flat) => !flat.includes(id));
  if (without.length === 2) context.add({ kind: 'intersection', point: id, line: [line[0], line[1]], with: other });
  else for (const of of without) context.add({ kind: 'on', point: id, place: of.length === 2 ? 'line' : 'plane', of });
}

const placed = (where: 'on' | 'in' | 'off') =>
  ofEach((context, owner, name) => {
    const id = idFor(context, name);
    place(context, id, where, owner ?? unreadable());
    return point(id);
  });

const triangleCentre = (which: (typeof CENTRES)[number]) =>
  ofEach((context, owner, name) => {
    if (owner?.kind !== 'plane' || owner.points.length !== 3) return undefined;
    const id = idFor(context, name);
    context.add({ kind: 'centre', point: id, of: owner.points, which });
    return point(id);
  });

function footOf(context: Context, from: PointId, on: Flat): PointId {
  if (on.includes(from)) return from;
  const foot = context.helper('H');
  context.add({ kind: 'foot', point: foot, from, on });
  return foot;
}

/** Its owners are a point, and the point, line or plane that it is mirrored in. */
const reflection: Meaning = (context, { names }, owners) => {
  need(owners.length === 2 && names.length <= 1);
  const [from, mirror] = [idOf(owners[0]), flatOf(context, owners[1])];
  const to = mirror.length === 1 ? mirror[0] : footOf(context, from, mirror);
  const id = idFor(context, names[0]);
  need(to !== from);
  context.add({ kind: 'division', point: id, from, to, share: '2' });
  return [point(id)];
};

/** A projection's owners are the points, segments or polygons, and last what they fall on. */
const projection: Meaning = (context, node, owners) => {
  const on = flatOf(context, owners[owners.length - 1]);
  need(on.length > 1);
  return ofEach((_, owner, name) => {
    if (!name && (owner?.kind === 'line' || (owner?.kind === 'plane' && owner.bounded && !owner.cuts))) {
      // On a line it may be that of a vector that lost its arrow, which has a sign.
      need(on.length > 2);
      const feet = flatOf(context, owner).map((from) => footOf(context, from, on));
      need(new Set(feet).size === feet.length);
      if (owner.kind === 'plane') context.add({ kind: 'shape', shape: 'polygon', of: feet });
      return owner.kind === 'line' ? { ...owner, ends: [feet[0], feet[1]] } : polygon(feet);
    }
    const [from, id] = [idOf(owner ?? unreadable()), idFor(context, name)];
    context.add(
      on.includes(id) ? { kind: 'perpendicular', of: [[from, id], on] } : { kind: 'foot', point: id, from, on },
    );
    return point(id);
  })(context, node, owners.slice(0, -1));
};

export const POINT_NOUNS: Record<PointNoun, Meaning> = {
  point: (_, { names }, owners) => {
    need(names.length > 0 && owners.length === 0);
    return names.map((name) => point(exactly(1, name)[0]));
  },
  vertex: ofEach((context, owner, name, { of }) => {
    if (owner?.kind === 'solid' && owner.spec.kind === 'cone') {
      return name
        ? point(letter(context, owner.spec.apex, name))
        : { kind: 'all', things: [point(owner.spec.apex)], of: owner.spec };
    }
    if (name) return context.knows(name) ? point(name) : undefined;
    const isImplied = namesNoOwner(of);
    if (owner?.kind === 'plane' && !(isImplied && context.solids.length > 0))
      return { kind: 'all', things: owner.points.map(point) };
    const vertices = owner?.kind === 'solid' ? verticesOf(owner.spec) : [];
    return owner?.kind === 'solid' && vertices.length > 0
      ? { kind: 'all', things: vertices.map(point), of: owner.spec }
      : undefined;
  }),
  midpoint: ofEach((context, owner, name) => {
    const id = idFor(context, name);
    if (owner?.kind === 'line') context.add(midpoint(id, ...owner.ends));
    else if (owner?.kind === 'arc') {
      place(context, id, 'on', owner);
      context.add(equal(...owner.ends.map((end) => lengthOf(id, end))));
    } else return undefined;
    return point(id);
  }),
  divider: ofEach((context, owner, name, { near: nearEnds, count }) => {
    if (owner?.kind !== 'line' && owner?.kind !== 'arc') return undefined;
    const id = idFor(context, name);
    const { ends } = owner;
    const near = nearEnds && only(ends.filter((end) => nearEnds.includes(end)));
    if (owner.kind === 'arc') {
      const whole = angleOfArc(context, ends, owner.circle);
      need(near && count);
      place(context, id, 'on', owner);
      const part = whole === '180' ? constant(Real.ratio(180, count)).term : times(`1/${count}`, whole);
      context.add(equal({ kind: 'angle', of: [near, owner.circle.centre, id] }, part));
    } else if (near)
      context.add({
        kind: 'division',
        point: id,
        from: near,
        to: only(ends.filter((end) => end !== near)),
        share: `1/${count}`,
      });
    else {
      need(count === 3);
      const parts: Term[] = ends.map((end) => lengthOf(end, id));
      place(context, id, 'on', owner);
      // True of both points of trisection, and of no other.
      context.add(equal(times('9', ...parts), times('2', { kind: 'square', of: lengthOf(...ends) })));
    }
    return point(id);
  }),
  centre: ofEach((context, owner, name) => {
    if (owner?.kind === 'circle') return point(lettered(context, owner, name).centre);
    const box = boxIn(owner);
    const of = owner?.kind === 'plane' ? owner.points : box && verticesOf(box);
    if (!of) return undefined;
    // Of triangles, only an equilateral one has a 中心.
    if (of.length === 3 && !isEquilateral(context, of))
      context.add({ kind: 'shape', shape: 'equilateralTriangle', of });
    const id = idFor(context, name);
    context.add({ kind: 'centre', point: id, of });
    return point(id);
  }),
  centroid: triangleCentre('centroid'),
  circumcentre: triangleCentre('circumcentre'),
  incentre: triangleCentre('incentre'),
  orthocentre: triangleCentre('orthocentre'),
  circleCentre: ofEach((context, owner, name) => {
    const circle = owner?.kind === 'solid' ? rimsOf(owner.spec)[0] : owner;
    return circle?.kind === 'circle' ? point(lettered(context, circle, name).centre) : undefined;
  }),
  sphereCentre: ofEach((context, owner, name) => {
    const centre = sphereCentreIn(context, owner, name);
    return centre ? point(centre) : undefined;
  }),
  crossing: (context, { names }, owners) => {
    need(names.length <= 1);
    const id = idFor(context, names[0]);
    meetAt(
      context,
      id,
      spread(owners).map((owner) => flatOf(context, owner)),
    );
    return [point(id)];
  },
  projection,
  reflection,
  foot: (context, { names }) => {
    const last = context.conditions.slice(-names.length);
    need(names.length > 0);
    return names.map((name, index) => {
      const [id, condition] = [idFor(context, name), last[index]];
      need(condition?.kind === 'perpendicular');
      meetAt(context, id, condition.of);
      return point(id);
    });
  },
  rightCorner: ofEach((context, owner, name) => {
    if (owner?.kind !== 'plane' || owner.points.length !== 3 || !name || !owner.points.includes(name)) return undefined;
    const [a, b] = owner.points.filter((id) => id !== name);
    context.add(rightAngle(a, name, b));
    return point(name);
  }),
  pointOn: placed('on'),
  pointIn: placed('in'),
  pointOff: placed('off'),
};
