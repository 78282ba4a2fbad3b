import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useRef } from 'react';
import { AppState, Platform } from 'react-native';
import type { WebGLRenderer } from 'three';

export interface SurfaceEvents {
  onDrawn(): void;
  onLost(): void;
}

/**
 * Android's view takes a new size only after a swap, and iOS remakes its buffers some time after the layout. So a phone
 * goes on drawing for both this many frames and this long. A browser's canvas has its size at once.
 */
const CATCH_UP = Platform.OS === 'web' ? { frames: 1, ms: 0 } : { frames: 3, ms: 500 };

/** With a priority above zero, a frame callback runs last and renders in fiber's place. */
const RENDERS = 1;

/** expo-gl tells nobody that a context is gone. Its calls just return undefined, which this one never does otherwise. */
const isGone = (renderer: WebGLRenderer) => renderer.getContext().getExtension('EXT_color_buffer_float') === undefined;

/** Renders a canvas's frames, keeps the picture up with the view that shows it, and reports the loss of its context. */
export function useSurface({ onDrawn, onLost }: SurfaceEvents): void {
  const invalidate = useThree((state) => state.invalidate);
  const canvas = useThree((state) => state.gl.domElement);
  const { width, height } = useThree((state) => state.size);
  const owed = useRef({ frames: 0, until: 0 });

  useEffect(() => {
    function catchUp() {
      owed.current = { frames: CATCH_UP.frames, until: Date.now() + CATCH_UP.ms };
      invalidate();
    }
    catchUp();
    // A phone may drop the picture while the app is in the background.
    const waking = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    return () => waking.remove();
  }, [invalidate, width, height]);

  useEffect(() => {
    canvas.addEventListener('webglcontextlost', onLost);
    return () => canvas.removeEventListener('webglcontextlost', onLost);
  }, [canvas, onLost]);

  useFrame(({ gl, scene, camera }) => {
    try {
      gl.render(scene, camera);
    } catch (error) {
      // Another thread destroys the context, so it can go in the middle of a frame.
      if (!isGone(gl)) throw error;
    }
    if (isGone(gl)) return onLost();
    onDrawn();
    if (--owed.current.frames > 0 || Date.now() < owed.current.until) invalidate();
  }, RENDERS);
}
