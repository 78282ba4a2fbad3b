import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '../../Components/Controls/Choice';
import { Toggle } from '../../Components/Controls/Toggle';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useScene, useSolid } from '../../Components/Scene/useScene';
import { Verdict } from '../../Components/Scene/Verdict';
import { SolidAndSizes } from '../../Components/Sizes/SolidAndSizes';
import { stackAlone } from '../../drawing/threeViews/stackViews';
import type { ScreenPoint, View } from '../../drawing/View';
import { nameOf } from '../../geometry/solids/registry';
import { SIDE, sighted, withHeight } from '../../geometry/stacks/stack';
import { phrase } from '../../notation/phrase';
import { shortForm } from '../../notation/quantity';
import { useAppDispatch } from '../../state/hooks';
import { announce } from '../../state/notices';
import { viewsTool } from '../../tools/views';
import { heightsIn, withSubject, type ViewsState } from '../../tools/views/state';
import { BuildPanel, type Tapping } from './BuildPanel';
import { DimensionsToggle } from './controls';
import { FromViewsPanel } from './FromViewsPanel';
import { Misfit } from './Misfit';

const SUBJECTS = ['solid', 'built', 'fromViews'] as const;

export function Views() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [scene, update] = useScene(viewsTool);
  const state = scene.toolState;
  const { cubes, alone } = state;
  const solid = useSolid(scene);
  const { animation, flat, report } = useMemo(() => viewsTool.present(solid, state), [solid, state]);
  const panel = { state, change: (patch: Partial<ViewsState>) => update({ toolState: { ...state, ...patch } }) };

  const [tapping, setTapping] = useState<Tapping>('add');
  const heights = heightsIn(state);
  const building = cubes === 'built' && alone;
  const shown = useMemo(() => (building ? stackAlone(heights, true) : flat), [building, heights, flat]);

  function build(finger: ScreenPoint, view: View) {
    const met = sighted(heights, view.unproject(finger), view.towardEye);
    if (!met) return;
    const square = tapping === 'add' ? met.before : met.on;
    const height = square ? heights[square[0]][square[1]] + (tapping === 'add' ? 1 : -1) : 0;
    if (!square || height > SIDE) dispatch(announce('stacks.atLimit'));
    else if (height >= 0) panel.change({ heights: withHeight(heights, square, height) });
  }

  const subject = t(cubes ? 'stacks.name' : nameOf(solid));
  const results = Object.fromEntries(report.findings.map(({ id, quantity }) => [id, shortForm(quantity)]));
  return (
    <SceneScreen
      title={t('views.title')}
      name={cubes && alone ? subject : t('views.figure', { solid: subject })}
      scene={scene}
      update={update}
      animation={animation}
      flat={shown}
      overlay={report.headline && report.notes && <Misfit reason={report.notes[0]} />}
      onTap={building ? build : undefined}
      pinned={cubes && <Verdict headline={report.headline ?? phrase(`stacks.summaries.${cubes}`, results)} />}
    >
      <Choice
        label={t('stacks.subject')}
        options={SUBJECTS.map((value) => ({ value, label: t(`stacks.subjects.${value}`), testID: `views-${value}` }))}
        value={cubes ?? 'solid'}
        onChange={(chosen) =>
          update({ toolState: withSubject(state, chosen === 'solid' ? undefined : chosen), camera: null })
        }
      />
      {cubes === 'built' && <BuildPanel {...panel} tapping={tapping} onTapping={setTapping} />}
      {cubes === 'fromViews' && <FromViewsPanel {...panel} solved={report.findings.length > 0} />}
      {!cubes && (
        <>
          <SolidAndSizes {...{ scene, solid, update }} stateFor={() => state} />
          <DimensionsToggle {...panel} />
          <Toggle
            label={t('views.turned')}
            value={state.turned}
            onChange={(turned) => panel.change({ turned })}
            testID="views-turned"
          />
        </>
      )}
      {!report.headline && <ReportCard report={{ ...report, given: undefined }} />}
    </SceneScreen>
  );
}
