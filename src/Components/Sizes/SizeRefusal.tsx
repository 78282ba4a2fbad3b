import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Params } from '../../geometry/solids/params';
import type { SizeField } from '../../geometry/solids/types';
import { math, readMath } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { LARGEST_SIZE, MAX_SIZE_LENGTH, SMALLEST_SIZE } from '../../reading/readSize';
import { colors, space } from '../../theme/theme';
import { Sentence } from '../Notation/Sentence';
import { Alert } from '../Text/Status';
import { sizeExpr } from './sizeExpr';
import type { SizeTexts } from './useSizeTexts';

const LIMITS = { length: MAX_SIZE_LENGTH, smallest: SMALLEST_SIZE, largest: LARGEST_SIZE };

interface Props extends Pick<SizeTexts, 'typed' | 'readings' | 'conflict'> {
  fields: readonly Pick<SizeField, 'key' | 'name'>[];
  /** The sizes that hold. */
  params: Params;
}

/** Why what was typed is refused, if it is, and the sizes that the figure and results still have. */
export function SizeRefusal({ fields, params, typed, readings, conflict }: Props) {
  const { t } = useTranslation();
  const reasons = readings.flatMap((reading, i) =>
    reading.ok
      ? []
      : t('sizes.problem', { name: t(fields[i].name), reason: t(`sizes.causes.${reading.cause}`, LIMITS) }),
  );
  const message = conflict ? t(conflict) : reasons.join('\n');
  if (message === '') return null;
  const kept = fields.flatMap(({ key }) => {
    const size = typed[key] !== params[key] && sizeExpr(params[key]);
    return size ? phrase('common.keptSize', { size: math`${readMath(key)} = ${size}` }) : [];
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
