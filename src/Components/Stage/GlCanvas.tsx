import { Canvas, useFrame, useThree, type CanvasProps } from '@react-three/fiber';
import { memo, useCallback, useEffect, useState } from 'react';
import { AppState, PixelRatio, StyleSheet, View } from 'react-native';
import { channelsOf } from '../../drawing/color';
import { ThreePainter } from '../../painters/three/ThreePainter';
import type { StageController } from './StageController';

const GL = { antialias: false, depth: false, stencil: false, sortObjects: false };
/** Picking is done in the figure, so the canvas takes no pointer events. */
const NO_EVENTS: CanvasProps['events'] = () => ({ enabled: false, priority: 0 });
const UNTOUCHABLE = { pointerEvents: 'none' } as const;

function Painting({ controller, onLost }: { controller: StageController; onLost: () => void }) {
  const [painter] = useState(() => new ThreePainter());
  const invalidate = useThree((state) => state.invalidate);
  const canvas = useThree((state) => state.gl.domElement);

  useEffect(() => () => painter.release(), [painter]);
  useEffect(() => controller.attach(() => invalidate()), [controller, invalidate]);
  useEffect(() => {
    // A phone may drop the picture while the app is in the background.
    const waking = AppState.addEventListener('change', (state) => state === 'active' && invalidate());
    canvas.addEventListener('webglcontextlost', onLost);
    return () => {
      waking.remove();
      canvas.removeEventListener('webglcontextlost', onLost);
    };
  }, [canvas, invalidate, onLost]);

  useFrame(({ viewport }, seconds) => {
    const drawing = controller.frame(seconds);
    painter.group.visible = drawing !== null;
    if (drawing) painter.paint(drawing, viewport.dpr);
  });
  return <primitive object={painter.group} />;
}

/** The GL canvas of a stage. It draws only when the controller asks, and starts afresh if its context is lost. */
export const GlCanvas = memo(function GlCanvas({
  controller,
  background,
}: {
  controller: StageController;
  background: string;
}) {
  const [generation, setGeneration] = useState(0);
  const restart = useCallback(() => setGeneration((count) => count + 1), []);
  return (
    <View style={[StyleSheet.absoluteFill, UNTOUCHABLE]}>
      <Canvas
        key={generation}
        frameloop="demand"
        flat
        linear
        gl={GL}
        dpr={PixelRatio.get()}
        events={NO_EVENTS}
        style={UNTOUCHABLE}
      >
        <primitive object={channelsOf(background)} attach="background" />
        <Painting controller={controller} onLost={restart} />
      </Canvas>
    </View>
  );
});
