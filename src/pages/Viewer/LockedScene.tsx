import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Button';
import { lazily } from '../../Components/lazily';
import { ReportCard } from '../../Components/ReportCard';
import { SceneScreen } from '../../Components/SceneScreen/SceneScreen';
import { Txt } from '../../Components/Txt';
import { useFigureStyle } from '../../Components/useFigureStyle';
import { useScene } from '../../Components/useScene';
import { useSolid } from '../../Components/useSolid';
import { DEFAULT_STYLE } from '../../figure/drawing';
import type { Tool } from '../../state/scene';
import { modelOf } from '../../state/tools';
import { colors } from '../../theme/theme';

const FlatStage = lazily('FlatStage', () => import('../../Components/FlatStage'));

/** A saved scene of a Pro tool that is locked. It can be turned and played, but not changed or saved. */
export function LockedScene({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scene, update] = useScene(modelOf(tool));
  const solid = useSolid(scene);
  const { show, report, flat } = useMemo(
    () => modelOf(tool).present(solid, scene.toolState),
    [tool, solid, scene.toolState],
  );
  const settings = useFigureStyle();
  const style = useMemo(() => ({ ...DEFAULT_STYLE, ...settings }), [settings]);
  const title = tool === 'viewer' ? t(solid.kind.name) : t(`home.tools.${tool}.name`);

  const figure = flat && (
    <FlatStage
      flat={flat}
      show={show}
      camera={scene.camera}
      onCameraChange={(camera) => update({ camera })}
      style={style}
      name={title}
    />
  );
  return (
    <SceneScreen title={title} scene={scene} update={update} show={show} figure={figure}>
      <Txt variant="caption" color={colors.quiet} testID="read-only">
        {t('viewer.readOnly')}
      </Txt>
      <ReportCard report={report} />
      <Button
        kind="primary"
        label={t('viewer.unlock')}
        onPress={() => navigation.navigate(tool, { scene })}
        testID="unlock"
      />
    </SceneScreen>
  );
}
