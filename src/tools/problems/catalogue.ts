import * as z from 'zod/mini';

import bundled from '../../content/problems.json';
import { SOLID_TYPES } from '../../geometry/solids/registry';
import { plainScene, type Scene } from '../../state/scene';

export const LEVELS = ['middle', 'high'] as const;

const three = z.tuple([z.string(), z.string(), z.string()]);

const additions = z.object({
  /** By their letters, in the shorthand `A-B@1/2`. */
  points: z.optional(z.record(z.string(), z.string())),
  lines: z.optional(z.array(z.tuple([z.string(), z.string()]))),
  rightAngles: z.optional(z.array(three)),
  angles: z.optional(z.array(three)),
});

const problem = z.object({
  id: z.int(),
  level: z.enum(LEVELS),
  title: z.string(),
  statement: z.string(),
  hint: z.string(),
  answer: z.string(),
  steps: z.array(z.string()),
  sceneSeed: z.object({
    /** The tool that works the problem out, and its state. */
    tool: z.enum(['viewer', 'section', 'measure', 'spheres', 'path', 'views', 'nets']),
    solidType: z.enum(SOLID_TYPES),
    params: z.record(z.string(), z.string()),
    toolState: z.unknown(),
    /** Where to look from, if the textbook's view would lay a point on a line that it is not on. */
    pose: z.optional(z.partial(z.object({ azimuth: z.number(), elevation: z.number() }))),
    /** What the statement draws, and what the solution adds. */
    given: z.optional(additions),
    construction: z.optional(additions),
  }),
});

export type Problem = z.infer<typeof problem>;
export type SceneSeed = Problem['sceneSeed'];

export const PROBLEMS: Problem[] = z.array(problem).parse(bundled);

export function problemOf(problemId: number): Problem {
  const found = PROBLEMS.find(({ id }) => id === problemId);
  if (!found) throw new RangeError(`There is no problem ${problemId}`);
  return found;
}

export const sceneOfProblem = ({ id, sceneSeed: { solidType, params } }: Problem): Scene =>
  plainScene(solidType, params, 'problems', { problemId: id });
