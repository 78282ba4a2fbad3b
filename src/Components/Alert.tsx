import { colors } from '../theme/theme';
import { Txt } from './Txt';
import { useSpoken } from './useSpoken';

/** Why something did not work. Screen readers say it as it appears. */
export function Alert({ text }: { text: string }) {
  useSpoken(text);
  return (
    <Txt role="alert" color={colors.error}>
      {text}
    </Txt>
  );
}
