import { rm } from 'node:fs/promises';

import { temporaryBuilds } from './builds';

export default function removeBuilds(): Promise<void> {
  return rm(temporaryBuilds(), { recursive: true, force: true });
}
