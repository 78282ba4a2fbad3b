import { Box3, type Quaternion, Vector3 } from 'three';

import type { Figure, Frame, Label } from '../../figure/types';
import { modelFigure } from '../../geometry/model/modelFigure';
import { withoutMarks } from '../../geometry/model/points';
import type { Model } from '../../geometry/model/types';
import { type Camera, homeCamera, orientationOf, snapped } from '../camera';
import { drawFigure } from '../drawFigure';
import type { Drawing, FigureStyle } from '../drawing';
import type { View, Viewport } from '../View';
import { drawDimensions } from './dimensions';
import { drawPoints } from './drawPoints';
import { type Extents, extentsOf } from './extents';
import { frontArrow } from './frontArrow';
import { type Captions, drawingOf, type Marks, Sheet, SIDES } from './Sheet';
import { withoutOverlaps } from './withoutOverlaps';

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

/** The solid as the camera sees it, in the free corner. An arrow points at it from the azimuth `front`, if there is one. */
function pictorial(figure: Figure, front: number | undefined, sheet: Sheet, size: Viewport, style: FigureStyle): Marks {
  const view = sheet.corner(figure.frame);
  const corners = figure.lines.flatMap(({ points }) => points);
  const arrow = front === undefined ? [] : frontArrow(corners, figure.frame, front, view);
  return {
    ...drawFigure({ ...figure, lines: [...figure.lines, ...arrow] }, view, size, style),
    letterings: [...SIDES, 'solid' as const].map((name) => sheet.caption(name, arrow.length > 0)),
  };
}

/**
 * What draws a model's sheet. With `turned`, the camera's direction is the front; otherwise the solid stands upright.
 * With `dimensions`, the guide lines take the free corner. `points` are marked in every view.
 */
export function threeViews(
  model: Model,
  captions: Captions,
  turned: boolean,
  dimensions = false,
  points: Label[] = [],
) {
  const { pose } = model;
  const frontAzimuth = pose.front ?? pose.azimuth;
  const whole = { ...modelFigure(withoutMarks(model)), labels: [] };
  const figure = outlineFigure(model, whole);
  /** Exact values are worked out again only when the front changes. */
  let measured: { front: Quaternion; extents: Extents } | undefined;

  return (camera: Camera | null, size: Viewport, wanted: FigureStyle): Drawing => {
    // Views without their hidden edges would describe another solid.
    const style: FigureStyle = wanted.hiddenStyle === 'none' ? { ...wanted, hiddenStyle: 'dashed' } : wanted;
    const eye = camera ?? homeCamera(pose);
    const front = orientationOf(turned ? eye : homeCamera({ azimuth: frontAzimuth, elevation: 0 }));
    const sheet = new Sheet(eye, size, captions, dimensions);
    // A turning solid keeps one scale.
    const views = sheet.views(front, turned ? figure.frame : fitOf(figure.lines.length > 0 ? whole : figure, front));
    const parts = SIDES.map((side): Marks => {
      const { strokes, spots } = drawFigure(withApex(figure, views[side]), views[side], size, style);
      return { strokes: withoutOverlaps(strokes), spots };
    });
    if (dimensions) {
      if (!measured?.front.equals(front)) measured = { front, extents: extentsOf(model, views.front) };
      parts.unshift(drawDimensions(measured.extents, views, sheet, style));
    } else parts.push(pictorial(whole, turned ? undefined : pose.front, sheet, size, style));
    if (points.length > 0) {
      const shown = [...SIDES.map((side) => views[side]), ...(dimensions ? [] : [sheet.corner(whole.frame)])];
      const strokes = parts.flatMap((part) => part.strokes ?? []);
      parts.push(...drawPoints({ ...whole, labels: points }, shown, strokes, sheet, size, style));
    }
    return { ...drawingOf(size, views.whole, parts), snapTo: turned ? snapped(eye, frontAzimuth) : undefined };
  };
}
