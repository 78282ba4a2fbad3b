import { disk, press, see, seeFigure } from '../driver';
import { launch } from '../launch';

disk.hasPro = true;

launch('the tools answer for the cube of edge 2', () => {
  press('tool-measure');
  press('kind-lineLineAngle');
  press('pick-list');
  for (const point of ['A', 'B1', 'B', 'C1']) press(`pick-${point}`);
  see('60°');
  seeFigure('angle');
  press('返回');

  press('tool-spheres');
  see('√3');
  press('返回');

  press('tool-path');
  see('2√5');
});
