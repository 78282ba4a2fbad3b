import * as z from 'zod/mini';
import { PROBLEM_STATUSES } from '../../state/stored/tables';
import type { Presentation, ToolDefinition } from '../types';
import { problemOf, PROBLEMS } from './catalogue';
import { figuresOf } from './figures';

const schema = z.object({
  problemId: z.literal(PROBLEMS.map(({ id }) => id)),
  /** How much is revealed. A scene that was saved without this showed everything. */
  status: z.optional(z.enum(PROBLEM_STATUSES)),
});

export type ProblemState = z.infer<typeof schema>;

export function presentProblem({ problemId, status = 'solved' }: ProblemState): Presentation {
  const { statement, sceneSeed } = problemOf(problemId);
  const { views, stated, solved, findings } = figuresOf(sceneSeed);
  const answered = status === 'answered' || status === 'solved';
  return {
    ...(status === 'solved' ? { animation: solved } : { animation: stated, flat: views }),
    report: { given: statement, findings: answered ? findings : [] },
  };
}

/** A problem brings its own solid, whatever the scene's. */
export const problemsTool: ToolDefinition<ProblemState> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ problemId: PROBLEMS[0].id, status: 'new' }),
  present: (_solid, state) => presentProblem(state),
  whole(_solid, { problemId }) {
    const { statement, hint, answer, steps } = problemOf(problemId);
    const remarks = [
      { title: 'problems.parts.hintSeen', text: hint },
      { title: 'problems.parts.answered', text: answer },
    ] as const;
    return { ...presentProblem({ problemId }), report: { given: statement, remarks, findings: [], steps } };
  },
  withRecords: ({ problemId }, { problems }) => ({ problemId, status: problems[problemId] ?? 'new' }),
};
