import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Director } from './Director';

/** A phone zooms and pans with two fingers. The web twin adds the wheel and the right button. */
export const useMouse: (target: RefObject<View | null>, director: Director, enabled: boolean) => void = () => {};
