import { Vector3 } from 'three';

import { Real } from '../../exact/Real';
import { viewFrom } from '../../figure/compose';
import { lengthLabel, segment } from '../../figure/parts';
import type { Line, Parts } from '../../figure/types';
import { math } from '../../notation/math';
import type { Region } from '../model/Polyhedron';
import type { Model } from '../model/types';
import { drop, reach } from './bending';
import { progress, type Span } from './hinges';
import { fillsOf, type Unfolding } from './opening';

export const GORE_COUNTS = [6, 12, 24] as const;
export type GoreCount = (typeof GORE_COUNTS)[number];
export const DEFAULT_GORES: GoreCount = 12;

/** Facets around the equator and from pole to pole. */
const COLUMNS = 24;
const ROWS = 12;

const PEEL: Span = [0, 0.45];
const UNROLL: Span = [PEEL[1], 1];

export const GORE_STOPS = [PEEL[1]];

const LATITUDES = Array.from({ length: ROWS - 1 }, (_, row) => Math.PI * ((row + 1) / ROWS - 0.5));

/** A gore's points are its south pole, its north pole, and then each of its meridians from south to north. */
function goreMesh(gores: number) {
  const columns = COLUMNS / gores;
  const size = 2 + (columns + 1) * (ROWS - 1);
  const index = (gore: number, column: number, row: number) =>
    gore * size + (row === 0 ? 0 : row === ROWS ? 1 : 1 + column * (ROWS - 1) + row);
  const facets: number[][] = [];
  const edges: number[][] = [];
  const equator = [index(0, 0, ROWS / 2)];
  for (let gore = 0; gore < gores; gore++) {
    for (let column = 0; column < columns; column++) {
      for (let row = 0; row < ROWS; row++) {
        const west = (step: number) => index(gore, column, row + step);
        const east = (step: number) => index(gore, column + 1, row + step);
        facets.push([...new Set([west(0), east(0), east(1), west(1)])]);
      }
      equator.push(index(gore, column + 1, ROWS / 2));
    }
    for (const column of [0, columns])
      edges.push(Array.from({ length: ROWS + 1 }, (_, row) => index(gore, column, row)));
  }
  return { columns, facets, edges, equator };
}

/**
 * One gore that faces −y, with the middle of its equator at the origin, as x, y, z and a normal for each point.
 * `curl` and `bend` are the shares left of the curvature of its meridian and of its parallels. Each parallel keeps its
 * length and its distance along the middle meridian, so the flat gore has the area of the curved one.
 */
function goreShape(r: number, width: number, columns: number, curl: number, bend: number): number[][] {
  const place = (latitude: number, turn: number) => {
    const parallel = r * Math.cos(latitude);
    const level = Math.cos(latitude * curl);
    return [
      parallel * reach(turn, bend),
      parallel * drop(turn, bend) + r * drop(latitude, curl),
      r * reach(latitude, curl),
      level * Math.sin(turn * bend),
      -level * Math.cos(turn * bend),
      Math.sin(latitude * curl),
    ];
  };
  const shape = [place(-Math.PI / 2, 0), place(Math.PI / 2, 0)];
  for (let column = 0; column <= columns; column++) {
    for (const latitude of LATITUDES) shape.push(place(latitude, width * (column / columns - 0.5)));
  }
  return shape;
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
export function goreNet(_model: Model, radius: Real, gores: GoreCount, lit: readonly Region[]): Unfolding {
  const r = radius.toNumber();
  const width = (2 * Math.PI) / gores;
  const { columns, facets, edges, equator } = goreMesh(gores);
  const spanning = [...edges.flatMap((edge, i) => (i % 2 ? [] : [edge[0], edge[ROWS]])), ...equator];

  return {
    at(t) {
      const bend = 1 - progress(t, UNROLL);
      const shape = goreShape(r, width, columns, 1 - progress(t, PEEL), bend);
      const points: Vector3[] = [];
      const normals: Vector3[] = [];
      for (let gore = 0; gore < gores; gore++) {
        const turn = (gore + 0.5) * width - Math.PI;
        const [cos, sin] = [Math.cos(turn * bend), Math.sin(turn * bend)];
        const [x, y] = [r * reach(turn, bend), r * drop(turn, bend) - r];
        for (let i = 0; i < shape.length; i++) {
          const p = shape[i];
          points.push(new Vector3(x + p[0] * cos - p[1] * sin, y + p[0] * sin + p[1] * cos, p[2]));
          normals.push(new Vector3(p[3] * cos - p[4] * sin, p[3] * sin + p[4] * cos, p[5]));
        }
      }
      const pick = (indexes: number[]) => indexes.map((i) => points[i]);
      const lines = edges.map((edge): Line => ({ points: pick(edge), tone: 'fine' }));
      lines.push({ points: pick(equator), tone: 'fold' });
      return {
        surfaces: [{ kind: 'sheet', points, normals, facets, ...fillsOf('side', lit) }],
        lines,
        dots: [],
        labels: [],
        hull: pick(spanning),
      };
    },
    dimensions: () => goreDimensions(radius),
    endView: viewFrom(new Vector3(0, -1, 0), new Vector3(0, 0, 1)),
  };
}
