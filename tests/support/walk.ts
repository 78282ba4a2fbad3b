import { expect, type Page } from '@playwright/test';
import { zh } from '../../src/locales/zh';
import { faultIn, PROBLEMS, TEXTS } from './anyUser';
import { pictureOf } from './pictures';
import { storedData } from './seedStorage';
import { centreOf, type Touch } from './touch';

const CONTROLS = '[role=button], [role=radio], [role=switch], [role=tab], [role=slider], button, input[type=checkbox]';
const WINDOWS = [
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 320, height: 568 },
];

/** A user who does anything at all. Each action returns what it did, for the log of a failed walk. */
export function actionsOf(page: Page, touch: Touch, random: () => number) {
  const oneOf = (items) => items[Math.floor(random() * items.length)];
  const figure = page.getByTestId('figure').locator('visible=true');

  async function anyOf(selector) {
    const dialog = page.getByRole('dialog').last();
    const all = ((await dialog.isVisible()) ? dialog : page).locator(selector).locator('visible=true');
    const count = await all.count();
    return count === 0 ? null : all.nth(Math.floor(random() * count));
  }

  async function tap(times) {
    const control = await anyOf(CONTROLS);
    const found = await control
      ?.evaluate(
        (element) => {
          element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
          const { x, y, width, height } = element.getBoundingClientRect();
          return { x: x + width / 2, y: y + height / 2, name: element.ariaLabel ?? element.textContent };
        },
        null,
        { timeout: 500 },
      )
      .catch(() => null);
    for (let i = 0; found && i < times; i++) await touch.tap(found);
    return `${times} × tap ${found?.name}`;
  }

  async function onFigure(name, act) {
    if ((await figure.count()) !== 1) return tap(1);
    const { x, y } = await centreOf(figure);
    await act(() => ({ x: x + 240 * (random() - 0.5), y: y + 240 * (random() - 0.5) }));
    return name;
  }

  const actions = [
    [42, () => tap(1)],
    [12, () => tap(2)],
    [14, () => onFigure('tap the figure', (place) => touch.tap(place()))],
    [12, () => onFigure('drag', (place) => touch.drag(place(), place(), { steps: 4, fling: random() < 0.5 }))],
    [3, () => onFigure('two fingers', (place) => touch.stroke([place(), place()], [place(), place()], { steps: 4 }))],
    [
      9,
      async () => {
        const box = await anyOf('textarea');
        const text = oneOf(box ? PROBLEMS : TEXTS);
        await (box ?? (await anyOf('input:not([type=checkbox])')))?.fill(text, { timeout: 1000 }).catch(() => {});
        return `type ${text}`;
      },
    ],
    [
      3,
      async () => {
        const back = page.getByRole('button', { name: zh.common.back, exact: true });
        await back.tap({ timeout: 500 }).catch(() => {});
        return 'back';
      },
    ],
    [3, () => page.setViewportSize(oneOf(WINDOWS)).then(() => 'turn the device')],
    [
      3,
      () =>
        page
          .context()
          .setOffline(random() < 0.7)
          .then(() => 'cut or restore the network'),
    ],
    [1, () => page.reload().then(() => 'reload')],
    [
      1,
      async () => {
        await figure.locator('canvas[data-engine]').evaluateAll((canvases) => {
          for (const canvas of canvases) canvas.getContext('webgl2').getExtension('WEBGL_lose_context')?.loseContext();
        });
        return 'lose the GL context';
      },
    ],
  ];
  const weighted = actions.flatMap(([weight, action]) => Array(weight).fill(action));
  return () => oneOf(weighted)();
}

/** Fails on a crash, on a broken value, or on English, whether shown or spoken. */
export async function expectSoundText(page: Page) {
  const text = await page.evaluate(() =>
    [
      document.body.innerText,
      ...[...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel),
    ].join('\n'),
  );
  expect(faultIn(text.split('\n'))).toBeUndefined();
}

export async function expectFigureDrawn(page: Page) {
  const figure = page.getByTestId('figure').locator('visible=true');
  await expect(async () => {
    if ((await figure.count()) !== 1 || (await page.getByRole('dialog').count()) > 0) return;
    // The corners hold buttons, which must not pass for a figure.
    const { data, width, height } = await pictureOf(figure);
    const corner = 56 * 2;
    let inked = 0;
    for (let y = 0; y < height; y++) {
      const margin = y < corner || y > height - corner ? corner : 0;
      for (let x = margin; x < width - margin; x++) if (data[4 * (y * width + x) + 1] < 200) inked++;
    }
    expect(inked).toBeGreaterThan(40);
  }).toPass({ timeout: 15_000 });
}

export const sceneIds = async (page: Page) => (await storedData(page, 'scene')).map(({ id }) => id);
