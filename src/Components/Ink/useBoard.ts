import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../state/hooks';
import { announce } from '../../state/notices';
import { readInk } from '../../state/savedScenes';
import { useSceneRoute } from '../Scene/useSceneRoute';
import { Board } from './Board';

/** The board with the strokes of the saved scene that the page opened with. Null while they are being read. */
export function useBoard(): Board | null {
  const dispatch = useAppDispatch();
  const [savedId] = useState(useSceneRoute().params?.savedId);
  const [board, setBoard] = useState(() => (savedId ? null : new Board()));
  useEffect(() => {
    if (!savedId) return;
    void readInk(savedId)
      .catch(() => null)
      .then((reading) => {
        if (reading?.status !== 'ok' && reading?.status !== 'missing') dispatch(announce('classroom.inkUnreadable'));
        setBoard(new Board(reading?.status === 'ok' ? reading.value.strokes : []));
      });
  }, [dispatch, savedId]);
  return board;
}
