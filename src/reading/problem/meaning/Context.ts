import { pointsIn } from '../../../geometry/conditions/mentions';
import type { Condition, Pair, Shape, SolidSpec } from '../../../geometry/conditions/types';
import type { PointId } from '../../../geometry/model/types';
import type { Unit } from '../grammar/syntax';
import type { Question, Span, Stated } from '../types';
import type { Survey } from './survey';
import { type Ball, sameSet, type Thing } from './things';

/** All that has been said so far. Its fields are replaced and never changed, so a shallow copy is a snapshot. */
export interface Said {
  conditions: readonly Stated[];
  questions: readonly Question[];
  points: readonly PointId[];
  segments: readonly Pair[];
  polygons: readonly PointId[][];
  /** What 其, 该 or a missing owner may stand for, the likeliest first. */
  topics: readonly Thing[];
  subject: readonly Thing[];
  /** The last several things that something was said of together, which 它们 may stand for. */
  owners: readonly Thing[];
  /** What letters such as a, θ, V₁ and α stand for. */
  letters: Readonly<Record<string, Thing | undefined>>;
  /** The unit that lengths are counted in, which is the first one met. */
  unit?: Unit['length'];
  mood: 'given' | 'toProve' | 'toFind';
  /** Set once a solid is a bucket or the like, whose surface may lack a lid. */
  vessel?: boolean;
  /** A solid on the figure's points that was named after the figure's own, so that 其 may now mean either. */
  inner?: { solid: Extract<Thing, { kind: 'solid' }>; span: Span };
  /** The body that was measured last, in which clause, and after how many conditions. */
  measured?: { body: Thing; span: Span; conditions: number };
  /** Set after one solid was compared with another. 它 then means the first, and no owner at all may mean either. */
  compared?: boolean;
  /** What the last measure was of. */
  lastOwner?: Thing;
  /** Two solids, in the order of the last clause that named both. */
  pair?: readonly Thing[];
  /** Set where it is in doubt which base of a frustum is its top, or which face a solid stands on. */
  upturned?: boolean;
  /** A solid and what a plane parallel to its base has cut it into. */
  pieces?: Record<'whole' | 'frustum' | 'tip', SolidSpec>;
  /** Set where 其 may mean any of several solids, until one is named. */
  isTopicUnclear?: boolean;
  /** Set from the rolling of a sector until it is named again, since 半径 may be its own or the cone's. */
  isRolled?: boolean;
  /** The first face that was called 底面. */
  base?: Thing;
  /** Set once unlettered parts were taken in some order. A second list could then be matched to them wrongly. */
  ordered?: boolean;
  /** What a sphere is that the rest of this statement names. */
  awaited?: Ball;
  /** What the statement in hand describes, where that stands before its noun. */
  described?: Thing;
  helpers: number;
}

export const NOTHING_SAID: Said = {
  conditions: [],
  questions: [],
  points: [],
  segments: [],
  polygons: [],
  topics: [],
  subject: [],
  owners: [],
  letters: {},
  mood: 'given',
  helpers: 0,
};

function renamed<Data>(data: Data, from: PointId, to: PointId): Data {
  if (data === from) return to as Data;
  if (Array.isArray(data)) return data.map((item) => renamed(item, from, to)) as Data;
  if (!data || Object.getPrototypeOf(data) !== Object.prototype) return data;
  const copy = { ...data };
  for (const key in copy) if (key !== 'name') copy[key] = renamed(copy[key], from, to);
  return copy;
}

export const alike = (a: { kind: string }, b: { kind: string }) =>
  a === b || (a.kind === b.kind && JSON.stringify(a) === JSON.stringify(b));

/** The reading of one clause, on top of what was said before it. */
export class Context {
  said: Said;
  /** The solids that this clause has spoken of, in order. */
  readonly named: Thing[] = [];

  constructor(
    readonly survey: Survey,
    before: Said,
    readonly span: Span,
  ) {
    this.said = { ...before };
  }

  get conditions(): Condition[] {
    return this.said.conditions.map(({ condition }) => condition);
  }

  /** The solids that were introduced, the likeliest topic first. */
  get solids(): SolidSpec[] {
    return this.said.topics.flatMap((topic) => (topic.kind === 'solid' ? topic.spec : []));
  }

  add(...conditions: Condition[]): void {
    for (const condition of conditions) {
      const isRepeated = this.said.conditions.some((stated) => alike(stated.condition, condition));
      if (isRepeated && this.said.mood !== 'toProve') continue;
      this.said.conditions = [...this.said.conditions, { condition, span: this.span }];
      this.said.points = [...this.said.points, ...pointsIn(condition).filter((id) => !this.knows(id))];
    }
  }

  /** All that a polygon has been said to be. */
  shapesOf(corners: readonly PointId[]): Shape[] {
    return this.conditions.flatMap((each) => (each.kind === 'shape' && sameSet(each.of, corners) ? each.shape : []));
  }

  knows(id: PointId): boolean {
    return this.said.points.includes(id);
  }

  /** A point that the text gives no letter. */
  helper(letter: string): PointId {
    const isTaken = this.knows(`_${letter}`) || this.survey.capitals.has(letter);
    return `_${letter}${isTaken ? ++this.said.helpers : ''}`;
  }

  rename(from: PointId, to: PointId): void {
    this.said = renamed(this.said, from, to);
  }

  define(letter: string, thing: Thing): void {
    this.said.letters = { ...this.said.letters, [letter]: thing };
  }

  speakOf<Topic extends Thing>(topic: Topic): Topic {
    this.said.topics = [topic, ...this.said.topics.filter((other) => !alike(other, topic))];
    return topic;
  }

  /** Notes solids that this clause speaks of. */
  name(solids: readonly Thing[]): void {
    const { named } = this;
    named.push(...solids.filter((solid) => !named.some((other) => alike(solid, other))));
    if (named.length === 2) this.said.pair = [...named];
  }

  /** Notes a line or a plane for the figure to show. */
  mention(ids: PointId[]): void {
    if (ids.length === 2) this.said.segments = [...this.said.segments, [ids[0], ids[1]]];
    else if (ids.length > 2) this.said.polygons = [...this.said.polygons, ids];
  }
}
