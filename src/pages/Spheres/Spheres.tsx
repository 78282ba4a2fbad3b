import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '../../Components/Controls/Choice';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { Sentence } from '../../Components/Notation/Sentence';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useScene, useSolid } from '../../Components/Scene/useScene';
import { SolidAndSizes } from '../../Components/Sizes/SolidAndSizes';
import { SPHERE_KINDS } from '../../geometry/spheres/findSphere';
import { colors } from '../../theme/theme';
import { presentSpheres, spheresTool } from '../../tools/spheres';

export function Spheres() {
  const { t } = useTranslation();
  const [scene, update] = useScene(spheresTool);
  const state = scene.toolState;
  const solid = useSolid(scene);
  const { animation, report, available, shown } = useMemo(() => presentSpheres(solid, state), [solid, state]);
  const options = SPHERE_KINDS.map((kind) => ({
    value: kind,
    label: t(`spheres.${kind}`),
    disabled: !available.includes(kind),
    testID: `sphere-${kind}`,
  }));
  return (
    <SceneScreen title={t('home.tools.spheres.name')} scene={scene} update={update} animation={animation}>
      <Choice
        label={t('spheres.choose')}
        options={options}
        value={shown}
        onChange={(kind) => update({ toolState: { kind } })}
      />
      {/* The reason belongs beside the option that it disables, and the chosen option is the headline. */}
      {report.notes?.map((note) => (
        <Sentence key={note.key} phrase={note} variant="caption" color={colors.quiet} />
      ))}
      <ReportCard report={shown ? { findings: report.findings, steps: report.steps } : report} />
      <SolidAndSizes scene={scene} update={update} stateFor={() => state} />
    </SceneScreen>
  );
}
