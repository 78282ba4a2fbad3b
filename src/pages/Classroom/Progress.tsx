import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../Components/Controls/Button';
import { Status } from '../../Components/Text/Status';
import { colors, radius, space } from '../../theme/theme';
import type { Work } from './useExport';

/**
 * Covers the page during an export. It is no Modal, because closing iOS's share sheet can take a Modal with it. Its
 * button is at the top, where the dialog has no choice, so that a double tap on one cannot cancel it.
 */
export function Progress({ work: { share, cancel } }: { work: Work }) {
  const { t } = useTranslation();
  const label = t('classroom.export.working');
  const percent = Math.round(100 * (share ?? 0));
  return (
    <SafeAreaView accessibilityViewIsModal testID="export-progress" style={styles.scrim}>
      <View style={styles.sheet}>
        <Status text={label} style={styles.label} />
        {share === undefined ? (
          <ActivityIndicator aria-label={label} color={colors.accent} style={styles.gauge} />
        ) : (
          <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.gauge, styles.track]}
          >
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        )}
        <Button label={t('common.cancel')} disabled={!cancel} onPress={() => cancel?.()} testID="export-cancel" />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, alignItems: 'center', padding: space.s, backgroundColor: colors.scrim },
  sheet: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    width: '100%',
    maxWidth: 420,
    padding: space.s,
    paddingLeft: space.l,
    borderRadius: radius.sheet,
    backgroundColor: colors.paper,
  },
  label: { flexShrink: 1 },
  gauge: { flexGrow: 1, minWidth: space.xxl },
  track: { height: space.s, borderRadius: space.s, overflow: 'hidden', backgroundColor: colors.rule },
  done: { flex: 1, backgroundColor: colors.accent },
});
