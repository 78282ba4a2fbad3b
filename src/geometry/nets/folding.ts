import { Vector3 } from 'three';
import { minBy } from '../../figure/minBy';
import { areNeighbours, type Cells } from './cells';

/** The six sides of the cube by their outward directions. Sides 2k and 2k+1 are opposite. */
export const CUBE_SIDES: readonly Vector3[] = [
  new Vector3(0, -1, 0),
  new Vector3(0, 1, 0),
  new Vector3(1, 0, 0),
  new Vector3(-1, 0, 0),
  new Vector3(0, 0, 1),
  new Vector3(0, 0, -1),
];

const FRONT = 0;
const RIGHT = 2;
const BOTTOM = 5;

/** A square that lands after a surplus one outweighs any sum of depths. */
const LATE_COST = 100;

const opposite = (side: number): number => side ^ 1;

/** Which of the three pairs of opposite sides a side belongs to. */
export const pairOf = (side: number): number => side >> 1;

/** Where one square ends up. */
export interface Landing {
  cell: number;
  /** The square that it is hinged to. Null for the one that stays still, as the cube's front. */
  parent: number | null;
  depth: number;
  side: number;
  /** The sides toward which the square's columns and rows count once it has landed. */
  across: number;
  down: number;
  /** True if another square is on this side already. */
  surplus: boolean;
}

export interface Folding {
  /** Parents come before their children. */
  landings: Landing[];
  /** The sides that no square covers. */
  missing: number[];
}

function overEdge(cells: Cells, from: Landing, cell: number): Omit<Landing, 'surplus'> {
  const { side, across, down } = from;
  const rows = cells[cell][0] - cells[from.cell][0];
  const columns = cells[cell][1] - cells[from.cell][1];
  const hinged = { cell, parent: from.cell, depth: from.depth + 1, across, down };
  if (columns > 0) return { ...hinged, side: across, across: opposite(side) };
  if (columns < 0) return { ...hinged, side: opposite(across), across: side };
  return rows > 0 ? { ...hinged, side: down, down: opposite(side) } : { ...hinged, side: opposite(down), down: side };
}

/** Wraps the shape around a cube from one square outward, covering free sides first. Unjoined squares are left out. */
function wrapFrom(cells: Cells, root: number): Landing[] {
  const landings: Landing[] = [
    { cell: root, parent: null, depth: 0, side: FRONT, across: RIGHT, down: BOTTOM, surplus: false },
  ];
  for (;;) {
    const waiting = [...cells.keys()].filter((cell) => landings.every((landed) => landed.cell !== cell));
    const moves = landings.flatMap((from) =>
      waiting.filter((cell) => areNeighbours(cells[cell], cells[from.cell])).map((to) => overEdge(cells, from, to)),
    );
    if (moves.length === 0) return landings;
    const layers = moves.map((move) => landings.filter(({ side }) => side === move.side).length);
    const fewest = Math.min(...layers);
    landings.push({ ...moves[layers.indexOf(fewest)], surplus: fewest > 0 });
  }
}

/** Lower is easier to watch: the surplus squares come last, and the chains of hinges are short. */
function awkwardness(landings: Landing[]): number {
  const late = landings.filter(({ surplus }, i) => !surplus && landings.slice(0, i).some((each) => each.surplus));
  return landings.reduce((sum, { depth }) => sum + depth, LATE_COST * late.length);
}

/** Folds a shape of one square or more. Where four squares meet at a point, one seam between them is cut. */
export function fold(cells: Cells): Folding {
  const fromEachSquare = cells.map((_, root) => wrapFrom(cells, root));
  const landings = minBy(fromEachSquare, awkwardness);
  return {
    landings,
    missing: [...CUBE_SIDES.keys()].filter((side) => landings.every((landed) => landed.side !== side)),
  };
}

export const foldsToCube = (cells: Cells): boolean =>
  cells.length === CUBE_SIDES.length && fold(cells).missing.length === 0;

/** The square that faces a given one in a net's cube. */
export const oppositeOf = (net: Cells, cell: number): number =>
  oppositePairs(net).flatMap(([a, b]) => (a === cell ? b : b === cell ? a : []))[0];

/** The three pairs of squares that face each other in a net's cube, as indexes into `net`, in ascending order. */
export function oppositePairs(net: Cells): [number, number][] {
  const { landings } = fold(net);
  return landings
    .flatMap(({ cell, side }) =>
      landings
        .filter((other) => other.side === opposite(side) && other.cell > cell)
        .map((other): [number, number] => [cell, other.cell]),
    )
    .sort(([a], [b]) => a - b);
}
