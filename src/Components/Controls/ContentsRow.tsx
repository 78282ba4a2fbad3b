import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, space } from '../../theme/theme';
import { Note } from '../Layout/Note';
import { Txt } from '../Text/Txt';
import { Tappable } from './Tappable';

interface Props {
  number: number;
  title: string;
  detail: string;
  /** Stands where a book gives the page. */
  badge: { text: string; color: string };
  testID: string;
  onPress(): void;
}

/** A line of a book's contents: number, title, a dotted leader, and a few words below. */
export function ContentsRow({ number, title, detail, badge, testID, onPress }: Props) {
  return (
    <Tappable
      aria-label={`${title}, ${badge.text}, ${detail}`}
      testID={testID}
      onPress={onPress}
      pressedColor={colors.tint}
      style={styles.row}
    >
      <Txt color={colors.quiet} style={styles.number}>
        {number}
      </Txt>
      <View style={styles.words}>
        <View style={styles.line}>
          <Txt variant="strong" style={styles.title}>
            {title}
          </Txt>
          <View style={styles.leader}>
            <Svg width="100%" height={2}>
              <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.outline} strokeWidth={1.2} strokeDasharray="1.2 4" />
            </Svg>
          </View>
          <Txt variant="caption" color={badge.color}>
            {badge.text}
          </Txt>
        </View>
        <Note>{detail}</Note>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: space.s },
  number: { minWidth: space.xl, paddingRight: space.s },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  title: { flexShrink: 1 },
  leader: { flex: 1 },
});
