import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { CanvasSize } from '../../drawing/View';

/** A view's size, once it has one, and the `onLayout` that measures it. A hidden page keeps its last size. */
export function useCanvasSize(): [CanvasSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<CanvasSize | null>(null);
  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0)
      setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }
  return [size, onLayout];
}
