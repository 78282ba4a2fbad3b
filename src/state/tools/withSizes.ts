import type { Solid } from '../../geometry/solids/registry';
import { math, readMath } from '../../notation/math';
import { phrase, type Phrase } from '../../notation/phrase';
import type { ToolModel } from './types';

/** The solid's name and each of its sizes, as one sentence. */
function sizesOf({ kind, sizes }: Solid): Phrase {
  const list = kind.fields
    .map(({ key, name }) =>
      phrase('viewer.named', { name: phrase(name), formula: math`${readMath(key)} = ${sizes[key]}` }),
    )
    .reduce((first, second) => phrase('common.listed', { first, second }));
  return phrase('viewer.sizes', { solid: phrase(kind.name), list });
}

/** A tool that works on the scene's solid, made to say the sizes with its results. */
export function withSizes<State>(model: ToolModel<State>): ToolModel<State> {
  const sized =
    (present: ToolModel<State>['present']): typeof present =>
    (solid, state) => {
      const presentation = present(solid, state);
      return { ...presentation, report: { given: sizesOf(solid), ...presentation.report } };
    };
  return { ...model, present: sized(model.present), whole: model.whole && sized(model.whole) };
}
