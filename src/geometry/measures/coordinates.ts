import type { Real } from '../../exact/Real';
import { minBy } from '../../figure/minBy';
import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import { plainText } from '../../notation/plainText';
import type { Construction } from '../construction/Construction';
import { lengthIs, listOf, names } from '../construction/wording';
import type { Point } from '../model/types';
import { Vector } from '../space/Vector';
import { direction, type NamedLine } from './named';

const tuple = ({ x, y, z }: Vector): Expr => math`(${x},${y},${z})`;

const nonzeroParts = (vector: Vector): Real[] => vector.coordinates.filter((part) => !part.isZero());

/** The multiple of a vector that is shortest to write without fractions. */
function simplest(vector: Vector): Vector {
  const multiples = nonzeroParts(vector).map((unit) => {
    let scaled = vector.scale(unit.pow(-1));
    for (const axis of ['x', 'y', 'z'] as const) scaled = scaled.scale(scaled[axis].exact?.terms[0]?.d ?? 1);
    return scaled;
  });
  return minBy(multiples, (multiple) => plainText(tuple(multiple)).length);
}

const AXES = [new Vector(1, 0, 0), new Vector(0, 1, 0), new Vector(0, 0, 1)];

/** The axes in which the model's points are given, each named by a line of the figure along it if there is one. */
function axes(construction: Construction, located: Expr | Phrase): Phrase {
  const origin = construction.point(Vector.ZERO, 'O');
  const all = [...construction.model.points.values()];
  const [alongX, alongY, alongZ] = AXES.map((axis) => {
    const end = all.find(({ at }) => at.dot(axis).sign() > 0 && at.isParallelTo(axis));
    return end && math`\vec{${names(origin, construction.point(end.at, 'Q'))}}`;
  });
  return phrase('measure.axes', {
    origin: names(origin),
    alongX: alongX ?? phrase('measure.rightward'),
    alongY: alongY ?? phrase('measure.inBase', { x: math`x` }),
    alongZ: alongZ ?? phrase('measure.upward'),
    x: math`x`,
    y: math`y`,
    z: math`z`,
    located,
  });
}

/**
 * Gives the length of a segment that is perpendicular to two lines. `across` joins the same two levels as it does.
 * Along an axis the length can be read off the solid; any other is found with a normal vector.
 */
export function findPerpendicular(
  construction: Construction,
  perpendicular: NamedLine,
  lines: [NamedLine, NamedLine],
  across: NamedLine,
): void {
  const normal = direction(lines[0]).cross(direction(lines[1]));
  if (nonzeroParts(normal).length === 1) {
    construction.say(phrase('measure.fromSizes', { equation: lengthIs(...perpendicular) }));
    return;
  }
  const used = new Set<Point>([...lines[0], ...lines[1], ...across]);
  const arrow = (line: NamedLine) => math`\vec{${names(...line)}}`;
  const [first, second, vector] = [...lines, across].map((line) => math`${arrow(line)} = ${tuple(direction(line))}`);
  construction.say(axes(construction, listOf([...used].map((point) => math`${names(point)}${tuple(point.at)}`))));
  construction.say(
    phrase('measure.normal', {
      first,
      second,
      unknown: math`\vec{n} = (x,y,z)`,
      toFirst: math`\vec{n}·${arrow(lines[0])} = 0`,
      toSecond: math`\vec{n}·${arrow(lines[1])} = 0`,
      normal: math`\vec{n} = ${tuple(simplest(normal))}`,
      vector,
      equation: math`${names(...perpendicular)} = \frac{|${arrow(across)}·\vec{n}|}{|\vec{n}|} = ${direction(perpendicular).length()}`,
    }),
  );
}
