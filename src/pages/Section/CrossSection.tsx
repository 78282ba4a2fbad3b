import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Controls/Button';
import { Choice } from '../../Components/Controls/Choice';
import { Toggle } from '../../Components/Controls/Toggle';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { Picked, PickingPanel } from '../../Components/Picking/PickingPanel';
import { usePicking } from '../../Components/Picking/usePicking';
import { useReadableView } from '../../Components/Result/useReadableView';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useRepick, useScene, useSolid } from '../../Components/Scene/useScene';
import { Verdict } from '../../Components/Scene/Verdict';
import { SolidAndSizes } from '../../Components/Sizes/SolidAndSizes';
import { isRigid } from '../../geometry/construction/assumptions';
import { choiceOf } from '../../geometry/model/marking';
import type { PlaneSetting } from '../../geometry/sections/planeSetting';
import type { Preset } from '../../geometry/sections/presets';
import { allDiffer } from '../../tools/picks';
import { FIRST_SETTING, PLANE_POINTS, presentSection, sectionTool } from '../../tools/section';
import { LiveReadout } from './LiveReadout';
import { MovablePlane } from './MovablePlane';
import { PlaneControls } from './PlaneControls';
import { Presets } from './Presets';
import { usePlaneDrag } from './usePlaneDrag';

const METHODS = ['byPoints', 'byHandles'] as const;

export function CrossSection() {
  const { t } = useTranslation();
  const [scene, update] = useScene(sectionTool);
  const state = scene.toolState;
  const { picks, setting, faceOn } = state;
  const solid = useSolid(scene);
  const { animation, report, collinear, isCut, home, moved } = useMemo(
    () => presentSection(solid, state),
    [solid, state],
  );
  const plane = useMemo(() => new MovablePlane(solid, picks), [solid, picks]);
  // Seen face on, the section has no knobs.
  const held = faceOn && isCut ? undefined : setting;
  const handled = useMemo(() => held && plane.withHandles(animation, held), [plane, animation, held]);

  const place = (placed?: PlaneSetting) => update({ toolState: { ...state, setting: placed } });
  const { stage, readout, onGrab } = usePlaneDrag(plane, held, place);
  useReadableView(isCut && !setting && !faceOn ? animation : null, scene.camera, update);
  const repick = useRepick();
  const picking = usePicking({
    model: solid,
    animation,
    picks,
    needed: setting ? 0 : PLANE_POINTS,
    refused: collinear,
    onChange(choices) {
      const change = repick({ ...scene, toolState: { picks } }, choices);
      if (allDiffer(change.toolState.picks)) update(change);
    },
  });

  function chooseMethod(method: (typeof METHODS)[number]): void {
    if (method === 'byPoints') return place();
    // The handles take over the plane of the three points, so that a known section can be slid and tilted.
    place(setting ?? home ?? FIRST_SETTING);
  }

  function choosePreset({ picks: chosen }: Preset): void {
    const camera = scene.camera?.projection === 'oblique' ? scene.camera : null;
    update({ ...repick({ ...scene, toolState: { picks, faceOn } }, chosen.map(choiceOf)), camera });
  }

  const [area, ...others] = report.findings;
  const details = isCut && (
    <>
      <Toggle
        label={t('section.trueShape')}
        value={faceOn ?? false}
        onChange={(on) => update({ toolState: { ...state, faceOn: on }, camera: null })}
        testID="true-shape"
      />
      <ReportCard report={{ findings: others, notes: report.notes }} />
    </>
  );
  // What comes and goes from tap to tap stands under the controls, so that they stay in one place.
  const settled = !setting && isCut;
  const pinned = (
    <>
      <Verdict headline={report.headline} refused={collinear} answer={area}>
        {picking.candidates.length > 0 && <Picked picking={picking} />}
      </Verdict>
      <LiveReadout ref={readout} withArea={isRigid(solid)} />
    </>
  );
  return (
    <SceneScreen
      title={t('home.tools.section.name')}
      scene={scene}
      update={update}
      animation={handled ?? picking.animation}
      onTap={picking.onTap}
      onGrab={onGrab}
      stageRef={stage}
      pinned={pinned}
    >
      {settled && details}
      <Choice
        label={t('section.method')}
        options={METHODS.map((value) => ({ value, label: t(`section.${value}`), testID: `section-${value}` }))}
        value={setting ? 'byHandles' : 'byPoints'}
        onChange={chooseMethod}
      />
      {setting ? (
        <PlaneControls setting={setting} onNudge={(control, by) => place(plane.nudge(setting, control, by))} />
      ) : (
        <PickingPanel picking={picking} />
      )}
      {setting && home && (
        <Button
          label={t('section.backToPoints')}
          disabled={!moved}
          onPress={() => place(home)}
          testID="back-to-points"
        />
      )}
      {!settled && details}
      <Presets model={solid} picks={setting ? [] : picks} onChoose={choosePreset} />
      <SolidAndSizes {...{ scene, solid, update }} stateFor={sectionTool.initial} />
    </SceneScreen>
  );
}
