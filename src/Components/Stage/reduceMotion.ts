import { AccessibilityInfo } from 'react-native';

let wanted = false;
const update = (enabled: boolean) => void (wanted = enabled);

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

/** The system's reduce-motion setting as it is now. Reanimated's hook knows only what it was at launch. */
export const prefersReducedMotion = (): boolean => wanted;
