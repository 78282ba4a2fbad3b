import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../../Components/Controls/Tappable';
import { MathText } from '../../../Components/Notation/MathText';
import { Sentence } from '../../../Components/Notation/Sentence';
import { usePlainPhrase } from '../../../Components/Notation/usePlainPhrase';
import { Txt } from '../../../Components/Text/Txt';
import type { Solid } from '../../../geometry/solids/registry';
import { reasonsFor } from '../../../geometry/unfolding/reasons';
import { plainText } from '../../../notation/plainText';
import { colors, space } from '../../../theme/theme';

interface Props {
  solid: Solid;
  followed?: readonly string[];
  onFollow(tags?: string[]): void;
}

/** The lines from a net to its formula. Tapping one lights its part of the figure. */
export function Reasons({ solid, followed, onFollow }: Props) {
  const { t } = useTranslation();
  const plain = usePlainPhrase();
  const reasons = useMemo(() => reasonsFor(solid), [solid]);
  if (reasons.length === 0) return null;
  return (
    <View>
      <Txt variant="strong" role="heading" aria-level={2} style={styles.head}>
        {t('unfolding.why.title')}
      </Txt>
      {reasons.map(({ says, formula, lights }, i) => {
        const isLit = lights.join() === followed?.join();
        return (
          <Tappable
            key={says.key}
            role="switch"
            aria-checked={isLit}
            aria-label={`${plain(says)} ${plainText(formula)}`}
            onPress={() => onFollow(isLit ? undefined : lights)}
            pressedColor={colors.tint}
            style={styles.line}
            testID={`reason-${i + 1}`}
          >
            <View style={[styles.lamp, isLit && styles.lit]} />
            <View style={styles.words}>
              <Sentence phrase={says} />
              <MathText expr={formula} color={isLit ? colors.accent : colors.ink} />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: space.xs, borderBottomWidth: 1, borderColor: colors.ink },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
  },
  lamp: { width: space.l, height: space.l, borderRadius: space.s, borderWidth: 1, borderColor: colors.outline },
  lit: { borderColor: colors.accent, backgroundColor: colors.accent },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
});
