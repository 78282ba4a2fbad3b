import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme/theme';

/** Line drawings on a grid of 24. */
const ICONS = {
  back: 'M15 5l-7 7 7 7',
  chevron: 'M9 6l6 6-6 6',
  down: 'M6 9l6 6 6-6',
  up: 'M6 15l6-6 6 6',
  close: 'M6 6l12 12M18 6L6 18',
  minus: 'M5.5 12h13',
  plus: 'M5.5 12h13M12 5.5v13',
  rename: 'M4.5 19.5l1-4L16 5l3 3L8.5 18.5zM14 7l3 3M13 19.5h6.5',
  reset: 'M5 12.5a7.2 7.2 0 1 0 2.3-5.7L4.8 9M4.5 4.5V9.2h4.7',
  labels: 'M3.5 18L10.5 5l2.5 13M6 13.5h6M17 14.5l2-1.5v7',
  oblique: 'M4 9h11v11H4zM4 9l5-5h11v11l-5 5M15 9l5-5',
  save: 'M6.5 4h11v16.5L12 16.5l-5.5 4z',
  tools: 'M4.5 4v15.5H20zM8.5 13v3h3z',
  stepBack: 'M17.5 6v12L9 12zM6.5 6v12',
  stepForward: 'M6.5 6v12l8.5-6zM17.5 6v12',
  turn: 'M12 3.5l7.5 4.2v8.6L12 20.5l-7.5-4.2V7.7zM4.5 7.7L12 12l7.5-4.3M12 12v8.5',
  pen: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  eraser: 'M8.5 19.5l-5-5 10-10 7 7-8 8zM8 10l7 7M12.5 19.5H20',
  undo: 'M8.5 5L4 9.5 8.5 14M4 9.5h11a5 5 0 0 1 0 10h-5',
  redo: 'M15.5 5L20 9.5 15.5 14M20 9.5H9a5 5 0 0 0 0 10h5',
  trash: 'M4.5 7h15M9.5 7V4.5h5V7M6.5 7l1 13h9l1-13M10.3 11v5.5M13.7 11v5.5',
  export: 'M12 15V3.5M8 7.5l4-4 4 4M5 12.5V20h14v-7.5',
  root: 'M2.5 14l2.5-1.5 3.5 7.5L13 4.5h8.5',
  backspace: 'M9 5.5h11.5v13H9L3 12zM11.5 9.5l5 5M16.5 9.5l-5 5',
};

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 24, color = colors.ink }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={ICONS[name]} fill="none" stroke={color} strokeWidth={1.7} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
});
