/** A net on an A4 page, to be printed, cut out and glued. Lengths here are millimetres, with y up from the page's foot. */
import { Box2, Vector2 } from 'three';

import { toRadians } from '../../exact/angles';
import { minBy } from '../../figure/minBy';
import { polygonHolds } from '../../figure/polygons';
import type { Border, FlatNet } from '../../geometry/unfolding/flatNet';
import { type Expr, type LabelStyle, number, points } from '../../notation/expr';
import { layout } from '../../notation/layout';
import { colors } from '../../theme/theme';
import type { Stroke } from '../drawing';
import { BLANK, type Picture, type Text } from '../picture';
import { inward, TAB_DEPTH, withGlueTabs } from './glueTabs';

const POINTS_PER_MM = 72 / 25.4;
export const A4 = { width: 210, height: 297 };
/** What most printers cannot reach. */
export const PAGE_MARGIN = 10;
/** The top of the room at the page's foot that is left for a caption. */
export const CAPTION_TOP = 26;
/** A line to check the printed size by, with a tick every centimetre. */
export const RULER_LENGTH = 50;

const ROOM = new Box2(
  new Vector2(PAGE_MARGIN, CAPTION_TOP + 4),
  new Vector2(A4.width - PAGE_MARGIN, A4.height - PAGE_MARGIN),
).expandByScalar(-TAB_DEPTH);
/** A scale is one of these times a power of ten. */
const ROUND_SCALES = [8, 6, 5, 4, 3, 2.5, 2, 1.5, 1];
/** The net is turned by the first of these that gives the largest scale, in degrees. */
const TURNS = [0, 90, 45, 135, 30, 60, 120, 150];
const INK = '#000000';
/** In points. */
const WIDTHS = { cut: 0.8, fold: 0.5, drawn: 1.2 };
const FOLD_DASH = { on: 3, off: 3, phase: 0 };
const SIZES = { letter: 12, number: 9 };
/** How far inside a piece the middle of a text stands. */
const INSETS = { letter: 6, number: 2.5 };

/** A seam's number stands this share of the way along it, clear of a midpoint's letter. */
const NUMBER_SHARE = 0.41;

function mapped(net: FlatNet, move: (at: Vector2) => Vector2): FlatNet {
  const all = (lines: Vector2[][]) => lines.map((line) => line.map(move));
  return {
    pieces: all(net.pieces),
    folds: net.folds.map(([from, to]) => [move(from), move(to)]),
    seams: net.seams.map(([first, second]) => [first.map(move), second.map(move)]),
    letters: net.letters.map(({ name, at }) => ({ name, at: move(at) })),
    segments: all(net.segments),
    overlaps: all(net.overlaps),
  };
}

/** The net in the middle of the page, at the largest round scale. */
function placed(net: FlatNet): { net: FlatNet; scale: number } {
  const fits = TURNS.map((degrees) => {
    const turned = (at: Vector2) => at.clone().rotateAround(new Vector2(), toRadians(degrees));
    const box = new Box2().setFromPoints(net.pieces.flat().map(turned));
    const { x, y } = ROOM.getSize(new Vector2()).divide(box.getSize(new Vector2()));
    const power = Math.floor(Math.log10(Math.min(x, y)));
    const scale = ROUND_SCALES.map((round) => Number(`${round}e${power}`)).find((each) => each <= Math.min(x, y))!;
    return { turned, middle: box.getCenter(new Vector2()), scale };
  });
  const { turned, middle, scale } = minBy(fits, (fit) => -fit.scale);
  const centre = ROOM.getCenter(new Vector2());
  return { net: mapped(net, (at) => turned(at).sub(middle).multiplyScalar(scale).add(centre)), scale };
}

export const onPage = ({ x, y }: { x: number; y: number }): [number, number] => [
  x * POINTS_PER_MM,
  (A4.height - y) * POINTS_PER_MM,
];

const stroke = (line: readonly Vector2[], kind: keyof typeof WIDTHS): Stroke => ({
  points: line.flatMap(onPage),
  color: kind === 'drawn' ? colors.helper : INK,
  width: WIDTHS[kind],
  dash: kind === 'fold' ? FOLD_DASH : null,
});

/** Inside a border, at a share of its way. */
function beside(border: Border, share: number): Vector2 {
  const place = share * (border.length - 1);
  const [from, to] = border.slice(Math.floor(place));
  return from
    .clone()
    .lerp(to, place % 1)
    .addScaledVector(inward(from, to), INSETS.number);
}

/** From a point toward the middle of its piece, or above it if it is there already. */
function letterPlace({ pieces }: FlatNet, at: Vector2): Vector2 {
  const piece = pieces.find((each) => polygonHolds(each, at, 0.5)) ?? [at];
  const middle = piece.reduce((sum, corner) => sum.add(corner), new Vector2()).divideScalar(piece.length);
  const toward = middle.sub(at).clampLength(0, INSETS.letter);
  return (toward.length() < 1 ? new Vector2(0, INSETS.letter / 2) : toward).add(at);
}

function ruler(): Stroke[] {
  const at = (along: number, up = 0) => new Vector2(PAGE_MARGIN + along, CAPTION_TOP + 1 + up);
  const ticks = Array.from({ length: RULER_LENGTH / 10 + 1 }, (_, i) => [at(10 * i), at(10 * i, 2)]);
  return [[at(0), at(RULER_LENGTH)], ...ticks].map((line) => stroke(line, 'cut'));
}

/** The page in points, without its caption, and how many millimetres stand for the net's unit of length. */
export function cutOutPage(flat: FlatNet, labelStyle: LabelStyle): { picture: Picture; scale: number } {
  const { net, scale } = placed(flat);
  const text = (id: keyof typeof SIZES, expr: Expr, middle: Vector2): Text => {
    const [box, size, [x, y]] = [layout(expr, labelStyle), SIZES[id], onPage(middle)];
    return { id, box, size, color: INK, x: x - (size * box.width) / 2, y: y + (size * (box.ascent - box.descent)) / 2 };
  };
  const outline = withGlueTabs(net).flatMap(({ border, tab }) =>
    tab ? [stroke(border, 'fold'), stroke(tab, 'cut')] : [stroke(border, 'cut')],
  );
  // The two numbers of a seam meet when it is glued.
  const numbers = net.seams.flatMap(([first, second], i) =>
    [beside(first, NUMBER_SHARE), beside(second, 1 - NUMBER_SHARE)].map((at) => text('number', number(i + 1), at)),
  );
  const picture: Picture = {
    ...BLANK,
    width: A4.width * POINTS_PER_MM,
    height: A4.height * POINTS_PER_MM,
    strokes: [
      ...outline,
      ...net.folds.map((fold) => stroke(fold, 'fold')),
      ...net.segments.map((line) => stroke(line, 'drawn')),
      ...ruler(),
    ],
    spots: net.letters.map(({ at }) => onPage(at)).map(([x, y]) => ({ x, y, radius: WIDTHS.drawn, color: INK })),
    letterings: [...numbers, ...net.letters.map(({ name, at }) => text('letter', points(name), letterPlace(net, at)))],
  };
  return { picture, scale };
}
