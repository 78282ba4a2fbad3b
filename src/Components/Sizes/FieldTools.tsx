import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { quantitiesOf } from '../../geometry/solids/formulas';
import type { SolidKind } from '../../geometry/solids/types';
import { canReplace } from '../../reading/restate';
import { colors, space } from '../../theme/theme';
import { Choice } from '../Controls/Choice';
import { Icon } from '../Controls/Icon';
import { Tappable } from '../Controls/Tappable';
import { KeptInView } from '../Scene/PanelScrollView';
import { Txt } from '../Text/Txt';

interface Props {
  kind: SolidKind;
  givens: readonly string[];
  /** The given of the field that was last touched. */
  own: string;
  onReplace(key: string): void;
  /** Its slider. */
  children: ReactNode;
}

/** The row under the fields, from which any other quantity can take a given's place. */
export function FieldTools({ kind, givens, own, onReplace, children }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const others = open ? quantitiesOf(kind).filter(({ key }) => canReplace(kind, givens, own, key)) : [];
  return (
    <>
      <View style={styles.row}>
        {children}
        <Tappable
          aria-expanded={open}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(!open);
          }}
          pressedColor={colors.tint}
          style={styles.opener}
          testID="change-given"
        >
          <Txt variant="caption" color={colors.accent}>
            {t('sizes.changeGiven')}
          </Txt>
          <Icon name={open ? 'up' : 'down'} size={16} color={colors.accent} />
        </Tappable>
      </View>
      {open && (
        <KeptInView end="top">
          <Choice
            label={t('sizes.changeGiven')}
            options={others.map(({ key, name }) => ({ value: key, label: t(name), testID: `given-${key}` }))}
            value={own}
            onChange={(key) => {
              setOpen(false);
              onReplace(key);
            }}
          />
        </KeptInView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', columnGap: space.s },
  opener: { flexDirection: 'row', alignItems: 'center' },
});
