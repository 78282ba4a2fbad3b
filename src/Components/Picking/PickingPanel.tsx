import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { points, withCommas } from '../../notation/expr';
import { type Phrase, phrase } from '../../notation/phrase';
import { space } from '../../theme/theme';
import { Button } from '../Controls/Button';
import { TintedKey } from '../Controls/TintedKey';
import { WrapRow } from '../Layout/WrapRow';
import { Sentence } from '../Notation/Sentence';
import { usePlainPhrase } from '../Notation/usePlainPhrase';
import { RatioChoice } from './RatioChoice';
import type { Picking } from './usePicking';

function CandidateList({ picking }: { picking: Picking }) {
  const plain = usePlainPhrase();
  return (
    <WrapRow>
      {picking.candidates.map(({ key, choice, title }) => (
        <TintedKey
          key={key}
          aria-label={plain(title)}
          onPress={() => picking.add(choice)}
          style={styles.chip}
          testID={`pick-${key}`}
        >
          <Sentence phrase={title} />
        </TintedKey>
      ))}
    </WrapRow>
  );
}

interface Props {
  picking: Picking;
}

/** The picks so far. `advice` stands in their place until the first. */
export function Picked({ picking: { picked }, advice = phrase('picking.nonePicked') }: Props & { advice?: Phrase }) {
  const names = withCommas(picked.map(({ name }) => points(name)));
  return (
    <View style={styles.picked}>
      <Sentence phrase={picked.length === 0 ? advice : phrase('picking.picked', { points: names })} testID="picked" />
    </View>
  );
}

/**
 * The ways to take picks back, and the points on offer as a list.
 * The picks move here from the verdict once it has an answer.
 */
export function PickingPanel({ picking }: Props) {
  const { t } = useTranslation();
  const [listed, setListed] = useState(false);
  const { model, picked, candidates } = picking;
  const open = candidates.length > 0;
  const none = picked.length === 0;
  return (
    <View style={styles.panel}>
      {!open && <Picked picking={picking} />}
      <WrapRow>
        <Button label={t('picking.undo')} disabled={none} onPress={picking.undo} testID="pick-undo" />
        <Button label={t('picking.clear')} disabled={none} onPress={picking.clear} testID="pick-clear" />
        {open && (
          <Button
            label={t(listed ? 'picking.hideList' : 'picking.showList')}
            onPress={() => setListed(!listed)}
            testID="pick-list"
          />
        )}
      </WrapRow>
      {open && model.segments.length > 0 && <RatioChoice ratio={picking.ratio} onChange={picking.setRatio} />}
      {open && listed && <CandidateList picking={picking} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picked: { paddingVertical: space.s },
  panel: { gap: space.s },
  chip: { maxWidth: '100%', paddingHorizontal: space.m },
});
