import { letterOf } from '../geometry/solids/formulas';
import { nameOf, type Solid } from '../geometry/solids/registry';
import { math, readMath } from '../notation/math';
import { type Phrase, phrase } from '../notation/phrase';
import type { ToolDefinition } from './types';

/** The solid's name and each of its sizes, as one sentence. */
function sizesOf({ kind, sizes }: Solid): Phrase {
  const list = kind.fields
    .map((field) =>
      phrase('viewer.named', {
        name: phrase(field.name),
        formula: math`${readMath(letterOf(field))} = ${sizes[field.key]}`,
      }),
    )
    .reduce((first, second) => phrase('common.listed', { first, second }));
  return phrase('viewer.sizes', { solid: phrase(nameOf({ kind, sizes })), list });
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
