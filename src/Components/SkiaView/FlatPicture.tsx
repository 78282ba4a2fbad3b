import { Suspense } from 'react';
import { View } from 'react-native';
import type { Drawing } from '../../drawing/drawing';
import { lazily } from '../Layout/lazily';

export const PaintedDrawing = lazily('PaintedDrawing', () => import('./PaintedDrawing'));

/** A drawing at its own size, on a transparent ground. It keeps its place while a browser fetches Skia. */
export function FlatPicture({ drawing }: { drawing: Drawing }) {
  return (
    <View style={{ width: drawing.width, height: drawing.height, pointerEvents: 'none' }}>
      <Suspense>
        <PaintedDrawing drawing={drawing} />
      </Suspense>
    </View>
  );
}
