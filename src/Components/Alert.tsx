import { colors } from '../theme/theme';
import { Status } from './Status';
import type { TxtProps } from './Txt';

/** Why something did not work. */
export const Alert = (props: { text: string } & Pick<TxtProps, 'variant' | 'style' | 'testID'>) => (
  <Status role="alert" color={colors.error} {...props} />
);
