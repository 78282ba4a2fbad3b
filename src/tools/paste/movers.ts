/** Moving a point that other conditions are tied to, so that the figure has to be solved again for each place. */
import { MathUtils } from 'three';

import { pointsIn } from '../../geometry/conditions/mentions';
import { cornersOf, isSolid } from '../../geometry/conditions/solids';
import type { Condition } from '../../geometry/conditions/types';
import { isFixed } from '../../geometry/model/freedom';
import type { Model, PointId } from '../../geometry/model/types';
import { build, solutionOf } from '../../state/built';
import type { Built } from '../../state/scene';

const STEPS_A_SEGMENT = 12;
const DEGREES_A_STEP = 7.5;

export interface Mover {
  point: PointId;
  /** Its place in a figure, counted in steps. */
  placeIn(model: Model): number;
  /** The condition that puts it at a place. */
  pin(place: number): Condition;
}

function armsOf({ points }: Model, corner: PointId, ...ends: PointId[]) {
  const at = (id: PointId) => points.get(id)!.at.toVector3();
  return ends.map((id) => at(id).sub(at(corner)));
}

const alongLine = (point: PointId, from: PointId, to: PointId): Mover => ({
  point,
  placeIn(model) {
    const [part, whole] = armsOf(model, from, point, to);
    return (STEPS_A_SEGMENT * part.dot(whole)) / whole.lengthSq();
  },
  pin: (place) => ({ kind: 'division', point, from, to, share: `${place}/${STEPS_A_SEGMENT}` }),
});

const byAngle = (point: PointId, corner: PointId, other: PointId): Mover => ({
  point,
  placeIn(model) {
    const [first, second] = armsOf(model, corner, point, other);
    return MathUtils.radToDeg(first.angleTo(second)) / DEGREES_A_STEP;
  },
  pin: (place) => ({
    kind: 'equal',
    of: [{ kind: 'angle', of: [point, corner, other] }, String(place * DEGREES_A_STEP)],
  }),
});

const byDistance = (point: PointId, corner: PointId, step: number): Mover => ({
  point,
  placeIn: (model) => armsOf(model, corner, point)[0].length() / step,
  pin: (place) => ({ kind: 'equal', of: [{ kind: 'length', of: [corner, point] }, (place * step).toFixed(6)] }),
});

/** These points, and all that are constructed from them. A solid's own corners stay where they are. */
function withFollowers(points: PointId[], conditions: readonly Condition[]): Set<PointId> {
  const corners = conditions.filter(isSolid).flatMap(cornersOf);
  const all = new Set(points);
  for (const each of conditions)
    if ('point' in each && !corners.includes(each.point) && pointsIn(each).some((id) => all.has(id)))
      all.add(each.point);
  return all;
}

/** The points that are said to lie on something, at a place that the conditions leave open. */
export function moversOf(built: Built): Mover[] {
  const { model } = solutionOf(built);
  const lying = built.conditions.flatMap((each) => {
    if (each.kind === 'onRim') return { point: each.point, carrier: [each.centre] };
    return each.kind === 'on' && each.place !== 'off' ? { point: each.point, carrier: each.of } : [];
  });
  const isShown = (id: PointId) => model.points.has(id);
  const mayMove = withFollowers(
    lying.map(({ point }) => point),
    built.conditions,
  );
  const isLandmark = (id: PointId) => isShown(id) && !mayMove.has(id);

  function waysToMove(point: PointId, carrier: PointId[]): Mover[] {
    if (carrier.length === 2 && carrier.every(isShown)) return [alongLine(point, carrier[0], carrier[1])];
    const [corner, ...others] = [...new Set([...carrier, ...model.points.keys()])].filter(isLandmark);
    // In α-l-β every lettered point lies on something, so there is none to measure a place from.
    if (!corner) return [];
    const reach = Math.max(...armsOf(model, corner, point, ...others).map((arm) => arm.length()));
    return [
      ...others.map((other) => byAngle(point, corner, other)),
      byDistance(point, corner, reach / STEPS_A_SEGMENT),
    ];
  }

  const movers = lying
    .filter(({ point }) => isShown(point))
    .flatMap(({ point, carrier }) => waysToMove(point, carrier).find(({ placeIn }) => !isFixed(model, placeIn)) ?? []);
  return movers.filter(({ point }, i) => movers.findIndex((other) => other.point === point) === i);
}

/** The figure of the same conditions with the point one step on. Null at the end of its way. */
export function stepped(built: Built, { placeIn, pin }: Mover, direction: 1 | -1): Built | null {
  const place = Math.round(placeIn(solutionOf(built).model)) + direction;
  const pinned = build([...built.conditions, pin(place)], built);
  const freed = pinned.ok ? build(built.conditions, pinned.value) : pinned;
  return freed.ok ? freed.value : null;
}
