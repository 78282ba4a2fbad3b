import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Controls/Button';
import { Choice } from '../../Components/Controls/Choice';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { Picked, PickingPanel } from '../../Components/Picking/PickingPanel';
import { usePicking } from '../../Components/Picking/usePicking';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useRepick, useScene, useSolid } from '../../Components/Scene/useScene';
import { Verdict } from '../../Components/Scene/Verdict';
import { SolidAndSizes, withSolid } from '../../Components/Sizes/SolidAndSizes';
import bundled from '../../content/measurePresets.json';
import { MEASURE_KINDS, type MeasureKind, PICKS } from '../../geometry/measures/kinds';
import { choiceOf } from '../../geometry/model/marking';
import type { SolidType } from '../../geometry/solids/registry';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { measureTool, presentMeasure } from '../../tools/measure';

const PRESETS = bundled as Record<MeasureKind, { solidType: SolidType; picks: string[] }>;
const DIHEDRAL_ORDER = phrase('picking.inOrder', { order: math`P-AB-Q` });

export function Measure() {
  const { t } = useTranslation();
  const [scene, update] = useScene(measureTool);
  const state = scene.toolState;
  const { kind, picks } = state;
  const solid = useSolid(scene);
  const { animation, report, refused, answer } = useMemo(() => presentMeasure(solid, state), [solid, state]);
  const { headline, findings, notes, steps } = report;
  const { prompts } = PICKS[kind];
  const needed = prompts.length;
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
    // Two lines serve for their angle and for their distance alike.
    update(repick({ ...scene, toolState: { ...state, kind: chosen } }, PICKS[chosen] === PICKS[kind] ? picks : []));
  }

  function showExample(): void {
    const { solidType, picks: example } = PRESETS[kind];
    const change = solidType === scene.solidType ? {} : withSolid(solidType, () => state);
    update({ ...change, ...repick({ ...scene, ...change }, example.map(choiceOf)) });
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
      />
      {answer && <ReportCard report={{ findings: findings.filter((finding) => finding !== answer), notes }} />}
      <PickingPanel picking={picking} />
      <Button label={t('measure.example')} onPress={showExample} testID="example" />
      {/* These grow from pick to pick, so they follow the controls. */}
      <ReportCard report={{ findings: [], notes: answer ? [] : notes, steps }} />
      <SolidAndSizes scene={scene} update={update} stateFor={() => ({ kind, picks: [] })} />
    </SceneScreen>
  );
}
