import { readFileSync } from 'node:fs';

import { expect, test } from '../support/browser';
import { exported, present } from '../support/classroom';
import { findPixels, readPng } from '../support/pixels';

const PIXELS_PER_MM = 5;

/** The file's first page, as pdf.js draws it. */
async function rendered(page, bytes) {
  const [library, worker] = ['pdf', 'pdf.worker'].map((name) =>
    readFileSync(require.resolve(`pdfjs-dist/build/${name}.min.mjs`), 'utf8'),
  );
  const source = `async ([library, worker, bytes, scale]) => {
    const urlOf = (text) => URL.createObjectURL(new Blob([text], { type: 'text/javascript' }));
    const pdf = await import(urlOf(library));
    pdf.GlobalWorkerOptions.workerSrc = urlOf(worker);
    const sheet = await (await pdf.getDocument(Uint8Array.from(bytes)).promise).getPage(1);
    const viewport = sheet.getViewport({ scale });
    const size = { width: Math.round(viewport.width), height: Math.round(viewport.height) };
    const canvas = Object.assign(document.createElement('canvas'), size);
    await sheet.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
    return canvas.toDataURL().split(',')[1];
  }`;
  const given = [library, worker, [...bytes], (PIXELS_PER_MM * 25.4) / 72];
  return readPng(Buffer.from(await page.evaluate(`(${source})(${JSON.stringify(given)})`), 'base64'));
}

test("a cube's net is printed on A4 at a round scale, above a true ruler", async ({ page }) => {
  await page.goto('/');
  await present(page, 'solid-cube');
  const { name, bytes } = await exported(page, 'pdf');
  expect(name).toMatch(/^solid-[\d-]+\.pdf$/);
  const { width, height, data } = await rendered(page, bytes);
  expect([width, height]).toEqual([210 * PIXELS_PER_MM, 297 * PIXELS_PER_MM]);

  /** The width and height of the ink between two distances from the top, in millimetres and less a line's own width. */
  function inkBetween(top: number, bottom: number) {
    const rows = data.subarray(...[top, bottom].map((mm) => 4 * width * mm * PIXELS_PER_MM));
    const ink = findPixels({ width, height, data: rows }, (red) => red < 128);
    return [ink.right - ink.left, ink.bottom - ink.top].map((pixels) => Math.round((pixels - 1.5) / PIXELS_PER_MM));
  }
  expect(inkBetween(267, 271)[0]).toBe(50);
  // An edge of 2 is printed 5 cm long. The net is three squares by four, and a tab adds 7 mm.
  const [across, down] = inkBetween(0, 266);
  expect([150, 157, 164]).toContain(across);
  expect(down).toBe(207);
});
