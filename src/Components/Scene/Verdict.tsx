import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Finding, Phrase } from '../../notation/phrase';
import { plainText } from '../../notation/plainText';
import { resultOf } from '../../notation/quantity';
import { colors, space, textSize, TOUCH } from '../../theme/theme';
import { FindingRow } from '../Notation/ReportCard';
import { Sentence } from '../Notation/Sentence';
import { usePlainPhrase } from '../Notation/usePlainPhrase';
import { useKeypadTarget } from '../Sizes/KeypadProvider';
import { BarText } from '../Text/ScaleProvider';
import { useSpoken } from '../Text/speech';
import { LINE_HEIGHT, Txt } from '../Text/Txt';

/** A window lower than this has no room for the verdict as well as the keypad and the size fields. */
export const ROOMY_HEIGHT = 700;

interface Props {
  /** What to pick next, why a pick is refused, or what has been found. */
  headline?: Phrase | string;
  refused?: boolean;
  answer?: Finding;
  /** Takes the answer's place until there is one. Given, even as false, it keeps room for two lines. */
  children?: ReactNode;
  testID?: string;
}

/** The two lines that a tool pins above its panel, so that they are seen wherever the panel is scrolled to. */
export function Verdict({ headline, refused, answer, children, testID = 'headline' }: Props) {
  const plain = usePlainPhrase();
  const words = typeof headline === 'object' ? plain(headline) : headline;
  const said = [words, answer && plain(answer.name) + plainText(resultOf(answer.quantity))];
  const typing = useKeypadTarget() !== null;
  const { height } = useWindowDimensions();
  // While a size is typed, a screen reader is busy with the keys.
  useSpoken(typing ? '' : said.filter(Boolean).join(' '));
  if (typing && height < ROOMY_HEIGHT) return null;
  const look = { variant: 'strong', color: refused ? colors.error : colors.ink, testID } as const;
  return (
    <View role="status" style={[styles.verdict, children !== undefined && styles.twoLines]} testID="verdict-bar">
      <BarText>
        {typeof headline === 'string' ? (
          <Txt {...look}>{headline}</Txt>
        ) : (
          headline && <Sentence phrase={headline} {...look} />
        )}
        {answer ? <FindingRow finding={answer} ruled={false} /> : children}
      </BarText>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: {
    justifyContent: 'center',
    minHeight: TOUCH,
    paddingHorizontal: space.l,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
  },
  // One height for a prompt and an answer keeps the controls below in one place from tap to tap.
  twoLines: {
    minHeight: space.s + textSize.body * LINE_HEIGHT + TOUCH + StyleSheet.hairlineWidth,
    paddingTop: space.s,
    justifyContent: 'flex-start',
  },
});
