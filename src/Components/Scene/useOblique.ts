import { useCallback, useLayoutEffect, useRef } from 'react';
import { homeCamera, type Camera } from '../../drawing/camera';
import type { Pose } from '../../figure/types';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { changeSettings } from '../../state/settings';
import { useSceneRoute } from './useSceneRoute';

/**
 * The switch for the oblique drawing, which is null where the figure has none. It is also a setting: while it is on,
 * each new figure starts oblique. A saved scene opens as it was saved, whatever the setting.
 */
export function useOblique(pose: Pose, camera: Camera | null, setCamera: (camera: Camera | null) => void) {
  const dispatch = useAppDispatch();
  const setting = useAppSelector((state) => state.records.settings.oblique ?? false);
  const saved = useSceneRoute().params?.savedId !== undefined;
  const shown = camera?.projection === 'oblique';
  const wanted = useRef(saved ? shown : setting);
  const possible = pose.front !== undefined;

  // The scene gets a camera of its own, so that it is saved, presented and exported as it is seen.
  useLayoutEffect(() => {
    if (wanted.current && possible && !camera) setCamera(homeCamera(pose, 'oblique'));
  }, [possible, camera, pose, setCamera]);

  const set = useCallback(
    (oblique: boolean) => {
      wanted.current = oblique;
      setCamera(oblique ? homeCamera(pose, 'oblique') : null);
      dispatch(changeSettings({ oblique }));
    },
    [dispatch, pose, setCamera],
  );
  return [possible ? shown : null, set] as const;
}
