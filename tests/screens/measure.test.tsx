import { fireEvent, screen } from '@testing-library/react-native';

import { launch, PRO_OWNED, tap } from '../support/launch';

async function tapAll(...ids: string[]) {
  for (const id of ids) await tap(id);
}
const choose = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const spoken = (id: string): string => screen.getByTestId(id).props['aria-label'];

beforeEach(() => launch(PRO_OWNED));

it('refuses a repeated point, lets the next pick replace it, and keeps two lines for their distance', async () => {
  await tapAll('tool-measure', 'pick-list', 'pick-A1', 'pick-A1');
  expect(spoken('headline')).toContain('选重复了');
  await tapAll('pick-B', 'pick-B1', 'pick-C');
  expect(spoken('measure-degrees')).toContain('= 60°');
  await tap('kind-lineLineDistance');
  fireEvent.changeText(screen.getByTestId('param-a'), '3');
  expect(spoken('measure-distance')).toContain('= √3 ≈ 1.732');
  await tap('kind-dihedralAngle');
  expect(screen.getByTestId('prompt')).toHaveTextContent(/0\/4/);
});

it('goes from any solid to the example', async () => {
  await tapAll('tool-measure', 'kind-dihedralAngle');
  choose('圆锥');
  await tap('example');
  expect(spoken('measure-degrees')).toContain('= 120°');
  expect(spoken('measure-planesDegrees')).toContain('= 60°');
});

it('disables a sphere that does not exist, says why, and returns to it with sizes that allow it', async () => {
  await tapAll('tool-spheres', 'sphere-inscribed');
  choose('圆柱');
  fireEvent.changeText(screen.getByTestId('param-h'), '3');
  expect(screen.getByTestId('sphere-inscribed')).toBeDisabled();
  expect(screen.getByLabelText(/没有内切球.*3.*底面直径.*2/)).toBeVisible();
  expect(spoken('measure-radius')).toContain('= √13/2');
  fireEvent.changeText(screen.getByTestId('param-r'), '1.5');
  expect(screen.getByTestId('sphere-inscribed')).toBeChecked();
  expect(spoken('measure-radius')).toContain('= 3/2');
  choose('圆环体');
  expect(screen.getByTestId('sphere-circumscribed')).toBeDisabled();
  expect(screen.getByText(/既没有外接球，也没有内切球/)).toBeVisible();
});
