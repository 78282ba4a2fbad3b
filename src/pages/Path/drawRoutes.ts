import { Quaternion } from 'three';
import { drawFigure } from '../../drawing/drawFigure';
import type { Drawing, FigureStyle } from '../../drawing/drawing';
import { View } from '../../drawing/View';
import { routeFigure } from '../../geometry/paths/boxFigures';
import type { BoxRoute } from '../../geometry/paths/boxRoutes';

const EMPHASIS = 0.68;
/** Room for letters, and the greatest height of a rectangle, in points. */
const MARGIN = { across: 13, down: 20 };
const TALLEST = 90;

/** The unfoldings as pictures of one size and one scale, so that their diagonals can be compared by eye. */
export function drawRoutes(
  routes: readonly BoxRoute[],
  width: number,
  style: Pick<FigureStyle, 'labelStyle' | 'hiddenStyle'>,
): Drawing[] {
  const widest = Math.max(...routes.map(({ widths }) => widths[0].toNumber() + widths[1].toNumber()));
  const tallest = Math.max(...routes.map(({ height }) => height.toNumber()));
  const scale = Math.min((width - 2 * MARGIN.across) / widest, TALLEST / tallest);
  const size = { width, height: Math.ceil(tallest * scale) + 2 * MARGIN.down };
  return routes.map(routeFigure).map((figure) => {
    const view = new View(new Quaternion(), false, figure.frame.center, { x: width / 2, y: size.height / 2 }, scale);
    return drawFigure(figure, view, size, { ...style, showLabels: true, emphasis: EMPHASIS });
  });
}
