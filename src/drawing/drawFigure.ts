import type { Figure, FigureAnimation } from '../figure/types';
import { figureSize, tones } from '../theme/theme';
import { cameraAt, viewOf, type Camera } from './camera';
import type { Drawing, FigureStyle } from './drawing';
import type { LabelMemory } from './labels/LabelMemory';
import { placeLabels } from './labels/placeLabels';
import { StrokeBuilder } from './strokes';
import { projectSurfaces } from './surfaces/projectSurfaces';
import type { View, Viewport } from './View';

/** Works out all that a painter needs: shading, solid and dashed lines, and where each label goes. */
export function drawFigure(
  figure: Figure,
  view: View,
  size: Viewport,
  style: FigureStyle,
  memory?: LabelMemory,
): Drawing {
  const { body, shading } = projectSurfaces(figure.surfaces, view);
  const builder = new StrokeBuilder(style);
  const hiddenNames: Drawing['hiddenNames'] = [];
  for (const line of body.visibleOutlines) builder.add(line, view.projectAll(line.points), []);
  for (const line of body.outlines.concat(figure.lines)) {
    const points = view.projectAll(line.points);
    if (builder.add(line, points, line.sign ? [] : body.hiddenSpans(line, points)) && line.name)
      hiddenNames.push(line.name);
  }
  const strokes = builder.all();
  const spots = figure.dots.map(({ at, tone, size: scale = 1 }) => ({
    x: view.x(at),
    y: view.y(at),
    radius: figureSize.dot * scale * style.emphasis,
    color: tones[tone].color,
  }));
  const letterings = placeLabels(figure, { strokes, spots }, view, size, style, memory);
  for (const { leader } of letterings) if (leader) strokes.push(leader);
  const { width, height, corner, shrink } = size;
  return { width, height, corner, shrink, shading, strokes, spots, letterings, view, hiddenNames };
}

/** Draws an animation at time t. Without a camera, it is seen as in the textbook. */
export function drawAnimation(
  animation: FigureAnimation,
  camera: Camera | null,
  t: number,
  size: Viewport,
  style: FigureStyle,
  memory?: LabelMemory,
): Drawing {
  const figure = animation.at(t);
  const view = viewOf(figure.frame, cameraAt(animation, camera, t), size, style.emphasis);
  return drawFigure(figure, view, size, style, memory);
}
