import { disk, press, see, seeFigure } from '../driver';
import { launch } from '../launch';

disk.hasPro = true;

launch('the angle of two planes is worked out with coordinates', () => {
  for (const id of ['tool-measure', 'kind-planePlaneAngle', 'example', 'method-coordinates']) press(id);
  see('√6/3');
  see('建立空间直角坐标系');
  seeFigure('axes');
  press('face-plane');
  see('正对另一平面');
});

launch('four points get their sphere', () => {
  for (const id of ['tool-spheres', 'sphere-byPoints', 'pick-list']) press(id);
  for (const point of ['A', 'B', 'D', 'A-A1@1/2']) press(`pick-${point}`);
  see('补成长方体');
  see('9π');
  seeFigure('four points');
});
