import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { markPhrase } from '../../geometry/model/wording';
import { colors } from '../../theme/theme';
import { IconButton } from '../Controls/IconButton';
import { Tappable } from '../Controls/Tappable';
import { usePlainPhrase } from '../Notation/usePlainPhrase';
import type { Entry } from './constructingFigure';
import { EntryText } from './EntryText';
import type { Constructing } from './useConstructing';

/** Marks as rows. A tap lights one up in the figure, and while the panel is open each can be deleted. */
export function MadeList({ constructing, entries }: { constructing: Constructing; entries: readonly Entry[] }) {
  const { t } = useTranslation();
  const plain = usePlainPhrase();
  const { model, steps, open, dragging } = constructing;
  return (
    // The values are out of date until the finger lifts.
    <View style={dragging && styles.stale}>
      {entries.map((entry) => {
        const { id } = entry.mark;
        const isLit = id === steps.chosen;
        return (
          <View key={id} style={[styles.row, isLit && styles.lit]} testID="made">
            <Tappable onPress={() => steps.restart(isLit ? null : id)} pressedColor={colors.tint} style={styles.words}>
              <EntryText model={model} entry={entry} />
            </Tappable>
            {open && (
              <IconButton
                icon="trash"
                label={t('construct.remove', { thing: plain(markPhrase(model, entry.mark)) })}
                onPress={() => steps.remove(id)}
                testID="made-remove"
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.rule },
  lit: { backgroundColor: colors.accentWash },
  words: { flex: 1, justifyContent: 'center' },
  stale: { opacity: 0 },
});
