import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/theme';
import { Txt } from '../Text/Txt';
import { IconButton } from './IconButton';

interface Props {
  name: string;
  value: number;
  min: number;
  max: number;
  onStep(direction: 1 | -1): void;
  /** The value as it is written. */
  children: ReactNode;
}

/** A named number, with a button to lower it and one to raise it. */
export function Stepper({ name, value, min, max, onStep, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.reading}>
        <Txt>{name}</Txt>
        {children}
      </View>
      <IconButton icon="minus" label={t('picking.less', { name })} disabled={value <= min} onPress={() => onStep(-1)} />
      <IconButton icon="plus" label={t('picking.more', { name })} disabled={value >= max} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  reading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
});
