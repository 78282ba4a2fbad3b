/** Stands the body in the textbook's pose, which leaves the solver no way to slide or turn the whole figure. */
import { cosDegrees, sinDegrees } from '../../../exact/angles';
import { Real } from '../../../exact/Real';
import { minBy } from '../../../figure/minBy';
import type { PointId } from '../../model/types';
import { ONE, ZERO } from '../algebra/Graph';
import { ORIGIN, type Triple } from '../algebra/Space';
import { flatsIn } from '../mentions';
import { cornersOf, isPolyhedron } from '../solids';
import type { BasedSpec, Condition, RoundSpec, Shape } from '../types';
import type { Sketch } from './Sketch';

const EDGE = 2;
const HEIGHT = 2;
/** Bases with nothing special about them, so that a figure suggests no condition that was not given. */
const PLAIN_BASES: Record<number, number[][] | undefined> = {
  3: [[0.75, 1.75]],
  4: [
    [2.25, 1.5],
    [0.25, 2],
  ],
};
/** How far the top of a prism that need not be right is pushed aside. */
const LEAN = [0.5, 0.25];
const RING = { x: 1.1, y: 0.9, radius: 0.8, firstTurn: 3.4, dip: 0.25 };
/** In radians, between the points that start on a rim. No few steps make a half or a whole turn. */
const RIM_STEP = 2.2;
const REGULAR: readonly Shape[] = ['regular', 'square', 'equilateralTriangle'];

/** The corners after the first two. */
function guessedCorners(count: number): number[][] {
  const corners = [[EDGE, 0]];
  for (let i = 1; i < count - 1; i++) {
    const turn = (2 * Math.PI * i) / count;
    corners.push([corners[i - 1][0] + EDGE * Math.cos(turn), corners[i - 1][1] + EDGE * Math.sin(turn)]);
  }
  return PLAIN_BASES[count] ?? corners.slice(1);
}

function isSamePolygon(a: readonly PointId[], b: readonly PointId[]): boolean {
  const gap = (i: number) => Math.abs(b.indexOf(a[i]) - b.indexOf(a[(i + 1) % a.length]));
  return a.length === b.length && a.every((id, i) => b.includes(id) && (gap(i) === 1 || gap(i) === a.length - 1));
}

/** Lays points in z = 0: the first on the origin and the second along x. A known shape needs fewer unknowns. */
function layGround(sketch: Sketch, ids: readonly PointId[], claims: readonly Condition[], corners = ids.length): void {
  const { space, points } = sketch;
  points.set(ids[0], ORIGIN);
  if (ids.length === 1) return;
  const shapes = claims.flatMap((claim) => (claim.kind === 'shape' && isSamePolygon(claim.of, ids) ? claim.shape : []));
  const isConvex = shapes.length > 0;
  const edge = sketch.coordinate(ids[1], 0, EDGE, true);
  const put = (i: number, x: number, y: number) => points.set(ids[i], { x, y, z: ZERO });
  const guesses = guessedCorners(corners);
  const putFree = (i: number) =>
    put(i, sketch.coordinate(ids[i], 0, guesses[i - 2][0]), sketch.coordinate(ids[i], 1, guesses[i - 2][1], isConvex));
  put(1, edge, ZERO);
  if (shapes.some((shape) => REGULAR.includes(shape))) {
    const turn = Real.ratio(360, ids.length);
    const [cos, sin] = [cosDegrees(turn), sinDegrees(turn)];
    let [x, y, sideX, sideY] = [Real.ONE, Real.ZERO, Real.ONE, Real.ZERO];
    for (let i = 2; i < ids.length; i++) {
      // Each side is the last one turned, so that a pentagon has one nested root, which squares away, and not two.
      [sideX, sideY] = [sideX.mul(cos).sub(sideY.mul(sin)), sideX.mul(sin).add(sideY.mul(cos))];
      [x, y] = [x.add(sideX), y.add(sideY)];
      put(i, space.mul(edge, space.constant(x)), space.mul(edge, space.constant(y)));
    }
  } else if (shapes.includes('rectangle') || shapes.includes('rhombus') || shapes.includes('parallelogram')) {
    if (shapes.includes('rectangle')) put(3, ZERO, sketch.coordinate(ids[3], 1, guesses[0][1], true));
    else putFree(3);
    points.set(ids[2], space.plus(sketch.point(ids[1]), sketch.point(ids[3])));
  } else for (let i = 2; i < ids.length; i++) putFree(i);
}

