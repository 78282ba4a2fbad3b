import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../../theme/theme';

export function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('home.loading')} color={colors.quiet} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
