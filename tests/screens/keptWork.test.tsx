import { fireEvent, screen } from '@testing-library/react-native';
import { storedOfType } from '../support/disk';
import { launch, PATIENTLY, press, PRO_OWNED, relaunch, tap } from '../support/launch';

async function tapAll(...ids) {
  for (const id of ids) await tap(id);
}
async function spoken(id) {
  const { props } = await screen.findByTestId(id, {}, PATIENTLY);
  return props['aria-label'] ?? props.accessibilityLabel;
}

async function type(key, ...keys) {
  fireEvent(await screen.findByTestId(`param-${key}`, {}, PATIENTLY), 'focus');
  await tapAll(...keys.map((each) => `key-${each}`));
  fireEvent(screen.getByTestId(`param-${key}`), 'blur');
}

beforeEach(() => launch(PRO_OWNED));

test('a refused size is neither shown nor saved, and each typed size is one step of undo', async () => {
  await tap('solid-cone');
  await screen.findByTestId('measure-volume', {}, PATIENTLY);
  expect(screen.queryByTestId('undo')).toBeNull();
  await type('r', 3);
  await type('h', 1, 2);
  await type('h', 4);
  await type('h', 1, 0, 1);
  expect(await spoken('measure-volume')).toContain('= 12π');
  await tap('save-scene');
  expect(storedOfType('scene')).toMatchObject([{ params: { r: '3', h: '4' } }]);
  await tap('undo');
  expect(await spoken('measure-volume')).toContain('= 36π');
  await tap('redo');
  expect(await spoken('measure-volume')).toContain('= 12π');
});

test('each tool keeps its work from tool to tool and back, until Home opens it anew', async () => {
  await tapAll('tool-section', 'preset-regularHexagon', 'open-tools', 'menu-measure', 'example');
  await tapAll('open-tools', 'menu-section');
  expect(await spoken('measure-area')).toContain('= 3√3');
  await tapAll('preset-pentagon', 'undo');
  expect(await spoken('measure-area')).toContain('= 3√3');
  await tapAll('open-tools', 'menu-measure');
  expect(await spoken('measure-degrees')).toContain('= 60°');

  await press('返回');
  await press('返回');
  await tapAll('tool-section', 'open-tools', 'menu-measure');
  expect(await screen.findByTestId('prompt', {}, PATIENTLY)).toHaveTextContent(/0\/4/);
});

test('covered results are saved as they are', async () => {
  await tapAll('solid-cube', 'cover-values', 'measure-volume', 'save-scene');
  await relaunch();
  await tapAll('saved-scenes', 'saved-scene');
  expect(await spoken('measure-volume')).toBe('体积 = 8');
  expect(await spoken('measure-surfaceArea')).toContain('已遮住');
});
