import type { Vector3 } from 'three';

import type { Line } from '../../figure/types';

export type PolygonShape =
  | 'equilateralTriangle'
  | 'isoscelesTriangle'
  | 'triangle'
  | 'square'
  | 'rectangle'
  | 'rhombus'
  | 'parallelogram'
  | 'isoscelesTrapezoid'
  | 'trapezoid'
  | 'quadrilateral'
  | 'regularPentagon'
  | 'pentagon'
  | 'regularHexagon'
  | 'hexagon'
  | 'heptagon'
  | 'octagon'
  | 'nonagon'
  | 'decagon'
  | 'polygon'
  | 'concavePolygon'
  | 'polygons';

export type ConicShape = 'circle' | 'ellipse' | 'partOfEllipse' | 'parabola' | 'hyperbola';

export type TorusShape =
  'annulus' | 'twoCircles' | 'crossingCircles' | 'figureEight' | 'pieceWithHole' | 'onePiece' | 'twoPieces';

export type SectionShape = PolygonShape | ConicShape | TorusShape;

/** A section in doubles: what is drawn, and what a drag reads out. */
export interface Cut {
  shape: SectionShape;
  area: number;
  /** Known for polygons. */
  perimeter?: number;
  remark?: 'face' | 'axial' | 'greatCircle';
  outline: Line[];
  /** Convex polygons that tile the section. */
  tiles: Vector3[][];
}

/** Doubles that differ by less than this share of their size count as equal. */
export const TOLERANCE = 1e-9;
