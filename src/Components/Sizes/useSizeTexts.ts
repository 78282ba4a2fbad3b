import { useState } from 'react';
import { readParams, type Params } from '../../geometry/solids/params';
import { SOLIDS, type SolidType } from '../../geometry/solids/registry';
import type { TextKey } from '../../locales/keys';
import { readSize, type SizeReading } from '../../reading/readSize';

export interface SizeTexts {
  texts: Params;
  /** In the order of the solid's fields. */
  readings: SizeReading[];
  conflict: TextKey | null;
  edit(key: string, text: string): void;
}

/** What is in the fields, legal or not. Only sizes that make a solid are handed on, so the last good figure stays. */
export function useSizeTexts(type: SolidType, params: Params, onChange: (params: Params) => void): SizeTexts {
  const given = JSON.stringify([type, params]);
  const [draft, setDraft] = useState({ given, texts: params });
  if (draft.given !== given) setDraft({ given, texts: params });
  const texts = draft.given === given ? draft.texts : params;

  const { fields, conflict } = SOLIDS[type];
  const readings = fields.map(({ key }) => readSize(texts[key]));
  const sizes = readings.flatMap((reading, i) => (reading.ok ? [[fields[i].key, reading.value] as const] : []));
  return {
    texts,
    readings,
    conflict: (sizes.length === fields.length && conflict?.(Object.fromEntries(sizes))) || null,
    edit(key, text) {
      const edited = { ...texts, [key]: text };
      setDraft({ given, texts: edited });
      if (readParams(type, edited)) onChange(edited);
    },
  };
}
