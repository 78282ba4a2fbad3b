import { fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions } from 'react-native';
import Svg from 'react-native-svg';

import { MathText } from '../../src/Components/Notation/MathText';
import { Sentence } from '../../src/Components/Notation/Sentence';
import { ScaleProvider } from '../../src/Components/Text/ScaleProvider';
import type { Solid } from '../../src/geometry/solids/registry';
import { math } from '../../src/notation/math';
import { phrase } from '../../src/notation/phrase';
import { FormulaCard } from '../../src/pages/Viewer/FormulaCard';
import { solidOf } from '../../src/reading/readSolid';
import { renderPart } from '../support/renderPart';

function Card({ solid }: { solid: Solid }) {
  const [chosen, setChosen] = useState<string | null>(null);
  const [cover, setCover] = useState();
  return (
    <FormulaCard
      solid={solid}
      chosen={chosen}
      onChoose={setChosen}
      onGive={jest.fn()}
      cover={cover}
      onCover={setCover}
    />
  );
}

const CONE = solidOf('cone', { r: '5', h: '12' });
const row = (key: string) => screen.getByTestId(`measure-${key}`);
const working = (key: string) =>
  within(screen.getByTestId(`working-${key}`))
    .getAllByRole('math')
    .map((line) => line.props['aria-label']);

test('a row is named with its exact value, and is one drawing', async () => {
  await renderPart(
    <ScaleProvider scale={1}>
      <Card solid={solidOf('cube', { a: '2' })} />
    </ScaleProvider>,
  );
  expect(row('spaceDiagonal')).toHaveAccessibleName('体对角线 = 2√3 ≈ 3.464');
  expect(row('volume')).toHaveAccessibleName('体积 = 8');
  expect(row('spaceDiagonal').findByType(MathText.type).findAllByType(Svg)).toHaveLength(1);
});

test('a row opens into formula, substitution and result, and closes again', async () => {
  await renderPart(<Card solid={CONE} />);
  fireEvent.press(row('slantHeight'));
  expect(working('slantHeight')).toEqual(['l = √(r²+h²)', '= √(5²+12²)', '= 13']);
  fireEvent.press(row('slantHeight'));
  expect(screen.queryByTestId('working-slantHeight')).toBeNull();
});

test('covered values are revealed one by one, and nothing gives the others away', async () => {
  await renderPart(<Card solid={CONE} />);
  fireEvent.press(row('slantHeight'));
  fireEvent.press(screen.getByRole('switch', { name: '遮住结果' }));
  expect(screen.queryAllByLabelText(/\d/, { includeHiddenElements: true })).toEqual([]);

  fireEvent.press(row('lateralArea'));
  expect(row('lateralArea')).toHaveAccessibleName('侧面积 = 65π ≈ 204.204');
  fireEvent.press(row('lateralArea'));
  expect(working('lateralArea')[1]).toBe('= π×5×l');
  expect(row('slantHeight')).toHaveAccessibleName('母线长，结果已遮住，点按显示');

  screen.rerender(<Card solid={solidOf('cone', { r: '3', h: '4' })} />);
  expect(screen.queryAllByLabelText(/\d/, { includeHiddenElements: true })).toEqual([]);
});

test('a sentence with notation is spoken as one text', async () => {
  const field = phrase('sizes.field', { name: phrase('solids.slantHeight'), letter: math`h′` });
  await renderPart(<Sentence phrase={field} />);
  expect(screen.getByRole('group')).toHaveAccessibleName('斜高 h′');
});

test("notation follows the system's text size, except in an export", async () => {
  async function widthAt(fontScale: number, exportScale?: number) {
    const window = { ...Dimensions.get('window'), fontScale };
    const dimensions = jest.spyOn(Dimensions, 'get').mockReturnValue(window);
    const text = <MathText expr={math`12345`} />;
    await renderPart(exportScale ? <ScaleProvider scale={exportScale}>{text}</ScaleProvider> : text);
    const { width } = screen.UNSAFE_getByType(Svg).props;
    screen.unmount();
    dimensions.mockRestore();
    return width;
  }
  const usual = await widthAt(1);
  expect((await widthAt(2)) / usual).toBeCloseTo(2, 1);
  expect((await widthAt(2, 3)) / usual).toBeCloseTo(3, 1);
});
