import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say the text whenever it changes. */
export function useSpoken(text: string): void {
  useEffect(() => void AccessibilityInfo.announceForAccessibility(text), [text]);
}
