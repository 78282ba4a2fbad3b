import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { givensOf, symbolOf } from '../../geometry/solids/formulas';
import { withCommas } from '../../notation/expr';
import { plainText } from '../../notation/plainText';
import { briefStatement } from '../../notation/quantity';
import type { Params, Reading } from '../../reading/readSolid';
import { withFit } from '../../reading/restate';
import { colors, space } from '../../theme/theme';
import { Choice } from '../Controls/Choice';
import { Txt } from '../Text/Txt';

interface Props {
  solid: Reading;
  params: Params;
  onChange(params: Params): void;
}

/** Where several solids fit the givens, each of them by the sizes that follow. */
export function FitChoice({ solid, params, onChange }: Props) {
  const { t } = useTranslation();
  const { kind, fits, sizes } = solid;
  if (fits.length < 2) return null;
  const following = kind.fields.filter(({ key }) => !givensOf(solid).includes(key));
  const options = fits.map((fit, value) => {
    const expr = withCommas(following.map((field) => briefStatement(symbolOf(field), fit[field.key])));
    return { value, expr, label: plainText(expr), testID: `fit-${value}` };
  });
  const title = t('sizes.severalFit', { number: fits.length, solid: t(kind.name) });
  return (
    <View style={styles.block}>
      <Txt variant="caption" color={colors.helper}>
        {title}
      </Txt>
      <Choice
        label={title}
        options={options}
        value={fits.indexOf(sizes)}
        onChange={(fit) => onChange(withFit(params, fit))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.xs, marginTop: space.xs } });
