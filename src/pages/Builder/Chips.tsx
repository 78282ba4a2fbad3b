import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Tappable } from '../../Components/Controls/Tappable';
import { Sentence } from '../../Components/Notation/Sentence';
import { usePlainPhrase } from '../../Components/Notation/usePlainPhrase';
import type { Phrase } from '../../notation/phrase';
import { colors, radius, space } from '../../theme/theme';

interface Props {
  label: Phrase;
  /** Given, it makes the chip a switch. */
  on?: boolean;
  /** True for what is only on offer, as against what the figure has. */
  offered?: boolean;
  onPress(): void;
  testID: string;
}

/** A button that holds words and notation. */
export function Chip({ label, on, offered, onPress, testID }: Props) {
  const plain = usePlainPhrase();
  return (
    <Tappable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={plain(label)}
      aria-checked={on}
      onPress={() => onPress()}
      style={[styles.chip, offered ? styles.offered : styles.held, on && styles.on]}
      testID={testID}
    >
      <Sentence phrase={label} color={on ? colors.accent : colors.ink} />
    </Tappable>
  );
}

/** Chips that wrap, or else scroll sideways from edge to edge of the panel. */
export function Chips({ oneLine, children }: { oneLine?: boolean; children: ReactNode }) {
  if (!oneLine) return <View style={[styles.row, styles.wrap]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={[styles.row, styles.inset]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  wrap: { flexWrap: 'wrap' },
  bleed: { marginHorizontal: -space.l },
  inset: { paddingHorizontal: space.l },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.s,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  offered: { borderColor: colors.rule },
  held: { borderColor: colors.tint, backgroundColor: colors.tint },
  on: { borderColor: colors.accent, backgroundColor: colors.accentWash },
});
