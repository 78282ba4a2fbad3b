import type { Statement } from './syntax';

/** As a library, Peggy's parser reports how far it came, and throws nothing. */
export function parse(
  text: string,
  options: { peg$library: true },
): { peg$result: Statement[]; peg$success: boolean; peg$maxFailPos: number };
