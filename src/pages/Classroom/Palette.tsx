import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../Components/Controls/Tappable';
import { colors, pens, radius, space } from '../../theme/theme';

export interface PenChoice {
  color: keyof typeof pens.colors;
  width: keyof typeof pens.widths;
}

const COLORS = Object.keys(pens.colors) as PenChoice['color'][];
const WIDTHS = Object.keys(pens.widths) as PenChoice['width'][];
const SAMPLE = 22;

interface SwatchProps {
  label: string;
  checked: boolean;
  color: string;
  height: number;
  onPress(): void;
}

const Swatch = ({ label, checked, color, height, onPress }: SwatchProps) => (
  <Tappable
    role="radio"
    aria-label={label}
    aria-checked={checked}
    onPress={onPress}
    style={[styles.swatch, checked && styles.checked]}
  >
    <View style={[styles.sample, { height, backgroundColor: color }]} />
  </Tappable>
);

/** The pen's colours and widths. It lies over the canvas or in the panel, so that the figure keeps its size when it appears. */
export function Palette({ value, onChange }: { value: PenChoice; onChange(value: PenChoice): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.palette}>
      <View role="radiogroup" aria-label={t('classroom.color')} style={styles.group}>
        {COLORS.map((color) => (
          <Swatch
            key={color}
            label={t(`classroom.colors.${color}`)}
            checked={color === value.color}
            color={pens.colors[color]}
            height={SAMPLE}
            onPress={() => onChange({ ...value, color })}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('classroom.width')} style={styles.group}>
        {WIDTHS.map((width) => (
          <Swatch
            key={width}
            label={t(`classroom.widths.${width}`)}
            checked={width === value.width}
            color={pens.colors[value.color]}
            height={pens.widths[width]}
            onPress={() => onChange({ ...value, width })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  palette: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  group: { flexDirection: 'row' },
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  checked: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.tint },
  sample: { width: SAMPLE, borderRadius: SAMPLE },
});
