/** Points that are marked on a net, and where they land on its cube. */
import type { Vector3 } from 'three';
import { Real } from '../../exact/Real';
import { points } from '../../notation/expr';
import { phrase, type Report, seriesOf } from '../../notation/phrase';
import { pairsOf } from '../space/polygon';
import type { Cells } from './cells';
import { fold, CUBE_SIDES } from './folding';

/** The square that carries a point, and the point's place among the grid's lines. */
export type NetSpot = readonly [cell: number, row: number, column: number];

export const HALVES = [0, 0.5, 1];
/** With more points than this, the distances between them would be a long list. */
const MOST_MEASURED = 4;

export const atOnePlace = (a: NetSpot, b: NetSpot): boolean => a[1] === b[1] && a[2] === b[2];

/** Every corner, middle of a side and centre of a shape, each once. */
export const spotsOf = (cells: Cells): NetSpot[] =>
  cells
    .flatMap(([row, column], cell) => HALVES.flatMap((r) => HALVES.map((c): NetSpot => [cell, row + r, column + c])))
    .filter((spot, i, all) => all.findIndex((other) => atOnePlace(spot, other)) === i);

/** Where points land on the unit cube around the origin. Halves are exact in doubles. */
function landingOn(net: Cells): (spot: NetSpot) => Vector3 {
  const { landings } = fold(net);
  return ([cell, row, column]) => {
    const { side, across, down } = landings.find((landing) => landing.cell === cell)!;
    return CUBE_SIDES[side]
      .clone()
      .multiplyScalar(0.5)
      .addScaledVector(CUBE_SIDES[down], row - net[cell][0] - 0.5)
      .addScaledVector(CUBE_SIDES[across], column - net[cell][1] - 0.5);
  };
}

const namesOf = (names: string[]) => seriesOf(names.map((name) => points(name)));

/** Which marked points meet, how far apart the others are, and the unmarked `twins` that land on them. */
export function landed(net: Cells, marked: Readonly<Record<string, NetSpot>>) {
  const landingOf = landingOn(net);
  const names = Object.keys(marked).sort();
  const at = Object.fromEntries(names.map((name) => [name, landingOf(marked[name])]));
  const groups = names
    .map((name) => names.filter((other) => at[other].equals(at[name])))
    .filter(([first], i) => first === names[i]);
  const twins = spotsOf(net)
    .filter((spot) => !names.some((name) => atOnePlace(marked[name], spot)))
    .flatMap((spot) => groups.filter(([name]) => at[name].equals(landingOf(spot))).map(([name]) => ({ name, spot })));
  const measured = groups.length > MOST_MEASURED ? [] : groups.map(([first]) => first);
  const findings: Report['findings'] = pairsOf(measured).map(([from, to]) => ({
    id: from + to,
    name: phrase('nets.distance', { ends: points(from, to) }),
    quantity: { value: Real.ratio(4 * at[from].distanceToSquared(at[to]), 4).sqrt() },
  }));
  const notes = [
    ...groups.filter((group) => group.length > 1).map((group) => phrase('nets.meeting', { points: namesOf(group) })),
    ...(findings.length > 0 ? [phrase('nets.unitEdge')] : []),
    ...(twins.length > 0 ? [phrase('nets.twins')] : []),
  ];
  return { twins, findings, notes };
}
