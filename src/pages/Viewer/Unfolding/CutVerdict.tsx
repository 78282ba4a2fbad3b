import { useTranslation } from 'react-i18next';

import { Verdict } from '../../../Components/Scene/Verdict';
import { lettersOf } from '../../../geometry/model/points';
import type { Edge } from '../../../geometry/model/Polyhedron';
import type { Model } from '../../../geometry/model/types';
import { cutsLeft } from '../../../geometry/unfolding/cuts';
import type { NetPlan } from '../../../geometry/unfolding/netPlan';
import { phrase } from '../../../notation/phrase';

/** How the cutting stands: the cuts that remain, why one is refused, or what the net is like. */
export function CutVerdict({ model, plan, refused }: { model: Model; plan: NetPlan; refused: Edge | null }) {
  const { t } = useTranslation();
  const { shell, cuts, lie } = plan;
  const overlaps = Boolean(lie?.overlaps.length);

  function headline() {
    if (refused) return phrase('unfolding.cutting.refused', { edge: lettersOf(model, ...refused.ends) });
    if (!lie) return t('unfolding.cutting.left', { left: cutsLeft(shell.body, cuts) });
    return overlaps ? t('unfolding.cutting.overlaps') : t('unfolding.cutting.done', { made: cuts.length });
  }

  return <Verdict headline={headline()} refused={refused !== null || overlaps} testID="cut-verdict" />;
}
