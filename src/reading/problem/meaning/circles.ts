/** Circles and arcs, whether they are the rims of a round solid or stand alone. */
import { isHelper } from '../../../geometry/conditions/mentions';
import { equal, lengthOf, midpoint, rightAngle } from '../../../geometry/conditions/terms';
import type { Flat, Pair, SolidSpec, Term } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import type { Context } from './Context';
import { type Circle, exactly, need, sameSet, type Thing, unreadable } from './things';

/** The lower rim first. */
export function rimsOf(of: SolidSpec): Circle[] {
  if (!('centre' in of) || of.kind === 'sphere') return [];
  return (of.kind === 'cone' ? [of.centre] : [of.centre, of.top]).map((centre) => ({ kind: 'circle', centre, of }));
}

/** Every circle so far, the likeliest topic first. */
export const circlesIn = (context: Context): Circle[] =>
  context.said.topics.flatMap((topic) =>
    topic.kind === 'circle' ? topic : topic.kind === 'solid' ? rimsOf(topic.spec) : [],
  );

/** Gives a point the letter that the text now has for it, in place of an invented one. */
export function letter(context: Context, id: PointId, name: string): PointId {
  const [given] = exactly(1, name);
  if (given === id) return id;
  need(!context.survey.capitals.has(id));
  context.rename(id, given);
  return given;
}

export function lettered(context: Context, circle: Circle, name: string | undefined): Circle {
  const centre = name ? letter(context, circle.centre, name) : circle.centre;
  return context.speakOf(circlesIn(context).find((other) => other.centre === centre) ?? unreadable());
}

/** A circle of which only the centre is known. Two helpers, a quarter turn apart, carry its radius and its plane. */
export function freeCircle(context: Context, centre: PointId, first = context.helper('U')): Circle {
  const second = context.helper('W');
  context.add(equal(lengthOf(centre, first), lengthOf(centre, second)), rightAngle(first, centre, second));
  return context.speakOf({ kind: 'circle', centre, plane: [first, centre, second] });
}

export function putOnCircle(context: Context, id: PointId, { centre, plane, radius }: Circle): void {
  if (!plane) context.add({ kind: 'onRim', point: id, centre });
  else if (radius || !plane.includes(id)) {
    context.add(
      { kind: 'on', point: id, place: 'plane', of: plane },
      equal(lengthOf(centre, id), radius ?? lengthOf(centre, plane[0])),
    );
  }
}

export function makeDiameter(context: Context, [from, to]: Pair, circle: Circle): void {
  const helper = circle.plane?.[0];
  if (helper && isHelper(helper) && !circle.radius) context.rename(helper, from);
  else putOnCircle(context, from, circle);
  if (circle.of) putOnCircle(context, to, circle);
  context.add(midpoint(circle.centre, from, to));
}

export const isDiameter = (context: Context, ends: Pair, { centre }: Circle): boolean =>
  context.conditions.some(
    (condition) =>
      condition.kind === 'division' && condition.point === centre && sameSet(ends, [condition.from, condition.to]),
  );

/** In degrees, of the shorter arc. */
export const angleOfArc = (context: Context, ends: Pair, circle: Circle): Term =>
  isDiameter(context, ends, circle) ? '180' : { kind: 'angle', of: [ends[0], circle.centre, ends[1]] };

/** The centre of the rim that a point was put on. */
export function rimWith(context: Context, id: PointId): PointId | undefined {
  for (const condition of context.conditions)
    if (condition.kind === 'onRim' && condition.point === id) return condition.centre;
  return undefined;
}

function planeOfCircle(context: Context, circle: Circle): Flat {
  const { centre, plane } = circle;
  if (plane) return plane;
  const key = `plane of ${centre}`;
  const known = context.said.letters[key];
  if (known?.kind === 'plane') return known.points;
  const first = context.said.points.find((id) => rimWith(context, id) === centre) ?? context.helper('U');
  const second = context.helper('W');
  for (const id of [first, second]) putOnCircle(context, id, circle);
  context.add(rightAngle(first, centre, second));
  const points = [first, centre, second];
  context.define(key, { kind: 'plane', points, bounded: false });
  return points;
}

/** The point, line or plane that a thing is or lies in. */
export function flatOf(context: Context, thing: Thing): Flat {
  switch (thing.kind) {
    case 'point':
      return [thing.id];
    case 'line':
      return thing.ends;
    case 'plane':
      return thing.points;
    case 'vector':
      return thing.sum.length === 1 ? [thing.sum[0].from, thing.sum[0].to] : unreadable();
    case 'circle':
      return planeOfCircle(context, thing);
    case 'arc':
      return planeOfCircle(context, thing.circle);
    default:
      return unreadable();
  }
}
