import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { zh } from '../../src/locales/zh';
import { launch, PATIENTLY, PRO_OWNED, tap } from '../support/launch';

const CORNER = '在三棱锥P-ABC中，PA⊥平面ABC，AB⊥AC，PA=AB=AC=3';
const box = () => screen.getByTestId('problem-text');
const spoken = (id: string): string => screen.getByTestId(id).props['aria-label'];

async function enter(text: string) {
  await tap('open-problem');
  fireEvent.changeText(await screen.findByTestId('problem-text', {}, PATIENTLY), text);
}

async function draw(text: string) {
  await enter(text);
  await tap('problem-draw');
}

it('puts a sign at the caret, and loses no text to a paste or a clipboard that refuses', async () => {
  await launch();
  await enter('PABC');
  fireEvent(box(), 'selectionChange', { nativeEvent: { selection: { start: 2, end: 2 } } });
  await tap('sign-₁');
  await tap('sign-⊥');
  jest.mocked(getStringAsync).mockRejectedValueOnce(new Error('denied')).mockResolvedValueOnce(CORNER);
  await tap('problem-paste');
  expect(screen.getByTestId('problem-refusal')).toHaveTextContent(zh.paste.noClipboard);
  await tap('problem-paste');
  expect(box()).toHaveDisplayValue(CORNER);
  await tap('problem-restore');
  expect(box()).toHaveDisplayValue('PA₁⊥BC');
});

it('gives no value until an unread clause is set aside, and then only when asked', async () => {
  await launch();
  await draw(`${CORNER}，窗外下着小雨。求三棱锥P-ABC的体积。`);
  await tap('question-0-0');
  expect(screen.getByTestId('clause-unread')).toHaveTextContent(/窗外下着小雨/);
  expect(screen.queryByLabelText(/9\/2/)).toBeNull();
  await tap('toggle-unread');
  expect(screen.queryByLabelText(/9\/2/)).toBeNull();
  await tap('question-0-0');
  expect(spoken('answer')).toContain('9/2');
});

it('draws mended text again', async () => {
  await launch();
  await draw(`${CORNER}。求PB的长。`);
  await tap('problem-edit');
  fireEvent.changeText(box(), `${CORNER.replace('3', '5')}。求PB的长。`);
  await tap('problem-draw');
  await tap('question-0-0');
  expect(spoken('answer')).toContain('5√2');
});

it('takes a distance through the gate, unless Pro is owned', async () => {
  const problem = `${CORNER}。求点A到平面PBC的距离。`;
  await launch();
  await draw(problem);
  await tap('question-0-0');
  await screen.findAllByTestId('measure-distance', {}, PATIENTLY);
  expect(spoken('measure-distance')).toContain('= √3');
  expect(screen.queryByTestId('answer', { includeHiddenElements: true })).toBeNull();

  await launch(PRO_OWNED);
  await draw(problem);
  await tap('question-0-0');
  expect(spoken('answer')).toContain('√3');
});
