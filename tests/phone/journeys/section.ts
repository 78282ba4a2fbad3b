import { check, disk, press, see, seeFigure, tapFigure, texts } from '../driver';
import { launch } from '../launch';

disk.hasPro = true;

launch('three midpoints from the list give the regular hexagon', () => {
  press('tool-section');
  press('pick-list');
  for (const edge of ['A-B', 'C-C1', 'A1-D1']) press(`pick-${edge}@1/2`);
  see('正六边形');
  see('3√3');
  seeFigure('hexagon');
  see('两部分的体积相等');
  press('true-shape');
  seeFigure('true shape');
});

launch('a tap on the figure picks a point', () => {
  press('tool-section');
  const picked = () => texts('picked').join();
  const none = picked();
  // Some vertex or midpoint lies within a finger's reach of this diagonal.
  for (let share = 0.1; share < 1 && picked() === none; share += 0.1) tapFigure({ x: share, y: share });
  check(picked() !== none, 'a point is picked');
});
