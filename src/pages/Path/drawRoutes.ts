import { Box3, Quaternion, Vector3 } from 'three';
import { drawFigure } from '../../drawing/drawFigure';
import type { Drawing, FigureStyle } from '../../drawing/drawing';
import { View } from '../../drawing/View';
import type { ComparedRoute } from '../../geometry/paths/ends';

const EMPHASIS = 0.68;
/** Room for letters, and the greatest height of an unfolding, in points. */
const MARGIN = { across: 13, down: 20 };
const TALLEST = 90;

/** The unfoldings as pictures of one size and one scale, so that their diagonals can be compared by eye. */
export function drawRoutes(
  routes: readonly ComparedRoute[],
  width: number,
  style: Pick<FigureStyle, 'labelStyle' | 'hiddenStyle'>,
): Drawing[] {
  const figures = routes.map(({ figure }) => figure());
  const extents = figures.map(({ frame }) => new Box3().setFromPoints([...frame.hull!]).getSize(new Vector3()));
  const widest = Math.max(...extents.map(({ x }) => x));
  const tallest = Math.max(...extents.map(({ y }) => y));
  const scale = Math.min((width - 2 * MARGIN.across) / widest, TALLEST / tallest);
  const size = { width, height: Math.ceil(tallest * scale) + 2 * MARGIN.down };
  return figures.map((figure) => {
    const view = new View(new Quaternion(), false, figure.frame.center, { x: width / 2, y: size.height / 2 }, scale);
    return drawFigure(figure, view, size, { ...style, showLabels: true, emphasis: EMPHASIS });
  });
}
