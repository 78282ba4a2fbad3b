import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../Components/Controls/Button';
import { Dialog } from '../../Components/Controls/Dialog';
import { Note } from '../../Components/Layout/Note';
import { KeptInView } from '../../Components/Scene/PanelScrollView';
import { isHelper, pointsIn } from '../../geometry/conditions/mentions';
import { phrase } from '../../notation/phrase';
import { bodyOf } from '../../state/figureName';
import { space } from '../../theme/theme';
import { removed, restarted } from '../../tools/builder/edits';
import { phrasesOf } from '../../tools/builder/wording';
import { Chip, Chips } from './Chips';
import { StartChoice } from './StartChoice';
import type { Stating } from './useStating';

interface Props {
  stating: Stating;
  /** The words of a pasted problem that a condition was read from. */
  sourceOf?(index: number): string | undefined;
}

/** What can be done with the condition that is lit. */
function Actions({ stating, sourceOf, at }: Props & { at: number }) {
  const { t } = useTranslation();
  const { conditions } = stating;
  const [restarting, setRestarting] = useState(false);
  const without = removed(conditions, at);
  const source = sourceOf?.(at);
  const change = () => (conditions[at] === bodyOf(conditions) ? setRestarting(true) : stating.change(at));
  return (
    <KeptInView end="bottom" style={styles.list}>
      {source !== undefined && (
        <Note userText testID="condition-source">
          {t('builder.source', { source })}
        </Note>
      )}
      <Chips>
        <Button icon="rename" label={t('builder.change')} onPress={change} testID="condition-change" />
        {without && (
          <Button
            icon="trash"
            label={t('builder.remove')}
            onPress={() => stating.apply(without)}
            testID="condition-remove"
          />
        )}
      </Chips>
      <Dialog visible={restarting} title={t('builder.otherSolid')} onClose={() => setRestarting(false)}>
        <StartChoice
          onChoose={(start) => {
            setRestarting(false);
            stating.apply(restarted(conditions, start));
          }}
        />
      </Dialog>
    </KeptInView>
  );
}

/** The conditions in the textbook's notation. One that is tapped lights up in the figure. */
export function ConditionList({ stating, sourceOf }: Props) {
  const { t } = useTranslation();
  const { model, conditions, chosen } = stating;
  const phrases = useMemo(() => phrasesOf(model), [model]);
  // A condition on points that the figure does not show goes by the words that it was read from, once for all of them.
  const words = conditions.map((each, i) =>
    each.kind !== 'fold' && each !== bodyOf(conditions) && pointsIn(each).some(isHelper) ? sourceOf?.(i) : undefined,
  );
  const labels = words.map((value, i) =>
    value ? words.indexOf(value) === i && phrase('paste.value', { value }) : phrases[i],
  );
  return (
    <View style={styles.list}>
      <Chips>
        {labels.map(
          (label, i) =>
            label && (
              <Chip
                key={i}
                label={label}
                on={i === chosen}
                onPress={() => stating.choose(i)}
                testID={`condition-${i}`}
              />
            ),
        )}
        <Button kind="quiet" icon="plus" label={t('builder.add')} onPress={stating.begin} testID="condition-add" />
      </Chips>
      {chosen !== undefined && <Actions key={chosen} {...{ stating, sourceOf }} at={chosen} />}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.s } });
