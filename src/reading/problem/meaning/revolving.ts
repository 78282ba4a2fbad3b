/** A polygon turned once about one of its sides, where that makes a cone, a cylinder or a frustum. */
import type { Condition, Term } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import { around } from '../../../geometry/space/polygon';
import type { Node } from '../grammar/syntax';
import type { Resolver } from './resolve';
import { freeLetters, introduce } from './solids';
import { endsOf, need, only, sameSet, unreadable } from './things';

function makesRightAngle(condition: Condition, [a, corner, b]: PointId[]): boolean {
  const isAngle = (term: Term) =>
    typeof term === 'object' && term.kind === 'angle' && term.of[1] === corner && sameSet(term.of, [a, corner, b]);
  if (condition.kind === 'equal') return condition.of.includes('90') && condition.of.some(isAngle);
  return (
    condition.kind === 'perpendicular' && [a, b].every((id) => condition.of.some((line) => sameSet(line, [corner, id])))
  );
}

export function revolve(resolver: Resolver, what: Node[], axis: Node | null): void {
  const { context } = resolver;
  const lettered = what.map((node) =>
    node.kind === 'nominal' &&
    node.shape === 'square' &&
    node.names.length === 0 &&
    !axis &&
    context.said.topics.length === 0
      ? { ...node, names: [freeLetters(context, [...'ABCD'], 4).join('')] }
      : node,
  );
  const turned = what.length > 0 ? only(resolver.all(lettered)) : only(context.said.topics);
  need(turned.kind === 'plane' && turned.points.length <= 4 && context.solids.length === 0);
  const { points } = turned;
  const shapes = context.shapesOf(points);
  need(axis || shapes.includes('square'));
  const ends = axis ? endsOf(only(resolver.all([axis]))) : points.slice(0, 2);
  const sides = around(points);
  need(sides.some((side) => sameSet(side, ends)));
  const outerOf = (end: PointId) =>
    only(sides.flatMap((side) => (side.includes(end) ? side.filter((id) => !ends.includes(id)) : [])));
  const isRectangle = shapes.includes('square') || shapes.includes('rectangle');
  const [centre, top] =
    [ends, [...ends].reverse()].find(
      ([end, other]) =>
        isRectangle || context.conditions.some((each) => makesRightAngle(each, [other, end, outerOf(end)])),
    ) ?? unreadable();
  if (points.length === 3) introduce(context, { kind: 'cone', apex: top, centre });
  else {
    const radii = ends.map((end) => [end, outerOf(end)]);
    const areParallel = (each: Condition) =>
      each.kind === 'parallel' && radii.every((radius) => each.of.some((line) => sameSet(line, radius)));
    need(isRectangle || context.conditions.some(areParallel));
    context.said.upturned = !isRectangle;
    introduce(context, { kind: isRectangle ? 'cylinder' : 'coneFrustum', centre, top });
    context.add({ kind: 'onRim', point: outerOf(top), centre: top });
  }
  context.add({ kind: 'onRim', point: outerOf(centre), centre });
}
