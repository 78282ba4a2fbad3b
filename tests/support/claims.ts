import { MathUtils, type Vector3 } from 'three';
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

function splitAt(items: readonly Expr[], signs: string[]) {
  const parts: Expr[][] = [[]];
  for (const item of items) {
    if (signs.includes(signOf(item))) parts.push([]);
    else parts[parts.length - 1].push(item);
  }
  return parts;
}

/** Reads steps as a student would: each letter is the point that carries it in the figure. It works in doubles. */
export class Reader {
  private readonly figure: Figure;
  private readonly variables: Record<string, number>;
  /** The largest term met so far, which bounds what a difference may have lost. */
  private largest = 0;

  constructor(figure: Figure, variables: Record<string, number>) {
    this.figure = figure;
    this.variables = variables;
  }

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

  /** The numbers between the commas of a bracket. */
  tuple(expr: Expr): number[] {
    const bracket = itemsOf(expr).find((item) => item.kind === 'group')!;
    return splitAt(itemsOf(bracket.body), [',']).map((items) => this.sum(items));
  }

  value(expr: Expr): number {
    return this.sum(itemsOf(expr));
  }

  /** Whether a chain such as `AB = 2CD = √2` or `AB ⊥ CD` is true. Notation that relates nothing only has to be known. */
  holds(expr: Expr): boolean {
    const signs = itemsOf(expr)
      .map(signOf)
      .filter((sign) => RELATIONS.includes(sign));
    const sides = splitAt(itemsOf(expr), RELATIONS);
    return signs.every((sign, i) => {
      if (sign === '⊥' || sign === '∥') {
        const [u, v] = [this.vector(sides[i]).normalize(), this.vector(sides[i + 1]).normalize()];
        return u.length() * v.length() > 0.5 && Math.abs(sign === '⊥' ? u.dot(v) : u.cross(v).length()) < 1e-7;
      }
      const [left, right] = [this.sum(sides[i]), this.sum(sides[i + 1])];
      if (sign === '<' || sign === '>') return sign === '<' ? left < right : left > right;
      return Math.abs(left - right) < (sign === '≈' ? 5.1e-4 : 1e-6 * Math.max(1, Math.abs(left), this.largest * 1e-8));
    });
  }

  private sum(items: readonly Expr[]): number {
    const rest = [...items];
    let total = 0;
    while (rest.length > 0) {
      let product = signOf(rest[0]) === '−' ? -1 : 1;
      if (['+', '−'].includes(signOf(rest[0]))) rest.shift();
      while (rest.length > 0 && !['+', '−'].includes(signOf(rest[0]))) product *= this.factor(rest);
      total += product;
      this.largest = Math.max(this.largest, Math.abs(product));
    }
    return total;
  }

  /** Takes one factor off the front of the items. Angles are in degrees. */
  private factor(rest: Expr[]): number {
    const item = rest.shift()!;
    switch (item.kind) {
      case 'number':
        return Number(item.text);
      case 'letter':
        return this.variables[item.name] ?? this.vector([item, rest.shift()!]).length();
      case 'fraction':
        return this.value(item.top) / this.value(item.bottom);
      case 'root':
        return Math.sqrt(this.value(item.body));
      case 'power':
        return this.value(item.base) ** this.value(item.exponent);
      case 'group':
        return this.value(item.body);
    }
    const sign = signOf(item);
    if (sign === 'cos' || sign === 'sin') return Math[sign](MathUtils.degToRad(this.factor(rest)));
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
