import {
  useNavigation,
  useNavigationState,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnTrial } from '../Components/Layout/BackButton';
import { ReportUnsavedWork, type Loss } from '../Components/Layout/unsavedWork';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { accessTo, returnTrial } from '../state/trials';
import { ErrorBoundary } from './ErrorBoundary';
import { AskToLeave, type Question } from './LeaveQuestion';
import { reopenedTool, toolOfScreen } from './router';

/** Wraps every screen, so that neither a trial nor unsaved work is lost without a question, or to a crash. */
export function ScreenGuard({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const ask = useContext(AskToLeave);
  const [unsaved, setUnsaved] = useState<Loss | null>(null);
  const tool = toolOfScreen(route.name);
  const onTrial = useAppSelector((state) => tool !== undefined && accessTo(state, tool) === 'inUse');
  const isToolsFirst = useNavigationState(({ routes }) => routes.find(({ name }) => name === tool)?.key === route.key);
  const holdsTrial = onTrial && isToolsFirst;

  function askFirst(action: NavigationAction) {
    const losses: Question['losses'] = unsaved
      ? [{ title: t(unsaved.title), text: t(unsaved.text), go: t(unsaved.go) }]
      : [];
    if (holdsTrial && tool && reopenedTool(action) !== tool) {
      const text = t('pro.leave.text', { tool: t(`home.tools.${tool}.name`) });
      losses.push({ title: t('pro.leave.title'), text, go: t('pro.leave.go') });
    }
    const leave = () => navigation.dispatch(action);
    if (losses.length > 0) ask({ losses, leave });
    else leave();
  }
  usePreventRemove(holdsTrial || unsaved !== null, ({ data }) => askFirst(data.action));

  return (
    <OnTrial value={onTrial}>
      <ReportUnsavedWork value={setUnsaved}>
        <ErrorBoundary onError={() => tool && holdsTrial && dispatch(returnTrial(tool))}>{children}</ErrorBoundary>
      </ReportUnsavedWork>
    </OnTrial>
  );
}
