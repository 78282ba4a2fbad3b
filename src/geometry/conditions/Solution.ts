import { Vector3 } from 'three';

import type { Real } from '../../exact/Real';
import { failure, ok, type Phrase, phrase, type Result } from '../../notation/phrase';
import { realExpr } from '../../notation/realExpr';
import type { Freedom } from '../model/freedom';
import type { Model, Names, PointId } from '../model/types';
import { approximately, type Evaluator } from './algebra/evaluate';
import type { Node } from './algebra/Graph';
import { freeParts, sizesOf } from './freeParts';
import { hullFaces, isInPlane, isOnlySolid } from './hull';
import { pointsIn } from './mentions';
import { modelOf } from './modelOf';
import { differentFrom } from './search/alternatives';
import { neighboursOf } from './search/neighbours';
import { trial } from './search/clash';
import { type Finished, isMet } from './search/finished';
import { presentable } from './search/plain';
import type { Search } from './search/Search';
import { seedOf } from './search/starts';
import { facesOf, isRound, readingsOf } from './solids';
import { Check } from './system/Check';
import { Demands } from './system/Demands';
import { formulaOf } from './system/quantities';
import { DEGENERATE } from './system/Sketch';
import { state, stateMeasured } from './system/state';
import { isSame, type Sample, type System, type Values } from './system/System';
import { joined, termWords } from './termWording';
import type { Claim, Condition, Seed, SolidSpec, Term } from './types';
import { isWellFormed } from './wellFormed';

/** The conditions do not fix the value, or the figure has no such thing. */
export type NoValue = 'undetermined' | 'undefined';

interface Question {
  node: Node;
  /** Undefined where the figure has no such value. */
  at(values: Values): number | undefined;
}

const refusal = (code: NoValue) => failure(code, phrase(`conditions.${code}`));

/** A value below this share of the figure's size may be the error of a zero. */
const SMALL = 0.1;
/** Values are compared more finely in a figure thinner than this, by up to so many times. */
const [SLENDER, MOST_CARE] = [0.05, 1e6];

/** One figure that meets a list of conditions, and what they fix in it. Everything is worked out when it is first asked for. */
export class Solution {
  readonly seed: Seed;
  private readonly system: System;
  private readonly evaluate: Evaluator;
  private known: { model?: Model; neighbours?: Values[]; faces?: PointId[][]; alternatives?: Solution[] } = {};

  constructor(
    private readonly search: Search,
    private readonly sample: Finished,
  ) {
    this.system = search.system;
    this.seed = seedOf(this.system, sample);
    this.evaluate = sample.exact ?? approximately(this.system.sketch.space, sample.at);
  }

  get conditions(): readonly Condition[] {
    return this.system.sketch.conditions;
  }

  /** Whether every condition has been checked in exact arithmetic. If not, every value is a decimal. */
  get isExact(): boolean {
    return this.sample.exact !== null;
  }

  get isRigid(): boolean {
    return this.neighbours.length === 0;
  }

  /** Whether the search ran out of work, so that there may be figures besides the `alternatives`. */
  get mayHaveOthers(): boolean {
    this.search.all();
    return this.search.wasCutShort;
  }

  get model(): Model {
    return (this.known.model ??= this.modelWith({}));
  }

  /** The model with other letters for its points. */
  modelWith(names: Names): Model {
    const { system, sample, faces } = this;
    let others: Model[] | undefined;
    let missing: Phrase | undefined;
    const whatIsMissing = () => (missing ??= this.missing(names));
    const freedom: Freedom = {
      others: () =>
        (others ??= this.neighbours.map((at) => modelOf(system, faces, approximately(system.sketch.space, at), names))),
      get missing() {
        return whatIsMissing();
      },
      assumed: system.isScalable(sample.at) ? this.assumed(names) : undefined,
      // A tool's value may be an angle or a volume, so in a small figure it is judged as the smaller of the two.
      isSame: (value, other) => this.isSame(value, other, Math.min(1, sample.at[0] ** 3)),
      isBodyGuessed: !this.body,
    };
    return { ...modelOf(system, faces, this.evaluate, names), freedom };
  }

  /** The value in this figure, if it stays the same when the free parts move. */
  valueOf(term: Term): Result<Real, NoValue> {
    const question = this.ask(term);
    return question ? this.answer(question) : refusal('undefined');
  }

  /** The different values in all the figures that the conditions allow, this one's first. */
  valuesOf(term: Term): Result<Real[], NoValue> {
    const question = this.ask(term);
    if (!question) return refusal('undefined');
    const own = this.answer(question);
    if (!own.ok) return own;
    const values = [own.value];
    for (const sample of this.search.all()) {
      const rough = question.at(sample.at);
      const isRough = (value: Real) => this.agree(question, value.toNumber(), rough);
      if (values.some(isRough)) continue;
      const other = this.figureOf(sample).valueOf(term);
      if (!other.ok || !isRough(other.value)) return refusal('undetermined');
      values.push(other.value);
    }
    return this.mayHaveOthers ? refusal('undetermined') : ok(values);
  }

  /** Whether a claim is true of all the figures that the conditions allow, of some, or of none that was found. */
  holds(claim: Claim): 'always' | 'sometimes' | 'never' {
    if (!this.knows(claim)) return 'never';
    if (this.mayHaveOthers) return 'sometimes';
    const readings = claim.kind === 'shape' ? readingsOf(claim.shape, claim.of, claim.at) : [claim];
    const checks = readings.flatMap((_, reading) => {
      const demands = this.demands(reading);
      state(demands, claim);
      return this.checkOf(demands) ?? [];
    });
    const figures = [this.sample.at, ...this.neighbours, ...this.search.all().map(({ at }) => at)];
    const count = figures.filter((at) => checks.some((check) => check.at(at))).length;
    if (count === figures.length) return 'always';
    if (count > 0) return 'sometimes';
    // It may still be true for special places of the free parts.
    return !this.isRigid && trial([...this.conditions, claim], this.system.ids, this.seed).isFound
      ? 'sometimes'
      : 'never';
  }

