import { MathUtils, Vector3 } from 'three';

import { Real } from '../../exact/Real';
import { joinParts, viewFrom } from '../../figure/compose';
import { lengthLabel, segment } from '../../figure/parts';
import type { Line, Parts, Sheet } from '../../figure/types';
import { math } from '../../notation/math';
import type { Region } from '../model/Polyhedron';
import type { Model } from '../model/types';
import { drop, reach } from './bending';
import { progress, type Span } from './hinges';
import { fillsOf, type Unfolding } from './opening';
import { ON_SURFACE, passengersOf } from './passengers';

export const GORE_COUNTS = [6, 12, 24] as const;
export type GoreCount = (typeof GORE_COUNTS)[number];
export const DEFAULT_GORES: GoreCount = 12;

/** Facets around the equator. */
const COLUMNS = 24;
/** Facets from pole to pole. The most gores have fewer, so that hiding all their edges still fits in a frame. */
const ROWS: Record<GoreCount, number> = { 6: 12, 12: 12, 24: 10 };

const PEEL: Span = [0, 0.45];
const UNROLL: Span = [PEEL[1], 1];

export const GORE_STOPS = [PEEL[1]];

/** A gore's points are its south pole, its north pole, and then each of its meridians from south to north. */
function goreMesh(gores: number, rows: number) {
  const columns = COLUMNS / gores;
  const size = 2 + (columns + 1) * (rows - 1);
  const index = (gore: number, column: number, row: number) =>
    gore * size + (row === 0 ? 0 : row === rows ? 1 : 1 + column * (rows - 1) + row);
  const facets: number[][] = [];
  const edges: number[][] = [];
  const equator = [index(0, 0, rows / 2)];
  for (let gore = 0; gore < gores; gore++) {
    for (let column = 0; column < columns; column++) {
      for (let row = 0; row < rows; row++) {
        const west = (step: number) => index(gore, column, row + step);
        const east = (step: number) => index(gore, column + 1, row + step);
        facets.push([...new Set([west(0), east(0), east(1), west(1)])]);
      }
      equator.push(index(gore, column + 1, rows / 2));
    }
    for (const column of [0, columns])
      edges.push(Array.from({ length: rows + 1 }, (_, row) => index(gore, column, row)));
  }
  return { columns, facets, edges, equator };
}

/** The shares left at time t of the curvature of the meridians and of the parallels. */
const curvaturesAt = (t: number) => ({ curl: 1 - progress(t, PEEL), bend: 1 - progress(t, UNROLL) });

/**
 * A place on a gore that faces −y and has the middle of its equator at the origin. Each parallel keeps its length and
 * its distance along the middle meridian, so the flat gore has the area of the curved one.
 */
function onGore(r: number, latitude: number, turn: number, t: number): { point: Vector3; normal: Vector3 } {
  const { curl, bend } = curvaturesAt(t);
  const parallel = r * Math.cos(latitude);
  const level = Math.cos(latitude * curl);
  return {
    point: new Vector3(
      parallel * reach(turn, bend),
      parallel * drop(turn, bend) + r * drop(latitude, curl),
      r * reach(latitude, curl),
    ),
    normal: new Vector3(level * Math.sin(turn * bend), -level * Math.cos(turn * bend), Math.sin(latitude * curl)),
  };
}

/** What takes that gore's points and normals to the gore whose middle is at `turn` from the front. */
function alongEquator(r: number, turn: number, t: number) {
  const { bend } = curvaturesAt(t);
  const [cos, sin] = [Math.cos(turn * bend), Math.sin(turn * bend)];
  const [dx, dy] = [r * reach(turn, bend), r * drop(turn, bend) - r];
  return {
    point: ({ x, y, z }: Vector3) => new Vector3(dx + x * cos - y * sin, dy + x * sin + y * cos, z),
    normal: ({ x, y, z }: Vector3) => new Vector3(x * cos - y * sin, x * sin + y * cos, z),
  };
}

