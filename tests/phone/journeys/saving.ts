import { check, disk, drag, press, see, seeFigure, seeSkiaDraw, type } from '../driver';
import { launch } from '../launch';

launch('a turned cuboid is saved with its thumbnail', () => {
  press('solid-cuboid');
  for (const [key, size] of Object.entries({ a: '3', b: '4', c: '12' })) type(`param-${key}`, size);
  press('key-done');
  drag({ x: 0, y: 0.5 }, { x: 1, y: 0.5 });
  seeSkiaDraw(() => press('save-scene'));
  see('场景已保存');
  check(Object.keys(disk.files).length === 1, 'a thumbnail is written');
});

launch('it reopens as it was', () => {
  press('saved-scenes');
  press('saved-scene');
  see('体对角线 = 13');
  see('虚线：AB、BB₁、BC');
  seeFigure('reopened');
});
