import { Line3, Plane, Vector3 } from 'three';

import type { Figure } from '../../src/figure/types';
import { type Expr, itemsOf } from '../../src/notation/expr';
import type { Phrase } from '../../src/notation/phrase';
import { degreesBetween, isDrawn, notationOf, Reader } from './claims';

/** Whether a sentence of a measure's steps or notes is true of the figure, and what it constructs is drawn. */
export function isTrue(sentence: Phrase, figure: Figure, variables: Record<string, number>): boolean {
  const reader = new Reader(figure, variables);
  const values = (sentence.values ?? {}) as Record<string, Expr>;
  const zero = (length: number) => Math.abs(length) < 1e-9 * figure.frame.radius;
  const all = (name: string) => reader.places(values[name]);
  const at = (name: string) => all(name)[0];
  const unit = (name: string) => reader.vector(values[name]).normalize();
  const plane = (name: string) => new Plane().setFromCoplanarPoints(...(all(name) as [Vector3, Vector3, Vector3]));
  const line = (name: string) => new Line3(...all(name));
  const share = () => line('line').closestPointToPointParameter(at('point'), false);
  const on = (name: string, place: Vector3) =>
    zero(line(name).closestPointToPoint(place, false, new Vector3()).distanceTo(place));
  const inPlane = (place: Vector3) => zero(plane('plane').distanceToPoint(place));
  const drawn = (places: Vector3[]) => places.every((place, i) => isDrawn(figure, place, places.at(i - 1)!));
  const tuple = (expr: Expr) => new Vector3(...reader.tuple(expr));
  const common = () => unit('first').cross(unit('second'));
  const gap = () => at('second').sub(at('first')).dot(common().normalize());
  const isTheta = (degrees: number) => Math.abs(degrees - variables.θ) < 1e-5;
  const angle = () => reader.value(values.angle);
  const halves = () => degreesBetween(plane('first').normal, plane('second').normal);

  if (sentence.key === 'measure.normal') {
    const arrow = (expr: Expr) => reader.vector((itemsOf(expr)[0] as { body: Expr }).body);
    const [n, m] = [tuple(values.normal), tuple(values.vector)];
    const length = Math.abs(m.dot(n)) / n.length();
    const [segment, result] = [itemsOf(values.equation).slice(0, 2), itemsOf(values.equation).slice(5)];
    return (
      [values.first, values.second, values.vector].every((each) => zero(tuple(each).distanceTo(arrow(each)))) &&
      n
        .normalize()
        .cross(arrow(values.first).cross(arrow(values.second)).normalize())
        .length() < 1e-7 &&
      zero(reader.vector(segment).length() - length) &&
      zero(reader.value({ kind: 'row', items: result }) - length)
    );
  }
  const isLocated = (expr: Expr) => itemsOf(expr).length === 2 && itemsOf(expr)[1].kind === 'group';
  const stated = notationOf(sentence).every((expr) =>
    isLocated(expr) ? zero(reader.places(expr)[0].distanceTo(tuple(expr))) : reader.holds(expr),
  );
  const claims: Record<string, () => boolean> = {
    isMidpoint: () => zero(line('line').getCenter(new Vector3()).distanceTo(at('point'))),
    takeMidpoint: () => claims.isMidpoint(),
    onSegment: () => on('line', at('point')) && share() > 0 && share() < 1,
    onExtension: () => on('line', at('point')) && share() > 1 && drawn([at('line'), at('point')]),
    footOnLine: () =>
      on('line', at('foot')) && zero(at('point').sub(at('foot')).dot(unit('line'))) && drawn([at('point'), at('foot')]),
    sameFoot: () => claims.footOnLine(),
    footOnPlane: () =>
      zero(plane('plane').projectPoint(at('point'), new Vector3()).distanceTo(at('foot'))) &&
      drawn([at('point'), at('foot')]),
    linesMeet: () => on('first', at('point')) && on('second', at('point')),
    lineMeetsPlane: () => on('line', at('point')) && inPlane(at('point')) && !all('line').every(inPlane),
    translate: () => drawn(all('copy')),
    connect: () => drawn(all('copy')),
    angleOrSupplement: () => isTheta(angle()) || isTheta(180 - angle()),
    projection: () => isTheta(angle()) && all('projection').every(inPlane) && drawn(all('projection')),
    isPlaneAngle: () => isTheta(angle()),
    slide: () => zero(reader.vector(values.from).distanceTo(reader.vector(values.to))) && on('edge', at('to')),
    sides: () => drawn(all('triangle')),
    sineInTriangle: () => drawn(all('triangle')),
    commonPerpendicular: () => drawn(all('segment')),
    axes: () =>
      zero(at('origin').length()) &&
      [values.alongX, values.alongY, values.alongZ].every(
        (along, axis) => !('body' in along) || reader.vector(along.body).normalize().getComponent(axis) > 1 - 1e-9,
      ),
    skew: () => common().length() > 1e-9 && !zero(gap()),
    intersecting: () => common().length() > 1e-9 && zero(gap()),
    parallel: () => common().length() < 1e-9 && !on('first', at('second')),
    coincident: () => all('second').every((place) => on('first', place)),
    pointInPlane: () => inPlane(at('point')),
    lineInPlane: () => all('line').every(inPlane),
    lineParallelToPlane: () => Math.abs(unit('line').dot(plane('plane').normal)) < 1e-9 && !inPlane(at('line')),
    linePerpendicularToPlane: () => unit('line').cross(plane('plane').normal).length() < 1e-9,
    sameHalf: () => halves() < 1e-6,
    oppositeHalves: () => halves() > 180 - 1e-6,
  };
  return stated && (claims[sentence.key.split('.')[1]]?.() ?? true);
}
