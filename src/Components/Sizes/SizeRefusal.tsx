import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { letterOf } from '../../geometry/solids/formulas';
import type { SizeField } from '../../geometry/solids/types';
import { math, readMath } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import type { Params } from '../../reading/readSolid';
import { colors, space } from '../../theme/theme';
import { Sentence } from '../Notation/Sentence';
import { usePlainPhrase } from '../Notation/usePlainPhrase';
import { Alert } from '../Text/Status';
import { sizeExpr } from './sizeExpr';
import type { SizeTexts } from './useSizeTexts';

interface Props extends Pick<SizeTexts, 'typed' | 'readings' | 'conflict'> {
  fields: readonly SizeField[];
  /** The sizes that hold. */
  params: Params;
}

/** Why what was typed is refused, if it is, and the sizes that the figure and results still have. */
export function SizeRefusal({ fields, params, typed, readings, conflict }: Props) {
  const { t } = useTranslation();
  const plain = usePlainPhrase();
  const reasons = readings.flatMap((reading, i) =>
    reading.ok ? [] : plain(phrase('sizes.problem', { name: phrase(fields[i].name), reason: reading.reason })),
  );
  const message = conflict ? t(conflict) : reasons.join('\n');
  if (message === '') return null;
  const kept = fields.flatMap((field) => {
    const { key } = field;
    const size = typed[key] !== params[key] && sizeExpr(params[key]);
    return size ? phrase('common.keptSize', { size: math`${readMath(letterOf(field))} = ${size}` }) : [];
  });
  return (
    <View style={styles.refusal}>
      <Alert text={message} variant="caption" style={styles.message} testID="size-message" />
      {kept.map((size, i) => (
        <Sentence key={i} phrase={size} variant="caption" color={colors.quiet} testID="size-kept" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s, marginTop: space.xs },
  message: { flexShrink: 1 },
});
