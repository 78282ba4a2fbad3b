import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pointOf } from '../../geometry/model/points';
import { points } from '../../notation/expr';
import { plainText } from '../../notation/plainText';
import { space } from '../../theme/theme';
import { Button } from '../Controls/Button';
import { Choice } from '../Controls/Choice';
import { ListRow } from '../Controls/ListRow';
import { Note } from '../Layout/Note';
import { KeptInView } from '../Scene/PanelScrollView';
import { LetterDialog } from './LetterDialog';
import { MadeList } from './MadeList';
import { MODES } from './modes';
import { RatioFields } from './RatioFields';
import { offeredPoints, rimsOf } from './targets';
import type { Constructing } from './useConstructing';

/** Where a button puts a point on a rim: in front, and to the right. */
const FIRST_ANGLE = 300;
const RIM_NAMES = { '0': 'base', '1': 'top', '1/2': 'equator' } as const;

interface Props {
  constructing: Constructing;
}

/** Does by buttons what a tap on the figure does, for points that lie close together and for screen readers. */
function Targets({ constructing: { model, steps } }: Props) {
  const { t } = useTranslation();
  const options = useMemo(
    () =>
      offeredPoints(model).map(({ id, name }) => {
        const expr = points(name);
        return { value: id, label: plainText(expr), expr, testID: `construct-point-${name}` };
      }),
    [model],
  );
  if (steps.mode !== 'rim') {
    const last = steps.picks[steps.picks.length - 1] ?? null;
    return (
      <View style={styles.letters}>
        <Note aria-hidden>{t('construct.points')}</Note>
        <Choice label={t('construct.points')} options={options} value={last} onChange={steps.toggle} />
      </View>
    );
  }
  return rimsOf(model).map((share) => (
    <Button
      key={share}
      label={t(`construct.onRim.${RIM_NAMES[share]}`)}
      onPress={() => steps.addOnRim({ kind: 'side', angleDeg: FIRST_ANGLE, share })}
    />
  ));
}

function OpenPanel({ constructing }: Props) {
  const { t } = useTranslation();
  const { model, steps, entries } = constructing;
  const { mode, picks } = steps;
  const modes = MODES.filter((each) => each !== 'rim' || rimsOf(model).length > 0);
  return (
    <View style={styles.panel}>
      <KeptInView end="bottom">
        <Choice
          oneLine
          label={t('construct.tool')}
          options={modes.map((value) => ({
            value,
            label: t(`construct.modes.${value}`),
            testID: `construct-${value}`,
          }))}
          value={mode}
          onChange={steps.setMode}
        />
      </KeptInView>
      {mode === 'division' && <RatioFields steps={steps} />}
      {mode === 'centre' && (
        <Button
          kind="primary"
          label={t('construct.placeCentre')}
          disabled={picks.length < 3}
          onPress={steps.finish}
          testID="construct-finish"
        />
      )}
      <Targets constructing={constructing} />
      <MadeList constructing={constructing} entries={entries} />
      {mode === 'rename' && picks.length > 0 && (
        <LetterDialog
          model={model}
          point={pointOf(model, picks[0])}
          onRename={steps.rename}
          onClose={() => steps.restart()}
        />
      )}
    </View>
  );
}

/** Closed, it is one row under the lengths of the joined segments. Open, it has the modes, and lists all that was made. */
export function ConstructPanel({ constructing }: Props) {
  const { t } = useTranslation();
  if (constructing.open) return <OpenPanel constructing={constructing} />;
  return (
    <View>
      <MadeList constructing={constructing} entries={constructing.entries.filter(({ length }) => length)} />
      <ListRow
        title={t('construct.title')}
        detail={t('construct.detail')}
        onPress={() => constructing.show(true)}
        testID="construct"
      />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.m }, letters: { gap: space.xs } });
