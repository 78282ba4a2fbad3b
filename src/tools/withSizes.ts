import { givensOf, quantityOf, statementOf } from '../geometry/solids/formulas';
import { nameOf, type Solid } from '../geometry/solids/registry';
import { listOf, type Phrase, phrase } from '../notation/phrase';
import type { ToolDefinition } from './types';

/** The solid's name and each of its givens, as one sentence. */
function sizesOf(solid: Solid): Phrase {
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

/** A tool that works on the scene's solid, made to say the sizes with its results. */
export function withSizes<State>(definition: ToolDefinition<State>): ToolDefinition<State> {
  const sized =
    (present: ToolDefinition<State>['present']): typeof present =>
    (solid, state) => {
      const presentation = present(solid, state);
      return { ...presentation, report: { given: sizesOf(solid), ...presentation.report } };
    };
  return { ...definition, present: sized(definition.present), whole: definition.whole && sized(definition.whole) };
}
