import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatStage, type FlatStageHandle } from '../../Components/FlatStage';
import { ReportCard } from '../../Components/ReportCard';
import { SceneScreen } from '../../Components/SceneScreen/SceneScreen';
import { SizePanel } from '../../Components/SizePanel';
import { withSolid } from '../../Components/SolidAndSizes';
import { SolidPicker } from '../../Components/SolidPicker';
import { Toggle } from '../../Components/Toggle';
import { useFigureStyle } from '../../Components/useFigureStyle';
import { useScene } from '../../Components/useScene';
import { useSolid } from '../../Components/useSolid';
import type { Camera } from '../../figure/camera';
import { DEFAULT_STYLE } from '../../figure/drawing';
import { viewsModel } from '../../state/tools/views';

export function Views() {
  const { t } = useTranslation();
  const [scene, update] = useScene(viewsModel);
  const { solidType, params, camera, toolState } = scene;
  const solid = useSolid(scene);
  const { show, flat, report } = useMemo(() => viewsModel.present(solid, toolState), [solid, toolState]);
  const { hiddenStyle } = useFigureStyle();
  const style = useMemo(() => ({ ...DEFAULT_STYLE, hiddenStyle }), [hiddenStyle]);
  const sheet = useRef<FlatStageHandle>(null);
  const onCameraChange = useCallback((moved: Camera | null) => update({ camera: moved }), [update]);
  const name = t('views.figure', { solid: t(solid.kind.name) });

  return (
    <SceneScreen
      title={t('views.title')}
      scene={scene}
      update={update}
      show={show}
      figure={<FlatStage ref={sheet} flat={flat!} {...{ show, camera, onCameraChange, style, name }} />}
      picture={() => sheet.current?.drawing() ?? null}
    >
      <SolidPicker value={solidType} onChange={(type) => update(withSolid(type, () => toolState))} />
      <SizePanel solidType={solidType} params={params} onChange={(sizes) => update({ params: sizes })} />
      <Toggle
        label={t('views.turned')}
        value={toolState.turned}
        onChange={(turned) => update({ toolState: { turned } })}
        testID="views-turned"
      />
      <ReportCard report={report} />
    </SceneScreen>
  );
}
