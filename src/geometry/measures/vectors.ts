/** The steps that all working with coordinates shares: vectors, normals, and the length of a projection. */
import { Real } from '../../exact/Real';
import { minBy } from '../../figure/minBy';
import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { listOf, type Phrase, phrase } from '../../notation/phrase';
import { plainText } from '../../notation/plainText';
import { type Axes, setUpAxes } from '../construction/axes';
import type { Construction } from '../construction/Construction';
import { linearForm, names, tuple, UNKNOWNS } from '../construction/wording';
import type { Point } from '../model/types';
import { Vector } from '../space/Vector';
import { direction, type NamedLine, type NamedPlane } from './named';

/** A vector as the working has it: its symbol, and its components along the chosen axes. */
export interface NamedVector {
  name: Expr;
  value: Vector;
}

export const NORMALS = { n: math`\vec{n}`, m: math`\vec{m}` };

const nonzeroAxes = (vector: Vector): number[] => [0, 1, 2].filter((i) => !vector.coordinates[i].isZero());

/** The multiple of a vector that is shortest and smallest without fractions, and the component that was chosen for it. */
function simplest(vector: Vector): { value: Vector; chosen: number } {
  const multiples = nonzeroAxes(vector).map((chosen) => {
    const scale = vector.coordinates[chosen].pow(-1);
    const [x, y, z] = vector.coordinates.map((part, i) => (i === chosen ? Real.ONE : part.mul(scale)));
    let value = new Vector(x, y, z);
    for (const i of nonzeroAxes(value)) value = value.scale(value.coordinates[i].exact?.content().terms[0].d ?? 1);
    return { value, chosen };
  });
  return minBy(multiples, ({ value }) => plainText(tuple(value)).length + Math.log2(value.toVector3().lengthSq()));
}

const stated = ({ name, value }: NamedVector): Expr => math`${name} = ${tuple(value)}`;

/** The working with vectors in one construction. It begins by setting up axes and listing the given points. */
export class VectorWorking {
  private readonly axes: Axes;
  /** The symbols of the vectors that have been stated. */
  private readonly known = new Set<string>();

  constructor(
    readonly construction: Construction,
    points: readonly Point[],
  ) {
    this.axes = setUpAxes(construction, points);
  }

  /** States the vectors from each line's first point to its second, unless they have been. */
  vectors(...lines: NamedLine[]): NamedVector[] {
    const vectors = lines.map((line) => this.vectorOf(line));
    const fresh = vectors.filter(({ name }) => !this.known.has(plainText(name)) && this.known.add(plainText(name)));
    if (fresh.length > 0) this.construction.say(phrase('measure.stated', { list: listOf(fresh.map(stated)) }));
    return vectors;
  }

  /** Finds a plane's normal: at sight where it is an axis, and else from two equations. */
  normal(plane: NamedPlane, name = NORMALS.n): NamedVector {
    const [a, b, c] = plane;
    const along = nonzeroAxes(this.vectorOf([a, b]).value.cross(this.vectorOf([a, c]).value));
    if (along.length > 1) {
      return this.solve([a, b], [a, c], name, phrase('measure.normalOfPlane', { plane: names(...plane) }));
    }
    const [x, y, z] = [0, 1, 2].map((i) => Number(i === along[0]));
    const normal = { name, value: new Vector(x, y, z) };
    this.construction.say(
      phrase('measure.normalAtSight', { plane: names(...plane), axis: UNKNOWNS[along[0]], normal: stated(normal) }),
    );
    return normal;
  }

  /** Finds a vector that is perpendicular to two lines which are not parallel. */
  commonNormal(first: NamedLine, second: NamedLine): NamedVector {
    const what = phrase('measure.normalOfLines', { first: names(...first), second: names(...second) });
    return this.solve(first, second, NORMALS.n, what);
  }

  /** States a vector, and returns the length of its projection on a normal: the formula, and that with numbers. */
  projection(across: NamedLine, normal: NamedVector): Expr[] {
    const [{ name, value }] = this.vectors(across);
    return [
      math`\frac{|${name}·${normal.name}|}{|${normal.name}|}`,
      math`\frac{${value.dot(normal.value).abs()}}{${normal.value.length()}}`,
    ];
  }

  private vectorOf(line: NamedLine): NamedVector {
    return { name: math`\vec{${names(...line)}}`, value: this.axes.components(direction(line)) };
  }

  private solve(first: NamedLine, second: NamedLine, name: Expr, what: Phrase): NamedVector {
    const vectors = this.vectors(first, second);
    const [toFirst, toSecond] = vectors.map((each) => math`${name}·${each.name} = ${linearForm(each.value)} = 0`);
    const { value, chosen } = simplest(vectors[0].value.cross(vectors[1].value));
    this.construction.say(
      phrase('measure.normal', {
        what,
        unknown: math`${name} = (x,y,z)`,
        toFirst,
        toSecond,
        chosen: math`${UNKNOWNS[chosen]} = ${value.coordinates[chosen]}`,
        normal: stated({ name, value }),
      }),
    );
    return { name, value };
  }
}
