import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { buildSite, type BuildMode } from '../../scripts/lib/site';

const temporaryBuilds = () => path.join(process.env.BROWSER_RUN_DIR!, 'builds');

/** Set WEB_BUILDS to a folder to keep the builds from one run to the next. */
export const builtSite = (mode: BuildMode) => path.resolve(process.env.WEB_BUILDS ?? temporaryBuilds(), mode);

/** Playwright's global setup: builds the sites before any worker starts, and returns the teardown. */
export default async function buildSites() {
  for (const mode of ['production', 'development'] as const) {
    if (!existsSync(path.join(builtSite(mode), 'index.html'))) await buildSite(builtSite(mode), mode);
  }
  return () => rm(temporaryBuilds(), { recursive: true, force: true });
}
