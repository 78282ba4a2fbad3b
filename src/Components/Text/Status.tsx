import { colors } from '../../theme/theme';
import { useSpoken } from './speech';
import { Txt, type TxtProps } from './Txt';

/** A line that screen readers say as it appears or changes. The role alone does that only in a browser. */
export function Status({ text, ...look }: { text: string } & TxtProps) {
  useSpoken(text);
  return (
    <Txt role="status" {...look}>
      {text}
    </Txt>
  );
}

/** Why something did not work. */
export const Alert = (props: { text: string } & Pick<TxtProps, 'variant' | 'style' | 'testID'>) => (
  <Status role="alert" color={colors.error} {...props} />
);
