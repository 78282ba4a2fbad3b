import { Vector3 } from 'three';

import { phraseRuns } from '../../../src/Components/Notation/phraseRuns';
import { drawAnimation } from '../../../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../../../src/drawing/drawing';
import { atOnePlace, spotsOf } from '../../../src/geometry/nets/spots';
import { NETS } from '../../../src/geometry/nets/shapes';
import { CODED, writtenMark } from '../../../src/geometry/nets/strokeFont';
import { i18n } from '../../../src/locales/i18n';
import characters from '../../../src/reading/faceCharacters.generated.json';
import { dealtOut, readFace } from '../../../src/reading/readFace';
import { tones } from '../../../src/theme/theme';
import { presentFold } from '../../../src/tools/nets';
import { withPointToggled, withSquareToggled } from '../../../src/tools/nets/edits';
import { readFold, rightGuess, squaresOf, textsOf, type FoldState } from '../../../src/tools/nets/state';
import { uprightCamera } from '../../../src/tools/nets/uprightCamera';

/** One square, a row of four, and one square. */
const CROSS = NETS[0].cells;

const written = (cells, text: string): FoldState => ({
  cells,
  writings: [...text].map((character, i) => ({ on: cells[i], ...readFace(character), turns: i % 4 })),
});
const marked = (state: FoldState, ...places: number[][]) =>
  places.reduce(
    (before, [row, column]) =>
      withPointToggled(
        before,
        spotsOf(squaresOf(state)).find((spot) => atOnePlace(spot, [0, row, column]))!,
      )!,
    state,
  );

describe('what is typed on a face', () => {
  test.each([
    [' 建 ', '建'],
    ['－３。５', '-3.5'],
    ['x² + 1', 'x²+1'],
    ['', ''],
  ])('%j is read as %j', (typed, text) => expect(readFace(typed)).toMatchObject({ text }));

  test('is refused with its cause', () => {
    expect(readFace('我😀')).toEqual({ fault: 'unknown', character: '😀' });
    expect(readFace('123456')).toMatchObject({ fault: 'tooLong' });
  });

  test('is dealt out only if it has one character for each face', () => {
    expect(dealtOut(['', '建设美丽中国', '', '', '', ''])).toEqual([...'建设美丽中国']);
    expect(dealtOut(['10', '', '', '', '', ''])[0]).toBe('10');
  });

  test('can always be stored', () =>
    expect(Object.entries(characters).filter(([, code]) => !CODED.test(code))).toEqual([]));

  test('stands side by side within the square', () => {
    const [first, second] = writtenMark(readFace('一一').strokes).map((line) => line.map(([x]) => x));
    expect(first.every((x) => x > -0.5 && x < 0) && second.every((x) => x > 0 && x < 0.5)).toBe(true);
  });
});

test.each(NETS)('on the cube of $id, each face that is turned upright reads as it was typed', ({ cells }) => {
  const state = written(cells, '建设美丽中国');
  const { animation } = presentFold(state);
  for (const writing of state.writings!) {
    const { strokes, view } = drawAnimation(
      animation,
      uprightCamera(cells, writing),
      1,
      { width: 400, height: 400 },
      DEFAULT_STYLE,
    );
    const drawn = strokes.filter(({ width }) => width === tones.writing.width);
    // The camera is a little to one side, so the cube's nearest axes are the face's.
    const [right, up, out] = [view.right, view.up, view.towardEye].map((axis) => axis.clone().round());
    for (const [[x, y]] of writtenMark(writing.strokes)) {
      const start = view.project(
        view.center.clone().addScaledVector(out, 0.5).addScaledVector(right, x).addScaledVector(up, -y),
      );
      expect(drawn.some(({ points }) => Math.hypot(points[0] - start.x, points[1] - start.y) < 1e-6)).toBe(true);
    }
  }
});

test('opposite faces are named by their characters, but not before the guess', () => {
  const state = written(CROSS, '建设美丽中国');
  expect(phraseRuns(presentFold(state).report.headline!, i18n.t).join('')).toBe(
    '能折成正方体，面“建”与面“国”相对，面“设”与面“丽”相对，面“美”与面“中”相对',
  );
  const { animation, report } = presentFold(marked({ ...state, unanswered: true }, [0, 1], [2, 2]));
  expect(report).toEqual({ headline: { key: 'nets.question' }, findings: [] });
  expect(animation.at(0).surfaces.map(({ fill }) => fill)).toEqual(Array(6).fill('face'));
  expect(animation.at(0).labels).toHaveLength(2);
});

test('the numbers 1 and 6, 2 and 4, and 3 and 5 face each other on the cross', () => {
  const opposite = [0, 1, 2, 3, 4, 5].map((asked) => ({ shapeId: 'net-1', symmetry: 0, asked }));
  expect(opposite.map((state) => textsOf(state)[rightGuess(state) as number]).join('')).toBe('645231');
});

test.each(NETS)('points of $id are as far apart as the fold shows them', ({ cells }) => {
  const spots = spotsOf(cells).filter((_, i) => i % 11 === 2);
  const { animation, report } = presentFold(marked({ cells }, ...spots.map((spot) => spot.slice(1))));
  const at: Record<string, Vector3> = Object.fromEntries(animation.at(1).labels.map((label) => [label.id, label.at]));
  expect(report.findings.length).toBeGreaterThan(0);
  for (const { id, quantity } of report.findings)
    expect(quantity.value.toNumber()).toBeCloseTo(at[id[0]].distanceTo(at[id[1]]));
});

test('of three corners that meet, two marked ones are said to, and the third is shown', () => {
  const { animation, report } = presentFold(marked({ cells: CROSS }, [0, 1], [1, 0]));
  expect(report.notes![0].key).toBe('nets.meeting');
  expect(
    animation
      .at(0)
      .labels.filter(({ tone }) => tone === 'helper')
      .map(({ at }) => [-at.z, at.x]),
  ).toEqual([[1, 4]]);
});

test('a square goes with what is on it, a seventh is refused, and loose squares do not fold', () => {
  const state = marked(written(CROSS, '建设'), [0, 1], [2, 4]);
  expect(withSquareToggled(state, [4, 4])).toBeNull();
  const five = withSquareToggled(state, [0, 1])!;
  expect(five).toMatchObject({ writings: [{ text: '设' }], points: [{ name: 'B' }], unanswered: true });
  expect(presentFold(five).report.headline!.key).toBe('nets.drawMore');
  const { animation, report } = presentFold(withSquareToggled(five, [0, 4])!);
  expect([animation.motion, report.headline!.key]).toEqual([undefined, 'nets.unjoined']);
});

test.each([
  {
    cells: [
      [0, 0],
      [0, 0],
    ],
  },
  { cells: [[0, 0]], points: [{ name: 'A', on: [1, 1], at: [0, 0] }] },
  { cells: [[0, 0]], writings: [{ on: [0, 0], text: 'a', strokes: ['a b'], turns: 0 }] },
  { shapeId: 'trick-1', symmetry: 0, asked: 0 },
])('%j is damaged', (stored) => expect(() => readFold(stored)).toThrow());
