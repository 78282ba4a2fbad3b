import type { Solution } from '../../geometry/conditions/Solution';
import { concluding, factor } from '../../geometry/construction/wording';
import { math } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import type { Asked } from '../../reading/problem/types';
import { bodyOf } from '../../state/figureName';

/** The volume that is asked of a pyramid or prism, from its base and height, where the conditions fix both. */
export function volumeStep(solution: Solution, question: Asked): Phrase | null {
  const term = question.kind === 'value' && question.term;
  if (typeof term !== 'object' || term.kind !== 'measure' || term.name !== 'volume') return null;
  const kind = (term.of ?? bodyOf(solution.conditions))?.kind;
  if (kind !== 'pyramid' && kind !== 'prism') return null;
  const [base, height, volume] = (['baseArea', 'height', 'volume'] as const).map((name) =>
    solution.valueOf({ ...term, name }),
  );
  if (!base.ok || !height.ok || !volume.ok) return null;
  const product = math`${factor(base.value)}×${factor(height.value)}`;
  const sides = kind === 'prism' ? [math`Sh`, product] : [math`\frac{1}{3}Sh`, math`\frac{1}{3}×${product}`];
  return phrase('paste.volume', {
    base: math`S = ${base.value}`,
    height: math`h = ${height.value}`,
    volume: concluding([math`V`, ...sides], volume.value),
  });
}
