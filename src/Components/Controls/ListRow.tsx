import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme/theme';
import { Note } from '../Layout/Note';
import { Txt } from '../Text/Txt';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  detail?: string;
  /** A word on the row's state, at its right. */
  badge?: string;
  onPress(): void;
  testID?: string;
}

export const ListRow = ({ title, detail, badge, onPress, testID }: Props) => (
  <Tappable onPress={() => onPress()} pressedColor={colors.tint} style={styles.row} testID={testID}>
    <View style={styles.words}>
      <Txt>{title}</Txt>
      {!!detail && <Note>{detail}</Note>}
    </View>
    {!!badge && <Note style={styles.badge}>{badge}</Note>}
    <Icon name="chevron" size={18} color={colors.outline} />
  </Tappable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
  },
  words: { flex: 1 },
  badge: { maxWidth: '40%' },
});
