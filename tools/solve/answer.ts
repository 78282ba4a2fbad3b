import { measures, sections, spheres } from './highSchool';
import { nets, paths } from './middleSchool';
import { problem } from './problem';
import { formulas, hidden, typed, unfolding } from './viewer';

const TOOLS: Record<string, (question: never) => object> = {
  formulas,
  sections,
  hidden,
  measures,
  nets,
  spheres,
  paths,
  problem,
  typed,
  unfolding,
};

/** Answers one question. One that cannot be answered gets its reason as `error`, and the others go on. */
export function answer(question: { tool: string }): object {
  try {
    if (!Object.keys(TOOLS).includes(question.tool)) throw new RangeError(`Unknown tool: ${question.tool}`);
    return TOOLS[question.tool](question as never);
  } catch (error) {
    return { error: error instanceof Error ? error.message : String(error) };
  }
}
