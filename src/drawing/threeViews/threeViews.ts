import { Box3, Quaternion, Vector3 } from 'three';

import type { Figure, Frame } from '../../figure/types';
import { modelFigure } from '../../geometry/model/modelFigure';
import { withoutMarks } from '../../geometry/model/points';
import type { Model } from '../../geometry/model/types';
import type { MathBox } from '../../notation/box';
import { colors } from '../../theme/theme';
import { type Camera, homeCamera, orientationOf, originOf, snapped } from '../camera';
import { drawFigure } from '../drawFigure';
import type { Drawing, FigureStyle, Lettering } from '../drawing';
import { View, type Viewport } from '../View';
import { frontArrow } from './frontArrow';
import { withoutOverlaps } from './withoutOverlaps';

export type Captions = Record<'front' | 'left' | 'top' | 'solid', MathBox>;

/**
 * As shares of a cell's side: how far a view reaches from its middle, how far down that middle and the caption's
 * baseline are, and the caption's size. All of the sheet grows together, so pen strokes keep their places on it.
 */
const CELL = { reach: 0.35, middle: 0.44, baseline: 0.94, caption: 0.085 };
const CELLS = { front: [0, 0], left: [1, 0], top: [0, 1], solid: [1, 1] } as const;

const quarterTurn = (axis: Vector3) => new Quaternion().setFromAxisAngle(axis, Math.PI / 2);
/** From the front view to each view. In both others the solid's front ends up on the far side from the front view. */
const TURNS = {
  front: new Quaternion(),
  left: quarterTurn(new Vector3(0, 1, 0)),
  top: quarterTurn(new Vector3(1, 0, 0)),
};
const SIDES = ['front', 'left', 'top'] as const;

/** Edges and rims only: no axis, equator, centres or letters. */
function outlineFigure({ body }: Model, figure: Figure): Figure {
  const lines = body.kind === 'sphere' ? [] : figure.lines.filter(({ tone }) => tone === 'edge');
  return { ...figure, lines, dots: [], labels: [] };
}

/** A cone seen from so high that it has no slanted outline shows its apex as a dot. */
function withApex(figure: Figure, { towardEye }: View): Figure {
  const [body] = figure.surfaces;
  if (body.kind !== 'revolved' || body.topRadius > 0) return figure;
  const steep = towardEye.z * body.baseRadius > Math.hypot(towardEye.x, towardEye.y) * body.height;
  return steep ? { ...figure, dots: [{ at: new Vector3(0, 0, body.height), tone: 'edge' }] } : figure;
}

/** The middle of the box around the figure as it stands, and half its longest side. */
function fitOf({ lines, frame }: Figure, front: Quaternion): Frame {
  if (lines.length === 0) return frame;
  const box = new Box3().setFromPoints(
    lines.flatMap(({ points }) => points.map((at) => at.clone().applyQuaternion(front))),
  );
  return {
    center: box.getCenter(new Vector3()).applyQuaternion(front.clone().invert()),
    radius: Math.max(...box.getSize(new Vector3()).toArray()) / 2,
  };
}

/** The side of a cell, such that the views stay on the canvas and clear of the buttons in its corners. */
function cellSide({ width, height, corner = 0, shrink = 1 }: Viewport): number {
  const betweenButtons = (width / 2 - corner) / (0.5 + CELL.reach);
  const belowButtons = (height / 2 - corner) / CELL.baseline;
  return Math.min(width / 2, height / 2, Math.max(betweenButtons, belowButtons, 1)) * shrink;
}

/**
 * The front view, the view from the left on its right and the top view below it, on one scale. The free corner shows
 * the solid as `camera` sees it. With `turned`, that direction is the front; otherwise the solid stands upright,
 * and an arrow points at a polyhedron's front.
 */
export function drawThreeViews(
  model: Model,
  turned: boolean,
  captions: Captions,
  camera: Camera | null,
  size: Viewport,
  wanted: FigureStyle,
): Drawing {
  // Views without their hidden edges would describe another solid.
  const style: FigureStyle = wanted.hiddenStyle === 'none' ? { ...wanted, hiddenStyle: 'dashed' } : wanted;
  const { pose } = model;
  const eye = camera ?? homeCamera(pose);
  const frontAzimuth = pose.front ?? pose.azimuth;
  const front = orientationOf(turned ? eye : homeCamera({ azimuth: frontAzimuth, elevation: 0 }));
  const whole = { ...modelFigure(withoutMarks(model)), labels: [] };
  const figure = outlineFigure(model, whole);
  // A turning solid keeps one scale.
  const { center, radius } = turned ? figure.frame : fitOf(figure.lines.length > 0 ? whole : figure, front);

  const cell = cellSide(size) * eye.zoom;
  const middle = originOf(eye, size);
  const placeIn = (name: keyof Captions, down: number) => ({
    x: middle.x + (CELLS[name][0] - 0.5) * cell,
    y: middle.y + (CELLS[name][1] - 1 + down) * cell,
  });
  const scale = (CELL.reach * cell) / radius;

  const views = SIDES.map((name) => {
    const view = new View(TURNS[name].clone().multiply(front), false, center, placeIn(name, CELL.middle), scale);
    return drawFigure(withApex(figure, view), view, size, style);
  });
  const cornerScale = (CELL.reach * cell) / whole.frame.radius;
  const corner = new View(
    orientationOf(eye),
    eye.projection === 'oblique',
    whole.frame.center,
    placeIn('solid', CELL.middle),
    cornerScale,
  );
  const arrow = turned || pose.front === undefined ? [] : frontArrow(whole, pose.front, corner);
  const pictorial = drawFigure({ ...whole, lines: [...whole.lines, ...arrow] }, corner, size, style);

  const letterings = [...SIDES, 'solid' as const].map((name): Lettering => {
    const { x, y } = placeIn(name, CELL.baseline);
    // Like any label, a caption does not grow with the zoom.
    const em = (CELL.caption * cell) / Math.max(1, eye.zoom);
    const color = name === 'front' && arrow.length > 0 ? colors.helper : colors.ink;
    return { id: name, box: captions[name], x: x - (captions[name].width * em) / 2, y, size: em, color };
  });
  return {
    ...pictorial,
    strokes: [...views.flatMap(({ strokes }) => withoutOverlaps(strokes)), ...pictorial.strokes],
    spots: [...views, pictorial].flatMap(({ spots }) => spots),
    letterings,
    view: new View(front, false, center, middle, scale),
    snapTo: turned ? snapped(eye, frontAzimuth) : undefined,
  };
}
