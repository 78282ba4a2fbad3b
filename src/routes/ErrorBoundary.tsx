import { useNavigation } from '@react-navigation/native';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Components/Controls/Button';
import { Page } from '../Components/Layout/Page';
import { Txt } from '../Components/Text/Txt';

function Crashed() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goHome = () => navigation.reset({ index: 0, routes: [{ name: 'home' }] });
  return (
    <Page title={t('home.crash.title')}>
      <Txt>{t('home.crash.text')}</Txt>
      <Button kind="primary" label={t('home.crash.goHome')} onPress={goHome} />
    </Page>
  );
}

/** Keeps a crash inside its screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? <Crashed /> : this.props.children;
  }
}
