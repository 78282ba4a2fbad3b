import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MathBox } from '../../notation/box';
import { EM, svgPath } from './svgPath';

/** How far above its baseline the middle of a line of Noto Sans SC lies: half of ascent 1.16 less descent 0.288. */
const LINE_MIDDLE = 0.436;
/** Room around the ink, in ems, so that smoothing is not cut off and fractions on neighbouring lines stay apart. */
const MARGIN = 0.08;

interface Props {
  box: MathBox;
  /** The em of the notation, and that of the words around it, in points. */
  size: number;
  wordSize: number;
  color: string;
}

/**
 * Notation that does not break. Its middle is the middle of a line of words, so centring both in a row joins their
 * baselines. (Views inside Text stand on the baseline and cannot hang below it, as a fraction must.)
 * A piece wider than its line shrinks to fit.
 */
export const MathPiece = memo(function MathPiece({ box, size, wordSize, color }: Props) {
  const middle = (LINE_MIDDLE * wordSize) / size;
  const width = Math.ceil(box.width * size);
  const height = 2 * Math.ceil((Math.max(box.ascent - middle, box.descent + middle) + MARGIN) * size);
  const viewBox = [0, -middle - height / size / 2, width / size, height / size].map((ems) => Math.round(ems * EM));
  return (
    <Svg width={width} height={height} viewBox={viewBox.join(' ')} style={styles.piece} aria-hidden>
      <Path d={svgPath(box)} fill={color} />
    </Svg>
  );
});

const styles = StyleSheet.create({ piece: { flexShrink: 1, maxWidth: '100%' } });
