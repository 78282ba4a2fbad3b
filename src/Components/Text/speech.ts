import { createContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True inside a control or row that a screen reader says as a whole. TalkBack would otherwise stop at each formula in it. */
export const SpokenAsOne = createContext(false);

/** Has a phone's screen reader say the text whenever it changes. */
export function useSpoken(text: string): void {
  useEffect(() => void AccessibilityInfo.announceForAccessibility(text), [text]);
}
