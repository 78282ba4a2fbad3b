import { useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Txt } from '../../Components/Text/Txt';
import { decimalOf } from '../../exact/decimal';
import type { Cut } from '../../geometry/sections/types';
import { colors, space } from '../../theme/theme';

/** What a drag has reached, or null at rest. Its cut is null while the plane misses the solid. */
type Live = { cut: Cut | null } | null;

export type SetLive = (live: Live) => void;

/**
 * Covers the whole panel during a drag, whose values are out of date until the finger lifts.
 * Its two plain lines are all that React renders then.
 */
export function LiveReadout({ ref, withArea }: { ref: Ref<SetLive>; withArea: boolean }) {
  const { t } = useTranslation();
  const [live, setLive] = useState<Live>(null);
  useImperativeHandle(ref, () => setLive, []);
  if (!live) return null;
  const { cut } = live;
  return (
    <View style={[StyleSheet.absoluteFill, styles.readout]} testID="live-section">
      <Txt variant="strong">
        {cut ? t('section.unlettered', { shape: t(`section.shapes.${cut.shape}`) }) : t('section.noIntersection')}
      </Txt>
      {cut && withArea && <Txt>{t('section.liveArea', { area: decimalOf(cut.area).text })}</Txt>}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { zIndex: 1, gap: space.s, paddingHorizontal: space.l, paddingTop: space.s, backgroundColor: colors.paper },
});
