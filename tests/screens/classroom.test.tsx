import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import i18next from 'i18next';
import { DeviceEventEmitter, PermissionsAndroid, PixelRatio, Platform, StyleSheet } from 'react-native';
import { writeFile } from 'react-native-fs';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { drawAnimation } from '../../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../../src/drawing/drawing';
import { GLYPHS } from '../../src/notation/glyphs';
import { encodeDrawing, toPng } from '../../src/painters/skia/raster';
import { solidOf } from '../../src/reading/readSolid';
import { viewerTool } from '../../src/tools/viewer';
import { files, stored, storedOfType } from '../support/disk';
import { launch, PATIENTLY, press, tap } from '../support/launch';
import { edgeSoftness, findPixels, isInk, isRedPen, penError, pixelsApart, readGif, readPng } from '../support/pixels';
import { sceneWithInk, wavyStrokes } from '../support/savedInk';
import { PRO_OWNED, record, savedScene, sceneId, trial } from '../support/storedRecords';
import { renderSvg } from '../support/svg';

import outlines from '../../src/Components/Notation/card/words.generated.json';

// There is no GL here, so each frame that is asked for is worked out at once and not painted.
jest.mock('../../src/Components/Stage/GlCanvas', () => ({
  GlCanvas({ controller }: { controller: { attach(frame: () => void): () => void; frame(seconds: number): void } }) {
    require('react').useEffect(
      () => controller.attach(() => void Promise.resolve().then(() => controller.frame(1 / 60))),
      [controller],
    );
    return null;
  },
}));

const CANVAS = { width: 200, height: 250 };
const RATIO = PixelRatio.get();
const STROKE: Parameters<typeof penError>[2] = [28, 38, 152, 102];

const saveAsset = jest.mocked(CameraRoll.saveAsset);
const share = jest.mocked(Share.open);
const hidden = { includeHiddenElements: true };
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const exports = () => [...files.keys()].filter((path) => path.startsWith('/caches/'));
const written = () =>
  Buffer.from(jest.mocked(writeFile).mock.calls.findLast(([path]) => path.startsWith('/caches/'))![1], 'base64');
const finished = () => waitFor(() => expect(screen.queryAllByTestId('export-progress').length).toBe(0), PATIENTLY);

async function layOut(layout = CANVAS) {
  await screen.findByTestId('pen-layer', {}, PATIENTLY);
  for (const id of ['figure', 'pen-layer']) fireEvent(screen.getByTestId(id), 'layout', { nativeEvent: { layout } });
  await act(async () => {});
}

async function openClassroom(layout = CANVAS) {
  await launch(PRO_OWNED);
  await tap('tool-classroom');
  await layOut(layout);
}

async function openSaved(...records: Parameters<typeof launch>) {
  await launch(PRO_OWNED, ...records);
  await tap('saved-scenes');
  await tap('saved-scene');
  await layOut();
}

async function drawStroke() {
  await tap('mode-pen');
  const at = (share: number) => ({ x: 30 + 120 * share, y: 40 + 60 * share });
  await act(async () => {});
  const { handlerTag } = getByGestureTestId('pen');
  const send = (eventType: number, share: number) => {
    const touches = [{ id: 0, ...at(share) }];
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
      handlerTag,
      eventType,
      allTouches: touches,
      changedTouches: touches,
    });
  };
  const [DOWN, MOVE, UP] = [1, 2, 3];
  act(() => [DOWN, MOVE, MOVE, UP].forEach((eventType, i) => send(eventType, i / 3)));
}

async function exportAs(choice: string) {
  await tap('export');
  await tap(`export-${choice}`);
  await finished();
}

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
  saveAsset.mockReset();
  share.mockReset().mockResolvedValue({ success: true, message: '' });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
});

test('acceptance 12: Classroom PNG export', async () => {
  await openClassroom();
  await drawStroke();
  await exportAs('png-4x');

  const picture = readPng(written());
  expect([picture.width, picture.height]).toEqual([4 * RATIO * 200, 4 * RATIO * 250]);
  expect(penError(picture, 4 * RATIO, STROKE)).toBeLessThan(0.5);
  const paleBlue = findPixels(picture, (red, _, blue) => red > 170 && blue > red + 10);
  expect(paleBlue.count / (picture.width * picture.height)).toBeGreaterThan(0.15);
  const cube = solidOf('cube', { a: '2' });
  const drawing = drawAnimation(viewerTool.present(cube, viewerTool.initial(cube)).animation, null, 0, CANVAS, {
    ...DEFAULT_STYLE,
    emphasis: 1.4,
  });
  expect(edgeSoftness(picture)).toBeLessThan(1.15 * edgeSoftness(readPng(encodeDrawing(drawing, RATIO, 'white'))));
  expect(saveAsset.mock.calls).toEqual([
    [expect.stringMatching(/^file:\/\/\/caches\/exports\/solid-[\d-]+\.png$/), { type: 'photo' }],
  ]);
  expect(screen.getByText('已保存到相册')).toBeVisible();
  expect(exports()).toEqual([]);
});

