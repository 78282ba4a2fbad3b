import { useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors } from '../../theme/theme';
import { Director } from './Director';
import { GlCanvas } from './GlCanvas';
import { stageGesture } from './stageGesture';
import type { StageHandle, StageSettings } from './types';
import { useDescription } from './useDescription';
import { useMouse } from './useMouse';

export type { Drag, StageHandle } from './types';

interface Props extends StageSettings {
  /** What a screen reader calls the figure. */
  name: string;
  background?: string;
  /** Takes no gestures, while a pen has them. */
  locked?: boolean;
  ref?: Ref<StageHandle>;
}

/** The live figure, which fills its parent and is turned, zoomed and tapped. */
export function Stage({ name, background = colors.paper, locked = false, ref, ...settings }: Props) {
  const [director] = useState(() => new Director(settings));
  const { playhead } = settings;
  useLayoutEffect(() => director.update(settings));
  useEffect(() => playhead?.subscribe(() => director.timeChanged()), [director, playhead]);
  useImperativeHandle(ref, () => director, [director]);

  const gesture = useMemo(() => stageGesture(director, !locked), [director, locked]);
  const surface = useRef<View>(null);
  useMouse(surface, director, !locked);

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={surface}
        testID="figure"
        accessible
        role="img"
        aria-label={useDescription(name, settings)}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => director.resize({ width: layout.width, height: layout.height })}
        style={[styles.stage, { backgroundColor: background }]}
      >
        <GlCanvas director={director} background={background} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
