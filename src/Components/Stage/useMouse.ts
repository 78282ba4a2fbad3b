import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { StageController } from './StageController';

/** A phone zooms and pans with two fingers. The web twin adds the wheel and the right button. */
export const useMouse: (
  target: RefObject<View | null>,
  controller: StageController,
  enabled: boolean,
) => void = () => {};
