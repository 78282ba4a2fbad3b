import { useEffect, useState } from 'react';

/** Long enough for the new figure to be drawn, and for a quick second tap to make the work needless. */
const PAUSE_MS = 120;

/** The result of slow work, which is done only after the screen has caught up. Undefined until then. */
export function useLater<Value>(work: (() => Value) | undefined): Value | undefined {
  const [done, setDone] = useState<{ work: () => Value; value: Value }>();
  useEffect(() => {
    if (!work) return;
    const timer = setTimeout(() => setDone({ work, value: work() }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [work]);
  return done && done.work === work ? done.value : undefined;
}
