import { useCallback, useEffect, useState } from 'react';
import { initialParams, solidOf } from '../../geometry/solids/params';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { openScenes } from '../../state/openScenes';
import { isProTool, type Scene, type SceneParams } from '../../state/scene';
import { stateOf, type ToolModel } from '../../state/tools/types';
import { useSceneRoute } from './useSceneRoute';

function openingScene<State>(model: ToolModel<State>, routeName: string, params: SceneParams = {}): Scene<State> {
  const solidType = params.solid ?? 'cube';
  const scene: Scene = params.scene ?? {
    solidType,
    params: initialParams(solidType),
    camera: null,
    progress: 0,
    showLabels: true,
    tool: 'viewer',
    toolState: null,
  };
  const solid = solidOf(scene.solidType, scene.params);
  return {
    ...scene,
    tool: isProTool(routeName) ? routeName : scene.tool,
    toolState: stateOf(model, scene.toolState, solid),
  };
}

/** The scene that the current screen opened with, as changed since. `update` keeps its identity. */
export function useScene<State>(model: ToolModel<State>): [Scene<State>, (patch: Partial<Scene<State>>) => void] {
  const { key, name, params } = useSceneRoute();
  const dispatch = useAppDispatch();
  const [opened] = useState(() => openingScene(model, name, params));
  const changed = useAppSelector((state) => state.openScenes[key]) as Scene<State> | undefined;
  useEffect(() => () => void dispatch(openScenes.actions.closed(key)), [dispatch, key]);

  const update = useCallback(
    (patch: Partial<Scene<State>>) =>
      dispatch((_, getState) => {
        const scene = { ...(getState().openScenes[key] ?? opened), ...patch };
        dispatch(openScenes.actions.changed({ key, scene }));
      }),
    [dispatch, key, opened],
  );
  return [changed ?? opened, update];
}
