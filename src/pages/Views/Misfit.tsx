import { StyleSheet, View } from 'react-native';

import { Sentence } from '../../Components/Notation/Sentence';
import { BarText } from '../../Components/Text/ScaleProvider';
import type { Phrase } from '../../notation/phrase';
import { colors, space } from '../../theme/theme';

/** Why no stack has the views, in the corner of the sheet where the stack would stand. */
export const Misfit = ({ reason }: { reason: Phrase }) => (
  <View style={styles.corner}>
    <BarText>
      <Sentence phrase={reason} variant="caption" color={colors.error} testID="misfit" />
    </BarText>
  </View>
);

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    right: space.m,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
