/** What a problem states, without its words. Scenes store these as JSON, so a kind or field is never changed or dropped. */
import type { PointId } from '../model/types';

/*
 * A point's id is its letter: `A`, `A1`, `B′`. It exists by being mentioned. An id that begins with `_` is a helper
 * that the figure does not show, such as `_D`, the place of D before a fold. It is written without the `_`.
 */

export type Pair = [PointId, PointId];

/** A point, a line (two points) or a plane (three or more). Naming a plane by more than three says that they lie in it. */
export type Flat = PointId[];

export type PolyhedronSpec =
  /** `equilateral` is regular with all edges equal. A tetrahedron is a pyramid on three points. */
  | { kind: 'pyramid'; apex: PointId; base: PointId[]; form?: 'regular' | 'equilateral' }
  | {
      kind: 'prism';
      base: PointId[];
      top: PointId[];
      form?: 'right' | 'regular' | 'box' | 'cube' | 'parallelepiped';
    }
  | { kind: 'frustum'; base: PointId[]; top: PointId[]; form?: 'regular' }
  /** Without `faces` it is drawn as the convex hull, and has a volume and an area only if no other faces are plausible. */
  | { kind: 'polyhedron'; vertices: PointId[]; faces?: PointId[][] };

/** `centre` and `top` are the centres of the bases. Radii and heights are unknowns that other conditions fix. */
export type RoundSpec =
  | { kind: 'cone'; apex: PointId; centre: PointId }
  | { kind: 'cylinder' | 'coneFrustum'; centre: PointId; top: PointId }
  | { kind: 'sphere'; centre: PointId };

export type SolidSpec = PolyhedronSpec | RoundSpec;

/** A pyramid, prism or frustum. */
export type BasedSpec = Extract<SolidSpec, { base: PointId[] }>;

export const SOLID_MEASURES = [
  'volume',
  'surfaceArea',
  'lateralArea',
  'baseArea',
  'topArea',
  'height',
  /** A round solid's generatrix, or the height of the first side face. */
  'slantHeight',
  /** Of a round solid, the circumference. */
  'basePerimeter',
  'topPerimeter',
  'edgeSum',
  /** Of a sphere, or of the lower base. */
  'radius',
  'topRadius',
  /** Of the unrolled side. */
  'sectorAngleDeg',
  /** Between a generatrix and the base. */
  'slantAngleDeg',
  /** Between the two generatrices of an axial section. */
  'apexAngleDeg',
  'axialArea',
  'circumradius',
  'circumsphereArea',
  'circumsphereVolume',
  /** Of the sphere that touches every face. */
  'inradius',
  'insphereArea',
  'insphereVolume',
] as const;
export type SolidMeasure = (typeof SOLID_MEASURES)[number];

/** A sum of multiples of vectors. No parts make the zero vector. */
export type VectorSum = { from: PointId; to: PointId; times?: Term }[];

/** A quantity: one side of an equation, or what a question asks for. Every angle is in degrees. */
export type Term =
  /** A decimal or a fraction, perhaps negative: `2`, `0.5`, `-1/3`. `termOf` writes any other number. */
  | string
  | { kind: 'pi' }
  /** An unknown such as a or λ. */
  | { kind: 'letter'; name: string }
  | { kind: 'sum' | 'product'; of: Term[] }
  | { kind: 'difference' | 'quotient'; of: [Term, Term] }
  | { kind: 'sqrt' | 'cbrt' | 'square' | 'abs' | 'cos' | 'sin' | 'tan'; of: Term }
  | { kind: 'length'; of: Pair }
  /** ∠ABC, from 0° to 180°. */
  | { kind: 'angle'; of: [PointId, PointId, PointId] }
  /** Between lines and planes in any order, from 0° to 90°. */
  | { kind: 'angleBetween'; of: [Flat, Flat] }
  /** P-AB-Q, from 0° to 180°. */
  | { kind: 'dihedral'; of: [PointId, PointId, PointId, PointId] }
  /** Between points, lines and planes in any order. A line or plane has one from a plane only if it is parallel. */
  | { kind: 'distance'; of: [Flat, Flat] }
  /** Of a polygon. `circleRadius` is that of the circle through its corners. */
  | { kind: 'area' | 'perimeter' | 'circleRadius'; of: PointId[] }
  /** Of the figure's first solid, or of any other on its points, such as the pyramid A-BCE. */
  | { kind: 'measure'; name: SolidMeasure; of?: SolidSpec }
  | { kind: 'dot' | 'vectorAngle'; of: [VectorSum, VectorSum] }
  | { kind: 'norm'; of: VectorSum };

