/** Figures from conditions, made by the same steps as on the screen. */
import type { Condition } from '../../src/geometry/conditions/types';
import { NO_MARKING } from '../../src/geometry/model/marking';
import { build, builtSolid } from '../../src/state/built';
import { valued } from '../../src/tools/builder/amounts';
import { afterTap, askedBy, type Draft, type Tap } from '../../src/tools/builder/draft';
import { type BuiltSubject, freshPoint, stated, withConditions } from '../../src/tools/builder/edits';
import { baseShapes, stances } from '../../src/tools/builder/usual';
import type { VerbName } from '../../src/tools/builder/verbs';

/** P-ABCD on a right trapezoid, a condition to a line and a tap to a word. Its volume is 4, and CE is √5. */
export const ON_A_TRAPEZOID = [
  'usual-PA',
  'AD parallel BC',
  'AB perpendicular AD',
  'PA AB BC 2',
  'AD 4',
  'PD newMidpoint',
];

export function valueOf<Value>(result: { ok: true; value: Value } | { ok: false }): Value {
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result)}`);
  return result.value;
}

export const begun = (start: Condition[]): BuiltSubject => ({ ...NO_MARKING, built: valueOf(build(start)) });
export const solidOfBuilt = (subject: BuiltSubject) => builtSolid(subject.built, subject);

/** The points of a word such as `A`, `AB1` or `ABCD`. None if it is a verb or a value. */
export const pointsOfWord = (word: string): string[] => (/^[A-Z]/.test(word) ? word.match(/[A-Z][1′]?/g)! : []);
export const isValue = (word: string) => /^[\d√]/.test(word);

function tapOf(word: string): Tap {
  const flat = pointsOfWord(word);
  if (flat.length > 0) return flat.length === 1 ? { point: word } : { flat };
  return word === 'back' || word === 'finish' ? word : { verb: word as VerbName };
}

/** What some taps come to. */
export function tapped(line: string, from: Draft = { flats: [] }, fresh = 'E'): Draft | Condition {
  return line.split(' ').reduce<Draft | Condition>((draft, word) => {
    if ('kind' in draft) throw new Error(`"${line}" is complete before ${word}`);
    return isValue(word)
      ? valueOf(valued(askedBy(draft, fresh)!, word.split(':')))
      : afterTap(draft, tapOf(word), fresh);
  }, from);
}

export function trying(subject: BuiltSubject, line: string, model = solidOfBuilt(subject)) {
  const { conditions } = subject.built;
  const usual = [...stances(conditions, model), ...baseShapes(conditions)].find(({ id }) => line === `usual-${id}`);
  return withConditions(
    subject,
    usual?.conditions ?? stated(conditions, tapped(line, undefined, freshPoint(model)) as Condition),
  );
}

export const stating = (subject: BuiltSubject, ...lines: string[]): BuiltSubject =>
  lines.reduce((before, line) => valueOf(trying(before, line)), subject);
