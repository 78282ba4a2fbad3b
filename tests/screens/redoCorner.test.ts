import { StageController } from '../../src/Components/Stage/StageController';
import { homeCamera } from '../../src/drawing/camera';
import { DEFAULT_STYLE } from '../../src/drawing/drawing';
import { still } from '../../src/figure/compose';
import { modelFigure } from '../../src/geometry/model/modelFigure';
import { solidOf } from '../../src/reading/readSolid';

const CANVAS = { width: 320, height: 284 };

/** How many letters stand under undo or redo, in views all round a slightly enlarged cube. */
function lettersUnderButtons(stacked: boolean): number {
  const cube = solidOf('cube', { a: '2' });
  const animation = still(modelFigure(cube), cube.pose);
  return Array.from({ length: 18 }, (_, i) => {
    const camera = { ...homeCamera({ azimuth: 5 * i, elevation: 20 }), zoom: 1.2 };
    const stage = new StageController({ animation, camera, onCameraChange() {}, style: DEFAULT_STYLE, stacked });
    stage.resize(CANVAS);
    return stage.drawing()!.letterings.filter(({ x, y }) => x < 48 && y > CANVAS.height - 88);
  }).flat().length;
}

test('letters keep clear of redo while it stands above undo', () => {
  expect(lettersUnderButtons(false)).toBeGreaterThan(0);
  expect(lettersUnderButtons(true)).toBe(0);
});
