import { still } from '../../figure/compose';
import { FACING, foldAnimation, gridFigure, type Decoration } from '../../geometry/nets/foldAnimation';
import { foldsToCube, oppositeOf, CUBE_SIDES } from '../../geometry/nets/folding';
import { foldReport } from '../../geometry/nets/foldReport';
import { NETS } from '../../geometry/nets/shapes';
import { landed } from '../../geometry/nets/spots';
import { number } from '../../notation/expr';
import { phrase } from '../../notation/phrase';
import { plainScene, type Scene } from '../../state/scene';
import type { Presentation, ToolDefinition } from '../types';
import { answered } from './edits';
import { GRID, isComplete, markedSpots, printedNet, readFold, squaresOf, textsOf, type FoldState } from './state';

export type { FoldState };

export const foldScene = <State extends FoldState>(shape: State): Scene<State> =>
  plainScene('cube', { a: '1' }, 'nets', shape);

/** The squares as they lie on the grid that they are drawn on. */
export const onPaper = (state: FoldState) => still(gridFigure(squaresOf(state), GRID.rows, GRID.columns), FACING);

export function presentFold(state: FoldState): Presentation {
  const { cells, marks } = printedNet(state);
  if (!isComplete(cells)) {
    const missing = CUBE_SIDES.length - cells.length;
    const headline = missing > 0 ? phrase('nets.drawMore', { missing: number(missing) }) : phrase('nets.unjoined');
    return { animation: onPaper(state), report: { headline, findings: [] } };
  }

  const { asked, unanswered } = state;
  const texts = textsOf(state);
  const corners = markedSpots(state);
  const decoration: Decoration = texts.some(Boolean) ? { corners, marks, tone: 'writing' } : { corners };
  const given = asked === undefined ? undefined : phrase('nets.oppositeQuestion', { face: texts[asked] });
  if (unanswered) {
    return {
      animation: foldAnimation(cells, { ...decoration, plain: true }),
      report: { headline: given ?? phrase('nets.question'), findings: [] },
    };
  }

  const { twins = [], findings = [], notes = [] } = foldsToCube(cells) ? landed(cells, corners) : {};
  const report = foldReport(cells, texts);
  const headline =
    asked === undefined
      ? report.headline
      : phrase('nets.oppositeAnswer', { face: texts[asked], opposite: texts[oppositeOf(cells, asked)] });
  return {
    animation: foldAnimation(cells, { ...decoration, twins }),
    report: { given, headline, findings, notes: [...notes, ...(report.notes ?? [])] },
  };
}

/** A fold is of unit squares, whatever the scene's solid. */
export const netsTool: ToolDefinition<FoldState> = {
  read: readFold,
  initial: () => ({ shapeId: NETS[0].id, symmetry: 0 }),
  present: (_solid, state) => presentFold(state),
  whole: (_solid, state) => presentFold(answered(state)),
};
