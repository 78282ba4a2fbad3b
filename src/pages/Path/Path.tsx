import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '../../Components/Controls/Choice';
import { Toggle } from '../../Components/Controls/Toggle';
import { Note } from '../../Components/Layout/Note';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { RatioChoice } from '../../Components/Picking/RatioChoice';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useRepick, useScene, useSolid } from '../../Components/Scene/useScene';
import { Verdict } from '../../Components/Scene/Verdict';
import { SidesAndSizes } from '../../Components/Sizes/SidesAndSizes';
import { withSolid } from '../../Components/Sizes/SolidAndSizes';
import { SolidPicker } from '../../Components/Sizes/SolidPicker';
import { StatedConditions } from '../../Components/Sizes/StatedConditions';
import type { ScreenPoint, View } from '../../drawing/View';
import type { Ratio } from '../../geometry/model/candidates';
import type { PointChoice } from '../../geometry/model/marking';
import { takesPaths } from '../../geometry/paths/shortestPath';
import type { Way } from '../../geometry/paths/sidePath';
import { sideDefinitionOf } from '../../geometry/paths/sidePoints';
import { SOLID_TYPES, type SolidType } from '../../geometry/solids/registry';
import { initialParams, type Params, solidOf } from '../../reading/readSolid';
import { sizedType } from '../../state/scene';
import { endsOf, pathTool, presentPath, wayOf } from '../../tools/path';
import { CornerChoice, SideControls } from './EndControls';
import { RouteCards } from './RouteCards';
import { useEndTaps } from './useEndTaps';
import { WayControls } from './WayControls';

const ENDS = ['from', 'to'] as const;
/** This cone's sector is a third of a circle, as in the textbook's problem. */
const CONE = { r: '2', h: '4√2' };
const PATH_SOLIDS = SOLID_TYPES.filter((type) => takesPaths(solidOf(type, initialParams(type)).body));

export function Path() {
  const { t } = useTranslation();
  const [scene, update] = useScene(pathTool);
  const { solidType, params, toolState: state } = scene;
  const solid = useSolid(scene);
  const { body } = solid;
  const presentation = useMemo(() => presentPath(solid, state), [solid, state]);
  const { report, routes } = presentation;
  const [ratio, setRatio] = useState<Ratio | null>(null);
  const { animation, endAt } = useEndTaps(solid, presentation, body.kind === 'polyhedron' ? ratio : null);
  const { choices, points } = useMemo(() => endsOf(solid, state), [solid, state]);
  const repick = useRepick();
  const [editing, setEditing] = useState(0);
  const supported = takesPaths(body);
  const sides = body.kind === 'revolved' ? points.flatMap((point) => sideDefinitionOf(body, point) ?? []) : [];

  function choose(type: SolidType, sizes: Params | undefined = type === 'cone' ? CONE : undefined) {
    update({ ...withSolid(type, pathTool.initial, sizes), progress: 0 });
  }

  function go(way: Way, ends: readonly PointChoice[] = choices) {
    update({ ...repick({ ...scene, toolState: { picks: state.picks, ...way } }, ends), progress: 0 });
  }

  function place(end: PointChoice, progress = 0) {
    const ends = choices.map((choice, i) => (i === editing ? end : choice));
    update({ ...repick(scene, ends), progress });
  }

  function tap(finger: ScreenPoint, view: View) {
    const tapped = endAt(scene.progress, finger, view);
    if (tapped === null) return;
    place(tapped, animation.motion ? scene.progress : 0);
    setEditing(1 - editing);
  }

  return (
    <SceneScreen
      title={t('home.tools.path.name')}
      scene={scene}
      update={update}
      animation={animation}
      motionKey={JSON.stringify([solidType, params.n, state])}
      onTap={supported ? tap : undefined}
      pinned={<Verdict headline={report.headline} refused answer={report.findings[0]} />}
    >
      <StatedConditions solid={solid} />
      <SolidPicker value={sizedType(scene)} n={params.n} among={PATH_SOLIDS} onChange={choose} />
      {supported && !scene.built && (
        <SidesAndSizes
          {...{ solidType, params }}
          points={solid.points}
          onSizes={(typed) => update({ params: typed })}
          onSides={(sided) => choose(solidType, sided)}
        />
      )}
      {body.kind === 'revolved' && <WayControls body={body} way={wayOf(solid, state)} onChange={go} />}
      {routes.length > 0 && <RouteCards routes={routes} />}
      <ReportCard report={{ findings: [], notes: report.notes }} />
      {supported && (
        <TitledGroup title={t('path.ends')}>
          <Note>{t(body.kind === 'polyhedron' ? 'path.tapCorner' : 'path.tapSide')}</Note>
          <Choice
            label={t('path.ends')}
            options={ENDS.map((end, value) => ({ value, label: t(`path.${end}`) }))}
            value={editing}
            onChange={setEditing}
          />
          {body.kind === 'polyhedron' && (
            <>
              <CornerChoice
                model={solid}
                label={t(`path.${ENDS[editing]}`)}
                value={points[editing].id}
                onChange={place}
              />
              <Toggle
                label={t('path.onEdges')}
                value={ratio !== null}
                onChange={(on) => setRatio(on ? [1, 1] : null)}
              />
              {ratio && <RatioChoice ratio={ratio} onChange={setRatio} />}
            </>
          )}
          {body.kind === 'revolved' && sides.length === 2 && (
            <SideControls body={body} other={sides[1 - editing]} value={sides[editing]} onChange={place} />
          )}
        </TitledGroup>
      )}
      <ReportCard report={{ findings: [], steps: report.steps }} />
    </SceneScreen>
  );
}
