import { createContext, useContext, useEffect } from 'react';
import type { TextKey } from '../../locales/keys';

/** What to say of something that leaving a screen would lose. `go` is on the button that leaves all the same. */
export type Loss = Record<'title' | 'text' | 'go', TextKey>;

export const ReportUnsavedWork = createContext<(loss: Loss | null) => void>(() => {});

/** While there is a `loss`, leaving the screen asks first. Where leaving also ends a trial, one question covers both. */
export function useUnsavedWork(loss: Loss | null): void {
  const report = useContext(ReportUnsavedWork);
  useEffect(() => {
    report(loss);
    return () => report(null);
  }, [loss, report]);
}
