import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { lettersOf } from '../../geometry/model/points';
import type { Model } from '../../geometry/model/types';
import { withCommas } from '../../notation/expr';
import { phrase } from '../../notation/phrase';
import { colors } from '../../theme/theme';
import { Button } from '../Controls/Button';
import { Sentence } from '../Notation/Sentence';
import { Verdict } from '../Scene/Verdict';
import { useKeypadTarget } from '../Sizes/KeypadProvider';
import { BarText } from '../Text/ScaleProvider';
import type { Entry } from './constructingFigure';
import { EntryText } from './EntryText';
import type { Steps } from './useSteps';

interface Props {
  model: Model;
  steps: Steps;
  lit?: Entry;
  onDone(): void;
}

/** What to tap next, over what the last taps made. It stays in view, with the way out. */
export function Prompt({ model, steps: { step, picks, outcome }, lit, onDone }: Props) {
  const { t } = useTranslation();
  if (useKeypadTarget()) return null;
  const picked = withCommas(picks.map((id) => lettersOf(model, id)));
  const ask = phrase(`construct.ask.${step?.ask ?? 'rename'}`);
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Verdict headline={outcome?.said ?? ask} refused={outcome?.refused} answer={lit?.length ?? undefined}>
          {picks.length > 0 && <Sentence phrase={phrase('picking.picked', { points: picked })} testID="picked" />}
          {outcome && <Sentence phrase={ask} />}
          {lit && <EntryText model={model} entry={lit} />}
        </Verdict>
      </View>
      <View style={styles.done}>
        <BarText>
          <Button kind="quiet" label={t('construct.done')} onPress={onDone} testID="construct-done" />
        </BarText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  words: { flex: 1 },
  done: { justifyContent: 'center', borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.rule },
});
