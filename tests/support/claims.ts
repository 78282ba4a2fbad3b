import { MathUtils, Vector3 } from 'three';
import type { Figure } from '../../src/figure/types';
import { itemsOf, type Expr } from '../../src/notation/expr';
import type { Phrase } from '../../src/notation/phrase';
import { plainText } from '../../src/notation/plainText';

const RELATIONS = ['=', '≈', '<', '>', '⊥', '∥'];

const signOf = (expr?: Expr) => (expr?.kind === 'symbol' ? expr.text : '');

/** A phrase and all those within it. */
export const phrasesIn = (phrase: Phrase): Phrase[] => [
  phrase,
  ...Object.values(phrase.values ?? {}).flatMap((value) => ('key' in value ? phrasesIn(value) : [])),
];

export const notationOf = (phrase: Phrase) =>
  Object.values(phrase.values ?? {}).filter((value): value is Expr => !('key' in value));

/** The notation of a phrase and of those inside it, in reading order. */
export const notationIn = (phrase: Phrase): Expr[] =>
  Object.values(phrase.values ?? {}).flatMap((value) => ('key' in value ? notationIn(value) : [value]));

function splitAt(items: readonly Expr[], signs: string[]) {
  const parts: Expr[][] = [[]];
  for (const item of items) {
    if (signs.includes(signOf(item))) parts.push([]);
    else parts[parts.length - 1].push(item);
  }
  return parts;
}

type Value = number | Vector3;

const times = (a: Value, b: Value): Value =>
  typeof a === 'number'
    ? typeof b === 'number'
      ? a * b
      : b.clone().multiplyScalar(a)
    : typeof b === 'number'
      ? times(b, a)
      : a.dot(b);
const plus = (a: Value, b: Value): Value => (typeof a === 'number' ? a + (b as number) : a.clone().add(b as Vector3));
const sizeOf = (value: Value): number => (typeof value === 'number' ? Math.abs(value) : value.length());
const gapOf = (a: Value, b: Value): number => (typeof a === typeof b ? sizeOf(plus(a, times(-1, b))) : NaN);
const isPoint = (expr?: Expr) => expr?.kind === 'letter' && /^[A-Z]/.test(expr.name);

/** Reads steps as a student would: each letter is the point that carries it in the figure. It works in doubles. */
export class Reader {
  private readonly figure: Figure;
  /** By their plain text, without any arrow. */
  readonly variables: Record<string, Value>;
  /** The largest term met so far, which bounds what a difference may have lost. */
  private largest = 0;
  /** Counts rounded decimals down to the one that is read half a digit too large. */
  private untilNudge = -1;

  constructor(figure: Figure, variables: Record<string, Value>) {
    this.figure = figure;
    this.variables = { ...variables };
  }

  /** The origin and the unit vectors of the axes that are drawn, in the order of their letters x, y and z. */
  axes(): { origin: Vector3; units: Vector3[] } {
    const tips = ['x', 'y', 'z'].map((axis) => this.figure.labels.find(({ text }) => plainText(text) === axis)!);
    const origin = tips[0].awayFrom!;
    return { origin, units: tips.map(({ at }) => at.clone().sub(origin).normalize()) };
  }

  components = (direction: Vector3) => new Vector3(...this.axes().units.map((unit) => unit.dot(direction)));
  coordinates = (place: Vector3) => this.components(place.clone().sub(this.axes().origin));

  /** The places of the points that notation names. Throws unless each letter is in the figure exactly once. */
  places(names: Expr | Phrase | readonly Expr[]): Vector3[] {
    const items = Array.isArray(names) ? names : itemsOf(names as Expr);
    return items
      .filter((item) => item.kind === 'letter')
      .map((letter) => {
        const labels = this.figure.labels.filter(
          ({ role, text }) => role === 'name' && plainText(text) === plainText(letter),
        );
        if (labels.length !== 1) throw new Error(`${plainText(letter)} is in the figure ${labels.length} times`);
        return labels[0].at.clone();
      });
  }

  vector(names: Expr | Phrase | readonly Expr[]): Vector3 {
    const [from, to] = this.places(names);
    return to.sub(from);
  }

  value(expr: Expr): number {
    return this.sum(itemsOf(expr)) as number;
  }

