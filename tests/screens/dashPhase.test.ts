import { Skia } from '@shopify/react-native-skia';
import { encodeDrawing } from '../../src/painters/skia/raster';
import { findPixels, isInk, readPng } from '../support/pixels';

const SCALE = 8;

test.each([2, 2.25, 2.75])(
  'a dash of phase %d lies where it should, though native Skia takes whole phases',
  (phase) => {
    const { MakeDash } = Skia.PathEffect;
    const native = jest
      .spyOn(Skia.PathEffect, 'MakeDash')
      .mockImplementation((lengths, start) => MakeDash.call(Skia.PathEffect, lengths, Math.trunc(start)));
    const stroke = { points: [10, 10, 29, 10], color: '#000000', width: 2, dash: { on: 6, off: 6, phase } };
    const shading = { points: [], colors: [], indices: [] };
    const drawing = { width: 40, height: 20, shading, strokes: [stroke], spots: [], letterings: [] };
    const { left, right, top } = findPixels(readPng(encodeDrawing(drawing, SCALE, 'white')), isInk);
    expect(native).toHaveBeenCalled();
    native.mockRestore();
    // The second dash ends 18 - phase along the line, and each round cap adds half the width.
    expect([left, top, right].map((pixels) => pixels / SCALE)).toEqual([9, 9, 10 + 18 - phase + 1]);
  },
);
