import * as z from 'zod/mini';
import { overlay } from '../../../figure/compose';
import type { FigureAnimation } from '../../../figure/types';
import { sizeMark } from '../../../geometry/solids/marks';
import { formulasOf, type Solid } from '../../../geometry/solids/registry';
import { solidFigure } from '../../../geometry/solids/solidFigure';
import type { Formula } from '../../../geometry/solids/types';
import { DEFAULT_GORES, GORE_COUNTS, unfoldingAnimation } from '../../../geometry/unfolding/unfold';
import { readMath } from '../../../notation/math';
import { phrase, type Finding } from '../../../notation/phrase';
import { exactly } from '../../../notation/quantity';
import type { ToolModel } from '../types';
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
  const measure = chosen && !field ? formulasOf(solid).find(({ key }) => key === chosen) : undefined;
  const lit = measure?.lit ?? [];
  const mark = field ? sizeMark(solid, field) : measure?.mark?.();
  const animation = unfoldingAnimation(solid, { lit, gores, closed: overlay(solidFigure(solid, lit), mark ?? {}) });
  // The net's lengths and angles are results, or give them away.
  const isCovered = coveredIn(solid, cover);
  return cover && formulasOf(solid).some(({ key }) => isCovered(key)) ? withoutValues(animation) : animation;
}

const findingOf = ({ key, name, formula, value, unit }: Formula): Finding => ({
  id: key,
  name: phrase('viewer.named', { name: phrase(name), formula: readMath(formula) }),
  quantity: { ...exactly(value), unit },
});

export const viewerModel: ToolModel<ViewerState> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ chosen: null, gores: DEFAULT_GORES }),
  present(solid, state) {
    const isCovered = coveredIn(solid, state.cover);
    const shown = formulasOf(solid).filter(({ key }) => !isCovered(key));
    return { animation: viewerAnimation(solid, state), report: { findings: shown.map(findingOf) } };
  },
  whole: (solid, state) => viewerModel.present(solid, { ...state, cover: undefined }),
  stateIsView: true,
};
