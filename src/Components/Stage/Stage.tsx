import { useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors } from '../../theme/theme';
import { GlCanvas } from './GlCanvas';
import { StageController } from './StageController';
import { stageGesture } from './stageGesture';
import type { StageHandle, StageSettings } from './types';
import { useDescription } from './useDescription';
import { useMouse } from './useMouse';

export type { Drag, StageHandle } from './types';

interface Props extends StageSettings {
  /** What a screen reader calls the figure. Of a flat sheet, this is all that it says. */
  name: string;
  background?: string;
  /** Takes no gestures, while a pen has them. */
  locked?: boolean;
  ref?: Ref<StageHandle>;
}

/** The live figure, which fills its parent and is turned, zoomed and tapped. */
export function Stage({ name, background = colors.paper, locked = false, ref, ...settings }: Props) {
  const [controller] = useState(() => new StageController(settings));
  const { playhead } = settings;
  useLayoutEffect(() => controller.update(settings));
  useEffect(() => playhead?.subscribe(() => controller.timeChanged()), [controller, playhead]);
  useImperativeHandle(ref, () => controller, [controller]);

  const gesture = useMemo(() => stageGesture(controller, !locked), [controller, locked]);
  const surface = useRef<View>(null);
  useMouse(surface, controller, !locked);

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={surface}
        testID="figure"
        accessible
        role="img"
        aria-label={useDescription(name, settings)}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => controller.resize({ width: layout.width, height: layout.height })}
        style={[styles.stage, { backgroundColor: background }]}
      >
        <GlCanvas controller={controller} background={background} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
