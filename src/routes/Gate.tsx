import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../Components/Layout/Page';
import { Txt } from '../Components/Text/Txt';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import type { ProTool } from '../state/scene';
import { abandonTrialStart, accessTo, startTrial } from '../state/trials';
import { Opening } from './Opening';
import { Paywall } from './screens';
import type { ScreenProps } from './types';

type Props = ScreenProps<ProTool>;

/** The one way into every Pro tool. The Paywall takes a locked tool's place, so buying there opens the tool. */
export function Gate({ tool, children }: { tool: ProTool; children: ReactNode }) {
  const access = useAppSelector((state) => accessTo(state, tool));
  const { params } = useRoute<Props['route']>();
  if (access === 'unused') return <TrialStart tool={tool} />;
  if (access === 'used') return params?.savedId ? <ToReadOnly /> : <Paywall insteadOf={tool} />;
  return children;
}

/** Holds the tool back until its trial is stored as started. */
function TrialStart({ tool }: { tool: ProTool }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    void dispatch(startTrial(tool)).then((stored) => setFailed(!stored));
    return () => dispatch(abandonTrialStart(tool));
  }, [dispatch, tool]);

  if (!failed) return <Opening />;
  return (
    <Page title={t(`home.tools.${tool}.name`)}>
      <Txt>{t('pro.trialNotStarted')}</Txt>
    </Page>
  );
}

function ToReadOnly() {
  const navigation = useNavigation<Props['navigation']>();
  const { params } = useRoute<Props['route']>();
  useLayoutEffect(() => navigation.replace('viewer', { ...params, readOnly: true }), [navigation, params]);
  return null;
}
