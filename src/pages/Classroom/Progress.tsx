import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Controls/Button';
import { Status } from '../../Components/Text/Status';
import { colors, radius, space } from '../../theme/theme';
import type { Work } from './useExport';

/** Covers the page during an export. It is no Modal, because closing iOS's share sheet can take a Modal with it. */
export function Progress({ work: { format, share, cancel } }: { work: Work }) {
  const { t } = useTranslation();
  const label = t(`classroom.export.working.${format}`);
  const percent = Math.round(100 * share);
  return (
    <View accessibilityViewIsModal testID="export-progress" style={styles.scrim}>
      <View style={styles.sheet}>
        <Status text={label} />
        {format === 'gif' ? (
          <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        ) : (
          <ActivityIndicator aria-label={label} color={colors.accent} />
        )}
        {format === 'gif' && <Button label={t('common.cancel')} disabled={!cancel} onPress={() => cancel?.()} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: { width: 280, gap: space.l, padding: space.l, borderRadius: radius.sheet, backgroundColor: colors.paper },
  track: { height: space.s, borderRadius: space.s, overflow: 'hidden', backgroundColor: colors.rule },
  done: { flex: 1, backgroundColor: colors.accent },
});
