import { AccessibilityInfo } from 'react-native';

let wanted = false;
const heed = (enabled: boolean) => void (wanted = enabled);

void AccessibilityInfo.isReduceMotionEnabled().then(heed);
AccessibilityInfo.addEventListener('reduceMotionChanged', heed);

/** The system's reduce-motion setting as it is now. Reanimated's hook knows only what it was at launch. */
export const wantsLessMotion = (): boolean => wanted;
