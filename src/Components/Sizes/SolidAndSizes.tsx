import { useTranslation } from 'react-i18next';

import { NO_MARKING } from '../../geometry/model/marking';
import type { Solid, SolidType } from '../../geometry/solids/registry';
import { initialParams, solidOf } from '../../reading/readSolid';
import { type Scene, sizedType, subjectOf } from '../../state/scene';
import { TitledGroup } from '../Layout/TitledGroup';
import { SidesAndSizes } from './SidesAndSizes';
import { SolidPicker } from './SolidPicker';
import { StatedConditions } from './StatedConditions';

/** The change that gives a scene another solid, by default at its usual sizes, in the textbook's view. */
export function withSolid<State>(
  solidType: SolidType,
  stateFor: (solid: Solid) => State,
  params = initialParams(solidType),
) {
  return {
    ...subjectOf({ solidType, params, ...NO_MARKING }),
    camera: null,
    toolState: stateFor(solidOf(solidType, params)),
  };
}

interface Props<State> {
  scene: Scene<State>;
  solid: Solid;
  update(patch: Partial<Scene<State>>): void;
  /** The tool's state on a newly chosen solid. */
  stateFor(solid: Solid): State;
}

/** The part of a tool's panel that chooses its solid and takes the sizes. */
export function SolidAndSizes<State>({ scene, solid, update, stateFor }: Props<State>) {
  const { params } = scene;
  const solidType = sizedType(scene);
  const { t } = useTranslation();
  return (
    <TitledGroup title={t('sizes.solidAndSizes')}>
      <StatedConditions solid={solid} />
      <SolidPicker value={solidType} n={params.n} onChange={(type) => update(withSolid(type, stateFor))} />
      {solidType && (
        <SidesAndSizes
          {...{ solidType, params }}
          points={solid.points}
          onSizes={(typed) => update({ params: typed })}
          onSides={(sided) => update(withSolid(solidType, stateFor, sided))}
        />
      )}
    </TitledGroup>
  );
}
