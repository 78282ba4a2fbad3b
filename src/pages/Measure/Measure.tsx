import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Controls/Button';
import { Choice } from '../../Components/Controls/Choice';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { PickingPanel } from '../../Components/Picking/PickingPanel';
import { usePicking } from '../../Components/Picking/usePicking';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useScene } from '../../Components/Scene/useScene';
import { useSolid } from '../../Components/Scene/useSolid';
import { SolidAndSizes, withSolid } from '../../Components/Sizes/SolidAndSizes';
import { Status } from '../../Components/Text/Status';
import bundled from '../../content/measurePresets.json';
import { MEASURE_KINDS, PICKS, type MeasureKind } from '../../geometry/measures/kinds';
import type { PointRef } from '../../geometry/points';
import type { SolidType } from '../../geometry/solids/registry';
import { measureModel, presentMeasure } from '../../state/tools/measure';

const PRESETS = bundled as Record<MeasureKind, { solidType: SolidType; picks: PointRef[] }>;

export function Measure() {
  const { t } = useTranslation();
  const [scene, update] = useScene(measureModel);
  const state = scene.toolState;
  const { kind, picks, letters } = state;
  const solid = useSolid(scene);
  const { animation, report, refused } = useMemo(() => presentMeasure(solid, state), [solid, state]);
  // The steps are long, so they follow the buttons that change the picks.
  const { steps, ...result } = report;
  const { prompts } = PICKS[kind];
  const needed = prompts.length;
  const picked = picks.length;
  const picking = usePicking({
    solid,
    animation,
    picks,
    needed,
    refused,
    onChange: (changed) => update({ toolState: { ...state, picks: changed } }),
  });

  function chooseKind(chosen: MeasureKind): void {
    // Two lines serve for their angle and for their distance alike.
    update({ toolState: { ...state, kind: chosen, picks: PICKS[chosen] === PICKS[kind] ? picks : [] } });
  }

  function showExample(): void {
    const { solidType, picks: example } = PRESETS[kind];
    const toolState = { kind, picks: example };
    update(solidType === scene.solidType ? { toolState } : withSolid(solidType, () => toolState));
  }

  return (
    <SceneScreen
      title={t('home.tools.measure.name')}
      scene={scene}
      update={update}
      animation={picking.animation}
      onTap={picking.onTap}
    >
      <Choice
        label={t('measure.choose')}
        options={MEASURE_KINDS.map((value) => ({ value, label: t(`measure.kinds.${value}`), testID: `kind-${value}` }))}
        value={kind}
        onChange={chooseKind}
      />
      {picked < needed && !refused && (
        <Status
          variant="strong"
          testID="prompt"
          text={t('measure.progress', { prompt: t(`measure.prompts.${prompts[picked]}`), picked, needed })}
        />
      )}
      <ReportCard report={result} />
      <PickingPanel picking={picking} letters={letters} />
      <Button label={t('measure.example')} onPress={showExample} testID="example" />
      {steps && <ReportCard report={{ findings: [], steps }} />}
      <SolidAndSizes scene={scene} update={update} stateFor={() => ({ kind, picks: [] })} />
    </SceneScreen>
  );
}
