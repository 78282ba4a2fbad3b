import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Toggle } from '../../Components/Controls/Toggle';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useScene, useSolid } from '../../Components/Scene/useScene';
import { SizePanel } from '../../Components/Sizes/SizePanel';
import { withSolid } from '../../Components/Sizes/SolidAndSizes';
import { SolidPicker } from '../../Components/Sizes/SolidPicker';
import { viewsTool } from '../../tools/views';

export function Views() {
  const { t } = useTranslation();
  const [scene, update] = useScene(viewsTool);
  const { solidType, params, toolState } = scene;
  const solid = useSolid(scene);
  const { animation, flat, report } = useMemo(() => viewsTool.present(solid, toolState), [solid, toolState]);
  const name = t('views.figure', { solid: t(solid.kind.name) });

  return (
    <SceneScreen title={t('views.title')} scene={scene} update={update} animation={animation} flat={flat} name={name}>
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
