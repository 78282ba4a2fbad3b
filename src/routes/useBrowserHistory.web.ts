import { StackActions, usePreventRemoveContext } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { closeTopDialog } from '../Components/Controls/useDialogKeys.web';
import type { StackHandle } from './useBrowserHistory';

const entryDepth = (): number => history.state?.depth ?? 0;

/**
 * Keeps one entry of the browser's history for each screen in the stack, so that Back does what Android's does. An
 * entry holds its depth alone. React Navigation's own linking would need an address for each screen, which a plain
 * static server lacks, and its Forward would reopen closed screens.
 */
export function useBrowserHistory(stack: StackHandle, depth: number): void {
  const travelling = useRef(false);

  function travel(entries: number) {
    travelling.current = entries !== 0;
    if (entries !== 0) history.go(entries);
  }

  const followStack = useEffectEvent(() => {
    if (travelling.current) return;
    const { index } = stack.getState();
    while (entryDepth() < index) history.pushState({ depth: entryDepth() + 1 }, '');
    travel(index - entryDepth());
  });

  const onPopState = useEffectEvent(() => {
    if (travelling.current) {
      travelling.current = false;
      return followStack();
    }
    const screens = stack.getState().index - entryDepth();
    if (screens > 0 && !closeTopDialog()) stack.dispatch(StackActions.pop(screens));
    // Undoes a Forward, or a Back that closed a dialog or raised a question.
    travel(stack.getState().index - entryDepth());
  });

  useEffect(() => followStack(), [depth]);
  useEffect(() => {
    const listener = () => onPopState();
    addEventListener('popstate', listener);
    return () => removeEventListener('popstate', listener);
  }, []);

  // Reloading or closing the page leaves every screen, so the browser asks wherever one of them would.
  const guarded = Object.values(usePreventRemoveContext().preventedRoutes).some(({ preventRemove }) => preventRemove);
  useEffect(() => {
    if (!guarded) return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [guarded]);
}
