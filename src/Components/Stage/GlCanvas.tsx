import { Canvas, useFrame, useThree, type CanvasProps } from '@react-three/fiber';
import { memo, useEffect, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { channelsOf } from '../../drawing/color';
import '../../painters/three/polyfills';
import { ThreePainter } from '../../painters/three/ThreePainter';
import { Restarter } from '../GlSurface/Restarter';
import { useSurface, type SurfaceEvents } from '../GlSurface/useSurface';
import type { StageController } from './StageController';

const GL = { antialias: false, depth: false, stencil: false, sortObjects: false };
/** Picking is done in the figure, so the canvas takes no pointer events. */
const NO_EVENTS: CanvasProps['events'] = () => ({ enabled: false, priority: 0 });
const UNTOUCHABLE = { pointerEvents: 'none' } as const;

function Painting({ controller, surface }: { controller: StageController; surface: SurfaceEvents }) {
  const [painter] = useState(() => new ThreePainter());
  const invalidate = useThree((state) => state.invalidate);

  useEffect(() => () => painter.release(), [painter]);
  useEffect(() => controller.attach(() => invalidate()), [controller, invalidate]);
  useFrame(({ viewport }, seconds) => {
    const drawing = controller.frame(seconds);
    painter.group.visible = drawing !== null;
    if (drawing) painter.paint(drawing, viewport.dpr);
  });
  useSurface(surface);
  return <primitive object={painter.group} />;
}

/** The GL canvas of a stage. It draws only when the controller asks, and starts afresh if its surface is lost. */
export const GlCanvas = memo(function GlCanvas({
  controller,
  background,
}: {
  controller: StageController;
  background: string;
}) {
  return (
    <View style={[StyleSheet.absoluteFill, UNTOUCHABLE]}>
      <Restarter>
        {(surface) => (
          <Canvas frameloop="demand" flat linear gl={GL} dpr={PixelRatio.get()} events={NO_EVENTS} style={UNTOUCHABLE}>
            <primitive object={channelsOf(background)} attach="background" />
            <Painting controller={controller} surface={surface} />
          </Canvas>
        )}
      </Restarter>
    </View>
  );
});