export const SHAPES = [
  /** Only plane and convex, as all the others are too. */
  'polygon',
  'regular',
  'square',
  'rectangle',
  'rhombus',
  'parallelogram',
  'trapezoid',
  'rightTrapezoid',
  'isoscelesTrapezoid',
  'equilateralTriangle',
  'isoscelesTriangle',
  'rightTriangle',
  'isoscelesRightTriangle',
] as const;
export type Shape = (typeof SHAPES)[number];

export const CENTRES = ['centroid', 'circumcentre', 'incentre', 'orthocentre'] as const;

/** A statement about points. It can be given as a condition, or be tested in a figure. */
export type Claim =
  /** `at` is a triangle's right angle or apex. What a shape leaves open, such as which sides are parallel, is tried each way. */
  | { kind: 'shape'; shape: Shape; of: PointId[]; at?: PointId }
  /** Between lines and planes in any order. Parallel things have no point in common. */
  | { kind: 'perpendicular' | 'parallel'; of: [Flat, Flat] }
  | { kind: 'coplanar' | 'collinear'; of: PointId[] }
  /**
   * Between two points; on their line; on its extension past the second; in a plane; inside a polygon; on the circle
   * through three points; off a line or plane.
   */
  | {
      kind: 'on';
      point: PointId;
      place: 'segment' | 'line' | 'extension' | 'plane' | 'inside' | 'circle' | 'off';
      of: PointId[];
    }
  /** On the rim of the round solid's base that has this centre, or on the sphere that has. */
  | { kind: 'onRim' | 'onSphere'; point: PointId; centre: PointId }
  /** The share of the way from one point to another. A midpoint has `1/2`. */
  | { kind: 'division'; point: PointId; from: PointId; to: PointId; share: Term }
  /** The mean of the points, unless `which` names another centre of a triangle. */
  | { kind: 'centre'; point: PointId; of: PointId[]; which?: (typeof CENTRES)[number] }
  /** On the perpendicular to a polygon through the mean of its corners. */
  | { kind: 'aboveCentre'; point: PointId; of: PointId[] }
  /** Of a line with a line or a plane. */
  | { kind: 'intersection'; point: PointId; line: Pair; with: Flat }
  | { kind: 'foot'; point: PointId; from: PointId; on: Flat }
  /** Of a plane, or of a line in a plane with both points. */
  | { kind: 'sameSide' | 'oppositeSides'; points: Pair; of: Flat }
  /** All are equal: PA = AB = 2. */
  | { kind: 'equal'; of: Term[] }
  /** AB : AD : AA₁ = 1 : 2 : 4. */
  | { kind: 'ratio'; of: Term[]; to: Term[] }
  /** Each is less than the next, or at most the next: 0 < λ < 1. An acute angle is less than `90`. */
  | { kind: 'less' | 'atMost'; of: Term[] }
  | { kind: 'equalVectors'; of: [VectorSum, VectorSum] };

/**
 * A plane figure, part of which is turned out of its plane about a line. `flat` is its outline before the fold, corner by
 * corner. `turned` pairs each point that moves with where it goes: `['A', 'P']`, or `['_D', 'D']` where the letter is
 * kept. What is said of the plane figure is said of the first of each pair. Several folds turn to the same side.
 */
export interface Fold {
  kind: 'fold';
  flat: PointId[];
  about: Pair;
  turned: Pair[];
}

/** The first solid in a list is the figure's body. With none, the body is the convex hull of the points. */
export type Condition = SolidSpec | Fold | Claim;

/** Where a figure's points and unknowns were. The same conditions and seed give the same figure again. */
export interface Seed {
  points: Record<PointId, [number, number, number]>;
  unknowns: Record<string, number>;
}

export const MOST_POINTS = 40;
export const MOST_CONDITIONS = 80;
