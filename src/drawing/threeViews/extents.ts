import type { Vector3 } from 'three';

import { Real } from '../../exact/Real';
import { isFixed } from '../../geometry/model/freedom';
import type { Body, Model } from '../../geometry/model/types';
import { Vector } from '../../geometry/space/Vector';
import type { Expr } from '../../notation/expr';
import { briefForm } from '../../notation/quantity';
import type { View } from '../View';

/** From where to where a solid reaches along a direction. It has no text if the solid's conditions leave it open. */
export interface Extent {
  from: number;
  to: number;
  text: Expr | null;
}

/** Along the front view's right, toward its eye and up. */
export type Extents = Record<'length' | 'width' | 'height', Extent> & { narrowLength?: Narrow; narrowWidth?: Narrow };

/** The extent of a level face, at the top or the bottom, that is narrower than the solid. */
export type Narrow = Extent & { level: number };

const ROUNDING = 1e-9;

/** Exact where it is the cosine of a multiple of 30° or 45°. */
function cosineOf(value: number): Real {
  const quarters = Math.round(4 * value * value);
  const isSpecial = Math.abs(Math.sqrt(quarters) / 2 - Math.abs(value)) < ROUNDING;
  return isSpecial
    ? Real.of(quarters)
        .sqrt()
        .div(value < 0 ? -2 : 2)
    : Real.approximate(value);
}

const exactly = ({ x, y, z }: Vector3) => new Vector(cosineOf(x), cosineOf(y), cosineOf(z));

/** The least and the greatest place along a unit direction: of the body, or of its highest (1) or lowest (−1) part. */
function reachOf(body: Body, direction: Vector3, end?: 1 | -1): [Real, Real] {
  if (body.kind === 'polyhedron') {
    const corners = Object.values(body.vertices).map((vertex) => ({ vertex, at: vertex.toVector3() }));
    const level = ({ at }: { at: Vector3 }) => at.z * (end ?? 0);
    const farthest = Math.max(...corners.map(level));
    const sorted = corners
      .filter((corner) => level(corner) > farthest - ROUNDING)
      .sort((a, b) => a.at.dot(direction) - b.at.dot(direction));
    const axis = exactly(direction);
    return [sorted[0].vertex.dot(axis), sorted[sorted.length - 1].vertex.dot(axis)];
  }
  const sideways = cosineOf(Math.hypot(direction.x, direction.y));
  if (body.kind !== 'revolved') {
    const reach = body.kind === 'sphere' ? body.radius : body.ringRadius.mul(sideways).add(body.tubeRadius);
    return [reach.neg(), reach];
  }
  const rim = (middle: Real, radius: Real) => [middle.sub(radius.mul(sideways)), middle.add(radius.mul(sideways))];
  const places = [
    ...(end === 1 ? [] : rim(Real.ZERO, body.baseRadius)),
    ...(end === -1 ? [] : rim(body.height.mul(cosineOf(direction.z)), body.topRadius)),
  ].sort((a, b) => a.toNumber() - b.toNumber());
  return [places[0], places[places.length - 1]];
}

function extentOf(model: Model, direction: Vector3, end?: 1 | -1): Extent {
  const [from, to] = reachOf(model.body, direction, end);
  const fixed = isFixed(model, ({ body }) => {
    const [least, most] = reachOf(body, direction, end);
    return most.toNumber() - least.toNumber();
  });
  return { from: from.toNumber(), to: to.toNumber(), text: fixed ? briefForm(to.sub(from)) : null };
}

export function extentsOf(model: Model, { right, up, towardEye }: View): Extents {
  const [length, width, height] = [right, towardEye, up].map((direction) => extentOf(model, direction));
  const hasLevelEnds = Math.abs(up.z) > 1 - ROUNDING && model.body.kind !== 'sphere' && model.body.kind !== 'torus';
  if (!hasLevelEnds) return { length, width, height };
  const narrow = (whole: Extent, direction: Vector3) =>
    ([1, -1] as const)
      .map((end) => ({ ...extentOf(model, direction, end), level: end * up.z > 0 ? height.to : height.from }))
      .find(({ from, to }) => to - from > ROUNDING && to - from < whole.to - whole.from - ROUNDING);
  return { length, width, height, narrowLength: narrow(length, right), narrowWidth: narrow(width, towardEye) };
}
