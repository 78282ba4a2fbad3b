import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { zh } from '../../src/locales/zh';
import { launch, PATIENTLY, press, PRO_OWNED, relaunch, tap } from '../support/launch';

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

it('puts a moving point back into the condition that fixed it', async () => {
  await launch(PRO_OWNED);
  await draw(`${CORNER}，点E在棱PB上，点E到平面ABC的距离为1。求PE/PB的值。`);
  await tap('question-0-0');
  expect(spoken('answer')).toContain('2/3');
  await tap('answer-working');
  await screen.findAllByTestId('measure-distance', {}, PATIENTLY);
  expect(spoken('measure-distance')).toMatch(/= 1$/);
  expect(screen.queryByTestId('open-conditions')).toBeNull();
});

it('keeps the text with a lesson that opens read-only, and leads back to the problem', async () => {
  await launch();
  await draw(`${CORNER}。求PB的长。`);
  for (const id of ['open-tools', 'menu-classroom', 'save-scene']) await tap(id);
  await relaunch();
  for (const id of ['saved-scenes', 'saved-scene']) await tap(id);
  await screen.findByTestId('read-only', {}, PATIENTLY);
  expect(screen.getByTestId('given')).toHaveTextContent(/求PB的长/);
  expect(screen.queryByLabelText(/3√2/)).toBeNull();
  for (const id of ['open-conditions', 'question-0-0']) await tap(id);
  expect(spoken('answer')).toContain('3√2');
});

it('says which letters differ from the text, and asks before they are lost', async () => {
  await launch();
  await draw(`${CORNER}。求PB的长。`);
  for (const id of ['construct', 'construct-rename', 'construct-point-P']) await tap(id);
  fireEvent.changeText(screen.getByTestId('letter'), 'S');
  for (const id of ['letter-done', 'construct-done']) await tap(id);
  expect(spoken('problem-renamed')).toContain('题中的P是图中的S');
  await press('返回');
  expect(screen.getByText(zh.builder.unsaved.title)).toBeOnTheScreen();
});
