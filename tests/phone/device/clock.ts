// Timers run on a simulated clock, so that a journey waits for nothing.
const FRAME_MS = 16;
/** So many timers at one moment mean that the app is in a loop. */
const MOST_TIMERS = 20_000;

const timers = new Map();
let lastId = 0;
let elapsed = 0;

function schedule(callback, ms, repeats) {
  timers.set(++lastId, { callback, due: elapsed + ms, period: repeats ? Math.max(ms, 1) : 0 });
  return lastId;
}

const cancel = (id) => void timers.delete(id);
const realNow = Date.now;
// Real time counts too, for code that works until a deadline.
Date.now = () => realNow() + Math.round(elapsed);
const now = () => globalThis.__now() + elapsed;

Object.assign(globalThis, {
  setTimeout: (callback, ms = 0, ...args) => schedule(() => callback(...args), ms, false),
  setInterval: (callback, ms = 0, ...args) => schedule(() => callback(...args), ms, true),
  requestAnimationFrame: (callback) => schedule(() => callback(now()), FRAME_MS, false),
  requestIdleCallback: (callback) => schedule(() => callback({ timeRemaining: () => FRAME_MS }), FRAME_MS, false),
  clearTimeout: cancel,
  clearInterval: cancel,
  cancelAnimationFrame: cancel,
  cancelIdleCallback: cancel,
  nativePerformanceNow: now,
  performance: { now },
});

function firstDue(end) {
  let first;
  for (const entry of timers) if (entry[1].due <= end && (!first || entry[1].due < first[1].due)) first = entry;
  return first;
}

export function advance(ms) {
  const end = elapsed + ms;
  for (let count = 0; count < MOST_TIMERS; count++) {
    globalThis.__drain();
    const first = firstDue(end);
    if (!first) return void (elapsed = end);
    const [id, timer] = first;
    elapsed = Math.max(elapsed, timer.due);
    if (timer.period) timer.due += timer.period;
    else timers.delete(id);
    timer.callback();
  }
  throw new Error('The app never comes to rest.');
}
