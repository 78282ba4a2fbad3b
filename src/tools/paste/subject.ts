/** From a problem's text to what a scene keeps of it. */
import type { Marking } from '../../geometry/model/marking';
import { freeLetters, withMarks } from '../../geometry/model/points';
import type { Mark, Model } from '../../geometry/model/types';
import { type Failure, failure, ok, phrase } from '../../notation/phrase';
import { readProblem } from '../../reading/problem/readProblem';
import type { Clause, Part, Span } from '../../reading/problem/types';
import { solutionOf } from '../../state/built';
import type { PastedProblem, Subject } from '../../state/scene';
import { buildMost, isEdge, linesOf, withMovablePoints } from './figure';

export type ProblemSubject = Marking & Required<Pick<Subject, 'built' | 'problem'>>;

/** Why a text has no figure, with its clauses where it could be read at all. */
export type NoFigure = Failure & { clauses?: Clause[] };
export type Drawn = { ok: true; value: ProblemSubject } | NoFigure;

export const wordsAt = (text: string, { start, end }: Span): string => text.slice(start, end);

/** Clauses are set aside by their words, so that they stay aside when other words are mended. */
export function readPasted({ text, setAside }: PastedProblem) {
  const whole = readProblem(text);
  if (!whole.ok) return whole;
  const aside = whole.value.clauses.filter(
    ({ role, span }) => role === 'unread' && setAside.includes(wordsAt(text, span)),
  );
  return aside.length > 0 ? readProblem(text, { aside: aside.map(({ span }) => span.start) }) : whole;
}

/** What the user has drawn on a part's figure. */
export function ownMarking({ marks, names }: Marking, part: Part): Marking {
  const given = [...withMovablePoints(part).movable, ...linesOf(part)].map(({ id }) => id);
  return { marks: marks.filter(({ id }) => !given.includes(id)), names };
}

/** The problem's marks and then the user's. A letter that the problem needs is taken from the point that had it. */
function merged(model: Model, given: readonly Mark[], own: Marking): Marking {
  const stated = withMarks(model, given);
  const spare = freeLetters(stated, Object.values(own.names));
  const isNeeded = (name: string) => stated.points.has(name) && !(name in own.names);
  return {
    marks: [...given, ...own.marks.filter(({ id }) => !given.some((mark) => mark.id === id))],
    names: Object.fromEntries(
      Object.entries(own.names).map(([id, name]) => [id, isNeeded(name) ? spare.shift()! : name]),
    ),
  };
}

/** The figure of one part, with what the user had drawn on the one before. `solved` is for a caller that has it already. */
export function drawPart(
  problem: PastedProblem,
  part: Part,
  own: Marking,
  solved?: ReturnType<typeof buildMost>,
): Drawn {
  const { conditions, movable } = withMovablePoints(part);
  const built = solved ?? buildMost(conditions);
  if (!built.ok) {
    if (part.outOfReach) return failure('outOfReach', phrase(`reading.outOfReach.${part.outOfReach}`));
    return built.error === 'malformed' ? failure('noSolid', phrase('paste.noSolid')) : built;
  }
  const { model } = solutionOf(built.value);
  const lines = linesOf(part).filter((line) => !isEdge(model, line));
  return ok({ built: built.value, problem, ...merged(model, [...movable, ...lines], own) });
}

/** The figure of the first part of a text that has one. */
export function drawProblem(text: string, own: Marking, setAside: string[] = []): Drawn {
  const problem = { text, setAside: setAside.filter((words) => text.includes(words)) };
  const reading = readPasted(problem);
  if (!reading.ok) return reading;
  if (text.trim() === '') return failure('empty', phrase('paste.empty'));
  const { parts, clauses } = reading.value;
  const refusals: Failure[] = [];
  for (const [index, part] of parts.entries()) {
    const drawn = drawPart({ ...problem, part: index }, part, own);
    if (drawn.ok) return drawn;
    refusals.push(drawn);
    // Every part shares the stem, and would be as slow to fail.
    if (drawn.error === 'contradictory') break;
  }
  return { ...refusals[0], clauses };
}
