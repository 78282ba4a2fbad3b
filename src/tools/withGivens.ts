import { givensOf, quantityOf, statementOf } from '../geometry/solids/formulas';
import { nameOf, type Solid } from '../geometry/solids/registry';
import { listOf, type Phrase, phrase } from '../notation/phrase';
import { isBuilt } from '../state/built';
import { conditionsPhrase } from './builder/wording';
import type { ToolDefinition } from './types';

/** The solid's name and each of its givens, as one sentence. */
function sizesPhrase(solid: Solid): Phrase {
  const { kind, sizes } = solid;
  const list = listOf(
    givensOf(solid).map((key) =>
      phrase('viewer.named', {
        name: phrase(quantityOf(kind, key)!.name),
        formula: statementOf(kind, key, sizes[key], solid),
      }),
    ),
  );
  return phrase('viewer.sizes', { solid: phrase(nameOf(solid)), list });
}

/** A tool that works on the scene's solid, made to say with its results what that was made from: sizes or conditions. */
export function withGivens<State>(definition: ToolDefinition<State>): ToolDefinition<State> {
  const withGiven =
    (present: ToolDefinition<State>['present']): typeof present =>
    (solid, state) => {
      const presentation = present(solid, state);
      if (presentation.ownFigure) return presentation;
      const given = isBuilt(solid) ? conditionsPhrase(solid) : sizesPhrase(solid);
      return { ...presentation, report: { given, ...presentation.report } };
    };
  return {
    ...definition,
    present: withGiven(definition.present),
    whole: definition.whole && withGiven(definition.whole),
  };
}
