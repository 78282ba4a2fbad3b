import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Button';
import { Choice } from '../../Components/Choice';
import { PickingPanel } from '../../Components/Picking/PickingPanel';
import { usePicking } from '../../Components/Picking/usePicking';
import { ReportCard } from '../../Components/ReportCard';
import { SceneScreen } from '../../Components/SceneScreen/SceneScreen';
import { SolidAndSizes, withSolid } from '../../Components/SolidAndSizes';
import { Status } from '../../Components/Status';
import { useScene } from '../../Components/useScene';
import { useSolid } from '../../Components/useSolid';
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
  const { show, report, refused } = useMemo(() => presentMeasure(solid, state), [solid, state]);
  // The steps are long, so they follow the buttons that change the picks.
  const { steps, ...result } = report;
  const { prompts } = PICKS[kind];
  const needed = prompts.length;
  const picked = picks.length;
  const picking = usePicking({
    solid,
    show,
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
      show={picking.show}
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
