import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Controls/Button';
import { Choice } from '../../Components/Controls/Choice';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { Picked, PickingPanel } from '../../Components/Picking/PickingPanel';
import { usePicking } from '../../Components/Picking/usePicking';
import { useReadableView } from '../../Components/Result/useReadableView';
import { Revealed } from '../../Components/Scene/PanelScrollView';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useRepick, useScene, useSolid } from '../../Components/Scene/useScene';
import { Verdict } from '../../Components/Scene/Verdict';
import { SolidAndSizes, withSolid } from '../../Components/Sizes/SolidAndSizes';
import bundled from '../../content/measurePresets.json';
import { MEASURE_KINDS, type MeasureKind, METHODS, PICKS } from '../../geometry/measures/kinds';
import { choiceOf } from '../../geometry/model/marking';
import type { SolidType } from '../../geometry/solids/registry';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { sizedType } from '../../state/scene';
import { measureTool, presentMeasure } from '../../tools/measure';
import { FacePlaneButton } from './FacePlaneButton';

const PRESETS = bundled as Record<MeasureKind, { solidType: SolidType; picks: string[] }>;
const DIHEDRAL_ORDER = phrase('picking.inOrder', { order: math`P-AB-Q` });

export function Measure() {
  const { t } = useTranslation();
  const [scene, update] = useScene(measureTool);
  const state = scene.toolState;
  const { kind, picks, method } = state;
  const solid = useSolid(scene);
  const { animation, report, refused, answer, normals } = useMemo(() => presentMeasure(solid, state), [solid, state]);
  const { headline, findings, notes, steps } = report;
  const { prompts } = PICKS[kind];
  const needed = prompts.length;
  useReadableView(answer ? animation : null, scene.camera, update);
  const repick = useRepick();
  const picking = usePicking({
    model: solid,
    animation,
    picks,
    needed,
    refused,
    onChange: (choices) => update(repick(scene, choices)),
  });

  const picked = picking.picked.length;

  function chooseKind(chosen: MeasureKind): void {
    // The same lines or planes serve for their angle and for their distance alike.
    update(
      repick({ ...scene, toolState: { kind: chosen, picks, method } }, PICKS[chosen] === PICKS[kind] ? picks : []),
    );
  }

  function showExample(): void {
    const { solidType, picks: example } = PRESETS[kind];
    const change = solidType === sizedType(scene) ? {} : withSolid(solidType, () => state);
    update({ ...change, ...repick({ ...scene, ...change }, example.map(choiceOf)), camera: null });
  }

  const prompt =
    picked < needed && !refused
      ? t('measure.progress', { prompt: t(`measure.prompts.${prompts[picked]}`), picked, needed })
      : undefined;
  const verdict = (
    <Verdict headline={prompt ?? headline} refused={refused} answer={answer} testID={prompt && 'prompt'}>
      <Picked picking={picking} advice={kind === 'dihedralAngle' ? DIHEDRAL_ORDER : undefined} />
    </Verdict>
  );
  return (
    <SceneScreen
      title={t('home.tools.measure.name')}
      scene={scene}
      update={update}
      animation={picking.animation}
      onTap={picking.onTap}
      pinned={verdict}
    >
      <Choice
        label={t('measure.choose')}
        options={MEASURE_KINDS.map((value) => ({ value, label: t(`measure.kinds.${value}`), testID: `kind-${value}` }))}
        value={kind}
        onChange={chooseKind}
        oneLine
      />
      {answer && <ReportCard report={{ findings: findings.filter((finding) => finding !== answer), notes }} />}
      <PickingPanel picking={picking} />
      <WrapRow>
        {/* The example would replace a figure that the user has made. */}
        {!scene.built && <Button label={t('measure.example')} onPress={showExample} testID="example" />}
        <FacePlaneButton
          normals={normals}
          pose={animation.pose}
          camera={scene.camera}
          onChange={(camera) => update({ camera })}
        />
      </WrapRow>
      {answer && (
        <Choice
          label={t('measure.method')}
          options={METHODS.map((value) => ({ value, label: t(`measure.methods.${value}`), testID: `method-${value}` }))}
          value={method ?? METHODS[0]}
          onChange={(chosen) => update({ toolState: { ...state, method: chosen } })}
        />
      )}
      {/* These grow from pick to pick, so they follow the controls. */}
      <Revealed wanted={Boolean(scene.problem && answer)}>
        <ReportCard report={{ findings: [], notes: answer ? [] : notes, steps }} />
      </Revealed>
      <SolidAndSizes {...{ scene, solid, update }} stateFor={() => ({ kind, picks: [], method })} />
    </SceneScreen>
  );
}
