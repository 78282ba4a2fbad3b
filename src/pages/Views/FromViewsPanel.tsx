import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '../../Components/Controls/Choice';
import { Square, SquareGrid } from '../../Components/Controls/SquareGrid';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { SIDES, type Side } from '../../drawing/threeViews/Sheet';
import { EXTREMES } from '../../geometry/stacks/fromViews';
import { SIDE, withHeight } from '../../geometry/stacks/stack';
import { NO_VIEWS, viewsIn } from '../../tools/views/state';
import { DisplayChoice, GridHint, type PanelProps } from './controls';

/** A grid on which each given view is drawn in turn. What comes and goes stands below it, so that it holds still. */
export function FromViewsPanel({ solved, ...panel }: PanelProps & { solved: boolean }) {
  const { t } = useTranslation();
  const views = viewsIn(panel.state);
  const [side, setSide] = useState<Side>('front');
  const draw = (view: (typeof views)[Side]) => panel.change({ views: { ...views, [side]: view } });

  function square(row: number, column: number) {
    if (side === 'top') {
      return {
        label: t('stacks.pile', { row: row + 1, column: column + 1 }),
        filled: views.top[row][column] > 0,
        onPress: () => draw(withHeight(views.top, [row, column], 1 - views.top[row][column])),
      };
    }
    // No square floats: one is drawn with all below it, and rubbed out with all above it.
    const level = SIDE - row;
    const filled = views[side][column] >= level;
    return {
      label: t('stacks.level', { column: column + 1, level }),
      filled,
      onPress: () => draw(views[side].map((height, i) => (i === column ? level - Number(filled) : height))),
    };
  }

  return (
    <>
      <Choice
        label={t('stacks.editedView')}
        options={SIDES.map((value) => ({ value, label: t(`views.captions.${value}`), testID: `draw-${value}` }))}
        value={side}
        onChange={setSide}
      />
      <SquareGrid label={t(`views.captions.${side}`)} rows={SIDE} columns={SIDE}>
        {(row, column) => <Square {...square(row, column)} testID={`square-${row}-${column}`} />}
      </SquareGrid>
      <GridHint hint={t('stacks.viewsHint')} onClear={() => draw(NO_VIEWS[side])} />
      {solved && (
        <WrapRow arrange="spread">
          <Choice
            label={t('stacks.shownStack')}
            options={EXTREMES.map((value) => ({
              value,
              label: t(`stacks.extremes.${value}`),
              testID: `stack-${value}`,
            }))}
            value={panel.state.extreme ?? 'fewest'}
            onChange={(extreme) => panel.change({ extreme })}
          />
          <DisplayChoice {...panel} />
        </WrapRow>
      )}
    </>
  );
}
