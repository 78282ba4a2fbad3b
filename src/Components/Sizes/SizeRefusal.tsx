import { StyleSheet, View } from 'react-native';

import { givensOf, statementOf } from '../../geometry/solids/formulas';
import { phrase } from '../../notation/phrase';
import type { Params } from '../../reading/readSolid';
import { colors, space } from '../../theme/theme';
import { Sentence } from '../Notation/Sentence';
import { usePlainPhrase } from '../Notation/usePlainPhrase';
import { Alert } from '../Text/Status';
import type { SizeTexts } from './useSizeTexts';

interface Props extends Pick<SizeTexts, 'solid' | 'typed' | 'readings' | 'conflict'> {
  /** The givens that hold. */
  params: Params;
}

/** Why what was typed is refused, if it is, and the givens that the figure and results still have. */
export function SizeRefusal({ solid, params, typed, readings, conflict }: Props) {
  const plain = usePlainPhrase();
  const reasons = conflict ? [conflict] : readings.flatMap((reading) => (reading.ok ? [] : reading.reason));
  if (reasons.length === 0) return null;
  const message = reasons.map((reason) => plain(reason)).join('\n');
  const kept = givensOf(solid)
    .filter((key) => typed[key] !== params[key])
    .map((key) => phrase('common.keptSize', { size: statementOf(solid.kind, key, solid.sizes[key], solid) }));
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
