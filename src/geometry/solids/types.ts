import type { Exact } from '../../exact/Exact';
import type { Parts, Pose } from '../../figure/types';
import type { TextKey } from '../../locales/keys';
import type { ExactVector } from '../ExactVector';

/** Exact sizes by their keys, such as r and h. */
export type Sizes = Readonly<Record<string, Exact>>;

/** The part of a surface that an area formula counts. The top of a prism or cylinder is a base too. */
export type Region = 'base' | 'side';

export interface Face {
  /** Names of vertices, anticlockwise as seen from outside. */
  corners: string[];
  region: Region;
}

export interface Polyhedron {
  kind: 'polyhedron';
  vertices: Record<string, ExactVector>;
  /** The bottom face comes first. */
  faces: Face[];
  edges: [string, string][];
}

/** Cylinder and cone stand on the origin; sphere and torus are centred on it. Every axis is z. */
export type Shape =
  | Polyhedron
  | { kind: 'cylinder'; r: Exact; h: Exact }
  | { kind: 'cone'; r: Exact; h: Exact }
  | { kind: 'sphere'; r: Exact }
  | { kind: 'torus'; R: Exact; r: Exact };

/** One row of the formula card. */
export interface Formula {
  key: string;
  name: TextKey;
  /** The general formula in notation's source form, `V = a^3`. Its letters are sizes, or other measures' symbols. */
  formula: string;
  value: Exact;
  unit?: 'degree';
  /** The faces that light up when the row is chosen. */
  lit?: readonly Region[];
  /** The lines that show the quantity in the figure when the row is chosen. */
  mark?: () => Partial<Parts>;
}

export interface SizeField {
  key: string;
  name: TextKey;
  /** The text that the field starts with. */
  initial: string;
  /** The two points of `Solid.points` or `Solid.guides` between which this size is measured. */
  between: [string, string];
  /** For a pyramid's or cone's height: a point of the base, which makes the right angle at its foot. */
  acrossBase?: string;
}

export interface SolidBody {
  shape: Shape;
  /** Named points that tools may pick: the vertices, or a round solid's centres, poles and quarter points. */
  points: Record<string, ExactVector>;
  /** Unlettered points that marks run to. */
  guides?: Record<string, ExactVector>;
  /** The points that the plain figure letters. */
  lettered: string[];
}

/** One kind of solid. */
export interface SolidKind {
  name: TextKey;
  /** How the textbook names it by its points, in notation's source form: `P-ABCD`. */
  title: string;
  fields: SizeField[];
  pose: Pose;
  /** Why sizes that are each legal do not fit together. */
  conflict?(sizes: Sizes): TextKey | null;
  body(sizes: Sizes): SolidBody;
  /** Marks ask for the body only when they are drawn. */
  measures(sizes: Sizes, body: () => SolidBody): Formula[];
}
