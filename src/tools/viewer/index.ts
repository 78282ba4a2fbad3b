import * as z from 'zod/mini';

import { overlay } from '../../figure/compose';
import type { FigureAnimation } from '../../figure/types';
import { modelFigure } from '../../geometry/model/modelFigure';
import { lengthOf } from '../../geometry/model/wording';
import { type FormulaRow, formulaRows } from '../../geometry/solids/formulaRows';
import { formulaOf, quantityOf, symbolOf, valueOf } from '../../geometry/solids/formulas';
import { derivationOf, sentencesOf } from '../../geometry/solids/givens/derivation';
import { type Caption, marksOf } from '../../geometry/solids/marks';
import type { Solid } from '../../geometry/solids/registry';
import { revolvingAnimation } from '../../geometry/solids/revolving';
import { reasonsFor } from '../../geometry/unfolding/reasons';
import { DEFAULT_GORES, unfoldingAnimation } from '../../geometry/unfolding/unfold';
import { type Finding, phrase } from '../../notation/phrase';
import { briefStatement, equalities } from '../../notation/quantity';
import type { ToolDefinition } from '../types';
import { coveredIn, coverSchema, withoutValues } from './cover';
import { unfoldingFields } from './unfolding';

const schema = z.object({
  /** The key of the open row of the formula card. */
  chosen: z.nullable(z.string()),
  ...unfoldingFields,
  /** A round solid plays as its plane figure revolving, and not as unfolding. */
  revolving: z.optional(z.literal(true)),
  cover: z.optional(coverSchema),
});

export type ViewerState = z.infer<typeof schema>;

/** The solid in its motion, with the given that is being changed marked, or else the chosen measure. */
export function viewerAnimation(solid: Solid, state: ViewerState, editing: string | null = null): FigureAnimation {
  const { kind, sizes } = solid;
  const isCovered = coveredIn(solid, state.cover);
  const marked = quantityOf(kind, editing) ?? quantityOf(kind, state.chosen);
  const formula = marked && formulaOf(kind, marked.key);
  const lit = formula?.lit ?? [];
  const symbol: Caption = (each) => symbolOf(each, solid);
  const withValue: Caption = (each) =>
    isCovered(each.key) ? symbol(each) : briefStatement(symbol(each), valueOf(kind, sizes, each.key));
  const marks = marked ? marksOf(solid, marked, formula?.section ? withValue : symbol) : {};
  const closed = overlay(modelFigure(solid, lit), marks);
  if (state.revolving && kind.round) return revolvingAnimation(solid, closed);
  const animation = unfoldingAnimation(solid, { ...state, lit, closed });
  // The net's lengths and angles are results, or give them away.
  return [...kind.fields, ...kind.formulas].some(({ key }) => isCovered(key)) ? withoutValues(animation) : animation;
}

const findingOf = ({ key, name, symbol, formula, quantity }: FormulaRow): Finding => ({
  id: key,
  name: phrase('viewer.named', { name: phrase(name), formula: formula ? equalities(symbol, formula) : symbol }),
  quantity,
});

export const viewerTool: ToolDefinition<ViewerState> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ chosen: null, gores: DEFAULT_GORES }),
  present(solid, state) {
    const isCovered = coveredIn(solid, state.cover);
    const shown = formulaRows(solid).filter(({ key, given }) => !given && !isCovered(key));
    const joined = state.cover ? [] : (solid.joins ?? []).filter(({ kind }) => kind === 'segment');
    const findings = [...shown.map(findingOf), ...joined.flatMap((join) => lengthOf(solid, join) ?? [])];
    const reasons = state.cover ? [] : reasonsFor(solid);
    const steps = [
      ...sentencesOf(solid, derivationOf(solid), isCovered),
      ...reasons.map(({ says, formula }) => phrase('viewer.reason', { says, formula })),
    ];
    return {
      animation: viewerAnimation(solid, state),
      report: { findings, ...(steps.length > 0 && { steps }) },
    };
  },
  whole: (solid, state) => viewerTool.present(solid, { ...state, cover: undefined }),
  stateIsView: true,
};