test('a double tap exports once, and the scene’s name has no say in the file', async () => {
  await openSaved(savedScene(1, { tool: 'classroom', name: '../../documents/x' }));
  await tap('export');
  const { onClick } = screen.getByTestId('export-png-2x').props;
  act(() => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
  await finished();
  expect(saveAsset.mock.calls.map(([url]) => url)).toEqual([
    expect.stringMatching(/^file:\/\/\/caches\/exports\/solid-[\d-]+\.png$/),
  ]);
});

test('the card is drawn below the figure, with no screenshot', async () => {
  await openClassroom();
  await tap('export');
  fireEvent.press(screen.getByRole('switch', { name: '图片附上公式或结果' }));
  await tap('export-png-2x');
  await finished();
  const picture = readPng(written());
  expect(picture.width).toBe(2 * RATIO * 200);
  expect(findPixels(picture, isInk).bottom).toBeGreaterThan(2 * RATIO * (250 + 6 * 13));
  expect(captureRef).not.toHaveBeenCalled();
});

test('a card with a character that the app’s font lacks is set by the system and captured at the export’s scale', async () => {
  await openClassroom();
  i18next.addResource('zh', 'translation', 'solids.cube', '饕餮');
  const cardPixels = { width: 2 * RATIO * 200, height: 60 * RATIO };
  jest.mocked(captureRef).mockResolvedValue(Buffer.from(toPng(cardPixels, '#E01010', () => {})).toString('base64'));
  await tap('export');
  fireEvent.press(screen.getByRole('switch', { name: '图片附上公式或结果' }));
  await tap('export-png-2x');
  const card = await screen.findByTestId('export-card', hidden, PATIENTLY);
  expect(StyleSheet.flatten(card.props.style).width).toBe(400);
  fireEvent(card, 'layout', { nativeEvent: { layout: { width: 400, height: 60 } } });
  await finished();
  i18next.addResource('zh', 'translation', 'solids.cube', '正方体');

  expect(jest.mocked(captureRef).mock.calls[0][1]).toEqual({ result: 'base64', useRenderInContext: true });
  expect(findPixels(readPng(written()), isRedPen)).toMatchObject({
    left: 0,
    top: 500 * RATIO,
    count: cardPixels.width * cardPixels.height,
  });
});

test('a worksheet’s PNG and SVG are one black figure, tightly cropped, without the strokes', async () => {
  await openClassroom();
  await drawStroke();
  await exportAs('worksheet-png');
  const png = readPng(written());
  jest.mocked(writeFile).mockClear();
  await exportAs('svg');
  const svg = renderSvg(written().toString(), 4);

  const marks = findPixels(png, (red) => red < 128);
  const margins = [marks.left, marks.top, png.width - marks.right, png.height - marks.bottom];
  expect(Math.min(...margins)).toBeGreaterThan(0);
  expect(Math.max(...margins)).toBeLessThan(0.02 * png.width);
  expect(findPixels(png, (red, green, blue) => red !== green || green !== blue).count).toBe(0);
  expect(findPixels(png, (red) => red < 255).count).toBeLessThan(0.08 * png.width * png.height);
  expect([svg.width, svg.height]).toEqual([png.width, png.height]);
  expect(pixelsApart(svg, png, 128)).toBeLessThan(marks.count / 200);
  // A photo library takes no SVG.
  expect(saveAsset).toHaveBeenCalledTimes(1);
  expect(share.mock.calls).toEqual([[expect.objectContaining({ type: 'image/svg+xml' })]]);
});

test('a worksheet has lengths and results only when answers are asked for', async () => {
  await openSaved(savedScene(1, { solidType: 'cube', params: { a: '7' }, progress: 1, tool: 'classroom' }));
  const has = (svg: string, glyph: string) => svg.includes(GLYPHS[glyph].path);
  await exportAs('svg');
  const plain = written().toString();
  expect([has(plain, 'A'), has(plain, '7'), has(plain, 'V')]).toEqual([true, false, false]);
  await tap('export');
  fireEvent.press(screen.getByRole('switch', { name: '带上答案' }));
  await tap('export-svg');
  await finished();
  const answered = written().toString();
  const [net, card] = answered.split(outlines['正'].path);
  expect([has(net, '7'), has(card, 'V')]).toEqual([true, true]);
});

test.each(['refused', 'too many pixels'])(
  'a picture that the device cannot hold (%s) is reported, and 2× is offered',
  async (cause) => {
    await openClassroom(cause === 'refused' ? CANVAS : { width: 3200 / RATIO, height: 2000 / RATIO });
    if (cause === 'refused') jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(null);
    await exportAs('png-4x');
    expect(await screen.findByText(/图片太大.*2 倍/)).toBeVisible();
    expect(saveAsset).not.toHaveBeenCalled();
    await layOut();
    await tap('export-png-2x');
    await finished();
    expect(saveAsset).toHaveBeenCalledTimes(1);
  },
);

test('refused access opens the share sheet, and the shared file stays for the other app', async () => {
  if (Platform.OS === 'ios') saveAsset.mockRejectedValue({ code: 'E_PHOTO_LIBRARY_AUTH_DENIED' });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
  await openClassroom();
  await exportAs('png-2x');
  expect(saveAsset).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(share.mock.calls).toEqual([[{ url: `file://${exports()[0]}`, type: 'image/png', failOnCancel: false }]]);
});

test('a share that is reported as cancelled says nothing, and its file stays for an app that may be reading it', async () => {
  share.mockResolvedValue({ success: false, message: '', dismissedAction: true });
  await openClassroom();
  await tap('export');
  fireEvent.press(screen.getByRole('radio', { name: '分享' }));
  await tap('export-png-2x');
  await finished();
  expect([share.mock.calls.length, saveAsset.mock.calls.length, exports().length]).toEqual([1, 0, 1]);
  expect(screen.queryByText(/失败|已保存/)).toBeNull();
});

test('a failed save is reported and not repeated', async () => {
  saveAsset.mockRejectedValue({ code: 'E_UNABLE_TO_SAVE' });
  await openClassroom();
  await exportAs('png-2x');
  expect(await screen.findByText(/导出失败/)).toBeVisible();
  expect([saveAsset.mock.calls.length, share.mock.calls.length, exports()]).toEqual([1, 0, []]);
});

test('a scene without a motion makes one full turn, with the strokes in every frame', async () => {
  await openSaved(savedScene(1, { tool: 'classroom', toolState: { from: 'spheres', state: null } }));
  await drawStroke();
  await exportAs('gif');
  const gif = readGif(written());
  const frames = [0, 1, gif.delays.length / 4, gif.delays.length - 1].map(gif.frame);
  for (const frame of frames) expect(penError(frame, frame.width / 200, STROKE)).toBeLessThan(1);
  const [, toNext, toQuarter, toLast] = frames.map((frame) => pixelsApart(frame, frames[0], 60));
  expect(toQuarter).toBeGreaterThan(toNext);
  expect(toQuarter).toBeGreaterThan(toLast);
  expect(saveAsset.mock.calls[0][0]).toMatch(/\.gif$/);
});

test.each(['png-4x', 'worksheet-png', 'svg'])('a cancelled export writes no file: %s', async (choice) => {
  await openClassroom();
  await tap('export');
  fireEvent.press(screen.getByTestId(`export-${choice}`));
  pressButton('取消');
  expect(screen.queryByTestId('export-progress')).toBeNull();
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
  expect(writeFile).not.toHaveBeenCalled();
});

test('the classroom from Home offers the solids, and saves the one that was chosen', async () => {
  await openClassroom();
  await tap('choose-solid');
  fireEvent.press(screen.getByRole('radio', { name: '圆锥' }));
  await tap('save-scene');
  await waitFor(() => expect(storedOfType('scene')).toMatchObject([{ solidType: 'cone', tool: 'classroom' }]));
});

test('cancelling a GIF acts at once and writes no file', async () => {
  await openClassroom();
  await tap('export');
  await tap('export-gif');
  const bar = await screen.findByRole('progressbar');
  await waitFor(() => expect(bar.props['aria-valuenow']).toBeGreaterThan(15), PATIENTLY);
  const surfaces = jest.spyOn(Skia.Surface, 'Make').mockClear();
  pressButton('取消');
  expect(screen.queryByTestId('export-progress')).toBeNull();
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
  expect([surfaces.mock.calls.length, jest.mocked(writeFile).mock.calls.length]).toEqual([0, 0]);
});

test('a lesson reveals results one by one, follows a new size, and is saved; read-only it is whole', async () => {
  const rows = () => screen.queryAllByTestId(/^measure-/).map(({ props }) => props['aria-label']);
  await openClassroom();
  await tap('lesson');
  expect(rows()).toEqual([]);
  for (const step of ['next', 'next', 'next', 'previous']) await tap(`reveal-${step}`);
  expect(rows()).toEqual([expect.stringMatching(/^体积.*= 8$/), expect.stringMatching(/^表面积.*= 24$/)]);
  fireEvent.changeText(screen.getByTestId('param-a'), '3');
  const changed = [expect.stringMatching(/= 27$/), expect.stringMatching(/= 54$/)];
  expect(rows()).toEqual(changed);
  await tap('save-scene');
  await waitFor(() => expect(storedOfType('scene')).toHaveLength(1));

  const disk = stored();
  await openSaved(disk);
  expect(rows()).toEqual(changed);
  delete disk['entitlement/current'];
  await launch(disk, trial('classroom', 'used'));
  await tap('saved-scenes');
  await tap('saved-scene');
  await screen.findByTestId('read-only', {}, PATIENTLY);
  expect(rows()).toHaveLength(5);
});

test('a problem’s lesson starts with its statement, and goes on to hint, answer and steps', async () => {
  const toolState = { from: 'problems', state: { problemId: 7, status: 'new' } };
  await openSaved(savedScene(1, { tool: 'classroom', toolState }));
  await tap('lesson');
  const headings = () => screen.queryAllByText(/^(提示|答案|步骤)$/).map(({ props }) => props.children);
  expect([screen.getByTestId('given').props['aria-label'], headings()]).toEqual([expect.stringMatching(/蚂蚁/), []]);
  expect(screen.queryByTestId('param-a')).toBeNull();
  await tap('reveal-next');
  expect(headings()).toEqual(['提示']);
  await tap('reveal-all');
  expect(headings()).toEqual(['提示', '答案', '步骤']);
  expect(screen.getByTestId('reveal-next')).toBeDisabled();
  expect(storedOfType('problemProgress')).toEqual([]);
});

test('leaving with unsaved strokes asks first', async () => {
  await openClassroom();
  await drawStroke();
  pressButton('返回');
  pressButton('留下');
  expect(screen.getByTestId('export')).toBeVisible();
  pressButton('返回');
  pressButton('不保存，离开');
  expect(await screen.findByTestId('solid-cube')).toBeVisible();
  expect(storedOfType('annotation')).toEqual([]);
});

test('on trial the classroom says so, and one question covers the strokes and the trial', async () => {
  await launch();
  await tap('tool-classroom');
  await layOut();
  expect(screen.getByTestId('on-trial')).toBeVisible();
  await drawStroke();
  await press('返回');
  expect([screen.getByText(/笔迹的改动会丢失/), screen.getByText(/只能试用一次/)]).toHaveLength(2);
  await press('不保存，离开');
  expect(await screen.findByTestId('solid-cube')).toBeVisible();
  expect(screen.queryByTestId('leave')).toBeNull();
});

test('leaving after clearing saved strokes asks too', async () => {
  await openSaved(sceneWithInk(wavyStrokes(2)));
  pressButton('清除全部笔迹');
  pressButton('返回');
  expect(screen.getByRole('button', { name: '不保存，离开' })).toBeVisible();
});

test.each(['tool-classroom', 'solid-cube'])(
  'saving during playback pauses it and stores that moment: %s',
  async (opener) => {
    await launch(PRO_OWNED);
    await tap(opener);
    for (const saves of [1, 2]) {
      await tap('unfold');
      await act(() => new Promise((resolve) => setTimeout(resolve, 150)));
      await tap('save-scene');
      if (saves === 2) await press('另存一份');
      await waitFor(() => expect(storedOfType('scene')).toHaveLength(saves));
      expect(screen.queryByRole('button', { name: '暂停' })).toBeNull();
    }
    const [first, second] = storedOfType('scene').map(({ progress }) => progress);
    expect(first).toBeGreaterThan(0);
    expect(second).toBeGreaterThan(first);
  },
);

test('a scene whose strokes are damaged opens without them, and says so', async () => {
  await openSaved(savedScene(1, { tool: 'classroom' }), record(`annotation/${sceneId(1)}`, { strokes: 7 }));
  expect(screen.getByText(/笔迹无法读取/)).toBeVisible();
});
