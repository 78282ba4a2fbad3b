import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { TintedKey } from '../../Components/Controls/TintedKey';
import { Txt } from '../../Components/Text/Txt';
import { colors, space, TOUCH } from '../../theme/theme';

/** Two groups, which share a line where there is room. */
const GROUPS = ['⊥∥∠△°', '√π₁₂′'];
const SUBSCRIPTS = '₀₁₂';
/** Alone on a key, these would be hard to make out. */
const AFTER_A_LETTER = '₁₂′';

export function SignKeys({ onKey }: { onKey(sign: string): void }) {
  const { t } = useTranslation();
  const key = (sign: string) => {
    const digit = SUBSCRIPTS.indexOf(sign);
    return (
      <TintedKey
        key={sign}
        aria-label={digit < 0 ? sign : t('paste.subscript', { digit })}
        onPress={() => onKey(sign)}
        style={styles.key}
        testID={`sign-${sign}`}
      >
        <Txt userText>
          {AFTER_A_LETTER.includes(sign) && <Text style={styles.letter}>x</Text>}
          {sign}
        </Txt>
      </TintedKey>
    );
  };
  return (
    <View role="group" aria-label={t('paste.keys')} style={styles.keys}>
      {GROUPS.map((signs) => (
        <View key={signs} style={styles.group}>
          {[...signs].map(key)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  group: { flexGrow: 1, flexDirection: 'row', gap: space.xs },
  letter: { color: colors.quiet, fontStyle: 'italic' },
  key: { flexGrow: 1, flexBasis: TOUCH },
});
