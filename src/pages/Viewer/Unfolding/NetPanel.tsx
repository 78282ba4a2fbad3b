import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReveal } from '../../../Components/Scene/PanelScrollView';
import { space } from '../../../theme/theme';

/** The head of the panel while the solid is open. Cutting may begin at the panel's foot, so it then scrolls into view. */
export function NetPanel({ hasOwnCuts, children }: { hasOwnCuts: boolean; children: ReactNode }) {
  const reveal = useReveal();
  const block = useRef<View>(null);
  useEffect(() => {
    if (hasOwnCuts) reveal(block.current, 'top');
  }, [hasOwnCuts, reveal]);
  return (
    <View ref={block} collapsable={false} style={styles.block}>
      {children}
    </View>
  );
}

// The panel's own padding is taken into the block, so that it comes into view too.
const styles = StyleSheet.create({ block: { gap: space.s, marginTop: -space.s, paddingTop: space.s } });
