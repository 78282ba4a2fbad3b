import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme/theme';
import { KEYPAD_WIDTH, KeypadDock } from '../Sizes/KeypadDock';
import { KeypadProvider } from '../Sizes/KeypadProvider';
import { BarText, useTextScale } from '../Text/ScaleProvider';
import { PanelScrollView } from './PanelScrollView';

/** From this width a window in portrait has room for figure and panel side by side. */
const TABLET = 720;
/** A panel beside the figure takes this share of the width. */
const PANEL_SHARE = 0.46;
const WIDEST_PANEL = 440;
/** Room for the size fields and a message. On the smallest phones the figure gives way to them while the keypad is open. */
const LEAST_PANEL = 92;
/** That room grows by this power of the text's scale, since a field's box grows less than its words. */
const PANEL_GROWTH = 0.75;
/** The share of the window's height up to which the figure also gives way to a slider, or to more rows of fields. */
const MOST_FOR_FIELDS = 0.3;

interface Props {
  figure: ReactNode;
  /** A row of controls that belongs under the figure. */
  bar?: ReactNode;
  /** Stays at the top of the panel while the rest of it scrolls. */
  pinned?: ReactNode;
  onFocusMoved?(): void;
  /** Goes across the foot of both. */
  footer?: ReactNode;
  /** The panel. Without one, the figure has all the room. */
  children: ReactNode;
}

/** The figure over a scrolling panel, or beside it in landscape and on tablets. Both stay mounted when that changes. */
export function SplitLayout({ figure, bar, pinned, onFocusMoved, footer, children }: Props) {
  const { width, height } = useWindowDimensions();
  const { left, right, bottom } = useSafeAreaInsets();
  const beside = width > height || width >= TABLET;
  const panelWidth = Math.min(WIDEST_PANEL, Math.max(KEYPAD_WIDTH, (width - left - right) * PANEL_SHARE));
  const least = { height: LEAST_PANEL * useTextScale() ** PANEL_GROWTH };
  const stacked = Boolean(children) && !beside;
  return (
    <View style={[styles.fill, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      <View style={[styles.fill, beside && styles.row]}>
        <View style={stacked ? styles.above : styles.fill}>
          <View style={stacked ? [styles.above, { height: height / 2 }] : styles.fill}>{figure}</View>
          {bar && (
            <View style={styles.bar}>
              <BarText>{bar}</BarText>
            </View>
          )}
        </View>
        {children && (
          <View style={beside ? [styles.side, { width: panelWidth }] : styles.below}>
            <KeypadProvider onFocusMoved={onFocusMoved}>
              {pinned}
              <PanelScrollView
                style={[styles.panel, least]}
                mostRoom={beside ? 0 : height * MOST_FOR_FIELDS}
                contentContainerStyle={styles.content}
                testID="panel"
              >
                {children}
              </PanelScrollView>
              <KeypadDock />
            </KeypadProvider>
          </View>
        )}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  above: { flexShrink: 1 },
  bar: { paddingHorizontal: space.l, paddingVertical: space.xs },
  below: { flexGrow: 1, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.rule },
  side: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: colors.rule },
  panel: { flexGrow: 1 },
  content: { gap: space.m, paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.xl },
});
