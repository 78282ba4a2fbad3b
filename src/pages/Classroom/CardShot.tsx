import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { PixelRatio, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { ReportCard } from '../../Components/Notation/ReportCard';
import { ScaleProvider } from '../../Components/Text/ScaleProvider';
import type { CanvasSize } from '../../drawing/View';
import { pixelsOf, requireRoom } from '../../painters/skia/raster';
import { colors, space } from '../../theme/theme';
import type { SceneReport } from '../../tools/types';

export interface CardShotHandle {
  /** The card as a PNG in base64, to go below a picture of these pixels that is `factor` times the canvas. */
  capture(report: SceneReport, picture: CanvasSize, factor: number): Promise<string>;
}

interface Order {
  report: SceneReport;
  width: number;
  factor: number;
  onLayout(event: LayoutChangeEvent): void;
}

const nextFrame = () => new Promise(requestAnimationFrame);

/**
 * The card of results in the system's own text, for words that the app has no outlines of. It is laid out beside the
 * screen at the export's size, since view-shot would only enlarge pixels.
 */
export function CardShot({ ref }: { ref: Ref<CardShotHandle> }) {
  const card = useRef<View>(null);
  const [order, setOrder] = useState<Order | null>(null);

  useImperativeHandle(ref, () => ({
    async capture(report, picture, factor) {
      const ratio = PixelRatio.get();
      try {
        const laidOut = await new Promise<CanvasSize>((resolve) =>
          setOrder({
            report,
            width: picture.width / ratio,
            factor,
            onLayout: ({ nativeEvent }) => resolve(nativeEvent.layout),
          }),
        );
        requireRoom({ width: picture.width, height: picture.height + pixelsOf(laidOut, ratio).height });
        // The layout is reported before the native views are mounted.
        await nextFrame();
        await nextFrame();
        // iOS's usual way of capturing gives a blank picture of a view this large.
        return await captureRef(card, { result: 'base64', useRenderInContext: true });
      } finally {
        setOrder(null);
      }
    },
  }));

  if (!order) return null;
  const { report, width, factor, onLayout } = order;
  return (
    <View
      ref={card}
      aria-hidden
      collapsable={false}
      onLayout={onLayout}
      testID="export-card"
      style={[styles.card, { width, left: -2 * width, padding: space.l * factor }]}
    >
      <ScaleProvider scale={factor}>
        <ReportCard report={{ ...report, steps: [] }} />
      </ScaleProvider>
    </View>
  );
}

const styles = StyleSheet.create({ card: { position: 'absolute', top: 0, backgroundColor: colors.white } });
