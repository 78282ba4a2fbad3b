import { act, screen } from '@testing-library/react-native';

import { zh } from '../../src/locales/zh';
import { plainText } from '../../src/notation/plainText';
import { shortForm } from '../../src/notation/quantity';
import { openStore } from '../../src/state/openStore';
import { readInk } from '../../src/state/savedScenes';
import { PRO_TOOLS } from '../../src/state/scene';
import { scenes } from '../../src/state/stored/sceneTables';
import { quizAttempts } from '../../src/state/stored/tables';
import { presentScene } from '../../src/tools';
import sample from '../fixtures/format-1.json';
import { stored } from '../support/disk';
import { launch, PATIENTLY, press, tap } from '../support/launch';

const sampled = (type) =>
  Object.entries(sample).flatMap(([key, text]) => (key.startsWith(`${type}/`) ? [JSON.parse(text).data] : []));

const readAll = async (table) => (await table.readMany(await table.ids())).map(({ value }) => value);

beforeEach(() => launch(sample));

test('every record of format 1 is read whole', async () => {
  expect((await openStore()).getState().records).toMatchObject({
    settings: { labelStyle: 'prime', hiddenStyle: 'dotted' },
    entitlement: { proActive: true, source: 'purchase' },
    trials: { section: { state: 'used' } },
    quizScore: { answered: 1, correct: 0 },
    problems: { 14: 'hintSeen' },
  });
  const kept = sampled('scene').map(({ camera, toolState, ...rest }) => ({ ...rest, ...(camera && { camera }) }));
  expect(await readAll(scenes)).toMatchObject(kept);
  expect(await readAll(quizAttempts)).toEqual(sampled('quizAttempt'));
  const [{ sceneId, strokes, canvas }] = sampled('annotation');
  expect(await readInk(sceneId)).toMatchObject({ status: 'ok', value: { strokes, canvas } });
});

test('each scene of format 1 still means the same', async () => {
  const all = await readAll(scenes);
  expect(new Set(all.map(({ tool }) => tool))).toEqual(new Set(['viewer', ...PRO_TOOLS]));
  const firstResults = all.map((scene) => {
    const [finding] = presentScene(scene).report.findings;
    return finding ? plainText(shortForm(finding.quantity)) : null;
  });
  // The fourth is a square of area 4 tilted by 30°, and the tenth a pentagon of area 21√17/2.
  expect(firstResults).toEqual(['16√3', '32π/3', '3√3', '4.619', '120°', '1', '3√3', null, null, '21√17/2', '8']);
});

test('each scene of format 1 opens from the list, and is left as it was', async () => {
  await tap('saved-scenes');
  await screen.findAllByTestId('saved-scene', {}, PATIENTLY);
  const { data, renderItem } = screen.getByTestId('scene-list').props;
  expect(data).toHaveLength(sampled('scene').length);
  for (const item of data) {
    await act(() => renderItem({ item }).props.onAction('open', item));
    expect(await screen.findByTestId('figure', {}, PATIENTLY)).toBeTruthy();
    await press(zh.common.back);
  }
  expect(stored()).toEqual(sample);
});
