import type { Real } from '../../exact/Real';
import type { TextKey } from '../../locales/keys';
import type { Places } from '../model/bodies';
import type { Region } from '../model/Polyhedron';
import type { Model, PointId, Segment } from '../model/types';

/** Sizes by their keys, such as r and h. */
export type Sizes = Readonly<Record<string, Real>>;

/** A length in the figure. Its points are the model's, or the solid's guides. */
export interface MarkedLength {
  between: Segment;
  /** The right triangle that gives it, with the right angle in the middle. */
  triangle?: readonly [PointId, PointId, PointId];
}

/** One row of the formula card. */
export interface Formula {
  key: string;
  name: TextKey;
  /** In notation's source form. Absent for a length that is called by its ends, such as AC₁. */
  symbol?: string;
  /** The right side in notation's source form, which is both shown and worked out. Its letters are sizes, or symbols. */
  source: string;
  unit?: 'degree';
  /** The faces that light up when the row is chosen. */
  lit?: readonly Region[];
  length?: MarkedLength;
}

export interface SizeField extends MarkedLength {
  key: string;
  /** What formulas call it, where that is not its key. */
  letter?: string;
  name: TextKey;
  /** The text that the field starts with. */
  initial: string;
}

/** One kind of solid. */
export interface SolidKind {
  name: TextKey;
  /** How the textbook names it: groups of points with hyphens between them, as in P-ABCD. */
  title: readonly (readonly PointId[])[];
  fields: readonly SizeField[];
  formulas: readonly Formula[];
  /** Why sizes that are each legal do not fit together. */
  conflict?(sizes: Sizes): TextKey | null;
  model(sizes: Sizes): Model;
  /** Points that only the marks of sizes and formulas run to, by the letters that they get there. */
  guides?(sizes: Sizes, model: Model): Places;
}
