import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../Components/Controls/Button';
import { Choice } from '../../Components/Controls/Choice';
import { Toggle } from '../../Components/Controls/Toggle';
import { Note } from '../../Components/Layout/Note';
import { WrapRow } from '../../Components/Layout/WrapRow';
import type { ViewsState } from '../../tools/views/state';

export interface PanelProps {
  state: ViewsState;
  change(patch: Partial<ViewsState>): void;
}

const DISPLAYS = ['alone', 'sheet'] as const;

export function DisplayChoice({ state, change }: PanelProps) {
  const { t } = useTranslation();
  return (
    <Choice
      label={t('stacks.display')}
      options={DISPLAYS.map((value) => ({ value, label: t(`stacks.displays.${value}`), testID: `stack-${value}` }))}
      value={state.alone ? 'alone' : 'sheet'}
      onChange={(display) => change({ alone: display === 'alone' })}
    />
  );
}

export function DimensionsToggle({ state, change }: PanelProps) {
  const { t } = useTranslation();
  return (
    <Toggle
      label={t('views.dimensions')}
      value={state.dimensions ?? false}
      onChange={(dimensions) => change({ dimensions })}
      testID="views-dimensions"
    />
  );
}

/** How a grid is used, and the button that empties it. */
export function GridHint({ hint, onClear }: { hint: string; onClear(): void }) {
  const { t } = useTranslation();
  return (
    <WrapRow arrange="spread">
      <Note style={styles.hint}>{hint}</Note>
      <Button label={t('stacks.clear')} onPress={onClear} testID="stack-clear" />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
});
