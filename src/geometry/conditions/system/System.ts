import { MathUtils } from 'three';

import type { PointId } from '../../model/types';
import { type Budget, descend } from '../algebra/descend';
import type { Node } from '../algebra/Graph';
import { Program, zeros } from '../algebra/Program';
import { Span } from '../algebra/Span';
import { isHelper } from '../mentions';
import { claimsOf, cornersOf, isPolyhedron } from '../solids';
import type { Condition } from '../types';
import { Check, degenerateFor } from './Check';
import { Demands, type Equation } from './Demands';
import { pose } from './pose';
import { findRecipes } from './recipes';
import { Sketch, type Unknown } from './Sketch';
import { state, stateMeasured } from './state';

/** A value for each unknown. The first is the unit. */
export type Values = readonly number[];
/** The pose makes this unknown first after the unit: the first edge, or a round solid's radius. */
export const FIRST_LENGTH = 1;

/** A figure in doubles that meets the conditions. */
export interface Sample {
  at: Values;
  /** x, y and z of each point in turn. */
  places: readonly number[];
  oddities: number;
  isCramped: boolean;
  thickness: number;
}

/** An equation whose gradient leaves the others' by less than this adds nothing to them. */
const DEPENDENT = 1e-6;
/** An equation that is met this well by arbitrary values holds by construction. */
const IDENTITY = 1e-12;
/** How much more an equation counts than good proportions do, while a figure is shaped. */
const EQUATION_WEIGHT = 3;
/** The reach of a very short length, such as a wire's radius, as a multiple of itself. */
const SHORT_REACH = 10;
/** Any factor but 1 shows whether a figure's size is free. */
const TRIAL_SCALE = 1.25;
/** The work allowed for moving a figure that has been found. */
export const SMALL_JOB = 400_000;

/** A number in 0..1 that looks random, and is the same for the same keys. */
export const chance = (first: number, second: number): number => MathUtils.seededRandom(first * 7919 + second * 104729);

/** The corners of the solid that is drawn. A figure that names no solid is the hull of its points, as they are after any fold. */
function cornersIn({ body, conditions }: Sketch, ids: readonly PointId[]): PointId[] {
  if (body) return cornersOf(body);
  const left = conditions.flatMap((each) => (each.kind === 'fold' ? each.turned.map(([from]) => from) : []));
  return ids.filter((id) => !isHelper(id) && !left.includes(id));
}

/** A list of conditions as equations in unknowns, with what is needed to solve them and to judge a solution. */
export class System {
  readonly sketch: Sketch;
  readonly unknowns: readonly Unknown[];
  readonly equations: readonly Equation[];
  /** Those that do not hold by construction, and their residuals. */
  readonly open: readonly Equation[];
  readonly residuals: Program;
  readonly corners: readonly PointId[];
  /** Set once a figure has been turned down for nothing but lying in one plane. */
  hasPlaneFigure = false;
  private readonly check: Check;
  private readonly positive: boolean[];
  private shaping?: Program;

  constructor(
    conditions: readonly Condition[],
    readonly ids: readonly PointId[],
  ) {
    const sketch = (this.sketch = new Sketch(conditions));
    const claims = conditions.flatMap((each): Condition[] => [each, ...(isPolyhedron(each) ? claimsOf(each) : [])]);
    findRecipes(sketch, claims);
    pose(
      sketch,
      claims,
      ids.filter((id) => !sketch.pointRecipes.has(id)),
    );
    const places = ids.map((id) => sketch.point(id)).flatMap(({ x, y, z }) => [x, y, z]);
    const demands = new Demands(sketch);
    for (const condition of conditions) state(demands, condition);
    stateMeasured(demands);
    sketch.isClosed = true;
    sketch.degenerate = degenerateFor(demands);

    this.unknowns = sketch.unknowns;
    this.positive = this.unknowns.map(({ positive }) => positive ?? false);
    this.corners = cornersIn(sketch, ids);
    this.check = new Check(demands, places);
    const { equations } = demands;
    this.equations = equations;
    const [first, second] = [1, 2].map((key) =>
      this.check.program.run(
        this.unknowns.map((_, i) => (this.positive[i] || key === 1 ? 1 : -1) * (0.3 + chance(key, i))),
      ),
    );
    const seen = new Set<Node>();
    this.open = equations.filter(
      ({ residual, isOptional }, i) =>
        (isOptional || !(Math.abs(first[i]) + Math.abs(second[i]) < IDENTITY)) &&
        !seen.has(residual) &&
        seen.add(residual),
    );
    this.residuals = this.programOf(this.open.map(({ residual }) => residual));
  }

  /** Whether the body is known by its points alone, which may lie on either side of the ground. */
  get isHull(): boolean {
    return (this.sketch.body?.kind ?? 'polyhedron') === 'polyhedron';
  }

  programOf(outputs: readonly Node[]): Program {
    return new Program(this.sketch.space, this.unknowns.length, outputs);
  }

  /** The values with the unit set to the root mean square of the lengths. */
  sized(at: Values): Values {
    let [sum, count] = [0, 0];
    this.unknowns.forEach(({ kind }, i) => {
      if (kind !== 'length') return;
      sum += at[i] * at[i];
      count++;
    });
    const sized = at.slice();
    sized[0] = Math.sqrt(sum / count);
    return sized;
  }

  scaled(at: Values, factor: number): Values {
    return this.sized(at.map((value, i) => (this.unknowns[i].kind === 'length' ? value * factor : value)));
  }

