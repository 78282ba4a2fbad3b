import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, textSize } from '../../theme/theme';
import { useLayoutScale, useTextScale } from '../Text/ScaleProvider';
import { SpokenAsOne } from '../Text/speech';
import { Txt, VARIANTS, type Variant } from '../Text/Txt';
import { clustersOf, plainRuns, type Cluster, type Runs } from './flow';
import { MathPiece } from './MathPiece';
import { useFigureStyle } from './useFigureStyle';

/** In a sentence, a formula may break about every so many points. */
const PIECE_WIDTH = 110;

export interface ParagraphStyle {
  variant?: Variant;
  color?: string;
  /** Its number among the steps of a solution. */
  step?: number;
  testID?: string;
}

/** Words and notation on one baseline, which a screen reader takes as one text. */
export function Paragraph({
  runs: given,
  variant = 'body',
  color = colors.ink,
  step,
  testID,
}: { runs: Runs } & ParagraphStyle) {
  const { t } = useTranslation();
  const runs = step ? [t('common.step', { step }), ...given] : given;
  const { labelStyle } = useFigureStyle();
  const alone = !useContext(SpokenAsOne);
  const wordSize = VARIANTS[variant].size * useTextScale();
  const pieceWidth = PIECE_WIDTH * useLayoutScale();
  const plain = plainRuns(runs, labelStyle);
  if (runs.every((run) => typeof run === 'string')) {
    return (
      <Txt variant={variant} color={color} style={styles.shrink} testID={testID}>
        {plain}
      </Txt>
    );
  }

  const size = (wordSize * textSize.math) / textSize.body;
  const show = (part: Cluster[number], key: number) =>
    typeof part === 'string' ? (
      <Txt key={key} variant={variant} color={color}>
        {part}
      </Txt>
    ) : (
      <MathPiece key={key} box={part} size={size} wordSize={wordSize} color={color} />
    );
  return (
    <View
      accessible={alone}
      role="group"
      aria-label={plain}
      style={[styles.line, styles.wrap, styles.shrink]}
      testID={testID}
    >
      {clustersOf(runs, labelStyle, pieceWidth / size).map((cluster, i) =>
        cluster.length === 1 ? (
          show(cluster[0], i)
        ) : (
          <View key={i} style={[styles.line, styles.shrink]}>
            {cluster.map(show)}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  shrink: { flexShrink: 1 },
});
