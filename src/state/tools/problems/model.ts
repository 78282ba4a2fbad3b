import * as z from 'zod/mini';
import { problemOf, PROBLEMS } from './catalogue';
import { figuresOf } from './figures';
import type { ToolModel } from '../types';

const schema = z.object({ problemId: z.literal(PROBLEMS.map(({ id }) => id)) });

/** A problem brings its own solid, whatever the scene's. */
export const problemsModel: ToolModel<z.infer<typeof schema>> = {
  read: (stored) => schema.parse(stored),
  initial: () => ({ problemId: PROBLEMS[0].id }),
  present(_solid, { problemId }) {
    const { solved, findings } = figuresOf(problemOf(problemId).sceneSeed);
    return { show: solved, report: { findings } };
  },
};
