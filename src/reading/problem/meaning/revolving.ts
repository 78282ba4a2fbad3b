/** A polygon turned once about one of its sides, where that makes a cone, a cylinder or a frustum. */
import { implies } from '../../../geometry/conditions/implies';
import { rightAngle } from '../../../geometry/conditions/terms';
import type { Claim } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import { around } from '../../../geometry/space/polygon';
import type { Node } from '../grammar/syntax';
import type { Resolver } from './resolve';
import { introduce } from './knownSolids';
import { freeLetters } from './solidLetters';
import { endsOf, need, only, sameSet, unreadable } from './things';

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
  const isSaid = (claim: Claim) => context.conditions.some((condition) => implies(condition, claim));
  const isRectangle = shapes.includes('square') || shapes.includes('rectangle');
  const [centre, top] =
    [ends, [...ends].reverse()].find(([end, other]) => isRectangle || isSaid(rightAngle(other, end, outerOf(end)))) ??
    unreadable();
  if (points.length === 3) introduce(context, { kind: 'cone', apex: top, centre });
  else {
    const [lower, upper] = ends.map((end) => [end, outerOf(end)]);
    need(isRectangle || isSaid({ kind: 'parallel', of: [lower, upper] }));
    context.said.upturned = !isRectangle;
    introduce(context, { kind: isRectangle ? 'cylinder' : 'coneFrustum', centre, top });
    context.add({ kind: 'onRim', point: outerOf(top), centre: top });
  }
  context.add({ kind: 'onRim', point: outerOf(centre), centre });
}
