import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Controls/Button';
import { Note } from '../../Components/Layout/Note';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useScene, useSolid } from '../../Components/Scene/useScene';
import { useSceneRoute } from '../../Components/Scene/useSceneRoute';
import type { StageSettings } from '../../Components/Stage/types';
import { useAppSelector } from '../../state/hooks';
import { hasPro } from '../../state/purchases';
import type { ProTool, Scene } from '../../state/scene';
import { definitionOf } from '../../tools';
import { firstParts } from '../../tools/classroom/lesson';
import { problemReport } from '../../tools/paste/problemReport';

/** Once Pro is owned and the page is on top, it gives way to the same saved scene in its own tool. */
function useUnlocking(scene: Scene) {
  const navigation = useNavigation();
  const savedId = useSceneRoute().params?.savedId;
  const owned = useAppSelector(hasPro);
  const onTop = useIsFocused();
  useEffect(() => {
    if (owned && onTop) navigation.dispatch(StackActions.replace(scene.tool, { scene, savedId }));
  }, [navigation, onTop, owned, savedId, scene]);
}

interface Props extends Pick<StageSettings, 'onDraw' | 'room'> {
  tool: ProTool;
  overlay?: ReactNode;
}

/** A saved scene of a Pro tool that is locked. It can be turned and played, but not changed or saved. */
export function LockedScene({ tool, overlay, onDraw, room }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scene, update] = useScene(definitionOf(tool));
  useUnlocking(scene);
  const solid = useSolid(scene);
  const { animation, report, flat, ownFigure } = useMemo(
    () => definitionOf(tool).present(solid, scene.toolState),
    [tool, solid, scene.toolState],
  );
  const { toolState, problem, built, names } = scene;
  const pasted = useMemo(() => {
    if (!('from' in toolState) || toolState.from !== 'viewer') return null;
    const whole = problemReport({ problem, built, names });
    return whole && !toolState.lesson?.open ? firstParts(whole, 0) : whole;
  }, [toolState, problem, built, names]);
  const title = t(`home.tools.${tool}.name`);

  return (
    <SceneScreen {...{ title, scene, update, animation, flat, overlay, onDraw, room }} name={ownFigure && t(ownFigure)}>
      <Note testID="read-only">{t('viewer.readOnly')}</Note>
      <ReportCard report={pasted ?? report} />
      <Button
        kind="primary"
        label={t('viewer.unlock')}
        onPress={() => navigation.navigate('paywall', { wanted: tool })}
        testID="unlock"
      />
    </SceneScreen>
  );
}
