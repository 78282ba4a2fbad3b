import { SkiaPictureView, type ISkiaViewApi } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef } from 'react';
import { toPicture } from '../../painters/skia/raster';
import type { SkiaViewProps } from './types';

/** Skia installs this global, but does not export it. */
declare const SkiaViewApi: ISkiaViewApi;

/** A transparent view that Skia paints. */
export function SkiaView({ width, height, ref }: SkiaViewProps) {
  const view = useRef<SkiaPictureView>(null);
  useImperativeHandle(
    ref,
    () => ({
      show(paint) {
        if (!view.current) return;
        const picture = toPicture(paint);
        // What Skia's own Canvas does with each frame. The native view keeps its own reference to the picture.
        SkiaViewApi.setJsiProperty(view.current.nativeId, 'picture', picture);
        picture.dispose();
      },
    }),
    [],
  );
  return <SkiaPictureView ref={view} style={{ width, height }} />;
}
