import { scenes, type SavedScene } from './stored/sceneTables';

/** The saved scenes, newest first, read as far as they have been wanted. */
export interface SceneList {
  scenes: SavedScene[];
  /** The ids of the records that were passed over so far. */
  damaged: string[];
  newer: string[];
  unreadIds: string[];
}

/** Reads on until the list holds `length` scenes, or all there are. */
export async function extendSceneList(list: SceneList, length: number): Promise<SceneList> {
  const longer = { ...list, scenes: [...list.scenes], unreadIds: [...list.unreadIds] };
  while (longer.scenes.length < length && longer.unreadIds.length > 0) {
    const ids = longer.unreadIds.splice(0, length - longer.scenes.length);
    (await scenes.readMany(ids)).forEach((reading, index) => {
      if (reading.status === 'ok') longer.scenes.push(reading.value);
      else if (reading.status !== 'missing') longer[reading.status] = [...longer[reading.status], ids[index]];
    });
  }
  return longer;
}

/** Ids sort by time, so the keys alone give the order and there is no index to fall out of step. */
export async function readSceneList(length: number): Promise<SceneList> {
  const unreadIds = (await scenes.ids()).reverse();
  return extendSceneList({ scenes: [], damaged: [], newer: [], unreadIds }, length);
}
