import { Sphere, Vector3 } from 'three';
import { joinParts, overlay } from '../../figure/compose';
import { angleMark, lengthLabel, nameLabel, rightAngleMark, segment } from '../../figure/parts';
import type { Figure, Parts } from '../../figure/types';
import { math } from '../../notation/math';
import { paragraph, type Phrase } from '../../notation/phrase';
import type { Tone } from '../../theme/theme';
import type { ExactVector } from '../ExactVector';
import { freeLetters, pointParts, type NamedPoint } from '../points';
import type { Solid } from '../solids/registry';
import { solidFigure } from '../solids/solidFigure';
import type { Point } from './space';

const place = ({ at }: Point): Vector3 => at.toVector3();

/** A construction as it grows: its points, each with one letter, what is drawn, and the steps. */
export class Construction {
  readonly solid: Solid;
  readonly steps: Phrase[] = [];
  /** The points that have a letter in the figure. */
  readonly shown: Point[];
  readonly picked: readonly NamedPoint[];
  private readonly added: Point[] = [];
  private readonly parts: Partial<Parts>[] = [];

  constructor(solid: Solid, picked: readonly NamedPoint[]) {
    this.solid = solid;
    this.picked = picked;
    const lettered = solid.lettered.filter((name) => !picked.some((point) => point.name === name));
    this.shown = [...lettered.map((name) => ({ name, at: solid.points[name] })), ...new Set(picked)];
  }

  /** The point at a place. It keeps the letter that it has; a new one gets `wanted` if that is free. */
  point(at: ExactVector, wanted: string): Point {
    const shown = this.shown.find((point) => point.at.equals(at));
    if (shown) return shown;
    const own = Object.keys(this.solid.points).find((name) => this.solid.points[name].equals(at));
    const free = freeLetters(
      this.solid,
      this.shown.map(({ name }) => name),
    );
    const point = { name: own ?? (free.includes(wanted) ? wanted : free[0]), at };
    this.shown.push(point);
    this.added.push(point);
    return point;
  }

  /** Whether the construction made this point, so that the steps have to say where it is. */
  isNew(point: Point): boolean {
    return this.added.includes(point) && !(point.name in this.solid.points);
  }

  /** Adds one step, made of the sentences that are given. */
  say(first: Phrase, ...more: (Phrase | null)[]): void {
    this.steps.push(paragraph([first, ...more.filter((sentence) => sentence !== null)]));
  }

  draw(parts: Partial<Parts>): void {
    this.parts.push(parts);
  }

  /** Draws the shortest segment that holds all these collinear points. */
  join(tone: Tone, ...points: Point[]): void {
    const places = points.map(place);
    const farthestFrom = (from: Vector3) =>
      places.reduce((far, each) => (each.distanceToSquared(from) > far.distanceToSquared(from) ? each : far));
    const end = farthestFrom(places[0]);
    if (!end.equals(places[0])) this.draw({ lines: [segment(farthestFrom(end), end, tone)] });
  }

  markRightAngle(first: Point, corner: Point, last: Point, tone: Tone = 'helper'): void {
    this.draw({ lines: [rightAngleMark(place(corner), place(first), place(last), tone)] });
  }

  /** Marks the angle that is measured, and calls it θ. */
  markTheta(first: ExactVector, { at }: Point, last: ExactVector): void {
    const [corner, a, b] = [at, first, last].map((each) => each.toVector3());
    const isRight = first.sub(at).dot(last.sub(at)).isZero();
    const mark = (isRight ? rightAngleMark : angleMark)(corner, a, b, 'accentFine');
    const middle = mark.curve?.(0.5) ?? mark.points[1];
    this.draw({
      lines: [mark],
      labels: [{ id: 'theta', at: middle, text: math`θ`, tone: 'accent', role: 'value', awayFrom: corner }],
    });
  }

  /** Draws the distance that is measured, and calls it d. */
  markDistance(from: Point, to: Point): void {
    this.join('accent', from, to);
    this.draw({ labels: [lengthLabel('distance', place(from), place(to), math`d`, 'accent')] });
  }

  /** The solid with the construction, in a frame that has grown to hold it. */
  figure(): Figure {
    const plain = solidFigure(this.solid);
    const given = pointParts(this.solid, this.picked);
    const added = this.added.filter(({ name }) => !given.labels.some(({ id }) => id === name));
    const parts = joinParts(given, ...this.parts, {
      dots: added.map((point) => ({ at: place(point), tone: 'helper' })),
      labels: added.map((point) => nameLabel(point.name, place(point), 'helper')),
    });
    const bounds = new Sphere(plain.frame.center.clone(), plain.frame.radius);
    for (const line of parts.lines) for (const end of line.points) bounds.expandByPoint(end);
    // What is measured goes last, so that no construction line replaces it.
    const lines = [
      ...parts.lines.filter(({ tone }) => tone !== 'accent'),
      ...parts.lines.filter(({ tone }) => tone === 'accent'),
    ];
    return overlay(plain, { ...parts, lines, frame: { center: bounds.center, radius: bounds.radius } });
  }
}
