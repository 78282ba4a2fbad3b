import AsyncStorage from '@react-native-async-storage/async-storage';
import { mkdir, writeFile } from 'react-native-fs';

import { drawAnimation } from '../../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../../src/drawing/drawing';
import { RecordTooLarge } from '../../src/services/storage/records';
import { openStore } from '../../src/state/openStore';
import { advanceProblem, ATTEMPTS_KEPT, recordQuizAttempt } from '../../src/state/practice';
import {
  deleteDamagedScenes,
  deleteOrphanedInk,
  deleteScene,
  readInk,
  renameScene,
  saveScene,
  sceneOf,
} from '../../src/state/savedScenes';
import { readSceneList } from '../../src/state/sceneList';
import { changeSettings } from '../../src/state/settings';
import { nameFault, type SavedScene } from '../../src/state/stored/sceneTables';
import { findThumbnail } from '../../src/state/stored/sceneThumbnails';
import { retryFailedWrites } from '../../src/state/writes';
import { presentScene } from '../../src/tools';
import { files, fillDisk, interceptWrites, stored, storedOfType } from '../support/disk';
import { record, savedScene, savedScenes, sceneData, sceneId, type Stored } from '../support/storedRecords';

const scene = sceneOf(sceneData(1) as SavedScene);
const canvas = { width: 390, height: 420 };
const picture = drawAnimation(presentScene(scene).animation, scene.camera, 0, canvas, DEFAULT_STYLE);
const inkOf = (length: number) => ({
  strokes: [{ color: '#B93A26', width: 0.02, points: Array.from({ length }, (_, x): [number, number] => [x, -0.125]) }],
  canvas,
  camera: scene.camera,
});
const saving = { id: sceneId(1), name: '长方体', scene, picture };
const seed = (...records: Stored[]) => AsyncStorage.multiSet(Object.entries(Object.assign({}, ...records)));
const listed = async () => (await readSceneList(Infinity)).scenes;

beforeEach(async () => {
  await AsyncStorage.clear();
  files.clear();
});

describe('a saved scene', () => {
  test('comes back exactly, with its strokes and a thumbnail at a relative path', async () => {
    await saveScene({ ...saving, ink: inkOf(3) });
    const [saved] = await listed();
    expect(sceneOf(saved)).toEqual(scene);
    expect(await readInk(saved.id)).toMatchObject({ status: 'ok', value: inkOf(3) });
    expect(await findThumbnail(saved.thumbnailPath)).toBe(`file:///documents/${saved.thumbnailPath}`);
    expect(Buffer.from([...files.values()][0], 'base64').toString('latin1', 1, 4)).toBe('PNG');
    expect(mkdir).toHaveBeenLastCalledWith('/documents/thumbnails', { NSURLIsExcludedFromBackupKey: true });
  });

  test('keeps its name and birthday when saved over, and leaves nothing behind when deleted', async () => {
    await saveScene({ ...saving, ink: inkOf(3) });
    await renameScene(saving.id, '第三课');
    const [first] = await listed();
    await saveScene({ ...saving, scene: { ...scene, progress: 1 } });
    const [second, ...others] = await listed();
    expect(others).toEqual([]);
    expect(second).toMatchObject({ name: '第三课', createdAt: first.createdAt, progress: 1 });

    await deleteScene(second);
    await Promise.all([first, second].map(({ thumbnailPath }) => findThumbnail(thumbnailPath)));
    await new Promise(setImmediate);
    expect([stored(), files.size]).toEqual([{}, 0]);
  });

  test('keeps its thumbnail when saved over before there is a picture', async () => {
    await saveScene(saving);
    await saveScene({ ...saving, picture: null });
    const [saved] = await listed();
    expect(await findThumbnail(saved.thumbnailPath)).toBe(`file:///documents/${saved.thumbnailPath}`);
  });

  test('survives a thumbnail that cannot be written', async () => {
    jest.mocked(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));
    await saveScene(saving);
    const [saved] = await listed();
    expect(await findThumbnail(saved.thumbnailPath)).toBeUndefined();
  });

  test.each(['annotation/', 'scene/'])('leaves nothing behind when its %s record is refused', async (prefix) => {
    await seed(savedScene(2));
    fillDisk(prefix);
    await expect(saveScene({ ...saving, ink: inkOf(3) })).rejects.toThrow();
    expect(stored()).toEqual(savedScene(2));
  });

  test('keeps its earlier strokes when saving over it fails halfway', async () => {
    await saveScene({ ...saving, ink: inkOf(3) });
    const before = stored();
    fillDisk('scene/');
    await expect(saveScene({ ...saving, ink: inkOf(5) })).rejects.toThrow();
    expect(stored()).toEqual(before);
  });

  test('loses no strokes to the sweep that clears up after a kill, even while it is being saved', async () => {
    await saveScene({ ...saving, id: sceneId(2), ink: inkOf(3) });
    await AsyncStorage.removeItem(`scene/${sceneId(2)}`);
    let sweep;
    interceptWrites((key) => void (key.startsWith('scene/') && (sweep = deleteOrphanedInk())));
    await saveScene({ ...saving, ink: inkOf(3) });
    await sweep;
    expect(storedOfType('annotation')).toMatchObject([{ sceneId: sceneId(1) }]);
  });

  test('gets the first name that is free', async () => {
    await seed(savedScene(1, { name: '长方体' }), savedScene(2, { name: '长方体 (3)' }));
    for (const number of [3, 4, 3]) await saveScene({ ...saving, id: sceneId(number) });
    expect(storedOfType('scene').map(({ name }) => name)).toEqual(['长方体', '长方体 (3)', '长方体 (2)', '长方体 (4)']);
  });

  test('that another tab has changed is left alone, and a new one is made', async () => {
    await saveScene({ ...saving, ink: inkOf(3) });
    await seed(savedScene(1));
    const id = await saveScene({ ...saving, ink: inkOf(5) });
    expect(await saveScene({ ...saving, id, ink: inkOf(7) })).toBe(id);
    expect(stored()).toMatchObject(savedScene(1));
    expect(storedOfType('annotation').map(({ strokes }) => strokes[0].points.length)).toEqual([3, 7]);
  });

  test('with more strokes than Android can read back is refused, and stays as it was', async () => {
    await saveScene({ ...saving, ink: inkOf(100_000) });
    const before = stored();
    expect(Math.max(...Object.values(before).map((text) => Buffer.byteLength(text)))).toBeLessThan(2_000_000);
    await expect(saveScene({ ...saving, ink: inkOf(140_000) })).rejects.toThrow(RecordTooLarge);
    expect(stored()).toEqual(before);
  });

  test.each([
    ['', 'empty'],
    [' \u3000', 'empty'],
    ['𠮷'.repeat(60), null],
    ['字'.repeat(61), 'tooLong'],
  ])('named %j has the fault %s', (name, fault) => expect(nameFault(name)).toBe(fault));
});

