import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fills, TOUCH } from '../../theme/theme';
import { BarText } from '../Text/ScaleProvider';
import { Txt } from '../Text/Txt';
import { memoControl } from './memoControl';
import { Tappable } from './Tappable';

interface SquareProps {
  label: string;
  filled: boolean;
  /** A square with a text is a button, and one without is a checkbox. */
  text?: string;
  current?: boolean;
  onPress(): void;
  testID: string;
}

export const Square = memoControl(function Square({ label, filled, text, current, ...rest }: SquareProps) {
  return (
    <Tappable
      aria-label={label}
      {...(text === undefined && { role: 'checkbox', 'aria-checked': filled })}
      style={[styles.square, filled && styles.filled, current && styles.current]}
      {...rest}
    >
      {text !== undefined && <Txt variant="strong">{text}</Txt>}
    </Tappable>
  );
});

interface Props {
  /** The spoken name of the grid. */
  label: string;
  rows: number;
  columns: number;
  children(row: number, column: number): ReactNode;
}

/** Squared paper, with a control in each square. */
export const SquareGrid = ({ label, rows, columns, children }: Props) => (
  <View role="group" aria-label={label} style={styles.grid}>
    <BarText>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.row}>
          {Array.from({ length: columns }, (__, column) => (
            <Fragment key={column}>{children(row, column)}</Fragment>
          ))}
        </View>
      ))}
    </BarText>
  </View>
);

const styles = StyleSheet.create({
  grid: { alignSelf: 'center' },
  row: { flexDirection: 'row' },
  square: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  filled: { borderColor: colors.ink, backgroundColor: fills.pairB.color },
  current: { borderWidth: 3, borderColor: colors.accent },
});
