import { check, disk, drag, has, press, see, seeFigure, tapFigure, type, wait } from '../driver';
import { launch } from '../launch';

disk.hasPro = true;

const pressEach = (...names) => names.forEach((name) => press(name));

launch('a net is drawn, written on and folded', () => {
  pressEach('tool-nets', 'own-net');
  seeFigure('empty-grid');
  pressEach(...['0-1', '1-0', '1-1', '1-2', '1-3', '2-1'].map((place) => `square-${place}`));
  pressEach('net-done', 'net-write');
  type('face-0', '建设美丽中７');
  pressEach('write-done', 'net-mark');
  tapFigure({ x: 0.5, y: 0.5 });
  press('net-done');
  check(!has('unfold'), 'it waits for a guess');
  press('quiz-folds');
  wait(5000);
  press('upright-0');
  seeFigure('written-cube');
  press('save-scene');
});

launch('the written net reopens', () => {
  pressEach('saved-scenes', 'saved-scene');
  see('面“建”与面“7”相对');
  seeFigure();
});

launch('a stack is built and found from its views', () => {
  pressEach('tool-views', 'views-dimensions');
  seeFigure('dimensions');
  pressEach('views-built', 'stack-clear', 'height-2');
  see('表面积（含底面） = 10');
  tapFigure({ x: 0.5, y: 0.62 });
  see('小正方体的个数 = 3');
  drag({ x: 0.3, y: 0.5 }, { x: 0.6, y: 0.55 });
  seeFigure('stack');
  pressEach('views-fromViews', 'stack-most');
  see('最多的个数 = 11');
  seeFigure('stack-views');
});
