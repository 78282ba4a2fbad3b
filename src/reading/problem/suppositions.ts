/** What a text supposes for some of its questions, and perhaps not for the others: 若…,则p为□;q为□. */
import { isSolid } from '../../geometry/conditions/solids';
import type { Said } from './meaning/Context';
import type { Stretch } from './text/outline';
import type { Traced } from './text/Traced';
import type { Part, Question, Span, Stated } from './types';

const SUPPOSES = /若|如果|假设|当/g;
/** The end of a sentence, unless the next one says that it goes on with the same case. */
const SENTENCE_END = /[;。](?![;。]*(?:并|[^,;。]*[此这]时))|$/;

const covers = ({ start, end }: Span, clause?: Span) => clause !== undefined && clause.end > start && clause.end <= end;

/**
 * Each runs to the end of its sentence, or to the next 若 after a question. One that leads to no question holds throughout,
 * and so does one that brings in the figure itself.
 */
export function suppositionsIn(traced: Traced, { from, to }: Stretch, { conditions, questions }: Said): Span[] {
  const starts = [...traced.text.slice(from, to).matchAll(SUPPOSES)].map(({ index }) => from + index);
  const body = conditions.find(({ condition }) => condition.kind === 'fold' || isSolid(condition));
  // What is sought after 是否存在 is the subject of the questions that follow.
  const asks = (words: Span) => questions.some(({ kind, span }) => kind !== 'exists' && covers(words, span));
  return starts.flatMap((start) => {
    const stop = start + traced.text.slice(start, to).search(SENTENCE_END);
    const rival = starts.find((next) => next > start && next < stop && asks(traced.origin(start, next)));
    const words = traced.origin(start, rival ?? stop);
    return asks(words) && !covers(words, body?.span) ? words : [];
  });
}

/** A part's conditions, without those that are supposed for its other questions. */
export function certainFor({ conditions, suppositions }: Part, question: Question): Stated[] {
  const others = suppositions.filter((words) => !covers(words, question.span));
  return conditions.filter(({ span }) => !others.some((words) => covers(words, span)));
}
