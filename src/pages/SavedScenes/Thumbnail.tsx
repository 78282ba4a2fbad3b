import { useEffect, useState } from 'react';
import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';
import { TILES } from '../../Components/Sizes/tiles';
import type { SolidType } from '../../geometry/solids/registry';
import { findThumbnail } from '../../state/stored/sceneThumbnails';
import { colors } from '../../theme/theme';

const SIDE = 72;

/** A scene's picture, or its solid's tile if the file is missing or broken. */
export function Thumbnail({ path, solidType }: { path: string; solidType: SolidType }) {
  const [source, setSource] = useState<ImageSourcePropType>();
  const tile = TILES[solidType];
  useEffect(() => {
    let wanted = true;
    void findThumbnail(path).then((uri) => wanted && setSource(uri ? { uri } : tile));
    return () => {
      wanted = false;
    };
  }, [path, tile]);

  return (
    <View aria-hidden style={styles.frame}>
      {source && (
        <Image
          testID="thumbnail"
          source={source}
          resizeMode="contain"
          onError={() => setSource(tile)}
          style={styles.picture}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIDE, height: SIDE, borderWidth: StyleSheet.hairlineWidth, borderColor: colors.rule },
  picture: { width: '100%', height: '100%' },
});
