/**
 * A stack of unit cubes, without hidden edges, as books draw it. Clipping its hundreds of edges against its faces would
 * take several frames on a phone, so this uses the lattice: all parallel edges have the same cells before them.
 */
import { Vector3 } from 'three';

import { SIDE, type Heights } from '../../geometry/stacks/stack';
import type { Tone } from '../../theme/theme';
import type { FigureStyle, Stroke } from '../drawing';
import { LIGHT, ShadingBuilder } from '../surfaces/ShadingBuilder';
import type { ScreenPoint, View } from '../View';
import { strokeOf } from './dimensions';
import type { Marks } from './Sheet';

/** Moves the eye off every plane of the lattice, so that no line of sight runs along a face or through an edge. */
const NUDGE = new Vector3(Math.SQRT2, -Math.E, Math.PI).multiplyScalar(1e-8);
/** In edges of a cube. Anything shorter is left by the nudge. */
const SHORTEST = 1e-5;
/** Many small faces need more contrast than a few large ones, or the steps are hard to read. */
const CONTRAST = 2;

type Project = (x: number, y: number, z: number) => ScreenPoint;

/** Paints the piles from the farthest to the nearest, each with the faces that its neighbours leave free. */
function shade(heights: Heights, view: View, eye: number[], at: Project) {
  const mesh = new ShadingBuilder(view);
  const [stepX, stepY, stepZ] = eye.map(Math.sign);
  const [litX, litY, litZ] = mesh.light
    .toArray()
    .map((part, axis) => LIGHT.z + CONTRAST * (part * Math.sign(eye[axis]) - LIGHT.z));
  const heightAt = (x: number, y: number) => heights[SIDE - 1 - y]?.[x] ?? 0;
  for (let i = 0; i < SIDE; i++) {
    for (let k = 0; k < SIDE; k++) {
      const x = stepX > 0 ? i : SIDE - 1 - i;
      const y = stepY > 0 ? k : SIDE - 1 - k;
      const top = heightAt(x, y);
      if (top === 0) continue;
      const nearX = stepX > 0 ? x + 1 : x;
      const nearY = stepY > 0 ? y + 1 : y;
      const z = stepZ > 0 ? top : 0;
      let low = heightAt(x + stepX, y);
      if (low < top)
        mesh.polygon(
          [at(nearX, y, low), at(nearX, y + 1, low), at(nearX, y + 1, top), at(nearX, y, top)],
          'face',
          litX,
        );
      low = heightAt(x, y + stepY);
      if (low < top)
        mesh.polygon(
          [at(x, nearY, low), at(x + 1, nearY, low), at(x + 1, nearY, top), at(x, nearY, top)],
          'face',
          litY,
        );
      mesh.polygon([at(x, y, z), at(x + 1, y, z), at(x + 1, y + 1, z), at(x, y + 1, z)], 'face', litZ);
    }
  }
  return mesh.shading;
}

/** A rod is a row of cells along an axis, with a bit for each cube. Rods are filed with an empty border round them. */
const ROD_ROW = SIDE + 2;
const rodAt = (u: number, v: number) => (u + 1) * ROD_ROW + v + 1;

/** For each pattern of bits, the starts and ends of its runs of cubes. */
const RUNS = Array.from({ length: 1 << SIDE }, (_, bits) =>
  Array.from({ length: SIDE + 1 }, (__, place) => place).filter((place) => ((bits ^ (bits << 1)) >> place) & 1),
);

/** The rods along x, y and z. Along each, u and v are the next two axes in turn. */
function rodsOf(heights: Heights): Uint8Array[] {
  const rods = [0, 1, 2].map(() => new Uint8Array(ROD_ROW * ROD_ROW));
  for (let x = 0; x < SIDE; x++) {
    for (let y = 0; y < SIDE; y++) {
      for (let z = 0; z < heights[SIDE - 1 - y][x]; z++) {
        rods[0][rodAt(y, z)] |= 1 << x;
        rods[1][rodAt(z, x)] |= 1 << y;
        rods[2][rodAt(x, y)] |= 1 << z;
      }
    }
  }
  return rods;
}

