import { StyleSheet, View } from 'react-native';

import { MathText } from '../../Components/Notation/MathText';
import { Sentence } from '../../Components/Notation/Sentence';
import { useTextScale } from '../../Components/Text/ScaleProvider';
import type { FormulaRow, Working as Lines } from '../../geometry/solids/formulaRows';
import { row as sideBySide } from '../../notation/expr';
import { layoutTerms } from '../../notation/layout';
import { colors, space, textSize } from '../../theme/theme';

interface Props {
  row: FormulaRow;
  working: Lines;
}

/** How a row's value comes about, with the equals signs one under another. A given comes before what follows from it. */
export function Working({ row: { key, symbol, result, given }, working: { sentences, lines } }: Props) {
  const [first, ...rest] = [...lines, result];
  const opening = sideBySide([symbol, first]);
  const indent = { marginLeft: layoutTerms(opening, 'subscript')[0].width * textSize.math * useTextScale() };
  const colorOf = (line: unknown) => (line === result ? colors.accent : colors.ink);
  const said = sentences.map((sentence, i) => <Sentence key={i} phrase={sentence} />);
  return (
    <View style={styles.working} testID={`working-${key}`}>
      {!given && said}
      <MathText expr={opening} color={colorOf(first)} />
      {rest.map((line, i) => (
        <View key={i} style={indent}>
          <MathText expr={line} color={colorOf(line)} />
        </View>
      ))}
      {given && said}
    </View>
  );
}

const styles = StyleSheet.create({
  working: {
    gap: space.xs,
    marginBottom: space.m,
    paddingLeft: space.m,
    borderLeftWidth: 2,
    borderColor: colors.accent,
  },
});
