import { useCallback, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { typingEnded } from '../../state/history';
import { useAppDispatch } from '../../state/hooks';
import { changeHistory } from '../../state/openScenes';
import { isProTool, type Scene } from '../../state/scene';
import { colors } from '../../theme/theme';
import { Header, type HeaderProps } from '../Layout/Header';
import { PlayerBar } from '../PlayerBar/PlayerBar';
import { usePlayhead } from '../PlayerBar/usePlayhead';
import type { StageHandle, StageSettings } from '../Stage/types';
import { ConditionsButton } from './ConditionsButton';
import { halt } from './halt';
import { HistoryButtons, useCanStep } from './HistoryButtons';
import { OneOfSeveral } from './OneOfSeveral';
import { SaveSceneButton } from './SaveSceneButton';
import { SceneStage, type ViewPatch } from './SceneStage';
import { SplitLayout } from './SplitLayout';
import { ToolMenu } from './ToolMenu';
import { useSceneRoute } from './useSceneRoute';

interface Props
  extends
    Pick<StageSettings, 'animation' | 'flat' | 'room' | 'onTap' | 'onGrab' | 'onDraw'>,
    Pick<HeaderProps, 'title' | 'subject'> {
  /** What a screen reader calls the figure, where it is not the scene's solid. */
  name?: string;
  scene: Scene;
  update(patch: ViewPatch): void;
  stageRef?: RefObject<StageHandle | null>;
  /** The player shows when there is a motion, or a reason for there being none. */
  player?: { autoPlay?: boolean; disabledReason?: string };
  /** Tells one motion from another. When it changes, the player stops and goes back to the scene's progress. */
  motionKey?: string;
  /** Lies over the live figure, under its buttons. */
  overlay?: ReactNode;
  /** Stays in view above the panel. */
  pinned?: ReactNode;
  onSaved?(): void;
  /** The panel. */
  children: ReactNode;
}

/** The page of a scene: its header, its figure with the player, and a panel. */
export function SceneScreen({
  title,
  subject,
  stageRef,
  player,
  motionKey,
  pinned,
  onSaved,
  children,
  ...staged
}: Props) {
  const { scene, update, animation } = staged;
  const ownStage = useRef<StageHandle>(null);
  const stage = stageRef ?? ownStage;
  const playhead = usePlayhead(scene.progress, animation, motionKey);
  const dispatch = useAppDispatch();
  const { key } = useSceneRoute();
  const canRedo = useCanStep('future');
  const endTyping = useCallback(() => dispatch(changeHistory(key, typingEnded)), [dispatch, key]);

  const stop = () => halt(stage.current, playhead);
  const actions = (
    <>
      <SaveSceneButton scene={scene} halt={stop} picture={() => stage.current?.drawing() ?? null} onSaved={onSaved} />
      <ToolMenu scene={scene} onOpen={stop} />
    </>
  );
  const hasPlayer = animation.motion !== undefined || player?.disabledReason !== undefined;
  const bar = hasPlayer && (
    <PlayerBar
      key={motionKey}
      playhead={playhead}
      seconds={animation.motion?.seconds ?? 0}
      onRest={(progress) => update({ progress })}
      folds={animation.motion?.folds}
      {...player}
    />
  );

  return (
    <View style={styles.page}>
      <Header title={title} subject={subject} actions={actions} />
      <SplitLayout
        figure={
          <>
            <SceneStage stage={stage} playhead={playhead} stacked={canRedo} {...staged} />
            <HistoryButtons />
          </>
        }
        bar={bar}
        pinned={pinned}
        onFocusMoved={endTyping}
      >
        {scene.built && isProTool(scene.tool) && <OneOfSeveral built={scene.built} />}
        {children}
        {scene.built && isProTool(scene.tool) && <ConditionsButton scene={scene} />}
      </SplitLayout>
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.paper } });
