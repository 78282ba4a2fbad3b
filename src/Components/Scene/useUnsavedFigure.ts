import { useState } from 'react';

import type { Subject } from '../../state/scene';
import { type Loss, useUnsavedWork } from '../Layout/unsavedWork';

const UNSAVED: Loss = { title: 'builder.unsaved.title', text: 'builder.unsaved.text', go: 'builder.unsaved.go' };

/** Makes leaving ask while conditions, marks or letters are unsaved. Conditions that are `asGiven` by a text are no loss. */
export function useUnsavedFigure(
  { built, marks, names }: Pick<Subject, 'built' | 'marks' | 'names'>,
  asGiven = false,
): { onSaved(): void } {
  const now = { conditions: built?.conditions, marks, names };
  const [saved, setSaved] = useState(now);
  const hasNewMark = marks.some(({ id, picked }) => !picked && !saved.marks.some((mark) => mark.id === id));
  const hasNewLetter = Object.entries(names).some(([id, name]) => name !== (saved.names[id] ?? id));
  const hasNewConditions = !asGiven && now.conditions !== saved.conditions;
  useUnsavedWork(hasNewMark || hasNewLetter || hasNewConditions ? UNSAVED : null);
  return { onSaved: () => setSaved(now) };
}
