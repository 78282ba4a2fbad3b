import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFigureStyle } from '../../Components/Notation/useFigureStyle';
import { FlatPicture } from '../../Components/SkiaView/FlatPicture';
import { drawAnimation } from '../../drawing/drawFigure';
import { DEFAULT_STYLE } from '../../drawing/drawing';
import type { FigureAnimation } from '../../figure/types';
import type { FlatFigure } from '../../tools/types';

const SIZE = { width: 288, height: 288 };
const EMPHASIS = 0.85;

/** A problem's figure as it would be printed. */
export function ProblemPicture({ figure, name }: { figure: FigureAnimation | FlatFigure; name: string }) {
  const settings = useFigureStyle();
  const drawing = useMemo(() => {
    const style = { ...DEFAULT_STYLE, ...settings, emphasis: EMPHASIS };
    return typeof figure === 'function' ? figure(null, SIZE, style) : drawAnimation(figure, null, 0, SIZE, style);
  }, [figure, settings]);
  return (
    <View accessible role="img" aria-label={name} style={styles.picture}>
      <FlatPicture drawing={drawing} />
    </View>
  );
}

const styles = StyleSheet.create({ picture: { alignSelf: 'center' } });
