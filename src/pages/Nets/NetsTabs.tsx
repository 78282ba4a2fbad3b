import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../Components/Controls/Tappable';
import { Txt } from '../../Components/Text/Txt';
import { colors, space } from '../../theme/theme';

const TABS = ['gallery', 'quiz'] as const;

/** The header's two tabs. The quiz is a screen above the gallery, so going back from it does not end a trial. */
export function NetsTabs() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useRoute().name === 'quiz' ? 'quiz' : 'gallery';
  const toOther = () => (open === 'quiz' ? navigation.goBack() : navigation.navigate('quiz'));

  return (
    <View role="tablist" aria-label={t('nets.title')} style={styles.tabs}>
      {TABS.map((tab) => (
        <Tappable
          key={tab}
          role="tab"
          aria-selected={tab === open}
          onPress={() => tab === open || toOther()}
          pressedColor={colors.tint}
          style={[styles.tab, tab === open && styles.open]}
          testID={`open-${tab}`}
        >
          <Txt variant="title" color={tab === open ? colors.ink : colors.quiet}>
            {t(`nets.${tab}`)}
          </Txt>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', alignSelf: 'stretch' },
  tab: { justifyContent: 'center', paddingHorizontal: space.m, borderBottomWidth: 2, borderColor: 'transparent' },
  open: { borderColor: colors.accent },
});
