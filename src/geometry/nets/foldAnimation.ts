import { MathUtils, Vector3 } from 'three';
import { frameAround, overlay, viewFrom } from '../../figure/compose';
import { minBy } from '../../figure/minBy';
import { translucentPolygon, nameLabel, segment, sides } from '../../figure/parts';
import type { Figure, Label, Line, Parts, Pose, FigureAnimation } from '../../figure/types';
import { group, points, symbol } from '../../notation/expr';
import type { Fill, Tone } from '../../theme/theme';
import { hinged, inTurn, type Flap } from '../unfolding/hinges';
import type { Cell, Cells } from './cells';
import { CROSS, PAIR_MARKS, type FaceMark } from './faceMarks';
import { fold, pairOf, CUBE_SIDES, type Folding, type Landing } from './folding';
import type { NetSpot } from './spots';

export interface Decoration {
  /** Leaves out the colours and marks that would tell how the shape folds. */
  plain?: boolean;
  /** A mark for each square, in place of the usual ones. */
  marks?: readonly FaceMark[];
  /** Lettered points. */
  corners?: Readonly<Record<string, NetSpot>>;
  /** Other places that land on a lettered point. They are answers, so a worksheet leaves them out as it does values. */
  twins?: readonly { name: string; spot: NetSpot }[];
  /** How `marks` are drawn. */
  tone?: Tone;
}

const SECONDS = 4;
const DOT_SIZE = 1.4;
/** The flat shape stands in the plane y = 0 and faces the viewer. It folds away, so its printed side ends outside. */
export const FACING: Pose = { azimuth: -90, elevation: 0 };
const PAIR_FILLS: Fill[] = ['pairA', 'pairB', 'pairC'];
/** A surplus square stays ajar, so that the one beneath it shows. */
const AJAR = MathUtils.degToRad(68);
/** Seeing a doubled side is worth this many times seeing a missing one. */
const DOUBLED_WORTH = 1.5;
const SQUARE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

export const onGrid = (row: number, column: number, height = 0) => new Vector3(column, -height, -row);

const cornersOf = ([row, column]: Cell) => SQUARE.map(([r, c]) => onGrid(row + r, column + c));

/** The directions from which the textbook might show a cube: a little to one side of a face, above or below. */
const VIEWPOINTS = [0.5, -0.5].flatMap((z) =>
  [-1, 1].flatMap((y) => [1, -1].flatMap((x) => [new Vector3(x * 0.55, y, z), new Vector3(x, y * 0.55, z)])),
);

/** Looks at the sides that are doubled or missing, or at the doubled one where they lie opposite. */
function endViewOf({ landings, missing }: Folding) {
  const doubled = landings.filter(({ surplus }) => surplus);
  const facing = (side: number, eye: Vector3) => Math.sqrt(Math.max(0, CUBE_SIDES[side].dot(eye)));
  const worth = (eye: Vector3) =>
    missing.reduce((sum, side) => sum + facing(side, eye), 0) +
    doubled.reduce((sum, { side }) => sum + DOUBLED_WORTH * facing(side, eye), 0);
  const best = minBy(VIEWPOINTS, (eye) => -worth(eye));
  return viewFrom(best, new Vector3(0, 0, 1));
}

/** The outline of a side that no square covers, with a question mark. */
function gapParts(center: Vector3, side: number): Partial<Parts> {
  const middle = center.clone().addScaledVector(CUBE_SIDES[side], 0.5);
  const [across, down] = [2, 4].map((step) => CUBE_SIDES[(side + step) % CUBE_SIDES.length]);
  const corners = SQUARE.map(([r, c]) =>
    middle
      .clone()
      .addScaledVector(across, c - 0.5)
      .addScaledVector(down, r - 0.5),
  );
  return {
    surfaces: [translucentPolygon(corners, 'accentTint')],
    lines: sides(corners, 'accent'),
    labels: [{ id: `gap ${side}`, at: middle, text: symbol('?'), tone: 'accent', role: 'value' }],
  };
}

