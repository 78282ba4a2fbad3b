import { Suspense, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Controls/Button';
import { Square, SquareGrid } from '../../Components/Controls/SquareGrid';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { lazily } from '../../Components/Layout/lazily';
import { Loading } from '../../Components/Layout/Loading';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useScene } from '../../Components/Scene/useScene';
import { useSceneRoute } from '../../Components/Scene/useSceneRoute';
import { Verdict } from '../../Components/Scene/Verdict';
import type { StageSettings } from '../../Components/Stage/types';
import { pick } from '../../drawing/picking';
import { still } from '../../figure/compose';
import { indexAt, type Cell } from '../../geometry/nets/cells';
import { onGrid } from '../../geometry/nets/foldAnimation';
import { spotsOf } from '../../geometry/nets/spots';
import { netsTool, onPaper, presentFold } from '../../tools/nets';
import { answered, withPointToggled, withSquareToggled, withWritings } from '../../tools/nets/edits';
import {
  GRID,
  isComplete,
  POINT_NAMES,
  rightGuess,
  squaresOf,
  type FoldState,
  type Guess,
} from '../../tools/nets/state';
import { Guesses, GuessVerdict } from './Guesses';
import { squareAt } from './squareAt';
import { UprightFaces } from './UprightFaces';
import { useLayoutText } from './useLayoutText';

const WriteDialog = lazily('WriteDialog', () => import('./WriteDialog'));

const FLAT = { progress: 0, camera: null };

export function Fold() {
  const { t } = useTranslation();
  const [scene, update] = useScene(netsTool);
  const state = scene.toolState;
  const cells = squaresOf(state);
  const complete = isComplete(cells);
  const [chosenTask, setTask] = useState<'redraw' | 'write' | 'mark' | null>(null);
  const task = complete ? chosenTask : 'redraw';
  const editing = task === 'redraw' || task === 'mark';
  // A saved fold opens as it was saved, and one from the gallery plays.
  const [autoPlay, setAutoPlay] = useState(useSceneRoute().params?.savedId === undefined);
  /** What the last tap was told. It holds only for the state that it was said of. */
  const [reply, setReply] = useState<{ to: FoldState; correct?: boolean; refusal?: string }>();
  const { correct, refusal } = reply?.to === state ? reply : {};

  const { animation, report } = useMemo(() => presentFold(state), [state]);
  const shown = useMemo(() => {
    if (task === 'redraw') return onPaper(state);
    return task === 'mark' || state.unanswered ? still(animation.at(0), animation.pose) : animation;
  }, [task, state, animation]);

  function edit(changed: FoldState | null, otherwise: string) {
    setTask(task);
    if (changed) update({ toolState: changed });
    else setReply({ to: state, refusal: otherwise });
  }
  const toggleSquare = (cell: Cell) => edit(withSquareToggled(state, cell), t('nets.full'));

  const onTap: StageSettings['onTap'] = (finger, view) => {
    if (task === 'redraw') {
      const cell = squareAt(finger, view);
      if (cell) toggleSquare(cell);
    } else if (task === 'mark') {
      const targets = spotsOf(cells).map((spot) => ({ spot, at: onGrid(spot[1], spot[2]) }));
      const found = pick(targets, finger, view);
      if (found) edit(withPointToggled(state, found.spot), t('nets.tooManyPoints', { limit: POINT_NAMES.length }));
    }
  };

  function begin(next: typeof task) {
    setTask(next);
    setAutoPlay(true);
    setReply(undefined);
    update(FLAT);
  }

  function reveal(guess?: Guess) {
    const toolState = answered(state);
    setAutoPlay(true);
    setReply({ to: toolState, correct: guess === undefined ? undefined : guess === rightGuess(state) });
    update({ ...FLAT, toolState });
  }

  const layout = useLayoutText(cells);
  const prompt = complete ? t(task === 'mark' ? 'nets.markHint' : 'nets.redrawHint') : report.headline;
  return (
    <SceneScreen
      title={t('nets.title')}
      name={complete ? t('nets.shape', { layout }) : t('nets.grid')}
      scene={scene}
      update={update}
      animation={shown}
      player={{ autoPlay }}
      onTap={onTap}
      pinned={editing && <Verdict headline={refusal ?? prompt} refused={refusal !== undefined} />}
    >
      {editing ? (
        <Button
          kind="primary"
          label={t('nets.done')}
          disabled={!complete}
          onPress={() => begin(null)}
          testID="net-done"
        />
      ) : (
        <>
          {correct !== undefined && <GuessVerdict correct={correct} />}
          <ReportCard report={{ ...report, given: undefined }} />
          {state.unanswered ? (
            <WrapRow arrange="centred">
              <Guesses state={state} onGuess={reveal} />
              <Button kind="quiet" label={t('nets.reveal')} onPress={() => reveal()} testID="reveal-fold" />
            </WrapRow>
          ) : (
            scene.progress === 1 && <UprightFaces state={state} onTurn={(camera) => update({ camera })} />
          )}
          <WrapRow arrange="centred">
            <Button label={t('nets.write')} onPress={() => setTask('write')} testID="net-write" />
            <Button label={t('nets.mark')} onPress={() => begin('mark')} testID="net-mark" />
            {cells.every(([row]) => row < GRID.rows) && (
              <Button label={t('nets.redraw')} onPress={() => begin('redraw')} testID="net-redraw" />
            )}
          </WrapRow>
        </>
      )}
      {task === 'redraw' && (
        <SquareGrid label={t('nets.grid')} {...GRID}>
          {(row, column) => (
            <Square
              label={t('nets.square', { row: row + 1, column: column + 1 })}
              filled={indexAt(cells, row, column) >= 0}
              onPress={() => toggleSquare([row, column])}
              testID={`square-${row}-${column}`}
            />
          )}
        </SquareGrid>
      )}
      {task === 'write' && (
        <Suspense fallback={<Loading />}>
          <WriteDialog
            state={state}
            onWrite={(writings) => update({ toolState: withWritings(state, writings) })}
            onClose={() => setTask(null)}
          />
        </Suspense>
      )}
    </SceneScreen>
  );
}
