import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Loading } from '../Components/Layout/Loading';
import { Page } from '../Components/Layout/Page';
import { Status } from '../Components/Text/Status';
import { colors, space } from '../theme/theme';

/** Only a download takes this long. */
const SLOW_MS = 6000;

/** Stands in for a screen that is not ready, and keeps the way back open. */
export function Opening() {
  const { t } = useTranslation();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Page title="" scroll={false}>
      <View style={styles.middle}>
        <View>
          <Loading />
        </View>
        {slow && <Status text={t('home.notLoaded.slow')} color={colors.quiet} />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.l },
});
