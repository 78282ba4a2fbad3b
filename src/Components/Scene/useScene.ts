import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual, useStore } from 'react-redux';

import type { PointChoice } from '../../geometry/model/marking';
import type { PointId } from '../../geometry/model/types';
import type { Solid } from '../../geometry/solids/registry';
import { initialParams } from '../../reading/readSolid';
import { changed, type History, historyOf } from '../../state/history';
import { useAppSelector } from '../../state/hooks';
import { openScenes } from '../../state/openScenes';
import { isProTool, picksOf, plainScene, type Scene, type SceneParams, type Subject } from '../../state/scene';
import type { AppState } from '../../state/store';
import { repick, resumed, solidOfScene } from '../../state/subject';
import { stateOf, type ToolDefinition } from '../../tools/types';
import { useSceneRoute } from './useSceneRoute';

/** The solid whose tile stands for a figure from conditions, where its thumbnail is missing. */
const BUILT_TILE = 'pyramid';

function openingScene<State>(
  definition: ToolDefinition<State>,
  routeName: string,
  params: SceneParams = {},
): Scene<State> {
  const solidType = params.solid ?? (params.start?.built ? BUILT_TILE : 'cube');
  const scene = params.scene ?? { ...plainScene(solidType, initialParams(solidType), 'viewer', null), ...params.start };
  const solid = solidOfScene(scene);
  return {
    ...scene,
    tool: isProTool(routeName) ? routeName : scene.tool,
    toolState: stateOf(definition, scene.toolState, solid),
  };
}

/** The store holds every tool's scenes side by side. A route's and a tool's entries are written only by that tool. */
const ownedBy = <State>(_definition: ToolDefinition<State>, history?: History) => history as History<State> | undefined;

/** The scene that the current screen opened with, as changed since. `update` keeps its identity. */
export function useScene<State>(
  definition: ToolDefinition<State>,
): [Scene<State>, (patch: Partial<Scene<State>>) => void] {
  const { key, name, params } = useSceneRoute();
  const store = useStore<AppState>();
  const [{ opened, afresh }] = useState(() => {
    const scene = openingScene(definition, name, params);
    // Only a scene from the tool menu comes without a state, and only one from Home or the list begins new work.
    const left =
      params?.scene?.toolState === null && ownedBy(definition, store.getState().openScenes.byTool[scene.tool]);
    const afresh = params?.savedId !== undefined || !params?.scene;
    return { opened: left && !afresh ? resumed(left, scene) : historyOf(scene, definition.stateIsView), afresh };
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

  const scene = useAppSelector((state) => (ownedBy(definition, state.openScenes.byRoute[key]) ?? opened).scene);
  const toolState = useAppSelector(
    ({ records }) => definition.withRecords?.(scene.toolState, records) ?? scene.toolState,
    shallowEqual,
  );
  return [useMemo(() => ({ ...scene, toolState }), [scene, toolState]), update];
}

export const useSolid = ({ solidType, params, built, marks, names }: Subject): Solid =>
  useMemo(() => solidOfScene({ solidType, params, built, marks, names }), [solidType, params, built, marks, names]);

/** Returns the change of a scene that gives its tool other picks. Points that other tools have picked stay. */
export function useRepick() {
  const store = useStore<AppState>();
  return <State extends { picks: PointId[] }>(scene: Scene<State>, choices: readonly PointChoice[]) => {
    const others = Object.values(store.getState().openScenes.byTool).filter((each) => each.scene.tool !== scene.tool);
    const { picks, ...marking } = repick(
      scene,
      choices,
      others.flatMap((each) => picksOf(each.scene)),
    );
    return { ...marking, toolState: { ...scene.toolState, picks } };
  };
}