  /**
   * Whether a chain such as `AB = 2CD = √2` or `AB ⊥ CD` is true, or a point has the coordinates in `A(0,1,2)`.
   * Other notation relates nothing.
   */
  holds(expr: Expr): boolean {
    const items = itemsOf(expr);
    if (items.length === 2 && isPoint(items[0]) && items[1].kind === 'group') {
      const { value, doubt } = this.read([items[1]]);
      return gapOf(value, this.coordinates(this.places(expr)[0])) < 1e-7 + doubt;
    }
    const signs = items.map(signOf).filter((sign) => RELATIONS.includes(sign));
    // A comma parts a decimal from the long exact form after it.
    const sides = splitAt(
      items.filter((item) => signOf(item) !== ','),
      RELATIONS,
    );
    return signs.every((sign, i) => {
      if (sign === '⊥' || sign === '∥') {
        if (items.length === 1) return true;
        const [u, v] = [this.vector(sides[i]).normalize(), this.vector(sides[i + 1]).normalize()];
        return u.length() * v.length() > 0.5 && Math.abs(sign === '⊥' ? u.dot(v) : u.cross(v).length()) < 1e-7;
      }
      const [left, right] = [this.read(sides[i]), this.read(sides[i + 1])];
      if (sign === '<' || sign === '>') return sign === '<' ? left.value < right.value : left.value > right.value;
      const slack = 1e-6 * Math.max(1, sizeOf(left.value), this.largest * 1e-8);
      return gapOf(left.value, right.value) < slack + left.doubt + right.doubt;
    });
  }

  /** A side's value, and how far the rounding of its decimals can have moved it. */
  private read(items: readonly Expr[]): { value: Value; doubt: number } {
    this.untilNudge = -1;
    const value = this.sum(items);
    let doubt = 0;
    for (let rounded = -1 - this.untilNudge; rounded > 0; rounded--) {
      this.untilNudge = rounded - 1;
      doubt += 1.5 * gapOf(this.sum(items), value);
    }
    return { value, doubt };
  }

  private sum(items: readonly Expr[]): Value {
    const rest = [...items];
    const terms: Value[] = [];
    while (rest.length > 0) {
      let product: Value = signOf(rest[0]) === '−' ? -1 : 1;
      if (['+', '−'].includes(signOf(rest[0]))) rest.shift();
      while (rest.length > 0 && !['+', '−'].includes(signOf(rest[0]))) product = times(product, this.factor(rest));
      terms.push(product);
      this.largest = Math.max(this.largest, sizeOf(product));
    }
    return terms.reduce(plus);
  }

  /** Takes one factor off the front of the items. Angles are in degrees. */
  private factor(rest: Expr[]): Value {
    const item = rest.shift()!;
    switch (item.kind) {
      case 'number': {
        const isNudged = item.rounded && this.untilNudge-- === 0;
        return Number(item.text) + (isNudged ? 0.5 / 10 ** (item.text.split('.')[1]?.length ?? 0) : 0);
      }
      case 'letter':
        return isPoint(item) && isPoint(rest[0])
          ? this.vector([item, rest.shift()!]).length()
          : (this.variables[plainText(item)] ?? NaN);
      case 'vector':
        return this.variables[plainText(item.body)] ?? this.components(this.vector(item.body));
      case 'fraction':
        return this.value(item.top) / this.value(item.bottom);
      case 'root':
        return Math.sqrt(Math.abs(this.value(item.body)));
      case 'power': {
        const base = this.sum(itemsOf(item.base));
        return typeof base === 'number' ? base ** this.value(item.exponent) : base.lengthSq();
      }
      case 'group': {
        const parts = splitAt(itemsOf(item.body), [',']).map((items) => this.sum(items));
        return parts.length === 1 ? parts[0] : new Vector3(...(parts as number[]));
      }
    }
    const sign = signOf(item);
    if (sign === '|')
      return sizeOf(this.sum(rest.splice(0, rest.findIndex((each) => signOf(each) === '|') + 1).slice(0, -1)));
    if (sign === 'cos' || sign === 'sin') return Math[sign](MathUtils.degToRad(this.factor(rest) as number));
    if (sign !== '∠') return { π: Math.PI, '°': 1, '·': 1, '×': 1 }[sign] ?? NaN;
    const [first, corner, last] = this.places(rest.splice(0, 3));
    return degreesBetween(first.sub(corner), last.sub(corner));
  }
}

export const degreesBetween = (u: Vector3, v: Vector3) =>
  MathUtils.radToDeg(Math.atan2(u.clone().cross(v).length(), u.dot(v)));

/** Every place that a figure draws. */
export const placesIn = ({ lines, dots, labels, surfaces }: Figure): Vector3[] => [
  ...lines.flatMap(({ points }) => points),
  ...[...dots, ...labels].map(({ at }) => at),
  ...surfaces.flatMap((surface) => (surface.kind === 'translucentPolygons' ? surface.polygons.flat() : [])),
];

/** Whether one straight line of the figure, or several end to end, run from one place to the other. */
export function isDrawn({ lines, frame }: Figure, from: Vector3, to: Vector3): boolean {
  return [0.1, 0.5, 0.9].every((share) => {
    const at = from.clone().lerp(to, share);
    return lines.some(
      ({ points: [a, b], points }) =>
        points.length === 2 && a.distanceTo(at) + at.distanceTo(b) - a.distanceTo(b) < 1e-10 * frame.radius,
    );
  });
}
