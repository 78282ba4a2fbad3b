import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Tappable } from '../../Components/Controls/Tappable';
import { TILES } from '../../Components/Sizes/tiles';
import { Txt } from '../../Components/Text/Txt';
import type { SolidType } from '../../geometry/solids/registry';
import { colors, space } from '../../theme/theme';

const COLUMNS = 3;

interface Tile {
  label: string;
  testID: string;
  picture: ReactNode;
  onPress(): void;
}

/** The solids and perhaps one more tile, ruled like a table in a book. */
export function SolidGrid({ onOpen, last }: { onOpen(solid: SolidType): void; last?: Tile }) {
  const { t } = useTranslation();
  const solids = (Object.keys(TILES) as SolidType[]).map((solid): Tile => ({
    label: t(`solids.${solid}`),
    testID: `solid-${solid}`,
    picture: <Image source={TILES[solid]} resizeMode="contain" fadeDuration={0} style={styles.picture} />,
    onPress: () => onOpen(solid),
  }));
  return (
    <View style={styles.grid}>
      {solids.concat(last ?? []).map(({ label, testID, picture, onPress }, place) => (
        <Tappable
          key={testID}
          aria-label={label}
          testID={testID}
          onPress={onPress}
          pressedColor={colors.tint}
          style={[styles.tile, place % COLUMNS > 0 && styles.ruled]}
        >
          <View aria-hidden style={styles.frame}>
            {picture}
          </View>
          <Txt style={styles.name}>{label}</Txt>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    // A full third can round up to a pixel too many, and wrap.
    width: '33.3%',
    alignItems: 'center',
    paddingVertical: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
  },
  ruled: { borderLeftWidth: StyleSheet.hairlineWidth },
  name: { textAlign: 'center' },
  frame: { width: '78%', aspectRatio: 1 },
  picture: { width: '100%', height: '100%' },
});
