import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Txt } from '../../Components/Text/Txt';
import { decimalOf } from '../../exact/decimal';
import type { Cut } from '../../geometry/sections/types';
import { space } from '../../theme/theme';

/** What a drag has reached, or null at rest. Its cut is null while the plane misses the solid. */
type Live = { cut: Cut | null } | null;

export type SetLive = (live: Live) => void;

/**
 * Stands in for the whole panel during a drag, so that it is in view however far the panel was scrolled.
 * Its two plain lines are all that React renders then.
 */
export function LiveReadout({ children, ref }: { children: ReactNode; ref: Ref<SetLive> }) {
  const { t } = useTranslation();
  const [live, setLive] = useState<Live>(null);
  useImperativeHandle(ref, () => setLive, []);
  const cut = live?.cut;
  return (
    <>
      {live && (
        <View style={styles.readout} testID="live-section">
          <Txt variant="title">
            {cut ? t('section.unlettered', { shape: t(`section.shapes.${cut.shape}`) }) : t('section.noIntersection')}
          </Txt>
          {cut && <Txt>{t('section.liveArea', { area: decimalOf(cut.area).text })}</Txt>}
        </View>
      )}
      <View style={live ? styles.away : styles.panel}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({ readout: { gap: space.l }, panel: { gap: space.m }, away: { display: 'none' } });
