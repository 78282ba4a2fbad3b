/** Draws the app's icons into assets/icon. `npm run native-projects` then carries them into ios/ and android/. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { colors, fills } from '../src/theme/theme';
import { main } from './lib/main';
import { ROOT } from './lib/paths';
import { launchChrome } from './lib/phone';

interface Icon {
  file: string;
  pixels: number;
  /** The cube's width, as a share of the picture's. */
  share: number;
  /** The width of an edge, as a share of its length. */
  weight?: number;
  background?: string;
  /** Lines only, for Android to tint. */
  monochrome?: boolean;
}

// Android crops an adaptive icon, and its launch picture, to a circle that the cube's far corners must stay inside.
const ICONS: Icon[] = [
  { file: 'icon.png', pixels: 1024, share: 0.6, background: colors.paper },
  { file: 'adaptive.png', pixels: 1024, share: 0.4 },
  { file: 'monochrome.png', pixels: 1024, share: 0.4, monochrome: true },
  { file: 'launch.png', pixels: 1024, share: 0.6, weight: 0.032 },
  { file: 'favicon.png', pixels: 64, share: 0.76, weight: 0.08, background: colors.paper },
  { file: 'site/icon-192.png', pixels: 192, share: 0.6, background: colors.paper },
  { file: 'site/icon-512.png', pixels: 512, share: 0.6, background: colors.paper },
  { file: 'site/maskable-512.png', pixels: 512, share: 0.52, background: colors.paper },
];

/** A unit cube in the textbook's oblique view: depth runs at 45° and is halved. */
const DEPTH = Math.SQRT2 / 4;
const EXTENT = 1 + DEPTH;
const corner = (x: number, depth: number, z: number) => `${x + depth * DEPTH},${EXTENT - z - depth * DEPTH}`;
const [A, B, C, D] = [corner(0, 0, 0), corner(1, 0, 0), corner(1, 1, 0), corner(0, 1, 0)];
const [A1, B1, C1, D1] = [corner(0, 0, 1), corner(1, 0, 1), corner(1, 1, 1), corner(0, 1, 1)];

function cubeSvg({ pixels, share, weight = 0.045, background = 'none', monochrome }: Icon): string {
  const side = EXTENT / share;
  const origin = (EXTENT - side) / 2;
  const outline = `M${A} ${B} ${C} ${C1} ${D1} ${A1}Z`;
  const hidden = (to: string, dashes: number) =>
    `<path d="M${D} ${to}" stroke-width="${weight * 0.6}" pathLength="${dashes * 2}" stroke-dasharray="0.9 1.1"/>`;
  return `<svg width="${pixels}" height="${pixels}" viewBox="${origin} ${origin} ${side} ${side}" style="background:${background}">
    <path d="${outline}" fill="${monochrome ? 'none' : fills.face.color}"/>
    <g fill="none" stroke="${colors.ink}" stroke-width="${weight}" stroke-linecap="round" stroke-linejoin="round">
      ${hidden(A, 3)}${hidden(C, 6)}${hidden(D1, 6)}
      <path d="M${A1} ${B}" stroke="${monochrome ? colors.ink : colors.accent}" stroke-linecap="butt"/>
      <path d="${outline} M${A1} ${B1} ${B} M${B1} ${C1}"/>
    </g>
  </svg>`;
}

main(async () => {
  const folder = path.join(ROOT, 'assets/icon');
  await mkdir(folder, { recursive: true });
  const browser = await launchChrome();
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setContent(cubeSvg(icon));
      await page.locator('svg').screenshot({ path: path.join(folder, icon.file), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
