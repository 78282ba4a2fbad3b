import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { plainText } from '../../src/notation/plainText';
import { shortForm } from '../../src/notation/quantity';
import { scenes } from '../../src/state/stored/sceneTables';
import { presentScene } from '../../src/tools';

const FOLDER = path.join(__dirname, '../fixtures/format-2');

/** Each file holds `records` as a device stored them, and by scene name the first result that the scene must give. */
describe.each(readdirSync(FOLDER))('%s', (file) => {
  const { records, results } = JSON.parse(readFileSync(path.join(FOLDER, file), 'utf8'));

  test('each scene is read whole, and still means the same', async () => {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(Object.entries(records));
    const found = {};
    for (const id of await scenes.ids()) {
      const { value } = await scenes.read(id);
      expect(value).toMatchObject(JSON.parse(records[scenes.key(id)]).data);
      const [finding] = presentScene(value).report.findings;
      found[value.name] = finding ? plainText(shortForm(finding.quantity)) : null;
    }
    expect(found).toEqual(results);
  });
});
