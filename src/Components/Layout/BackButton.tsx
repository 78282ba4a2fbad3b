import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme/theme';
import { CAPTION_SCALE, IconButton } from '../Controls/IconButton';
import { ScaleProvider } from '../Text/ScaleProvider';
import { Txt } from '../Text/Txt';

/** Whether the screen belongs to a tool whose trial is running. */
export const OnTrial = createContext(false);

/** The way back. A tool on trial says so under the arrow, which takes room from nothing else. */
export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onTrial = useContext(OnTrial);
  // A second tap arrives while the page is leaving, and must not close the page below it too.
  const back = () => navigation.isFocused() && navigation.goBack();
  return (
    <View>
      <IconButton icon="back" label={t('common.back')} onPress={back} />
      {onTrial && (
        <View testID="on-trial" style={styles.tag}>
          <ScaleProvider scale={CAPTION_SCALE}>
            <Txt variant="caption" color={colors.accent}>
              {t('pro.badge.inUse')}
            </Txt>
          </ScaleProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: -1,
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.accentWash,
    pointerEvents: 'none',
  },
});
