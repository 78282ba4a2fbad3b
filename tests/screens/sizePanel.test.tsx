import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { KeypadDock } from '../../src/Components/Sizes/KeypadDock';
import { KeypadProvider } from '../../src/Components/Sizes/KeypadProvider';
import { SizePanel } from '../../src/Components/Sizes/SizePanel';
import type { SolidType } from '../../src/geometry/solids/registry';
import { initialParams, type Params } from '../../src/reading/readSolid';
import { renderPart } from '../support/renderPart';

const onChange = jest.fn();
const onFocusField = jest.fn();
beforeEach(() => jest.clearAllMocks());

function Panel({ type, given }: { type: SolidType; given?: Params }) {
  const [params, setParams] = useState(initialParams(type));
  const change = (changed: Params) => {
    setParams(changed);
    onChange(changed);
  };
  return (
    <KeypadProvider>
      <SizePanel solidType={type} params={given ?? params} onChange={change} onFocusField={onFocusField} />
      <KeypadDock />
    </KeypadProvider>
  );
}

const field = (key: string) => screen.getByTestId(`param-${key}`);
const press = (...keys: string[]) => keys.forEach((key) => fireEvent.press(screen.getByTestId(`key-${key}`)));
const placeCaret = (key: string, at: number) =>
  fireEvent(field(key), 'selectionChange', { nativeEvent: { selection: { start: at, end: at } } });

test('the keypad opens with the focus, and its first key replaces the value', async () => {
  await renderPart(<Panel type="cube" />);
  expect(screen.queryByTestId('keypad')).toBeNull();
  expect(field('a')).toHaveProp('showSoftInputOnFocus', false);
  expect(field('a')).toHaveAccessibleName('棱长 a');

  fireEvent(field('a'), 'focus');
  placeCaret('a', 1);
  press('√', '1', '2');
  expect(field('a')).toHaveDisplayValue('√12');
  expect(onChange).toHaveBeenLastCalledWith({ a: '√12' });
  expect(onFocusField).toHaveBeenLastCalledWith('a');
  expect(screen.getByLabelText('2√3', { includeHiddenElements: true })).toBeTruthy();

  fireEvent(field('a'), 'blur');
  expect(screen.queryByTestId('keypad')).toBeNull();
  expect(onFocusField).toHaveBeenLastCalledWith(null);
});

test('keys act at the caret that a second touch places', async () => {
  await renderPart(<Panel type="cube" />);
  fireEvent(field('a'), 'focus');
  press('1', '2', '5');
  fireEvent(field('a'), 'pressIn');
  placeCaret('a', 2);
  press('delete', '.');
  expect(field('a')).toHaveDisplayValue('1.5');
  press('delete', 'delete', 'delete');
  expect(field('a')).toHaveDisplayValue('5');
});

test('the keypad follows the focus, whichever of focus and blur comes first', async () => {
  await renderPart(<Panel type="cone" />);
  fireEvent(field('r'), 'focus');
  fireEvent(field('h'), 'focus');
  fireEvent(field('r'), 'blur');
  press('7');
  expect(onChange).toHaveBeenLastCalledWith({ ...initialParams('cone'), h: '7' });
});

test.each([
  ['', '棱长：请输入数值'],
  ['0', '棱长：不能为零'],
  ['101', '棱长：不能大于 100'],
  ['0.09', '棱长：不能小于 0.1'],
  ['√(2+√2)', '棱长：这个数不能化成最简根式，请改用小数'],
])('%j is refused with a message, and is not handed on', async (text, message) => {
  await renderPart(<Panel type="cube" />);
  fireEvent.changeText(field('a'), text);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(field('a')).toHaveDisplayValue(text);
  expect(onChange).not.toHaveBeenCalled();

  fireEvent.changeText(field('a'), '二分之根号二');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(onChange).toHaveBeenCalledWith({ a: '二分之根号二' });
});

test("a torus's conflict can be mended from either field", async () => {
  await renderPart(<Panel type="torus" />);
  fireEvent.changeText(field('r'), '√9');
  expect(screen.getByRole('alert')).toHaveTextContent('中心圆半径必须大于截面圆半径');
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.changeText(field('R'), '4');
  expect(onChange).toHaveBeenCalledWith({ R: '4', r: '√9' });
});

test('sizes from outside, such as a preset, replace what was typed', async () => {
  await renderPart(<Panel type="cube" />);
  fireEvent.changeText(field('a'), '√');
  screen.rerender(<Panel type="cube" given={{ a: '5' }} />);
  expect(field('a')).toHaveDisplayValue('5');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a refused edit falls back on the size from before it, and the field follows when it is left', async () => {
  await renderPart(<Panel type="cuboid" />);
  fireEvent(field('a'), 'focus');
  press('7');
  fireEvent(field('a'), 'blur');
  fireEvent(field('a'), 'focus');
  press('1', '0', '1');
  expect(onChange.mock.calls.map(([{ a }]) => a)).toEqual(['7', '1', '10', '7']);
  expect(field('a')).toHaveDisplayValue('101');

  fireEvent(field('a'), 'blur');
  expect(field('a')).toHaveDisplayValue('7');
  expect(screen.getByRole('alert')).toHaveTextContent('长：不能大于 100');
  expect(screen.getByTestId('size-kept')).toHaveAccessibleName(/a = 7/);

  fireEvent(field('b'), 'focus');
  press('5');
  expect(onChange).toHaveBeenLastCalledWith(expect.objectContaining({ a: '7', b: '5' }));
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['blur', 'focus'],
  ['focus', 'blur'],
])('a conflict goes on to the next field on %s then %s, and falls back when the fields are left', async (...events) => {
  await renderPart(<Panel type="torus" />);
  const moveOn = () => events.forEach((event) => fireEvent(field(event === 'blur' ? 'r' : 'R'), event));
  const now = jest.spyOn(Date, 'now').mockReturnValue(1);
  fireEvent(field('r'), 'focus');
  press('9');
  moveOn();
  press('1', '2');
  expect(onChange).toHaveBeenLastCalledWith({ R: '12', r: '9' });
  press('0');
  fireEvent(field('R'), 'blur');
  expect(onChange).toHaveBeenLastCalledWith(initialParams('torus'));
  expect(field('r')).toHaveDisplayValue(initialParams('torus').r);
  now.mockRestore();
});
