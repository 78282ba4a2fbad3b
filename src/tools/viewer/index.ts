import * as z from 'zod/mini';

import { overlay } from '../../figure/compose';
import type { FigureAnimation } from '../../figure/types';
import { modelFigure } from '../../geometry/model/modelFigure';
import { type FormulaRow, formulaRows } from '../../geometry/solids/formulaRows';
import { letterOf } from '../../geometry/solids/formulas';
import { lengthParts } from '../../geometry/solids/lengthParts';
import type { Solid } from '../../geometry/solids/registry';
import { DEFAULT_GORES, GORE_COUNTS, unfoldingAnimation } from '../../geometry/unfolding/unfold';
import { row } from '../../notation/expr';
import { type Finding, phrase } from '../../notation/phrase';
import type { ToolDefinition } from '../types';
import { coveredIn, coverSchema, withoutValues } from './cover';

const schema = z.object({
  /** The key of the open row of the formula card. */
  chosen: z.nullable(z.string()),
  gores: z.literal(GORE_COUNTS),
  cover: z.optional(coverSchema),
});

export type ViewerState = z.infer<typeof schema>;

/** The solid and its unfolding, with the size that is being typed marked, or else the chosen measure. */
export function viewerAnimation(
  solid: Solid,
  { chosen, gores, cover }: ViewerState,
  editing: string | null = null,
): FigureAnimation {
  const field = solid.kind.fields.find(({ key }) => key === editing);
  const formula = field ? undefined : solid.kind.formulas.find(({ key }) => key === chosen);
  const lit = formula?.lit ?? [];
  const length = field ?? formula?.length;
  const mark = length ? lengthParts(solid, length, field ? letterOf(field) : formula?.symbol) : {};
  const animation = unfoldingAnimation(solid, { lit, gores, closed: overlay(modelFigure(solid, lit), mark) });
  // The net's lengths and angles are results, or give them away.
  const isCovered = coveredIn(solid, cover);
  return solid.kind.formulas.some(({ key }) => isCovered(key)) ? withoutValues(animation) : animation;
}

const findingOf = ({ key, name, symbol, formula, quantity }: FormulaRow): Finding => ({
  id: key,
  name: phrase('viewer.named', { name: phrase(name), formula: row([symbol, formula]) }),
  quantity,
});

export const viewerTool: ToolDefinition<ViewerState> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ chosen: null, gores: DEFAULT_GORES }),
  present(solid, state) {
    const isCovered = coveredIn(solid, state.cover);
    const shown = formulaRows(solid).filter(({ key }) => !isCovered(key));
    return { animation: viewerAnimation(solid, state), report: { findings: shown.map(findingOf) } };
  },
  whole: (solid, state) => viewerTool.present(solid, { ...state, cover: undefined }),
  stateIsView: true,
};
