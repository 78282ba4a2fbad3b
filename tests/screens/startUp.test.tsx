import { screen } from '@testing-library/react-native';
import { launch, PATIENTLY, savedScenes, tap } from '../support/launch';

/** What the pattern captures in the paths of the modules that have been evaluated. */
const evaluated = (pattern: RegExp) =>
  [...new Set(Object.keys(require.cache).flatMap((file) => pattern.exec(file)?.[1] ?? []))].sort();

const PAGES = /src\/pages\/(\w+)/;
const TOOL_GEOMETRY = /src\/geometry\/(sections|measures|spheres|paths|nets)\//;
const PAINTERS = /node_modules\/(three|@shopify\/react-native-skia(?=\/lib))\//;

test('start-up evaluates Home alone, and the viewer adds neither Skia nor a Pro tool', async () => {
  await launch(savedScenes(3));
  expect([PAGES, TOOL_GEOMETRY, PAINTERS].map(evaluated)).toEqual([['Home'], [], []]);

  await tap('solid-cube');
  await screen.findByTestId('measure-volume', {}, PATIENTLY);
  expect([PAGES, TOOL_GEOMETRY, PAINTERS].map(evaluated)).toEqual([['Home', 'Viewer'], [], ['three']]);
});
