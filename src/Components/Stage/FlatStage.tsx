import { useCallback, useImperativeHandle, useLayoutEffect, useMemo, useRef, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Camera } from '../../drawing/camera';
import { CameraRig } from '../../drawing/CameraRig';
import type { Drawing } from '../../drawing/drawing';
import { paintDrawing } from '../../painters/skia/paintDrawing';
import type { FlatFigure } from '../../state/tools/types';
import { SkiaView } from '../SkiaView/SkiaView';
import type { SkiaViewHandle } from '../SkiaView/types';
import type { StageHandle, StageSettings } from './types';
import { useCanvasSize } from './useCanvasSize';

export type FlatStageHandle = Pick<StageHandle, 'drawing'>;

interface Props extends Pick<StageSettings, 'animation' | 'camera' | 'onCameraChange' | 'style' | 'onDraw'> {
  flat: FlatFigure;
  /** What a screen reader says. */
  name: string;
  ref?: Ref<FlatStageHandle>;
}

/** @deprecated Give `flat` to `Stage` or `SceneStage`, which also zoom, snap, reset and keep room for notes. */
export function FlatStage({ flat, animation, camera, onCameraChange, style, name, onDraw, ref }: Props) {
  const [size, onLayout] = useCanvasSize();
  const view = useRef<SkiaViewHandle>(null);
  const shown = useRef<Drawing>(null);
  useImperativeHandle(ref, () => ({ drawing: () => shown.current }), []);

  const draw = useCallback(
    (eye: Camera | null) => {
      if (!size) return;
      const drawing = (shown.current = flat(eye, size, style));
      view.current?.show((canvas) => paintDrawing(canvas, drawing));
      onDraw?.(drawing);
    },
    [flat, size, style, onDraw],
  );
  useLayoutEffect(() => draw(camera), [draw, camera]);

  const drag = useMemo(() => {
    const rig = new CameraRig();
    let frame = 0;
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(() => {
        rig.set(camera, null);
        rig.takeOver(animation, 0);
      })
      .onChange(({ changeX, changeY }) => {
        if (size) rig.turn(changeX, changeY, size);
        cancelAnimationFrame(frame);
        frame = requestAnimationFrame(() => draw(rig.camera));
      })
      .onEnd(() => {
        cancelAnimationFrame(frame);
        onCameraChange(rig.camera);
      });
  }, [camera, animation, size, draw, onCameraChange]);

  return (
    <GestureDetector gesture={drag}>
      <View accessible role="img" aria-label={name} testID="figure" onLayout={onLayout} style={styles.stage}>
        <View style={styles.sheet}>{size && <SkiaView ref={view} {...size} />}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  sheet: { position: 'absolute', pointerEvents: 'none' },
});
