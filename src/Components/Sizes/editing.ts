export interface Selection {
  start: number;
  end: number;
}

/** The keys that change the text: a character, or null for delete. */
export type TextKeystroke = string | null;

/** What a key does to a text, and where it leaves the caret. */
export function afterKey(text: string, { start, end }: Selection, key: TextKeystroke): { text: string; caret: number } {
  const before = text.slice(0, start);
  const kept = key === null && start === end ? [...before].slice(0, -1).join('') : before + (key ?? '');
  return { text: kept + text.slice(end), caret: kept.length };
}