/** Puts a pyramid's apex, or the top of a prism or frustum, over a base that lies on the ground. */
function raise(sketch: Sketch, solid: BasedSpec, claims: readonly Condition[]) {
  const { space, points } = sketch;
  const { base } = solid;
  const corners = base.map((id) => sketch.point(id));
  const upper = solid.kind === 'pyramid' ? [solid.apex] : solid.top;
  const guesses = guessedCorners(base.length);
  const middle = [EDGE / 2, guesses.reduce((sum, [, y]) => sum + y, 0) / base.length];
  const isFrustum = solid.kind === 'frustum';
  const z = sketch.coordinate(upper[0], 2, Math.max(HEIGHT, 2 * middle[1]) * (isFrustum ? 0.75 : 1), true);
  const scale = isFrustum
    ? sketch.unknown({ name: 'taper', kind: 'number', guess: 0.5, range: [0.2, 1.6], positive: true })
    : ONE;
  const spokes = upper.map((_, i) => space.scaled(corners[i], scale));

  /** Where a claim puts the first upper point, as seen from above. */
  function planOf(claim: Condition): Triple | undefined {
    if (claim.kind === 'aboveCentre' && claim.point === upper[0] && isSamePolygon(claim.of, base)) {
      return space.mean(corners);
    }
    if (claim.kind === 'frustum' && claim === solid && claim.form)
      return space.arrow(space.mean(spokes), space.mean(corners));
    if (claim.kind !== 'perpendicular') return undefined;
    const [line, plane] = [...claim.of].sort((a, b) => a.length - b.length);
    const [high, low] = [upper.findIndex((id) => line.includes(id)), base.findIndex((id) => line.includes(id))];
    const isUpright = line.length === 2 && plane.length > 2 && plane.every((id) => base.includes(id));
    return isUpright && high >= 0 && low >= 0 ? space.arrow(spokes[high], corners[low]) : undefined;
  }

  const guess = solid.kind === 'prism' ? LEAN : middle.map((each) => (isFrustum ? each / 2 : each));
  const { x, y } = claims.map(planOf).find(Boolean) ?? {
    x: sketch.coordinate(upper[0], 0, guess[0]),
    y: sketch.coordinate(upper[0], 1, guess[1]),
  };
  upper.forEach((id, i) => points.set(id, space.plus({ x, y, z }, spokes[i])));
}

/** The axis is z. The first point on a rim is at the left, which is where a diameter AB begins. */
function standRound(sketch: Sketch, solid: RoundSpec, claims: readonly Condition[]): void {
  const { space, points } = sketch;
  const centres = cornersOf(solid);
  const radii = sketch.radiiOf(solid);
  const heights = [ZERO, sketch.coordinate(centres[1], 2, HEIGHT, true)];
  centres.forEach((id, i) => points.set(id, { ...ORIGIN, z: heights[i] }));
  let count = 0;
  for (const claim of claims) {
    if (claim.kind !== 'onRim' || !centres.includes(claim.centre) || points.has(claim.point)) continue;
    const { point } = claim;
    const rim = centres.indexOf(claim.centre);
    const turn = Math.PI - RIM_STEP * count;
    points.set(point, {
      x: count ? sketch.coordinate(point, 0, Math.cos(turn)) : space.sub(ZERO, radii[rim]),
      y: count ? sketch.coordinate(point, 1, Math.sin(turn)) : ZERO,
      z: heights[rim],
    });
    count++;
  }
}

/** The plane that a figure with no base stands on: the one named most often, and of those the first in the alphabet. */
function groundOf(claims: readonly Condition[], free: readonly PointId[]): readonly PointId[] | undefined {
  const planes = claims
    .filter(({ kind }) => kind === 'shape' || kind === 'perpendicular' || kind === 'parallel')
    .flatMap(flatsIn)
    .filter((flat) => flat.length > 2 && flat.every((id) => free.includes(id)));
  const rank = (flat: readonly PointId[]) => [...[...flat].sort(), '~'].join(' ');
  const ranks = planes.map(rank).sort();
  const mostNamed = minBy(ranks, (each) => ranks.indexOf(each) - ranks.lastIndexOf(each));
  return planes.find((flat) => rank(flat) === mostNamed);
}

/** Starts free vertices on a ring over the ground, the first at the left. It is uneven, so that it seems to be no face. */
function hover(sketch: Sketch, ids: readonly PointId[]): void {
  const radius = ids.length > 1 ? RING.radius : 0;
  ids.forEach((id, i) => {
    const turn = RING.firstTurn + (2 * Math.PI * i) / ids.length;
    sketch.setLoose(id, [
      RING.x + radius * Math.cos(turn),
      RING.y + radius * Math.sin(turn),
      HEIGHT - (i % 2) * RING.dip,
    ]);
  });
}

/** `claims` holds the conditions and what their solids imply, and `free` the points that nothing constructs. */
export function pose(sketch: Sketch, claims: readonly Condition[], free: readonly PointId[]): void {
  const { body } = sketch;
  const fold = claims.find((claim) => claim.kind === 'fold');
  if (fold) return layGround(sketch, fold.flat, claims);
  if (body && !isPolyhedron(body) && body.kind !== 'sphere') return standRound(sketch, body, claims);
  // A sphere has no pose of its own, so it takes that of what is in it.
  const standing = claims.find(isPolyhedron);
  if (standing && standing.kind !== 'polyhedron') {
    layGround(sketch, standing.base, claims);
    return raise(sketch, standing, claims);
  }
  const centreLast = body?.kind === 'sphere' ? [...free.filter((id) => id !== body.centre), body.centre] : free;
  const ground = groundOf(claims, centreLast);
  // Most polyhedra that are named by their vertices stand on the first four, so the fourth starts on the ground too.
  const isOnFour = !ground && standing !== undefined && free.length > 4;
  layGround(sketch, ground ?? centreLast.slice(0, 3), claims, isOnFour ? 4 : undefined);
  if (isOnFour) sketch.setLoose(centreLast[3], [...guessedCorners(4)[1], 0]);
  const rest = standing?.vertices.filter((id) => free.includes(id) && !sketch.points.has(id)) ?? [];
  hover(sketch, rest);
}
