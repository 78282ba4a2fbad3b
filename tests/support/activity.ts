import type { Page } from '@playwright/test';

/** What the page has done since it loaded. */
export interface Activity {
  /** Commits by any React renderer, the one inside the GL canvas included. */
  reactCommits: number;
  /** Animation frames in which something was drawn on a canvas. */
  framesDrawn: number;
  /** Calls of requestAnimationFrame, whether or not they drew. */
  framesRequested: number;
}

// Text rather than a function, so that no transpiler's helpers leak into the page.
const COUNTERS = `{
  const activity = (globalThis.activity = { reactCommits: 0, framesDrawn: 0, framesRequested: 0 });
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => void activity.reactCommits++,
  };
  const watch = (owner, name, count) => {
    const original = owner[name];
    owner[name] = function (...args) {
      count();
      return original.apply(this, args);
    };
  };
  let lastDrawn;
  const drew = () => {
    if (lastDrawn !== document.timeline.currentTime) activity.framesDrawn++;
    lastDrawn = document.timeline.currentTime;
  };
  watch(WebGL2RenderingContext.prototype, 'clear', drew);
  watch(CanvasRenderingContext2D.prototype, 'clearRect', drew);
  watch(globalThis, 'requestAnimationFrame', () => activity.framesRequested++);
}`;

/** Call before the page loads. Counts from outside, so it works on the production build. */
export async function countActivity(page: Page): Promise<void> {
  await page.addInitScript(COUNTERS);
}

export const activityOf = (page: Page) => page.evaluate<Activity>('activity');

/** What the page does while `action` runs. */
export async function activityDuring(page: Page, action: () => Promise<unknown>): Promise<Activity> {
  const before = await activityOf(page);
  await action();
  const after = await activityOf(page);
  return {
    reactCommits: after.reactCommits - before.reactCommits,
    framesDrawn: after.framesDrawn - before.framesDrawn,
    framesRequested: after.framesRequested - before.framesRequested,
  };
}
