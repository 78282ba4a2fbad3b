import { useImperativeHandle, useRef } from 'react';
import { PixelRatio } from 'react-native';
import { pixelsOf, toRgba } from '../../painters/skia/raster';
import type { SkiaViewProps } from './types';

/** Skia's own web view takes one of a page's sixteen WebGL contexts and never rests, so this one copies pixels. */
export function SkiaView({ width, height, ref }: SkiaViewProps) {
  const element = useRef<HTMLCanvasElement>(null);
  const ratio = PixelRatio.get();
  useImperativeHandle(
    ref,
    () => ({
      show(paint, changed) {
        if (!element.current) return;
        const all = element.current;
        const left = changed ? Math.max(0, Math.floor(changed.left * ratio)) : 0;
        const top = changed ? Math.max(0, Math.floor(changed.top * ratio)) : 0;
        const right = changed ? Math.min(all.width, Math.ceil(changed.right * ratio)) : all.width;
        const bottom = changed ? Math.min(all.height, Math.ceil(changed.bottom * ratio)) : all.height;
        if (right <= left || bottom <= top) return;
        const rgba = toRgba({ width: right - left, height: bottom - top }, 'transparent', (canvas) => {
          canvas.translate(-left, -top);
          canvas.scale(ratio, ratio);
          paint(canvas);
        });
        const pixels = new ImageData(new Uint8ClampedArray(rgba.buffer as ArrayBuffer), right - left);
        all.getContext('2d')?.putImageData(pixels, left, top);
      },
    }),
    [ratio],
  );
  return <canvas ref={element} {...pixelsOf({ width, height }, ratio)} style={{ width, height }} />;
}