/** The rods that the sight from a lattice line crosses, by their offsets, and how far it has moved along the line in each. */
function crossingsOf(along: number, towardU: number, towardV: number) {
  const crossings: { du: number; dv: number; least: number; most: number }[] = [];
  for (let u = 0, v = 0, entry = 0; u < SIDE && v < SIDE;) {
    const leavesU = (u + 1) / Math.abs(towardU);
    const leavesV = (v + 1) / Math.abs(towardV);
    const exit = along * Math.min(leavesU, leavesV);
    const du = towardU > 0 ? u : -1 - u;
    const dv = towardV > 0 ? v : -1 - v;
    crossings.push({ du, dv, least: Math.min(entry, exit), most: Math.max(entry, exit) });
    entry = exit;
    if (leavesU < leavesV) u++;
    else v++;
  }
  return crossings;
}

/** Pairs start, end, less what lies between `from` and `to`. */
function without(spans: readonly number[], from: number, to: number): number[] {
  const rest: number[] = [];
  for (let i = 0; i < spans.length; i += 2) {
    const start = spans[i];
    const end = spans[i + 1];
    if (from - start > SHORTEST) rest.push(start, end < from ? end : from);
    if (end - to > SHORTEST) rest.push(start > to ? start : to, end);
  }
  return rest;
}

export function drawStack(heights: Heights, view: View, style: FigureStyle, withFloor = false): Marks {
  const eye = view.towardEye.clone().add(NUDGE).toArray();
  const { x: left, y: top } = view.project(new Vector3());
  const across = view.right.toArray().map((part) => part * view.scale);
  const down = view.up.toArray().map((part) => -part * view.scale);
  const projectFrom = (axis: number): Project => {
    const [a, b, c] = [axis, (axis + 1) % 3, (axis + 2) % 3];
    return (p, u, v) => ({
      x: left + p * across[a] + u * across[b] + v * across[c],
      y: top + p * down[a] + u * down[b] + v * down[c],
    });
  };

  const strokes: Stroke[] = [];
  const floor: Stroke[] = [];
  rodsOf(heights).forEach((rods, axis) => {
    const crossings = crossingsOf(eye[axis], eye[(axis + 1) % 3], eye[(axis + 2) % 3]);
    const at = projectFrom(axis);
    function addVisible(into: Stroke[], tone: Tone, u: number, v: number, edges: number) {
      let spans = RUNS[edges];
      for (let i = 0; i < crossings.length && spans.length > 0; i++) {
        const { du, dv, least, most } = crossings[i];
        if (u + du < 0 || u + du >= SIDE || v + dv < 0 || v + dv >= SIDE) break;
        const runs = RUNS[rods[rodAt(u + du, v + dv)]];
        for (let k = 0; k < runs.length; k += 2) spans = without(spans, runs[k] - most, runs[k + 1] - least);
      }
      for (let i = 0; i < spans.length; i += 2) {
        const from = at(spans[i], u, v);
        const to = at(spans[i + 1], u, v);
        into.push(strokeOf([from.x, from.y, to.x, to.y], tone, style));
      }
    }
    for (let u = 0; u <= SIDE; u++) {
      for (let v = 0; v <= SIDE; v++) {
        const own = rodAt(u, v);
        const edges = rods[own] | rods[own - 1] | rods[own - ROD_ROW] | rods[own - ROD_ROW - 1];
        addVisible(strokes, 'edge', u, v, edges);
        const onFloor = (axis === 0 && v === 0) || (axis === 1 && u === 0);
        if (withFloor && onFloor) addVisible(floor, 'plane', u, v, edges ^ (RUNS.length - 1));
      }
    }
  });
  return { shading: shade(heights, view, eye, projectFrom(0)), strokes: floor.concat(strokes) };
}
