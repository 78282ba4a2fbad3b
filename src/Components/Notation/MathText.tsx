import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Expr } from '../../notation/expr';
import { colors, textSize } from '../../theme/theme';
import { useLayoutScale, useTextScale } from '../Text/ScaleProvider';
import { SpokenAsOne } from '../Text/speech';
import { piecesOf, plainRuns } from './flow';
import { MathPiece } from './MathPiece';
import { useFigureStyle } from './useFigureStyle';

/** A formula is parted into pieces of about this many points, so that most are one view and any fits a small phone. */
const PIECE_WIDTH = 200;

interface Props {
  expr: Expr;
  size?: number;
  color?: string;
}

/** Typeset notation that wraps between terms. Centred in a row beside a `Txt`, it shares that text's baseline. */
export const MathText = memo(function MathText({ expr, size = textSize.math, color = colors.ink }: Props) {
  const { labelStyle } = useFigureStyle();
  const alone = !useContext(SpokenAsOne);
  const em = size * useTextScale();
  const pieces = piecesOf(expr, labelStyle, (PIECE_WIDTH * useLayoutScale()) / em);
  return (
    <View accessible={alone} role="math" aria-label={plainRuns([expr], labelStyle)} style={styles.line}>
      {pieces.map((box, i) => (
        <MathPiece key={i} box={box} size={em} wordSize={(em * textSize.body) / textSize.math} color={color} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', flexShrink: 1, maxWidth: '100%' },
});
