import { useState } from 'react';

import type { ScreenPoint, View } from '../../drawing/View';
import { addPoint, type Made, renamed, withoutMark } from '../../geometry/model/constructing';
import { snappedShare } from '../../geometry/model/dragging';
import type { Marking } from '../../geometry/model/marking';
import type { Model, PointDefinition, PointId } from '../../geometry/model/types';
import { number } from '../../notation/expr';
import { type Phrase, phrase } from '../../notation/phrase';
import { readShare } from '../../reading/readShare';
import { makeMark, type Mode, stepOf } from './modes';
import { offeredPoints, pointUnder, rimPointUnder, segmentUnder } from './targets';

/** Where a free point starts when its segment is named by its ends: clear of the midpoint, which it is not. */
const FIRST_SHARE = '0.4';

const NO_PICKS: PointId[] = [];

/** What came of the last action, if not a new mark. It is said for as long as the marks stay as that left them. */
interface Outcome {
  said: Phrase;
  refused: boolean;
  marks: Marking['marks'];
}

/** The mode, the points picked in it so far, and what they make. */
export function useSteps(model: Model, marking: Marking, onChange: (marking: Marking) => void) {
  const [mode, setMode] = useState<Mode>('midpoint');
  const [wanted, setPicks] = useState<PointId[]>([]);
  const [ratio, setRatio] = useState<readonly [string, string]>(['1', '2']);
  const [chosen, setChosen] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  // An undo can take a picked point away.
  const picks = wanted.every((id) => model.points.has(id)) ? wanted : NO_PICKS;
  const step = stepOf(mode, picks);

  function restart(lit: string | null = null, said: Outcome | null = null) {
    setPicks([]);
    setChosen(lit);
    setOutcome(said);
  }

  function accept(made: Made) {
    if (!made.ok) return restart(null, { said: made.reason, refused: true, marks: marking.marks });
    restart(made.value.id);
    onChange(made.value.marking);
  }

  function finish(all: PointId[], tappedAt = FIRST_SHARE) {
    const typed = mode === 'division' ? readShare(...ratio) : null;
    if (typed && !typed.ok) return accept(typed);
    accept(makeMark(mode, model, marking, all, typed?.value ?? (mode === 'free' ? tappedAt : '1/2')));
  }

  function add(ids: PointId[], tappedAt?: string) {
    const all = [...picks, ...ids];
    if (mode !== 'rename' && !stepOf(mode, all)) return finish(all, tappedAt);
    restart();
    setPicks(all);
  }

  /** A second tap on a point takes it back. */
  function toggle(id: PointId) {
    if (!step?.own.includes(id)) return add([id]);
    setPicks(picks.filter((_, i) => i !== picks.lastIndexOf(id)));
  }

  const addOnRim = (definition?: PointDefinition) => definition && accept(addPoint(model, marking, definition, true));

  function onTap(finger: ScreenPoint, view: View) {
    if (mode === 'rim') return addOnRim(rimPointUnder(model, finger, view));
    const id = pointUnder(offeredPoints(model), finger, view);
    if (id) return toggle(id);
    const found = step?.points === 2 && step.own.length === 0 && segmentUnder(model, finger, view);
    if (!found) return;
    const { ends, share } = found;
    add(mode === 'division' && share > 1 / 2 ? ends.reverse() : ends, snappedShare(share));
  }

  return {
    mode,
    picks,
    step,
    ratio,
    chosen,
    outcome: outcome?.marks === marking.marks ? outcome : null,
    setRatio,
    restart,
    toggle,
    addOnRim,
    onTap,
    finish: () => finish(picks),
    setMode(next: Mode) {
      restart();
      setMode(next);
    },
    rename(name: string) {
      restart();
      onChange(renamed(model, marking, picks[0], name));
    },
    remove(id: string) {
      const left = withoutMark(marking, id);
      const others = marking.marks.length - left.marks.length - 1;
      const said = phrase(others > 0 ? 'construct.removedWith' : 'construct.removed', { others: number(others) });
      restart(null, { said, refused: false, marks: left.marks });
      onChange(left);
    },
  };
}

export type Steps = ReturnType<typeof useSteps>;
