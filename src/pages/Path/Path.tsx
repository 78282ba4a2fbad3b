import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '../../Components/Controls/Choice';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useScene } from '../../Components/Scene/useScene';
import { useSolid } from '../../Components/Scene/useSolid';
import { Verdict } from '../../Components/Scene/Verdict';
import { SizePanel } from '../../Components/Sizes/SizePanel';
import { SolidPicker } from '../../Components/Sizes/SolidPicker';
import { Txt } from '../../Components/Text/Txt';
import type { ScreenPoint, View } from '../../drawing/View';
import { PATH_SOLIDS } from '../../geometry/paths/shortestPath';
import type { SidePoint } from '../../geometry/paths/types';
import { initialParams } from '../../geometry/solids/params';
import type { SolidType } from '../../geometry/solids/registry';
import { initialEnds, pathModel, presentPath } from '../../state/tools/path';
import { colors } from '../../theme/theme';
import { endAt } from './endAt';
import { CornerChoice, SideControls } from './EndControls';
import { RouteCards } from './RouteCards';

const ENDS = ['from', 'to'] as const;

/** This cone's sector is a third of a circle, as in the textbook's problem. */
const CONE = { r: '2', h: '4√2' };

export function Path() {
  const { t } = useTranslation();
  const [scene, update] = useScene(pathModel);
  const { solidType, params, toolState: ends } = scene;
  const solid = useSolid(scene);
  const { animation, report, routes } = useMemo(() => presentPath(solid, ends), [solid, ends]);
  const [editing, setEditing] = useState<(typeof ENDS)[number]>('from');
  const supported = PATH_SOLIDS.includes(solidType);
  const other = editing === 'from' ? 'to' : 'from';
  const { [editing]: end, [other]: otherEnd } = ends;

  function choose(type: SolidType) {
    const sizes = type === 'cone' ? CONE : initialParams(type);
    update({ solidType: type, params: sizes, toolState: initialEnds(type), camera: null, progress: 0 });
  }

  const place = (value: string | SidePoint) => update({ toolState: { ...ends, [editing]: value }, progress: 0 });

  function tap(finger: ScreenPoint, view: View) {
    const tapped = endAt(solid, finger, view);
    if (tapped === null) return;
    place(tapped);
    setEditing(other);
  }

  return (
    <SceneScreen
      title={t('home.tools.path.name')}
      scene={scene}
      update={update}
      animation={animation}
      motionKey={JSON.stringify([solidType, ends])}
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
            {t(typeof end === 'string' ? 'path.tapCorner' : 'path.tapSide')}
          </Txt>
          <Choice
            label={t('path.ends')}
            options={ENDS.map((value) => ({ value, label: t(`path.${value}`) }))}
            value={editing}
            onChange={setEditing}
          />
          {typeof end === 'string' ? (
            <CornerChoice solid={solid} label={t(`path.${editing}`)} value={end} onChange={place} />
          ) : (
            typeof otherEnd !== 'string' && <SideControls solid={solid} other={otherEnd} value={end} onChange={place} />
          )}
        </TitledGroup>
      )}
      <ReportCard report={{ findings: [], steps: report.steps }} />
    </SceneScreen>
  );
}
