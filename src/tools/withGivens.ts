import { isBuilt } from '../state/built';
import { conditionsPhrase } from './builder/wording';
import type { ToolDefinition } from './types';
import { withSizes } from './withSizes';

/** A tool that works on the scene's solid, made to say with its results what that was made from: sizes or conditions. */
export function withGivens<State>(definition: ToolDefinition<State>): ToolDefinition<State> {
  const sized = withSizes(definition);
  const given =
    (way: 'present' | 'whole'): typeof definition.present =>
    (solid, state) => {
      if (!isBuilt(solid)) return sized[way]!(solid, state);
      const presentation = definition[way]!(solid, state);
      if (presentation.ownFigure) return presentation;
      return {
        ...presentation,
        report: { given: conditionsPhrase(solid), ...presentation.report },
      };
    };
  return { ...definition, present: given('present'), whole: definition.whole && given('whole') };
}
