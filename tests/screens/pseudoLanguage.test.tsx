import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { SOLIDS } from '../../src/geometry/solids/registry';
import { i18n } from '../../src/locales/i18n';
import { zh } from '../../src/locales/zh';
import { MathPiece } from '../../src/Components/Notation/MathPiece';
import { launch, PATIENTLY, PRO_OWNED, savedScene, trial, type Stored } from '../support/launch';

const CHINESE = /[\u3000-\u303f\u3400-\u9fff\uff00-\uffef]/;

/** The table with every word in Cyrillic, so that Chinese or English on a screen can only have bypassed it. */
const pseudo = JSON.parse(JSON.stringify(zh), (_, value) =>
  typeof value === 'string' ? value.replace(/\{\{\w+\}\}|[^\s\d]/g, (part) => (part.length > 1 ? part : 'ж')) : value,
);
i18n.addResourceBundle('ru', 'translation', pseudo);

const SPOKEN = ['aria-label', 'accessibilityLabel', 'accessibilityHint', 'aria-valuetext', 'placeholder'];

/** Everything on screen that can be read or heard. */
const words = (): string[] =>
  screen.root
    .findAll((node) => typeof node.type === 'string')
    .flatMap(({ children, props }) => [
      ...children,
      ...SPOKEN.map((name) => props[name]),
      props.accessibilityValue?.text,
    ])
    .filter((text) => typeof text === 'string');

/** All typeset notation, sign by sign, and what is said of each value. */
const notation = (): string[] => [
  ...screen.root
    .findAllByType(MathPiece.type)
    .map(({ props }) => props.box.glyphs.map(({ id }: { id: string }) => id).join('')),
  ...screen.root.findAllByProps({ role: 'math' }).map(({ props }) => props['aria-label']),
];

const press = async (testId: string) => fireEvent.press(await screen.findByTestId(testId, {}, PATIENTLY));

async function open(testId: string) {
  await press(testId);
  await waitFor(() => expect(screen.queryAllByTestId('solid-cube').length).toBe(0), PATIENTLY);
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0), PATIENTLY);
}

async function expectLanguageFree(records: Stored[], visit: () => Promise<unknown>) {
  async function seenIn(language: string) {
    await i18n.changeLanguage(language);
    await launch(...records);
    await visit();
    await act(async () => {});
    const seen = { words: words(), notation: notation() };
    screen.unmount();
    return seen;
  }
  const chinese = await seenIn('zh');
  const other = await seenIn('ru');
  expect(chinese.words).not.toContain(zh.home.crash.title);
  expect(chinese.words.filter((text) => CHINESE.test(text)).length).toBeGreaterThan(3);
  expect(other.words.filter((text) => CHINESE.test(text) || /[a-z]{4}|\{\{/.test(text))).toEqual([]);
  expect(other.notation).toEqual(chinese.notation);
}

test.each(['cuboid', 'cone', 'sphere', 'torus'] as const)(
  'the viewer of the %s, with a row open and a size refused',
  (type) =>
    expectLanguageFree([], async () => {
      await open(`solid-${type}`);
      await press('measure-surfaceArea');
      const field = screen.getByTestId(`param-${SOLIDS[type].fields[0].key}`);
      fireEvent(field, 'focus');
      fireEvent.changeText(field, '0');
      expect(notation().length).toBeGreaterThan(10);
    }),
);

// Problems are left out: their statements are bundled content in Chinese, not interface text.
test.each(['section', 'measure', 'spheres', 'path', 'nets', 'views', 'classroom'])('the %s tool', (tool) =>
  expectLanguageFree([PRO_OWNED], () => open(`tool-${tool}`)),
);

test.each(['saved-scenes', 'settings'])('%s', (page) =>
  expectLanguageFree([savedScene(1, { name: '1' })], () => open(page)),
);

test('the paywall', () => expectLanguageFree([trial('section', 'used')], () => open('tool-section')));
