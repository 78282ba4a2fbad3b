import { useEffect, useRef } from 'react';

import type { Camera } from '../../drawing/camera';
import type { FigureAnimation } from '../../figure/types';
import { readingCamera } from '../../tools/poses';

/** When a result appears in a view that the user has turned, moves that view just far enough for it to be read. */
export function useReadableView(
  result: FigureAnimation | null,
  camera: Camera | null,
  update: (patch: { camera: Camera }) => void,
): void {
  const hadResult = useRef(result !== null);
  useEffect(() => {
    const moved = result && camera && !hadResult.current && readingCamera(result.at(0), camera);
    hadResult.current = result !== null;
    if (moved) update({ camera: moved });
  }, [result, camera, update]);
}
