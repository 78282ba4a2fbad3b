import { lastValues } from '../../src/reading/problem/answer';
import { readProblem } from '../../src/reading/problem/readProblem';
import { printed, valueIn } from './format';

/** A problem as text. What is out of reach counts as unread. */
export function problem({ text }: { text: string }) {
  const values = lastValues(valueIn(readProblem(text)));
  if (values.ok) return { answers: values.value.map(printed) };
  return { error: values.error === 'outOfReach' ? 'unread' : values.error };
}