describe('the list of scenes', () => {
  const key = `scene/${sceneId(2)}`;
  test.each([
    ['cut short', { [key]: savedScene(2)[key].slice(0, 90) }],
    ['null', { [key]: 'null' }],
    ['without a format', { [key]: JSON.stringify(sceneData(2)) }],
    ['of an unknown solid', savedScene(2, { solidType: 'ellipsoid' })],
    ['of an illegal size', savedScene(2, { params: { a: '0', b: '1', c: '1' } })],
    ['of a torus with no hole', savedScene(2, { solidType: 'torus', params: { R: '1', r: '2' } })],
    ['with no orientation', savedScene(2, { camera: { ...scene.camera, orientation: [0, 0, 0, 0] } })],
    ['with a thumbnail elsewhere', savedScene(2, { thumbnailPath: '../other.png' })],
    ['under another scene’s key', savedScene(2, { id: sceneId(3) })],
  ])('passes over a record that is %s, and leaves it intact', async (_, damaged) => {
    await seed(savedScenes(3), damaged);
    const before = stored();
    const list = await readSceneList(2);
    expect(list).toMatchObject({ scenes: [{ name: '场景 3' }, { name: '场景 1' }], damaged: [sceneId(2)], newer: [] });
    expect(stored()).toEqual(before);
  });

  test('tells a newer format from damage', async () => {
    await seed(savedScene(1), record(key, sceneData(2), 99));
    expect(await readSceneList(9)).toMatchObject({ scenes: [{ name: '场景 1' }], damaged: [], newer: [sceneId(2)] });
  });

  test('loses only the one record that the device cannot deliver', async () => {
    await seed(savedScenes(3));
    const multiGet = jest.mocked(AsyncStorage.multiGet);
    const real = multiGet.getMockImplementation()!;
    multiGet.mockImplementation((keys) => (keys.includes(key) ? Promise.reject(new Error('Row too big')) : real(keys)));
    const list = await readSceneList(9);
    multiGet.mockImplementation(real);
    expect([list.scenes.length, list.damaged]).toEqual([2, [sceneId(2)]]);
    await deleteDamagedScenes(list.damaged);
    expect(stored()).toEqual(savedScenes(3));
  });
});

describe('the small records', () => {
  test('a newer one gives way to the defaults, and is kept when the user writes in its place', async () => {
    const newer = record('settings/current', { theme: 'dark' }, 99);
    await seed(newer);
    const store = await openStore();
    expect(store.getState().records.settings).toEqual({ labelStyle: 'subscript', hiddenStyle: 'dashed' });
    expect(stored()).toEqual(newer);

    store.dispatch(changeSettings({ labelStyle: 'prime' }));
    await new Promise(setImmediate);
    expect(stored()['unreadable/settings/current']).toBe(newer['settings/current']);
    expect((await openStore()).getState().records.settings.labelStyle).toBe('prime');
  });

  test('the quiz score counts every answer, while only the latest attempts are kept', async () => {
    const store = await openStore();
    const answered = ATTEMPTS_KEPT + 10;
    for (let n = 0; n < answered; n++) {
      await store.dispatch(recordQuizAttempt({ shapeId: `shape${n}`, userAnswer: true, correct: n % 3 === 0 }));
    }
    expect((await openStore()).getState().records.quizScore).toEqual({ answered, correct: 70 });
    expect(storedOfType('quizAttempt')).toHaveLength(ATTEMPTS_KEPT);
    expect(storedOfType('quizAttempt').map(({ shapeId }) => shapeId)).toContain(`shape${answered - 1}`);
  });

  test('a retried answer counts once, and a retry never puts back an older value', async () => {
    const store = await openStore();
    const makeRoom = fillDisk();
    await store.dispatch(recordQuizAttempt({ shapeId: 'first', userAnswer: true, correct: true }));
    await store.dispatch(advanceProblem(7, 'hintSeen'));
    expect(store.getState().notices.failedWrites).toHaveLength(2);

    makeRoom();
    await store.dispatch(recordQuizAttempt({ shapeId: 'second', userAnswer: true, correct: false }));
    await store.dispatch(advanceProblem(7, 'solved'));
    await store.dispatch(advanceProblem(7, 'answered'));
    await store.dispatch(retryFailedWrites());
    expect(store.getState().notices.failedWrites).toEqual([]);
    expect(storedOfType('quizAttempt')).toHaveLength(2);
    expect((await openStore()).getState().records).toMatchObject({
      quizScore: { answered: 2, correct: 1 },
      problems: { 7: 'solved' },
    });
  });
});
