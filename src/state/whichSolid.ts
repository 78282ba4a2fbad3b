// Apart from scene.ts, because Home's script loads that and must not load the solids.
import { kindOf, nameOf } from '../geometry/solids/registry';
import type { TextKey } from '../locales/keys';
import { solidOf } from '../reading/readSolid';
import { figureName, figureTitle } from './figureName';
import type { Subject } from './scene';

/** What a subject's solid is called. */
export function solidName({ solidType, params, built }: Subject): TextKey {
  if (built) return figureName(built.conditions);
  const kind = kindOf(solidType, params.n)!;
  return kind.becomes ? nameOf(solidOf(solidType, params)) : kind.name;
}

/** Whether two subjects are the same solid, perhaps with other sizes, conditions or points. */
export function isSameSolid(first: Subject, second: Subject): boolean {
  const keyOf = ({ solidType, params, built }: Subject) =>
    built ? JSON.stringify(figureTitle(built.conditions)) : kindOf(solidType, params.n);
  return keyOf(first) === keyOf(second);
}
