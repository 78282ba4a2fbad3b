import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '../../Components/Controls/Choice';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useRepick, useScene, useSolid } from '../../Components/Scene/useScene';
import { Verdict } from '../../Components/Scene/Verdict';
import { SizePanel } from '../../Components/Sizes/SizePanel';
import { withSolid } from '../../Components/Sizes/SolidAndSizes';
import { SolidPicker } from '../../Components/Sizes/SolidPicker';
import { Txt } from '../../Components/Text/Txt';
import type { ScreenPoint, View } from '../../drawing/View';
import type { PointChoice } from '../../geometry/model/marking';
import { takesPaths } from '../../geometry/paths/shortestPath';
import { sideDefinitionOf } from '../../geometry/paths/sidePoints';
import { SOLID_TYPES, type SolidType } from '../../geometry/solids/registry';
import { initialParams, solidOf } from '../../reading/readSolid';
import { colors } from '../../theme/theme';
import { endsOf, pathTool, presentPath } from '../../tools/path';
import { endAt } from './endAt';
import { CornerChoice, SideControls } from './EndControls';
import { RouteCards } from './RouteCards';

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
  const { animation, report, routes } = useMemo(() => presentPath(solid, state), [solid, state]);
  const { choices, points } = useMemo(() => endsOf(solid, state), [solid, state]);
  const repick = useRepick();
  const [editing, setEditing] = useState(0);
  const supported = takesPaths(body);
  const sides = body.kind === 'revolved' ? points.flatMap((point) => sideDefinitionOf(body, point) ?? []) : [];

  function choose(type: SolidType) {
    update({ ...withSolid(type, pathTool.initial), ...(type === 'cone' && { params: CONE }), progress: 0 });
  }

  function place(end: PointChoice) {
    update({
      ...repick(
        scene,
        choices.map((choice, i) => (i === editing ? end : choice)),
      ),
      progress: 0,
    });
  }

  function tap(finger: ScreenPoint, view: View) {
    const tapped = endAt(solid, finger, view);
    if (tapped === null) return;
    place(tapped);
    setEditing(1 - editing);
  }

  return (
    <SceneScreen
      title={t('home.tools.path.name')}
      scene={scene}
      update={update}
      animation={animation}
      motionKey={JSON.stringify([solidType, state])}
      onTap={supported && scene.progress === 0 ? tap : undefined}
      pinned={<Verdict headline={report.headline} refused answer={report.findings[0]} />}
    >
      <SolidPicker value={solidType} among={PATH_SOLIDS} onChange={choose} />
      {supported && <SizePanel solidType={solidType} params={params} onChange={(typed) => update({ params: typed })} />}
      {routes.length > 0 && <RouteCards routes={routes} />}
      <ReportCard report={{ findings: [], notes: report.notes }} />
      {supported && (
        <TitledGroup title={t('path.ends')}>
          <Txt variant="caption" color={colors.quiet}>
            {t(body.kind === 'polyhedron' ? 'path.tapCorner' : 'path.tapSide')}
          </Txt>
          <Choice
            label={t('path.ends')}
            options={ENDS.map((end, value) => ({ value, label: t(`path.${end}`) }))}
            value={editing}
            onChange={setEditing}
          />
          {body.kind === 'polyhedron' && (
            <CornerChoice
              model={solid}
              label={t(`path.${ENDS[editing]}`)}
              value={points[editing].id}
              onChange={place}
            />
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
