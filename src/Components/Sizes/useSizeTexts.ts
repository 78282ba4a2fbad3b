import { useState } from 'react';

import type { Real } from '../../exact/Real';
import type { SolidType } from '../../geometry/solids/registry';
import type { Phrase, Result } from '../../notation/phrase';
import { type Params, readGiven, type Reading, readingOf, readSolid, statedIn } from '../../reading/readSolid';
import { nearestTo, withGiven } from '../../reading/restate';

/** The focus has moved straight from one field to the next if it was away for fewer milliseconds than this. */
const FOCUS_GAP = 200;

interface Edit {
  key: string;
  typed: Params;
  /** The givens from before the field was edited. */
  before: Params;
  /** The solid that the edit has led to. Any other comes from outside, and ends the edit. */
  outcome: string;
  leftAt?: number;
}

export interface SizeTexts {
  /** The solid that holds. */
  solid: Reading;
  /** What the fields show. */
  texts: Params;
  /** What was last typed, which the readings and the conflict are of. It is in the fields until the focus leaves. */
  typed: Params;
  /** In the order of the typed givens. */
  readings: Result<Real>[];
  /** Why no solid fits givens that are each legal. */
  conflict: Phrase | null;
  change(key: string, text: string): void;
  /** Makes another quantity a given in the place of one. */
  replace(replaced: string, key: string): void;
  enter(): void;
  leave(): void;
}

const identify = (type: SolidType, params: Params) => JSON.stringify([type, params]);

/**
 * The texts of the size fields. Each key that gives a solid is handed on at once. A text that is refused hands on the
 * sizes from before the edit, since 10 was never meant by someone who goes on to type 101.
 */
export function useSizeTexts(type: SolidType, params: Params, onChange: (params: Params) => void): SizeTexts {
  const [latest, setEdit] = useState<Edit | null>(null);
  const edit = latest?.outcome === identify(type, params) ? latest : null;
  if (edit !== latest) setEdit(null);
  const open = edit?.leftAt === undefined ? edit : null;
  const typed = edit?.typed ?? params;
  const texts = open?.typed ?? params;
  const solid = readingOf(type, params);
  const readings = statedIn(solid.kind, typed).map((quantity) => readGiven(quantity, typed[quantity.key]));
  const whole = readSolid(type, typed);
  const conflict = !whole.ok && readings.every(({ ok }) => ok) ? whole.reason : null;
  const leave = () => setEdit((last) => last && { ...last, leftAt: last.leftAt ?? Date.now() });

  function handOn(key: string, wanted: Params, before: Params, settles = false) {
    const edited = nearestTo(readingOf(type, before).sizes, type, wanted);
    const held = readSolid(type, edited).ok ? edited : before;
    const outcome = identify(type, held);
    setEdit({ key, typed: edited, before: settles ? held : before, outcome });
    if (outcome !== identify(type, params)) onChange(held);
  }

  return {
    solid,
    texts,
    typed,
    readings,
    conflict,
    change: (key, text) => handOn(key, { ...texts, [key]: text }, open?.key === key ? open.before : params),
    replace: (replaced, key) => handOn(key, withGiven(texts, solid, replaced, key), params, true),
    leave,
    enter() {
      // Sizes that only conflict stay in their fields, because the next field may settle it.
      if (!conflict) return leave();
      const now = Date.now();
      setEdit((last) => (last?.leftAt && now - last.leftAt < FOCUS_GAP ? { ...last, leftAt: undefined } : last));
    },
  };
}
