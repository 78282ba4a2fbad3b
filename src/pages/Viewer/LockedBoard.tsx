import { PenLayer, usePenPlace } from '../../Components/Ink/PenLayer';
import { useBoard } from '../../Components/Ink/useBoard';
import { Loading } from '../../Components/Layout/Loading';
import { LockedScene } from './LockedScene';

/** A saved scene of the locked classroom, with its strokes over it. */
export function LockedBoard() {
  const board = useBoard();
  const [pen, onDraw] = usePenPlace();
  if (!board) return <Loading />;
  return (
    <LockedScene
      tool="classroom"
      onDraw={onDraw}
      room={board.extent}
      overlay={<PenLayer ref={pen} board={board} tip={null} />}
    />
  );
}
