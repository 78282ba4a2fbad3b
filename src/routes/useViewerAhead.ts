import { useEffect } from 'react';
import { isInstalled } from '../services/installed';
import { SCREENS } from './screens';

/** Long enough for Home to be on the screen, and shorter than anyone takes to choose from it. */
const PAUSE_MS = 200;

/** Loads the viewer, whose code every figure needs, while the user is still reading Home. */
export function useViewerAhead(): void {
  useEffect(() => {
    if (!isInstalled()) return;
    // If this fails, opening the viewer tries again and reports it.
    const timer = setTimeout(() => SCREENS.viewer.preload?.().catch(() => {}), PAUSE_MS);
    return () => clearTimeout(timer);
  }, []);
}
