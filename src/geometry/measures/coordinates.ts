import type { Exact } from '../../exact/Exact';
import { minBy } from '../../figure/minBy';
import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { phrase, type Phrase } from '../../notation/phrase';
import { plainText } from '../../notation/plainText';
import { ExactVector } from '../ExactVector';
import type { Construction } from './Construction';
import { direction, type Line, type Point } from './space';
import { lengthIs, lengthOf, listOf, names } from './wording';

const tuple = ({ x, y, z }: ExactVector): Expr => math`(${x},${y},${z})`;

const nonzeroParts = ({ x, y, z }: ExactVector): Exact[] => [x, y, z].filter((part) => !part.isZero());

/** The multiple of a vector that is shortest to write without fractions. */
function simplest(vector: ExactVector): ExactVector {
  const multiples = nonzeroParts(vector).map((unit) => {
    let scaled = new ExactVector(vector.x.div(unit), vector.y.div(unit), vector.z.div(unit));
    for (const axis of ['x', 'y', 'z'] as const) scaled = scaled.scale(scaled[axis].terms[0]?.d ?? 1n);
    return scaled;
  });
  return minBy(multiples, (multiple) => plainText(tuple(multiple)).length);
}

/** The axes in which the solid's points are given, described by points on them. */
function axes(construction: Construction, located: Expr | Phrase): Phrase {
  const all = Object.values(construction.solid.points);
  const onAxis = (axis: 'x' | 'z') => all.filter((at) => at[axis].sign() > 0 && nonzeroParts(at).length === 1);
  const origin = construction.point(new ExactVector(0, 0, 0), 'O');
  const toward = (at: ExactVector) => names(origin, construction.point(at, 'Q'));
  const [above] = onAxis('z');
  return phrase('measure.axes', {
    origin: names(origin),
    alongX: toward(onAxis('x')[0]),
    alongZ: above ? toward(above) : phrase('measure.upward'),
    x: math`x`,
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
  perpendicular: Line,
  lines: [Line, Line],
  across: Line,
): void {
  const normal = direction(lines[0]).cross(direction(lines[1]));
  if (nonzeroParts(normal).length === 1) {
    construction.say(phrase('measure.fromSizes', { equation: lengthIs(...perpendicular) }));
    return;
  }
  const used = new Set<Point>([...lines[0], ...lines[1], ...across]);
  construction.say(axes(construction, listOf([...used].map((point) => math`${names(point)}${tuple(point.at)}`))));
  construction.say(
    phrase('measure.normal', {
      first: names(...lines[0]),
      second: names(...lines[1]),
      normal: math`n = ${tuple(simplest(normal))}`,
      across: names(...across),
      vector: math`m = ${tuple(direction(across))}`,
      equation: math`${names(...perpendicular)} = \frac{|m·n|}{|n|} = ${lengthOf(...perpendicular)}`,
    }),
  );
}
