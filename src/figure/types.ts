import type { Quaternion, Vector3 } from 'three';
import type { TextKey } from '../locales/keys';
import type { Expr } from '../notation/expr';
import type { Fill, Tone } from '../theme/theme';

/** A part that can be tapped and lit. */
export interface Tagged {
  /** What it is, and then the groups that it belongs to. */
  tags?: readonly string[];
}

/** A closed polyhedron. Corners run anticlockwise as seen from outside. */
export interface PolyhedronSurface {
  kind: 'polyhedron';
  faces: { corners: Vector3[]; fill: Fill }[];
}

/** One flat, opaque face of an opened solid. Corners run anticlockwise as seen from outside. */
export interface Panel extends Tagged {
  kind: 'panel';
  corners: Vector3[];
  fill: Fill;
  insideFill: Fill;
}

/**
 * A bent opaque sheet, as small convex facets that index `points` anticlockwise from outside. It is shaded smoothly
 * from `normals`, and its outline for each view is found for it. Keep one `facets` array for all moments of a motion.
 */
export interface Sheet extends Tagged {
  kind: 'sheet';
  points: Vector3[];
  normals: Vector3[];
  facets: readonly (readonly number[])[];
  fill: Fill;
  insideFill: Fill;
}

/** A closed cylinder or cone whose base is centred on the origin, with its axis along z. */
export interface RevolvedSurface {
  kind: 'revolved';
  baseRadius: number;
  topRadius: number;
  height: number;
  sideFill: Fill;
  baseFill: Fill;
  topFill: Fill;
}

export interface SphereSurface {
  kind: 'sphere';
  center: Vector3;
  radius: number;
  fill: Fill;
}

/** A torus around the z axis, centred on the origin. */
export interface TorusSurface {
  kind: 'torus';
  ringRadius: number;
  tubeRadius: number;
  fill: Fill;
}

/** Translucent polygons that hide nothing, such as a cutting plane or a section. */
export interface TranslucentPolygons {
  kind: 'translucentPolygons';
  polygons: Vector3[][];
  fill: Fill;
}

/** A translucent sphere that hides nothing. Its outline for each view is found for it. */
export interface TranslucentSphere {
  kind: 'translucentSphere';
  center: Vector3;
  radius: number;
  fill: Fill;
  tone: Tone;
}

/** A figure holds either one closed solid, or panels and sheets; translucent surfaces go with both. */
export type Surface =
  | PolyhedronSurface
  | Panel
  | Sheet
  | RevolvedSurface
  | SphereSurface
  | TorusSurface
  | TranslucentPolygons
  | TranslucentSphere;

/** A line through its points. It is dashed wherever a surface hides it. */
export interface Line extends Tagged {
  points: Vector3[];
  tone: Tone;
  /** For a smooth line, the point at u in 0..1, of which `points` are evenly spaced samples. */
  curve?: (u: number) => Vector3;
  /** The ends of an edge of the solid, or a rim's centre: what the figure's description calls the line. */
  name?: readonly string[];
  /** Leaves hidden parts out, for marks painted on a face. */
  omitHidden?: boolean;
  /** True for a symbol such as an angle's mark, which is never dashed. */
  sign?: boolean;
}

export interface Dot {
  at: Vector3;
  tone: Tone;
  /** Its radius as a multiple of the usual. */
  size?: number;
}

/** Notation that stands nearer to its own point or line than to any other, or else has a leader line to it. */
export interface Label extends Tagged {
  /** Unique in the figure, and the same from one frame to the next. */
  id: string;
  at: Vector3;
  /** The points of the line that it measures, which passes through `at`. The label may move along it. */
  along?: readonly Vector3[];
  text: Expr;
  tone: Tone;
  /** The label switch hides the names of points, and leaves values. */
  role: 'name' | 'value';
  /** A point that the label keeps away from where it has a choice. The frame's centre by default. */
  awayFrom?: Vector3;
}

/** What the camera fits into the canvas. */
export interface Frame {
  center: Vector3;
  radius: number;
  /** Where given, these points are kept in view, and `radius` may be too small to hold them. */
  hull?: readonly Vector3[];
}

export interface Parts {
  surfaces: Surface[];
  lines: Line[];
  dots: Dot[];
  labels: Label[];
}

/** Everything that is drawn, in three dimensions, before any camera sees it. */
export interface Figure extends Parts {
  frame: Frame;
}

/** The textbook's view of a figure, in degrees. Azimuth 0 looks from +x, and −90 from −y. */
export interface Pose {
  azimuth: number;
  elevation: number;
  /** The azimuth that faces the front squarely, for the oblique drawing. Absent where the figure is round. */
  front?: number;
}

/** A figure, still or moving. The screen, the scrubber and the GIF all sample it. */
export interface FigureAnimation {
  /** The figure at t in 0..1. */
  at(t: number): Figure;
  pose: Pose;
  motion?: {
    seconds: number;
    /** The times between 0 and 1, in order, at which one step ends and the next begins. */
    stops?: readonly number[];
    /** True where it starts flat and folds up. Other motions unfold. */
    folds?: boolean;
    /** What the player calls playing and going back, where the motion is no folding. */
    verbs?: { play: TextKey; back: TextKey };
    /** The orientation that the camera turns to by t = 1, unless the user has taken it over. */
    endView?: Quaternion;
    /** The times between which it turns. By default it waits until the figure has begun to open. */
    turning?: readonly [number, number];
  };
}
