import { Sphere, type Vector3 } from 'three';

import { joinParts, overlay } from '../../figure/compose';
import { angleMark, lengthLabel, rightAngleMark, segment } from '../../figure/parts';
import type { Figure, Parts } from '../../figure/types';
import { math } from '../../notation/math';
import { paragraph, type Phrase } from '../../notation/phrase';
import type { Tone } from '../../theme/theme';
import { labelOf, modelFigure, pickedParts, shownPoints } from '../model/modelFigure';
import { letterFor, placeOf, pointAt } from '../model/points';
import type { Model, Point } from '../model/types';
import type { Vector } from '../space/Vector';

/** A construction as it grows: its points, each with one letter, what is drawn, and the steps. */
export class Construction {
  readonly model: Model;
  /** The model alone. */
  readonly plain: Figure;
  readonly steps: Phrase[] = [];
  /** The points that have a letter in the figure. */
  readonly shown: Point[];
  readonly picked: readonly Point[];
  private readonly added: Point[] = [];
  private readonly parts: Partial<Parts>[] = [];

  constructor(model: Model, picked: readonly Point[] = []) {
    this.model = model;
    this.plain = modelFigure(model);
    this.picked = picked;
    this.shown = [...new Set([...picked, ...shownPoints(model)])];
  }

  /** The point at a place. It keeps the letter that it has; a new one gets `wanted` if that is free. */
  point(at: Vector, wanted: string): Point {
    const shown = this.shown.find((point) => point.at.equals(at));
    if (shown) return shown;
    const taken = this.shown.map(({ name }) => name);
    const point = { name: letterFor(this.model, at, wanted, taken), at };
    this.shown.push(point);
    this.added.push(point);
    return point;
  }

  /** Whether the construction made this point, so that the steps have to say where it is. */
  isNew(point: Point): boolean {
    return this.added.includes(point) && !pointAt(this.model, point.at);
  }

  /** Adds one step, made of the sentences that are given. */
  say(...sentences: (Phrase | null | undefined)[]): void {
    const given = sentences.flatMap((sentence) => sentence ?? []);
    if (given.length > 0) this.steps.push(paragraph(given));
  }

  draw(parts: Partial<Parts>): void {
    this.parts.push(parts);
  }

  /** Draws the shortest segment that holds all these collinear points. */
  join(tone: Tone, ...points: Point[]): void {
    const places = points.map(placeOf);
    const farthestFrom = (from: Vector3) =>
      places.reduce((far, each) => (each.distanceToSquared(from) > far.distanceToSquared(from) ? each : far));
    const end = farthestFrom(places[0]);
    if (!end.equals(places[0])) this.draw({ lines: [segment(farthestFrom(end), end, tone)] });
  }

  markRightAngle(first: Point, corner: Point, last: Point, tone: Tone = 'helper'): void {
    this.draw({ lines: [rightAngleMark(placeOf(corner), placeOf(first), placeOf(last), tone)] });
  }

  /** Marks the angle that is measured, and calls it θ. */
  markTheta(first: Vector, { at }: Point, last: Vector): void {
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
    this.draw({ labels: [lengthLabel('distance', placeOf(from), placeOf(to), math`d`, 'accent')] });
  }

  /** The model with the construction, in a frame that has grown to hold it. `marked` points take the accent colour. */
  figure(marked = this.picked): Figure {
    const { plain } = this;
    const labels = this.added.filter((point) => !marked.includes(point)).map((point) => labelOf(point, 'helper'));
    const dots = labels.map(({ at }) => ({ at, tone: 'helper' as const }));
    const parts = joinParts(pickedParts(marked), ...this.parts, { dots, labels });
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
