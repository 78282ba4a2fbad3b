import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '../../Components/Controls/Choice';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { Picked, PickingPanel } from '../../Components/Picking/PickingPanel';
import { usePicking } from '../../Components/Picking/usePicking';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useRepick, useScene, useSolid } from '../../Components/Scene/useScene';
import { Verdict } from '../../Components/Scene/Verdict';
import { SolidAndSizes, withSolid } from '../../Components/Sizes/SolidAndSizes';
import { homeCamera } from '../../drawing/camera';
import { choiceOf } from '../../geometry/model/marking';
import type { PlaneSetting } from '../../geometry/sections/planeSetting';
import { settingThrough } from '../../geometry/sections/section';
import { solidOfScene } from '../../state/subject';
import { FIRST_SETTING, PLANE_POINTS, presentSection, sectionTool } from '../../tools/section';
import { LiveReadout } from './LiveReadout';
import { MovablePlane } from './MovablePlane';
import { PlaneControls } from './PlaneControls';
import { type Preset, Presets } from './Presets';
import { usePlaneDrag } from './usePlaneDrag';

const METHODS = ['byPoints', 'byHandles'] as const;

export function CrossSection() {
  const { t } = useTranslation();
  const [scene, update] = useScene(sectionTool);
  const { solidType, toolState: state } = scene;
  const { picks, setting } = state;
  const solid = useSolid(scene);
  const { animation, report, collinear } = useMemo(() => presentSection(solid, state), [solid, state]);
  const plane = useMemo(() => new MovablePlane(solid), [solid]);
  const handled = useMemo(() => setting && plane.at(setting).animation, [plane, setting]);

  const place = (placed?: PlaneSetting) => update({ toolState: { ...state, setting: placed } });
  const { stage, readout, onGrab } = usePlaneDrag(plane, setting, place);
  const repick = useRepick();
  const picking = usePicking({
    model: solid,
    animation,
    picks,
    needed: setting ? 0 : PLANE_POINTS,
    refused: collinear,
    onChange(choices) {
      const change = repick(scene, choices);
      const ids = change.toolState.picks;
      if (new Set(ids).size === ids.length) update(change);
    },
  });

  function chooseMethod(method: (typeof METHODS)[number]): void {
    if (method === 'byPoints') return place();
    // The handles take over the plane of the three points, so that a known section can be slid and tilted.
    const places = picking.picked.map(({ at }) => at);
    place(setting ?? (places.length === PLANE_POINTS ? settingThrough(solid.body, places) : null) ?? FIRST_SETTING);
  }

  function choosePreset({ solid: type, picks: chosen, pose }: Preset): void {
    const change = type === solidType ? {} : withSolid(type, () => state);
    const next = { ...scene, ...change, toolState: { picks } };
    const keepsOblique = type === solidType && scene.camera?.projection === 'oblique';
    update({
      ...change,
      ...repick(next, chosen.map(choiceOf)),
      ...(pose && !keepsOblique && { camera: homeCamera({ ...solidOfScene(next).pose, ...pose }) }),
    });
  }

  const [area, ...others] = report.findings;
  const details = <ReportCard report={{ findings: others, notes: report.notes }} />;
  // What comes and goes from tap to tap stands under the controls, so that they stay in one place.
  const settled = !setting && area !== undefined;
  const pinned = (
    <>
      <Verdict headline={report.headline} refused={collinear} answer={area}>
        {picking.candidates.length > 0 && <Picked picking={picking} />}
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
        value={setting ? 'byHandles' : 'byPoints'}
        onChange={chooseMethod}
      />
      {setting ? (
        <PlaneControls setting={setting} onNudge={(control, by) => place(plane.nudge(setting, control, by))} />
      ) : (
        <PickingPanel picking={picking} />
      )}
      {!settled && details}
      <Presets solidType={solidType} picks={setting ? [] : picks} onChoose={choosePreset} />
      <SolidAndSizes scene={scene} update={update} stateFor={sectionTool.initial} />
    </SceneScreen>
  );
}
