import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { buildSite, type BuildMode } from '../../scripts/lib/site';

export const temporaryBuilds = () => path.join(process.env.BROWSER_RUN_DIR!, 'builds');

/** The folder of the built site, built on first use. Set WEB_BUILDS to a folder to keep builds between runs. */
export async function builtSite(mode: BuildMode): Promise<string> {
  const folder = path.resolve(process.env.WEB_BUILDS ?? temporaryBuilds(), mode);
  if (!existsSync(folder)) {
    // Two workers may both build. The first to finish wins, and neither sees half a site.
    const draft = `${folder}-${process.pid}`;
    await buildSite(draft, mode);
    await rename(draft, folder).catch(() => rm(draft, { recursive: true }));
  }
  return folder;
}
