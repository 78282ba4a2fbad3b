import type { NavigationAction } from '@react-navigation/native';

export interface StackHandle {
  getState(): { index: number };
  dispatch(action: NavigationAction): void;
}

/** On a phone the native stack answers the back button and the back swipe itself. */
export const useBrowserHistory: (stack: StackHandle, depth: number) => void = () => {};
