import { colors } from '../../theme/theme';
import { Txt, type TxtProps } from '../Text/Txt';

/** A few small, grey words beside what they explain. */
export const Note = (props: Omit<TxtProps, 'variant' | 'color'>) => (
  <Txt variant="caption" color={colors.quiet} {...props} />
);
