import { Quaternion, Vector3 } from 'three';

import type { Frame } from '../../figure/types';
import type { MathBox } from '../../notation/box';
import { colors } from '../../theme/theme';
import { type Camera, orientationOf, originOf } from '../camera';
import type { Drawing, Lettering } from '../drawing';
import { type ScreenPoint, View, type Viewport } from '../View';

export const SIDES = ['front', 'left', 'top'] as const;

export type Side = (typeof SIDES)[number];
export type Captions = Record<Side | 'solid', MathBox>;
export type Marks = Partial<Pick<Drawing, 'shading' | 'strokes' | 'spots' | 'letterings' | 'hiddenNames'>>;

/**
 * As shares of a cell's side: how far a view reaches from its middle, and how far down that middle and the caption's
 * baseline are. All of the sheet grows together, so pen strokes keep their places on it.
 */
const PLAIN = { reach: 0.35, middle: 0.44, baseline: 0.94 };
const DIMENSIONED = { reach: 0.28, middle: 0.54, baseline: 0.94 };
const CAPTION_SIZE = 0.085;
const CELLS = { front: [0, 0], left: [1, 0], top: [0, 1], solid: [1, 1] } as const;

const quarterTurn = (axis: Vector3) => new Quaternion().setFromAxisAngle(axis, Math.PI / 2);
/** From the front view to each view. In both others the solid's front ends up on the far side from the front view. */
const TURNS = {
  front: new Quaternion(),
  left: quarterTurn(new Vector3(0, 1, 0)),
  top: quarterTurn(new Vector3(1, 0, 0)),
};

/** The side of a cell, such that the views stay on the canvas and clear of the buttons in its corners. */
function cellSide({ width, height, corner = 0, shrink = 1 }: Viewport): number {
  const betweenButtons = (width / 2 - corner) / (0.5 + PLAIN.reach);
  const belowButtons = (height / 2 - corner) / PLAIN.baseline;
  return Math.min(width / 2, height / 2, Math.max(betweenButtons, belowButtons, 1)) * shrink;
}

/** Parts as one drawing. At most one of them is shaded. */
export const drawingOf = ({ width, height, corner, shrink }: Viewport, view: View, parts: Marks[]): Drawing => ({
  ...{ width, height, corner, shrink, view },
  shading: parts.find(({ shading }) => shading)?.shading ?? { points: [], colors: [], indices: [] },
  strokes: parts.flatMap(({ strokes = [] }) => strokes),
  spots: parts.flatMap(({ spots = [] }) => spots),
  letterings: parts.flatMap(({ letterings = [] }) => letterings),
  hiddenNames: parts.flatMap(({ hiddenNames = [] }) => hiddenNames),
});

/** Four square cells: the front view, the view from the left on its right, the top view below it, and a free corner. */
export class Sheet {
  /** The side of a cell, and the size of a caption. */
  readonly cell: number;
  readonly em: number;
  readonly middle: ScreenPoint;
  private readonly shares: typeof PLAIN;

  constructor(
    private readonly eye: Camera,
    size: Viewport,
    readonly captions: Captions,
    dimensioned: boolean,
  ) {
    this.cell = cellSide(size) * eye.zoom;
    // Like any label, a caption does not grow with the zoom.
    this.em = (CAPTION_SIZE * this.cell) / Math.max(1, eye.zoom);
    this.middle = originOf(eye, size);
    this.shares = dimensioned ? DIMENSIONED : PLAIN;
  }

  /** The three views on one scale, and the `whole` sheet's, to which pen strokes are tied. */
  views(front: Quaternion, frame: Frame): Record<Side | 'whole', View> {
    const scale = this.scaleOf(frame);
    const from = (side: Side) =>
      new View(TURNS[side].clone().multiply(front), false, frame.center, this.placeIn(side), scale);
    const whole = new View(front, false, frame.center, this.middle, scale);
    return { front: from('front'), left: from('left'), top: from('top'), whole };
  }

  /** The free corner, where the solid is seen as by the camera. */
  corner(frame: Frame): View {
    const oblique = this.eye.projection === 'oblique';
    return new View(orientationOf(this.eye), oblique, frame.center, this.placeIn('solid'), this.scaleOf(frame));
  }

  /** Where an arrow points at the front, the front view's caption has its colour. */
  caption(name: keyof Captions, hasArrow = false): Lettering {
    const { x, y } = this.placeIn(name, this.shares.baseline);
    const box = this.captions[name];
    const color = name === 'front' && hasArrow ? colors.helper : colors.ink;
    return { id: name, box, x: x - (box.width * this.em) / 2, y, size: this.em, color };
  }

  private scaleOf({ radius }: Frame): number {
    return (this.shares.reach * this.cell) / radius;
  }

  private placeIn(name: keyof Captions, down = this.shares.middle): ScreenPoint {
    const [column, row] = CELLS[name];
    return { x: this.middle.x + (column - 0.5) * this.cell, y: this.middle.y + (row - 1 + down) * this.cell };
  }
}
