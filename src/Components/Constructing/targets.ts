/** What a finger can land on while constructing. */
import { Vector3 } from 'three';

import { alongSegment, pick, pickSegment } from '../../drawing/picking';
import type { ScreenPoint, View } from '../../drawing/View';
import { minBy } from '../../figure/minBy';
import { snappedShare } from '../../geometry/model/dragging';
import { locate, pointAt, pointOf } from '../../geometry/model/points';
import type { Model, ModelPoint, PointId, PointMark } from '../../geometry/model/types';
import { around } from '../../geometry/space/polygon';

/** A point on a rim moves in steps of so many degrees, which meet every special angle. */
const RIM_STEP = 3;

/** Every point, but for an unlettered one that a lettered one stands on. */
export const offeredPoints = (model: Model): ModelPoint[] =>
  [...model.points.values()].filter((point) => point.lettered || pointAt(model, point.at) === point);

export const pointUnder = (points: readonly ModelPoint[], finger: ScreenPoint, view: View): PointId | undefined =>
  pick(
    points.map(({ id, at }) => ({ id, at: at.toVector3() })),
    finger,
    view,
  )?.id;

/** The segments that were drawn in making a point. */
function segmentsBehind({ id, definition }: ModelPoint): (readonly PointId[])[] {
  if (definition?.kind === 'division') return [[definition.from, definition.to]];
  if (definition?.kind === 'intersection') return [definition.line, definition.with];
  return definition?.kind === 'foot' ? [[definition.from, id], definition.on] : [];
}

/** The ends of the segment under a finger, and the share of the way along it at which the finger is. */
export function segmentUnder(model: Model, finger: ScreenPoint, view: View) {
  const joined = (model.joins ?? []).flatMap(({ through }) => (through.length === 2 ? [through] : around(through)));
  const targets = [...model.segments, ...joined, ...[...model.points.values()].flatMap(segmentsBehind)]
    .filter((ends) => ends.length === 2)
    .map((ends) => {
      const [from, to] = ends.map((id) => pointOf(model, id).at.toVector3());
      return { ends, from, to };
    });
  const found = pickSegment(targets, finger, view);
  return found && { ends: [...found.ends], share: alongSegment(found.from, found.to, finger, view).share };
}

/** The shares of a round solid's height at which it has a rim, or its equator. */
export function rimsOf({ body }: Model): ('0' | '1' | '1/2')[] {
  if (body.kind === 'revolved') return body.topRadius.isZero() ? ['0'] : ['0', '1'];
  return body.kind === 'sphere' ? ['1/2'] : [];
}

function rimPlaces(model: Model, share: string) {
  const { x: radius, z } = locate(model, { kind: 'side', angleDeg: 0, share })!.toVector3();
  return Array.from({ length: 360 / RIM_STEP }, (_, i) => {
    const angleDeg = i * RIM_STEP;
    const angle = (angleDeg * Math.PI) / 180;
    const at = new Vector3(radius * Math.cos(angle), radius * Math.sin(angle), z);
    return { at, definition: { kind: 'side', angleDeg, share } as const };
  });
}

export const rimPointUnder = (model: Model, finger: ScreenPoint, view: View) =>
  pick(
    rimsOf(model).flatMap((share) => rimPlaces(model, share)),
    finger,
    view,
  )?.definition;

/** Returns the function that moves a free point along its segment or rim, to the place nearest a finger. */
export function follower(model: Model, mark: PointMark): (finger: ScreenPoint, view: View) => PointMark {
  if (mark.kind === 'division') {
    const [from, to] = [mark.from, mark.to].map((id) => pointOf(model, id).at.toVector3());
    return (finger, view) => ({ ...mark, share: snappedShare(alongSegment(from, to, finger, view).share) });
  }
  if (mark.kind !== 'side') return () => mark;
  const places = rimPlaces(model, mark.share);
  return ({ x, y }, view) => ({
    ...mark,
    ...minBy(places, ({ at }) => Math.hypot(view.x(at) - x, view.y(at) - y)).definition,
  });
}
