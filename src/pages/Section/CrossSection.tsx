import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '../../Components/Controls/Choice';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { Picked, PickingPanel } from '../../Components/Picking/PickingPanel';
import { usePicking } from '../../Components/Picking/usePicking';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useScene } from '../../Components/Scene/useScene';
import { useSolid } from '../../Components/Scene/useSolid';
import { Verdict } from '../../Components/Scene/Verdict';
import { SolidAndSizes, withSolid } from '../../Components/Sizes/SolidAndSizes';
import { homeCamera } from '../../drawing/camera';
import { namePoints } from '../../geometry/points';
import type { PlaneSetting } from '../../geometry/sections/planeSetting';
import { settingThrough } from '../../geometry/sections/section';
import { SOLIDS } from '../../geometry/solids/registry';
import { FIRST_SETTING, PLANE_POINTS, presentSection, sectionModel } from '../../state/tools/section';
import { LiveReadout } from './LiveReadout';
import { MovablePlane } from './MovablePlane';
import { PlaneControls } from './PlaneControls';
import { Presets, type Preset } from './Presets';
import { usePlaneDrag } from './usePlaneDrag';

const METHODS = ['byPoints', 'byHandles'] as const;

export function CrossSection() {
  const { t } = useTranslation();
  const [scene, update] = useScene(sectionModel);
  const { solidType, toolState: state } = scene;
  const { picks, placement, letters } = state;
  const solid = useSolid(scene);
  const { animation, report, collinear } = useMemo(() => presentSection(solid, state), [solid, state]);
  const plane = useMemo(() => new MovablePlane(solid), [solid]);
  const handled = useMemo(() => placement && plane.at(placement).animation, [plane, placement]);

  const place = (placed?: PlaneSetting) => update({ toolState: { ...state, placement: placed } });
  const { stage, readout, onGrab } = usePlaneDrag(plane, placement, place);
  const picking = usePicking({
    solid,
    animation,
    picks,
    needed: placement ? 0 : PLANE_POINTS,
    refused: collinear,
    onChange(changed) {
      const repeats = new Set(namePoints(solid, changed)).size < changed.length;
      if (!repeats) update({ toolState: { ...state, picks: changed } });
    },
  });

  function chooseMethod(method: (typeof METHODS)[number]): void {
    if (method === 'byPoints') return place();
    // The handles take over the plane of the three points, so that a known section can be slid and tilted.
    place(placement ?? (picks.length === PLANE_POINTS ? settingThrough(solid, picks) : null) ?? FIRST_SETTING);
  }

  function choosePreset({ solid: type, picks: chosen, pose }: Preset): void {
    const toolState = { picks: chosen };
    const keepsOblique = type === solidType && scene.camera?.projection === 'oblique';
    update({
      ...(type === solidType ? { toolState } : withSolid(type, () => toolState)),
      ...(pose && !keepsOblique && { camera: homeCamera({ ...SOLIDS[type].pose, ...pose }) }),
    });
  }

  const [area, ...others] = report.findings;
  const details = <ReportCard report={{ findings: others, notes: report.notes }} />;
  // What comes and goes from tap to tap stands under the controls, so that they stay in one place.
  const settled = !placement && area !== undefined;
  const pinned = (
    <>
      <Verdict headline={report.headline} refused={collinear} answer={area}>
        {picking.candidates.length > 0 && <Picked picking={picking} letters={letters} />}
      </Verdict>
      <LiveReadout ref={readout} />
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
        value={placement ? 'byHandles' : 'byPoints'}
        onChange={chooseMethod}
      />
      {placement ? (
        <PlaneControls placement={placement} onNudge={(control, by) => place(plane.nudge(placement, control, by))} />
      ) : (
        <PickingPanel picking={picking} letters={letters} />
      )}
      {!settled && details}
      <Presets solidType={solidType} picks={placement ? [] : picks} onChoose={choosePreset} />
      <SolidAndSizes scene={scene} update={update} stateFor={sectionModel.initial} />
    </SceneScreen>
  );
}
