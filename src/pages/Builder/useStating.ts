import { useState } from 'react';

import { offeredPoints, pointUnder, segmentUnder } from '../../Components/Constructing/targets';
import type { ScreenPoint, View } from '../../drawing/View';
import type { Condition } from '../../geometry/conditions/types';
import { renamed } from '../../geometry/model/constructing';
import type { PointId } from '../../geometry/model/types';
import type { BuiltSolid } from '../../state/built';
import { afterTap, type Draft, reopened, type Tap } from '../../tools/builder/draft';
import { type BuiltSubject, freshPoint, type Refusal, stated, withConditions } from '../../tools/builder/edits';

/** A tap this near to a segment's middle, as a share of its length, means the segment even where a point is in reach. */
const MIDDLE = 0.2;

interface Doing {
  draft?: Draft;
  /** The place in the list of the condition that is lit. */
  chosen?: number;
  refusal?: Refusal;
}

const IDLE: Doing = {};
const BLANK: Draft = { flats: [] };

/** Stating, lighting, changing and removing the conditions of a scene. */
export function useStating(
  subject: BuiltSubject,
  model: BuiltSolid,
  update: (patch: BuiltSubject & { progress: 0 }) => void,
) {
  const { conditions } = subject.built;
  // What was begun on one figure is dropped when another comes, as it does with undo.
  const [begun, setBegun] = useState({ model, doing: IDLE });
  const doing = begun.model === model ? begun.doing : IDLE;
  const set = (next: Doing) => setBegun({ model, doing: next });
  const draft = doing.draft ?? BLANK;

  function apply(wanted: Condition[]) {
    const made = withConditions(subject, wanted);
    if (!made.ok) return set({ ...doing, refusal: made });
    set(IDLE);
    update({ ...made.value, progress: 0 });
  }
  const state = (condition: Condition) => apply(stated(conditions, condition, draft.replacing));

  function tap(tapped: Tap) {
    const next = afterTap(draft, tapped, freshPoint(model));
    if ('kind' in next) state(next);
    else set({ draft: next });
  }

  return {
    ...doing,
    conditions,
    names: subject.names,
    model,
    apply,
    state,
    tap,
    rename: (id: PointId, name: string) => update({ ...subject, ...renamed(model, subject, id, name), progress: 0 }),
    begin: () => set({ draft: BLANK }),
    cancel: () => set(IDLE),
    choose: (chosen: number) => set(chosen === doing.chosen ? IDLE : { chosen }),
    change: (at: number) => set({ draft: reopened(conditions[at], at) }),
    onTap(finger: ScreenPoint, view: View) {
      const point = pointUnder(offeredPoints(model), finger, view);
      const segment = segmentUnder(model, finger, view);
      const isSegment =
        segment && (!point || (segment.ends.includes(point) && Math.abs(segment.share - 1 / 2) < MIDDLE));
      if (isSegment) tap({ flat: segment.ends });
      else if (point) tap({ point });
    },
  };
}

export type Stating = ReturnType<typeof useStating>;
