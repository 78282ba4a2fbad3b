import { pointsIn } from '../../geometry/conditions/mentions';
import type { Names } from '../../geometry/model/types';
import { points } from '../../notation/expr';
import { listOf, type Phrase, phrase } from '../../notation/phrase';
import type { Part } from '../../reading/problem/types';

/** Which of the text's letters the figure has changed, if any. The text and its questions keep theirs. */
export function renamedPhrase(part: Part, names: Names): Phrase | null {
  const stated = part.conditions.flatMap(({ condition, span }) => (span ? pointsIn(condition) : []));
  const changed = [...new Set(stated)].filter((id) => (names[id] ?? id) !== id);
  const each = changed.map((id) => phrase('paste.nowCalled', { stated: points(id), shown: points(names[id]) }));
  return each.length > 0 ? phrase('paste.renamed', { list: listOf(each) }) : null;
}
