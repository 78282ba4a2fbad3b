import { useLayoutEffect, useRef } from 'react';
import type { Drawing } from '../../drawing/drawing';
import { paintDrawing } from '../../painters/skia/paintDrawing';
import { SkiaView } from './SkiaView';
import type { SkiaViewHandle } from './types';

export function PaintedDrawing({ drawing }: { drawing: Drawing }) {
  const view = useRef<SkiaViewHandle>(null);
  useLayoutEffect(() => view.current?.show((canvas) => paintDrawing(canvas, drawing)), [drawing]);
  return <SkiaView ref={view} width={drawing.width} height={drawing.height} />;
}
