import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { initialParams, solidOf } from '../../geometry/solids/params';
import { changed, historyOf, resumed, type History } from '../../state/history';
import { useAppSelector } from '../../state/hooks';
import { openScenes } from '../../state/openScenes';
import { isProTool, type Scene, type SceneParams } from '../../state/scene';
import type { AppState } from '../../state/store';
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

/** The store holds every tool's scenes side by side. A route's and a tool's entries are written only by that tool. */
const ownedBy = <State>(_model: ToolModel<State>, history?: History) => history as History<State> | undefined;

/** The scene that the current screen opened with, as changed since. `update` keeps its identity. */
export function useScene<State>(model: ToolModel<State>): [Scene<State>, (patch: Partial<Scene<State>>) => void] {
  const { key, name, params } = useSceneRoute();
  const store = useStore<AppState>();
  const [{ opened, afresh }] = useState(() => {
    const scene = openingScene(model, name, params);
    // Only a scene from the tool menu comes without a state, and only one from Home or the list begins new work.
    const left = params?.scene?.toolState === null && ownedBy(model, store.getState().openScenes.byTool[scene.tool]);
    const afresh = params?.savedId !== undefined || !params?.scene;
    return { opened: left && !afresh ? resumed(left, scene) : historyOf(scene, model.stateIsView), afresh };
  });

  const update = useCallback(
    (patch: Partial<Scene<State>>) => {
      const history = changed(store.getState().openScenes.byRoute[key] ?? opened, patch);
      store.dispatch(openScenes.actions.changed({ key, history }));
    },
    [store, key, opened],
  );
  useEffect(() => {
    if (afresh) store.dispatch(openScenes.actions.startedAfresh());
    const history = store.getState().openScenes.byRoute[key] ?? opened;
    store.dispatch(openScenes.actions.changed({ key, history }));
    return () => void store.dispatch(openScenes.actions.closed(key));
  }, [store, key, opened, afresh]);

  const scene = useAppSelector((state) => (ownedBy(model, state.openScenes.byRoute[key]) ?? opened).scene);
  const toolState = useAppSelector(
    ({ records }) => model.withRecords?.(scene.toolState, records) ?? scene.toolState,
    shallowEqual,
  );
  return [useMemo(() => ({ ...scene, toolState }), [scene, toolState]), update];
}
