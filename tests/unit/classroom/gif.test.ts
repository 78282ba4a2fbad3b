import { coloursOf, GifWriter } from '../../../src/services/exports/GifWriter';
import { fileName } from '../../../src/services/exports/file';
import { motionTimeline, turnTimeline } from '../../../src/services/exports/timeline';
import { readGif } from '../../support/pixels';

const SIDE = 32;

/** White, with a nearly white first pixel and a shaded bar at a place of its own. */
function frame(place: number): Uint8Array {
  const rgba = new Uint8Array(SIDE * SIDE * 4).fill(255);
  rgba.set([250, 253, 251]);
  for (let y = 0; y < SIDE; y++) rgba.set([8 * y, 40, 255 - 8 * y], 4 * (y * SIDE + 1 + (place % (SIDE - 1))));
  return rgba;
}

test.each([
  ['a turn', turnTimeline()],
  ...[0.01, 2.5, 8, 10, 60].map((seconds) => [`a motion of ${seconds} s`, motionTimeline(seconds)] as const),
])('%s is read back whole, within 10 s and 15 frames a second', (_, timeline) => {
  const writer = new GifWriter(SIDE, SIDE, coloursOf(frame(0)));
  timeline.forEach(({ delay }, i) => writer.add(frame(i), delay));
  const gif = readGif(writer.finish());

  expect(gif.delays).toHaveLength(timeline.length);
  expect(gif.delays.reduce((sum, delay) => sum + delay)).toBeLessThanOrEqual(10_000);
  expect(Math.min(...gif.delays)).toBeGreaterThanOrEqual(1000 / 15);
  timeline.forEach((__, i) => {
    const [read, written] = [gif.frame(i).data, frame(i)];
    expect(Math.max(...written.map((value, k) => Math.abs(value - read[k])))).toBeLessThan(8);
    expect(Array.from(read.subarray(4 * SIDE, 4 * SIDE + 3))).toEqual([255, 255, 255]);
  });
});

test('a long motion is played to its end', () => {
  const timeline = motionTimeline(60);
  expect([timeline[0].t, timeline[timeline.length - 1].t]).toEqual([0, 1]);
});

test('a file is named by the time alone', () => {
  expect(fileName('gif', new Date(2027, 0, 6, 9, 3, 5))).toBe('solid-20270106-090305.gif');
});