/** A pole belongs to every gore, and is lettered on one near the front. */
function passengersOnGores(model: Model, r: number, middles: readonly number[]): (t: number) => Partial<Parts> {
  const turnOf = ({ x, y }: Vector3, middle: number) =>
    MathUtils.euclideanModulo(Math.atan2(x, -y) - middle + Math.PI, 2 * Math.PI) - Math.PI;
  const passengers = passengersOf(model, [], middles, (middle, at) => {
    if (Math.abs(at.length() - r) > ON_SURFACE) return false;
    if (Math.hypot(at.x, at.y) < ON_SURFACE) return middle === middles[middles.length / 2];
    return Math.abs(turnOf(at, middle)) < Math.PI / middles.length + ON_SURFACE;
  });
  return (t) =>
    passengers((middle, at) => {
      const latitude = Math.atan2(at.z, Math.hypot(at.x, at.y));
      return alongEquator(r, middle, t).point(onGore(r, latitude, turnOf(at, middle), t).point);
    });
}

/** Lines with end ticks below and beside the flat gores, for the equator's length and a meridian's. */
function goreDimensions(radius: Real): Partial<Parts> {
  const r = radius.toNumber();
  const at = (x: number, z: number) => new Vector3(x * Math.PI * r, -r, z * Math.PI * r);
  const measured = (from: Vector3, to: Vector3, tick: Vector3) => [
    segment(from, to, 'accentFine'),
    ...[from, to].map((end) => segment(end.clone().sub(tick), end.clone().add(tick), 'accentFine')),
  ];
  const below = [at(-1, -0.58), at(1, -0.58)] as const;
  const beside = [at(-1.05, -0.5), at(-1.05, 0.5)] as const;
  return {
    lines: [...measured(...below, new Vector3(0, 0, 0.07 * r)), ...measured(...beside, new Vector3(0.07 * r, 0, 0))],
    labels: [
      lengthLabel('circumference', ...below, math`2πR = ${radius.mul(2).mul(Real.PI)}`, 'accent'),
      { ...lengthLabel('meridian', ...beside, math`πR = ${radius.mul(Real.PI)}`, 'accent'), at: beside[1] },
    ],
  };
}

/** Peels a sphere from its poles into gores, then unrolls the equator that joins them. The cut is at the back. */
export function goreNet(model: Model, radius: Real, gores: GoreCount, lit: readonly Region[]): Unfolding {
  const r = radius.toNumber();
  const width = (2 * Math.PI) / gores;
  const rows = ROWS[gores];
  const latitudes = Array.from({ length: rows - 1 }, (_, row) => Math.PI * ((row + 1) / rows - 0.5));
  const { columns, facets, edges, equator } = goreMesh(gores, rows);
  const spanning = [...edges.flatMap((edge, i) => (i % 2 ? [] : [edge[0], edge[rows]])), ...equator];
  const middles = Array.from({ length: gores }, (_, gore) => (gore + 0.5) * width - Math.PI);
  const passengers = passengersOnGores(model, r, middles);

  return {
    at(t) {
      const shape = [onGore(r, -Math.PI / 2, 0, t), onGore(r, Math.PI / 2, 0, t)];
      for (let column = 0; column <= columns; column++) {
        for (const latitude of latitudes) shape.push(onGore(r, latitude, width * (column / columns - 0.5), t));
      }
      const points: Vector3[] = [];
      const normals: Vector3[] = [];
      for (const middle of middles) {
        const { point, normal } = alongEquator(r, middle, t);
        for (let i = 0; i < shape.length; i++) {
          points.push(point(shape[i].point));
          normals.push(normal(shape[i].normal));
        }
      }
      const pick = (indexes: number[]) => indexes.map((i) => points[i]);
      const lines = edges.map((edge): Line => ({ points: pick(edge), tone: 'fine' }));
      lines.push({ points: pick(equator), tone: 'fold' });
      const sheet: Sheet = { kind: 'sheet', points, normals, facets, ...fillsOf('side', lit) };
      return {
        ...joinParts({ surfaces: [sheet], lines }, passengers(t)),
        hull: pick(spanning),
      };
    },
    dimensions: () => goreDimensions(radius),
    endView: viewFrom(new Vector3(0, -1, 0), new Vector3(0, 0, 1)),
  };
}
