import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '../../Components/Controls/Choice';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { Sentence } from '../../Components/Notation/Sentence';
import { Toggle } from '../../Components/Controls/Toggle';
import { Picked, PickingPanel } from '../../Components/Picking/PickingPanel';
import { usePicking } from '../../Components/Picking/usePicking';
import { useReadableView } from '../../Components/Result/useReadableView';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useRepick, useScene, useSolid } from '../../Components/Scene/useScene';
import { Verdict } from '../../Components/Scene/Verdict';
import { SolidAndSizes } from '../../Components/Sizes/SolidAndSizes';
import type { PointChoice } from '../../geometry/model/marking';
import { SPHERE_KINDS } from '../../geometry/spheres/findSphere';
import { SPHERE_POINTS } from '../../geometry/spheres/sphereOf';
import { colors } from '../../theme/theme';
import { allDiffer } from '../../tools/picks';
import { presentSpheres, spheresTool } from '../../tools/spheres';

export function Spheres() {
  const { t } = useTranslation();
  const [scene, update] = useScene(spheresTool);
  const state = scene.toolState;
  const solid = useSolid(scene);
  const { animation, report, available, shown, refused } = useMemo(() => presentSpheres(solid, state), [solid, state]);
  const { kind, picks } = state;
  useReadableView(shown ? animation : null, scene.camera, update);
  const repick = useRepick();
  const pick = (choices: PointChoice[]) => repick({ ...scene, toolState: { kind, picks: picks ?? [] } }, choices);
  const picking = usePicking({
    model: solid,
    animation,
    picks: picks ?? [],
    needed: picks ? SPHERE_POINTS : 0,
    refused,
    onChange(choices) {
      const change = pick(choices);
      if (allDiffer(change.toolState.picks)) update(change);
    },
  });
  const options = SPHERE_KINDS.map((value) => ({
    value,
    label: t(`spheres.${value}`),
    disabled: (!picks || shown !== null) && !available.includes(value),
    testID: `sphere-${value}`,
  }));
  const [radius, ...others] = report.findings;
  const verdict = picks && (
    <Verdict headline={report.headline} refused={refused} answer={radius}>
      {picking.candidates.length > 0 && <Picked picking={picking} />}
    </Verdict>
  );
  return (
    <SceneScreen
      title={t('home.tools.spheres.name')}
      scene={scene}
      update={update}
      animation={picking.animation}
      onTap={picking.onTap}
      pinned={verdict}
    >
      <WrapRow arrange="spread">
        <Choice
          label={t('spheres.choose')}
          options={options}
          value={shown ?? (picks ? kind : null)}
          onChange={(chosen) => update({ toolState: { ...state, kind: chosen } })}
        />
        <Toggle
          label={t('spheres.byPoints')}
          value={picks !== undefined}
          onChange={(on) => update(on ? pick([]) : { ...pick([]), toolState: { kind } })}
          testID="sphere-byPoints"
        />
      </WrapRow>
      {/* The reason belongs beside the option that it disables, and the chosen option is the headline. */}
      {report.notes?.map((note) => (
        <Sentence key={note.key} phrase={note} variant="caption" color={colors.quiet} />
      ))}
      <ReportCard report={picks ? { findings: others } : shown ? { findings: report.findings } : report} />
      {picks && <PickingPanel picking={picking} />}
      <ReportCard report={{ findings: [], steps: report.steps }} />
      <SolidAndSizes {...{ scene, solid, update }} stateFor={() => ({ kind, picks: picks && [] })} />
    </SceneScreen>
  );
}
