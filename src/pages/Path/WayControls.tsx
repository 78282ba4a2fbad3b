import { useTranslation } from 'react-i18next';

import { Choice } from '../../Components/Controls/Choice';
import { Stepper } from '../../Components/Controls/Stepper';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { MathText } from '../../Components/Notation/MathText';
import type { Revolved } from '../../geometry/model/types';
import { isCylinder } from '../../geometry/model/revolved';
import { type Way } from '../../geometry/paths/sidePath';
import type { SideDefinition } from '../../geometry/paths/sidePoints';
import { math } from '../../notation/math';
import { MOST_TURNS, usualSideEnds } from '../../tools/path';

const WAYS = { direct: {}, round: { turns: 1 }, inside: { inside: true } } satisfies Record<string, Way>;
const KINDS = Object.keys(WAYS) as (keyof typeof WAYS)[];

interface Props {
  body: Revolved;
  way: Way;
  /** Another kind of way comes with the ends of its usual problem. */
  onChange(way: Way, ends?: SideDefinition[]): void;
}

/** Chooses between the three problems on a round side: straight there, round and round, or into a cup. */
export function WayControls({ body, way: { turns, inside }, onChange }: Props) {
  const { t } = useTranslation();
  const kind = inside ? 'inside' : turns ? 'round' : 'direct';
  const kinds = KINDS.filter((each) => each !== 'inside' || isCylinder(body));
  return (
    <TitledGroup title={t('path.way')}>
      <Choice
        label={t('path.way')}
        options={kinds.map((value) => ({ value, label: t(`path.ways.${value}`), testID: `way-${value}` }))}
        value={kind}
        onChange={(chosen) => chosen !== kind && onChange(WAYS[chosen], usualSideEnds(body, WAYS[chosen]))}
      />
      {turns !== undefined && (
        <Stepper
          name={t('path.turns')}
          value={turns}
          min={1}
          max={MOST_TURNS}
          onStep={(by) => onChange({ turns: turns + by })}
        >
          <MathText expr={math`${turns}`} />
        </Stepper>
      )}
    </TitledGroup>
  );
}