function lookOf({ side }: Landing, { landings, missing }: Folding, plain?: boolean): { fill: Fill; mark: FaceMark } {
  if (!plain && missing.length === 0) return { fill: PAIR_FILLS[pairOf(side)], mark: PAIR_MARKS[pairOf(side)] };
  const doubled = !plain && landings.some((other) => other.surplus && other.side === side);
  return doubled ? { fill: 'pairA', mark: CROSS } : { fill: 'face', mark: [] };
}

/** A shape of six unit squares, flat at t = 0 and wrapped around a cube at t = 1. */
export function foldAnimation(cells: Cells, decoration: Decoration = {}): FigureAnimation {
  const { plain, marks, corners = {}, twins = [], tone = 'fine' } = decoration;
  const folding = fold(cells);
  const { landings, missing } = folding;
  const placeOf = (cell: number) => landings.findIndex((landing) => landing.cell === cell);
  // Two squares that make for one side would pass through each other if their turns overlapped.
  const headStart = missing.length > 0 ? 1 : undefined;
  const squares = landings.map((landing, place) => {
    const { cell, parent, surplus } = landing;
    const [row, column] = cells[cell];
    const { fill, mark } = lookOf(landing, folding, plain);
    const flap: Flap = {
      corners: cornersOf(cells[cell]),
      fill,
      insideFill: fill,
      hinge:
        parent === null
          ? undefined
          : {
              parent: placeOf(parent),
              angle: surplus ? -AJAR : -Math.PI / 2,
              span: inTurn(place - 1, landings.length - 1, headStart),
            },
    };
    const painted = (marks?.[cell] ?? mark).map((line) =>
      line.map(([x, y]) => onGrid(row + 0.5 + y, column + 0.5 + x)),
    );
    return { flap, painted };
  });
  const move = hinged(squares.map(({ flap }) => flap));
  const [frontRow, frontColumn] = cells[landings[0].cell];
  const gaps = missing.map((side) => gapParts(onGrid(frontRow + 0.5, frontColumn + 0.5, -0.5), side));

  function at(t: number): Figure {
    const { panels, lines, moves } = move(t);
    const paint = squares.flatMap(({ painted }, place) =>
      painted.map((line): Line => ({
        points: line.map((point) => point.clone().applyMatrix4(moves[place])),
        tone,
        omitHidden: true,
      })),
    );
    const moved = ([cell, row, column]: NetSpot) => onGrid(row, column).applyMatrix4(moves[placeOf(cell)]);
    const labels = Object.entries(corners).map(([name, spot]) => nameLabel(name, moved(spot)));
    const twinLabels = twins.map(({ name, spot }): Label => ({
      id: `twin ${spot.join()}`,
      at: moved(spot),
      text: group(points(name)),
      tone: 'helper',
      role: 'value',
    }));
    const figure: Figure = {
      surfaces: panels,
      lines: [...lines, ...paint],
      dots: labels.map((label) => ({ at: label.at, tone: 'accent', size: DOT_SIZE })),
      labels: t < 1 ? [...labels, ...twinLabels] : labels,
      frame: frameAround(panels.flatMap((panel) => panel.corners)),
    };
    return t < 1 ? figure : gaps.reduce(overlay, figure);
  }

  return {
    at,
    pose: FACING,
    motion: { seconds: SECONDS, folds: true, endView: endViewOf(folding), turning: [0, 0.3] },
  };
}

/** Any squares, lying on a framed grid of so many rows and columns. */
export function gridFigure(cells: Cells, rows: number, columns: number): Figure {
  const rules = (count: number, ends: (i: number) => [Vector3, Vector3]) =>
    Array.from({ length: count + 1 }, (_, i) => segment(...ends(i), i % count === 0 ? 'fine' : 'plane'));
  return {
    surfaces: cells.map((cell) => ({ kind: 'panel', corners: cornersOf(cell), fill: 'face', insideFill: 'face' })),
    lines: [
      ...rules(rows, (row) => [onGrid(row, 0), onGrid(row, columns)]),
      ...rules(columns, (column) => [onGrid(0, column), onGrid(rows, column)]),
      ...cells.flatMap((cell) => sides(cornersOf(cell), 'edge')),
    ],
    dots: [],
    labels: [],
    frame: { center: onGrid(rows / 2, columns / 2), radius: Math.max(rows, columns) / 2 },
  };
}
