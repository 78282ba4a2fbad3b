import { useCallback, useEffect, useImperativeHandle, useLayoutEffect, useMemo, useRef, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Drawing } from '../../drawing/drawing';
import { SkiaView } from '../SkiaView/SkiaView';
import type { SkiaViewHandle } from '../SkiaView/types';
import { useCanvasSize } from '../Stage/useCanvasSize';
import type { Board } from './Board';
import { Pen, type PenTip } from './Pen';

interface Props {
  board: Board;
  /** Null lets touches through to the figure. */
  tip: PenTip | null;
  ref: Ref<Pick<Pen, 'place'>>;
}

/** A ref for the layer, and the `onDraw` with which a figure keeps the layer's strokes on itself. */
export function usePenPlace() {
  const pen = useRef<Pick<Pen, 'place'>>(null);
  const onDraw = useCallback((drawing: Drawing) => pen.current?.place(drawing, drawing.view), []);
  return [pen, onDraw] as const;
}

/** The strokes, laid over the figure. */
export function PenLayer({ board, tip, ref }: Props) {
  const [size, onLayout] = useCanvasSize();
  const view = useRef<SkiaViewHandle>(null);
  const pen = useMemo(() => new Pen(board, (paint, changed) => view.current?.show(paint, changed)), [board]);
  useImperativeHandle(ref, () => pen, [pen]);
  useEffect(() => pen.attach(), [pen]);
  useLayoutEffect(() => pen.paint(), [pen, size]);

  const writing = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('pen')
        .runOnJS(true)
        .enabled(tip !== null)
        .minDistance(0)
        .maxPointers(1)
        .onBegin((at) => tip && pen.down(at, tip))
        .onUpdate((at) => pen.move(at))
        .onFinalize(() => pen.up()),
    [pen, tip],
  );

  return (
    <GestureDetector gesture={writing}>
      <View testID="pen-layer" onLayout={onLayout} style={[styles.layer, !tip && styles.passive]}>
        <View style={[styles.layer, styles.passive]}>{size && <SkiaView ref={view} {...size} />}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  passive: { pointerEvents: 'none' },
});
