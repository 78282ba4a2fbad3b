import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '../../Components/Controls/IconButton';
import type { Board } from '../../Components/Ink/Board';
import { useBoard } from '../../Components/Ink/useBoard';
import { BackButton } from '../../Components/Layout/BackButton';
import { Loading } from '../../Components/Layout/Loading';
import { PlayerBar } from '../../Components/PlayerBar/PlayerBar';
import { usePlayhead } from '../../Components/PlayerBar/usePlayhead';
import { CornerButton } from '../../Components/Scene/CornerButton';
import { halt } from '../../Components/Scene/halt';
import { SaveSceneButton } from '../../Components/Scene/SaveSceneButton';
import { SplitLayout } from '../../Components/Scene/SplitLayout';
import { useScene } from '../../Components/Scene/useScene';
import { withSolid } from '../../Components/Sizes/SolidAndSizes';
import { sizePreview } from '../../Components/Sizes/sizePreview';
import type { Camera } from '../../drawing/camera';
import type { Ink } from '../../drawing/ink';
import type { Solid, SolidType } from '../../geometry/solids/registry';
import type { Params } from '../../reading/readSolid';
import { sizedType } from '../../state/scene';
import { colors, pens, space } from '../../theme/theme';
import { classroomTool } from '../../tools';
import { hasResultsOut, withNamesOnly } from '../../tools/classroom/lesson';
import { netOf, showsSolid } from '../../tools/classroom/netOf';
import { viewerAnimation } from '../../tools/viewer';
import { Canvas, type CanvasHandle } from './Canvas';
import { Exporter } from './Exporter';
import { LessonPanel, RevealButtons } from './LessonPanel';
import { Palette, type PenChoice } from './Palette';
import { SolidButton } from './SolidButton';
import { type Mode, Toolbar } from './Toolbar';
import { useLesson } from './useLesson';

function Presenting({ board }: { board: Board }) {
  const { t } = useTranslation();
  const [scene, update] = useScene(classroomTool);
  const { solid, presentation, whole, ...lesson } = useLesson(scene, update);
  const { motion } = presentation.animation;
  const motionKey = JSON.stringify([sizedType(scene), scene.params.n]);
  const playhead = usePlayhead(scene.progress, presentation.animation, motionKey);
  const canvas = useRef<CanvasHandle>(null);
  const [mode, setMode] = useState<Mode>('turn');
  const [pen, setPen] = useState<PenChoice>({ color: 'red', width: 'medium' });
  const [exporting, setExporting] = useState(false);
  const tip = useMemo(
    () =>
      ({
        turn: null,
        pen: { color: pens.colors[pen.color], width: pens.widths[pen.width] },
        eraser: 'eraser' as const,
      })[mode],
    [mode, pen],
  );
  const onCameraChange = useCallback((camera: Camera | null) => update({ camera }), [update]);
  const picture = () => canvas.current?.drawing() ?? null;

  function ink(): Ink | null {
    const shown = picture();
    if (!shown) return null;
    return { strokes: board.snapshot(), canvas: { width: shown.width, height: shown.height }, camera: scene.camera };
  }

  function choose(next: Mode) {
    canvas.current?.rest();
    setMode(next);
  }

  const stop = () => halt(canvas.current, playhead);

  /** A new solid is a new question, so its results start hidden. */
  function changeSolid(type: SolidType, params?: Params) {
    const stateFor = (solid: Solid) => ({
      ...classroomTool.initial(solid),
      lesson: { open: lesson.open, revealed: 0 },
    });
    update({ ...withSolid(type, stateFor, params), progress: 0 });
  }

  // Only the viewer's figure is quick enough to follow a slider.
  const shown = scene.toolState;
  const onPreview =
    shown.from === 'viewer'
      ? sizePreview(canvas, scene, (sliding) => {
          const animation = viewerAnimation(sliding, shown.state);
          return hasResultsOut(whole.report, lesson.revealed) ? animation : withNamesOnly(animation);
        })
      : undefined;

  function openExport() {
    stop();
    setExporting(true);
  }

  const player = motion && (
    <PlayerBar
      key={motionKey}
      playhead={playhead}
      seconds={motion.seconds}
      onRest={(progress) => update({ progress })}
      folds={motion.folds}
    />
  );
  // Beside a panel the canvas has no room to spare for it.
  const palette = mode === 'pen' && <Palette value={pen} onChange={setPen} />;
  const figure = (
    <>
      <Canvas ref={canvas} {...{ scene, presentation, playhead, onCameraChange, board, tip }} />
      <View style={styles.back}>
        <BackButton />
      </View>
      <View style={styles.palette}>{!lesson.open && palette}</View>
      {/* The lower corners are where a writing hand rests. */}
      {mode === 'turn' && scene.toolState.from === 'viewer' && <SolidButton subject={scene} onChange={changeSolid} />}
      {mode === 'turn' && (
        <CornerButton
          icon="root"
          label={t('classroom.lesson.title')}
          corner="bottomRight"
          on={lesson.open}
          onPress={() => lesson.change({ open: !lesson.open })}
          testID="lesson"
        />
      )}
    </>
  );
  const toolbar = (
    <Toolbar board={board} mode={mode} onMode={choose} player={player}>
      <SaveSceneButton
        {...{ scene, picture }}
        halt={stop}
        strokes={ink}
        onSaved={(saved) => saved && board.markSaved(saved.strokes)}
      />
      <IconButton icon="export" label={t('classroom.export.title')} onPress={openExport} testID="export" />
    </Toolbar>
  );
  return (
    <View style={styles.page}>
      <SafeAreaView edges={['top']} style={styles.fill}>
        <SplitLayout
          figure={figure}
          footer={toolbar}
          pinned={
            <>
              {palette}
              <RevealButtons
                revealed={lesson.revealed}
                total={lesson.total}
                onReveal={(revealed) => lesson.change({ revealed })}
              />
            </>
          }
        >
          {lesson.open && (
            <LessonPanel
              solidType={showsSolid(scene.toolState, whole) ? sizedType(scene) : null}
              params={scene.params}
              points={solid.points}
              report={whole.report}
              revealed={lesson.revealed}
              onSizes={(params) => update({ params })}
              onPreview={onPreview}
              onSides={scene.toolState.from === 'viewer' ? (params) => changeSolid(scene.solidType, params) : undefined}
            />
          )}
        </SplitLayout>
      </SafeAreaView>
      <Exporter
        open={exporting}
        onClose={() => setExporting(false)}
        {...{ presentation, whole, board, canvas }}
        net={() => netOf(solid, scene.toolState, whole)}
      />
    </View>
  );
}

/** Any scene full screen on white, with a pen and exports. */
export function Classroom() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const board = useBoard();
  // On iOS a stroke from the left edge would otherwise close the page.
  useEffect(() => navigation.setOptions({ title: t('classroom.title'), gestureEnabled: false }), [navigation, t]);
  return (
    <>
      <StatusBar hidden />
      {board ? <Presenting board={board} /> : <Loading />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.white },
  fill: { flex: 1 },
  back: { position: 'absolute', left: space.xs, top: space.xs },
  palette: { position: 'absolute', left: 0, bottom: space.xs, pointerEvents: 'box-none' },
});
