import { Line3, Plane, Triangle, Vector3 } from 'three';

import type { Figure } from '../../src/figure/types';
import { type Expr, itemsOf, row, symbol } from '../../src/notation/expr';
import type { Phrase } from '../../src/notation/phrase';
import { plainText } from '../../src/notation/plainText';
import { degreesBetween, isDrawn, notationIn, notationOf, phrasesIn, Reader } from './claims';

/** The sentences of some working that are not true of its figure, as their keys and notation. */
export function untrueIn(steps: readonly Phrase[], figure: Figure, variables: Record<string, number>): string[] {
  const reader = new Reader(figure, variables);
  return steps
    .flatMap(phrasesIn)
    .filter((sentence) => !isTrue(sentence, figure, reader))
    .map((sentence) => [sentence.key, ...notationOf(sentence).map((expr) => plainText(expr))].join(' '));
}

/** Whether a sentence is true of the figure, and what it constructs is drawn. The reader learns the letters that it defines. */
function isTrue(sentence: Phrase, figure: Figure, reader: Reader): boolean {
  const { variables } = reader;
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
  const common = () => unit('first').cross(unit('second'));
  const gap = () => at('second').sub(at('first')).dot(common().normalize());
  const isTheta = (degrees: number) => Math.abs(degrees - +variables.θ) < 1e-5;
  const angle = () => reader.value(values.angle);
  const halves = () => degreesBetween(plane('first').normal, plane('second').normal);

  const areaOf = (name: string) => new Triangle(...all(name)).getArea();
  const axis = (name = 'axis') => reader.axes().units['xyz'.indexOf(plainText(values[name]))];
  const isOrigin = (place: Vector3) => zero(place.distanceTo(reader.axes().origin));
  const isAlong = (u: Vector3, v: Vector3) => u.clone().normalize().cross(v.clone().normalize()).length() < 1e-8;
  /** Gives the letter that an equation begins with its true value. */
  const define = (value: number) => ((variables[plainText(itemsOf(values.equation)[0])] = value), true);

  const listed = (name: string) => notationIn(sentence.values![name] as Phrase);
  if (values.bottom && values.unknown) variables.d = at('point').distanceTo(at('bottom'));

  function defineNormal(): boolean {
    const [u, v] = [values.toFirst, values.toSecond].map(
      (each) => reader.value(itemsOf(each)[2]) as unknown as Vector3,
    );
    const chosen = 'xyz'.indexOf(plainText(values.chosen)[0]);
    const name = plainText(values.unknown)[0];
    const assume = (n: Vector3) => Object.assign(variables, { [name]: n, x: n.x, y: n.y, z: n.z });
    // Each equation's left side is the product for any vector, and not only for the normal.
    assume(new Vector3(0.3, -0.7, 1.1));
    const expands = [values.toFirst, values.toSecond].every((each) => reader.holds(row(itemsOf(each).slice(0, -2))));
    const normal = u.cross(v);
    assume(normal.multiplyScalar(reader.value(row(itemsOf(values.chosen).slice(2))) / normal.getComponent(chosen)));
    return expands;
  }

  function hasAxes(): boolean {
    const { origin, units } = reader.axes();
    const ends = units.map((each) => origin.clone().addScaledVector(each, 1e-3 * figure.frame.radius));
    const isRightHanded = units[0].clone().cross(units[1]).distanceTo(units[2]) < 1e-8;
    return isOrigin(at('origin')) && isRightHanded && ends.every((end) => isDrawn(figure, origin, end));
  }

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
    inRightTriangle: () => claims.legs(),
    solveInRightTriangle: () => claims.legs(),
    height: () => claims.footOnPlane(),
    circumcircle: () =>
      inPlane(at('point')) &&
      all('plane').every((corner) => zero(corner.distanceTo(at('point')) - at('plane').distanceTo(at('point')))),
    completeBox() {
      const [u, v, w] = listed('edges').map((each) => reader.vector(itemsOf(each).slice(0, 2)).normalize());
      return Math.abs(u.cross(v).dot(w)) > 1 - 1e-9;
    },
    completeCube: () => define((2 * +variables.R) / Math.sqrt(3)),
    boxSizes() {
      const [p, q, r] = listed('equations').map((each) => reader.value(itemsOf(each)[4]));
      return !!Object.assign(variables, {
        a: Math.sqrt((p + r - q) / 2),
        b: Math.sqrt((p + q - r) / 2),
        c: Math.sqrt((q + r - p) / 2),
      });
    },
    equalDistances: () => !!Object.assign(variables, { ...reader.coordinates(at('unknown')) }),
    diagonals: () => claims.linesMeet(),
    each: hasAxes,
    alongThree: () =>
      hasAxes() &&
      ['first', 'second', 'third'].every((name, i) => isOrigin(at(name)) && unit(name).dot(axis('xyz'[i])) > 1 - 1e-9),
    along: () => isOrigin(at('line')) && unit('line').dot(axis()) > 1 - 1e-9,
    'axes.parallel': () => isOrigin(at('point')) && unit('line').dot(axis()) > 1 - 1e-9,
    upright: () => isOrigin(at('point')) && claims.normalAtSight(),
    vertical: () => axis().z > 1 - 1e-9,
    allSquare: () => Math.abs(common().dot(unit('third'))) > 1 - 1e-9,
    centre: () =>
      all('polygon').every((corner) => zero(corner.distanceTo(at('point')) - at('polygon').distanceTo(at('point')))),
    normal: defineNormal,
    normalAtSight() {
      if (values.normal) variables[plainText(values.normal)[0]] = reader.components(axis());
      return isAlong(axis(), plane('plane').normal);
    },
    normalOfPlane: () =>
      isAlong(new Vector3(+variables.x, +variables.y, +variables.z), reader.components(plane('plane').normal)),
    areaIs: () => define(areaOf('triangle')),
    areaFromSides: () => claims.areaIs(),
    baseArea: () => claims.areaIs(),
    heightIs: () => define(Math.abs(plane('plane').distanceToPoint(at('point')))),
    legs: () =>
      drawn(all('triangle')) &&
      Math.abs(reader.value(row([symbol('∠'), ...itemsOf(values.triangle).slice(1)])) - 90) < 1e-6,
    commonLine: () =>
      all('line').every((place) => ['first', 'second'].every((name) => zero(plane(name).distanceToPoint(place)))),
    parallelToCommonLine: () => claims.lineParallelToPlane(),
    planeAngleOrSupplement: () => claims.angleOrSupplement(),
    pointOnLine: () => on('line', at('point')),
    offLine: () => !claims.pointOnLine(),
    coplanar: () => claims.pointInPlane(),
    soInPlane: () => claims.pointInPlane(),
    soOffPlane: () => !claims.pointInPlane(),
    skewPerpendicular: () => claims.skew(),
    meetPerpendicular: () => claims.intersecting(),
    lineSlantsToPlane: () =>
      Math.abs(unit('line').dot(plane('plane').normal)) > 1e-9 && !claims.linePerpendicularToPlane(),
    planesPerpendicular: () => Math.abs(halves() - 90) < 1e-6,
    samePlane: () => all('first').every((place) => zero(plane('second').distanceToPoint(place))),
    planesParallel: () => isAlong(plane('first').normal, plane('second').normal) && !claims.samePlane(),
    planesSlant: () => !isAlong(plane('first').normal, plane('second').normal) && !claims.planesPerpendicular(),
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
  const [, ...path] = sentence.key.split('.');
  const claim = claims[path.join('.')] ?? claims[path.at(-1)!];
  return (claim?.() ?? true) && notationOf(sentence).every((expr) => reader.holds(expr));
}
