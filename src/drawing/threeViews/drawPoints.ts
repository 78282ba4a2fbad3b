import type { Figure } from '../../figure/types';
import { figureSize, tones } from '../../theme/theme';
import type { FigureStyle, Stroke } from '../drawing';
import { placeLabels } from '../labels/placeLabels';
import type { View, Viewport } from '../View';
import type { Marks, Sheet } from './Sheet';

/** A figure's labels as blue, lettered dots in each view. The letters keep clear of `strokes`. */
export function drawPoints(
  figure: Figure,
  views: View[],
  strokes: Stroke[],
  sheet: Sheet,
  size: Viewport,
  style: FigureStyle,
): Marks[] {
  const lettered = { ...style, showLabels: true, emphasis: sheet.em / figureSize.name };
  const dot = { radius: figureSize.dot * style.emphasis, color: tones.helper.color };
  return views.map((view, cell) => {
    // A point far out on an extension would seem to belong to the next view.
    const labels = figure.labels
      .filter(
        ({ at }) =>
          Math.max(Math.abs(view.x(at) - view.origin.x), Math.abs(view.y(at) - view.origin.y)) < sheet.cell / 2,
      )
      .map((label) => ({ ...label, id: `${label.id}-${cell}` }));
    const spots = labels.map(({ at }) => ({ ...view.project(at), ...dot }));
    const letterings = placeLabels({ ...figure, labels }, { strokes, spots }, view, size, lettered);
    return { spots, letterings, strokes: letterings.flatMap(({ leader }) => leader ?? []) };
  });
}
