import { MathUtils, ShapeUtils, Vector2, Vector3 } from 'three';

import { frameAround } from '../../figure/compose';
import { nameLabel, segment } from '../../figure/parts';
import type { FigureAnimation, Panel } from '../../figure/types';
import type { Names, PointId } from '../model/types';
import { around } from '../space/polygon';
import { isHelper, nameOf } from './mentions';
import type { Solution } from './Solution';
import type { Fold } from './types';

const SECONDS = 2;
/** Higher than a solid is seen from, so that the plane figure's shape shows. */
const ELEVATION = 32;
/** A point nearer than this share of the crease's length to it, or to the ground, lies there. */
const TOUCHING = 1e-6;

interface Crease {
  ends: Vector3[];
  near: number;
  /** A point's distance from the crease, which is positive on the side of the flap. */
  sideOf(point: Vector3): number;
  turn(point: Vector3, share: number): Vector3;
}

function creaseOf({ about, turned: [[from, to]] }: Fold, placeOf: (id: PointId) => Vector3): Crease {
  const ends = about.map(placeOf);
  const axis = ends[1].clone().sub(ends[0]).normalize();
  const [before, after] = [from, to].map((id) => placeOf(id).sub(ends[0]).projectOnPlane(axis).normalize());
  const angle = Math.atan2(before.clone().cross(after).dot(axis), before.dot(after));
  return {
    ends,
    near: TOUCHING * ends[0].distanceTo(ends[1]),
    sideOf: (point) => before.dot(point) - before.dot(ends[0]),
    turn: (point, share) =>
      point
        .clone()
        .sub(ends[0])
        .applyAxisAngle(axis, angle * share)
        .add(ends[0]),
  };
}

/** A polygon's corners, and the points where its sides cross a crease. */
const withCrossings = (corners: readonly Vector3[], { sideOf, near }: Crease): Vector3[] =>
  around(corners).flatMap(([from, to]) => {
    const [a, b] = [sideOf(from), sideOf(to)];
    return Math.min(a, b) < -near && Math.max(a, b) > near ? [from, from.clone().lerp(to, a / (a - b))] : from;
  });

/** The convex pieces of an outline, none of which lies across a crease. */
function piecesOf(outline: readonly Vector3[], creases: readonly Crease[]): Vector3[][] {
  const contour = outline.map(({ x, y }) => new Vector2(x, y));
  const triangles = ShapeUtils.triangulateShape(contour, []).map((indexes) => indexes.map((i) => outline[i]));
  const cut = (piece: Vector3[], crease: Crease) =>
    [-1, 1].map((side) => withCrossings(piece, crease).filter((corner) => side * crease.sideOf(corner) > -crease.near));
  return creases.reduce(
    (pieces, crease) => pieces.flatMap((piece) => cut(piece, crease)).filter((piece) => piece.length > 2),
    triangles,
  );
}

/** The plane figure folding up into its place in the solution. Null if the conditions have no fold. */
export function foldAnimation(solution: Solution, names: Names = {}): FigureAnimation | null {
  const folds = solution.conditions.filter((condition) => condition.kind === 'fold');
  if (folds.length === 0) return null;
  const placeOf = (id: PointId) => new Vector3(...solution.seed.points[id]);
  const creases = folds.map((fold) => creaseOf(fold, placeOf));
  const corners = folds[0].flat.map(placeOf);
  const pieces = piecesOf(corners, creases).map((piece) => (ShapeUtils.isClockWise(piece) ? piece : piece.reverse()));
  const outline = creases.reduce(withCrossings, corners);
  const moved = (point: Vector3, share: number) =>
    creases.find(({ sideOf, near }) => sideOf(point) > near)?.turn(point, share) ?? point;

  const images = new Map(folds.flatMap(({ turned }) => turned));
  const lettered = [...new Set(folds.flatMap(({ flat, about }) => [...flat, ...about, ...images.keys()]))].filter(
    (id) => !isHelper(id) || images.has(id),
  );
  const frame = frameAround([0, 0.5, 1].flatMap((share) => outline.map((point) => moved(point, share))));

  function at(t: number) {
    const share = MathUtils.smoothstep(t, 0, 1);
    const place = (point: Vector3) => moved(point, share);
    // A point takes its new letter on arriving, and two that arrive at one place share it.
    const arrived = (id: PointId) => (t === 1 && images.get(id)) || id;
    const labels = lettered
      .filter((id, i) => lettered.findIndex((other) => arrived(other) === arrived(id)) === i)
      .map((id) => ({ ...nameLabel(nameOf(arrived(id), names), place(placeOf(id))), id }));
    const surfaces = pieces.map((piece): Panel => ({
      kind: 'panel',
      corners: piece.map(place),
      fill: 'face',
      insideFill: 'inside',
    }));
    const lines = [
      ...around(outline.map(place)).map(([from, to]) => segment(from, to, 'edge')),
      ...creases.map(({ ends }) => segment(ends[0], ends[1], 'accent')),
    ];
    return { surfaces, lines, dots: [], labels, frame };
  }

  return { at, pose: { ...solution.model.pose, elevation: ELEVATION }, motion: { seconds: SECONDS, folds: true } };
}
