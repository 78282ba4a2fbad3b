/** Sets up coordinates in a construction: says where the axes are, draws them, and lists points. */
import type { Vector3 } from 'three';

import { minBy } from '../../figure/minBy';
import { segment } from '../../figure/parts';
import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { listOf, type Phrase, phrase } from '../../notation/phrase';
import type { Point } from '../model/types';
import { Line } from '../space/Line';
import { Plane } from '../space/Plane';
import { towardEye } from '../space/towardEye';
import { Vector } from '../space/Vector';
import { type Axis, chooseAxes, type Floor, type Site } from './chooseAxes';
import type { Construction } from './Construction';
import { isRounded, names, tuple, UNKNOWNS } from './wording';

export interface Axes {
  /** A direction's components. */
  components(direction: Vector): Vector;
  coordinates(place: Vector): Vector;
}

/**
 * As shares of the figure's radius: how far an axis juts out, its least length, and its head. An arrow that the view
 * shortens to less than the share `shortest` is lengthened no further.
 */
const ARROW = { jut: 0.3, least: 0.7, head: 0.07, halfWidth: 0.025, shortest: 0.45 };

function pointOn(construction: Construction, { kind, of }: Site, { corners, inward }: Floor, letter: string): Point {
  const places = of.map(({ at }) => at);
  const introduce = (at: Vector, sentence: (point: Expr) => Phrase) => {
    const point = construction.point(at, letter);
    construction.say(sentence(names(point)));
    return point;
  };
  switch (kind) {
    case 'named':
      return construction.point(places[0], letter);
    case 'roundCentre':
      return introduce(Vector.ZERO, (point) => phrase('measure.axes.roundCentre', { point }));
    case 'midpoint':
      return introduce(Vector.mean(places), (point) => phrase('measure.takeMidpoint', { line: names(...of), point }));
    case 'centre':
      return introduce(Vector.mean(places), (point) => phrase('measure.axes.centre', { polygon: names(...of), point }));
    case 'diagonals': {
      const [a, b, c, d] = of;
      construction.join('helper', a, c);
      construction.join('helper', b, d);
      return introduce(Line.through(a.at, c.at).nearestTo(Line.through(b.at, d.at)), (point) =>
        phrase('measure.axes.diagonals', { first: names(a, c), second: names(b, d), point }),
      );
    }
    case 'foot':
      return introduce(new Plane(inward, inward.dot(corners[0].at)).project(places[0]), (foot) =>
        phrase('measure.footOnPlane', { point: names(...of), plane: names(...corners), foot }),
      );
  }
}

function drawAxis(construction: Construction, origin: Point, along: Vector3, index: number): void {
  const { radius } = construction.plain.frame;
  const start = origin.at.toVector3();
  const reach = Math.max(...construction.shown.map(({ at }) => at.toVector3().sub(start).dot(along)));
  const eye = towardEye(construction.model.pose);
  // An axis that points away is made longer, so that its arrow is seen as large as the others.
  const unit = radius / Math.max(ARROW.shortest, along.clone().cross(eye).length());
  const tip = start.clone().addScaledVector(along, Math.max(reach, ARROW.least * radius) + ARROW.jut * unit);
  const aside = along
    .clone()
    .cross(eye)
    .setLength(ARROW.halfWidth * radius);
  const neck = tip.clone().addScaledVector(along, -ARROW.head * unit);
  construction.draw({
    lines: [
      segment(start, tip, 'helper'),
      { points: [neck.clone().add(aside), tip, neck.sub(aside)], tone: 'helper', sign: true },
    ],
    labels: [{ id: `axis-${index}`, at: tip, text: UNKNOWNS[index], tone: 'helper', role: 'value', awayFrom: start }],
  });
}

/** An axis with the two points that give its direction, if any do. */
type NamedAxis = Axis & { line?: readonly Point[]; isUpright: boolean };

function wordingOf({ to, line, isUpright }: NamedAxis, origin: Point, { corners }: Floor, axis: Expr): Phrase {
  const point = names(origin);
  if (line && to) return phrase('measure.axes.along', { line: names(...line), axis });
  if (line) return phrase('measure.axes.parallel', { point, line: names(...line), axis });
  if (!isUpright) return phrase('measure.axes.square', { point, axis });
  if (corners.length === 0) return phrase('measure.axes.vertical', { point, axis });
  return phrase('measure.axes.upright', { point, plane: names(...corners), axis });
}

function describe(construction: Construction, origin: Point, axes: readonly NamedAxis[], floor: Floor): void {
  const [first, second, third] = axes.flatMap(({ line }) => (line ? names(...line) : []));
  const [x, y, z] = UNKNOWNS;
  const system = axes.every(({ to }) => to)
    ? phrase('measure.axes.alongThree', { origin: names(origin), first, second, third, x, y, z })
    : phrase('measure.axes.each', {
        origin: names(origin),
        axes: listOf(axes.map((axis, i) => wordingOf(axis, origin, floor, UNKNOWNS[i]))),
      });
  if (third) construction.say(phrase('measure.axes.allSquare', { first, second, third }), system);
  else if (second) construction.say(phrase('measure.axes.given', { fact: math`${first} ⊥ ${second}` }), system);
  else construction.say(system);
}

/** Chooses, draws and names the axes, and lists the coordinates of the given points. */
export function setUpAxes(construction: Construction, listed: readonly Point[]): Axes {
  const { floor, origin: site, axes: chosen } = chooseAxes(construction.model);
  const origin = pointOn(construction, site, floor, 'O');
  const named = chosen.map((axis, i): NamedAxis => {
    const line = axis.to
      ? [origin, pointOn(construction, axis.to, floor, axis.to.kind === 'midpoint' ? 'M' : 'O1')]
      : axis.edge;
    return { ...axis, line, isUpright: i === 2 };
  });
  const [first, second, third] = named.map(({ line }) => line && line[1].at.sub(line[0].at).unit());
  const up = third ?? floor.inward.unit();
  const forward = first ?? second?.cross(up) ?? new Vector(...chosen[0].along.clone().round().toArray());
  const directions = [forward, second ?? up.cross(forward), up];

  // Whichever axis is steepest is called z. Taking them in turn keeps them right-handed.
  const steepest = minBy([2, 0, 1], (i) => -named[i].along.z);
  const order = [1, 2, 3].map((step) => (steepest + step) % 3);
  describe(
    construction,
    origin,
    order.map((i) => named[i]),
    floor,
  );
  order.forEach((i, index) => drawAxis(construction, origin, named[i].along, index));

  const [x, y, z] = order.map((i) => directions[i]);
  const components = (direction: Vector) => new Vector(direction.dot(x), direction.dot(y), direction.dot(z));
  const coordinates = (place: Vector) => components(place.sub(origin.at));
  const located = [...new Set(listed)].map((point) => ({ point, at: coordinates(point.at) }));
  construction.say(
    phrase('measure.axes.located', { list: listOf(located.map(({ point, at }) => math`${names(point)}${tuple(at)}`)) }),
    located.some(({ at }) => at.coordinates.some(isRounded)) ? phrase('measure.axes.rounded') : null,
  );
  return { components, coordinates };
}
