import { lettersOf } from '../../geometry/model/points';
import type { Model } from '../../geometry/model/types';
import { markPhrase } from '../../geometry/model/wording';
import { phrase } from '../../notation/phrase';
import { FindingRow } from '../Notation/ReportCard';
import { Sentence } from '../Notation/Sentence';
import type { Entry } from './constructingFigure';

/** What a mark is, or a segment's length. */
export function EntryText({ model, entry: { mark, length } }: { model: Model; entry: Entry }) {
  if (length) return <FindingRow finding={length} ruled={false} />;
  if (mark.kind !== 'segment' || length === undefined) return <Sentence phrase={markPhrase(model, mark)} />;
  return <Sentence phrase={phrase('construct.notFixed', { line: lettersOf(model, ...mark.through) })} />;
}
