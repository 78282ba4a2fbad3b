import type { Ref } from 'react';
import type { Box, CanvasSize } from '../../drawing/View';
import type { Painting } from '../../painters/skia/raster';

export interface SkiaViewHandle {
  /** Replaces what the view shows, without React. `changed` promises that all outside it is as it was. */
  show(paint: Painting, changed?: Box): void;
}

export interface SkiaViewProps extends CanvasSize {
  ref: Ref<SkiaViewHandle>;
}
