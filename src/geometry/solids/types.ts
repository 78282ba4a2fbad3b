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
  /** Segments that show where the triangle comes from. */
  scaffold?: readonly Segment[];
}

/** A solid of revolution, as the sentences about its plane figure and its axial section call it. */
export type Round = 'cylinder' | 'cone' | 'coneFrustum' | 'sphere' | 'torus';

/** One row of the formula card. */
export interface Formula {
  key: string;
  name: TextKey;
  /** For a field's label, where the name is too long. */
  shortName?: TextKey;
  /** In notation's source form. Absent for a length that is called by its ends, such as AC₁. */
  symbol?: string;
  /** The right side in notation's source form, which is both shown and worked out. Its letters are sizes, or symbols. */
  source: string;
  /** The right side of the lesson's general formula, from which the working starts: Sh. */
  general?: string;
  /** The same where the lesson says it in words. */
  inWords?: TextKey;
  unit?: 'degree';
  /** The keys of the quantities that it is larger than in every solid of the kind. */
  exceeds?: readonly string[];
  /** For a hypotenuse over the height, what the other leg is called. */
  leg?: TextKey;
  /** The faces that light up when the row is chosen. */
  lit?: readonly Region[];
  length?: MarkedLength;
  /** The base whose area it is. */
  face?: 'base' | 'top';
  /** The base whose perimeter it is. */
  rim?: 'base' | 'top';
  /** On the axial section's area: the keys of its other lengths, besides the formula's letters. */
  section?: readonly string[];
}

export interface SizeField extends MarkedLength {
  key: string;
  /** What formulas call it, where that is not its key. */
  letter?: string;
  name: TextKey;
  /** The text that the field starts with. */
  initial: string;
  /** True where the model can also be made with none of it: a frustum without a top is a pyramid. */
  vanishes?: boolean;
}

/** One kind of solid. */
export interface SolidKind {
  name: TextKey;
  /** The number of the base's sides, where that can be chosen. */
  sides?: number;
  round?: Round;
  /** How the textbook names it: groups of points with hyphens between them, as in P-ABCD. */
  title: readonly (readonly PointId[])[];
  fields: readonly SizeField[];
  formulas: readonly Formula[];
  /** What a problem may state besides sizes and the card's rows. */
  otherGivens?: readonly Formula[];
  /** Letters of the general formulas that have no row here, as h has none on a cube's card. */
  implied?: readonly Formula[];
  /** The other solid that it is at these sizes: a frustum with equal bases is a prism. */
  becomes?(sizes: Sizes): TextKey | null;
  /** Why sizes that are each legal do not fit together. */
  conflict?(sizes: Sizes): TextKey | null;
  model(sizes: Sizes): Model;
  /** Points that only the marks of sizes and formulas run to, by the letters that they get there. */
  guides?(sizes: Sizes, model: Model): Places;
}

/** A solid as far as its formulas go. Without `points`, they have their usual letters. */
export interface Sized extends Partial<Pick<Model, 'points'>> {
  kind: SolidKind;
  /** Where it has other givens, their values are here too. */
  sizes: Sizes;
  /** The keys of what is given, unless that is the sizes. */
  givens?: readonly string[];
  /** True if another solid has the same givens. */
  isOneOfSeveral?: boolean;
}
