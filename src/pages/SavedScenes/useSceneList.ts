import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { onChangeInOtherTab } from '../../services/storage/otherTabs';
import { deleteOrphanedInk } from '../../state/savedScenes';
import { extendSceneList, readSceneList, type SceneList } from '../../state/sceneList';

const BATCH = 40;

/** The list, read afresh whenever the screen comes back into view. It is undefined at first, and null after a failure. */
export function useSceneList() {
  const [list, setList] = useState<SceneList | null>();
  const length = useRef(BATCH);
  const latest = useRef<Promise<SceneList | null>>(Promise.resolve(null));

  // One reading at a time, each from the result of the one before.
  const queue = useCallback((read: (list: SceneList | null) => Promise<SceneList>) => {
    latest.current = latest.current.then(read).catch(() => null);
    void latest.current.then(setList);
  }, []);

  const refresh = useCallback(() => queue(() => readSceneList(length.current)), [queue]);
  useFocusEffect(refresh);
  useEffect(() => onChangeInOtherTab(refresh), [refresh]);
  // This is where the user comes to make room. If it fails, the next visit tries again.
  useEffect(() => void deleteOrphanedInk().catch(() => undefined), []);

  function readMore() {
    if (!list || list.unreadIds.length === 0) return;
    length.current = list.scenes.length + BATCH;
    queue((sofar) => (sofar ? extendSceneList(sofar, length.current) : readSceneList(length.current)));
  }

  return { list, refresh, readMore };
}
