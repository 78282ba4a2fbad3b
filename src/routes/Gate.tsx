import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { lastTapStrayed } from '../Components/Controls/doubleTap';
import { lazily } from '../Components/Layout/lazily';
import { useAppSelector } from '../state/hooks';
import type { ProTool } from '../state/scene';
import { accessTo } from '../state/trials';
import { Paywall, preloadTool } from './screens';
import type { ScreenProps } from './types';

type Props = ScreenProps<ProTool>;

const TrialStart = lazily('TrialStart', () => import('./TrialStart'));

/** The one way into every Pro tool. The Paywall takes a locked tool's place, so buying there opens the tool. */
export function Gate({ tool, children }: { tool: ProTool; children: ReactNode }) {
  const access = useAppSelector((state) => accessTo(state, tool));
  const { params } = useRoute<Props['route']>();
  const [byAccident] = useState(lastTapStrayed);
  if (access === 'unused') return byAccident ? <GoBack /> : <TrialStart tool={tool} preload={preloadTool} />;
  if (access === 'used') return params?.savedId ? <ToReadOnly /> : <Paywall insteadOf={tool} />;
  return children;
}

function GoBack() {
  const navigation = useNavigation();
  useEffect(() => navigation.goBack(), [navigation]);
  return null;
}

function ToReadOnly() {
  const navigation = useNavigation<Props['navigation']>();
  const { params } = useRoute<Props['route']>();
  useLayoutEffect(() => navigation.replace('viewer', { ...params, readOnly: true }), [navigation, params]);
  return null;
}