  /** This figure, and those that meet the conditions but differ in something that is fixed. */
  alternatives(): Solution[] {
    return (this.known.alternatives ??= [
      this,
      ...differentFrom(this.system, this.sample, this.search.all()).map((sample) => this.figureOf(sample)),
    ]);
  }

  private get neighbours(): Values[] {
    return (this.known.neighbours ??= neighboursOf(this.system, this.sample));
  }

  private get faces(): PointId[][] {
    const { sketch, corners } = this.system;
    const { body } = sketch;
    if (body && isRound(body)) return [];
    const places = () => new Map(corners.map((id) => [id, new Vector3(...this.seed.points[id])]));
    return (this.known.faces ??= (body && facesOf(body)) ?? hullFaces(places(), this.sample.at[0]));
  }

  /** The solid that is measured. There is none where the hull that is drawn may not be what is meant. */
  private get body(): SolidSpec | undefined {
    const { body } = this.system.sketch;
    if (body && (isRound(body) || facesOf(body))) return body;
    const { faces } = this;
    const vertices = body ? [...this.system.corners] : [...new Set(faces.flat())];
    return isOnlySolid(faces, vertices, () => false) ? { kind: 'polyhedron', vertices, faces } : undefined;
  }

  /** Gives its faces to a polyhedron on some of the figure's points. What lies in a face of the body is a face of it too. */
  private withFaces(term: Term): Term {
    if (typeof term === 'string') return term;
    if (term.kind === 'quotient' || term.kind === 'difference')
      return { ...term, of: [this.withFaces(term.of[0]), this.withFaces(term.of[1])] };
    const { body } = this.system.sketch;
    if (term.kind !== 'measure' || term.of?.kind !== 'polyhedron' || facesOf(term.of) || !body || !('base' in body))
      return term;
    const { vertices } = term.of;
    const [size] = this.sample.at;
    const placeOf = (id: PointId) => new Vector3(...this.seed.points[id]);
    const faces = hullFaces(new Map(vertices.map((id) => [id, placeOf(id)])), size);
    const isOuter = (face: PointId[]) =>
      this.faces.some((outer) => isInPlane(face.map(placeOf), outer.map(placeOf), size));
    return faces.length > 3 && isOnlySolid(faces, vertices, isOuter) ? { ...term, of: { ...term.of, faces } } : term;
  }

  private figureOf(sample: Sample): Solution {
    return new Solution(this.search, presentable(this.system, sample));
  }

  private knows(item: Claim | Term): boolean {
    return isWellFormed(item) && pointsIn(item).every((id) => this.system.ids.includes(id));
  }

  private demands(reading?: number): Demands {
    return new Demands(this.system.sketch, { reading, body: this.body });
  }

  private ask(term: Term): Question | null {
    if (!this.knows(term)) return null;
    const demands = this.demands();
    const node = formulaOf(demands, this.withFaces(term));
    const check = this.checkOf(demands, [node]);
    return check && { node, at: (values) => check.at(values)?.values[0] };
  }

  /** Null where doubles would pass the demands in this figure, and exact arithmetic shows them to be false. */
  private checkOf(demands: Demands, wanted?: Node[]): Check | null {
    stateMeasured(demands);
    const check = new Check(demands, wanted);
    const { exact, at } = this.sample;
    return exact && check.at(at) && demands.equations.some((each) => isMet(each, exact) === false) ? null : check;
  }

  private agree({ node }: Question, value: number, other: number | undefined): boolean {
    const { space } = this.system.sketch;
    const size = space.isAngle(node) ? 90 : this.sample.at[0] ** space.dimensions[node];
    return other !== undefined && this.isSame(value, other, SMALL * size);
  }

  /** In a slender figure a free part may change a long length by as little as the square of the thickness. */
  private isSame(value: number, other: number, size: number): boolean {
    const care = Math.min(MOST_CARE, Math.max(1, (SLENDER / this.sample.thickness) ** 2));
    return isSame(value, value + (other - value) * care, size);
  }

  private answer(question: Question): Result<Real, NoValue> {
    const [here, ...nearby] = [this.sample.at, ...this.neighbours].map(question.at);
    if (here === undefined) {
      return refusal(this.body && nearby.every((value) => value === undefined) ? 'undefined' : 'undetermined');
    }
    const isTooThinToTell = !this.isRigid && this.sample.thickness < DEGENERATE;
    if (isTooThinToTell || !nearby.every((value) => this.agree(question, here, value))) return refusal('undetermined');
    const value = this.evaluate(question.node);
    return this.agree(question, here, value.toNumber()) ? ok(value) : refusal('undefined');
  }

  private assumed(names: Names): Phrase {
    const [size] = sizesOf(this.system);
    const value = realExpr(this.evaluate(formulaOf(this.demands(), size)));
    return phrase('conditions.assumed', { size: joined([termWords(size, names), value], '=') });
  }

  private missing(names: Names): Phrase {
    if (this.isRigid) return phrase('conditions.rigid');
    return freeParts(this.system, this.sample.at, this.neighbours[0], names) ?? phrase('conditions.noScale');
  }
}
