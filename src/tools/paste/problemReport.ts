import { paragraph, phrase } from '../../notation/phrase';
import { shownText } from '../../reading/problem/shownText';
import { builtSolid } from '../../state/built';
import type { Subject } from '../../state/scene';
import { conditionsPhrase } from '../builder/wording';
import type { SceneReport } from '../types';
import { answerPhrase, askedPhrase } from './answerPhrase';
import { Answers } from './Answers';
import { renamedPhrase } from './renamedPhrase';
import { readPasted } from './subject';

/** A scene's pasted problem as a lesson: its text, and then the answer to each question that is about its figure. */
export function problemReport({
  problem,
  built,
  names,
}: Pick<Subject, 'problem' | 'built' | 'names'>): SceneReport | null {
  const reading = problem && readPasted(problem);
  if (!problem || !built || !reading?.ok) return null;
  const { text } = problem;
  const answers = new Answers(reading.value, built, problem.part);
  // Beside the bare text, the answers of a changed problem would be false.
  const isChanged = answers.isAmended || reading.value.clauses.some(({ role }) => role === 'aside');
  const given = [
    phrase('paste.value', { value: shownText(text, { start: 0, end: text.length }) }),
    isChanged && phrase('paste.amendedTo', { conditions: conditionsPhrase(builtSolid(built, { marks: [], names })) }),
    renamedPhrase(answers.part, names),
  ];
  return {
    given: paragraph(given.flatMap((each) => each || [])),
    findings: [],
    remarks: answers.partsOfFigure().flatMap((part) =>
      part.questions.map((question) => ({
        title: 'paste.asked' as const,
        text: phrase('paste.answered', {
          label: part.label,
          question: askedPhrase(part, question, names) ?? shownText(text, question.span),
          answer: answerPhrase(answers.answer(part, question)),
        }),
      })),
    ),
  };
}
