import { useNavigation } from '@react-navigation/native';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Components/Controls/Button';
import { forgetFailedLoads, NotLoaded } from '../Components/Layout/lazily';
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

function LoadFailed({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Page title={t('home.notLoaded.title')}>
      <Txt>{t('home.notLoaded.text')}</Txt>
      <Button kind="primary" label={t('scenes.retry')} onPress={onRetry} />
    </Page>
  );
}

interface State {
  fault: 'crash' | 'notLoaded' | null;
}

/** Keeps a crash or a failed load inside its screen. */
export class ErrorBoundary extends Component<{ onError(): void; children: ReactNode }, State> {
  state: State = { fault: null };

  static getDerivedStateFromError(error: unknown): State {
    return { fault: error instanceof NotLoaded ? 'notLoaded' : 'crash' };
  }

  componentDidCatch() {
    forgetFailedLoads();
    this.props.onError();
  }

  render() {
    if (this.state.fault === 'crash') return <Crashed />;
    if (this.state.fault === 'notLoaded') return <LoadFailed onRetry={() => this.setState({ fault: null })} />;
    return this.props.children;
  }
}
