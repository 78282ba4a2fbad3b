import * as z from 'zod/mini';
import type { ToolModel } from '../types';
import { problemOf, PROBLEMS } from './catalogue';
import { figuresOf } from './figures';

const schema = z.object({ problemId: z.literal(PROBLEMS.map(({ id }) => id)) });

/** A problem brings its own solid, whatever the scene's. */
export const problemsModel: ToolModel<z.infer<typeof schema>> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ problemId: PROBLEMS[0].id }),
  present(_solid, { problemId }) {
    const { statement, sceneSeed } = problemOf(problemId);
    const { solved, findings } = figuresOf(sceneSeed);
    return { animation: solved, report: { given: statement, findings } };
  },
};
