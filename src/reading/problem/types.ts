/** What the reader makes of a problem's text. */
import type { Real } from '../../exact/Real';
import type { Claim, Condition, Pair, Term } from '../../geometry/conditions/types';
import type { MeasureKind } from '../../geometry/measures/kinds';
import type { PointId } from '../../geometry/model/types';
import type { SphereKind } from '../../geometry/spheres/findSphere';
import type { Expr } from '../../notation/expr';
import type { Phrase, Result } from '../../notation/phrase';
import type { Span } from './text/Traced';

export type { Span };

export const MAX_PROBLEM_LENGTH = 2000;

/** What the user has changed without touching the text. It is plain JSON. */
export interface Amendments {
  /** The clauses to pass over, each by the start of its span. */
  aside?: readonly number[];
}

/** Kinds of problem that the app does not answer. */
export type OutOfReach = 'extremum' | 'wordProblem' | 'threeViews' | 'noNumber';

export interface Clause {
  span: Span;
  /** `idle` says nothing about the figure, as 如图 does. */
  role: 'condition' | 'question' | 'idle' | 'unread' | 'aside';
}

export interface Stated {
  condition: Condition;
  /** The words that it came from. An added condition has none. */
  span?: Span;
}

/** Where a question is worked out, with the points in the order in which that tool picks them. */
export type Working =
  | { tool: 'measure'; kind: MeasureKind; picks: PointId[]; asked?: 'cos' | 'sin' | 'tan' }
  | { tool: 'spheres'; kind: SphereKind; picks?: PointId[] }
  | { tool: 'viewer' };

export type Asked =
  /** `term` is in `unit`, where the problem has units. An angle's unit is the degree.
   * `position` is set where the text asks where a point is, and the ratio is only one way to say so.
   * `anyUnit` is set where the text has several units and asks for none. */
  | { kind: 'value'; term: Term; unit?: Expr; working?: Working; position?: true; anyUnit?: true }
  /** Of the body's section by the plane through three points. The section tool works it out. */
  | { kind: 'section'; measure: 'area' | 'perimeter'; picks: PointId[]; unit?: Expr }
  /** To be proved. */
  | { kind: 'claim'; claims: Claim[] }
  /** Whether any figure meets the part's conditions. */
  | { kind: 'exists' }
  | { kind: 'outOfReach'; why: OutOfReach }
  | { kind: 'unread' };

export type Question = Asked & { span: Span };

export interface Part {
  /** As the problem numbers it: `(2)`, or `(2)①` for a sub-part or a chosen condition. Empty if it has no number. */
  label: string;
  /** Set where the problem lets one choose among conditions. Each choice is then a part, with the same questions. */
  chosen?: true;
  /** Those of the stem, then its own, then the added ones. */
  conditions: Stated[];
  questions: Question[];
  /** The words from each 若 to the questions that it leads to. It may not be meant for the other questions. */
  suppositions: readonly Span[];
  /** True where the text lets a point be an end of its segment. */
  includesEnds: boolean;
  /** The clauses, its own and the stem's, that were neither understood nor set aside. While there is one, it has no answers. */
  unread: Span[];
  /** What those clauses give away, if anything. */
  outOfReach?: OutOfReach;
  /** The lines and planes that its text and the stem's mention. */
  segments: Pair[];
  polygons: PointId[][];
}

export interface Reading {
  /** In the order of the text. */
  clauses: Clause[];
  /** At least one. */
  parts: Part[];
}

export type Finding =
  /** One value, unless the conditions allow several figures. */
  | { kind: 'value'; values: Real[]; unit?: Expr }
  /** Whether a claim holds, or a figure exists. */
  | { kind: 'verdict'; holds: boolean; says: Phrase };

export type Refusal = 'unread' | 'outOfReach' | 'undetermined' | 'contradictory';
export type Answer = Result<Finding, Refusal>;
