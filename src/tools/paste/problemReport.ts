import { phrase } from '../../notation/phrase';
import { shownText } from '../../reading/problem/shownText';
import type { Subject } from '../../state/scene';
import type { SceneReport } from '../types';
import { answerPhrase, askedPhrase } from './answerPhrase';
import { Answers } from './Answers';
import { readPasted } from './subject';

/** A scene's pasted problem as a lesson: its text, and then the answer to each question of the part that is shown. */
export function problemReport({
  problem,
  built,
  names,
}: Pick<Subject, 'problem' | 'built' | 'names'>): SceneReport | null {
  const reading = problem && readPasted(problem);
  if (!problem || !built || !reading?.ok) return null;
  const { text } = problem;
  const answers = new Answers(reading.value, built, problem.part);
  const { part } = answers;
  return {
    given: phrase('paste.value', { value: shownText(text, { start: 0, end: text.length }) }),
    findings: [],
    remarks: part.questions.map((question) => ({
      title: 'paste.asked',
      text: phrase('paste.answered', {
        question: askedPhrase(part, question, names) ?? shownText(text, question.span),
        answer: answerPhrase(answers.answer(part, question)),
      }),
    })),
  };
}
