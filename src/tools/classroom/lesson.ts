import * as z from 'zod/mini';
import type { FigureAnimation } from '../../figure/types';
import type { Presentation, SceneReport } from '../types';

/** The panel beside a classroom's figure, and how many parts of its report are revealed. */
export const lessonSchema = z.object({ open: z.boolean(), revealed: z.int().check(z.nonnegative()) });

export type Lesson = z.infer<typeof lessonSchema>;

/** The parts that state results. They come first. */
const resultsIn = ({ headline, remarks = [], findings }: SceneReport) =>
  Number(headline !== undefined) + remarks.length + findings.length;

/** The notes are one part. What is given is none, since it always shows. */
export const partsIn = (report: SceneReport): number =>
  resultsIn(report) + Math.min(1, report.notes?.length ?? 0) + (report.steps?.length ?? 0);

/** A report as far as its first `count` parts, in the order in which a card shows them. */
export function firstParts(
  { given, headline, remarks = [], findings, notes = [], steps = [] }: SceneReport,
  count: number,
): SceneReport {
  let left = count;
  function take<Part>(parts: readonly Part[]): Part[] {
    const taken = parts.slice(0, left);
    left -= taken.length;
    return taken;
  }
  return {
    given,
    headline: take(headline ? [headline] : [])[0],
    remarks: take(remarks),
    findings: take(findings),
    notes: take(notes.length > 0 ? [notes] : []).flat(),
    steps: take(steps),
  };
}

/** Points keep their names, and no length or angle is written on the figure. */
export const withNamesOnly = (animation: FigureAnimation): FigureAnimation => ({
  ...animation,
  at(t) {
    const figure = animation.at(t);
    return { ...figure, labels: figure.labels.filter(({ role }) => role === 'name') };
  },
});

/** Whether a lesson has revealed all of a report's results. */
export const hasResultsOut = (report: SceneReport, revealed: number): boolean => revealed >= resultsIn(report);

/** What a class sees: the figure gives no result away until the panel has revealed them all. */
export function taught(own: Presentation, whole: Presentation, lesson: Lesson | undefined): Presentation {
  if (!lesson?.open) return own;
  if (hasResultsOut(whole.report, lesson.revealed)) return whole;
  return {
    ...own,
    animation: withNamesOnly(own.animation),
    flat: own.flatUnanswered ?? own.flat,
    report: whole.report,
  };
}
