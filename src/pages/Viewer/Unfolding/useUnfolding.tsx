import { useTranslation } from 'react-i18next';

import { Note } from '../../../Components/Layout/Note';
import { tagAt } from '../../../drawing/tagAt';
import type { ScreenPoint, View } from '../../../drawing/View';
import type { Figure } from '../../../figure/types';
import type { Solid } from '../../../geometry/solids/registry';
import type { Scene } from '../../../state/scene';
import type { UnfoldingState } from '../../../tools/viewer/unfolding';
import { CutButtons } from './CutButtons';
import { CutVerdict } from './CutVerdict';
import { GoreChoice } from './GoreChoice';
import { NetPanel } from './NetPanel';
import { Reasons } from './Reasons';
import { useCutting } from './useCutting';

/**
 * All that a page needs for unfolding: `screen`, its props for `SceneScreen`; `panel`, which heads the panel and is
 * empty until the solid opens; and `entry`, which ends it.
 */
export function useUnfolding<State extends UnfoldingState>(
  solid: Solid,
  { toolState, progress, camera }: Scene<State>,
  update: (patch: Partial<Scene<State>>) => void,
) {
  const { t } = useTranslation();
  const { kind } = solid.body;
  const follow = (followed?: string[]) => update({ toolState: { ...toolState, followed } });
  const cutting = useCutting(solid, toolState.cuts, progress, (cuts, time, areAllMade) =>
    update({
      toolState: { ...toolState, cuts, followed: cuts?.length === 0 ? undefined : toolState.followed },
      progress: time,
      // The solid is turned to reach its edges, and the camera should still end facing the net.
      camera: areAllMade && camera?.steered ? { ...camera, steered: false } : camera,
    }),
  );
  const own = cutting?.own ?? null;
  const isCutting = own !== null && !own.lie;

  function onTap(finger: ScreenPoint, view: View, figure: Figure) {
    if (isCutting) return cutting?.tap(finger, view, figure);
    const [tag, before] = [tagAt(figure, finger, view), toolState.followed?.join()];
    if (tag || before) follow(tag && tag !== before ? [tag] : undefined);
  }

  function disabledReason() {
    if (kind === 'torus') return t('unfolding.torusReason');
    return own?.swings.length === 0 ? t('unfolding.cutting.nothingFree') : undefined;
  }

  const buttons = cutting && <CutButtons cutting={cutting} />;
  const isOpen = own !== null || toolState.followed !== undefined || (progress > 0 && kind !== 'torus');
  const net = isOpen && (
    <NetPanel hasOwnCuts={own !== null}>
      {buttons}
      {!isCutting && (
        <>
          <Note>{t('unfolding.follow')}</Note>
          <Reasons solid={solid} followed={toolState.followed} onFollow={follow} />
        </>
      )}
    </NetPanel>
  );
  return {
    screen: {
      onTap,
      motionKey: `cuts ${cutting?.motion.count}`,
      player: { autoPlay: cutting?.motion.autoPlay, disabledReason: disabledReason() },
      pinned: cutting && own && <CutVerdict model={solid} plan={own} refused={cutting.refused} />,
    },
    panel:
      kind === 'sphere' ? (
        <GoreChoice value={toolState.gores} onChange={(gores) => update({ toolState: { ...toolState, gores } })} />
      ) : (
        net
      ),
    entry: !isOpen && buttons,
  };
}
