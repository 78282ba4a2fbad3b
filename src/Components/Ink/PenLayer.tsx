import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type Ref,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import type { Drawing } from '../../drawing/drawing';
import type { ScreenPoint } from '../../drawing/View';
import { SkiaView } from '../SkiaView/SkiaView';
import type { SkiaViewHandle } from '../SkiaView/types';
import type { StageHandle } from '../Stage/types';
import { useCanvasSize } from '../Stage/useCanvasSize';
import type { Board } from './Board';
import { Fingers } from './Fingers';
import { Pen, type PenTip } from './Pen';
import { penGesture } from './penGesture';

interface Props {
  board: Board;
  /** Null lets touches through to the figure. */
  tip: PenTip | null;
  /** What two fingers zoom while the layer has the touches. */
  stage?: RefObject<StageHandle | null>;
  ref: Ref<Pick<Pen, 'place'>>;
}

/** A ref for the layer, and the `onDraw` with which a figure keeps the layer's strokes on itself. */
export function usePenPlace() {
  const pen = useRef<Pick<Pen, 'place'>>(null);
  const onDraw = useCallback((drawing: Drawing) => pen.current?.place(drawing, drawing.view), []);
  return [pen, onDraw] as const;
}

/** The strokes, laid over the figure. */
export function PenLayer({ board, tip, stage, ref }: Props) {
  const [size, onLayout] = useCanvasSize();
  const view = useRef<SkiaViewHandle>(null);
  const pen = useMemo(() => new Pen(board, (paint, changed) => view.current?.show(paint, changed)), [board]);
  useImperativeHandle(ref, () => pen, [pen]);
  useEffect(() => pen.attach(), [pen]);
  useLayoutEffect(() => pen.paint(), [pen, size]);

  // The fingers outlast a change of tip, so that a hand that rests meanwhile is still known.
  const down = useLatestCallback((at: ScreenPoint) => tip && pen.down(at, tip));
  const enabled = tip !== null;
  const writing = useMemo(() => {
    const fingers = new Fingers(
      { down, move: (to) => pen.move(to), up: () => pen.up(), cancel: () => pen.cancel() },
      (places) => stage?.current?.pinch(places),
    );
    return penGesture(fingers, enabled);
  }, [pen, down, enabled, stage]);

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
