import { Resvg } from '@resvg/resvg-js';

import { readPng, type Picture } from './pixels';

/** An SVG file as a renderer that has no fonts, and shares no code with the app, paints it. */
export const renderSvg = (svg: string, scale: number): Picture =>
  readPng(new Resvg(svg, { fitTo: { mode: 'zoom', value: scale }, font: { loadSystemFonts: false } }).render().asPng());
