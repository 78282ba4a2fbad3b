import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Choice } from '../../Components/Controls/Choice';
import { Note } from '../../Components/Layout/Note';
import type { Round } from '../../geometry/solids/types';
import type { Scene } from '../../state/scene';
import { space } from '../../theme/theme';
import type { ViewerState } from '../../tools/viewer';

const WAYS = ['solid', 'revolving', 'axial'] as const;
const AXIAL_ROW = 'axialArea';

interface Props {
  round: Round;
  state: ViewerState;
  update(patch: Partial<Scene<ViewerState>>): void;
}

/** Shows a round solid as it is, as its plane figure revolving, or with its axial section. */
export function RoundChoice({ round, state, update }: Props) {
  const { t } = useTranslation();
  const shown = state.revolving ? 'revolving' : state.chosen === AXIAL_ROW ? 'axial' : 'solid';
  const show = (way: (typeof WAYS)[number]) =>
    update({
      progress: 0,
      toolState: { ...state, chosen: way === 'axial' ? AXIAL_ROW : null, revolving: way === 'revolving' || undefined },
    });
  return (
    <View style={styles.block}>
      <Choice
        label={t('viewer.show')}
        options={WAYS.map((way) => ({ value: way, label: t(`viewer.ways.${way}`), testID: `show-${way}` }))}
        value={shown}
        onChange={show}
      />
      {shown !== 'solid' && <Note testID="round-note">{t(`viewer.${shown}.${round}`)}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.xs } });
