import { colors } from '../theme/theme';
import { Txt, type TxtProps } from './Txt';
import { useSpoken } from './useSpoken';

/** Why something did not work. Screen readers say it as it appears. */
export function Alert({ text, ...look }: { text: string } & Pick<TxtProps, 'variant' | 'style' | 'testID'>) {
  useSpoken(text);
  return (
    <Txt role="alert" color={colors.error} {...look}>
      {text}
    </Txt>
  );
}
