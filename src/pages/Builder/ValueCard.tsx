import { memo } from 'react';
import { View } from 'react-native';

import { FindingRow } from '../../Components/Notation/ReportCard';
import { Sentence } from '../../Components/Notation/Sentence';
import type { BuiltSolid } from '../../state/built';
import { colors } from '../../theme/theme';
import { cardOf } from '../../tools/builder/values';

/** What is still free, and the values that do not depend on it. */
export const ValueCard = memo(function ValueCard({ solid }: { solid: BuiltSolid }) {
  const { findings, notes } = cardOf(solid);
  return (
    <View>
      {notes.map((note, i) => (
        <Sentence key={i} phrase={note} variant="caption" color={colors.quiet} testID="still-free" />
      ))}
      {findings.map((finding) => (
        <FindingRow key={finding.id} finding={finding} />
      ))}
    </View>
  );
});
