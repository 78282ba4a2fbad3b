import { useState } from 'react';

import type { Real } from '../../exact/Real';
import { SOLIDS, type SolidType } from '../../geometry/solids/registry';
import type { TextKey } from '../../locales/keys';
import type { Result } from '../../notation/phrase';
import { readSize } from '../../reading/readSize';
import { type Params, readParams } from '../../reading/readSolid';

/** The focus has moved straight from one field to the next if it was away for fewer milliseconds than this. */
const FOCUS_GAP = 200;

interface Edit {
  key: string;
  typed: Params;
  /** The sizes from before the field was edited. */
  before: Params;
  /** The solid that the edit has led to. Any other comes from outside, and ends the edit. */
  outcome: string;
  leftAt?: number;
}

export interface Judgement {
  /** In the order of the solid's fields. */
  readings: Result<Real>[];
  conflict: TextKey | null;
}

export interface SizeTexts extends Judgement {
  /** What the fields show. */
  texts: Params;
  /** What was last typed, which the judgement is of. It is in the fields until the focus leaves. */
  typed: Params;
  change(key: string, text: string): void;
  enter(): void;
  leave(): void;
}

function judge(type: SolidType, texts: Params): Judgement {
  const { fields, conflict } = SOLIDS[type];
  const readings = fields.map(({ key }) => readSize(texts[key]));
  const sizes = readings.flatMap((reading, i) => (reading.ok ? [[fields[i].key, reading.value] as const] : []));
  return { readings, conflict: (sizes.length === fields.length && conflict?.(Object.fromEntries(sizes))) || null };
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
  const judgement = judge(type, typed);
  const leave = () => setEdit((last) => last && { ...last, leftAt: last.leftAt ?? Date.now() });

  return {
    ...judgement,
    texts,
    typed,
    change(key, text) {
      const edited = { ...texts, [key]: text };
      const before = open?.key === key ? open.before : params;
      const sizes = readParams(type, edited).ok ? edited : before;
      const outcome = identify(type, sizes);
      setEdit({ key, typed: edited, before, outcome });
      if (outcome !== identify(type, params)) onChange(sizes);
    },
    leave,
    enter() {
      // Sizes that only conflict stay in their fields, because the next field may settle it.
      if (!judgement.conflict) return leave();
      const now = Date.now();
      setEdit((last) => (last?.leftAt && now - last.leftAt < FOCUS_GAP ? { ...last, leftAt: undefined } : last));
    },
  };
}
