import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import app from '../../../app.json';
import { Button } from '../../Components/Controls/Button';
import { Note } from '../../Components/Layout/Note';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { Alert } from '../../Components/Text/Status';
import { Txt } from '../../Components/Text/Txt';
import { privacy } from '../../locales/zh/privacy';

const PARTS = Object.keys(privacy.parts) as (keyof typeof privacy.parts)[];

/** The whole policy, and the link to its published copy once app.json gives an address. */
export function PrivacyPolicy() {
  const { t } = useTranslation();
  const [notOpened, setNotOpened] = useState(false);
  const url = app.expo.extra.privacyPolicyUrl;
  function open() {
    setNotOpened(false);
    Linking.openURL(url).catch(() => setNotOpened(true));
  }
  return (
    <TitledGroup title={t('privacy.title')}>
      <Txt>{t('privacy.summary')}</Txt>
      {PARTS.map((part) => (
        <View key={part}>
          <Txt variant="caption" role="heading" aria-level={3}>
            {t(`privacy.parts.${part}.title`)}
          </Txt>
          <Note>{t(`privacy.parts.${part}.text`)}</Note>
        </View>
      ))}
      {url !== '' && <Button label={t('settings.openPolicy')} onPress={open} testID="privacy-link" />}
      {notOpened && <Alert text={t('settings.policyNotOpened', { url })} />}
    </TitledGroup>
  );
}
