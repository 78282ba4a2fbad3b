import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dividableSegments } from '../../geometry/candidates';
import { namePoints, type Letters } from '../../geometry/points';
import { points, row, symbol } from '../../notation/expr';
import { phrase } from '../../notation/phrase';
import { colors, radius, space } from '../../theme/theme';
import { Button } from '../Controls/Button';
import { Tappable } from '../Controls/Tappable';
import { Sentence } from '../Notation/Sentence';
import { usePlainPhrase } from '../Notation/usePlainPhrase';
import { RatioChoice } from './RatioChoice';
import type { Picking } from './usePicking';

function CandidateList({ picking }: { picking: Picking }) {
  const plain = usePlainPhrase();
  return (
    <View style={styles.wrap}>
      {picking.candidates.map(({ ref, title }) => (
        <Tappable
          key={ref}
          aria-label={plain(title)}
          onPress={() => picking.add(ref)}
          style={styles.chip}
          testID={`pick-${ref}`}
        >
          <Sentence phrase={title} />
        </Tappable>
      ))}
    </View>
  );
}

/** The picks so far, the ways to take them back, and the points on offer as a list. */
export function PickingPanel({ picking, letters }: { picking: Picking; letters?: Letters }) {
  const { t } = useTranslation();
  const [listed, setListed] = useState(false);
  const { solid, picks, candidates } = picking;
  const open = candidates.length > 0;
  const none = picks.length === 0;
  const names = namePoints(solid, picks, letters).flatMap(({ name }) => [symbol(','), points(name)]);
  return (
    <View style={styles.panel}>
      <Sentence
        phrase={none ? phrase('picking.nonePicked') : phrase('picking.picked', { points: row(names.slice(1)) })}
        testID="picked"
      />
      <View style={styles.wrap}>
        <Button label={t('picking.undo')} disabled={none} onPress={picking.undo} testID="pick-undo" />
        <Button label={t('picking.clear')} disabled={none} onPress={picking.clear} testID="pick-clear" />
        {open && (
          <Button
            label={t(listed ? 'picking.hideList' : 'picking.showList')}
            onPress={() => setListed(!listed)}
            testID="pick-list"
          />
        )}
      </View>
      {open && dividableSegments(solid).length > 0 && <RatioChoice ratio={picking.ratio} onChange={picking.setRatio} />}
      {open && listed && <CandidateList picking={picking} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.s },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
});
