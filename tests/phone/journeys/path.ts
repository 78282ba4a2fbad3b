import { disk, press, see, seeFigure, wait } from '../driver';
import { launch } from '../launch';

disk.hasPro = true;

launch('paths over a cube, round a cone and into a cup', () => {
  press('tool-path');
  see('2√5');
  press('圆锥');
  press('way-round');
  see('6√3');
  press('圆柱');
  press('way-inside');
  see('√(4+π²)');
  press('unfold');
  wait(4000);
  seeFigure('cup');
});
