import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { SidesChoice } from '../../Components/Sizes/SidesChoice';
import { SizePanel, type SizePanelHandle } from '../../Components/Sizes/SizePanel';
import type { SizePreview } from '../../Components/Sizes/sizePreview';
import { Txt } from '../../Components/Text/Txt';
import { NO_MARKING } from '../../geometry/model/marking';
import type { Solid } from '../../geometry/solids/registry';
import type { Params } from '../../reading/readSolid';
import type { Scene } from '../../state/scene';
import { colors } from '../../theme/theme';
import type { ViewerState } from '../../tools/viewer';
import type { Cover } from '../../tools/viewer/cover';
import { FormulaCard } from './FormulaCard';
import { RoundChoice } from './RoundChoice';

interface Props {
  solid: Solid;
  scene: Scene<ViewerState>;
  update(patch: Partial<Scene<ViewerState>>): void;
  /** Called with the key of the given that is being typed. */
  onEdit(key: string | null): void;
  onPreview: SizePreview;
}

/** A solid's givens, and the card of what follows from them. */
export function SolidPanel({ solid, scene: { solidType, params, toolState }, update, onEdit, onPreview }: Props) {
  const { t } = useTranslation();
  const sizes = useRef<SizePanelHandle>(null);
  const give = useCallback((key: string) => sizes.current?.give(key), []);
  const setCover = useCallback((cover?: Cover) => update({ toolState: { ...toolState, cover } }), [update, toolState]);
  const choose = useCallback(
    (chosen: string | null) => {
      onEdit(null);
      // A row is marked on the whole solid.
      update({
        ...(toolState.revolving && { progress: 0 }),
        toolState: { ...toolState, chosen, revolving: undefined },
      });
    },
    [update, toolState, onEdit],
  );
  const setSides = (changed: Params) =>
    update({
      params: changed,
      ...NO_MARKING,
      camera: null,
      toolState: { ...toolState, cuts: undefined, followed: undefined },
    });
  const { round, becomes } = solid.kind;
  const other = becomes?.(solid.sizes);

  return (
    <>
      <SizePanel
        ref={sizes}
        {...{ solidType, params, onPreview }}
        points={solid.points}
        onChange={(typed) => update({ params: typed })}
        onFocusField={onEdit}
      />
      {other && (
        <Txt variant="caption" color={colors.helper} testID="equal-bases">
          {t('viewer.equalBases', { solid: t(other) })}
        </Txt>
      )}
      <SidesChoice solidType={solidType} params={params} onChange={setSides} />
      {round && <RoundChoice round={round} state={toolState} update={update} />}
      <FormulaCard
        solid={solid}
        chosen={toolState.chosen}
        onChoose={choose}
        onGive={give}
        cover={toolState.cover}
        onCover={setCover}
      />
    </>
  );
}
