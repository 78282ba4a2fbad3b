import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Note } from '../../Components/Layout/Note';
import { space } from '../../theme/theme';
import { baseShapes, stances } from '../../tools/builder/usual';
import { lacksOnlySize } from '../../geometry/model/freedom';
import { Chip, Chips } from './Chips';
import type { Stating } from './useStating';

/** How to state a condition, and those that take one tap: how the solid stands, and the shape of its base. */
export function UsualCases({ stating: { conditions, model, apply } }: { stating: Stating }) {
  const { t } = useTranslation();
  const rows = useMemo(
    () => (lacksOnlySize(model.freedom) ? [] : [stances(conditions, model), baseShapes(conditions)]),
    [conditions, model],
  );
  return (
    <View style={styles.cases}>
      <Note>{t('builder.hint')}</Note>
      {rows.map(
        (cases, i) =>
          cases.length > 0 && (
            <Chips key={i} oneLine>
              {cases.map(({ id, label, conditions: stated }) => (
                <Chip key={id} offered label={label} onPress={() => apply(stated)} testID={`usual-${id}`} />
              ))}
            </Chips>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cases: { gap: space.xs } });
