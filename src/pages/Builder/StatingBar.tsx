import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../Components/Controls/Button';
import { IconButton } from '../../Components/Controls/IconButton';
import { Sentence } from '../../Components/Notation/Sentence';
import { usePlainPhrase } from '../../Components/Notation/usePlainPhrase';
import { useLater } from '../../Components/Scene/useLater';
import { BarText } from '../../Components/Text/ScaleProvider';
import { useSpoken } from '../../Components/Text/speech';
import { colors, space } from '../../theme/theme';
import { isWhole } from '../../tools/builder/draft';
import { VERBS } from '../../tools/builder/verbs';
import { draftPhrase, refusalPhrase } from '../../tools/builder/wording';
import type { Stating } from './useStating';

/** Stays above the panel: the condition as far as it has been tapped, and why the last one was refused. */
export function StatingBar({ stating, withheld }: { stating: Stating; withheld?: boolean }) {
  const { t } = useTranslation();
  const plain = usePlainPhrase();
  const { draft, refusal, model } = stating;
  const clashing = useLater(refusal?.clashing);
  const refused = refusal && refusalPhrase(refusal.reason, clashing ?? [], model);
  const said = useMemo(() => draft && draftPhrase(draft, model, withheld), [draft, model, withheld]);
  const spoken = refused ?? said;
  useSpoken(spoken ? plain(spoken) : '');
  if (!spoken) return null;

  return (
    <View role="status" style={styles.bar}>
      <BarText>
        {draft && said && (
          <View style={styles.line}>
            <View style={styles.words}>
              <Sentence phrase={said} testID="draft" />
            </View>
            {draft.verb && 'claim' in VERBS[draft.verb] && isWhole(draft) && (
              <Button
                kind="primary"
                label={t('builder.finish')}
                onPress={() => stating.tap('finish')}
                testID="draft-finish"
              />
            )}
            <IconButton
              icon="backspace"
              label={t('builder.back')}
              disabled={draft.flats.length === 0 && !draft.verb}
              onPress={() => stating.tap('back')}
              testID="draft-back"
            />
            <IconButton icon="close" label={t('common.cancel')} onPress={stating.cancel} testID="draft-cancel" />
          </View>
        )}
        {refused && (
          <View style={styles.refusal}>
            <Sentence phrase={refused} variant="caption" color={colors.error} testID="refusal" />
          </View>
        )}
      </BarText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
  },
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs / 2 },
  words: { flex: 1 },
  refusal: { paddingVertical: space.xs, paddingRight: space.m },
});
