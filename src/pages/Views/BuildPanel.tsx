import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Choice } from '../../Components/Controls/Choice';
import { Square, SquareGrid } from '../../Components/Controls/SquareGrid';
import { TintedKey } from '../../Components/Controls/TintedKey';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { BarText } from '../../Components/Text/ScaleProvider';
import { Txt } from '../../Components/Text/Txt';
import type { Cell } from '../../geometry/nets/cells';
import { PLACES, SIDE, SQUARES, withHeight } from '../../geometry/stacks/stack';
import { colors, space } from '../../theme/theme';
import { heightsIn, NO_CUBES } from '../../tools/views/state';
import { DimensionsToggle, DisplayChoice, GridHint, type PanelProps } from './controls';

const TAPPINGS = ['add', 'remove'] as const;

export type Tapping = (typeof TAPPINGS)[number];

interface Props extends PanelProps {
  /** What a tap on the figure does. */
  tapping: Tapping;
  onTapping(tapping: Tapping): void;
}

/** The top view with the height of each pile. A key fills in the chosen square and moves on to the next. */
export function BuildPanel({ tapping, onTapping, ...panel }: Props) {
  const { t } = useTranslation();
  const heights = heightsIn(panel.state);
  const [current, setCurrent] = useState(0);
  const pileAt = ([row, column]: Cell) => t('stacks.pile', { row: row + 1, column: column + 1 });

  function type(height: number) {
    panel.change({ heights: withHeight(heights, SQUARES[current], height) });
    setCurrent((current + 1) % SQUARES.length);
  }

  function clear() {
    panel.change({ heights: NO_CUBES });
    setCurrent(0);
  }

  return (
    <>
      <WrapRow arrange="spread">
        <DisplayChoice {...panel} />
        {panel.state.alone ? (
          <Choice
            label={t('stacks.tapping')}
            options={TAPPINGS.map((value) => ({ value, label: t(`stacks.taps.${value}`), testID: `stack-${value}` }))}
            value={tapping}
            onChange={onTapping}
          />
        ) : (
          <DimensionsToggle {...panel} />
        )}
      </WrapRow>
      <View style={styles.keys}>
        <BarText>
          {[...PLACES, SIDE].map((height) => (
            <TintedKey
              key={height}
              aria-label={t('stacks.setHeight', { pile: pileAt(SQUARES[current]), height })}
              onPress={() => type(height)}
              style={styles.key}
              testID={`height-${height}`}
            >
              <Txt variant="title">{height}</Txt>
            </TintedKey>
          ))}
        </BarText>
      </View>
      <SquareGrid label={t('stacks.grid')} rows={SIDE} columns={SIDE}>
        {(row, column) => (
          <Square
            label={t('stacks.counted', { pile: pileAt([row, column]), height: heights[row][column] })}
            filled={heights[row][column] > 0}
            text={String(heights[row][column] || '')}
            current={current === row * SIDE + column}
            onPress={() => setCurrent(row * SIDE + column)}
            testID={`square-${row}-${column}`}
          />
        )}
      </SquareGrid>
      <Txt variant="caption" color={colors.helper} style={styles.front}>
        {t('stacks.frontSide')}
      </Txt>
      <GridHint hint={t('stacks.buildHint')} onClear={clear} />
    </>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', gap: space.xs },
  key: { flex: 1 },
  front: { textAlign: 'center' },
});