  /** How large a change of each unknown counts as a large change of the figure. */
  reachesAt(at: Values): number[] {
    return this.unknowns.map(({ kind, positive }, i) => {
      if (kind === 'length') return positive ? Math.min(at[0], SHORT_REACH * Math.abs(at[i])) : at[0];
      if (kind === 'letter') return Math.max(1, at[0], 2 * Math.abs(at[i]));
      return kind === 'number' ? 1 : 0;
    });
  }

  /** The nearest values that meet the equations, with some unknowns held or more residuals to cancel. Null if none are reached. */
  solve(start: Values, budget: Budget, { held = [], pins }: { held?: number[]; pins?: Node[] } = {}): Values | null {
    const program = pins ? this.programOf([...this.open.map(({ residual }) => residual), ...pins]) : this.residuals;
    const reaches = this.reachesAt(start);
    for (const index of held) reaches[index] = 0;
    const { at, isMet } = descend({ program, reaches, positive: this.positive, budget }, start);
    return isMet ? this.sized(at) : null;
  }

  /** The same figure at another size, with the letters that go with it. Null if the conditions fix its size. */
  rescaled(at: Values, factor: number): Values | null {
    const held = this.unknowns.flatMap(({ kind }, i) => (kind === 'letter' ? [] : i));
    return this.solve(this.scaled(at, factor), { left: held.length < at.length ? SMALL_JOB : 0 }, { held });
  }

  isScalable(at: Values): boolean {
    return this.rescaled(at, TRIAL_SCALE) !== null;
  }

  /** Whether nothing is free, or only the size. */
  isStiff(at: Values): boolean {
    return this.motionsAt(at).length <= Number(this.isScalable(at));
  }

  /** Uses what is free to give the figure good proportions. */
  shape(start: Values, budget: Budget): Values | null {
    const { guards } = this.check;
    const program = (this.shaping ??= this.programOf([
      ...this.open.map(({ residual }) => this.sketch.space.times(residual, EQUATION_WEIGHT)),
      ...guards.map(({ value }) => value),
    ]));
    const floors = guards.map(({ comfort }) => comfort);
    const { at } = descend({ program, reaches: this.reachesAt(start), floors, positive: this.positive, budget }, start);
    return this.solve(at, budget);
  }

  /** Null unless the values meet every condition, and make a solid. */
  judge(at: Values | null, budget: Budget): Sample | null {
    if (!at) return null;
    const { ids, corners } = this;
    budget.left -= this.check.program.size + ids.length ** 2;
    const verdict = this.check.at(at);
    if (!verdict) return null;
    const places = verdict.values;
    const nearest = (this.sketch.degenerate * at[0]) ** 2;
    let { oddities } = verdict;
    for (let i = 1; i < ids.length; i++) {
      for (let j = 0; j < i; j++) {
        if (squaredGap(places, i, j) > nearest || isHelper(ids[i]) || isHelper(ids[j])) continue;
        if (this.sketch.body && corners.includes(ids[i]) && corners.includes(ids[j])) return null;
        oddities++;
      }
    }
    if (!this.isFlat(places, at[0]))
      return { at, places, oddities, isCramped: verdict.isCramped, thickness: verdict.thickness };
    this.hasPlaneFigure = true;
    return null;
  }

  placesAt(at: Values): number[] {
    return this.check.program.run(at).slice(-3 * this.ids.length);
  }

  /** An output's gradient where its program last ran, with each unknown measured in its reach. */
  slopesOf(program: Program, output: number, reaches: readonly number[]): number[] {
    const { unknowns, slopes } = program.gradient(output);
    const row = zeros(reaches.length);
    unknowns.forEach((index, i) => (row[index] = slopes[i] * reaches[index]));
    return row;
  }

  /** The null space of the Jacobian: the ways in which the figure can begin to move, in reaches. */
  motionsAt(at: Values): number[][] {
    const reaches = this.reachesAt(at);
    const span = new Span(at.length);
    this.residuals.run(at);
    this.open.forEach((_, row) => span.add(this.slopesOf(this.residuals, row, reaches), DEPENDENT));
    return span.complete(reaches.flatMap((reach, i) => (reach ? i : [])));
  }

  /** Other bodies have guards for this. */
  private isFlat(places: readonly number[], unit: number): boolean {
    if (!this.isHull) return false;
    const [first, ...others] = this.corners.map((id) => 3 * this.ids.indexOf(id));
    const span = new Span(3);
    for (const other of others) {
      const spoke = [0, 1, 2].map((axis) => places[other + axis] - places[first + axis]);
      if (span.add(spoke, this.sketch.degenerate * unit) && span.isFull) return false;
    }
    return true;
  }
}

/** The squared distance between two of a sample's points. */
export function squaredGap(places: readonly number[], first: number, second: number): number {
  const x = places[3 * first] - places[3 * second];
  const y = places[3 * first + 1] - places[3 * second + 1];
  const z = places[3 * first + 2] - places[3 * second + 2];
  return x * x + y * y + z * z;
}

/** Two values that differ by less than this share are one. A double root leaves errors of a tenth of it. */
const SAME = 1e-6;

/** `size` is what counts as large for a value of this kind. */
export const isSame = (a: number, b: number, size = 1): boolean =>
  Math.abs(a - b) <= SAME * Math.max(size, Math.abs(a));
